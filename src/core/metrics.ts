import type { CalendarDate } from '@/core/calendar';
import { getSchedule } from '@/core/schedule';
import type { Spare } from '@/core/spare';
import { getStockStatus } from '@/core/stock';

export interface Metrics {
  lowStock: number;
  unitsOnHand: number;
  dueThisWeek: number;
  overdue: number;
}

export function computeMetrics(spares: readonly Spare[], today: CalendarDate): Metrics {
  const metrics: Metrics = { lowStock: 0, unitsOnHand: 0, dueThisWeek: 0, overdue: 0 };
  for (const spare of spares) {
    if (spare.archived) continue;
    const { dueState } = getSchedule(spare, today);
    metrics.unitsOnHand += spare.quantity;
    if (getStockStatus(spare) !== 'OK') metrics.lowStock += 1;
    if (dueState === 'dueWeek') metrics.dueThisWeek += 1;
    if (dueState === 'overdue') metrics.overdue += 1;
  }
  return metrics;
}
