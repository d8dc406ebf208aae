import { useState } from 'react';

import type { Member } from '../../api/api.gen';
import type { TopicDraft } from '../workspaces/topicDraft';
import { findEditEnd, findMentionSearch, listVisibleMentions } from './mentionText';

/** Follows the typing in a composer, and completes the @ at the cursor with a picked member. */
export function useMentionInput(draft: TopicDraft, updateDraft: (changes: Partial<TopicDraft>) => void) {
  // The cursor is derived from each edit, because the platforms order selection and text events differently.
  const [cursorIndex, setCursorIndex] = useState(0);
  const searchText = findMentionSearch(draft.body, cursorIndex);

  function changeBody(body: string) {
    setCursorIndex(findEditEnd(draft.body, body));
    updateDraft({ body });
  }

  function insertMember({ id: memberId, displayName }: Member) {
    const text = `@${displayName}`;
    const before = draft.body.slice(0, draft.body.lastIndexOf('@', cursorIndex - 1));
    const after = draft.body.slice(cursorIndex).replace(/^ /, '');
    const otherMentions = listVisibleMentions(before + after, draft.mentions) ?? [];
    setCursorIndex(0);
    updateDraft({ body: `${before}${text} ${after}`, mentions: [...otherMentions, { memberId, text }] });
  }

  return { searchText, changeBody, insertMember };
}
