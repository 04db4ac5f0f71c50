import { runWithOwnerLock } from './owners.js';
import { createRecordRepository } from './recordRepository.js';

/** Calls `operation({ scope, repository, mediaStore })` with exclusive access to the owner's data. */
export function runWithAccount(services, ownerId, operation) {
	return runWithOwnerLock(services, ownerId, (scope) =>
		operation({
			scope,
			repository: createRecordRepository(scope),
			mediaStore: services.mediaStore,
		}),
	);
}
