import type { ReferenceEntry } from '@/core/reference/entry';
import type { SearchIndex } from '@/core/reference/searchIndex';

// Equates labels such as 3.6 V and 3.7 V, but not 3 V and 3.2 V.
const VOLTAGE_TOLERANCE_RATIO = 0.05;
const VOLTAGE_TERM = /^[\d.]+v$/;
const BATTERY_TYPE_TERM = /^(rechargeable|liion|lifepo4|nimh|\d+ah)$/;

/** True if `term` states a voltage, chemistry or capacity that the battery `entry` lacks. */
export function contradictsEntry(term: string, entry: ReferenceEntry, index: SearchIndex): boolean {
  if (entry.group !== 'battery') return false;
  if (BATTERY_TYPE_TERM.test(term)) {
    return !index.postingsByKey.get(term)?.some((posting) => posting.entry === entry);
  }
  if (!VOLTAGE_TERM.test(term)) return false;

  const voltages = entry.facts.Voltage?.match(/[\d.]+/g) ?? [];
  return voltages.every(
    (voltage) => Math.abs(parseFloat(term) / Number(voltage) - 1) > VOLTAGE_TOLERANCE_RATIO,
  );
}
