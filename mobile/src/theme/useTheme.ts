import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, DARK_TONES, LIGHT, LIGHT_TONES } from './palette';
import type { Palette, Swatch, Tone } from './palette';

export interface Theme {
  scheme: 'light' | 'dark';
  colours: Palette;
  tones: Record<Tone, Swatch>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colours: LIGHT, tones: LIGHT_TONES },
  dark: { scheme: 'dark', colours: DARK, tones: DARK_TONES },
};

export const ShownTheme = createContext(THEMES.light);

export const useTheme = (): Theme => use(ShownTheme);

/** Makes a hook for a component's styles: `const useStyles = themedStyles(({ colours }) => …)`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme): Styles =>
    (sheets[theme.scheme] ??= StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
