import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { FormFieldType } from '../../../api/api.gen';
import { useDevice } from '../../../device/DeviceContext';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/Field';
import { Text } from '../../../ui/Text';
import { useAppNavigation, type Routes } from '../../common/feature';
import { selectErrorsAt, type FieldErrors } from '../rules/errorCodes';
import { MAX_FIELD_COUNT } from '../rules/validation';
import { useBuilderDraft } from './builderDraft';
import { FieldRow } from './FieldRow';
import { moveItem } from './reorder';
import { ReorderableList } from './ReorderableList';
import { useFieldTypeMenu } from './useFieldTypeMenu';

/** The key under which the list reports its own layout. No field key contains a space. */
export const FIELD_LIST_KEY = 'field list';

interface FieldListProps {
  params: Routes['FormBuilder'];
  errors: FieldErrors;
  onLayout: (key: string, event: LayoutChangeEvent) => void;
}

export function FieldList({ params, errors, onLayout }: FieldListProps) {
  const navigation = useAppNavigation();
  const { generateUuid } = useDevice();
  const showTypeMenu = useFieldTypeMenu();
  const { definition, updateFields } = useBuilderDraft(params);
  const fieldCount = definition.fields.length;

  const editField = (fieldKey: string) => navigation.navigate('FormFieldEditor', { ...params, fieldKey });
  const moveField = (fromIndex: number, toIndex: number) =>
    updateFields((fields) => moveItem(fields, fromIndex, toIndex));

  function addField(type: FormFieldType) {
    const key = generateUuid();
    updateFields((fields) => [...fields, { key, type, label: '', required: true }]);
    editField(key);
  }

  return (
    <View onLayout={(event) => onLayout(FIELD_LIST_KEY, event)}>
      <Text variant="secondary" weight="semibold" style={styles.label}>
        Fields
      </Text>
      <ReorderableList
        items={definition.fields}
        onMove={moveField}
        onRowLayout={onLayout}
        renderItem={(field, index) => (
          <FieldRow
            field={field}
            index={index}
            fieldCount={fieldCount}
            errors={selectErrorsAt(errors, `fields.${index}`)}
            onEdit={() => editField(field.key)}
            onMove={(toIndex) => moveField(index, toIndex)}
            onRemove={() => updateFields((fields) => fields.filter(({ key }) => key !== field.key))}
          />
        )}
      />
      <View style={styles.footer}>
        <Button
          label={fieldCount < MAX_FIELD_COUNT ? 'Add field' : `A form holds up to ${MAX_FIELD_COUNT} fields`}
          icon={Plus}
          variant="secondary"
          disabled={fieldCount >= MAX_FIELD_COUNT}
          onPress={() => showTypeMenu('Add a field', addField)}
        />
        <ErrorText text={errors.fields && 'Add at least one field.'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: 6 }, footer: { gap: 6 } });
