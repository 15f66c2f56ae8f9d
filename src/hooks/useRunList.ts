import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { buildRunList } from '@/core/runList';
import { useFrozenRows, type FrozenRows } from '@/hooks/useFrozenRows';
import { useToday } from '@/hooks/useToday';
import { useStores } from '@/providers/StoresProvider';

export function useRunList(): FrozenRows & { checkedCount: number } {
  const { viewStore } = useStores();
  const today = useToday();
  const { rows, freezeRows } = useFrozenRows(
    useCallback((spares) => buildRunList(spares, today), [today]),
  );
  const checkedCount = useStore(viewStore, (state) => state.checkedSpareIds.length);

  // A spare that leaves the list must be unchecked if it returns.
  useEffect(() => {
    viewStore.getState().retainChecks((spareId) => rows.some(({ id }) => id === spareId));
  }, [rows, viewStore]);

  return { rows, freezeRows, checkedCount };
}

export function useRunCheck(spareId: string): { isChecked: boolean; toggleCheck: () => void } {
  const { viewStore } = useStores();
  const isChecked = useStore(viewStore, (state) => state.checkedSpareIds.includes(spareId));
  return { isChecked, toggleCheck: () => viewStore.getState().toggleCheck(spareId) };
}
