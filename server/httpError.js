/** A refusal that the error handler sends as `{ error: { code, message } }`. Owners read `message`. */
export class HttpError extends Error {
	name = 'HttpError';

	constructor(status, code, message, headers = {}) {
		super(message);
		this.status = status;
		this.code = code;
		this.headers = headers;
	}
}

export function createUnauthorizedError() {
	return new HttpError(401, 'unauthorized', 'Please sign in again.');
}

/** Returns the parsed `input`, or throws a 400 with the first issue's message. */
export function parseInput(schema, input) {
	const result = schema.safeParse(input ?? {});
	if (!result.success) throw new HttpError(400, 'invalid_request', result.error.issues[0].message);
	return result.data;
}
