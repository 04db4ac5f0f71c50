import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useOverlays } from '@/components/ui/OverlayHost';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/context/AccountProvider';
import { playHaptic } from '@/device/haptics';
import { describeCascade, getRecordNoun } from '@/lib/recordText';
import { capitalizeText } from '@/lib/textFormat';
import { listDescendants } from '@/store/recordReads';

export const DELETE_ACTION = { label: 'Delete', icon: Trash, tone: 'danger' };

/** The saves, deletes and menu items that all record types share. */
export function useRecordActions() {
	const { store } = useAccount();
	const { openSheet, requestConfirmation } = useOverlays();

	/** Confirms the save with a toast, whose Undo saves `undoEdits`. */
	async function saveWithToast(edits, message, undoEdits) {
		await store.saveRecords(edits);
		playHaptic();
		showToast(message, { onUndo: undoEdits && (() => store.saveRecords(undoEdits)) });
	}

	function deleteRecord(record, undoEdits) {
		return saveWithToast(
			[{ ...record, deleted: true }],
			`${capitalizeText(getRecordNoun(record.type))} deleted`,
			undoEdits,
		);
	}

	/** Resolves to whether the record was deleted. */
	async function deleteWithConfirmation(record, name = `this ${getRecordNoun(record.type)}`) {
		const cascade = describeCascade(
			await store.runQuery((scope) => listDescendants(scope, [record.id])),
		);
		const isConfirmed = await requestConfirmation({
			title: `Delete ${name}?`,
			message: cascade ? `${cascade} It can’t be undone.` : 'This can’t be undone.',
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (isConfirmed) await deleteRecord(record);
		return isConfirmed;
	}

	return {
		saveWithToast,
		deleteWithConfirmation,
		createEditAction: (sheet) => ({ label: 'Edit', icon: Pencil, onPress: () => openSheet(sheet) }),
		createDeleteAction: (record, name) => ({
			...DELETE_ACTION,
			onPress: () => deleteWithConfirmation(record, name),
		}),
		createUndoableDeleteAction: (record) => ({
			...DELETE_ACTION,
			onPress: () => deleteRecord(record, [record]),
		}),
	};
}
