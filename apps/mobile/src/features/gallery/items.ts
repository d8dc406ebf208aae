import type { Broadcast, GalleryItem, GalleryPage, Message, PhotoRequestResponse } from '../../api/api.gen';
import type { Directory } from '../org/directory';
import type { GalleryQuery } from './galleryApi';

const MEDIA_KINDS = ['image', 'video'];

export function getItemId(item: GalleryItem): string {
  return `${item.sourceId}:${item.attachment.id}`;
}

/** Joins loaded pages. An item that an event added and a later page repeats appears once. */
export function flattenItems(pages: GalleryPage[]): GalleryItem[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [getItemId(item), item])).values()];
}

/** Returns the item that GET /gallery lists for a message, if any. */
export function listMessageItems(message: Message): GalleryItem[] {
  const { id, kind, senderId, createdAt, attachment, body, locationId, workspaceId, topicId, sequence } = message;
  if (!attachment || !MEDIA_KINDS.includes(kind)) return [];
  return [
    {
      source: 'message',
      sourceId: id,
      senderId,
      createdAt,
      attachment,
      caption: body,
      locationId,
      workspaceId,
      topicId,
      sequence,
    },
  ];
}

/** Returns the items that GET /gallery lists for a broadcast. */
export function listBroadcastItems({ id, senderId, createdAt, title, attachments }: Broadcast): GalleryItem[] {
  return attachments
    .filter((attachment) => MEDIA_KINDS.includes(attachment.kind))
    .map((attachment) => ({ source: 'broadcast', sourceId: id, senderId, createdAt, attachment, caption: title }));
}

/** Returns the items that GET /gallery lists for a location's answers to a photo request. */
export function listAnswerItems({ photoRequestId, locationId, entries }: PhotoRequestResponse): GalleryItem[] {
  return entries.flatMap(({ id, memberId, createdAt, note, attachments }) =>
    attachments.map((attachment) => ({
      source: 'photo_request',
      sourceId: id,
      senderId: memberId,
      createdAt,
      attachment,
      caption: note || undefined,
      locationId,
      photoRequestId,
    })),
  );
}

// The server orders by microsecond, which Date would round, and omits trailing zeros, which are restored here.
function getSortKey({ createdAt, sourceId }: GalleryItem): string {
  const [seconds, fraction = ''] = createdAt.replace('Z', '').split('.');
  return `${seconds}.${fraction.padEnd(6, '0')} ${sourceId}`;
}

/** Whether `a` precedes `b` in the server's order, newest first. The items of one record are equal. */
export function isNewer(a: GalleryItem, b: GalleryItem): boolean {
  return getSortKey(a) > getSortKey(b);
}

export function matchesQuery(item: GalleryItem, query: GalleryQuery, locations: Directory['locations']): boolean {
  const createdAt = Date.parse(item.createdAt);
  return (
    (!query.locationId || query.locationId === item.locationId) &&
    (!query.channel || query.channel === locations[item.locationId ?? '']?.channel) &&
    (!query.workspaceId || query.workspaceId === item.workspaceId) &&
    (!query.from || createdAt >= Date.parse(query.from)) &&
    (!query.to || createdAt < Date.parse(query.to))
  );
}
