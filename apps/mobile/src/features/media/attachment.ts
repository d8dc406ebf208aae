import type { Attachment, Message } from '../../api/api.gen';
import type { LocalAttachment } from '../../sync/outboxSlice';

/** An attachment on the server, or one that is still on the phone. Either way its `id` goes into the request. */
export type AnyAttachment = Attachment | LocalAttachment;

/** Who posted a photo or video, when, where and with which text. */
export interface MediaPost {
  senderId: string;
  createdAt: string;
  locationId?: string;
  caption?: string;
}

/** The viewer shows `post` under the picture. */
export type ViewerAttachment = AnyAttachment & { post?: MediaPost };

export const MAX_ATTACHMENT_COUNT = 10;

export function isLocalAttachment(attachment: AnyAttachment): attachment is LocalAttachment {
  return 'isLocal' in attachment;
}

export function isPhotoOrVideo({ kind }: AnyAttachment | Message): boolean {
  return kind === 'image' || kind === 'video';
}

export function hasThumbnail(attachment: AnyAttachment): boolean {
  return isLocalAttachment(attachment)
    ? attachment.kind === 'image' || attachment.posterId !== undefined
    : attachment.hasThumbnail;
}

export function getAspectRatio({ width = 4, height = 3 }: AnyAttachment): number {
  return width / height;
}
