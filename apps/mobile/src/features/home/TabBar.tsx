import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { useAppSelector } from '../../sync/hooks';
import { CountBadge, formatCount } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { TabDefinition } from '../common/feature';

function TabButton({ tab, isSelected, onPress }: { tab: TabDefinition; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  const badgeCount = useAppSelector(tab.selectBadgeCount);
  const color = isSelected ? 'primary' : 'textMuted';
  const label = badgeCount > 0 ? `${tab.name}, ${formatCount(badgeCount)} new` : tab.name;
  return (
    <Touchable role="tab" label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon icon={tab.icon} size={24} color={color} />
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {tab.name}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} isAlert />
      </View>
    </Touchable>
  );
}

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabDefinition[] }) {
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Tabs are equally wide, except on a narrow phone, where the longest label takes room from the others.
  tab: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: 1, paddingTop: 9, paddingBottom: 6 },
  label: { fontSize: 11 },
  // A longer count grows to the left, so that the last tab's stays on screen.
  badge: { position: 'absolute', top: 3, right: '50%', marginRight: -26 },
}));
