import { screen, waitFor } from '@testing-library/react-native';

import { buildMessage, buildPhoto, buildOrg, buildTopic } from '../../../test/builders';
import { FakeChatServer, openChat } from '../../../test/chat';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

/** Starts the app with a conversation of Sam and Maya that holds one message. */
async function renderWithConversation() {
  const server = new FakeChatServer();
  const id = 'conversation-1';
  const lastMessage = server.addMessage({ topicId: id, workspaceId: id, body: 'Rota is up' });
  server.topic = buildTopic({
    id,
    workspaceId: id,
    participantIds: [server.member.id, server.colleague.id],
    lastMessage,
  });
  server.on('GET /conversations', () => ({ items: [server.topic] }));
  const app = await renderApp({ server });
  await screen.findByRole('button', { name: /^Maya Okafor, Rota is up/ });
  return app;
}

test('an existing conversation opens from the directory while offline', async () => {
  const { setOnline } = await renderWithConversation();
  await setOnline(false);

  await pressControl('New message');
  await pressControl(/^Maya Okafor/);

  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

test('starting a first conversation offline says that it needs a connection', async () => {
  const { setOnline } = await renderApp({ server: new FakeChatServer() });
  await pressControl(/^New message/);
  await setOnline(false);

  await pressControl(/^Maya Okafor/);

  expect(await screen.findByText(/need a connection to start/)).toBeOnTheScreen();
});

test('an ended trial keeps the conversations and offers no new one', async () => {
  const { server, emitEvent } = await renderWithConversation();
  server.org = buildOrg({ status: 'expired', version: 2 });

  await emitEvent('org.updated', server.org);

  await screen.findByText('Your free trial has ended');
  expect(screen.getByRole('button', { name: /^Maya Okafor/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New message' })).toBeNull();
});

test('a block made offline replaces the composer at once', async () => {
  const { setOnline } = await renderWithConversation();
  await pressControl(/^Maya Okafor/);
  await setOnline(false);

  await pressControl('Conversation options');
  await pressControl('Block direct messages');
  await pressControl('Block');

  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
});

test('"Assign task" on a profile preselects that member', async () => {
  const server = new FakeChatServer();
  server.addMessage();
  await openChat(server);

  await pressControl('Profile: Maya Okafor');
  await pressControl('Assign task');

  expect(await screen.findByRole('button', { name: /^Assign to: Maya Okafor/ })).toBeOnTheScreen();
});

const DIRECT_FIELDS = { topicId: 'conversation-1', workspaceId: 'conversation-1' };

test('a direct photo that arrives live stays out of the gallery', async () => {
  const server = new FakeChatServer().on('PUT /gallery/seen-marker', {});
  const { emitEvent } = await renderApp({ server });
  await pressControl(/^Gallery/, 'tab');
  await screen.findByText('No photos yet');

  await emitEvent('message.new', buildMessage({ kind: 'image', attachment: buildPhoto(), ...DIRECT_FIELDS }));
  await emitEvent('message.new', buildMessage({ kind: 'image', attachment: buildPhoto() }));

  expect(await screen.findAllByRole('button', { name: /^Photo by/ })).toHaveLength(1);
});

test('a direct message does not change the topic that "Post a photo" preselects', async () => {
  const server = new FakeChatServer();
  const quietTopic = buildTopic({ id: 'topic-2', title: 'Deliveries', lastMessageAt: '2027-01-01T09:00:00Z' });
  server.on('GET /workspaces/:id/topics', { items: [server.topic, quietTopic] });
  const { emitEvent, navigate } = await renderApp({ server });
  await screen.findByText('Stores');
  await emitEvent('message.new', buildMessage({ topicId: quietTopic.id, senderId: server.member.id }));
  await emitEvent('message.new', buildMessage({ topicId: server.topic.id }));

  await emitEvent('message.new', buildMessage({ senderId: server.member.id, ...DIRECT_FIELDS }));
  await navigate('PostPhoto');

  expect(await screen.findByRole('button', { name: 'Topic: Deliveries' })).toBeVisible();
});
