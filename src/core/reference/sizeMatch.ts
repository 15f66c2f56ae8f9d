import type { ReferenceEntry } from '@/core/reference/entry';
import { listActualInches } from '@/core/reference/measures';
import { listSizeSpellings, type Size } from '@/core/search/size';

/** Lengths are sorted longest first, so the order of the typed sides is irrelevant. */
export interface EntrySizes {
  nominalInches: number[][];
  actualInches: number[] | null;
  actualMillimeters: number[] | null;
  nominalSpellings: string[];
}

const MILLIMETERS_PER_UNIT = { in: 25.4, cm: 10, mm: 1 };

const NOMINAL_SCORE = 90;
// A size that is still being typed, such as "16x2".
const PREFIX_SCORE = 85;
const MEASURED_SCORE = 80;

// Labels round 19⅞ to 19.88.
const ROUNDING_INCHES = 0.02;
const MEASURING_ERROR_INCHES = 3 / 16;
// Makers cut sides up to ⅝ inch under nominal, and a 5-inch depth up to ¾ inch under.
const MAX_UNDERCUT_INCHES = 3 / 4;
const MAX_UNDERCUT_RATIO = 1 / 4;
const MEASURING_ERROR_MILLIMETERS = 0.2;
const MEASURING_ERROR_RATIO = 0.04;

export function listEntrySizes(entry: ReferenceEntry): EntrySizes {
  const nominals = [entry.nominal ?? '', ...entry.otherNominals]
    .filter((nominal) => nominal.includes('x'))
    .map((nominal) => nominal.split('x').map(Number));
  const actualInches = listActualInches(entry);
  return {
    nominalInches: nominals.map(sortDescending),
    actualInches: actualInches && sortDescending(actualInches),
    actualMillimeters: entry.dimensionsMm && sortDescending(entry.dimensionsMm),
    nominalSpellings: nominals.flatMap(listSizeSpellings),
  };
}

/** Returns a function that scores an entry against `size`: 0 for no match, higher when closer. */
export function createSizeScorer({ lengths, unit }: Size): (sizes: EntrySizes) => number {
  // With no unit, filters are assumed to be measured in inches and batteries in millimeters.
  const inchesPerUnit = MILLIMETERS_PER_UNIT[unit ?? 'in'] / MILLIMETERS_PER_UNIT.in;
  const millimetersPerUnit = MILLIMETERS_PER_UNIT[unit ?? 'mm'];
  const inches = sortDescending(lengths).map((length) => length * inchesPerUnit);
  const millimeters = sortDescending(lengths).map((length) => length * millimetersPerUnit);

  const typedSpelling = lengths.join('x');

  return (sizes) => {
    if (sizes.actualMillimeters) return scoreBatterySize(millimeters, sizes.actualMillimeters);
    const isPrefix =
      unit === null && sizes.nominalSpellings.some((text) => text.startsWith(typedSpelling));
    return Math.max(scoreFilterSize(inches, sizes), isPrefix ? PREFIX_SCORE : 0);
  };
}

function scoreFilterSize(typed: number[], { nominalInches, actualInches }: EntrySizes): number {
  if (nominalInches.some((nominal) => matchesEachSide(typed, nominal, isSameLength))) {
    return NOMINAL_SCORE;
  }
  const nominal = nominalInches.find((sides) => matchesEachSide(typed, sides, isUndercut));
  // With no depth, all filters of one nominal face tie, so catalog order puts the 1-inch one first.
  if (nominal && typed.length < nominal.length) return MEASURED_SCORE;
  if (actualInches && matchesEachSide(typed, actualInches, isWithinMeasuringError)) {
    return MEASURED_SCORE - sumDifferences(typed, actualInches);
  }
  return nominal ? MEASURED_SCORE - sumDifferences(typed, actualInches ?? nominal) : 0;
}

function scoreBatterySize(typed: number[], actual: number[]): number {
  const isMatch =
    typed.length === actual.length && matchesEachSide(typed, actual, isWithinCellTolerance);
  return isMatch ? MEASURED_SCORE - sumDifferences(typed, actual) : 0;
}

/** `typed` may omit the depth, which is the last length of `expected`. */
function matchesEachSide(
  typed: number[],
  expected: number[],
  isMatch: (typedLength: number, expectedLength: number) => boolean,
): boolean {
  return typed.every((typedLength, index) => {
    const expectedLength = expected[index];
    return expectedLength !== undefined && isMatch(typedLength, expectedLength);
  });
}

function isSameLength(typed: number, nominal: number): boolean {
  return Math.abs(typed - nominal) <= ROUNDING_INCHES;
}

function isWithinMeasuringError(typed: number, actual: number): boolean {
  return Math.abs(typed - actual) <= MEASURING_ERROR_INCHES;
}

function isUndercut(typed: number, nominal: number): boolean {
  const maxUndercut = Math.min(MAX_UNDERCUT_INCHES, nominal * MAX_UNDERCUT_RATIO);
  return typed >= nominal - maxUndercut - ROUNDING_INCHES && typed <= nominal + ROUNDING_INCHES;
}

function isWithinCellTolerance(typed: number, actual: number): boolean {
  const tolerance = Math.max(MEASURING_ERROR_MILLIMETERS, actual * MEASURING_ERROR_RATIO);
  return Math.abs(typed - actual) <= tolerance;
}

function sumDifferences(typed: number[], expected: number[]): number {
  return typed.reduce((sum, length, index) => sum + Math.abs(length - (expected[index] ?? 0)), 0);
}

function sortDescending(lengths: readonly number[]): number[] {
  return [...lengths].sort((first, second) => second - first);
}
