import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** The last row of an editable list. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon icon={Plus} size={18} color="primary" />
      <Text weight="semibold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14 },
});
