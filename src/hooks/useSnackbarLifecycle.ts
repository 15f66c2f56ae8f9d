import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

const SNACKBAR_TIMEOUT_MS = 5000;

/** Announces and expires each snackbar. Call once, at the root, so navigation restarts neither. */
export function useSnackbarLifecycle(): void {
  const { overlayStore } = useStores();
  const snackbar = useStore(overlayStore, (state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return;
    const text = strings.common.formatDetails(snackbar.subject ?? null, snackbar.message);
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(overlayStore.getState().hideSnackbar, SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [snackbar, overlayStore]);
}
