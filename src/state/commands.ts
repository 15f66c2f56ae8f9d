import { getToday } from '@/core/calendar';
import {
  applyReplacement,
  hasReplacementOn,
  revertReplacement,
  type ReplacementEvent,
} from '@/core/replacement';
import { buildSampleFields } from '@/core/samples';
import type { Settings } from '@/core/settings';
import type { Spare, SpareFields } from '@/core/spare';
import { clampQuantity } from '@/core/stock';
import type { SpareStorage } from '@/core/storage';
import type { SpareStore } from '@/state/spareStore';
import { createTaskQueue } from '@/state/taskQueue';

export type ReplacementResult =
  { status: 'recorded'; event: ReplacementEvent } | { status: 'needsConfirmation' };

/** A command that rejects has changed neither storage nor the store. */
export interface Commands {
  addSpare(fields: SpareFields, referenceId: string | null): Promise<Spare>;
  editSpare(spareId: string, changes: Partial<SpareFields>): Promise<void>;
  /** Resolves to the new quantity, which is clamped to the allowed range. */
  adjustQuantity(spareId: string, delta: number): Promise<number>;
  setQuantity(spareId: string, quantity: number): Promise<void>;
  setArchived(spareId: string, archived: boolean): Promise<void>;
  deleteSpare(spareId: string): Promise<void>;
  recordReplacement(
    spareId: string,
    options?: { allowSameDay: boolean },
  ): Promise<ReplacementResult>;
  /** Resolves to false, with no change, unless `event` is the newest event of its spare. */
  undoReplacement(event: ReplacementEvent): Promise<boolean>;
  listEvents(spareId: string): Promise<ReplacementEvent[]>;
  loadSamples(): Promise<void>;
  removeSamples(): Promise<void>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
  eraseRecords(): Promise<void>;
  compactStorage(): Promise<void>;
  closeStorage(): Promise<void>;
}

/** Each command reads the current spare inside the queue, writes it, and then updates `store`. */
export function createCommands(
  storage: SpareStorage,
  store: SpareStore,
  generateId: () => string,
): Commands {
  const enqueueTask = createTaskQueue();
  const { addSpares, replaceSpare, removeSpares, clearSpares } = store.getState();

  function getSpare(spareId: string): Spare {
    const spare = store.getState().spares.find(({ id }) => id === spareId);
    if (!spare) throw new Error(`No spare exists with spareId ${spareId}`);
    return spare;
  }

  function listSampleIds(): string[] {
    const { spares } = store.getState();
    return spares.filter((spare) => spare.isSample).map((spare) => spare.id);
  }

  function buildSpare(fields: SpareFields, origin: Pick<Spare, 'isSample' | 'referenceId'>): Spare {
    const createdAt = getTimestamp();
    return {
      ...fields,
      ...origin,
      id: generateId(),
      archived: false,
      createdAt,
      updatedAt: createdAt,
    };
  }

  async function insertSpares(spares: readonly Spare[]): Promise<void> {
    await storage.insertSpares(spares);
    addSpares(spares);
  }

  async function updateSpare(spare: Spare, changes: Partial<Spare>): Promise<void> {
    const updated = { ...spare, ...changes, updatedAt: getTimestamp() };
    await storage.updateSpare(updated);
    replaceSpare(spare, updated);
  }

  async function updateQuantity(spare: Spare, quantity: number): Promise<void> {
    if (quantity !== spare.quantity) await updateSpare(spare, { quantity });
  }

  async function deleteSpares(spareIds: readonly string[]): Promise<void> {
    await storage.deleteSpares(spareIds);
    removeSpares(spareIds);
  }

  return {
    addSpare: (fields, referenceId) =>
      enqueueTask(async () => {
        const spare = buildSpare(fields, { isSample: false, referenceId });
        await insertSpares([spare]);
        return spare;
      }),

    editSpare: (spareId, changes) =>
      enqueueTask(async () => {
        if (Object.keys(changes).length === 0) return;
        // An edited sample holds user data, which removeSamples must not delete.
        await updateSpare(getSpare(spareId), { ...changes, isSample: false });
      }),

    adjustQuantity: (spareId, delta) =>
      enqueueTask(async () => {
        const spare = getSpare(spareId);
        const quantity = clampQuantity(spare.quantity + delta);
        await updateQuantity(spare, quantity);
        return quantity;
      }),

    setQuantity: (spareId, quantity) =>
      enqueueTask(() => updateQuantity(getSpare(spareId), quantity)),

    setArchived: (spareId, archived) =>
      enqueueTask(() => updateSpare(getSpare(spareId), { archived })),

    deleteSpare: (spareId) => enqueueTask(() => deleteSpares([spareId])),

    recordReplacement: (spareId, options) =>
      enqueueTask(async () => {
        const spare = getSpare(spareId);
        if (spare.archived) throw new Error(`Cannot replace archived spareId ${spareId}`);

        const date = getToday();
        const events = await storage.listEvents(spareId);
        if (!options?.allowSameDay && hasReplacementOn(date, spare, events)) {
          return { status: 'needsConfirmation' };
        }
        const eventFields = { id: generateId(), date, createdAt: getTimestamp() };
        const replacement = applyReplacement(spare, eventFields);
        await storage.addEvent(replacement);
        replaceSpare(spare, replacement.spare);
        return { status: 'recorded', event: replacement.event };
      }),

    undoReplacement: (event) =>
      enqueueTask(async () => {
        const [newestEvent] = await storage.listEvents(event.spareId);
        if (newestEvent?.id !== event.id) return false;

        const spare = getSpare(event.spareId);
        const reverted = revertReplacement(spare, event, getTimestamp());
        await storage.removeEvent({ spare: reverted, event });
        replaceSpare(spare, reverted);
        return true;
      }),

    listEvents: (spareId) => enqueueTask(() => storage.listEvents(spareId)),

    loadSamples: () =>
      enqueueTask(async () => {
        if (listSampleIds().length > 0) return;
        const origin = { isSample: true, referenceId: null };
        await insertSpares(
          buildSampleFields(getToday()).map((fields) => buildSpare(fields, origin)),
        );
      }),

    removeSamples: () => enqueueTask(() => deleteSpares(listSampleIds())),

    saveSettings: (changes) => enqueueTask(() => storage.writeSettings(changes)),

    eraseRecords: () =>
      enqueueTask(async () => {
        await storage.eraseUserTables();
        clearSpares();
      }),

    compactStorage: () => enqueueTask(() => storage.compactFile()),

    closeStorage: () => enqueueTask(() => storage.closeConnection()),
  };
}

function getTimestamp(): string {
  return new Date().toISOString();
}
