import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';
// A refresh can finish after the phone locks, and a token must not be copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
	async loadSession() {
		return JSON.parse(await SecureStore.getItemAsync(SESSION_KEY, OPTIONS));
	},

	async saveSession(session) {
		if (session) await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS);
		else await SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
	},
};
