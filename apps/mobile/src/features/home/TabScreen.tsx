import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../../ui/Avatar';
import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCurrentMember } from '../common/account';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { useAppNavigation } from '../common/feature';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';

// The tab bar already covers the home indicator.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** One tab of Home: the dark header, the connection banner, and the upgrade notice once the trial has ended. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}>
        <Logo size={32} />
        <Text
          role="heading"
          variant="header"
          color="onDark"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <Touchable label="Settings" onPress={() => navigation.navigate('Settings')} style={styles.avatarButton}>
          <Avatar name={member.displayName} size={32} />
        </Touchable>
      </View>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 10,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  title: { flex: 1, marginLeft: 10 },
  avatarButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
