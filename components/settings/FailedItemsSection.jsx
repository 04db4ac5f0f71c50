import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Photo } from '@/components/photos/Photo';
import { DELETE_ACTION, useRecordActions } from '@/components/records/useRecordActions';
import { RowGroup } from '@/components/ui/Card';
import { MenuButton } from '@/components/ui/MenuButton';
import { useOverlays } from '@/components/ui/OverlayHost';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountProvider';
import { useHerd } from '@/context/HerdProvider';
import { getRecordNoun } from '@/lib/recordText';
import { capitalizeText, joinDetails } from '@/lib/textFormat';
import { getParentId } from '@/schemas/recordTypes';
import { createEditSheet } from './createEditSheet';

// The section is not virtualized. Further items appear as these are resolved.
const MAX_VISIBLE_ITEMS = 20;

const DISCARD_CONFIRMATION = {
	title: 'Discard this change?',
	message:
		'The record goes back to how it is in your backup. If it was never backed up, it is removed.',
	confirmLabel: 'Discard',
	isDestructive: true,
};

function FailedEditRow({ record, errorMessage }) {
	const { syncEngine } = useAccount();
	const { animalsById } = useHerd();
	const { requestConfirmation } = useOverlays();
	const { createEditAction } = useRecordActions();
	const title = joinDetails([
		capitalizeText(getRecordNoun(record.type)),
		record.name ?? record.title,
		animalsById.get(getParentId(record))?.name,
	]);
	const editSheet = createEditSheet(record);

	async function discardEdit() {
		if (await requestConfirmation(DISCARD_CONFIRMATION))
			await syncEngine.restoreBackup([record.id]);
	}

	const actions = [
		{ label: 'Try again', icon: RefreshCw, onPress: syncEngine.backUpNow },
		editSheet && createEditAction(editSheet),
		{ ...DELETE_ACTION, label: 'Discard', onPress: discardEdit },
	];
	return (
		<Row
			title={title}
			detail={errorMessage}
			detailTone="danger"
			control={<MenuButton title={title} actions={actions} />}
		/>
	);
}

export function FailedItemsSection({ backupState: { failedEdits, failedPhotos } }) {
	if (failedEdits.length === 0 && failedPhotos.length === 0) return null;
	return (
		<>
			<SectionTitle>Not backed up</SectionTitle>
			<RowGroup>
				{failedEdits.slice(0, MAX_VISIBLE_ITEMS).map((edit) => (
					<FailedEditRow key={edit.record.id} {...edit} />
				))}
				{failedPhotos.slice(0, MAX_VISIBLE_ITEMS).map(({ key, errorMessage }) => (
					<Row
						key={key}
						leading={<Photo photoKey={key} size={40} isRound />}
						title="Photo"
						detail={errorMessage}
						detailTone="danger"
					/>
				))}
			</RowGroup>
		</>
	);
}
