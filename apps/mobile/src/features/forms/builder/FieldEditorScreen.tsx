import type { FormField } from '../../../api/api.gen';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { SelectField } from '../../../ui/SelectField';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TextField } from '../../../ui/TextField';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { WriteFormBody } from '../../org/WriteFormBody';
import { FIELD_TYPES } from '../labels';
import { MAX_LABEL_LENGTH } from '../rules/validation';
import { useBuilderDraft } from './builderDraft';
import { OptionList } from './OptionList';
import { useFieldTypeMenu } from './useFieldTypeMenu';

const INITIAL_OPTIONS = ['', ''];

/** Edits one field of the builder's draft. Each change applies at once. */
export function FieldEditorScreen({ route: { params }, navigation }: ScreenProps<'FormFieldEditor'>) {
  const showTypeMenu = useFieldTypeMenu();
  const { definition, updateFields } = useBuilderDraft(params);
  const field = definition.fields.find(({ key }) => key === params.fieldKey);

  function updateField(changes: Partial<FormField>) {
    updateFields((fields) => fields.map((other) => (other.key === params.fieldKey ? { ...other, ...changes } : other)));
  }

  const footer = (
    <BottomBar>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </BottomBar>
  );
  return (
    <MemberScreen title="Edit field" subtitle={definition.name.trim() || undefined}>
      <WriteFormBody footer={footer}>
        {field && (
          <>
            <TextField
              label="Label"
              placeholder="What do you want to ask?"
              autoFocus={field.label === ''}
              maxLength={MAX_LABEL_LENGTH}
              value={field.label}
              onChangeText={(label) => updateField({ label })}
            />
            <SelectField
              label="Type"
              placeholder="Choose"
              value={FIELD_TYPES[field.type].label}
              hint={FIELD_TYPES[field.type].description}
              onPress={() => showTypeMenu('Type', (type) => updateField({ type }))}
            />
            {field.type === 'choice' && (
              <OptionList options={field.options ?? INITIAL_OPTIONS} onChange={(options) => updateField({ options })} />
            )}
            <SwitchRow
              label="Required"
              description="The form can't be sent without it."
              value={field.required}
              onChange={(required) => updateField({ required })}
            />
          </>
        )}
      </WriteFormBody>
    </MemberScreen>
  );
}
