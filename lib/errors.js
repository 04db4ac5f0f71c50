/** An error whose `message` is written for owners and can be displayed unchanged. */
export class UserFacingError extends Error {
	name = 'UserFacingError';
}

export function getUserMessage(error) {
	return error instanceof UserFacingError
		? error.message
		: 'Something went wrong. Please try again.';
}
