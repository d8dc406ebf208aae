import { useMemo } from 'react';

import type { PhotoRequestInput } from '../../../api/api.gen';
import { saveDraft, useDraft } from '../../../sync/drafts';
import type { LocalAttachment } from '../../../sync/outboxSlice';
import type { AppThunk } from '../../../sync/types';
import { MAX_BODY_LENGTH, validateText } from '../../../ui/strings';
import { useCurrentMember } from '../../common/account';
import { useDirectory } from '../../org/directory';
import { useReach } from '../../photoRequests/composer/reach';
import { listRecipients } from '../audience';
import type { SendBroadcastPayload } from '../outboxOperations';

export const DRAFT_KEY = 'broadcast';
const MAX_TITLE_LENGTH = 120;

/** This is a stored format. */
export interface BroadcastDraft extends SendBroadcastPayload {
  attachments: LocalAttachment[];
}

const EMPTY_DRAFT: BroadcastDraft = {
  title: '',
  body: '',
  audience: 'all',
  teamIds: [],
  isDirective: false,
  attachments: [],
};

/** The persisted draft, without teams that were deleted since it was written, and whom it and its photo request reach. */
export function useBroadcastDraft() {
  const { draft, updateDraft, clearDraft } = useDraft(DRAFT_KEY, EMPTY_DRAFT);
  const { members, teams } = useDirectory();
  const senderId = useCurrentMember().id;
  const { audience } = draft;
  const teamIds = useMemo(() => draft.teamIds.filter((teamId) => !teams[teamId]?.deletedAt), [draft.teamIds, teams]);
  const recipients = useMemo(
    () => listRecipients(members, { audience, teamIds }, senderId),
    [members, audience, teamIds, senderId],
  );
  const photoRequest = draft.isDirective ? draft.photoRequest : undefined;
  const reach = useReach(photoRequest, recipients);
  return {
    draft: { ...draft, teamIds, photoRequest },
    recipientCount: recipients.length,
    reach,
    updateDraft,
    clearDraft,
  };
}

export function hasContent({ title, body, attachments }: BroadcastDraft): boolean {
  return title !== '' || body !== '' || attachments.length > 0;
}

/** Starts an empty draft, as a directive when `photoRequest` is given. A draft that has content is kept unchanged. */
export function startDraft(photoRequest?: PhotoRequestInput): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().drafts[DRAFT_KEY] as BroadcastDraft | undefined;
    if (draft && hasContent(draft)) return;
    void dispatch(saveDraft(DRAFT_KEY, photoRequest && { ...EMPTY_DRAFT, isDirective: true, photoRequest }));
  };
}

function validateAudience({ audience, teamIds }: BroadcastDraft, recipientCount: number): string | undefined {
  if (recipientCount > 0) return undefined;
  if (audience === 'all') return 'Nobody else has joined yet, so there is nobody to receive this.';
  return teamIds.length === 0 ? 'Choose at least one team.' : 'Nobody else is in these teams. Choose others.';
}

/** Returns the error of each invalid field. */
export function validateDraft(
  draft: BroadcastDraft,
  recipientCount: number,
): Record<'audience' | 'title' | 'body', string | undefined> {
  return {
    audience: validateAudience(draft, recipientCount),
    title: validateText(draft.title, MAX_TITLE_LENGTH, 'Give the broadcast a title.'),
    body: validateText(draft.body, MAX_BODY_LENGTH),
  };
}

export function buildPayload({
  title,
  body,
  audience,
  teamIds,
  isDirective,
  photoRequest,
}: BroadcastDraft): SendBroadcastPayload {
  return {
    title: title.trim(),
    body: body.trim(),
    audience,
    teamIds: audience === 'teams' ? teamIds : [],
    isDirective,
    photoRequest,
  };
}
