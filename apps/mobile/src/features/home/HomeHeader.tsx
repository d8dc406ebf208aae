import { useRoute } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCurrentMember } from '../common/account';
import { useAppNavigation, useFeatures } from '../common/feature';

/** The dark header of a tab. Search is a field on the first tab, and an icon on the others. */
export const HomeHeader = memo(function HomeHeader({ title }: { title: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const firstTab = useFeatures().find((feature) => feature.tab)?.tab;
  const hasSearchField = useRoute().name === firstTab?.name;
  const openSearch = () => navigation.navigate('Search');
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}>
      <View style={styles.titleRow}>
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
        {!hasSearchField && <IconButton icon={Search} label="Search" color="onDark" onPress={openSearch} />}
        <Touchable label="Settings" onPress={() => navigation.navigate('Settings')} style={styles.avatarButton}>
          <Avatar name={member.displayName} size={32} />
        </Touchable>
      </View>
      {hasSearchField && (
        <Touchable onPress={openSearch} style={styles.searchField}>
          <Icon icon={Search} size={18} color="onDarkMuted" />
          <Text color="onDarkMuted" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.searchText}>
            Search messages, files, tasks
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: spacing.sm, backgroundColor: colors.header },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: 10 },
  title: { flex: 1, marginLeft: 10 },
  avatarButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  searchField: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.onDarkSurface,
  },
  searchText: { flex: 1 },
}));
