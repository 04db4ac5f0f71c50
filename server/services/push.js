import { MAX_PUSH_RECORDS } from '../../constants/limits.js';
import { HttpError } from '../httpError.js';
import { deleteUnreferencedPhotos } from './photos.js';
import { mergePushedRecords } from './pushMerge.js';

/** Returns the response body of `POST /sync/push`. */
export async function pushRecords(account, inputs, currentTime) {
	if (inputs.length > MAX_PUSH_RECORDS) {
		throw new HttpError(
			413,
			'batch_too_large',
			`records has ${inputs.length} items; the limit is ${MAX_PUSH_RECORDS}.`,
		);
	}
	const merge = await mergePushedRecords(account.repository, inputs, currentTime);
	await deleteUnreferencedPhotos(account, merge.obsoletePhotoKeys);
	return {
		results: merge.results,
		latestCursor: new Date(account.repository.getLatestStamp()).toISOString(),
		serverTime: new Date(currentTime).toISOString(),
	};
}
