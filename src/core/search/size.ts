export type LengthUnit = 'in' | 'mm' | 'cm';

export interface Size {
  /** Two or three lengths, in the order typed. */
  lengths: number[];
  unit: LengthUnit | null;
  /** The part of the input that was parsed. */
  text: string;
}

const NUMBER = String.raw`(?:\d+[ -]+)?\d{1,2}/[1-9]\d?|\d*\.\d+|\d+`;
const UNIT = String.raw`[ -]?(?:["']{1,2}|(?:inches|inch|in|mm|cm)(?![a-wyz])\.?)`;
// Listings label the sides: "16-in W x 25-in L", "6.8 mm diameter, 2.6 mm height".
const SIDE_WORD = 'wide|width|long|length|high|height|tall|deep|depth|thickness|thick|diameter|dia';
const SIDE_LABEL = String.raw` ?\(?(?:${SIDE_WORD}|[wlhdt])\)?(?![a-wyz\d])`;
const LENGTH = `(${NUMBER})(?:${UNIT})?(?:${SIDE_LABEL})?`;
const SEPARATOR = String.raw`(?:[ -]?(?:x|\*|by)[ -]?|(?<=${SIDE_WORD}),? (?:and )?)`;
// The lookbehind excludes codes such as W2.1x9.5d. A final separator is incomplete input.
const SIZE = new RegExp(
  String.raw`(?<![a-z\d]|\d\.)${LENGTH}${SEPARATOR}${LENGTH}(?:${SEPARATOR}(?:${LENGTH}|$))?`,
  'g',
);

const TRAILING_SEPARATOR = /(?<=\d)"? ?(x|\*|by)$/;

/** Replaces the separator at the end of a size that is still being typed, such as "16 by". */
export function replaceTrailingSeparator(foldedText: string, replacement: string): string {
  return foldedText.replace(TRAILING_SEPARATOR, replacement);
}

/** Splits `foldedText` into the sizes that it contains and the remaining text. */
export function extractSizes(foldedText: string): { sizes: Size[]; remainder: string } {
  const sizes: Size[] = [];
  const remainder = foldedText.replace(
    SIZE,
    (sizeText: string, first: string, second: string, third: string | undefined) => {
      const lengthTexts = third ? [first, second, third] : [first, second];
      sizes.push({
        lengths: lengthTexts.map(parseLength),
        unit: findUnit(sizeText),
        text: sizeText,
      });
      return ' ';
    },
  );
  return { sizes, remainder };
}

/** Returns the canonical text of a size, with the sides swapped and with the depth first. */
export function listSizeSpellings([first, second, ...depth]: readonly number[]): string[] {
  const orders = [
    [first, second, ...depth],
    [second, first, ...depth],
    [...depth, first, second],
  ];
  return orders.map((lengths) => lengths.join('x'));
}

/** Parses "15", "15.5", "3/4" or "15 1/2". */
function parseLength(lengthText: string): number {
  let length = 0;
  for (const part of lengthText.split(/[ -]+/)) {
    const [numerator, denominator = 1] = part.split('/');
    length += Number(numerator) / Number(denominator);
  }
  return length;
}

function findUnit(sizeText: string): LengthUnit | null {
  if (sizeText.includes('mm')) return 'mm';
  if (sizeText.includes('cm')) return 'cm';
  return /["']|in/.test(sizeText) ? 'in' : null;
}
