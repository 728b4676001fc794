import { LEADERBOARD_SIZE, MAX_WEEK_AGE_DAYS } from '../src/domain/ranking';

/**
 * $1 id hash, $2 week, $3 taps, $4 and $5 best scores on grids 2 and 3. Returns a row if the
 * player exists. A score only ever rises, so repeated and reordered submissions are harmless.
 * The row lock orders the statement against the player's other submissions and deletion.
 */
const SUBMIT_WEEKLY_SQL = `
  WITH player AS (
    SELECT player_key FROM players WHERE id_hash = $1 FOR NO KEY UPDATE
  ), upserted_taps AS (
    INSERT INTO weekly_taps (player_key, week, score)
    SELECT player_key, $2::date, $3::integer FROM player WHERE $3 > 0
    ON CONFLICT (player_key, week) DO UPDATE
    SET score = excluded.score, sequence_number = excluded.sequence_number
    WHERE excluded.score > weekly_taps.score
  ), upserted_scores AS (
    INSERT INTO game_scores (player_key, grid, score)
    SELECT player_key, grid, score
    FROM player, (VALUES (2, $4::integer), (3, $5::integer)) AS best (grid, score)
    WHERE score > 0
    ON CONFLICT (player_key, grid) DO UPDATE
    SET score = excluded.score, sequence_number = excluded.sequence_number
    WHERE excluded.score > game_scores.score
  ), expired_weeks AS (
    DELETE FROM weekly_taps
    WHERE player_key = (SELECT player_key FROM player)
      AND week < $2::date - ${MAX_WEEK_AGE_DAYS}
  )
  SELECT FROM player`;

/** Named, because parsing and planning it costs more than running it. */
export const SUBMIT_WEEKLY_STATEMENT = {
  name: 'submit_weekly',
  text: SUBMIT_WEEKLY_SQL,
};

/**
 * $1 value of `boardColumn`, $2 id hash or null. One statement reads one snapshot, so the own
 * rank always agrees with the rows.
 */
function buildLeaderboardSql(table: string, boardColumn: string): string {
  return `
    WITH top_scores AS (
      SELECT player_key, score,
        row_number() OVER (ORDER BY score DESC, sequence_number) AS rank
      FROM (
        SELECT player_key, score, sequence_number FROM ${table}
        WHERE ${boardColumn} = $1
        ORDER BY score DESC, sequence_number
        LIMIT ${LEADERBOARD_SIZE}
      ) AS limited_scores
    ), top_rows AS (
      SELECT rank, name, score FROM top_scores JOIN players USING (player_key)
    ), own_row AS (
      SELECT
        1 + (
          SELECT count(*) FROM ${table}
          WHERE ${boardColumn} = $1 AND score >= own.score
            AND (score > own.score OR sequence_number < own.sequence_number)
        ) AS rank,
        name, score
      FROM players JOIN ${table} AS own USING (player_key)
      WHERE id_hash = $2 AND ${boardColumn} = $1
    )
    SELECT
      (SELECT coalesce(json_agg(top_rows ORDER BY rank), '[]') FROM top_rows) AS "rows",
      (SELECT to_json(own_row) FROM own_row) AS "ownRow",
      EXISTS (SELECT FROM players WHERE id_hash = $2) AS "isKnownPlayer"`;
}

export const WEEKLY_LEADERBOARD_SQL = buildLeaderboardSql(
  'weekly_taps',
  'week',
);
export const GAME_LEADERBOARD_SQL = buildLeaderboardSql('game_scores', 'grid');
