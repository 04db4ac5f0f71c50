import { isFinalTombstone } from '../schemas/recordTypes.js';

/**
 * Last-writer-wins, except that a final tombstone beats every live version. On equal `updatedAt`
 * the result is false, so `current` stays. `current` is undefined for a new record.
 */
export function isWinningVersion(candidate, current) {
	if (!current) return true;
	if (isFinalTombstone(current)) return false;
	return isFinalTombstone(candidate) || candidate.updatedAt > current.updatedAt;
}
