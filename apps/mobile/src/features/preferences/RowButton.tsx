import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface RowButtonProps {
  label: string;
  /** Tells a screen reader which row the button belongs to. */
  recordName: string;
  disabled?: boolean;
  onPress: () => unknown;
}

/** The action at the end of a row. */
export function RowButton({ label, recordName, disabled, onPress }: RowButtonProps) {
  return (
    <Touchable label={`${label} ${recordName}`} hitSlop={spacing.md} disabled={disabled} onPress={() => onPress()}>
      <Text variant="secondary" weight="semibold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}
