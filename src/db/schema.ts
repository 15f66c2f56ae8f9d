import { UnsupportedSchemaError } from '@/core/storage';
import type { SqlConnection } from '@/db/connection';

/**
 * The step at index N upgrades `user_version` N to N + 1. Append only: released steps have already
 * run on users' devices, which is also why limits are literals here.
 */
export const SCHEMA_STEPS: readonly string[] = [
  `
  CREATE TABLE spares (
    id              TEXT PRIMARY KEY,
    name            TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    category        TEXT NOT NULL CHECK (category IN (
                      'hvac_filter', 'water_filter', 'fridge_filter', 'hood_filter',
                      'bulb', 'battery', 'appliance_part', 'other')),
    size_part       TEXT NOT NULL CHECK (length(size_part) <= 60),
    spec_notes      TEXT NOT NULL CHECK (length(spec_notes) <= 500),
    location        TEXT NOT NULL CHECK (length(location) <= 500),
    quantity        INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 999),
    reorder_level   INTEGER NOT NULL CHECK (reorder_level BETWEEN 0 AND 99),
    interval_months INTEGER CHECK (interval_months IN (1, 2, 3, 6, 12)),
    last_replaced   TEXT CHECK (last_replaced IS date(last_replaced)),
    archived        INTEGER NOT NULL CHECK (archived IN (0, 1)),
    is_sample       INTEGER NOT NULL CHECK (is_sample IN (0, 1)),
    reference_id    TEXT,
    created_at      TEXT NOT NULL,
    updated_at      TEXT NOT NULL
  ) STRICT;

  CREATE TABLE replacement_events (
    -- Insertion order. Timestamps cannot provide it, because the device clock can move backward.
    sequence          INTEGER PRIMARY KEY,
    id                TEXT NOT NULL UNIQUE,
    spare_id          TEXT NOT NULL REFERENCES spares (id) ON DELETE CASCADE,
    date              TEXT NOT NULL CHECK (date IS date(date)),
    previous_date     TEXT CHECK (previous_date IS date(previous_date)),
    stock_decremented INTEGER NOT NULL CHECK (stock_decremented IN (0, 1)),
    created_at        TEXT NOT NULL
  ) STRICT;
  CREATE INDEX replacement_events_by_spare ON replacement_events (spare_id);

  CREATE TABLE settings (
    key   TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
  `,
];

/** Runs all pending steps in one transaction, so an interruption leaves the stored version intact. */
export async function upgradeSchema(
  connection: SqlConnection,
  steps: readonly string[],
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > steps.length) throw new UnsupportedSchemaError(storedVersion, steps.length);
  if (storedVersion === steps.length) return;

  await connection.withTransactionAsync(async () => {
    for (const step of steps.slice(storedVersion)) await connection.execAsync(step);
    await connection.execAsync(`PRAGMA user_version = ${steps.length}`);
  });
}
