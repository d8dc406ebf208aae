import { randomUUID } from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;

export function buildOrg(overrides = {}) {
  const trialEndsAt = new Date(Date.now() + 30 * DAY_MS).toISOString();
  return {
    id: 'org-1',
    name: 'Test org',
    status: 'trial',
    currency: 'EUR',
    trialEndsAt,
    createdAt: new Date().toISOString(),
    version: 1,
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  return {
    id: randomUUID(),
    orgId: 'org-1',
    userId: randomUUID(),
    displayName: 'Maya Okafor',
    role: 'member',
    teamIds: [],
    active: true,
    version: 1,
    ...overrides,
  };
}

export function buildLocation(overrides = {}) {
  return { id: randomUUID(), name: 'Downtown', channel: 'retail', version: 1, ...overrides };
}

export function buildPhoto(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'image',
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    bytes: 100,
    width: 400,
    height: 300,
    hasThumbnail: true,
    ...overrides,
  };
}

export function buildWorkspace(overrides = {}) {
  return {
    id: 'workspace-1',
    name: 'Stores',
    createdBy: randomUUID(),
    createdAt: new Date().toISOString(),
    memberCount: 2,
    version: 1,
    ...overrides,
  };
}

export function buildTopic(overrides = {}) {
  const lastMessageAt = new Date().toISOString();
  return {
    id: 'topic-1',
    workspaceId: 'workspace-1',
    title: 'Window displays',
    archived: false,
    createdBy: randomUUID(),
    lastMessageAt,
    version: 1,
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  const id = overrides.clientId ?? overrides.id ?? randomUUID();
  const createdAt = new Date().toISOString();
  return {
    id,
    clientId: id,
    workspaceId: 'workspace-1',
    topicId: 'topic-1',
    sequence: 1,
    senderId: randomUUID(),
    kind: 'text',
    body: 'Hello',
    createdAt,
    version: 1,
    ...overrides,
  };
}
