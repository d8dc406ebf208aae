import { saveDraft, useDraft } from '../../../sync/drafts';
import type { AppState } from '../../../sync/types';
import { listFilledLines, type Entries } from '../rules/entries';

const NO_ENTRIES: Entries = {};

const getDraftKey = (templateId: string) => `form:${templateId}`;

/** A member has one draft of each template. */
export function useFillDraft(templateId: string) {
  return useDraft(getDraftKey(templateId), NO_ENTRIES);
}

export function saveFillDraft(templateId: string, entries: Entries) {
  return saveDraft(getDraftKey(templateId), entries);
}

/** Whether anything is filled in. */
export function selectHasFillDraft(state: AppState, templateId: string): boolean {
  const entries = (state.drafts[getDraftKey(templateId)] as Entries | undefined) ?? NO_ENTRIES;
  return Object.values(entries).some(
    ({ lines, ...parts } = {}) =>
      listFilledLines({ lines }).length > 0 ||
      Object.values(parts).some((part) => part !== undefined && part.length > 0),
  );
}
