import type { ReferenceEntry } from '@/core/reference/entry';
import { strings } from '@/i18n/strings';

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** Formats `inches` as read on a tape measure, to the nearest sixteenth. */
export function formatInches(inches: number): string {
  const totalSixteenths = Math.round(inches * 16);
  const whole = Math.floor(totalSixteenths / 16) || '';
  const sixteenths = totalSixteenths % 16;
  const fraction = sixteenths % 2 === 0 ? EIGHTHS[sixteenths / 2] : ` ${sixteenths}/16`;
  return `${whole}${fraction}`.trim();
}

export function listActualInches({ actualIn, actualSidesIn }: ReferenceEntry): number[] | null {
  return actualIn ? [actualIn.w, actualIn.h, actualIn.d] : actualSidesIn;
}

export function formatActualSize(entry: ReferenceEntry): string | null {
  const inches = listActualInches(entry);
  const lengths = inches?.map(formatInches) ?? entry.dimensionsMm;
  if (!lengths) return null;

  const size = `${lengths.join(' × ')} ${inches ? 'in' : 'mm'}`;
  return entry.isApproximate || !entry.isConfirmed ? strings.reference.formatAbout(size) : size;
}
