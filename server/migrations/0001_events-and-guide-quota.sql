-- Up Migration

CREATE TABLE events (
  occurred_at timestamptz NOT NULL,
  install_id uuid NOT NULL,
  name text NOT NULL,
  props jsonb NOT NULL
);
CREATE INDEX events_occurred_at_index ON events (occurred_at);
CREATE INDEX events_note_occurred_at_index ON events (occurred_at) WHERE name = 'note_shared';

-- One row per install and date, so that a single row lock serializes concurrent charges.
CREATE TABLE guide_quota (
  install_id uuid NOT NULL,
  quota_date date NOT NULL,
  fingerprints text[] NOT NULL,
  PRIMARY KEY (install_id, quota_date)
);
CREATE INDEX guide_quota_date_index ON guide_quota (quota_date);

-- Down Migration

DROP TABLE guide_quota;
DROP TABLE events;
