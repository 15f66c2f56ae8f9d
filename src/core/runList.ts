import type { CalendarDate } from '@/core/calendar';
import { getSchedule } from '@/core/schedule';
import type { Spare } from '@/core/spare';
import { getStockStatus } from '@/core/stock';
import { strings } from '@/i18n/strings';

export type RunReason = 'OUT' | 'OVERDUE' | 'LOW';

/** Returns the most urgent reason that `spare` is on the run list, or null if it is not. */
export function getRunReason(spare: Spare, today: CalendarDate): RunReason | null {
  if (spare.archived) return null;
  const stockStatus = getStockStatus(spare);
  if (stockStatus === 'OUT') return 'OUT';
  if (getSchedule(spare, today).dueState === 'overdue') return 'OVERDUE';
  return stockStatus === 'LOW' ? 'LOW' : null;
}

export function buildRunList(sparesByName: readonly Spare[], today: CalendarDate): Spare[] {
  const groups: Record<RunReason, Spare[]> = { OUT: [], OVERDUE: [], LOW: [] };
  for (const spare of sparesByName) {
    const reason = getRunReason(spare, today);
    if (reason) groups[reason].push(spare);
  }
  return [...groups.OUT, ...groups.OVERDUE, ...groups.LOW];
}

export function formatRunList(runList: readonly Spare[]): string {
  return runList.map(formatRunLine).join('\n');
}

function formatRunLine({ name, sizePart, quantity }: Spare): string {
  const segments = [name, sizePart, strings.stock.formatOnHand(quantity)];
  return `☐ ${segments.filter(Boolean).join(' — ')}`;
}
