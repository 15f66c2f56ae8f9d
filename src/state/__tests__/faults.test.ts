import { dumpTables, injectFault } from '../../../test/support/nodeConnection';
import { buildFields } from '../../../test/support/spares';
import { openStoresWithSpare } from '../../../test/support/testStores';

async function openPopulatedStores(commandName) {
  const stores = await openStoresWithSpare();
  const { event } = await stores.commands.recordReplacement(stores.id);
  await stores.commands.saveSettings({ librarySort: 'stock' });
  if (commandName !== 'loadSamples') await stores.commands.loadSamples();
  return { ...stores, event };
}

const ARGUMENT_BUILDERS = {
  addSpare: () => [buildFields(), null],
  editSpare: ({ id }) => [id, { name: 'Renamed' }],
  adjustQuantity: ({ id }) => [id, 1],
  setQuantity: ({ id }) => [id, 24],
  setArchived: ({ id }) => [id, true],
  deleteSpare: ({ id }) => [id],
  recordReplacement: ({ id }) => [id, { allowSameDay: true }],
  undoReplacement: ({ event }) => [event],
  loadSamples: () => [],
  removeSamples: () => [],
  saveSettings: () => [{ librarySort: 'name', libraryFilter: 'low' }],
  eraseRecords: () => [],
};

function runCommand(stores, commandName) {
  return stores.commands[commandName](...ARGUMENT_BUILDERS[commandName](stores));
}

async function listStatements(commandName) {
  const stores = await openPopulatedStores(commandName);
  const statements = [];
  stores.connection.beforeStatement = (sql) => statements.push(sql);
  await runCommand(stores, commandName);
  return statements;
}

test.each(Object.keys(ARGUMENT_BUILDERS))(
  '%s is atomic whichever statement fails',
  async (commandName) => {
    const statements = await listStatements(commandName);
    expect(statements.at(-1)).toBe('COMMIT');

    for (const faultIndex of statements.keys()) {
      const stores = await openPopulatedStores(commandName);
      const originalTables = dumpTables(stores.connection);
      const originalSpares = stores.listSpares();
      injectFault(stores.connection, (_sql, statementIndex) => statementIndex === faultIndex);

      await expect(runCommand(stores, commandName)).rejects.toThrow();

      expect(dumpTables(stores.connection)).toEqual(originalTables);
      expect(stores.listSpares()).toBe(originalSpares);
      await runCommand(stores, commandName);
      expect(dumpTables(stores.connection)).not.toEqual(originalTables);
    }
  },
);

test('a write is never reported as saved inside a transaction that failed to roll back', async () => {
  const { commands, connection, id } = await openStoresWithSpare({ quantity: 3 });
  connection.beforeStatement = (sql) => {
    if (sql === 'COMMIT' || sql === 'ROLLBACK') throw new Error(`Injected fault at: ${sql}`);
  };
  await expect(commands.adjustQuantity(id, 10)).rejects.toThrow();
  connection.beforeStatement = () => undefined;

  await expect(commands.adjustQuantity(id, 1)).rejects.toThrow();
  await commands.adjustQuantity(id, 1);

  expect(connection.database.inTransaction).toBe(false);
  expect(dumpTables(connection).spares[0].quantity).toBe(4);
});

test('a full database rejects the write and keeps every saved spare', async () => {
  const { commands, connection, listSpares } = await openStoresWithSpare();
  connection.database.exec('PRAGMA max_page_count = 1');
  const fields = buildFields({ specNotes: 'x'.repeat(500) });

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => commands.addSpare(fields, null)),
  );

  const savedCount = 1 + results.filter(({ status }) => status === 'fulfilled').length;
  expect(results.at(-1).status).toBe('rejected');
  expect(listSpares()).toHaveLength(savedCount);
  expect(dumpTables(connection).spares).toHaveLength(savedCount);
});
