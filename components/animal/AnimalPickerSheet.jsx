import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { SwitchRow } from '@/components/ui/form/SwitchField';
import { SearchInput } from '@/components/ui/Input';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { useSheet } from '@/components/ui/OverlayHost';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { sortByKey, toggleItem } from '@/lib/collections';
import { formatArchiveStatus, formatKeyFacts, isArchived } from '@/lib/herd/animalFacts';
import { joinDetails, matchesSearch } from '@/lib/textFormat';
import { Avatar } from './Avatar';

/**
 * Calls `onPick` with a list of ids. Archived animals are hidden unless they are in `initialIds` or the
 * owner shows them, which `canShowArchived` allows. Animals of `preferredSexes` come first.
 */
export function AnimalPickerSheet({
	title,
	initialIds = [],
	excludedIds = [],
	isMultiple = false,
	canShowArchived = false,
	preferredSexes = [],
	onPick,
}) {
	const herd = useHerd();
	const today = useToday();
	const { closeSheet } = useSheet();
	const [selectedIds, setSelectedIds] = useState(initialIds);
	const [searchText, setSearchText] = useState('');
	const [isShowingArchived, setIsShowingArchived] = useState(false);

	const animals = herd.animals
		.filter((animal) => isShowingArchived || !isArchived(animal) || initialIds.includes(animal.id))
		.filter((animal) => !excludedIds.includes(animal.id) && matchesSearch(animal.name, searchText));

	function pickIds(ids) {
		onPick(ids);
		closeSheet();
	}

	function renderAnimal(animal) {
		const isSelected = selectedIds.includes(animal.id);
		return (
			<CheckboxRow
				role={isMultiple ? 'checkbox' : 'radio'}
				isChecked={isSelected}
				leading={<Avatar animal={animal} />}
				title={animal.name}
				detail={joinDetails([
					formatKeyFacts(animal, herd, today),
					formatArchiveStatus(animal, today),
				])}

				onPress={() =>
					isMultiple ? setSelectedIds(toggleItem(selectedIds, animal.id)) : pickIds([animal.id])
				}
			/>
		);
	}

	const header = (
		<>
			{herd.isSearchable && (
				<SearchInput label="Search by name" value={searchText} onChangeText={setSearchText} />
			)}
			{canShowArchived && (
				<Card>
					<SwitchRow
						title="Show archived"
						value={isShowingArchived}
						onChange={setIsShowingArchived}
					/>
				</Card>
			)}
		</>
	);

	return (
		<Sheet
			title={title}
			hasChanges={selectedIds.join() !== initialIds.join()}
			saveLabel="Done"
			onSave={isMultiple ? () => pickIds(selectedIds) : undefined}
		>
			<List
				items={sortByKey(animals, (animal) => (preferredSexes.includes(animal.sex) ? 0 : 1))}
				renderItem={renderAnimal}
				isJoined
				automaticallyAdjustKeyboardInsets
				header={header}
				empty={<Notice message="There are no guinea pigs to choose from." />}
			/>
		</Sheet>
	);
}
