import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export interface Refusal {
  fileName: string;
  reason: string;
}

/** The content of the sheet that says why picked files were not attached. */
export function RefusalList({ refusals, onClose }: { refusals: Refusal[]; onClose: () => void }) {
  return (
    <View style={styles.list}>
      {refusals.map(({ fileName, reason }, index) => (
        <View key={index}>
          <Text weight="medium" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="secondary" color="textMuted">
            {reason}
          </Text>
        </View>
      ))}
      <Button label="OK" variant="secondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs } });
