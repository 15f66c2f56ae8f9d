import type { ReplacementEvent } from '@/core/replacement';
import type { Spare } from '@/core/spare';
import { useCommandRunner } from '@/hooks/useCommandRunner';
import { strings } from '@/i18n/strings';
import { useServices } from '@/providers/ServicesContext';
import { useStores } from '@/providers/StoresProvider';

interface ReplacementActions {
  markReplaced: () => void;
  confirmUndo: (event: ReplacementEvent) => void;
}

const copy = strings.replacement;

export function useReplacementActions(spare: Spare): ReplacementActions {
  const { playHaptic } = useServices();
  const { commands, overlayStore } = useStores();
  const { showSnackbar, openDialog } = overlayStore.getState();
  const runCommand = useCommandRunner();

  async function recordReplacement(options: { allowSameDay: boolean }): Promise<void> {
    const result = await commands.recordReplacement(spare.id, options);
    if (result.status === 'needsConfirmation') {
      openDialog({
        kind: 'confirm',
        title: copy.repeatTitle,
        message: copy.formatRepeatMessage(spare.name),
        confirmLabel: copy.repeatConfirm,
        onConfirm: () => runCommand(() => recordReplacement({ allowSameDay: true })),
      });
      return;
    }
    playHaptic();
    showSnackbar({
      subject: spare.name,
      message: result.event.stockDecremented ? copy.recorded : copy.recordedWithoutStock,
      onUndo: () => runCommand(() => undoReplacement(result.event)),
    });
  }

  async function undoReplacement(event: ReplacementEvent): Promise<void> {
    const isUndone = await commands.undoReplacement(event);
    showSnackbar({ subject: spare.name, message: isUndone ? copy.undone : copy.undoUnavailable });
  }

  return {
    markReplaced: () => runCommand(() => recordReplacement({ allowSameDay: false })),

    confirmUndo: (event) =>
      openDialog({
        kind: 'confirm',
        title: copy.undoTitle,
        message: copy.formatUndoMessage(
          strings.common.formatDate(event.date),
          event.stockDecremented,
        ),
        confirmLabel: copy.undoConfirm,
        onConfirm: () => runCommand(() => undoReplacement(event)),
      }),
  };
}
