import type { AccessibilityProps } from 'react-native';

import type { Spare } from '@/core/spare';
import { useRemovalActions } from '@/hooks/useRemovalActions';
import { useReplacementActions } from '@/hooks/useReplacementActions';
import { strings } from '@/i18n/strings';
import type { SwipeAction } from '@/ui/components/SwipeActions';

interface RowActions {
  leadingAction: SwipeAction | undefined;
  trailingActions: SwipeAction[];
  /** Exposes the same actions to screen readers. */
  accessibilityProps: AccessibilityProps;
}

export function useRowActions(spare: Spare): RowActions {
  const { markReplaced } = useReplacementActions(spare);
  const { archiveLabel, toggleArchived, confirmDelete } = useRemovalActions(spare);

  const leadingAction: SwipeAction | undefined = spare.archived
    ? undefined
    : {
        label: strings.replacement.action,
        icon: 'autorenew',
        tone: 'accent',
        onPress: markReplaced,
      };
  const trailingActions: SwipeAction[] = [
    { label: archiveLabel, icon: 'archive-outline', tone: 'muted', onPress: toggleArchived },
    {
      label: strings.deletion.action,
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: confirmDelete,
    },
  ];
  const actions = leadingAction ? [leadingAction, ...trailingActions] : trailingActions;

  return {
    leadingAction,
    trailingActions,
    accessibilityProps: {
      accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    },
  };
}
