import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			// Queries read the local store: they never pause offline, and only a write makes them stale.
			queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
			mutations: { networkMode: 'always' },
		},
	});
}

function isAffected({ topics = [], parentId } = {}, changes) {
	return topics.some((topic) => {
		const changedParentIds = changes.get(topic);
		if (!changedParentIds) return false;
		return !parentId || changedParentIds.has(parentId) || changedParentIds.has(null);
	});
}

/** Refreshes the queries whose `meta` matches the `changes` that the store reported. */
export function invalidateChangedQueries(queryClient, changes) {
	return queryClient.invalidateQueries({ predicate: (query) => isAffected(query.meta, changes) });
}
