import { AccessibilityInfo } from 'react-native';

import { SPARE_LIMITS, type Spare } from '@/core/spare';
import { useCommandRunner } from '@/hooks/useCommandRunner';
import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';

interface StockActions {
  adjustQuantity: (delta: number) => void;
  promptForQuantity: () => void;
  promptForPurchase: () => void;
}

/** `onBeforeChange` runs before each write, so a list can freeze its rows first. */
export function useStockActions(spare: Spare, onBeforeChange?: () => void): StockActions {
  const { commands, overlayStore } = useStores();
  const { openDialog } = overlayStore.getState();
  const runCommand = useCommandRunner();

  async function saveDelta(delta: number): Promise<void> {
    onBeforeChange?.();
    const quantity = await commands.adjustQuantity(spare.id, delta);
    AccessibilityInfo.announceForAccessibility(strings.stock.formatAnnouncement(quantity));
  }

  function saveQuantity(quantity: number): Promise<void> {
    onBeforeChange?.();
    return commands.setQuantity(spare.id, quantity);
  }

  return {
    adjustQuantity: (delta) => runCommand(() => saveDelta(delta)),

    promptForQuantity: () =>
      openDialog({
        kind: 'count',
        title: strings.stock.setTitle,
        message: spare.name,
        fieldLabel: strings.fields.quantity,
        confirmLabel: strings.common.save,
        initialText: String(spare.quantity),
        maximum: SPARE_LIMITS.quantity,
        saveCount: saveQuantity,
      }),

    promptForPurchase: () =>
      openDialog({
        kind: 'count',
        title: strings.stock.addTitle,
        message: strings.stock.formatAddMessage(spare.name, spare.quantity),
        fieldLabel: strings.stock.bought,
        confirmLabel: strings.stock.add,
        initialText: '',
        maximum: SPARE_LIMITS.quantity - spare.quantity,
        saveCount: saveDelta,
      }),
  };
}
