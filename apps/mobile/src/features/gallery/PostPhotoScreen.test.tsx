import { screen } from '@testing-library/react-native';

import { buildMessage, buildTopic, buildWorkspace } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/server';
import { renderApp } from '../../../test/renderApp';

test("preselects the topic of the member's last message over a more active one", async () => {
  const server = new FakeServer();
  const quietTopic = buildTopic({ id: 'topic-2', title: 'Deliveries', lastMessageAt: '2027-01-01T09:00:00Z' });
  server.on('GET /workspaces', { items: [buildWorkspace()] });
  server.on('GET /workspaces/:id/topics', { items: [buildTopic(), quietTopic] });
  const { emitEvent, navigate } = await renderApp({ server });
  await screen.findByText('Stores');
  await emitEvent('message.new', buildMessage({ topicId: quietTopic.id, senderId: server.member.id }));
  await emitEvent('message.new', buildMessage({ topicId: 'topic-1' }));

  await navigate('PostPhoto');

  expect(await screen.findByRole('button', { name: 'Topic: Deliveries' })).toBeVisible();
});
