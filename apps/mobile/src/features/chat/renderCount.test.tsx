import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTopic, buildWorkspace } from '../../../test/builders';
import { FakeChatServer, openChat, typeAndSend } from '../../../test/chat';
import { renderApp } from '../../../test/renderApp';
import { trackRenderedTexts } from '../../../test/trackRenders';
import { features } from '../../app/features';

// Each render of a row renders the footers of all features, so a footer counts the renders.
const renderedSequences: number[] = [];
features.push({
  MessageFooter({ message }) {
    renderedSequences.push(message.sequence);
    return null;
  },
});

async function openFullChat() {
  const server = new FakeChatServer();
  for (let number = 1; number <= 20; number++) server.addMessage({ body: `Update ${number}` });
  const app = await openChat(server);
  await waitFor(() => expect(server.lastReadSequence).toBe(20));
  expect(new Set(renderedSequences.splice(0)).size).toBe(20);
  return app;
}

test('a keystroke renders no message row', async () => {
  await openFullChat();

  await fireEvent.changeText(screen.getByLabelText('Message'), 'H');
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Hi');

  expect(renderedSequences).toEqual([]);
});

test('a new message renders only its own row', async () => {
  const { server, emitEvent } = await openFullChat();

  await emitEvent('message.new', server.addMessage());
  await waitFor(() => expect(server.lastReadSequence).toBe(21));

  expect(renderedSequences.splice(0)).toEqual([21]);
});

test('the event of an acknowledged message does not render its preview again', async () => {
  const { server, emitEvent } = await openFullChat();
  await typeAndSend('On my way');
  await waitFor(() => expect(server.lastReadSequence).toBe(21));
  const listRenderedTexts = trackRenderedTexts();

  await emitEvent('message.new', server.messages.at(-1));
  await emitEvent('message.updated', { ...server.messages[19], body: 'Processed', version: 2 });
  await screen.findByText('Processed');

  expect(listRenderedTexts()).not.toContain('You: On my way');
});

describe('a new message in an open topic', () => {
  let renderedTexts: string[];

  beforeEach(async () => {
    const server = new FakeChatServer();
    server.member.role = 'admin';
    server.on('GET /workspaces', { items: [server.workspace, buildWorkspace({ id: 'workspace-2', name: 'Events' })] });
    server.on('GET /workspaces/:id/topics', { items: [server.topic, buildTopic({ id: 'topic-2', title: 'Rota' })] });
    server.addMessage({ body: 'Good morning' });
    const { navigate, emitEvent } = await renderApp({ server });
    await screen.findByText('Events');
    await navigate('Topics', { workspaceId: server.workspace.id });
    await screen.findByText('Rota');
    await navigate('Chat', { topicId: server.topic.id });
    await waitFor(() => expect(server.lastReadSequence).toBe(1));
    const listRenderedTexts = trackRenderedTexts();

    await emitEvent('message.new', server.addMessage({ body: 'The van is here' }));
    await screen.findByText('The van is here');
    renderedTexts = listRenderedTexts();
  });

  test('does not render the header of the chat', () => {
    expect(renderedTexts).not.toContain('Stores · 2 members');
  });

  test('does not render the headers of Home', () => {
    expect(renderedTexts).not.toContain('Test org');
    expect(renderedTexts).not.toContain('Manage');
    expect(renderedTexts).not.toContain('Direct messages');
  });

  test('renders only the rows of its own workspace and topic', () => {
    expect(renderedTexts.filter((text) => text === 'Maya: The van is here')).toHaveLength(2);
    expect(renderedTexts).not.toContain('Events');
    expect(renderedTexts).not.toContain('Rota');
  });
});
