import { HttpError } from '../httpError.js';

function convertToHttpError(error) {
	if (error instanceof HttpError) return error;
	if (error.type === 'entity.too.large') {
		return new HttpError(413, 'body_too_large', `The request body exceeds ${error.limit} bytes.`);
	}
	if (error.type === 'entity.parse.failed') {
		return new HttpError(400, 'invalid_json', 'The request body is not valid JSON.');
	}
	if (error.status >= 400 && error.status < 500) {
		return new HttpError(error.status, 'invalid_request', error.message);
	}
	return new HttpError(500, 'server_error', 'The server had a problem. Please try again.');
}

export function rejectUnknownRoute() {
	throw new HttpError(404, 'not_found', 'No endpoint matches this method and path.');
}

export function sendError(error, _request, response, _next) {
	const { status, code, message, headers } = convertToHttpError(error);
	// pino-http logs `err`. Client errors stay out, because a parse error holds the request body.
	if (status === 500) response.err = error;
	response.status(status).set(headers).json({ error: { code, message } });
}
