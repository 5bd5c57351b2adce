import type { SqlConnection } from '@/device/database';

import { runAtomically } from './runAtomically';

const INITIAL_SCHEMA = `
  CREATE TABLE catches (
    id TEXT PRIMARY KEY NOT NULL,
    lake_id TEXT,
    lat REAL,
    lng REAL,
    position_source TEXT,
    position_accuracy_m REAL,
    position_requested_at_ms INTEGER,
    caught_at_ms INTEGER NOT NULL,
    time_zone TEXT NOT NULL,
    local_date TEXT NOT NULL,
    local_hour INTEGER NOT NULL,
    species TEXT NOT NULL,
    weight_lb REAL,
    length_in REAL,
    lure_id TEXT NOT NULL,
    color TEXT NOT NULL,
    technique TEXT NOT NULL,
    season TEXT NOT NULL,
    water_temp_c REAL,
    depth_ft REAL,
    structure_tag TEXT,
    sky TEXT,
    wind_strength TEXT,
    pressure_trend TEXT,
    updated_at_ms INTEGER NOT NULL,
    deleted_at_ms INTEGER,
    notes TEXT,
    weather_json TEXT
  );
  CREATE INDEX catches_by_time ON catches (caught_at_ms, id) WHERE deleted_at_ms IS NULL;
  CREATE INDEX catches_by_lake ON catches (lake_id, caught_at_ms, id) WHERE deleted_at_ms IS NULL;
  CREATE INDEX catches_by_lure ON catches (lure_id, caught_at_ms) WHERE deleted_at_ms IS NULL;
  CREATE INDEX catches_by_season_weight ON catches (season, weight_lb, caught_at_ms, lake_id)
    WHERE deleted_at_ms IS NULL;
  CREATE INDEX catches_for_insights ON catches (lure_id, technique, lake_id, local_date, season,
    local_hour, sky, wind_strength, pressure_trend, species, weight_lb, deleted_at_ms)
    WHERE deleted_at_ms IS NULL;
  CREATE INDEX catches_by_position ON catches (lake_id, lat, lng, season, position_source)
    WHERE deleted_at_ms IS NULL;

  CREATE TABLE lakes (
    id TEXT PRIMARY KEY NOT NULL,
    lake_json TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    deleted_at_ms INTEGER
  );

  CREATE TABLE confidence_baits (
    lure_id TEXT PRIMARY KEY NOT NULL,
    color TEXT,
    updated_at_ms INTEGER NOT NULL,
    deleted_at_ms INTEGER
  );

  CREATE TABLE preferences (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    server_value TEXT,
    server_updated_at_ms INTEGER
  );

  CREATE TABLE outbox (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    mutation_id TEXT NOT NULL,
    state TEXT NOT NULL,
    priority INTEGER NOT NULL,
    error_code TEXT,
    PRIMARY KEY (record_type, record_id)
  );
  CREATE INDEX outbox_by_state ON outbox (state, priority);

  -- Keeps the sync status constant-time while a large import waits in the outbox.
  CREATE TABLE outbox_counts (
    record_type TEXT PRIMARY KEY NOT NULL,
    entry_count INTEGER NOT NULL
  );
  CREATE TRIGGER count_outbox_insert AFTER INSERT ON outbox BEGIN
    INSERT INTO outbox_counts VALUES (new.record_type, 1)
    ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
  END;
  CREATE TRIGGER count_outbox_delete AFTER DELETE ON outbox BEGIN
    UPDATE outbox_counts SET entry_count = entry_count - 1 WHERE record_type = old.record_type;
  END;

  CREATE TABLE media (
    id TEXT PRIMARY KEY NOT NULL,
    catch_id TEXT NOT NULL,
    media_type TEXT NOT NULL,
    kind TEXT NOT NULL,
    state TEXT NOT NULL,
    key TEXT,
    relative_path TEXT,
    size_bytes INTEGER,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    error_code TEXT
  );
  CREATE INDEX media_by_catch ON media (catch_id, state);
  CREATE INDEX media_by_state ON media (state);

  CREATE TABLE plans (
    id TEXT PRIMARY KEY NOT NULL,
    lake_id TEXT NOT NULL,
    date TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    plan_json TEXT NOT NULL
  );
  CREATE INDEX plans_by_time ON plans (created_at_ms, lake_id, date);

  CREATE TABLE forecasts (
    grid_cell TEXT PRIMARY KEY NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    hours_json TEXT NOT NULL
  );

  CREATE TABLE catalog (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    etag TEXT,
    catalog_json TEXT NOT NULL
  );

  CREATE TABLE user (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    user_json TEXT NOT NULL
  );

  CREATE TABLE metadata (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
`;

/** Script N upgrades `user_version` N to N + 1. A released script is never edited. */
export const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies each missing script in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${version}`);
  }
  for (const [offset, script] of migrations.slice(version).entries()) {
    await runAtomically(connection, () =>
      connection.executeScript(`${script}; PRAGMA user_version = ${version + offset + 1}`),
    );
  }
}
