import { useCallback, useState } from 'react';
import { GroupFilterChips } from '@/components/herd/GroupFilterChips';
import { InstantInput } from '@/components/ui/form/DateFields';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Caption } from '@/components/ui/Text';
import { useCurrentMinute } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { getUserMessage } from '@/lib/errors';
import { ALL_ANIMALS_FILTER, listGroupFilters } from '@/lib/herd/herd';
import { joinDetails } from '@/lib/textFormat';
import { EMPTY_DRAFT, listDraftEntries } from '@/lib/weight/weighIn';
import { useWeighIn } from './useWeighIn';
import { WeighInRow } from './WeighInRow';

const INVALID_FILTER = 'invalid';

export function WeighInForm({ initialDraft, initialFilterId, onSaved }) {
	const herd = useHerd();
	const currentMinute = useCurrentMinute();
	const [invalidAnimals, setInvalidAnimals] = useState([]);
	const { draft, entries, error, isSaving, updateDraft, changeText, saveWeighIn } = useWeighIn(
		initialDraft,
		onSaved,
	);
	const [isResumed] = useState(entries.length > 0);
	const [filterId, setFilterId] = useState(isResumed ? ALL_ANIMALS_FILTER : initialFilterId);

	const filters = listGroupFilters(herd);
	if (invalidAnimals.length > 0)
		filters.splice(1, 0, { id: INVALID_FILTER, name: 'To check', animals: invalidAnimals });
	const { id: selectedFilterId, animals } = filters.find(({ id }) => id === filterId) ?? filters[0];
	const [focusRequest, setFocusRequest] = useState({
		index: animals.findIndex(({ id }) => !draft.readings[id]?.text),
	});
	const focusNextRow = useCallback(
		(index) => setFocusRequest({ index: index + 1 }),
		[setFocusRequest],
	);

	function selectFilter(nextFilterId) {
		setFilterId(nextFilterId);
		setFocusRequest({ index: 0 });
	}

	function saveOrShowInvalidRows() {
		const invalidEntries = entries.filter((entry) => entry.grams === null);
		if (invalidEntries.length === 0) return saveWeighIn();
		setInvalidAnimals(invalidEntries.map((entry) => herd.animalsById.get(entry.animalId)));
		setFilterId(INVALID_FILTER);
		setFocusRequest({ index: 0, isInvalid: true });
	}

	const weighedCount = listDraftEntries(draft, animals).filter(
		(entry) => entry.grams !== null,
	).length;
	const header = (
		<>
			{filters.length > 1 && (
				<GroupFilterChips filters={filters} selectedId={selectedFilterId} onSelect={selectFilter} />
			)}
			<InstantInput
				value={draft.measuredAt ?? currentMinute}
				onChange={(measuredAt) => updateDraft({ measuredAt })}
			/>
			<Caption className="px-1">
				{joinDetails([
					`${weighedCount} of ${animals.length} weighed`,
					isResumed && !draft.measuredAt
						? 'Earlier weights keep the time you typed them'
						: 'Blanks are skipped',
				])}
			</Caption>
		</>
	);

	return (
		<Sheet
			title="Weigh-in"
			hasChanges={entries.length > 0}
			isSaving={isSaving}
			errorMessage={error && getUserMessage(error)}
			onDiscard={() => updateDraft(EMPTY_DRAFT)}
			onSave={saveOrShowInvalidRows}
		>
			<List
				key={invalidAnimals.length}
				items={animals}
				renderItem={(animal, index) => (
					<WeighInRow
						animal={animal}
						index={index}
						reading={draft.readings[animal.id]}
						measuredAt={draft.measuredAt}
						isLast={index === animals.length - 1}
						focusRequest={focusRequest?.index === index ? focusRequest : null}
						onChangeText={changeText}
						onNext={focusNextRow}
					/>
				)}
				isJoined
				automaticallyAdjustKeyboardInsets
				header={header}
				// Android cannot focus a clipped row.
				removeClippedSubviews={false}
				// A row that is mounted again by scrolling must not take the focus back.
				onScrollBeginDrag={() => setFocusRequest(null)}
			/>
		</Sheet>
	);
}
