import { useEffect } from 'react';

import { getToday } from '@/core/calendar';
import { buildCsvFile } from '@/core/csv';
import { buildRunList, formatRunList } from '@/core/runList';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { strings } from '@/i18n/strings';
import { useServices } from '@/providers/ServicesContext';
import { useStores } from '@/providers/StoresProvider';

export function useExportActions(): { shareRunList: () => void; exportCsv: () => void } {
  const { sharing } = useServices();
  const { spareStore, overlayStore } = useStores();
  // expo-sharing rejects a second call while its sheet is open. Text sharing must stay unlocked:
  // on iOS its promise never settles if the user picks a target and then cancels.
  const runExclusiveTask = useExclusiveTask();

  function runShare(task: () => Promise<void>, failureMessage: string): void {
    task().catch(() => {
      overlayStore.getState().showSnackbar({ message: failureMessage });
    });
  }

  async function shareRunList(): Promise<void> {
    const runList = buildRunList(spareStore.getState().spares, getToday());
    // Restocked rows remain displayed, with the button enabled, until the list unfreezes.
    if (runList.length > 0) await sharing.shareText(formatRunList(runList));
  }

  function exportCsv(): Promise<void> {
    return sharing.shareCsv(buildCsvFile(spareStore.getState().spares, getToday()));
  }

  return {
    shareRunList: () => runShare(shareRunList, strings.export.shareFailed),
    exportCsv: () => runShare(() => runExclusiveTask(exportCsv), strings.export.csvFailed),
  };
}

/** Deletes files exported during earlier launches. Call once, at the root. */
export function useExportCleanup(): void {
  const { sharing } = useServices();
  useEffect(() => {
    // The next launch retries a failure, and the system also clears the cache directory.
    sharing.deleteExportedFiles().catch(() => undefined);
  }, [sharing]);
}
