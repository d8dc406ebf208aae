import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { Loader } from './useLoader';

/** The end of the loaded messages. Every state has the same height, so the rows do not move when it changes. */
export function HistoryEdge({ direction, loader }: { direction: 'older' | 'newer'; loader: Loader | undefined }) {
  const colors = useColors();
  const isOffline = useAppSelector(selectIsOffline);
  if (!loader?.isError) {
    return (
      <View style={styles.edge}>
        {loader && <ActivityIndicator aria-label={`Loading ${direction} messages`} color={colors.textMuted} />}
      </View>
    );
  }
  return (
    <Touchable onPress={loader.load} style={styles.edge}>
      <Text variant="secondary" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
        {isOffline ? "More messages will load when you're back online. " : `Couldn't load ${direction} messages. `}
        <Text variant="secondary" weight="semibold" color="primary" maxFontSizeMultiplier={1.2}>
          Try again
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edge: { height: 56, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
});
