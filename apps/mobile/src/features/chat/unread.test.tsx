import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat } from '../../../test/chat';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

function createServerWithUnread(unreadCount: number) {
  const server = new FakeChatServer();
  server.addMessage({ body: 'Already read' });
  server.lastReadSequence = 1;
  for (let number = 1; number <= unreadCount; number++) server.addMessage({ body: `Unread ${number}` });
  return server;
}

const findTab = (name: string) => screen.findByRole('tab', { name, includeHiddenElements: true });

test('the marker stops at the last message on screen', async () => {
  const server = createServerWithUnread(45);
  await openChat(server);

  await waitFor(() => expect(server.lastReadSequence).toBeGreaterThan(1));

  expect(screen.getByRole('heading', { name: 'New messages' })).toBeVisible();
  expect(server.lastReadSequence).toBeLessThan(30);
});

test('a message that arrives after the topic was closed raises the badge', async () => {
  const server = createServerWithUnread(0);
  const { emitEvent } = await openChat(server);
  await screen.findByText('Already read');
  await pressControl('Back');

  await emitEvent('message.new', server.addMessage());

  expect(await findTab('Workspaces, 1 new')).toBeOnTheScreen();
});

test('a message that arrives in the background is new until the app returns', async () => {
  const server = createServerWithUnread(0);
  const { device, emitEvent } = await openChat(server);
  await screen.findByText('Already read');
  await act(async () => device.lifecycle.emit(false));

  await emitEvent('message.new', server.addMessage());
  await screen.findByRole('heading', { name: 'New messages' });
  await findTab('Workspaces, 1 new');
  await act(async () => device.lifecycle.emit(true));

  expect(await findTab('Workspaces')).toBeOnTheScreen();
});

test('reading offline clears the badge, and reaches the server on reconnection', async () => {
  const server = createServerWithUnread(0);
  const { emitEvent, setOnline, navigate } = await renderApp({ server });
  await emitEvent('message.new', server.addMessage());
  await findTab('Workspaces, 1 new');
  await setOnline(false);

  await navigate('Chat', { topicId: server.topic.id });
  await findTab('Workspaces');
  await setOnline(true);

  await waitFor(() => expect(server.lastReadSequence).toBe(2));
});

test('deleting the only unread message clears the badge', async () => {
  const server = createServerWithUnread(1);
  const { emitEvent } = await renderApp({ server });
  await findTab('Workspaces, 1 new');

  await emitEvent('message.deleted', server.deleteMessage(server.messages[1].id));

  expect(await findTab('Workspaces')).toBeOnTheScreen();
});

test('reading on another phone clears the badge', async () => {
  const server = createServerWithUnread(2);
  const { emitEvent } = await renderApp({ server });
  await findTab('Workspaces, 2 new');

  server.lastReadSequence = 3;
  await emitEvent('topic.read', { id: server.topic.id });

  expect(await findTab('Workspaces')).toBeOnTheScreen();
});

test('an own message, or one that the count already covers, is not counted', async () => {
  const server = createServerWithUnread(1);
  const { emitEvent } = await renderApp({ server });
  await findTab('Workspaces, 1 new');

  await emitEvent('message.new', server.messages[1]);
  await emitEvent('message.new', server.addMessage({ senderId: server.member.id, body: 'From my other phone' }));

  expect(await screen.findByRole('button', { name: /^Stores, 1 unread, You: From my other phone/ })).toBeVisible();
});

test('a backlog from a catch-up is shown from its start, and is not marked read unseen', async () => {
  const server = createServerWithUnread(0);
  const { setOnline } = await openChat(server);
  await screen.findByText('Already read');
  await setOnline(false);
  for (let number = 1; number <= 120; number++)
    server.emitEvent('message.new', server.addMessage({ body: `Missed ${number}` }));

  await setOnline(true);

  await waitFor(() => expect(server.lastReadSequence).toBeGreaterThan(1));
  expect(screen.getByText('Missed 1')).toBeVisible();
  expect(server.lastReadSequence).toBeLessThan(30);
});
