import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  selectLibraryRows,
  type LibraryFilter,
  type LibrarySort,
  type LibraryView,
} from '@/core/library';
import type { Settings } from '@/core/settings';
import { useFrozenRows, type FrozenRows } from '@/hooks/useFrozenRows';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

interface LibraryActions {
  setQuery: (query: string) => void;
  setFilter: (filter: LibraryFilter) => void;
  setSort: (sort: LibrarySort) => void;
  clearFilters: () => void;
  openLibrary: (filter: LibraryFilter) => void;
}

export function useLibraryView(): LibraryView {
  return useStore(
    useStores().viewStore,
    useShallow((state) => ({
      query: state.libraryQuery,
      filter: state.libraryFilter,
      sort: state.librarySort,
    })),
  );
}

export function useLibraryRows(view: LibraryView): FrozenRows {
  const today = useToday();
  return useFrozenRows(
    useCallback((spares) => selectLibraryRows(spares, view, today), [view, today]),
  );
}

export function useLibraryActions(): LibraryActions {
  const { commands, viewStore, overlayStore } = useStores();
  const { applySettings, setLibraryQuery } = viewStore.getState();

  // Applied before it is saved, so a full disk does not prevent browsing.
  function changeSettings(changes: Partial<Settings>): void {
    applySettings(changes);
    commands.saveSettings(changes).catch(() => {
      overlayStore.getState().showSnackbar({ message: strings.library.settingsFailed });
    });
  }

  function resetToFilter(libraryFilter: LibraryFilter): void {
    setLibraryQuery('');
    changeSettings({ libraryFilter });
  }

  return {
    setQuery: setLibraryQuery,
    setFilter: (libraryFilter) => changeSettings({ libraryFilter }),
    setSort: (librarySort) => changeSettings({ librarySort }),
    clearFilters: () => resetToFilter('all'),
    openLibrary(filter) {
      resetToFilter(filter);
      router.navigate('/library');
    },
  };
}
