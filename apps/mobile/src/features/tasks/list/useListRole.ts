import type { TaskRole } from '../../../api/api.gen';
import { useDraft } from '../../../sync/drafts';

const DEFAULT_CHOICE: { role: TaskRole } = { role: 'assignee' };

/** Which list the Tasks tab shows. The choice is remembered, because managers mostly follow what they created. */
export function useListRole() {
  const { draft, updateDraft } = useDraft('task-list', DEFAULT_CHOICE);
  return { role: draft.role, setRole: (role: TaskRole) => updateDraft({ role }) };
}
