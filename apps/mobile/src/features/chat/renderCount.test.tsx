import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat } from '../../../test/chat';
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
