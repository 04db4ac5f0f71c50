import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FIELD_MUTATION_KEY } from '@/components/ui/form/Form';
import { useOverlays } from '@/components/ui/OverlayHost';
import { useAccount } from '@/context/AccountProvider';
import { pickLibraryImages, requestCameraAccess } from '@/device/photoSources';
import { UserFacingError } from '@/lib/errors';
import { formatCount } from '@/lib/textFormat';
import { insertPhoto } from '@/store/photos';
import { CameraSheet } from './CameraSheet';

const FALLBACKS = {
	camera: {
		source: 'library',
		title: 'The camera is switched off',
		message:
			'Cavy Keep isn’t allowed to use the camera. You can allow it in your phone’s settings, or use a photo you already have.',
		confirmLabel: 'Open library',
	},
	library: {
		source: 'camera',
		title: 'Your photos are switched off',
		message:
			'Cavy Keep isn’t allowed to open your photo library. You can allow it in your phone’s settings, or take a new photo.',
		confirmLabel: 'Open camera',
	},
};

/** Adds photos from the `camera` or the `library` to `photoKeys`, and offers the other on a refusal. */
export function usePhotoPicker({ photoKeys, maxCount, onChange }) {
	const { store, photoStorage } = useAccount();
	const { openSheet, requestConfirmation } = useOverlays();
	const [error, setError] = useState(null);
	// A single photo is replaced rather than added to.
	const keptKeys = maxCount === 1 ? [] : photoKeys;
	const freeCount = maxCount - keptKeys.length;
	const limitMessage = `You can add up to ${formatCount(maxCount, 'photo')}.`;

	async function importImages(uris) {
		let keys = keptKeys;
		for (const uri of uris.slice(0, freeCount)) {
			const key = await photoStorage.importPhoto(uri).catch((cause) => {
				throw new UserFacingError('That photo couldn’t be added. Try another one.', { cause });
			});
			await store.runTransaction((scope) => insertPhoto(scope, key, 'draft'));
			keys = [...keys, key];
			onChange(keys);
		}
		if (uris.length > freeCount) throw new UserFacingError(limitMessage);
	}

	const imageImport = useMutation({
		mutationKey: FIELD_MUTATION_KEY,
		mutationFn: importImages,
		onError: setError,
	});

	/** Resolves to false when access to `source` is refused. */
	async function openSource(source) {
		if (source === 'library') {
			const uris = await pickLibraryImages(freeCount);
			if (uris) imageImport.mutate(uris);
			return uris !== null;
		}
		const isGranted = await requestCameraAccess();
		if (isGranted) openSheet(<CameraSheet onCapture={(uri) => imageImport.mutate([uri])} />);
		return isGranted;
	}

	async function openSourceOrFallback(source) {
		if (freeCount === 0) throw new UserFacingError(limitMessage);
		if (await openSource(source)) return;
		const { source: fallbackSource, ...explanation } = FALLBACKS[source];
		if ((await requestConfirmation(explanation)) && !(await openSource(fallbackSource))) {
			throw new UserFacingError(
				'Allow the camera or your photos in your phone’s settings to add a photo.',
			);
		}
	}

	function addPhotos(source) {
		setError(null);
		openSourceOrFallback(source).catch(setError);
	}

	return { addPhotos, isBusy: imageImport.isPending, error };
}
