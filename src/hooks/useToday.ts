import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { CalendarDate } from '@/core/calendar';
import { useStores } from '@/providers/StoresProvider';

const MINUTE_MS = 60_000;

export function useToday(): CalendarDate {
  return useStore(useStores().viewStore, (state) => state.today);
}

/** Keeps `useToday` current. Call once, at the root. */
export function useTodayRefresh(): void {
  const { refreshToday } = useStores().viewStore.getState();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Midnight is a minute boundary in every time zone, including one entered since launch.
    function refreshEveryMinute(): void {
      refreshToday();
      timer = setTimeout(refreshEveryMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    refreshEveryMinute();

    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timer);
      if (appState === 'active') refreshEveryMinute();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [refreshToday]);
}
