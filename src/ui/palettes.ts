const light = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  border: '#DAE0E5',
  inputBorder: '#7D8A94',
  text: '#131B20',
  muted: '#52606B',
  mutedTint: '#E8ECEF',
  accent: '#0B6668',
  accentTint: '#DDF0EF',
  warning: '#805000',
  warningTint: '#FDF0D3',
  danger: '#B0281C',
  dangerTint: '#FCE6E3',
  /** Text on `accent`, `danger`, `muted` or `text`. */
  inverse: '#FFFFFF',
  inverseAccent: '#7FE0DB',
  scrim: 'rgba(8, 14, 18, 0.55)',
};
export type Palette = typeof light;

const dark: Palette = {
  background: '#0E1316',
  surface: '#182025',
  border: '#2B363D',
  inputBorder: '#6A7983',
  text: '#EEF2F4',
  muted: '#A0AEB8',
  mutedTint: '#232D34',
  accent: '#5FD0CB',
  accentTint: '#123536',
  warning: '#F2BD5B',
  warningTint: '#382B10',
  danger: '#FF9488',
  dangerTint: '#3F1D1A',
  inverse: '#0B1418',
  inverseAccent: '#0B6668',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** A foreground color that has a matching background, named `${Tone}Tint`. */
export type Tone = 'muted' | 'accent' | 'warning' | 'danger';
export type ForegroundColor = Tone | 'text' | 'inverse' | 'inverseAccent';
