import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { FormField } from '../../../api/api.gen';
import { ErrorText } from '../../../ui/Field';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { useSheets } from '../../../ui/sheets/useSheets';
import { pluralize } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { FIELD_TYPES } from '../labels';
import type { FieldErrors } from '../rules/errorCodes';

const ERROR_TEXTS: Partial<Record<string, string>> = {
  label: 'Give this field a label.',
  options: 'Add at least one option.',
  required: `A form can require at most ${MAX_ATTACHMENT_COUNT} photos.`,
};

interface FieldRowProps {
  field: FormField;
  index: number;
  fieldCount: number;
  /** By the name of the invalid property. */
  errors: FieldErrors;
  onEdit: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

function describeField({ type, required, options = [] }: FormField): string {
  const optionCount = options.filter((option) => option.trim() !== '').length;
  const typeText = type === 'choice' ? pluralize(optionCount, 'option') : FIELD_TYPES[type].label;
  return `${typeText} · ${required ? 'Required' : 'Optional'}`;
}

export function FieldRow({ field, index, fieldCount, errors, onEdit, onMove, onRemove }: FieldRowProps) {
  const { showMenu, confirm } = useSheets();
  const label = field.label.trim() || 'Untitled field';

  function moveTo(toIndex: number) {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(`${label} is now field ${toIndex + 1} of ${fieldCount}`);
  }

  async function confirmRemoval() {
    const text = 'Forms that were already sent keep their answers.';
    if (await confirm({ title: `Remove ${label}?`, text, confirmLabel: 'Remove', isDestructive: true })) onRemove();
  }

  const items = [
    { label: 'Move up', icon: ArrowUp, disabled: index === 0, onPress: () => moveTo(index - 1) },
    { label: 'Move down', icon: ArrowDown, disabled: index === fieldCount - 1, onPress: () => moveTo(index + 1) },
    { label: 'Remove field', icon: Trash, isDestructive: true, onPress: confirmRemoval },
  ];
  return (
    <>
      <Touchable accessibilityHint="Edits this field" onPress={onEdit} style={styles.summary}>
        <Text weight="medium" color={field.label.trim() ? 'text' : 'textMuted'} numberOfLines={2}>
          {label}
        </Text>
        <View style={styles.type}>
          <Icon icon={FIELD_TYPES[field.type].icon} size={14} color="textMuted" />
          <Text variant="secondary" color="textMuted" style={styles.typeText}>
            {describeField(field)}
          </Text>
        </View>
        {Object.keys(errors).map((property) => (
          <ErrorText key={property} text={ERROR_TEXTS[property]} />
        ))}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={`Move or remove ${label}`}
        onPress={() => showMenu({ title: label, items })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  type: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  typeText: { flex: 1 },
});
