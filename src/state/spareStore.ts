import { createStore, type StoreApi } from 'zustand/vanilla';

import { compareNames, type Spare } from '@/core/spare';

export interface SpareState {
  /** Every saved spare, in name order, so derived lists need no collation. */
  spares: readonly Spare[];
  addSpares(addedSpares: readonly Spare[]): void;
  replaceSpare(previous: Spare, updated: Spare): void;
  removeSpares(spareIds: readonly string[]): void;
  clearSpares(): void;
}
export type SpareStore = StoreApi<SpareState>;

/** The in-memory copy of the spares table. Only commands modify it, after their write commits. */
export function createSpareStore(savedSpares: readonly Spare[]): SpareStore {
  return createStore<SpareState>((set, get) => ({
    spares: [...savedSpares].sort(compareNames),

    addSpares(addedSpares) {
      set({ spares: [...get().spares, ...addedSpares].sort(compareNames) });
    },

    replaceSpare(previous, updated) {
      const spares = get().spares.map((spare) => (spare === previous ? updated : spare));
      if (updated.name !== previous.name) spares.sort(compareNames);
      set({ spares });
    },

    removeSpares(spareIds) {
      set({ spares: get().spares.filter((spare) => !spareIds.includes(spare.id)) });
    },

    clearSpares() {
      set({ spares: [] });
    },
  }));
}
