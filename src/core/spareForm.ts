import * as v from 'valibot';

import { isCalendarDate, type CalendarDate } from '@/core/calendar';
import { CATEGORIES, INTERVALS_IN_MONTHS, SPARE_LIMITS, type SpareFields } from '@/core/spare';
import { countCodePoints, normalizeDigits, sanitizeLine, sanitizeText } from '@/core/textInput';
import { strings } from '@/i18n/strings';

/** Numbers are kept as typed, so invalid input stays in its field. */
export interface SpareFormValues extends Omit<SpareFields, 'quantity' | 'reorderLevel'> {
  quantity: string;
  reorderLevel: string;
}
export type SpareFieldName = keyof SpareFields;
export type SpareFormErrors = Partial<Record<SpareFieldName, string>>;

export type SpareFormResult =
  { isValid: true; fields: SpareFields } | { isValid: false; errors: SpareFormErrors };
type CountResult = { isValid: true; count: number } | { isValid: false; error: string };

interface DateContext {
  today: CalendarDate;
  /** Accepted even if after `today`, which happens after travel to an earlier time zone. */
  savedDate: CalendarDate | null;
}

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
const messages = strings.validation;

function createTextSchema(
  sanitizeValue: (text: string) => string,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(sanitizeValue),
    v.check(
      (text) => countCodePoints(text) <= maxLength,
      ({ input }) => messages.formatTooLong(maxLength, countCodePoints(input)),
    ),
  );
}

function createCountSchema(maximum: number): v.GenericSchema<string, number> {
  const message = messages.formatCountRange(maximum);
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform(normalizeDigits),
    v.digits(message),
    v.transform(Number),
    v.maxValue(maximum, message),
  );
}

function createFormSchema({
  today,
  savedDate,
}: DateContext): v.GenericSchema<SpareFormValues, SpareFields> {
  return v.object({
    name: v.pipe(
      createTextSchema(sanitizeLine, SPARE_LIMITS.name),
      v.regex(VISIBLE_CHARACTER, messages.noName),
    ),
    category: v.picklist(CATEGORIES, messages.unknownChoice),
    sizePart: createTextSchema(sanitizeLine, SPARE_LIMITS.sizePart),
    specNotes: createTextSchema(sanitizeText, SPARE_LIMITS.specNotes),
    location: createTextSchema(sanitizeText, SPARE_LIMITS.location),
    quantity: createCountSchema(SPARE_LIMITS.quantity),
    reorderLevel: createCountSchema(SPARE_LIMITS.reorderLevel),
    intervalMonths: v.nullable(v.picklist(INTERVALS_IN_MONTHS, messages.unknownChoice)),
    lastReplaced: v.nullable(
      v.pipe(
        v.string(),
        v.check(isCalendarDate, messages.invalidDate),
        v.check((date) => date <= today || date === savedDate, messages.futureDate),
      ),
    ),
  });
}

export function parseSpareForm(values: SpareFormValues, dates: DateContext): SpareFormResult {
  const result = v.safeParse(createFormSchema(dates), values, { abortPipeEarly: true });
  if (result.success) return { isValid: true, fields: result.output };
  const errorEntries = result.issues.map((issue) => [v.getDotPath(issue), issue.message]);
  return { isValid: false, errors: Object.fromEntries(errorEntries) };
}

export function parseCount(text: string, maximum: number): CountResult {
  const result = v.safeParse(createCountSchema(maximum), text);
  return result.success
    ? { isValid: true, count: result.output }
    : { isValid: false, error: result.issues[0].message };
}

export function createFormValues(fields: SpareFields): SpareFormValues {
  return {
    ...fields,
    quantity: String(fields.quantity),
    reorderLevel: String(fields.reorderLevel),
  };
}

/** Returns the properties of `edited` whose values differ from those of `original`. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([fieldName, value]) => value !== original[fieldName as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
