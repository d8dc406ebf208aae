import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui/tokens';
import { useFeatures } from '../common/feature';
import { useHasLargeText } from '../../ui/useHasLargeText';

/** The quick action cards and notices that features add above the workspace list. */
export function HomeHighlights({ hasCards }: { hasCards: boolean }) {
  const features = useFeatures();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.highlights}>
      {hasCards && (
        <View style={[styles.cards, hasLargeText && styles.wrappingCards]}>
          {features.map(({ HomeCard }, index) => HomeCard && <HomeCard key={index} />)}
        </View>
      )}
      {features.map(({ HomeNotice }, index) => HomeNotice && <HomeNotice key={index} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  highlights: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: 14 },
  cards: { flexDirection: 'row', gap: 10 },
  wrappingCards: { flexWrap: 'wrap' },
});
