import { shallowEqual } from 'react-redux';

import type { Message, ReactionKind } from '../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import { triggerHaptic } from '../../ui/haptics';
import { useCurrentMember } from '../common/account';
import { useAction } from '../common/useAction';
import { useIsReadOnly } from '../org/trial';
import { selectTopic } from '../workspaces/lookups';
import { REACTION_KINDS } from './kinds';
import { reactionOperation, selectPendingReactions } from './outboxOperations';

/** Returns every kind of reaction to `message` with the member's queued changes applied, and a way to change them. */
export function useReactions(message: Message) {
  const { id: messageId, topicId } = message;
  const dispatch = useAppDispatch();
  const memberId = useCurrentMember().id;
  const isReadOnly = useIsReadOnly();
  const isArchived = useAppSelector((state) => selectTopic(state, topicId)?.archived === true);
  const items = useAppSelector(
    (state) => selectPendingReactions(state).filter(({ payload }) => payload.messageId === messageId),
    shallowEqual,
  );

  const reactions = REACTION_KINDS.map((definition) => {
    const storedIds = message.reactions?.find(({ kind }) => kind === definition.kind)?.memberIds ?? [];
    const queued = items.findLast(({ payload, failureCode }) => payload.kind === definition.kind && !failureCode);
    const isOwn = queued?.payload.isActive ?? storedIds.includes(memberId);
    const otherIds = storedIds.filter((id) => id !== memberId);
    return { ...definition, isOwn, memberIds: isOwn ? [memberId, ...otherIds] : otherIds };
  });

  const setReaction = useAction(
    (kind: ReactionKind, isActive: boolean) => {
      triggerHaptic();
      return dispatch(enqueue(reactionOperation, { payload: { topicId, messageId, kind, isActive } }));
    },
    { hasErrorToast: true },
  );

  return {
    reactions,
    failedItem: items.find(({ failureCode }) => failureCode),
    canReact: !isReadOnly && !isArchived,
    setReaction: setReaction.run,
  };
}
