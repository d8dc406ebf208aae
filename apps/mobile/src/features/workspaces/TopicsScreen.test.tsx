import { fireEvent, screen } from '@testing-library/react-native';

import { buildTopic } from '../../../test/builders';
import { FakeChatServer } from '../../../test/chat';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

async function openTopics(server = new FakeChatServer()) {
  const app = await renderApp({ server });
  await pressControl(/^Stores/);
  await screen.findByRole('button', { name: /^Window displays/ });
  return app;
}

test('a new topic opens at once', async () => {
  const { server } = await openTopics();
  server.on('POST /workspaces/:id/topics', ({ body }) => (server.topic = buildTopic({ id: 'topic-2', ...body })));

  await pressControl('Create topic');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Deliveries');
  await pressControl('Create topic');

  expect(await screen.findByRole('heading', { name: 'Deliveries' })).toBeVisible();
});

test('a manager archives a topic from its row', async () => {
  const server = new FakeChatServer();
  server.member.role = 'manager';
  await openTopics(server);

  await fireEvent(screen.getByRole('button', { name: /^Window displays/ }), 'longPress');
  await pressControl('Archive topic');
  await pressControl('Archive');

  expect(await screen.findByText('No open topics')).toBeVisible();
});

test("a member cannot rename another member's topic", async () => {
  await openTopics();

  await pressControl(/^Window displays/);
  await pressControl('Topic options');

  expect(screen.queryByRole('button', { name: 'Rename topic' })).toBeNull();
});

test('a message brings in a topic from a page that is not loaded', async () => {
  const server = new FakeChatServer();
  const olderTopics = Array.from({ length: 60 }, (_, index) =>
    buildTopic({ id: `older-${index}`, title: 'Older', lastMessageAt: '2026-01-01T00:00:00Z' }),
  );
  const topics = [server.topic, ...olderTopics];
  server.on('GET /workspaces/:id/topics', () => ({ items: topics, nextCursor: 'more' }));
  const { emitEvent } = await openTopics(server);
  topics.unshift(buildTopic({ id: 'topic-2', title: 'Deliveries' }));

  await emitEvent('message.new', server.addMessage({ topicId: 'topic-2' }));

  expect(await screen.findByRole('button', { name: /^Deliveries/ })).toBeVisible();
});

test("a topic's row shows its draft", async () => {
  await openTopics();
  await pressControl(/^Window displays/);

  await fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await pressControl('Back');

  expect(await screen.findByText('Draft: Half a thought')).toBeVisible();
});

test('lists the topic with the newest activity first', async () => {
  const server = new FakeChatServer();
  const olderTopic = buildTopic({ id: 'topic-2', title: 'Older', lastMessageAt: '2026-01-01T00:00:00Z' });
  server.on('GET /workspaces/:id/topics', { items: [olderTopic, server.topic] });

  await openTopics(server);

  const rows = screen.getAllByRole('button', { name: /^(Older|Window displays)/ });
  expect(rows[0]).toHaveAccessibleName(/^Window displays/);
});

test('the Archived filter lists only archived topics', async () => {
  const server = new FakeChatServer();
  const archivedTopic = buildTopic({ id: 'topic-2', title: 'Summer sale', archived: true });
  server.on('GET /workspaces/:id/topics', ({ query }) => ({
    items: [query.archived === 'true' ? archivedTopic : server.topic],
  }));
  await openTopics(server);

  await pressControl('Archived', 'tab');

  expect(await screen.findByRole('button', { name: /^Summer sale/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Window displays/ })).toBeNull();
});
