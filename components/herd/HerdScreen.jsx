import { router, useLocalSearchParams } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { AnimalSheet } from '@/components/animal/AnimalSheet';
import { EmptyState } from '@/components/shell/EmptyState';
import { FirstPullGate } from '@/components/shell/FirstPullGate';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SearchInput } from '@/components/ui/Input';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { useOverlays } from '@/components/ui/OverlayHost';
import { Screen, TitleBar } from '@/components/ui/Screen';
import { UnfinishedWeighInNotice, WeighInSheet } from '@/components/weighIn/WeighInSheet';
import { useHerd } from '@/context/HerdProvider';
import { isArchived } from '@/lib/herd/animalFacts';
import { ALL_ANIMALS_FILTER, listGroupFilters } from '@/lib/herd/herd';
import { matchesSearch } from '@/lib/textFormat';
import { AnimalCard } from './AnimalCard';
import { GroupFilterChips } from './GroupFilterChips';

const ARCHIVED_FILTER = 'archived';

function selectFilter(filterId) {
	router.setParams({ filter: filterId });
}

function describeEmptyFilter(searchText, isShowingArchived) {
	if (searchText.trim()) return 'No guinea pig here has that name.';
	return isShowingArchived
		? 'Guinea pigs who have died or been rehomed are kept here.'
		: 'All your guinea pigs are under Archived.';
}

export function HerdScreen() {
	const herd = useHerd();
	const { openSheet } = useOverlays();
	const { filter: filterId } = useLocalSearchParams();
	const [searchText, setSearchText] = useState('');

	const filters = listGroupFilters(herd);
	const filter = filters.find(({ id }) => id === filterId) ?? filters[0];
	const isShowingArchived = filterId === ARCHIVED_FILTER;
	const animals = isShowingArchived ? herd.animals.filter(isArchived) : filter.animals;
	const hasAnimals = herd.animals.length > 0;

	function addAnimal() {
		openSheet(<AnimalSheet groupId={herd.groupsById.get(filter.id)?.id} />);
	}

	const header = hasAnimals && (
		<>
			<GroupFilterChips
				filters={filters}
				selectedId={isShowingArchived ? null : filter.id}
				onSelect={selectFilter}
			>
				<Chip
					role="switch"
					label="Archived"
					isSelected={isShowingArchived}
					onPress={() => selectFilter(isShowingArchived ? ALL_ANIMALS_FILTER : ARCHIVED_FILTER)}
				/>
			</GroupFilterChips>
			{(herd.isSearchable || searchText !== '') && (
				<SearchInput label="Search by name" value={searchText} onChangeText={setSearchText} />
			)}
			<FirstPullGate>
				<UnfinishedWeighInNotice />
			</FirstPullGate>
		</>
	);

	const firstAnimalPrompt = (
		<FirstPullGate>
			<EmptyState
				title="Welcome to your herd"
				message="Add each of your guinea pigs to follow their weight, health and daily care."
				action={{ label: 'Add your first guinea pig', icon: Plus, onPress: addAnimal }}
			/>
		</FirstPullGate>
	);

	return (
		<Screen hasTabBar>
			<TitleBar title="Herd">
				{herd.activeAnimals.length > 0 && (
					<Button
						label="Weigh-in"
						icon={Scale}
						variant="secondary"
						onPress={() => openSheet(<WeighInSheet initialFilterId={filter.id} />)}
					/>
				)}
				<IconButton label="Add guinea pig" icon={CirclePlus} size={30} onPress={addAnimal} />
			</TitleBar>
			<List
				items={
					searchText ? animals.filter((animal) => matchesSearch(animal.name, searchText)) : animals
				}
				renderItem={(animal) => <AnimalCard animal={animal} />}
				header={header}
				empty={
					hasAnimals ? (
						<Notice message={describeEmptyFilter(searchText, isShowingArchived)} />
					) : (
						firstAnimalPrompt
					)
				}
			/>
		</Screen>
	);
}
