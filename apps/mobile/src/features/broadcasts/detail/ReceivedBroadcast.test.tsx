import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDirective, buildReceipt, renderAsRecipient, SENT_AT } from '../../../../test/broadcasts';
import { ErrorResponse } from '../../../../test/fakes/server';

const READ_ROUTE = 'PUT /broadcasts/:id/read';
const ACKNOWLEDGE_ROUTE = 'POST /broadcasts/:id/acknowledge';

async function acknowledgeOffline() {
  const app = await renderAsRecipient();
  const homeCard = await screen.findByRole('button', { name: 'Directives, 1 waiting' });
  await app.setOnline(false);
  await fireEvent.press(homeCard);
  await fireEvent.press(await screen.findByRole('button', { name: 'Acknowledge' }));
  await screen.findByText('Sending…');
  return app;
}

test('opening an announcement records one read', async () => {
  const { server, navigate } = await renderAsRecipient(buildDirective({ isDirective: false }));

  await navigate('BroadcastDetail', { broadcastId: 'broadcast-1' });

  await waitFor(() => expect(server.listRequests(READ_ROUTE)).toHaveLength(1));
});

test('an offline acknowledgement is sent once on reconnection', async () => {
  const { server, setOnline } = await acknowledgeOffline();

  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getByText('You acknowledged this')).toBeVisible();
  expect(server.listRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
});

test('an offline acknowledgement leaves the badge at once', async () => {
  await acknowledgeOffline();

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Broadcasts' })).toBeVisible();
});

test('a refused acknowledgement is shown as not acknowledged, with the reason', async () => {
  const { server, setOnline } = await acknowledgeOffline();
  server.on(ACKNOWLEDGE_ROUTE, new ErrorResponse(403, 'trial_expired'));

  await setOnline(true);

  expect(await screen.findByText('Not acknowledged yet')).toBeVisible();
  expect(screen.getByText(/The free trial has ended/)).toBeVisible();
});

test('a replayed broadcast event keeps the receipt', async () => {
  const receipt = buildReceipt({ readAt: SENT_AT, acknowledgedAt: SENT_AT, version: 3 });
  const { navigate, emitEvent } = await renderAsRecipient(buildDirective({ receipt }));
  await navigate('BroadcastDetail', { broadcastId: 'broadcast-1' });
  await screen.findByText('You acknowledged this');

  await emitEvent('broadcast.new', buildDirective({ body: 'Replayed' }));

  await screen.findByText('Replayed');
  expect(screen.getByText('You acknowledged this')).toBeVisible();
});

test('a retraction removes the content from an open directive', async () => {
  const { navigate, emitEvent } = await renderAsRecipient();
  await navigate('BroadcastDetail', { broadcastId: 'broadcast-1' });
  await screen.findByText('Follow the planogram.');

  await emitEvent('broadcast.retracted', buildDirective({ title: '', body: '', retractedAt: SENT_AT, version: 2 }));

  expect(await screen.findByText(/Maya Okafor withdrew this directive/)).toBeVisible();
  expect(screen.queryByText('Follow the planogram.')).toBeNull();
});
