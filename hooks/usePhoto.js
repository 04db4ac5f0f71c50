import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountProvider';
import { getPhotoState } from '@/store/photos';
import { useStoreQuery } from './useStoreQuery';

/** `variant` is `full` or `thumbnail`. `uri` is undefined until the file is on this phone. */
export function usePhoto(key, variant) {
	const { photoStorage } = useAccount();
	const state = useStoreQuery({
		key: ['photoState', key],
		topics: ['photo'],
		read: (scope) => getPhotoState(scope, key),
	});
	const { data: uri } = useQuery({
		queryKey: ['photoUri', key, variant],
		queryFn: () => photoStorage.getPhotoUri(key, variant),
		enabled: Boolean(state),
		// An unreadable file shows the placeholder rather than failing the whole screen.
		throwOnError: false,
	});
	return {
		uri,
		isMissing: state === null,
		isPendingUpload: state === 'waiting' || state === 'failed',
	};
}
