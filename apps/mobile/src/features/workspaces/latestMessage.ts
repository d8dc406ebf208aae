import type { Message } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';

/** Removes the excerpt of a deleted message from a reply to it. */
export function omitDeletedQuote(message: Message, deletedIds: Set<string>): Message {
  if (!message.quote || message.quote.deleted || !deletedIds.has(message.quote.id)) return message;
  const { id, sequence, senderId, kind } = message.quote;
  return { ...message, quote: { id, sequence, senderId, kind, deleted: true } };
}

/** Returns the message that the row of a topic or a workspace shows once `incoming` is known. */
export function pickLatestMessage(cached: Message | undefined, incoming: Message | undefined): Message | undefined {
  if (!cached || !incoming) return cached ?? incoming;
  // At an equal version the cached object stays, so the row does not render again.
  if (cached.id === incoming.id) return pickNewer(incoming, cached);
  const isLater =
    cached.topicId === incoming.topicId
      ? incoming.sequence > cached.sequence
      : Date.parse(incoming.createdAt) >= Date.parse(cached.createdAt);
  if (isLater) return incoming;
  return incoming.deletedAt ? omitDeletedQuote(cached, new Set([incoming.id])) : cached;
}
