import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { subscribeToForeground, subscribeToReconnect } from '@/device/appEvents';
import { createPhotoStorage } from '@/device/photoStorage';
import { createOwnerStore } from '@/store/ownerStore';
import { createAccountActions } from '@/sync/accountActions';
import { createNotificationScheduler } from '@/sync/notificationScheduler';
import { createSyncEngine } from '@/sync/syncEngine';
import { createQueryClient, invalidateChangedQueries } from './queryClient';
import { useServices } from './ServicesProvider';

const AccountContext = createContext(null);

function createAccount(services, owner) {
	const { api, database, createPhotoFiles, notifications } = services;
	const store = createOwnerStore({ database, ownerId: owner.id, getCurrentTime: () => Date.now() });
	const backend = api.createBackend(owner.id);
	const photoStorage = createPhotoStorage(createPhotoFiles(owner.id));
	const account = {
		owner,
		store,
		backend,
		photoStorage,
		syncEngine: createSyncEngine({ store, backend, photoStorage }),
		notificationScheduler: createNotificationScheduler({ store, notifications }),
		queryClient: createQueryClient(),
	};
	return { ...account, ...createAccountActions(services, account) };
}

function startBackgroundTasks({
	store,
	syncEngine,
	notificationScheduler,
	queryClient,
	finishRequestedDeletion,
}) {
	const unsubscribeFunctions = [
		store.subscribeToChanges((changes) => invalidateChangedQueries(queryClient, changes)),
		subscribeToReconnect(syncEngine.scheduleSync),
		subscribeToForeground(syncEngine.scheduleSync),
		subscribeToForeground(notificationScheduler.scheduleReconciliation),
	];
	syncEngine.startSync();
	notificationScheduler.startScheduler();

	return function stopBackgroundTasks() {
		unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
		notificationScheduler.stopScheduler();
		syncEngine.stopSync().then(finishRequestedDeletion);
	};
}

/** Provides everything that belongs to `owner`. Give it the owner's id as its `key`. */
export function AccountProvider({ owner, children }) {
	const services = useServices();
	const [account] = useState(() => createAccount(services, owner));
	useEffect(() => startBackgroundTasks(account), [account]);

	return (
		<AccountContext value={account}>
			<QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
		</AccountContext>
	);
}

export function useAccount() {
	return use(AccountContext);
}
