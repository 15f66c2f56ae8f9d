import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CATEGORIES, INTERVALS_IN_MONTHS, SPARE_LIMITS } from '@/core/spare';
import { UnsupportedSchemaError } from '@/core/storage';
import { SCHEMA_STEPS, upgradeSchema } from '@/db/schema';

import expectedVersion1 from '../../../test/fixtures/schema-v1.json';
import { dumpTables, injectFault, openNodeConnection } from '../../../test/support/nodeConnection';
import { buildFields, buildSpare } from '../../../test/support/spares';
import { createDatabasePath } from '../../../test/support/temporaryDirectory';
import { openTestStores } from '../../../test/support/testStores';

const FUTURE_STEPS = [
  ...SCHEMA_STEPS,
  'ALTER TABLE spares ADD COLUMN extra TEXT',
  'UPDATE spares SET quantity = 0',
];

function copyFixture() {
  const filePath = createDatabasePath();
  copyFileSync('test/fixtures/schema-v1.db', filePath);
  return filePath;
}

async function readRecords(connection) {
  const { storage } = await openTestStores(connection);
  const spares = await storage.listSpares();
  const eventLists = await Promise.all(spares.map(({ id }) => storage.listEvents(id)));
  return { spares, events: eventLists.flat(), settings: await storage.readSettings() };
}

test('a version 1 file opens with every record', async () => {
  expect(await readRecords(openNodeConnection(copyFixture()))).toMatchObject(expectedVersion1);
});

test.each(['ALTER', 'UPDATE', 'PRAGMA user_version =', 'COMMIT'])(
  'an upgrade that fails at %s leaves version 1 intact',
  async (statementPrefix) => {
    const connection = openNodeConnection(copyFixture());
    const originalTables = dumpTables(connection);
    injectFault(connection, (sql) => sql.startsWith(statementPrefix));

    await expect(upgradeSchema(connection, FUTURE_STEPS)).rejects.toThrow('Injected fault');

    expect(connection.database.get('PRAGMA user_version')).toEqual({ user_version: 1 });
    expect(dumpTables(connection)).toEqual(originalTables);
  },
);

// node-sqlite3-wasm does not replay a journal after a crash, so recovery itself cannot run here.
test('storage keeps the on-disk journal and full syncing that crash recovery requires', async () => {
  const { connection } = await openTestStores(openNodeConnection(copyFixture()));
  expect(connection.database.get('PRAGMA journal_mode')).toEqual({ journal_mode: 'delete' });
  expect(connection.database.get('PRAGMA synchronous')).toEqual({ synchronous: 2 });
});

test('a file from a newer version is rejected and left unchanged', async () => {
  const filePath = copyFixture();
  const connection = openNodeConnection(filePath);
  await upgradeSchema(connection, FUTURE_STEPS);
  const originalBytes = readFileSync(filePath);

  await expect(openTestStores(connection)).rejects.toThrow(UnsupportedSchemaError);

  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

test.each([
  ['header', 0],
  ['data page', 4096],
])('a file with a corrupt %s is rejected, closed and left unchanged', async (_part, offset) => {
  const filePath = copyFixture();
  const corruptBytes = readFileSync(filePath).fill(0xff, offset, offset + 100);
  writeFileSync(filePath, corruptBytes);
  const connection = openNodeConnection(filePath);

  await expect(openTestStores(connection)).rejects.toThrow(/not a database|malformed/);

  expect(connection.database.isOpen).toBe(false);
  expect(readFileSync(filePath).equals(corruptBytes)).toBe(true);
});

test('no user text is readable on disk after an erase, even before compaction', async () => {
  const filePath = createDatabasePath();
  const { commands } = await openTestStores(openNodeConnection(filePath));
  for (let index = 0; index < 30; index += 1) {
    const { id } = await commands.addSpare(buildFields({ location: 'PRIVATE '.repeat(60) }), null);
    await commands.editSpare(id, { name: 'PRIVATE' });
  }
  expect(readFileSync(filePath).includes('PRIVATE')).toBe(true);

  await commands.eraseRecords();

  expect(readdirSync(path.dirname(filePath))).toEqual(['sparekeep.db']);
  expect(readFileSync(filePath).includes('PRIVATE')).toBe(false);
});

test('the schema accepts every value that validation accepts', async () => {
  const { storage } = await openTestStores();
  const { quantity, reorderLevel, ...textLimits } = SPARE_LIMITS;
  const spares = [
    { quantity, reorderLevel },
    ...Object.entries(textLimits).map(([fieldName, limit]) => ({
      [fieldName]: '🔋'.repeat(limit),
    })),
    ...CATEGORIES.map((category) => ({ category })),
    ...INTERVALS_IN_MONTHS.map((intervalMonths) => ({ intervalMonths })),
  ].map(buildSpare);
  await storage.insertSpares(spares);
  expect(await storage.listSpares()).toEqual(spares);
});

test.each([
  { name: '' },
  { quantity: -1 },
  { quantity: 1000 },
  { reorderLevel: 100 },
  { category: 'tool' },
  { intervalMonths: 4 },
  { lastReplaced: 'yesterday' },
])('the schema rejects %j', async (fields) => {
  const { storage } = await openTestStores();
  await expect(storage.insertSpares([buildSpare(fields)])).rejects.toThrow('CHECK constraint');
});
