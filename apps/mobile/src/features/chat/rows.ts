import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Mention, Message } from '../../api/api.gen';
import type { OutboxItem } from '../../sync/outboxSlice';
import type { AnyAttachment } from '../media/attachment';
import type { DeleteMessagePayload, SendMessagePayload } from './outboxOperations';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

interface RowBase {
  id: string;
  topicId: string;
  senderId: string;
  createdAt: string;
  body?: string;
  mentions?: Mention[];
  attachment?: AnyAttachment;
  locationId?: string;
  replyTo?: string;
}

type RowContent =
  /** `item` is a deletion that failed. */
  | (RowBase & { state: 'sent'; message: Message; item?: OutboxItem })
  /** `item` is the deletion while it is queued. */
  | (RowBase & { state: 'deleted'; message: Message; item?: OutboxItem })
  /** `item` is the send, queued or failed. */
  | (RowBase & { state: 'unsent'; message?: undefined; item: OutboxItem });

/** Flat, so that a shallow comparison tells whether a row changed. */
export type Row = RowContent & {
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isFirstUnread: boolean;
};

interface RowSources {
  messages: Message[];
  sends: OutboxItem<SendMessagePayload>[];
  deletions: OutboxItem<DeleteMessagePayload>[];
  memberId: string;
  firstUnreadSequence: number | undefined;
}

function convertMessage(message: Message, deletion: OutboxItem | undefined): RowContent {
  const { id, topicId, senderId, createdAt, body, mentions, attachment, locationId, replyTo } = message;
  const base = { id, topicId, senderId, createdAt, message, item: deletion };
  const isDeleted = message.deletedAt !== undefined || (deletion !== undefined && !deletion.failureCode);
  return isDeleted
    ? { ...base, state: 'deleted' }
    : { ...base, state: 'sent', body, mentions, attachment, locationId, replyTo };
}

function convertSend(item: OutboxItem<SendMessagePayload>, senderId: string): RowContent {
  const {
    clientId: id,
    createdAt,
    attachments: [attachment],
  } = item;
  const { topicId, body, mentions, locationId, replyTo } = item.payload;
  return { state: 'unsent', item, id, topicId, senderId, createdAt, body, mentions, attachment, locationId, replyTo };
}

function buildRow(content: RowContent, previous: RowContent | undefined, isFirstUnread: boolean): Row {
  if (!previous) return { ...content, isFirstUnread, isFirstOfDay: true, isFirstOfGroup: true };
  const isFirstOfDay = differenceInCalendarDays(content.createdAt, previous.createdAt) > 0;
  const isAfterPause = Date.parse(content.createdAt) - Date.parse(previous.createdAt) > GROUP_INTERVAL_MS;
  const isFirstOfGroup = isFirstOfDay || isFirstUnread || isAfterPause || content.senderId !== previous.senderId;
  return { ...content, isFirstUnread, isFirstOfDay, isFirstOfGroup };
}

type RowSource = Message | OutboxItem;

const rowsBySource = new WeakMap<RowSource, { row: Row; previousSource: RowSource | undefined }>();

const getSource = (content: RowContent): RowSource => (content.state === 'unsent' ? content.item : content.message);

/** Memoizes buildRow, so that a change repeats the date arithmetic and the list's render only for the changed rows. */
function getRow(content: RowContent, previous: RowContent | undefined, isFirstUnread: boolean): Row {
  const previousSource = previous && getSource(previous);
  const cached = rowsBySource.get(getSource(content));
  const hasSameInputs =
    cached &&
    cached.previousSource === previousSource &&
    cached.row.item === content.item &&
    cached.row.isFirstUnread === isFirstUnread;
  if (hasSameInputs) return cached.row;
  const row = buildRow(content, previous, isFirstUnread);
  rowsBySource.set(getSource(content), { row, previousSource });
  return row;
}

/** Returns the stored messages followed by the unsent ones, with their separators and grouping. */
export function buildRows({ messages, sends, deletions, memberId, firstUnreadSequence = Infinity }: RowSources): Row[] {
  const storedIds = new Set(sends.length > 0 ? messages.map(({ id }) => id) : []);
  const contents = [
    ...messages.map((message) =>
      convertMessage(
        message,
        deletions.find(({ payload }) => payload.messageId === message.id),
      ),
    ),
    // A message whose ack was lost arrives as an event while it is still in the outbox.
    ...sends.filter((item) => !storedIds.has(item.clientId)).map((item) => convertSend(item, memberId)),
  ];
  const firstUnread = messages.find(
    ({ sequence, senderId }) => sequence >= firstUnreadSequence && senderId !== memberId,
  );

  return contents.map((content, index) => getRow(content, contents[index - 1], content.id === firstUnread?.id));
}
