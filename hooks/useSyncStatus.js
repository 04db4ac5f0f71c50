import { useSyncExternalStore } from 'react';
import { useAccount } from '@/context/AccountProvider';
import { getLocalValue } from '@/store/localValues';
import { useStoreQuery } from './useStoreQuery';

export function useSyncStatus() {
	const { status } = useAccount().syncEngine;
	return useSyncExternalStore(status.subscribe, status.getValue);
}

/** False until this phone has pulled the whole account once, and undefined while that is unknown. */
export function useHasCompletedPull() {
	return useStoreQuery({
		key: ['hasCompletedPull'],
		topics: ['lastBackupAt'],
		read: async (scope) => (await getLocalValue(scope, 'lastBackupAt')) !== null,
	});
}
