import { Database } from 'node-sqlite3-wasm';

/** Real SQLite behind the `SqlConnection` interface, with expo-sqlite's defaults. */
export function openNodeConnection(filePath = ':memory:') {
  const database = new Database(filePath);
  database.exec('PRAGMA foreign_keys = OFF');

  const connection = {
    database,
    /** Called before each statement. Tests replace it with a function that throws. */
    beforeStatement(_sql) {},

    async execAsync(sql) {
      connection.beforeStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, values) {
      connection.beforeStatement(sql);
      return database.run(sql, values);
    },
    async getAllAsync(sql, values) {
      connection.beforeStatement(sql);
      return database.all(sql, values);
    },
    // As in expo-sqlite, calls are not queued: a nested BEGIN fails and rolls back the outer one.
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      database.close();
    },
  };
  return connection;
}

/** Fails the first statement for which `isTarget(sql, statementIndex)` is true. */
export function injectFault(connection, isTarget) {
  const fault = { isTriggered: false };
  let statementIndex = 0;
  connection.beforeStatement = (sql) => {
    if (fault.isTriggered || !isTarget(sql, statementIndex++)) return;
    fault.isTriggered = true;
    throw new Error(`Injected fault at: ${sql}`);
  };
  return fault;
}

export function failNextCommit(connection) {
  return injectFault(connection, (sql) => sql === 'COMMIT');
}

export function dumpTables({ database }) {
  return {
    spares: database.all('SELECT * FROM spares ORDER BY id'),
    events: database.all('SELECT * FROM replacement_events ORDER BY sequence'),
    settings: database.all('SELECT * FROM settings ORDER BY key'),
  };
}
