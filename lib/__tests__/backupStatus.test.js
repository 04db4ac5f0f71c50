import { describeBackupStatus } from '../backupStatus.js';

const CURRENT_TIME = Date.parse('2027-01-07T09:12Z');
const BACKED_UP = {
	lastBackupAt: CURRENT_TIME - 120_000,
	waitingEditCount: 0,
	waitingPhotoCount: 0,
	failedEdits: [],
	failedPhotos: [],
};

test.each([
	['Backed up 2 min ago', {}, null],
	['Offline – 3 changes waiting', { waitingEditCount: 3 }, { code: 'offline' }],
	[
		'Offline – 1 change and 2 photos waiting',
		{ waitingEditCount: 1, waitingPhotoCount: 2 },
		{ status: 502 },
	],
	['Backup paused – 1 change waiting', { waitingEditCount: 1 }, { status: 429 }],
	['1 change not backed up', { failedEdits: [{}] }, null],
])('reads %j', (text, state, syncError) => {
	expect(describeBackupStatus({ ...BACKED_UP, ...state }, syncError, CURRENT_TIME).text).toBe(text);
});
