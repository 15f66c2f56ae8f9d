import { useStore } from 'zustand';

import { useCommandRunner } from '@/hooks/useCommandRunner';
import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

interface Samples {
  hasSamples: boolean;
  loadSamples: () => void;
  removeSamples: () => void;
}

export function useSamples(): Samples {
  const { commands, spareStore, overlayStore } = useStores();
  const { showSnackbar } = overlayStore.getState();
  const runCommand = useCommandRunner();
  const hasSamples = useStore(spareStore, ({ spares }) => spares.some((spare) => spare.isSample));

  return {
    hasSamples,
    loadSamples: () =>
      runCommand(async () => {
        await commands.loadSamples();
        showSnackbar({ message: strings.samples.loaded });
      }),
    removeSamples: () =>
      runCommand(async () => {
        await commands.removeSamples();
        showSnackbar({ message: strings.samples.removed });
      }),
  };
}
