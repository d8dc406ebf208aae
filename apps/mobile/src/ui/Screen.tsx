import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { spacing } from './tokens';

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** A control that takes the position of the title. */
  headerContent?: ReactNode;
  /** IconButtons at the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A stack screen with its header and back button. */
export function Screen({ title, subtitle, headerContent, actions, children }: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const canGoBack = navigation.canGoBack();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      {useIsFocused() && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={[styles.header, title !== undefined && styles.dividedHeader]}>
        {canGoBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />}
        <View style={[styles.titles, !canGoBack && styles.indentedTitles]}>
          {headerContent}
          {title !== undefined && (
            <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  dividedHeader: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.sm },
  indentedTitles: { paddingLeft: spacing.lg },
  body: { flex: 1 },
}));
