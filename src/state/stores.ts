import { parseSettings } from '@/core/settings';
import type { SpareStorage } from '@/core/storage';
import { createCommands, type Commands } from '@/state/commands';
import { createOverlayStore, type OverlayStore } from '@/state/overlayStore';
import { createSpareStore, type SpareStore } from '@/state/spareStore';
import { createViewStore, type ViewStore } from '@/state/viewStore';

export interface Stores {
  spareStore: SpareStore;
  viewStore: ViewStore;
  overlayStore: OverlayStore;
  commands: Commands;
}

/** Closes `storage` on failure: a corrupt file can open successfully and fail at the first read. */
export async function loadStores(storage: SpareStorage, generateId: () => string): Promise<Stores> {
  try {
    const spareStore = createSpareStore(await storage.listSpares());
    return {
      spareStore,
      viewStore: createViewStore(parseSettings(await storage.readSettings())),
      overlayStore: createOverlayStore(),
      commands: createCommands(storage, spareStore, generateId),
    };
  } catch (error) {
    await storage.closeConnection();
    throw error;
  }
}
