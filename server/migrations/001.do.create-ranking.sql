CREATE TABLE players (
  player_key bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- SHA-256 of the playerId, which is the player's only credential.
  id_hash bytea NOT NULL UNIQUE,
  name text NOT NULL
);

-- Breaks ties: of two equal scores, the one that was recorded first ranks higher.
CREATE SEQUENCE score_sequence;

-- A rank is an index-only count, which is fast only on vacuumed pages. Both score tables are
-- therefore vacuumed after a fixed number of writes instead of a share of their size.
CREATE TABLE weekly_taps (
  player_key bigint NOT NULL REFERENCES players ON DELETE CASCADE,
  week date NOT NULL,
  score integer NOT NULL CHECK (score > 0),
  sequence_number bigint NOT NULL DEFAULT nextval('score_sequence'),
  PRIMARY KEY (player_key, week)
) WITH (
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 1000,
  autovacuum_vacuum_insert_scale_factor = 0
);
CREATE INDEX weekly_taps_by_rank ON weekly_taps (week, score DESC, sequence_number);

CREATE TABLE game_scores (
  player_key bigint NOT NULL REFERENCES players ON DELETE CASCADE,
  grid integer NOT NULL CHECK (grid IN (2, 3)),
  score integer NOT NULL CHECK (score > 0),
  sequence_number bigint NOT NULL DEFAULT nextval('score_sequence'),
  PRIMARY KEY (player_key, grid)
) WITH (
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 1000,
  autovacuum_vacuum_insert_scale_factor = 0
);
CREATE INDEX game_scores_by_rank ON game_scores (grid, score DESC, sequence_number);
