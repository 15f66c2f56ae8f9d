import { createStore, type StoreApi } from 'zustand/vanilla';

import { getToday, type CalendarDate } from '@/core/calendar';
import { parseSettings, type Settings } from '@/core/settings';

export interface ViewState extends Settings {
  /** The date that countdowns are displayed for. Commands read the clock themselves. */
  today: CalendarDate;
  libraryQuery: string;
  /** Checked rows of the run list. Never persisted. */
  checkedSpareIds: readonly string[];
  refreshToday(): void;
  applySettings(changes: Partial<Settings>): void;
  setLibraryQuery(libraryQuery: string): void;
  toggleCheck(spareId: string): void;
  retainChecks(isListed: (spareId: string) => boolean): void;
  resetView(): void;
}
export type ViewStore = StoreApi<ViewState>;

export function createViewStore(savedSettings: Settings): ViewStore {
  return createStore<ViewState>((set, get) => ({
    ...savedSettings,
    today: getToday(),
    libraryQuery: '',
    checkedSpareIds: [],

    refreshToday: () => set({ today: getToday() }),
    applySettings: (changes) => set(changes),
    setLibraryQuery: (libraryQuery) => set({ libraryQuery }),

    toggleCheck(spareId) {
      const { checkedSpareIds } = get();
      set({
        checkedSpareIds: checkedSpareIds.includes(spareId)
          ? checkedSpareIds.filter((id) => id !== spareId)
          : [...checkedSpareIds, spareId],
      });
    },

    retainChecks: (isListed) => set({ checkedSpareIds: get().checkedSpareIds.filter(isListed) }),
    resetView: () => set({ ...parseSettings({}), libraryQuery: '', checkedSpareIds: [] }),
  }));
}
