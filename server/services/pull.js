import { PULL_PAGE_SIZE } from '../limits.js';

/** Returns the response body of `GET /sync/pull` as JSON text. `since` is a stamp, or 0. */
export async function pullRecords({ database, getCurrentTime }, signIn, since) {
	const { rows } = await database.raw('SELECT * FROM list_changed_records(?, ?, ?)', [
		signIn.ownerId,
		since,
		PULL_PAGE_SIZE + 1,
	]);
	const pageRows = rows.slice(0, PULL_PAGE_SIZE);
	const cursor = Number(pageRows.at(-1)?.stamp ?? since);

	// A cursor that this sign-in was never given means that the database may have been rolled back.
	const highestCursor = Number(signIn.highestCursor);
	const resync = since > highestCursor;
	if (!resync && cursor > highestCursor) {
		await database('sign_ins')
			.where({ id: signIn.id })
			.where('highest_cursor', '<', cursor)
			.update({ highest_cursor: cursor });
	}

	const metadata = JSON.stringify({
		cursor: new Date(cursor),
		hasMore: rows.length > PULL_PAGE_SIZE,
		resync,
		serverTime: new Date(getCurrentTime()),
	});
	// Each body is JSON text already, so it is spliced in without being parsed.
	return `{"records":[${pageRows.map((row) => row.body).join(',')}],${metadata.slice(1)}`;
}
