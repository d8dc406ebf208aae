import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Theme {
  scheme: 'light' | 'dark';
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  preference: 'system',
  setPreference: () => undefined,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return useTheme().scheme === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives the styles of the current theme. Both themes' styles are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
