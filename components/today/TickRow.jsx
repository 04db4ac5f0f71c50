import { useState } from 'react';
import { useRecordActions } from '@/components/records/useRecordActions';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { runAction } from '@/components/ui/toast';

/** A checkbox that is ticked while `record` exists. `createRecord(instant)` builds that record. */
export function TickRow({ name, record, createRecord, ...rowProps }) {
	const { saveWithToast } = useRecordActions();
	const isTicked = Boolean(record);
	// Displayed from the tap until the store agrees or the save fails.
	const [optimisticState, setOptimisticState] = useState(null);
	if (optimisticState === isTicked) setOptimisticState(null);

	function saveToggle() {
		if (isTicked)
			return saveWithToast([{ ...record, deleted: true }], `Unticked: ${name}`, [record]);
		const newRecord = createRecord(new Date().toISOString());
		return saveWithToast([newRecord], `Done: ${name}`, [{ ...newRecord, deleted: true }]);
	}

	async function toggleTick() {
		setOptimisticState(!isTicked);
		try {
			await saveToggle();
		} catch (error) {
			setOptimisticState(null);
			throw error;
		}
	}

	return (
		<CheckboxRow
			isChecked={optimisticState ?? isTicked}
			onPress={() => runAction(toggleTick)}
			{...rowProps}
		/>
	);
}
