import { useStore } from 'zustand';

import type { Spare } from '@/core/spare';
import { useStores } from '@/providers/StoresProvider';

/** Every saved spare, in name order. */
export function useSpares(): readonly Spare[] {
  return useStore(useStores().spareStore, (state) => state.spares);
}

export function useSpare(spareId: string): Spare | undefined {
  return useStore(useStores().spareStore, (state) => state.spares.find(({ id }) => id === spareId));
}
