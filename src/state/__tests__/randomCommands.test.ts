import * as fc from 'fast-check';

import { getToday } from '@/core/calendar';
import { buildSampleFields } from '@/core/samples';
import { compareNames } from '@/core/spare';
import { openSqlStorage } from '@/repositories/sqlStorage';
import { loadStores } from '@/state/stores';

import { dumpTables, openNodeConnection } from '../../../test/support/nodeConnection';
import { buildFields } from '../../../test/support/spares';

const DAY_MS = 86_400_000;

function addModelSpare(model, { name, quantity, lastReplaced }, isSample) {
  model.spares.push({ name, quantity, lastReplaced, isSample, archived: false, events: [] });
}

/** Each operation applies its rule to the model at once, and starts the real command. */
const GLOBAL_OPERATIONS = {
  addSpare(commands, model, { name, quantity }) {
    const fields = buildFields({ name, quantity });
    addModelSpare(model, fields, false);
    return commands.addSpare(fields, null);
  },
  loadSamples(commands, model) {
    if (!model.spares.some((spare) => spare.isSample)) {
      for (const fields of buildSampleFields(getToday())) addModelSpare(model, fields, true);
    }
    return commands.loadSamples();
  },
  removeSamples(commands, model) {
    model.spares = model.spares.filter((spare) => !spare.isSample);
    return commands.removeSamples();
  },
  eraseRecords(commands, model) {
    model.spares = [];
    return commands.eraseRecords();
  },
};

const SPARE_OPERATIONS = {
  editSpare(commands, _model, { name, date }, { id, spare }) {
    Object.assign(spare, { name, lastReplaced: date, isSample: false });
    return commands.editSpare(id, { name, lastReplaced: date });
  },
  adjustQuantity(commands, _model, { flag }, { id, spare }) {
    if (flag && spare.quantity < 999) spare.quantity += 1;
    if (!flag && spare.quantity > 0) spare.quantity -= 1;
    return commands.adjustQuantity(id, flag ? 1 : -1);
  },
  setQuantity(commands, _model, { quantity }, { id, spare }) {
    spare.quantity = quantity;
    return commands.setQuantity(id, quantity);
  },
  setArchived(commands, _model, { flag }, { id, spare }) {
    spare.archived = flag;
    return commands.setArchived(id, flag);
  },
  deleteSpare(commands, model, _values, { id, spare }) {
    model.spares = model.spares.filter((other) => other !== spare);
    return commands.deleteSpare(id);
  },
  recordReplacement(commands, _model, { flag }, { id, spare }) {
    const date = getToday();
    const isRepeat = [spare.lastReplaced, ...spare.events.map((event) => event.date)].includes(
      date,
    );
    if (!spare.archived && (flag || !isRepeat)) {
      spare.events.unshift({
        date,
        previousDate: spare.lastReplaced,
        stockDecremented: spare.quantity > 0,
      });
      Object.assign(spare, { lastReplaced: date, quantity: Math.max(spare.quantity - 1, 0) });
    }
    return commands.recordReplacement(id, { allowSameDay: flag });
  },
  undoReplacement(commands, _model, _values, { spare, savedEvent, modelEvent }) {
    if (!savedEvent) return undefined;
    if (spare.events[0] === modelEvent) {
      spare.events.shift();
      if (modelEvent.stockDecremented && spare.quantity < 999) spare.quantity += 1;
      if (spare.lastReplaced === modelEvent.date) spare.lastReplaced = modelEvent.previousDate;
    }
    return commands.undoReplacement(savedEvent);
  },
};

const operationArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(GLOBAL_OPERATIONS)) },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(SPARE_OPERATIONS)) },
    { weight: 4, arbitrary: fc.constantFrom('addSpare', 'recordReplacement', 'undoReplacement') },
  ),
  targetIndex: fc.nat(3),
  name: fc.constantFrom('Bulb 2', 'bulb 10', 'Évier', 'Fuse'),
  quantity: fc.constantFrom(0, 1, 2, 998, 999),
  date: fc.constantFrom(null, '2027-01-31', '2027-06-15'),
  flag: fc.boolean(),
});

const batchArbitrary = fc.record({
  operations: fc.array(operationArbitrary, { minLength: 1, maxLength: 8 }),
  elapsedDays: fc.constantFrom(0, 1, 40),
  shouldRestart: fc.boolean(),
});

/** Pairs each saved spare with its model, relying on both being in insertion order. */
async function listTargets(storage, model) {
  const savedSpares = await storage.listSpares();
  return Promise.all(
    savedSpares.map(async ({ id }, index) => {
      const spare = model.spares[index];
      const [savedEvent] = await storage.listEvents(id);
      return { id, spare, savedEvent, modelEvent: spare.events[0] };
    }),
  );
}

function startOperation(commands, model, operation, targets) {
  if (operation.kind in GLOBAL_OPERATIONS)
    return GLOBAL_OPERATIONS[operation.kind](commands, model, operation);
  const target = targets[operation.targetIndex % targets.length];
  return target && SPARE_OPERATIONS[operation.kind](commands, model, operation, target);
}

test('overlapping commands keep the store, the database and a simple model equal', async () => {
  const property = fc.asyncProperty(
    fc.array(batchArbitrary, { minLength: 4, maxLength: 12 }),
    async (batches) => {
      jest.setSystemTime(new Date('2027-06-15T12:00Z'));
      let idCount = 0;
      const generateId = () => `id-${idCount++}`;
      const connection = openNodeConnection();
      const storage = await openSqlStorage(connection);
      const model = { spares: [] };
      let stores = await loadStores(storage, generateId);

      for (const { operations, elapsedDays, shouldRestart } of batches) {
        jest.setSystemTime(Date.now() + elapsedDays * DAY_MS);
        if (shouldRestart) stores = await loadStores(await openSqlStorage(connection), generateId);
        const targets = await listTargets(storage, model);
        // A command rejects if an earlier one in the batch deleted or archived its target.
        await Promise.allSettled(
          operations.map((operation) => startOperation(stores.commands, model, operation, targets)),
        );

        const savedSpares = await storage.listSpares();
        const savedRecords = await Promise.all(
          savedSpares.map(async (spare) => ({
            ...spare,
            events: await storage.listEvents(spare.id),
          })),
        );
        expect(savedRecords).toMatchObject(model.spares);
        expect(stores.spareStore.getState().spares).toEqual(savedSpares.sort(compareNames));
        expect(dumpTables(connection).events).toHaveLength(
          model.spares.flatMap((spare) => spare.events).length,
        );
      }
      await storage.closeConnection();
    },
  );
  await fc.assert(property, { numRuns: 150 });
});
