import { getLocalValue } from './localValues.js';
import { countWaitingEdits, listFailedEdits } from './pendingEdits.js';
import { listReferencedPhotos } from './photos.js';

export const BACKUP_STATE_TOPICS = ['pendingEdit', 'photo', 'lastBackupAt'];

export async function getBackupState(scope) {
	return {
		lastBackupAt: await getLocalValue(scope, 'lastBackupAt'),
		waitingEditCount: await countWaitingEdits(scope),
		waitingPhotoCount: (await listReferencedPhotos(scope, 'waiting')).length,
		failedEdits: await listFailedEdits(scope),
		failedPhotos: await listReferencedPhotos(scope, 'failed'),
	};
}
