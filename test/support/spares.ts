import { DEFAULT_SPARE_FIELDS } from '@/core/spare';

/** Every suite freezes its clock on this date. */
export const TODAY = '2027-06-15';

export const OVERDUE_3_DAYS = { intervalMonths: 1, lastReplaced: '2027-05-12' };
export const DUE_IN_12_DAYS = { intervalMonths: 3, lastReplaced: '2027-03-27' };
export const DUE_IN_7_DAYS = { intervalMonths: 1, lastReplaced: '2027-05-22' };

let spareCount = 0;

export function buildFields(overrides = {}) {
  return { ...DEFAULT_SPARE_FIELDS, name: 'Furnace filter', quantity: 3, ...overrides };
}

export function buildSpare(overrides = {}) {
  spareCount += 1;
  return {
    ...buildFields(),
    id: `spare-${spareCount}`,
    archived: false,
    isSample: false,
    referenceId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function listNames(spares) {
  return spares.map((spare) => spare.name);
}
