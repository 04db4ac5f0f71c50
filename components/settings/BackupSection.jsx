import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { RowGroup } from '@/components/ui/Card';
import { ActionRow, LinkRow } from '@/components/ui/Row';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/context/AccountProvider';
import { useCurrentMinute } from '@/context/ClockProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { describeBackupStatus } from '@/lib/backupStatus';
import { formatCount } from '@/lib/textFormat';
import { AsyncActionRow } from './AsyncActionRow';

const STATUS_STYLES = {
	complete: { icon: CloudCheck, detail: 'Every change is backed up by itself.' },
	waiting: { icon: RefreshCw, detail: 'You can carry on using the app.' },
	offline: { icon: CloudOff, tone: 'warning', detail: 'Everything is safe on this phone.' },
	failed: { icon: CloudAlert, tone: 'danger', detail: 'See the reasons below.' },
};

const RESTORE_CONFIRMATION = {
	title: 'Restore from your backup?',
	message:
		'This downloads everything again and replaces the copy on this phone. Changes that are waiting to be backed up are kept.',
	confirmLabel: 'Restore',
};

export function BackupSection({ backupState }) {
	const { syncEngine } = useAccount();
	const { error, downloadedCount } = useSyncStatus();
	const status = describeBackupStatus(backupState, error, useCurrentMinute());

	async function restoreBackup() {
		await syncEngine.restoreBackup();
		showToast('Restored from your backup');
	}

	return (
		<RowGroup>
			<ActionRow role="status" title={status.text} {...STATUS_STYLES[status.kind]} />
			<AsyncActionRow icon={CloudUpload} title="Back up now" action={syncEngine.backUpNow} />
			<AsyncActionRow
				icon={CloudDownload}
				title="Restore"
				confirmation={RESTORE_CONFIRMATION}
				busyDetail={`${formatCount(downloadedCount, 'record')} downloaded…`}
				action={restoreBackup}
			/>
			<LinkRow icon={Share} title="Export" onPress={() => router.navigate('/more/export')} />
		</RowGroup>
	);
}
