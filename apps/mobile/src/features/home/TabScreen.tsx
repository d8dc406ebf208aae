import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createStyles } from '../../ui/theme';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { HomeHeader } from './HomeHeader';

// The tab bar already covers the home indicator.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** One tab of Home: the dark header, the connection banner, and the upgrade notice once the trial has ended. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <HomeHeader title={title} />
      <ConnectionBanner />
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View style={styles.screen}>{children}</View>
        {isReadOnly && <UpgradeNotice />}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
}));
