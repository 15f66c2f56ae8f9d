import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { palettes, useSchemeName, type Palette } from '@/ui/theme';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '600' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

function buildTheme(baseTheme: Theme, palette: Palette): Theme {
  const { accent, background, surface, text, border, danger } = palette;
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}

const THEMES = {
  light: buildTheme(DefaultTheme, palettes.light),
  dark: buildTheme(DarkTheme, palettes.dark),
};

/** Applies the palette to headers, the tab bar, the status bar and the native root view. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const schemeName = useSchemeName();
  useEffect(() => {
    void setBackgroundColorAsync(palettes[schemeName].background);
  }, [schemeName]);

  return (
    <ThemeProvider value={THEMES[schemeName]}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
