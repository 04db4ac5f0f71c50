import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { buildHerd } from '@/lib/herd/herd';
import { HERD_TOPICS, readHerdRecords } from '@/store/herdReads';
import { useAccount } from './AccountProvider';

const HerdContext = createContext(null);

/** Renders `children` once the herd is loaded, so that no screen needs a loading state for it. */
export function HerdProvider({ children }) {
	const { store } = useAccount();
	const { data: records } = useQuery({
		queryKey: ['herd'],
		queryFn: () => store.runQuery(readHerdRecords),
		meta: { topics: HERD_TOPICS },
	});
	const herd = useMemo(() => records && buildHerd(records), [records]);
	return herd && <HerdContext value={herd}>{children}</HerdContext>;
}

/** Returns the result of `buildHerd`. */
export function useHerd() {
	return use(HerdContext);
}
