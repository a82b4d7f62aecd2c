import type { ShareLinkRepository } from '../../../ports/ShareLinkRepository';
import type { SqlClient } from '../sqlClient';

export const SELECT_SHARE_LINKS = 'SELECT token, ride_id, contact_id, created_at, revoked FROM share_links';

export const createShareLinkRepository = (sql: SqlClient): ShareLinkRepository => ({
  insert: (link) => sql.insertRow('share_links', link),
  findByToken: (token) => sql.queryRow(`${SELECT_SHARE_LINKS} WHERE token = $1`, [token]),
  listUnrevoked: (rideId) =>
    sql.queryRows(`${SELECT_SHARE_LINKS} WHERE ride_id = $1 AND NOT revoked ORDER BY created_at`, [rideId]),
  revoke: (tokens) => sql.execute('UPDATE share_links SET revoked = true WHERE token = ANY($1)', [tokens]),
});
