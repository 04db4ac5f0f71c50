import { getLocalValue, setLocalValue } from '../store/localValues.js';

/** The ways in which an owner leaves this phone. */
export function createAccountActions(
	{ api, notifications },
	{ store, backend, photoStorage, syncEngine, notificationScheduler },
) {
	function setDeletionRequested(isRequested) {
		return store.runTransaction((scope) =>
			setLocalValue(scope, 'isDeletionRequested', isRequested),
		);
	}

	async function clearNotifications() {
		await notificationScheduler.stopScheduler();
		await notifications.clearNotifications();
	}

	async function eraseLocalData() {
		await clearNotifications();
		await store.eraseData();
		await photoStorage.deleteAllPhotos();
	}

	async function signOut() {
		await setDeletionRequested(false);
		// Signing out also works offline; the server's copy of the tokens then expires by itself.
		await backend.revokeTokens().catch(() => {});
		await clearNotifications();
		await api.clearSession();
	}

	async function deleteAccount() {
		// A running sync would write records back after the erase.
		await syncEngine.stopSync();
		try {
			await setDeletionRequested(true);
			await backend.deleteAccount();
		} catch (error) {
			if (api.getOwner()) syncEngine.startSync();
			throw error;
		}
		await eraseLocalData().finally(api.clearSession);
	}

	/** When the response to a deletion is lost, the phone learns of it only by losing its session. */
	async function finishRequestedDeletion() {
		if (api.getOwner()) return;
		if (await store.runQuery((scope) => getLocalValue(scope, 'isDeletionRequested')))
			await eraseLocalData();
	}

	return { signOut, deleteAccount, finishRequestedDeletion };
}
