import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto } from '../../../test/builders';
import { FakeChatServer, openChat, typeAndSend } from '../../../test/chat';
import { ErrorResponse } from '../../../test/fakes/server';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

test('a link opens in the browser', async () => {
  const server = new FakeChatServer();
  server.addMessage({ body: 'See https://brand.example/spring.' });
  const { device } = await openChat(server);

  await fireEvent.press(await screen.findByRole('link'));

  expect(device.links.open).toHaveBeenCalledWith('https://brand.example/spring');
});

test('the viewer shows who posted a photo, and its caption', async () => {
  const server = new FakeChatServer();
  server.addMessage({ kind: 'image', attachment: buildPhoto(), body: 'Ours is in.' });
  await openChat(server);

  await pressControl('Photo');

  await screen.findByRole('button', { name: 'Close viewer' });
  expect(screen.getByText('Maya Okafor')).toBeVisible();
  expect(screen.getByText('Ours is in.')).toBeVisible();
});

test("another member's message cannot be deleted", async () => {
  const server = new FakeChatServer();
  server.addMessage();
  await openChat(server);

  await pressControl(/^Options: Maya Okafor/);

  expect(screen.getByRole('button', { name: 'Copy text' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a message deleted offline is hidden at once and deleted on reconnection', async () => {
  const server = new FakeChatServer();
  server.addMessage({ senderId: server.member.id, body: 'Wrong topic' });
  const { setOnline } = await openChat(server);
  await pressControl(/^Options: Sam Adler/);
  await setOnline(false);

  await pressControl('Delete');
  await pressControl('Delete');
  await screen.findByText('Message deleted');
  await setOnline(true);

  await waitFor(() => expect(server.messages[0].deletedAt).toBeDefined());
});

test('a message discarded offline reaches nobody', async () => {
  const { server, setOnline } = await openChat();
  await setOnline(false);
  await typeAndSend('Discarded');
  await pressControl(/^Options: Sam Adler/);
  await pressControl('Discard');
  await pressControl('Discard');

  await setOnline(true);
  await typeAndSend('Kept');

  await waitFor(() => expect(server.listSentInputs()).toMatchObject([{ body: 'Kept' }]));
});

test('a page that was in flight during a deletion does not show the deleted text', async () => {
  const server = new FakeChatServer();
  const message = server.addMessage({ body: 'Door code 4471' });
  let answerWithStalePage;
  server.on('GET /topics/:id/messages', () =>
    answerWithStalePage
      ? { items: server.messages }
      : new Promise((resolve) => (answerWithStalePage = () => resolve({ items: [message] }))),
  );
  const { emitEvent } = await openChat(server);
  await emitEvent('message.deleted', server.deleteMessage(message.id));
  await screen.findByText('Message deleted', { includeHiddenElements: true });

  await act(async () => answerWithStalePage());

  expect(await screen.findByText('Message deleted')).toBeVisible();
});

test('a message 5,000 back opens highlighted, without loading those in between', async () => {
  const server = new FakeChatServer();
  for (let number = 1; number <= 5100; number++) server.addMessage({ body: `Update ${number}` });

  await openChat(server, { sequence: 100 });

  await waitFor(() =>
    expect(server.listRequests('GET /topics/:id/messages').some(({ query }) => query.before)).toBe(true),
  );
  expect(screen.getByTestId('highlighted-message')).toHaveTextContent('Update 100');
  expect(server.listRequests('GET /topics/:id/messages').length).toBeLessThanOrEqual(4);
});

test('a topic that was never opened shows the messages that arrived before going offline', async () => {
  const server = new FakeChatServer();
  const { emitEvent, setOnline } = await renderApp({ server });
  await emitEvent('message.new', server.addMessage({ body: 'Van at nine' }));
  await pressControl(/^Stores.*Van at nine/);
  await screen.findByRole('button', { name: /^Window displays/ });
  await setOnline(false);

  await pressControl(/^Window displays/);

  expect(await screen.findByText('Van at nine')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Window displays' })).toBeVisible();
});

test('history that failed to load can be retried', async () => {
  const server = new FakeChatServer();
  server.on('GET /topics/:id/messages', new ErrorResponse(500, 'internal_error'));
  await openChat(server);
  await screen.findByText("Couldn't load this");
  server.on('GET /topics/:id/messages', { items: [server.addMessage({ body: 'Loaded' })] });

  await pressControl(/Try again/);

  expect(await screen.findByText('Loaded')).toBeVisible();
});

test('a server error is not blamed on the connection', async () => {
  const server = new FakeChatServer();
  server.on('GET /topics/:id/messages', new ErrorResponse(500, 'internal_error'));

  await openChat(server);

  expect(await screen.findByText(/went wrong on our side/)).toBeVisible();
});

test('an archived topic has no composer until its creator restores it', async () => {
  const server = new FakeChatServer();
  Object.assign(server.topic, { archived: true, createdBy: server.member.id });
  await openChat(server);
  expect(screen.queryByLabelText('Message')).toBeNull();

  await pressControl('Restore topic');

  expect(await screen.findByLabelText('Message')).toBeVisible();
});

test('losing membership clears the workspace from the phone', async () => {
  const server = new FakeChatServer();
  server.addMessage({ body: 'Door code 4471' });
  const { device, emitEvent } = await openChat(server);
  await screen.findByText('Door code 4471');
  for (const route of ['GET /workspaces/:id/topics', 'GET /topics/:id', 'GET /topics/:id/messages'])
    server.on(route, new ErrorResponse(404, 'not_found'));

  await emitEvent('access.changed', { id: server.workspace.id });
  await screen.findByText('No longer available');
  await act(async () => device.lifecycle.emit(false));

  await waitFor(() => expect(device.files.cache).toBeDefined());
  expect(device.files.cache).not.toMatch(/4471|Stores|Window displays/);
});
