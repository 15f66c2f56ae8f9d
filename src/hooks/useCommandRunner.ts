import { useCallback } from 'react';

import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

/** Returns a function that starts `task` and shows the save-failure snackbar if it rejects. */
export function useCommandRunner(): (task: () => Promise<void>) => void {
  const { showSnackbar } = useStores().overlayStore.getState();
  return useCallback(
    (task) => {
      task().catch(() => showSnackbar({ message: strings.common.saveFailed }));
    },
    [showSnackbar],
  );
}
