import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';
import { Dialog } from '@/ui/components/Dialog';
import { CountDialog } from '@/ui/spares/CountDialog';

/** Displays the dialog requested through the overlay store. */
export function DialogHost(): ReactNode {
  const { overlayStore } = useStores();
  const { dialog, closeDialog } = useStore(overlayStore);
  if (!dialog) return null;
  if (dialog.kind === 'count') return <CountDialog request={dialog} onClose={closeDialog} />;

  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = dialog;
  function handleConfirm(): void {
    // A second tap can arrive before the dialog has unmounted.
    if (overlayStore.getState().dialog !== dialog) return;
    closeDialog();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      action={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        onPress: handleConfirm,
      }}
      closeLabel={cancelLabel}
      onClose={closeDialog}
    />
  );
}
