import type { CalendarDate } from '@/core/calendar';

export const CATEGORIES = [
  'hvac_filter',
  'water_filter',
  'fridge_filter',
  'hood_filter',
  'bulb',
  'battery',
  'appliance_part',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const INTERVALS_IN_MONTHS = [1, 2, 3, 6, 12] as const;
export type IntervalMonths = (typeof INTERVALS_IN_MONTHS)[number];

/** Inclusive maximums. Text is measured in code points, as SQLite's `length` measures it. */
export const SPARE_LIMITS = {
  name: 80,
  sizePart: 60,
  specNotes: 500,
  location: 500,
  quantity: 999,
  reorderLevel: 99,
} as const;

/** The fields that the editor can change. */
export interface SpareFields {
  name: string;
  category: Category;
  sizePart: string;
  specNotes: string;
  location: string;
  quantity: number;
  reorderLevel: number;
  intervalMonths: IntervalMonths | null;
  lastReplaced: CalendarDate | null;
}

/** Immutable: derived values are cached by object identity. */
export interface Spare extends Readonly<SpareFields> {
  readonly id: string;
  readonly archived: boolean;
  readonly isSample: boolean;
  readonly referenceId: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export const DEFAULT_SPARE_FIELDS: SpareFields = {
  name: '',
  category: 'other',
  sizePart: '',
  specNotes: '',
  location: '',
  quantity: 0,
  reorderLevel: 1,
  intervalMonths: null,
  lastReplaced: null,
};

// Shared because Hermes constructs a new collator on every `localeCompare` call.
const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Equal names are ordered by `createdAt` and `id`, so the order is the same at every launch. */
export function compareNames(first: Spare, second: Spare): number {
  return (
    nameCollator.compare(first.name, second.name) ||
    compareCodeUnits(first.createdAt, second.createdAt) ||
    compareCodeUnits(first.id, second.id)
  );
}

export function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
