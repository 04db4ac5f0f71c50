import { useOverlays } from '@/components/ui/OverlayHost';
import { useAccount } from '@/context/AccountProvider';
import { useToday } from '@/context/ClockProvider';
import { endInterruptedCourses } from '@/lib/care/courses';
import { formatList } from '@/lib/textFormat';
import { listRecords } from '@/store/recordReads';

/** Returns a function that asks about an archived animal's unfinished courses and resolves to their edits. */
export function useInterruptedCoursePrompt() {
	const { store } = useAccount();
	const today = useToday();
	const { requestConfirmation } = useOverlays();

	return async function requestCourseEdits(animal) {
		const medications = await store.runQuery((scope) =>
			listRecords(scope, { type: 'medication', parentId: animal.id }),
		);
		const edits = endInterruptedCourses(medications, animal, today);
		if (edits.length === 0) return [];
		const shouldEnd = await requestConfirmation({
			title: 'End the old medication?',
			message: `${animal.name} was on ${formatList(edits.map((course) => course.name))} when archived. If it carries on, the days between count as missed.`,
			confirmLabel: 'End it',
			cancelLabel: 'Carry on',
		});
		return shouldEnd ? edits : [];
	};
}
