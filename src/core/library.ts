import type { CalendarDate } from '@/core/calendar';
import { getSchedule } from '@/core/schedule';
import { compareCodeUnits, type Spare } from '@/core/spare';
import { searchSpares } from '@/core/search/spareSearch';
import { getStockStatus } from '@/core/stock';

export const LIBRARY_FILTERS = ['all', 'active', 'low', 'due'] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

export const LIBRARY_SORTS = ['name', 'nextDue', 'stock', 'updated'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface LibraryView {
  query: string;
  filter: LibraryFilter;
  sort: LibrarySort;
}

export function selectLibraryRows(
  sparesByName: readonly Spare[],
  { query, filter, sort }: LibraryView,
  today: CalendarDate,
): readonly Spare[] {
  const filteredSpares = sparesByName.filter((spare) => matchesFilter(spare, filter, today));
  return sortSpares(searchSpares(filteredSpares, query), sort, today);
}

function matchesFilter(spare: Spare, filter: LibraryFilter, today: CalendarDate): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'active':
      return !spare.archived;
    case 'low':
      return !spare.archived && getStockStatus(spare) !== 'OK';
    case 'due': {
      const { dueState } = getSchedule(spare, today);
      return !spare.archived && (dueState === 'dueWeek' || dueState === 'overdue');
    }
  }
}

/** Array sorting is stable, so ties keep the name order of `sparesByName`. */
function sortSpares(
  sparesByName: readonly Spare[],
  sort: LibrarySort,
  today: CalendarDate,
): readonly Spare[] {
  switch (sort) {
    case 'name':
      return sparesByName;
    case 'nextDue':
      return sparesByName
        .map((spare) => ({
          spare,
          dayCount: getSchedule(spare, today).daysUntilDue ?? Number.MAX_SAFE_INTEGER,
        }))
        .sort((first, second) => first.dayCount - second.dayCount)
        .map(({ spare }) => spare);
    case 'stock':
      // At equal quantity, the higher reorderLevel is the larger shortfall.
      return [...sparesByName].sort(
        (first, second) =>
          first.quantity - second.quantity || second.reorderLevel - first.reorderLevel,
      );
    case 'updated':
      return [...sparesByName].sort((first, second) =>
        compareCodeUnits(second.updatedAt, first.updatedAt),
      );
  }
}
