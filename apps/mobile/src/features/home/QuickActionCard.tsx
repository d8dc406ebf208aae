import { Icon, type LucideIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';

interface QuickActionCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  disabled?: boolean;
  onPress: () => void;
}

export function QuickActionCard({ icon, title, subtitle, disabled, onPress }: QuickActionCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, hasLargeText && styles.wideCard]}
    >
      <Icon icon={icon} size={22} color="primary" />
      <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {subtitle}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  wideCard: { minWidth: '40%' },
  title: { marginTop: spacing.sm, marginBottom: 2, fontSize: 13, lineHeight: 16 },
}));
