import { fireEvent, screen } from '@testing-library/react-native';

import { buildTopic } from '../../../test/builders';
import { FakeChatServer, pressButton } from '../../../test/chat';
import { renderApp } from '../../../test/renderApp';

async function openTopics(server = new FakeChatServer()) {
  const app = await renderApp({ server });
  await pressButton(/^Stores/);
  await screen.findByRole('button', { name: /^Window displays/ });
  return app;
}

test('a new topic opens at once', async () => {
  const { server } = await openTopics();
  server.on('POST /workspaces/:id/topics', ({ body }) => (server.topic = buildTopic({ id: 'topic-2', ...body })));

  await pressButton('Create topic');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Deliveries');
  await pressButton('Create topic');

  expect(await screen.findByRole('heading', { name: 'Deliveries' })).toBeVisible();
});

test('a manager archives a topic from its row', async () => {
  const server = new FakeChatServer();
  server.member.role = 'manager';
  await openTopics(server);

  await fireEvent(screen.getByRole('button', { name: /^Window displays/ }), 'longPress');
  await pressButton('Archive topic');
  await pressButton('Archive');

  expect(await screen.findByText('No open topics')).toBeVisible();
});

test("a member cannot rename another member's topic", async () => {
  await openTopics();

  await pressButton(/^Window displays/);
  await pressButton('Topic options');

  expect(screen.queryByRole('button', { name: 'Rename topic' })).toBeNull();
});

test('a message brings in a topic from a page that is not loaded', async () => {
  const server = new FakeChatServer();
  const topics = [server.topic];
  server.on('GET /workspaces/:id/topics', ({ query }) =>
    query.cursor ? { items: [], nextCursor: 'more' } : { items: topics, nextCursor: 'more' },
  );
  const { emitEvent } = await openTopics(server);
  topics.unshift(buildTopic({ id: 'topic-2', title: 'Deliveries' }));

  await emitEvent('message.new', server.addMessage({ topicId: 'topic-2' }));

  expect(await screen.findByRole('button', { name: /^Deliveries/ })).toBeVisible();
});

test("a topic's row shows its draft", async () => {
  await openTopics();
  await pressButton(/^Window displays/);

  await fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await pressButton('Back');

  expect(await screen.findByText('Draft: Half a thought')).toBeVisible();
});
