CREATE TABLE players (
  player_key bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- SHA-256 of the playerId, which is the player's only credential.
  id_hash bytea NOT NULL UNIQUE,
  name text NOT NULL
);

-- Breaks ties: of two equal scores, the one that was recorded first ranks higher.
CREATE SEQUENCE score_sequence;

-- The by_score indexes omit sequence_number on purpose. With it, a rank is counted by an index-only
-- scan, which fetches a heap page per row once writes have cleared the visibility map. Without it,
-- the count reads each heap page once, and deduplication keeps the indexes small.
CREATE TABLE weekly_taps (
  player_key bigint NOT NULL REFERENCES players ON DELETE CASCADE,
  week date NOT NULL,
  score integer NOT NULL CHECK (score > 0),
  sequence_number bigint NOT NULL DEFAULT nextval('score_sequence'),
  PRIMARY KEY (player_key, week)
);
CREATE INDEX weekly_taps_by_score ON weekly_taps (week, score);

CREATE TABLE game_scores (
  player_key bigint NOT NULL REFERENCES players ON DELETE CASCADE,
  grid integer NOT NULL CHECK (grid IN (2, 3)),
  score integer NOT NULL CHECK (score > 0),
  sequence_number bigint NOT NULL DEFAULT nextval('score_sequence'),
  PRIMARY KEY (player_key, grid)
);
CREATE INDEX game_scores_by_score ON game_scores (grid, score);
