import type { Spare } from '@/core/spare';
import { useCommandRunner } from '@/hooks/useCommandRunner';
import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

interface RemovalActions {
  archiveLabel: string;
  toggleArchived: () => void;
  confirmDelete: () => void;
}

export function useRemovalActions(spare: Spare, onDeleted?: () => void): RemovalActions {
  const { commands, overlayStore } = useStores();
  const { showSnackbar, openDialog } = overlayStore.getState();
  const runCommand = useCommandRunner();

  async function setArchived(archived: boolean): Promise<void> {
    await commands.setArchived(spare.id, archived);
    const message = archived ? strings.archive.archived : strings.archive.unarchived;
    showSnackbar({ subject: spare.name, message });
  }

  async function deleteSpare(): Promise<void> {
    await commands.deleteSpare(spare.id);
    onDeleted?.();
    showSnackbar({ subject: spare.name, message: strings.deletion.deleted });
  }

  return {
    archiveLabel: spare.archived ? strings.archive.unarchive : strings.archive.archive,
    toggleArchived: () => runCommand(() => setArchived(!spare.archived)),
    confirmDelete: () =>
      openDialog({
        kind: 'confirm',
        title: strings.deletion.title,
        message: strings.deletion.formatMessage(spare.name),
        confirmLabel: strings.deletion.action,
        isDestructive: true,
        onConfirm: () => runCommand(deleteSpare),
      }),
  };
}
