/** Bounds the work done for a pasted query. */
export const MAX_QUERY_LENGTH = 200;

/** Characters that Unicode decomposition does not map to what a plain keyboard types. */
const CHARACTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '×': 'x',
  '✕': 'x',
  '⁄': '/',
};
const EQUIVALENT_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_EQUIVALENTS).join('')}]`, 'g');

const DECIMAL_COMMA = /(\d),(?=\d{1,2}(?!\d))/g;

// A decimal point or the slash of a one-digit fraction is part of a word: GX5.3 is not GX53.
const WORD = /(?:[\p{L}\p{N}]|(?<=\d)\.(?=\d)|(?<=(?<!\d)\d)\/(?=\d(?!\d)))+/gu;

/** Folds letter case, accents, dashes, quotes and fractions. Used by both searches. */
export function foldText(text: string): string {
  // Most text is ASCII, which needs none of the slower Unicode steps.
  const lowercaseText = /^[ -~]*$/.test(text) ? text.toLowerCase() : foldUnicode(text);
  return lowercaseText.replace(DECIMAL_COMMA, '$1.').replace(/\s+/g, ' ').trim();
}

function foldUnicode(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&') // Otherwise 15½ decomposes to 151/2.
    .replace(/[™®©]/g, ' ')
    .replace(/[‘’′´ʼ]/g, "'")
    .replace(/[“”„″˝ʺ]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(EQUIVALENT_CHARACTERS, (character) => CHARACTER_EQUIVALENTS[character] ?? character);
}

export function foldQuery(query: string): string {
  return foldText(query.trim().slice(0, MAX_QUERY_LENGTH));
}

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD) ?? [];
}
