import { randomUUID } from 'node:crypto';

import { FakeServer } from './fakes/server';
import { renderApp } from './renderApp';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function getTimestampIn(durationMs: number) {
  return new Date(Date.now() + durationMs).toISOString();
}

export function buildTeam(overrides = {}) {
  return { id: randomUUID(), name: 'East', version: 1, ...overrides };
}

export function buildInvite(overrides = {}) {
  return {
    id: randomUUID(),
    code: 'ABCD2345',
    role: 'member',
    maxUses: 1,
    useCount: 0,
    teamIds: [],
    workspaceIds: [],
    createdBy: randomUUID(),
    createdAt: getTimestampIn(0),
    expiresAt: getTimestampIn(7 * DAY_MS),
    ...overrides,
  };
}

/** Mounts the app for an admin. `fields` are assigned to the FakeServer, and `routes` are added to it. */
export function renderAdminApp({ routes = {}, ...fields } = {}) {
  const server = Object.assign(new FakeServer(), fields);
  server.member.role = 'admin';
  for (const [route, handler] of Object.entries(routes)) server.on(route, handler);
  return renderApp({ server });
}
