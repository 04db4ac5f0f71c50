import { openDatabase } from '@/device/database';
import { UserFacingError } from '@/lib/errors';
import { notifications } from './notifications';
import { createPhotoFiles } from './photoFiles';
import { sharing } from './sharing';

const TAB_LOCK_TIMEOUT_MS = 2000;

/** Holds a Web Lock until the tab closes, because a second tab would hang on the database file. */
function acquireTabLock() {
	return new Promise((resolve, reject) => {
		navigator.locks
			.request('database', { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
				resolve();
				return new Promise(() => {});
			})
			.catch(() =>
				reject(
					new UserFacingError(
						'Cavy Keep is open in another tab. Close that tab, then reload this one.',
					),
				),
			);
	});
}

export const browserServices = {
	async openDatabase() {
		await acquireTabLock();
		return openDatabase();
	},
	tokenStorage: {
		loadSession: async () => JSON.parse(localStorage.getItem('session')),
		async saveSession(session) {
			if (session) localStorage.setItem('session', JSON.stringify(session));
			else localStorage.removeItem('session');
		},
	},
	createPhotoFiles,
	notifications,
	sharing,
};
