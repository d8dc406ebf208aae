import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Field, useInputBoxStyles, type FieldProps } from './Field';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value?: string;
  placeholder: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({ value, placeholder, icon = ChevronDown, onPress, ...field }: SelectFieldProps) {
  const boxStyles = useInputBoxStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[boxStyles.box, styles.row, !!field.error && boxStyles.invalid]}
      >
        <Text color={value ? 'text' : 'textMuted'} numberOfLines={2} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon icon={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
