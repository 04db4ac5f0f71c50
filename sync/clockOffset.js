import { setLocalValue } from '../store/localValues.js';

/** Stores the correction that `applyLocalEdits` adds to the phone's clock. */
export function saveClockOffset(scope, serverTime) {
	return setLocalValue(scope, 'clockOffsetMs', Date.parse(serverTime) - scope.currentTime);
}
