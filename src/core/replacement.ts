import type { CalendarDate } from '@/core/calendar';
import type { Spare } from '@/core/spare';
import { clampQuantity } from '@/core/stock';

export interface ReplacementEvent {
  id: string;
  spareId: string;
  date: CalendarDate;
  /** The value of `lastReplaced` before this event, which undo restores. */
  previousDate: CalendarDate | null;
  stockDecremented: boolean;
  createdAt: string;
}

export interface Replacement {
  spare: Spare;
  event: ReplacementEvent;
}

export function applyReplacement(
  spare: Spare,
  { id, date, createdAt }: Pick<ReplacementEvent, 'id' | 'date' | 'createdAt'>,
): Replacement {
  return {
    spare: {
      ...spare,
      quantity: clampQuantity(spare.quantity - 1),
      lastReplaced: date,
      updatedAt: createdAt,
    },
    event: {
      id,
      spareId: spare.id,
      date,
      previousDate: spare.lastReplaced,
      stockDecremented: spare.quantity > 0,
      createdAt,
    },
  };
}

/** Reverses only the effects of `event`, so later quantity and date edits are preserved. */
export function revertReplacement(spare: Spare, event: ReplacementEvent, updatedAt: string): Spare {
  return {
    ...spare,
    quantity: event.stockDecremented ? clampQuantity(spare.quantity + 1) : spare.quantity,
    lastReplaced: spare.lastReplaced === event.date ? event.previousDate : spare.lastReplaced,
    updatedAt,
  };
}

export function hasReplacementOn(
  date: CalendarDate,
  spare: Spare,
  events: readonly ReplacementEvent[],
): boolean {
  return spare.lastReplaced === date || events.some((event) => event.date === date);
}
