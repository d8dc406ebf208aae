import type { Message, MessageKind } from '../../api/api.gen';

export const MESSAGE_KIND_LABELS: Record<MessageKind, string> = {
  text: 'Message',
  image: 'Photo',
  video: 'Video',
  voice: 'Voice message',
  file: 'File',
};

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** "Priya: Ours is in." or "Jonas sent a photo". Without `senderName`: "Ours is in." or "Sent a photo". */
export function formatMessagePreview({ deletedAt, body, kind, attachment }: Message, senderName?: string): string {
  if (deletedAt) return 'Message deleted';
  if (body) return senderName ? `${senderName}: ${collapseWhitespace(body)}` : collapseWhitespace(body);
  const content = kind === 'file' && attachment ? attachment.fileName : `a ${MESSAGE_KIND_LABELS[kind].toLowerCase()}`;
  return senderName ? `${senderName} sent ${content}` : `Sent ${content}`;
}
