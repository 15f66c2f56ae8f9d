import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/ui/palettes';

export * from '@/ui/palettes';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const TOUCH_SIZE = 48;
export const FLOATING_BUTTON_SIZE = 56;

export const typography = StyleSheet.create({
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** Two items at opposite ends. The second wraps below the first at large text sizes. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  stack: { gap: spacing.md },
  /** Side margins, and a maximum width for tablets. */
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: spacing.lg },
});

export function useSchemeName(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useSchemeName()];
}

/** Builds the styles once per palette, and returns a hook that selects the current set. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useSchemeName()];
  };
}
