import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountProvider';
import { listRecords } from '@/store/recordReads';

/**
 * Returns the result of `read(scope)`, or undefined while it loads. It reads again after a write to
 * one of `topics` (under `parentId`, if given). An error goes to the nearest error boundary.
 */
export function useStoreQuery({ key, topics, parentId, read }) {
	const { store } = useAccount();
	return useQuery({
		queryKey: key,
		queryFn: () => store.runQuery(read),
		meta: { topics, parentId },
	}).data;
}

/** Takes the `filter` of `listRecords`. */
export function useRecords(filter) {
	return useStoreQuery({
		key: ['records', filter],
		topics: [filter.type],
		parentId: filter.parentId,
		read: (scope) => listRecords(scope, filter),
	});
}
