import { palettes } from '@/ui/palettes';

const TONES = ['muted', 'accent', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['inverse', tone],
  ]),
  ['accent', 'mutedTint'],
  ['inverse', 'text'],
  ['inverseAccent', 'text'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette meets WCAG AA', (_schemeName, palette) => {
  test.each(TEXT_PAIRS)('for %s text on %s', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('for input borders on %s', (background) => {
    expect(computeContrast(palette.inputBorder, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
