import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const CenterChipContext = createContext<((layout: LayoutRectangle) => void) | undefined>(undefined);

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

/** A filter or a removable choice. */
export function Chip({ label, accessibilityLabel, isSelected = false, icon, trailingIcon, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const centerChip = use(CenterChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const isSelectedAndMeasured = isSelected && layout !== undefined;
  const scrollIntoView = useEffectEvent(() => layout && centerChip?.(layout));
  useEffect(() => {
    if (isSelectedAndMeasured) scrollIntoView();
  }, [isSelectedAndMeasured]);

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={centerChip && ((event) => setLayout(event.nativeEvent.layout))}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="secondary"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways, to each chip that becomes selected. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function centerChip({ x, width }: LayoutRectangle) {
    scrollRef.current?.scrollTo({ x: Math.max(x + (width - windowWidth) / 2, 0) });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        <CenterChipContext value={centerChip}>{children}</CenterChipContext>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.primarySurface, backgroundColor: colors.primarySurface },
  label: { flexShrink: 1 },
}));
