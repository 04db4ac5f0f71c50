import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useOverlays } from '@/components/ui/OverlayHost';
import { TYPO_CONFIRMATION } from '@/components/weight/WeightSheet';
import { useAccount } from '@/context/AccountProvider';
import { useHerd } from '@/context/HerdProvider';
import { createId } from '@/device/ids';
import { validatePastInstant } from '@/lib/dateValidation';
import { UserFacingError } from '@/lib/errors';
import { getAnimalName } from '@/lib/herd/animalFacts';
import { createTypoQuestion } from '@/lib/weight/entryChecks';
import { listHerdAlerts, WATCH_WINDOW_DAYS } from '@/lib/weight/summary';
import { listDraftEntries } from '@/lib/weight/weighIn';
import { applyLocalEdits } from '@/store/localEdits';
import { setLocalValue } from '@/store/localValues';
import { findWeightBefore, listRecentWeights } from '@/store/weightReads';

export const DRAFT_NAME = 'weighInDraft';

async function listTypoQuestions(scope, herd, entries) {
	const questions = [];
	for (const entry of entries) {
		const question = createTypoQuestion(
			await findWeightBefore(scope, entry),
			entry.grams,
			herd.weightUnit,
		);
		if (question) questions.push(`${getAnimalName(herd, entry.animalId)}: ${question}`);
	}
	return questions;
}

async function commitEntries(scope, herd, entries) {
	await applyLocalEdits(scope, entries);
	await setLocalValue(scope, DRAFT_NAME, null);
	const animalIds = entries.map((entry) => entry.animalId);
	return listHerdAlerts(
		herd,
		await listRecentWeights(scope, { animalIds, dayCount: WATCH_WINDOW_DAYS, precedingCount: 1 }),
	);
}

/** Holds a weigh-in, and writes its draft on every keystroke so that a killed app loses nothing. */
export function useWeighIn(initialDraft, onSaved) {
	const { store } = useAccount();
	const herd = useHerd();
	const { requestConfirmation } = useOverlays();
	const [draft, setDraft] = useState(initialDraft);
	const [error, setError] = useState(null);
	// The ref keeps the callbacks stable, so that a keystroke renders one row rather than all of them.
	const draftRef = useRef(initialDraft);
	const entries = listDraftEntries(draft, herd.activeAnimals);

	const updateDraft = useCallback(
		(fields) => {
			const nextDraft = { ...draftRef.current, ...fields };
			draftRef.current = nextDraft;
			setDraft(nextDraft);
			setError(null);
			store.runTransaction((scope) => setLocalValue(scope, DRAFT_NAME, nextDraft)).catch(setError);
		},
		[store],
	);

	const changeText = useCallback(
		(animalId, text, unit) => {
			const reading = { id: createId(), text, unit, typedAt: new Date().toISOString() };
			updateDraft({ readings: { ...draftRef.current.readings, [animalId]: reading } });
		},
		[updateDraft],
	);

	async function saveEntries() {
		const problem =
			entries.length === 0
				? 'Enter at least one weight.'
				: validatePastInstant(draft.measuredAt, Date.now());
		if (problem) throw new UserFacingError(problem);
		const questions = await store.runQuery((scope) => listTypoQuestions(scope, herd, entries));
		if (
			questions.length > 0 &&
			!(await requestConfirmation({ ...TYPO_CONFIRMATION, message: questions.join('\n') }))
		)
			return;
		const alerts = await store.runTransaction((scope) => commitEntries(scope, herd, entries));
		onSaved({ savedCount: entries.length, alerts });
	}

	const save = useMutation({ mutationFn: saveEntries, onError: setError });
	return {
		draft,
		entries,
		error,
		isSaving: save.isPending,
		updateDraft,
		changeText,
		saveWeighIn: save.mutate,
	};
}
