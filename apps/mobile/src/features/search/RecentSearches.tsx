import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/tokens';
import { useRecentSearches } from './useRecentSearches';

export function RecentSearches({ onPick }: { onPick: (text: string) => void }) {
  const { texts, remove, clear } = useRecentSearches();
  const paddingBottom = useSafeAreaInsets().bottom;
  if (texts.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Find anything"
        text="Search messages, file names, tasks, forms and broadcasts. Part of a word or a product code is enough."
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    >
      <SectionHeader title="Recent searches" action={{ label: 'Clear all', onPress: clear }} />
      {texts.map((text) => (
        <View key={text} style={styles.row}>
          <View style={styles.text}>
            <ListRow title={text} leading={<Icon icon={History} color="textMuted" />} onPress={() => onPick(text)} />
          </View>
          <IconButton icon={X} label={`Remove ${text}`} color="textMuted" onPress={() => remove(text)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flex: 1 },
});
