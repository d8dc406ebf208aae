import { fireEvent, screen } from '@testing-library/react-native';

import { buildMessage, buildTopic, buildWorkspace } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/server';
import { pressControl } from '../../../test/press';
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

test('a topic created for a workspace that has none becomes the destination', async () => {
  const server = new FakeServer();
  server.on('GET /workspaces', { items: [buildWorkspace()] });
  server.on('GET /workspaces/:id/topics', { items: [] });
  server.on('POST /workspaces/:id/topics', ({ body }) => buildTopic({ title: body.title }));
  const { navigate } = await renderApp({ server });
  await navigate('PostPhoto');

  await pressControl('Topic: Create topic');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Windows');
  await pressControl('Create topic');

  expect(await screen.findByRole('button', { name: 'Topic: Windows' })).toBeVisible();
});
