import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

/** Covers Cancel, the header's back button, Android's back button and the iOS back swipe. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { openDialog } = useStores().overlayStore.getState();

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    openDialog({
      kind: 'confirm',
      title: strings.editor.discardTitle,
      message: strings.editor.discardMessage,
      confirmLabel: strings.editor.discard,
      cancelLabel: strings.editor.keepEditing,
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
