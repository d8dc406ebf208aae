import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, spacing, tones } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { StatusAppearance } from './labels';

interface StatusRowProps extends StatusAppearance {
  detail: string;
  onPress?: () => void;
}

/** A tinted block that states where a request stands. */
export function StatusRow({ icon, tone, label, detail, onPress }: StatusRowProps) {
  const { text, surface } = tones[tone];
  const style = [styles.row, { backgroundColor: useColors()[surface] }];
  const content = (
    <>
      <Icon icon={icon} size={24} color={text} />
      <View aria-live="polite" style={styles.texts}>
        <Text weight="semibold" color={tone === 'neutral' ? 'text' : text}>
          {label}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role="button" onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14, borderRadius: radii.card },
  texts: { flex: 1 },
});
