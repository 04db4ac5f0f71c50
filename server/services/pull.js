import { PULL_PAGE_SIZE } from '../limits.js';

// One round trip reads the page and records its cursor for the sign-in.
const PULL_QUERY = `
	WITH changes AS (SELECT * FROM list_changed_records(:ownerId, :since, :pageSize + 1) WITH ORDINALITY),
	page AS (
		SELECT string_agg(body, ',' ORDER BY stamp) AS bodies, max(stamp) AS last_stamp
		FROM changes WHERE ordinality <= :pageSize
	),
	updated_sign_in AS (
		UPDATE sign_ins SET highest_cursor = last_stamp FROM page
		WHERE id = :signInId AND highest_cursor >= :since AND highest_cursor < last_stamp
	)
	SELECT bodies, last_stamp, (SELECT count(*) > :pageSize FROM changes) AS has_more FROM page`;

/** Returns the response body of `GET /sync/pull` as JSON text. `since` is a stamp, or 0. */
export async function pullRecords({ database, getCurrentTime }, signIn, since) {
	const { rows } = await database.raw(PULL_QUERY, {
		ownerId: signIn.ownerId,
		signInId: signIn.id,
		since,
		pageSize: PULL_PAGE_SIZE,
	});
	const [page] = rows;
	const metadata = JSON.stringify({
		cursor: new Date(Number(page.last_stamp ?? since)),
		hasMore: page.has_more,
		// A cursor that this sign-in was never given means that the database may have been rolled back.
		resync: since > Number(signIn.highestCursor),
		serverTime: new Date(getCurrentTime()),
	});
	// Each body is JSON text already, so it is spliced in without being parsed.
	return `{"records":[${page.bodies ?? ''}],${metadata.slice(1)}`;
}
