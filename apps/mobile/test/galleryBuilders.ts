import { randomUUID } from 'node:crypto';

import type { GalleryItem } from '../src/api/api.gen';
import { buildPhoto } from './builders';

export function buildGalleryItem(overrides: Partial<GalleryItem> = {}): GalleryItem {
  return {
    source: 'message',
    sourceId: randomUUID(),
    senderId: randomUUID(),
    createdAt: new Date(Date.now() - 1000).toISOString(),
    attachment: buildPhoto(),
    workspaceId: 'workspace-1',
    topicId: 'topic-1',
    sequence: 1,
    ...overrides,
  };
}
