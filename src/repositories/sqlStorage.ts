import type { SpareStorage } from '@/core/storage';
import type { SqlConnection } from '@/db/connection';
import { SCHEMA_STEPS, upgradeSchema } from '@/db/schema';
import { deleteEvent, insertEvent, selectEvents } from '@/repositories/eventTable';
import { selectSettings, upsertSettings } from '@/repositories/settingsTable';
import { deleteSpare, insertSpare, selectSpares, updateSpare } from '@/repositories/spareTable';

/** Takes ownership of `connection`, and closes it if the schema cannot be prepared. */
export async function openSqlStorage(connection: SqlConnection): Promise<SpareStorage> {
  try {
    // Both are per connection and off by default. secure_delete overwrites deleted text with zeros.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await upgradeSchema(connection, SCHEMA_STEPS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createSqlStorage(connection);
}

function createSqlStorage(connection: SqlConnection): SpareStorage {
  function runTransaction(task: () => Promise<void>): Promise<void> {
    return connection.withTransactionAsync(task);
  }

  return {
    listSpares: () => selectSpares(connection),

    insertSpares: (spares) =>
      runTransaction(async () => {
        for (const spare of spares) await insertSpare(connection, spare);
      }),

    updateSpare: (spare) => runTransaction(() => updateSpare(connection, spare)),

    deleteSpares: (spareIds) =>
      runTransaction(async () => {
        for (const spareId of spareIds) await deleteSpare(connection, spareId);
      }),

    listEvents: (spareId) => selectEvents(connection, spareId),

    addEvent: ({ spare, event }) =>
      runTransaction(async () => {
        await insertEvent(connection, event);
        await updateSpare(connection, spare);
      }),

    removeEvent: ({ spare, event }) =>
      runTransaction(async () => {
        await deleteEvent(connection, event.id);
        await updateSpare(connection, spare);
      }),

    readSettings: () => selectSettings(connection),

    writeSettings: (settings) => runTransaction(() => upsertSettings(connection, settings)),

    eraseUserTables: () =>
      runTransaction(async () => {
        await connection.execAsync('DELETE FROM replacement_events');
        await connection.execAsync('DELETE FROM spares');
        await connection.execAsync('DELETE FROM settings');
      }),

    compactFile: () => connection.execAsync('VACUUM'),

    closeConnection: () => connection.closeAsync(),
  };
}
