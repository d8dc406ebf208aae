import { randomUUID } from 'node:crypto';

import { buildDirective, buildReceipt, SENT_AT } from './broadcasts';
import { buildLocation, buildMember, buildPhoto, buildWorkspace } from './builders';
import { FakeServer } from './fakes/server';
import { getTimestampIn } from './orgBuilders';
import { renderApp } from './renderApp';

export function buildEntry(overrides = {}) {
  const content = { kind: 'photos', attempt: 1, memberId: 'colleague-1', note: '', attachments: [buildPhoto()] };
  return { id: randomUUID(), ...content, createdAt: SENT_AT, ...overrides };
}

export function buildResponse(locationId, overrides = {}) {
  const state = { status: 'read', attempt: 1, entries: [], version: 1 };
  return { id: `response-${locationId}`, photoRequestId: 'request-1', locationId, ...state, ...overrides };
}

export function buildSubmittedResponse(locationId, overrides = {}) {
  return buildResponse(locationId, { status: 'submitted', entries: [buildEntry()], version: 2, ...overrides });
}

function buildRequest(overrides) {
  const { id: broadcastId, senderId, title, body, createdAt } = buildDirective();
  const content = { title, body, attachments: [buildPhoto()], dueAt: getTimestampIn(86_400_000) };
  return { id: 'request-1', broadcastId, senderId, ...content, createdAt, version: 1, ...overrides };
}

/** Serves Airport, Downtown and Riverside. Priya Raman works at Downtown. */
export function createChainServer(member) {
  const server = new FakeServer();
  server.member = buildMember(member);
  server.members = [buildMember({ id: 'colleague-1', displayName: 'Priya Raman', locationId: 'downtown' })];
  server.locations = ['Airport', 'Downtown', 'Riverside'].map((name) =>
    buildLocation({ id: name.toLowerCase(), name }),
  );
  return server;
}

/** Signs in a member at Downtown who has acknowledged a directive whose photo request is open. */
export function renderAsRespondent(orgFields = {}) {
  const server = createChainServer({ locationId: 'downtown' });
  const request = buildRequest({ response: buildResponse('downtown') });
  const receipt = buildReceipt({ readAt: SENT_AT, acknowledgedAt: SENT_AT });
  const directive = buildDirective({ photoRequestId: request.id, receipt });
  Object.assign(server.org, orgFields);
  server.badges = { photoRequests: 1 };
  server.on('GET /workspaces', { items: [buildWorkspace()] });
  server.on('GET /broadcasts', ({ query }) => ({ items: query.filter === 'all' ? [directive] : [] }));
  server.on('GET /photo-requests', { items: [request] });
  server.on('GET /photo-requests/:id', request);
  server.on('POST /photo-responses/:id/answers', buildSubmittedResponse('downtown'));
  return renderApp({ server });
}

/** Opens the board of `responses` as its sender. */
export async function renderBoard(responses, requestFields = {}) {
  const server = createChainServer({ id: 'manager-1', role: 'manager' });
  const progress = { locationCount: responses.length, submittedCount: 0, approvedCount: 0 };
  server.on('GET /photo-requests/:id', buildRequest({ progress, ...requestFields }));
  server.on('GET /photo-requests/:id/board', { items: responses });
  const app = await renderApp({ server });
  await app.navigate('PhotoRequest', { photoRequestId: 'request-1' });
  return app;
}
