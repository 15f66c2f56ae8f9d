import { useCommandRunner } from '@/hooks/useCommandRunner';
import { strings } from '@/i18n/strings';
import { useServices } from '@/providers/ServicesContext';
import { useStores } from '@/providers/StoresProvider';

export function useEraseAllData(): () => void {
  const { sharing } = useServices();
  const { commands, viewStore, overlayStore } = useStores();
  const runCommand = useCommandRunner();

  return () =>
    runCommand(async () => {
      await commands.eraseRecords();
      viewStore.getState().resetView();

      // The records are already gone, so a failure here must not report "nothing was changed".
      const results = await Promise.allSettled([
        commands.compactStorage(),
        sharing.deleteExportedFiles(),
      ]);
      const isComplete = results.every((result) => result.status === 'fulfilled');
      const message = isComplete ? strings.erase.erased : strings.erase.cleanupFailed;
      overlayStore.getState().showSnackbar({ message });
    });
}
