import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountProvider';
import { getLocalValue, setLocalValue } from '@/store/localValues';
import { useStoreQuery } from './useStoreQuery';

/** Returns `[value, saveValue]`. The value is undefined while it loads and `null` when unset. */
export function useLocalValue(name) {
	const { store } = useAccount();
	const queryClient = useQueryClient();
	const key = ['localValue', name];
	const value = useStoreQuery({ key, topics: [name], read: (scope) => getLocalValue(scope, name) });

	function saveValue(nextValue) {
		queryClient.setQueryData(key, nextValue);
		return store.runTransaction((scope) => setLocalValue(scope, name, nextValue));
	}

	return [value, saveValue];
}
