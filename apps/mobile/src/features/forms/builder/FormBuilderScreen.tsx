import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { FormDefinition, FormTemplate } from '../../../api/api.gen';
import { useAppDispatch } from '../../../sync/hooks';
import { Field } from '../../../ui/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { validateText } from '../../../ui/strings';
import { TextField } from '../../../ui/TextField';
import { useToast } from '../../../ui/Toast';
import { spacing } from '../../../ui/tokens';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { useAction } from '../../common/useAction';
import { WriteFormBody } from '../../org/WriteFormBody';
import { ButtonPair } from '../../org/ButtonPair';
import { APPROVER_NAMES } from '../labels';
import { hasErrors, selectErrorsAt } from '../rules/errorCodes';
import { MAX_NAME_LENGTH, validateFields } from '../rules/validation';
import { useScrollToField } from '../useScrollToField';
import { useBuilderDraft } from './builderDraft';
import { FIELD_LIST_KEY, FieldList } from './FieldList';
import { FormPreview } from './FormPreview';
import { saveTemplate } from './saveTemplate';
import { TemplateConflictBanner } from './TemplateConflictBanner';

const MODES = [
  { value: 'build', label: 'Build' },
  { value: 'preview', label: 'Preview' },
] as const;

const CONFLICT_MODES = [...MODES, { value: 'theirs', label: 'Theirs' }] as const;

const ERROR_TEXTS = { template_changed: 'Not saved, because it would replace the other changes.' };

const APPROVER_ROLES = [
  { value: 'manager', label: 'Managers' },
  { value: 'admin', label: 'Admins only' },
] as const;

const APPROVER_HINTS = {
  manager: 'Managers and admins can read and decide each submission.',
  admin: "Managers can't read other people's submissions.",
};

type Intent = 'save' | 'publish';

function describeState(template: FormTemplate | undefined, hasUnsavedEdits: boolean): string {
  if (template?.status === 'published') return `Your team keeps version ${template.version} until you publish`;
  if (template?.status === 'retired') return 'Retired until you publish it again';
  return hasUnsavedEdits ? 'Draft, kept on this phone' : 'Draft';
}

function describeOtherVersion({ name, approverRole }: FormDefinition): string {
  return `Their version is called “${name}” and goes to ${APPROVER_NAMES[approverRole]} for approval.`;
}

export function FormBuilderScreen({ route: { params }, navigation }: ScreenProps<'FormBuilder'>) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { template, definition, storedDefinition, hasUnsavedEdits, hasConflict, updateDefinition } =
    useBuilderDraft(params);
  const { scrollRef, recordOffset, scrollToField } = useScrollToField();
  const [chosenMode, setMode] = useState<(typeof CONFLICT_MODES)[number]['value']>('build');
  const [lastIntent, setLastIntent] = useState<Intent>();
  const nameError = validateText(definition.name, MAX_NAME_LENGTH, 'Give the form a name.');
  const fieldErrors = validateFields(definition.fields);

  function changeMode(nextMode: typeof chosenMode) {
    setMode(nextMode);
    scrollToField();
  }

  function showFirstError() {
    setMode('build');
    const invalidField = definition.fields.find((_field, index) =>
      hasErrors(selectErrorsAt(fieldErrors, `fields.${index}`)),
    );
    if (nameError || !invalidField) scrollToField();
    else scrollToField(FIELD_LIST_KEY, invalidField.key);
  }

  const save = useAction(
    async (intent: Intent) => {
      Keyboard.dismiss();
      setLastIntent(intent);
      const shouldPublish = intent === 'publish';
      if (nameError || (shouldPublish && hasErrors(fieldErrors))) return showFirstError();
      const draft = { ...definition, name: definition.name.trim() };
      await dispatch(saveTemplate({ id: params.templateId, draft, isNew: !template, shouldPublish }));
      showToast(shouldPublish ? 'Form published' : 'Draft saved');
      if (navigation.isFocused()) navigation.goBack();
    },
    { errorTexts: ERROR_TEXTS },
  );

  // The event of the admin's own save can arrive before its response.
  const isConflictShown = hasConflict && !save.isBusy;
  const mode = chosenMode === 'theirs' && !isConflictShown ? 'build' : chosenMode;

  const getButton = (intent: Intent) => ({
    isBusy: save.isBusy && lastIntent === intent,
    onPress: () => save.run(intent),
  });
  const footer = (
    <ButtonPair
      errorText={save.errorText}
      buttons={[
        { label: 'Save draft', variant: 'secondary', ...getButton('save') },
        { label: 'Publish', ...getButton('publish') },
      ]}
    />
  );
  return (
    <MemberScreen title={definition.name.trim() || 'New form'} subtitle={describeState(template, hasUnsavedEdits)}>
      {isConflictShown && <TemplateConflictBanner params={params} onResolved={save.clearError} />}
      <View style={styles.modes}>
        <SegmentedControl options={isConflictShown ? CONFLICT_MODES : MODES} value={mode} onChange={changeMode} />
      </View>
      <WriteFormBody scrollRef={scrollRef} footer={footer}>
        {mode === 'preview' && <FormPreview fields={definition.fields} />}
        {mode === 'theirs' && (
          <FormPreview fields={storedDefinition.fields} caption={describeOtherVersion(storedDefinition)} />
        )}
        {mode === 'build' && (
          <>
            <TextField
              label="Form name"
              placeholder="Display audit"
              value={definition.name}
              onChangeText={(name) => updateDefinition({ name })}
              error={lastIntent && nameError}
            />
            <FieldList params={params} errors={lastIntent === 'publish' ? fieldErrors : {}} onLayout={recordOffset} />
            <Field label="Approved by" hint={APPROVER_HINTS[definition.approverRole]}>
              <SegmentedControl
                options={APPROVER_ROLES}
                value={definition.approverRole}
                onChange={(approverRole) => updateDefinition({ approverRole })}
              />
            </Field>
          </>
        )}
      </WriteFormBody>
    </MemberScreen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
