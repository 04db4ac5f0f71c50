function selectPhotos({ connection, ownerId }) {
	return connection('photos').where({ owner_id: ownerId });
}

/**
 * The media store interface, on PostgreSQL. `scope` is `{ connection, ownerId }`; a store that keeps
 * the bytes elsewhere needs only `ownerId`.
 */
export const postgresMediaStore = {
	async savePhoto(scope, { key, contentType, content }) {
		await scope
			.connection('photos')
			.insert({ owner_id: scope.ownerId, key, content_type: contentType, content });
	},

	getPhoto(scope, key) {
		return selectPhotos(scope).where({ key }).first('content_type as contentType', 'content');
	},

	filterStoredKeys(scope, keys) {
		return selectPhotos(scope).whereRaw('key = ANY(?)', [keys]).pluck('key');
	},

	async getUsedBytes(scope) {
		const [{ sum }] = await selectPhotos(scope).sum(scope.connection.raw('octet_length(content)'));
		return Number(sum);
	},

	async deletePhotos(scope, keys) {
		await selectPhotos(scope).whereRaw('key = ANY(?)', [keys]).delete();
	},

	async deleteAllPhotos(scope) {
		await selectPhotos(scope).delete();
	},
};
