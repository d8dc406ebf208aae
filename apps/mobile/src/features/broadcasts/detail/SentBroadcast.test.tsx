import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDirective, buildReceipt, buildStats, SENT_AT } from '../../../../test/broadcasts';
import { buildLocation, buildMember } from '../../../../test/builders';
import { FakeServer } from '../../../../test/fakes/server';
import { renderApp } from '../../../../test/renderApp';

const RECEIPTS_ROUTE = 'GET /broadcasts/:id/receipts';

function buildAcknowledgement(receipt, stats) {
  return { receipt: { ...receipt, readAt: SENT_AT, acknowledgedAt: SENT_AT, version: 2 }, status: 'completed', stats };
}

/** Opens a directive whose pending list starts with Jonas Lind of Riverside. */
async function openSentDirective({ recipientCount = 2, nextCursor = undefined } = {}) {
  const server = new FakeServer();
  server.member.role = 'manager';
  server.locations = [buildLocation({ name: 'Riverside' })];
  server.members = [buildMember({ displayName: 'Jonas Lind', locationId: server.locations[0].id })];
  const directive = buildDirective({ senderId: server.member.id, stats: buildStats(recipientCount) });
  const receipt = buildReceipt({ memberId: server.members[0].id });
  server.on('GET /broadcasts/:id', directive);
  server.on(RECEIPTS_ROUTE, ({ query }) =>
    query.status === 'pending' && !query.q && !query.cursor ? { items: [receipt], nextCursor } : { items: [] },
  );
  const app = await renderApp({ server });
  await app.navigate('BroadcastDetail', { broadcastId: directive.id });
  await screen.findByText('Riverside');
  return { ...app, directive, receipt };
}

test('2,000 acknowledgements in a burst leave exact totals without a request', async () => {
  const { server, receipt } = await openSentDirective({ recipientCount: 2000 });
  const requestCount = server.requests.length;

  await act(async () => {
    for (let count = 1; count <= 2000; count++) {
      server.emitEvent(
        'receipt.updated',
        buildAcknowledgement(count === 1 ? receipt : buildReceipt(), buildStats(2000, count)),
      );
    }
  });

  expect(await screen.findByLabelText('2,000 acknowledged')).toBeVisible();
  expect(screen.getByText('Everyone has acknowledged this.')).toBeVisible();
  expect(server.requests).toHaveLength(requestCount);
});

test('a pending recipient is marked as soon as they read', async () => {
  const { emitEvent, receipt } = await openSentDirective();

  await emitEvent('receipt.updated', {
    receipt: { ...receipt, readAt: SENT_AT, version: 2 },
    status: 'pending',
    stats: { ...buildStats(2), readCount: 1, version: 2 },
  });

  await screen.findByLabelText('1 read');
  expect(screen.getByText('Jonas Lind')).toBeVisible();
  expect(screen.queryByText('Not opened')).toBeNull();
});

test('an acknowledgement joins the open list of those who acknowledged', async () => {
  const { emitEvent, receipt } = await openSentDirective();
  await fireEvent.press(screen.getByRole('tab', { name: 'Acknowledged 0' }));
  await screen.findByText('Nobody has acknowledged this yet.');

  await emitEvent('receipt.updated', buildAcknowledgement(receipt, buildStats(2, 1)));

  expect(await screen.findByText('Jonas Lind')).toBeVisible();
});

test('the next page loads when everyone on the first has acknowledged', async () => {
  const { server, emitEvent, receipt } = await openSentDirective({ nextCursor: 'page-2' });

  await emitEvent('receipt.updated', buildAcknowledgement(receipt, buildStats(2, 1)));

  await screen.findByLabelText('1 acknowledged');
  await waitFor(() => expect(server.listRequests(RECEIPTS_ROUTE).at(-1).query.cursor).toBe('page-2'));
});

test('a search asks the server for the term', async () => {
  const { server } = await openSentDirective();

  await fireEvent.press(screen.getByRole('button', { name: 'Search recipients' }));
  await fireEvent.changeText(await screen.findByLabelText('Name or location'), ' airport ');

  expect(await screen.findByText('No matches')).toBeVisible();
  expect(server.listRequests(RECEIPTS_ROUTE).at(-1).query).toEqual({ status: 'pending', q: 'airport' });
});

test('a reminder replaces its button until the next one is allowed', async () => {
  const { server } = await openSentDirective();
  const nextReminderAt = new Date(Date.now() + 60 * 60 * 1000).toISOString();
  server.on('POST /broadcasts/:id/remind', { ...buildStats(2), nextReminderAt, version: 2 });

  await fireEvent.press(screen.getByRole('button', { name: 'Remind 2 people' }));

  expect(await screen.findByText(/You can send another at/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Remind/ })).toBeNull();
});

test('a confirmed withdrawal retracts the broadcast', async () => {
  const { server, directive } = await openSentDirective();
  server.on('DELETE /broadcasts/:id', { ...directive, title: '', body: '', retractedAt: SENT_AT, version: 2 });

  await fireEvent.press(screen.getByRole('button', { name: 'More options' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Withdraw broadcast' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));

  expect(await screen.findByRole('heading', { name: 'Withdrawn' })).toBeVisible();
});
