import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors, type ColorScheme } from './colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return useThemeScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[useThemeScheme()];
  };
}
