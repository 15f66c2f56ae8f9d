const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
const LONE_SURROGATES = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;
// Arabic-Indic, Persian and full-width digits, which localized number pads produce.
const LOCALIZED_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Removes what storage would alter: iOS truncates at NUL and Hermes replaces lone surrogates. */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(LONE_SURROGATES, '\uFFFD')
    .replace(CONTROL_CHARACTERS, '')
    .trim();
}

/** Like `sanitizeText`, with each run of whitespace collapsed to one space. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function normalizeDigits(text: string): string {
  // In each of these Unicode blocks, zero is at a multiple of 16.
  return text.replace(LOCALIZED_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
