import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { selectIsOffline } from '../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../sync/hooks';
import { reconnect, signOut } from '../sync/session';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Logo } from '../ui/Logo';
import { createStyles, useColors } from '../ui/theme';
import { spacing } from '../ui/tokens';

/** Shown between sign-in and the first answer of GET /me. */
export function AccountLoadingScreen() {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  if (useAppSelector(selectIsOffline)) {
    return (
      <SafeAreaView style={styles.screen}>
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Can't reach Awning"
          text="You're signed in. We'll finish setting up as soon as we get through."
        >
          <Button label="Try again" onPress={() => dispatch(reconnect())} />
          <Button label="Sign out" variant="secondary" onPress={() => dispatch(signOut())} />
        </EmptyState>
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView style={[styles.screen, styles.centered]}>
      <Logo size={72} />
      <ActivityIndicator accessibilityLabel="Loading" color={colors.textMuted} />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  centered: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
}));
