import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeContext, useTheme, type Theme } from '../../ui/theme';
import { darkColors } from '../../ui/tokens';

/** Fills its parent with black, and gives its children the dark theme regardless of the app's theme. */
export function DarkSurface({
  isStatusBarLight = true,
  children,
}: {
  isStatusBarLight?: boolean;
  children: ReactNode;
}) {
  const theme = useTheme();
  const darkTheme = useMemo((): Theme => ({ ...theme, scheme: 'dark' }), [theme]);
  return (
    <ThemeContext value={darkTheme}>
      {isStatusBarLight && <StatusBar style="light" />}
      <View style={styles.surface}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ surface: { ...StyleSheet.absoluteFill, backgroundColor: darkColors.black } });
