import type { FormDefinition, FormTemplate } from '../../../api/api.gen';

export type ListedTemplate = FormTemplate & {
  /** False for a new template that exists only on this phone. */
  isStored: boolean;
  hasUnsavedEdits: boolean;
};

/** Returns the server's templates, followed by the new ones that were started in the builder and never saved. */
export function listTemplates(stored: FormTemplate[], builderDrafts: Record<string, FormDefinition>): ListedTemplate[] {
  const unsaved = Object.entries(builderDrafts).filter(([id]) => !stored.some((template) => template.id === id));
  return [
    ...stored.map((template) => ({ ...template, isStored: true, hasUnsavedEdits: template.id in builderDrafts })),
    ...unsaved.map(([id, definition]): ListedTemplate => {
      return { ...definition, id, status: 'draft', version: 1, revision: 0, isStored: false, hasUnsavedEdits: true };
    }),
  ];
}
