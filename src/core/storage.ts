import type { Replacement, ReplacementEvent } from '@/core/replacement';
import type { Spare } from '@/core/spare';

/** Every write is atomic. Calls must not overlap: the command queue serializes them. */
export interface SpareStorage {
  listSpares(): Promise<Spare[]>;
  insertSpares(spares: readonly Spare[]): Promise<void>;
  updateSpare(spare: Spare): Promise<void>;
  /** Also deletes the events of each spare. */
  deleteSpares(spareIds: readonly string[]): Promise<void>;
  /** Most recently recorded first. */
  listEvents(spareId: string): Promise<ReplacementEvent[]>;
  /** Inserts `event` and updates `spare`. */
  addEvent(replacement: Replacement): Promise<void>;
  /** Deletes `event` and updates `spare`. */
  removeEvent(replacement: Replacement): Promise<void>;
  readSettings(): Promise<Record<string, string>>;
  writeSettings(settings: Record<string, string>): Promise<void>;
  eraseUserTables(): Promise<void>;
  /** Rewrites the file without the pages that deleted rows occupied. */
  compactFile(): Promise<void>;
  closeConnection(): Promise<void>;
}

/** The database was written by a later release, so this one must not read or modify it. */
export class UnsupportedSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'UnsupportedSchemaError';
  }
}
