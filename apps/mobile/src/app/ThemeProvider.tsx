import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDevice } from '../device/DeviceContext';
import { ThemeContext, type Theme, type ThemePreference } from '../ui/theme';

const THEME_KEY = 'theme';

/** Follows the system's appearance unless the user chose one. It renders nothing until that choice is read. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { storage } = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<ThemePreference>();

  useEffect(() => {
    void storage.getItem(THEME_KEY).then((stored) => setPreference((stored as ThemePreference | null) ?? 'system'));
  }, [storage]);

  const theme = useMemo(
    (): Theme | undefined =>
      preference && {
        preference,
        scheme: preference === 'system' ? systemScheme : preference,
        setPreference(chosen) {
          setPreference(chosen);
          void storage.setItem(THEME_KEY, chosen);
        },
      },
    [preference, storage, systemScheme],
  );
  return (
    theme && (
      <ThemeContext value={theme}>
        {/* The default, for screens outside the navigator. A StatusBar that mounts later overrides it. */}
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    )
  );
}
