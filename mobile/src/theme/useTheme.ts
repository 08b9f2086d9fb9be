import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearanceStore } from './appearance';
import { DARK, DARK_TONES, LIGHT, LIGHT_TONES } from './palette';
import type { Palette, Swatch, Tone } from './palette';

export interface Theme {
  scheme: 'light' | 'dark';
  colours: Palette;
  tones: Record<Tone, Swatch>;
}

const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colours: LIGHT, tones: LIGHT_TONES },
  dark: { scheme: 'dark', colours: DARK, tones: DARK_TONES },
};

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? THEMES.dark : THEMES.light;
}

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
