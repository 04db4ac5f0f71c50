import { useRecordActions } from '@/components/records/useRecordActions';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { runAction } from '@/components/ui/toast';

/** A checkbox that is ticked while `record` exists. `createRecord(instant)` builds that record. */
export function TickRow({ name, record, createRecord, ...rowProps }) {
	const { saveWithToast } = useRecordActions();

	function toggleTick() {
		if (record) return saveWithToast([{ ...record, deleted: true }], `Unticked: ${name}`, [record]);
		const newRecord = createRecord(new Date().toISOString());
		return saveWithToast([newRecord], `Done: ${name}`, [{ ...newRecord, deleted: true }]);
	}

	return (
		<CheckboxRow isChecked={Boolean(record)} onPress={() => runAction(toggleTick)} {...rowProps} />
	);
}
