import { api, type Message } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import type { AppState, AppThunk } from '../../sync/types';
import { emptyTopicLoaded, messagesReceived, selectTopicMessages } from './messagesSlice';

const PAGE_SIZE = 50;

export type PageAnchor = { before?: number; after?: number; around?: number };

function countWithdrawals({ connection: { eventCounts } }: AppState): number {
  return (eventCounts['message.deleted'] ?? 0) + (eventCounts['access.changed'] ?? 0);
}

/** Loads one page. A page that was in flight during a deletion or a loss of access is fetched again. */
export function loadPage(topicId: string, anchor: PageAnchor): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const withdrawalCount = countWithdrawals(getState());
    const updateCount = getState().connection.eventCounts['message.updated'];
    const wasCached = topicId in getState().messages;
    const page = await dispatch(callEndpoint(api.endpoints.listMessages, { id: topicId, limit: PAGE_SIZE, ...anchor }));
    if (countWithdrawals(getState()) !== withdrawalCount) return dispatch(loadPage(topicId, anchor));
    dispatch(page.items.length > 0 ? messagesReceived(page.items) : emptyTopicLoaded(topicId));
    // Updates are dropped while a topic has no entry, so its first page may predate one.
    if (!wasCached && getState().connection.eventCounts['message.updated'] !== updateCount)
      await dispatch(loadPage(topicId, anchor));
  };
}

/** Loads what is missing to show a topic at `sequence`, or at its latest message when that is undefined. */
export function loadTopicAt(topicId: string, sequence: number | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSequenceCached = () =>
      selectTopicMessages(getState(), topicId).some((message) => message.sequence === sequence);
    const hasFullPage = selectTopicMessages(getState(), topicId).length >= PAGE_SIZE;
    if (!hasFullPage && !isSequenceCached()) await dispatch(loadPage(topicId, {}));
    if (sequence !== undefined && !isSequenceCached()) await dispatch(loadPage(topicId, { around: sequence }));
  };
}

export interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/**
 * Returns the messages that connect to `anchorSequence` without a gap. A gap above `liveSequence` does not count,
 * because events are about to fill it: the ack of an own message can overtake them.
 */
export function getMessageWindow(messages: Message[], anchorSequence: number, liveSequence: number): MessageWindow {
  function isConnectedToNext(index: number): boolean {
    const [message, next] = [messages[index], messages[index + 1]];
    if (!message || !next) return false;
    return next.sequence === message.sequence + 1 || message.sequence >= liveSequence;
  }
  let first = Math.max(
    messages.findLastIndex(({ sequence }) => sequence <= anchorSequence),
    0,
  );
  let last = first;
  while (isConnectedToNext(first - 1)) first--;
  while (isConnectedToNext(last)) last++;
  return {
    messages: messages.slice(first, last + 1),
    hasOlder: (messages[first]?.sequence ?? 1) > 1,
    hasNewer: last < messages.length - 1,
  };
}
