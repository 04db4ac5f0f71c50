import express from 'express';
import multer from 'multer';
import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../../constants/limits.js';
import { photoKeySchema } from '../../schemas/fields.js';
import { HttpError, parseInput } from '../httpError.js';
import { runWithAccount } from '../services/account.js';
import {
	deleteUnreferencedPhotos,
	getPhoto,
	listMissingKeys,
	savePhoto,
} from '../services/photos.js';

const keySchema = z.object({ key: photoKeySchema });

const parseMultipart = multer({
	limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
}).single('file');

function parseUpload(request, response, next) {
	parseMultipart(request, response, (error) => {
		if (error?.code === 'LIMIT_FILE_SIZE') {
			next(
				new HttpError(
					413,
					'photo_too_large',
					`A photo can be up to ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`,
				),
			);
		} else if (error || !request.file) {
			next(new HttpError(400, 'invalid_request', 'Expected multipart fields key and file.'));
		} else {
			next();
		}
	});
}

export function createMediaRouter(services) {
	const { database, mediaStore } = services;
	const router = express.Router();

	router.post('/', parseUpload, async (request, response) => {
		const { key } = parseInput(keySchema, request.body);
		await runWithAccount(services, request.signIn.ownerId, (account) =>
			savePhoto(account, key, request.file.buffer),
		);
		response.json({ key });
	});

	router.get('/', async (request, response) => {
		response.json({
			missingKeys: await runWithAccount(services, request.signIn.ownerId, listMissingKeys),
		});
	});

	router.get('/:key', async (request, response) => {
		const { key } = parseInput(keySchema, request.params);
		const scope = { connection: database, ownerId: request.signIn.ownerId };
		const photo = await getPhoto({ scope, mediaStore }, key);
		response.type(photo.contentType).send(photo.content);
	});

	router.delete('/:key', async (request, response) => {
		const { key } = parseInput(keySchema, request.params);
		await runWithAccount(services, request.signIn.ownerId, (account) =>
			request.query.unlessReferenced === 'true'
				? deleteUnreferencedPhotos(account, [key])
				: mediaStore.deletePhotos(account.scope, [key]),
		);
		response.sendStatus(204);
	});

	return router;
}
