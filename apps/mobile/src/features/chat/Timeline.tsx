import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import { useStore } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import type { AppState } from '../../sync/types';
import { ListSkeleton } from '../../ui/Skeleton';
import { LoadFailure } from '../common/QueryBoundary';
import { useAction } from '../common/useAction';
import { selectFirstUnreadSequence } from '../workspaces/unread';
import type { ComposerHandle } from './Composer';
import { loadTopicAt } from './history';
import { MessageList, type MessageListHandle } from './MessageList';
import { selectCanShowTopic } from './messagesSlice';
import { selectPendingMessages } from './outboxOperations';
import { RowActionsProvider } from './RowActions';
import { useLoader } from './useLoader';

export interface TimelineHandle {
  showLatest(): void;
}

interface TimelineProps {
  ref: Ref<TimelineHandle>;
  composerRef: RefObject<ComposerHandle | null>;
  topicId: string;
  /** The message to open at and highlight. Without it, the topic opens at its first unread or its latest message. */
  sequence: number | undefined;
}

/** Decides where the message list is, and mounts a new one for a jump outside the loaded rows. */
export function Timeline({ ref, composerRef, topicId, sequence }: TimelineProps) {
  const dispatch = useAppDispatch();
  const listRef = useRef<MessageListHandle>(null);
  const store = useStore<AppState>();
  const [anchor, setAnchor] = useState(() => ({
    sequence: sequence ?? selectFirstUnreadSequence(store.getState(), topicId),
    jumpCount: 0,
  }));
  const [highlightedSequence, setHighlightedSequence] = useState(sequence);
  const isCached = useAppSelector((state) => selectCanShowTopic(state, topicId, anchor.sequence));
  const hasRows = useAppSelector(
    (state) => isCached || selectPendingMessages(state).some(({ payload }) => payload.topicId === topicId),
  );

  const loader = useLoader(() => dispatch(loadTopicAt(topicId, anchor.sequence)));
  const loadAnchor = useEffectEvent(loader.load);
  useEffect(() => loadAnchor(), []);
  // The cache can be dropped under an open topic.
  useEffect(() => {
    if (!isCached) loadAnchor();
  }, [isCached]);

  function reopenAt(targetSequence: number | undefined) {
    setAnchor(({ jumpCount }) => ({ sequence: targetSequence, jumpCount: jumpCount + 1 }));
  }

  function moveTo(targetSequence: number | undefined) {
    setHighlightedSequence(targetSequence);
    if (!isCached || !listRef.current?.scrollTo(targetSequence)) reopenAt(targetSequence);
  }

  const showMessage = useAction(
    async (targetSequence: number) => {
      await dispatch(loadTopicAt(topicId, targetSequence));
      moveTo(targetSequence);
    },
    {
      hasErrorToast: true,
      errorTexts: { network_error: "That message isn't saved on your phone. Try again when you're online." },
    },
  );
  const showLatest = () => moveTo(undefined);
  useImperativeHandle(ref, () => ({ showLatest }));

  if (!hasRows) {
    return loader.isError ? <LoadFailure error={loader.error} onRetry={loader.load} /> : <ListSkeleton />;
  }
  return (
    <RowActionsProvider composerRef={composerRef} onShowMessage={showMessage.run}>
      <MessageList
        key={`${anchor.jumpCount}/${isCached}`}
        ref={listRef}
        topicId={topicId}
        anchorSequence={isCached ? anchor.sequence : undefined}
        highlightedSequence={highlightedSequence}
        pendingLoader={isCached ? undefined : loader}
        onShowLatest={showLatest}
        onDrag={() => setHighlightedSequence(undefined)}
        onBacklog={reopenAt}
      />
    </RowActionsProvider>
  );
}
