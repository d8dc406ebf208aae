import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { Message } from '../../api/api.gen';
import { selectIsOnline } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { useCurrentMember } from '../common/account';
import { useIsOnScreen } from '../common/useIsOnScreen';
import { topicRead } from '../workspaces/readMarkers';
import { selectFirstUnreadSequence } from '../workspaces/unread';

const MIN_BACKLOG_COUNT = 3;

/** Advances the read marker to `visibleSequence` while the topic is in front of the member. */
export function useReadMarker(topicId: string, visibleSequence: number | undefined): void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (isOnScreen && visibleSequence !== undefined) dispatch(topicRead({ topicId, sequence: visibleSequence }));
  }, [dispatch, topicId, isOnScreen, visibleSequence]);
}

/**
 * Returns the sequence that the "New" divider precedes. It stays while the member reads, and a message that arrives
 * before their eyes gets none.
 */
export function useDividerSequence(topicId: string, isAtLatest: boolean): number | undefined {
  const firstUnreadSequence = useAppSelector((state) => selectFirstUnreadSequence(state, topicId));
  const isLive = useAppSelector(selectIsOnline);
  const isFollowing = useIsOnScreen() && isLive && isAtLatest;
  const [dividerSequence, setDividerSequence] = useState(firstUnreadSequence);
  if (dividerSequence === undefined && firstUnreadSequence !== undefined && !isFollowing) {
    setDividerSequence(firstUnreadSequence);
  }
  return dividerSequence;
}

/** Reports the first of several messages from others that arrive at once, as in a catch-up, before they are painted. */
export function useBacklogEffect(messages: Message[], onBacklog: (sequence: number) => unknown): void {
  const memberId = useCurrentMember().id;
  const previousMessages = useRef(messages);
  const reportBacklog = useEffectEvent(onBacklog);
  useLayoutEffect(() => {
    // An ack can overtake a catch-up, so own messages do not count as the previous end.
    const isFromOthers = ({ senderId }: Message) => senderId !== memberId;
    const previous = previousMessages.current;
    const previousSequence = (previous.findLast(isFromOthers) ?? previous[0])?.sequence ?? 0;
    previousMessages.current = messages;
    const backlog = messages.filter((message) => message.sequence > previousSequence && isFromOthers(message));
    if (backlog[0] && backlog.length >= MIN_BACKLOG_COUNT) reportBacklog(backlog[0].sequence);
  }, [messages, memberId]);
}
