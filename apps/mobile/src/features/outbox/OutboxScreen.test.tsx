import { screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat, typeAndSend } from '../../../test/chat';
import { ErrorResponse } from '../../../test/fakes/server';
import { pressControl } from '../../../test/press';

test('the offline banner opens the list of what is waiting', async () => {
  const { setOnline } = await openChat();
  await setOnline(false);
  await typeAndSend('Van at nine');

  await pressControl(/1 message will send later/);

  expect(await screen.findByText('Message in Window displays')).toBeVisible();
  expect(screen.getByText('Van at nine')).toBeVisible();
});

test('failed items show their reason and can be retried together', async () => {
  const server = new FakeChatServer();
  server.on('POST /topics/:id/messages', new ErrorResponse(409, 'topic_archived'));
  await openChat(server);
  await typeAndSend('Van at nine');
  await pressControl(/1 message didn't go through/);
  await screen.findByText('Not sent. This topic has been archived.');
  server.on('POST /topics/:id/messages', ({ body }) => server.addMessage(body));

  await pressControl('Try all again');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

test('cancelling an upload deletes its file and sends no message', async () => {
  const server = new FakeChatServer();
  server.on('PUT /attachments/:id/content', () => new Promise(() => undefined));
  const { device } = await openChat(server);
  await pressControl('Attach');
  await pressControl('Photo library');
  await pressControl('Send');

  await pressControl('Cancel upload');
  await pressControl('Discard');

  await waitFor(() => expect(device.files.files.size).toBe(0));
  expect(server.listSentInputs()).toEqual([]);
});
