import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '@/components/ui/Notice';
import { useHasCompletedPull, useSyncStatus } from '@/hooks/useSyncStatus';
import { formatCount } from '@/lib/textFormat';

function FirstPullProgress() {
	const { error, isRunning, downloadedCount } = useSyncStatus();
	if (error && !isRunning) {
		return (
			<Notice
				icon={CloudOff}
				title="Waiting for a connection"
				message="Anything you have backed up will appear as soon as this phone is online."
			/>
		);
	}
	const message =
		downloadedCount > 0
			? `${formatCount(downloadedCount, 'record')} so far.`
			: 'Checking your backup.';
	return (
		<Notice
			role="status"
			tone="primary"
			icon={CloudDownload}
			title="Fetching your records…"
			message={message}
		/>
	);
}

/** Shows the download's progress in place of `children` until this phone has the whole account. */
export function FirstPullGate({ children = null }) {
	const hasCompletedPull = useHasCompletedPull();
	if (hasCompletedPull === undefined) return null;
	return hasCompletedPull ? children : <FirstPullProgress />;
}
