import { formatDaysAgo } from './dateFormat.js';
import { countDaysBetween, getLocalDay, MS_PER_MINUTE } from './dates.js';
import { formatCount, formatList } from './textFormat.js';

function formatTimeAgo(time, currentTime) {
	const minuteCount = Math.floor((currentTime - time) / MS_PER_MINUTE);
	if (minuteCount < 1) return 'just now';
	if (minuteCount < 60) return `${minuteCount} min ago`;
	if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
	return formatDaysAgo(countDaysBetween(getLocalDay(time), getLocalDay(currentTime)));
}

function describeWaitingItems({ waitingEditCount, waitingPhotoCount }) {
	const items = [
		waitingEditCount > 0 && formatCount(waitingEditCount, 'change'),
		waitingPhotoCount > 0 && formatCount(waitingPhotoCount, 'photo'),
	].filter(Boolean);
	return items.length > 0 ? `${formatList(items)} waiting` : null;
}

/** Returns `{ kind, text }`, where `kind` is `offline`, `waiting`, `failed` or `complete`. */
export function describeBackupStatus(backupState, syncError, currentTime) {
	const waitingItems = describeWaitingItems(backupState);
	if (syncError) {
		const isUnreachable = syncError.code === 'offline' || syncError.status >= 500;
		return {
			kind: 'offline',
			text: `${isUnreachable ? 'Offline' : 'Backup paused'} – ${waitingItems ?? 'no changes waiting'}`,
		};
	}
	if (waitingItems) return { kind: 'waiting', text: `Backing up – ${waitingItems}` };
	const failedCount = backupState.failedEdits.length + backupState.failedPhotos.length;
	if (failedCount > 0)
		return { kind: 'failed', text: `${formatCount(failedCount, 'change')} not backed up` };
	if (!backupState.lastBackupAt) return { kind: 'waiting', text: 'Connecting…' };
	return {
		kind: 'complete',
		text: `Backed up ${formatTimeAgo(backupState.lastBackupAt, currentTime)}`,
	};
}

export function countUnsavedChanges({
	waitingEditCount,
	waitingPhotoCount,
	failedEdits,
	failedPhotos,
}) {
	return waitingEditCount + waitingPhotoCount + failedEdits.length + failedPhotos.length;
}
