import { useMemo } from 'react';

import type { FormDefinition, FormField } from '../../../api/api.gen';
import { saveDraft, useDraft } from '../../../sync/drafts';
import type { AppState } from '../../../sync/types';
import type { Routes } from '../../common/feature';
import { useTemplate } from '../formApi';

const KEY_PREFIX = 'form-builder:';

const BLANK_DEFINITION: FormDefinition = { name: '', fields: [], approverRole: 'manager' };

/** This is a stored format. */
export interface BuilderDraft extends FormDefinition {
  /** The template's revision when the edits began. A draft of release 0.1.0 has none, which equals zero. */
  baseRevision?: number;
}

/** The definition in the builder. Edits stay on the phone until they are saved on the server. */
export function useBuilderDraft({ templateId, sourceId }: Routes['FormBuilder']) {
  const template = useTemplate(templateId);
  const source = useTemplate(sourceId);
  const storedDefinition = useMemo((): BuilderDraft => {
    const { name, fields, approverRole } = template?.draft ?? template ?? { ...(source ?? BLANK_DEFINITION), name: '' };
    return { name, fields, approverRole, baseRevision: template?.revision };
  }, [template, source]);
  const { draft: definition, updateDraft } = useDraft(KEY_PREFIX + templateId, storedDefinition);
  return {
    template,
    definition,
    storedDefinition,
    hasUnsavedEdits: definition !== storedDefinition,
    hasConflict: (storedDefinition.baseRevision ?? 0) > (definition.baseRevision ?? 0),
    updateDefinition: updateDraft,
    updateFields: (update: (fields: FormField[]) => FormField[]) =>
      updateDraft(({ fields }) => ({ fields: update(fields) })),
  };
}

export function saveBuilderDraft(templateId: string, draft: BuilderDraft) {
  return saveDraft(KEY_PREFIX + templateId, draft);
}

export function clearBuilderDraft(templateId: string) {
  return saveDraft(KEY_PREFIX + templateId, undefined);
}

/** Returns the unsaved definitions by template ID. */
export function selectBuilderDrafts(state: AppState): Record<string, FormDefinition> {
  return Object.fromEntries(
    Object.entries(state.drafts)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([key, definition]) => [key.slice(KEY_PREFIX.length), definition as FormDefinition]),
  );
}
