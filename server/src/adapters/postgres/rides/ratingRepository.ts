import type { RatingRepository } from '../../../ports/RatingRepository';
import type { SqlClient } from '../sqlClient';

export const SELECT_RATINGS =
  'SELECT ride_id, rater_id, ratee_id, stars, tags, comment, created_at FROM ratings';

export const createRatingRepository = (sql: SqlClient): RatingRepository => ({
  insert: (rating) => sql.insertRow('ratings', rating),
  list: (raterIds, rideIds) =>
    sql.queryRows(`${SELECT_RATINGS} WHERE rater_id = ANY($1) AND ride_id = ANY($2)`, [raterIds, rideIds]),
  summarizeByRatee: async (rateeId) => {
    const summary = await sql.queryRow<{ ratingAvg: number; ratingCount: number }>(
      'SELECT avg(stars) AS rating_avg, count(*) AS rating_count FROM ratings WHERE ratee_id = $1 GROUP BY ratee_id',
      [rateeId],
    );
    return summary ?? { ratingAvg: 0, ratingCount: 0 };
  },
});
