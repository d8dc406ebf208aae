import { randomUUID } from 'node:crypto';

import { buildMember, buildWorkspace } from './builders';
import { FakeServer } from './fakes/server';
import { renderApp } from './renderApp';

export const SENT_AT = '2027-01-04T08:00:00Z';

export function buildDirective(overrides = {}) {
  const content = { title: 'Winter window', body: 'Follow the planogram.', attachmentIds: [], attachments: [] };
  const audience = { audience: 'all', teamIds: [] };
  return {
    id: 'broadcast-1',
    senderId: 'manager-1',
    ...content,
    ...audience,
    isDirective: true,
    createdAt: SENT_AT,
    version: 1,
    ...overrides,
  };
}

export function buildReceipt(overrides = {}) {
  return { id: randomUUID(), broadcastId: 'broadcast-1', memberId: randomUUID(), version: 1, ...overrides };
}

export function buildStats(recipientCount, acknowledgedCount = 0) {
  const counts = {
    recipientCount,
    readCount: acknowledgedCount,
    acknowledgedCount,
    pendingCount: recipientCount - acknowledgedCount,
  };
  return { id: 'broadcast-1', ...counts, version: 1 + acknowledgedCount };
}

/** Signs in a member who has received `broadcast` from Maya Okafor. */
export function renderAsRecipient(broadcast = buildDirective()) {
  const server = new FakeServer();
  server.members = [buildMember({ id: 'manager-1', role: 'manager' })];
  server.on('GET /workspaces', { items: [buildWorkspace()] });
  server.badges = { broadcasts: 1 };
  server.on('GET /broadcasts', ({ query }) => ({
    items: query.filter === 'all' || broadcast.isDirective ? [broadcast] : [],
  }));
  server.on('GET /broadcasts/:id', broadcast);
  server.on('PUT /broadcasts/:id/read', buildReceipt({ readAt: SENT_AT, version: 2 }));
  server.on('POST /broadcasts/:id/acknowledge', buildReceipt({ readAt: SENT_AT, acknowledgedAt: SENT_AT, version: 3 }));
  return renderApp({ server });
}
