import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { ListCell } from '../../ui/ListCell';
import { EmptyState } from '../../ui/EmptyState';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { selectTopic } from '../workspaces/lookups';
import { getMessageWindow, loadPage } from './history';
import { HistoryEdge } from './HistoryEdge';
import { LatestButton } from './LatestButton';
import { MessageRow } from './MessageRow';
import { selectTopicMessages } from './messagesSlice';
import { selectPendingDeletions, selectPendingMessages } from './outboxOperations';
import { buildRows, type Row } from './rows';
import { useLoader, type Loader } from './useLoader';
import { useBacklogEffect, useDividerSequence, useReadMarker } from './useReadState';
import { useScrollSettling, useViewport } from './useViewport';

const KEEP_POSITION = { startRenderingFromBottom: true };
const FOLLOW_LATEST = { ...KEEP_POSITION, autoscrollToBottomThreshold: 0.1, animateAutoScrollToBottom: false };

export interface MessageListHandle {
  /** Scrolls to a message, or to the latest without `sequence`. Returns false when that is outside the rows. */
  scrollTo(sequence: number | undefined): boolean;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  topicId: string;
  /** The cached message that the list starts at. The latest when undefined. */
  anchorSequence: number | undefined;
  highlightedSequence: number | undefined;
  /** Set while the messages that the topic should open at are not loaded. */
  pendingLoader: Loader | undefined;
  onShowLatest: () => void;
  onDrag: () => void;
  /** Gets the first of several messages that arrived at once while the list followed the latest. */
  onBacklog: (sequence: number) => void;
}

const getRowId = (row: Row) => row.id;
const getRowType = (row: Row) => row.attachment?.kind ?? 'text';

export function MessageList({
  ref,
  topicId,
  anchorSequence,
  highlightedSequence,
  pendingLoader,
  onShowLatest,
  onDrag,
  onBacklog,
}: MessageListProps) {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<Row>>(null);
  const animated = !useReducedMotion();
  const memberId = useCurrentMember().id;
  const topicMessages = useAppSelector((state) => selectTopicMessages(state, topicId));
  const isConversation = useAppSelector((state) => selectTopic(state, topicId)?.participantIds !== undefined);
  const allSends = useAppSelector(selectPendingMessages);
  const deletions = useAppSelector(selectPendingDeletions);

  const [liveSequence] = useState(topicMessages.at(-1)?.sequence ?? 0);
  const { messages, hasOlder, hasNewer } = useMemo(
    () => getMessageWindow(topicMessages, anchorSequence ?? liveSequence, liveSequence),
    [topicMessages, anchorSequence, liveSequence],
  );
  const olderLoader = useLoader(() => dispatch(loadPage(topicId, { before: messages[0]?.sequence })));
  const newerLoader = useLoader(() => dispatch(loadPage(topicId, { after: messages.at(-1)?.sequence })));

  const { isSettled, markScrolling } = useScrollSettling();
  const { listProps, keepEndVisible, isAtEnd, lastVisibleSequence } = useViewport(listRef, messages);
  const isAtLatest = isAtEnd && !hasNewer;
  useReadMarker(topicId, pendingLoader ? undefined : lastVisibleSequence);
  useBacklogEffect(topicMessages, (sequence) => isAtLatest && onBacklog(sequence));
  const firstUnreadSequence = useDividerSequence(topicId, isAtLatest);

  const rows = useMemo(() => {
    const sends = hasNewer ? [] : allSends.filter(({ payload }) => payload.topicId === topicId);
    return buildRows({ messages, sends, deletions, memberId, firstUnreadSequence });
  }, [messages, hasNewer, allSends, deletions, topicId, memberId, firstUnreadSequence]);
  const findRowIndex = (sequence: number) => rows.findIndex((row) => row.message?.sequence === sequence);
  const anchorIndex = findRowIndex(anchorSequence ?? Infinity);

  // FlashList renders every cell again when this function changes.
  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <MessageRow
        row={item}
        isHighlighted={highlightedSequence !== undefined && item.message?.sequence === highlightedSequence}
      />
    ),
    [highlightedSequence],
  );

  useImperativeHandle(ref, () => ({
    scrollTo(sequence) {
      if (sequence === undefined ? hasNewer : findRowIndex(sequence) < 0) return false;
      markScrolling();
      if (sequence === undefined) listRef.current?.scrollToEnd({ animated });
      else void listRef.current?.scrollToIndex({ index: findRowIndex(sequence), viewPosition: 0.3, animated });
      return true;
    },
  }));

  if (rows.length === 0 && !pendingLoader) {
    return (
      <EmptyState
        icon={MessageSquare}
        title="No messages yet"
        text={
          isConversation
            ? 'Only the two of you can read this conversation.'
            : 'Everyone in this workspace sees what is posted here.'
        }
      />
    );
  }
  return (
    <View onLayout={keepEndVisible} style={styles.list}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={anchorIndex < 0 ? undefined : anchorIndex}
        maintainVisibleContentPosition={hasNewer ? KEEP_POSITION : FOLLOW_LATEST}
        {...listProps}
        onStartReached={hasOlder && isSettled ? olderLoader.load : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? newerLoader.load : undefined}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <HistoryEdge direction="older" loader={pendingLoader ?? (hasOlder ? olderLoader : undefined)} />
        }
        ListFooterComponent={
          hasNewer ? <HistoryEdge direction="newer" loader={newerLoader} /> : <View style={styles.footer} />
        }
        onScrollBeginDrag={onDrag}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtLatest && <LatestButton topicId={topicId} onPress={onShowLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, footer: { height: spacing.sm } });
