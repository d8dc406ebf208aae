import { screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat } from '../../../test/chat';
import { pressControl } from '../../../test/press';

const REACTION_ROUTE = 'PUT /messages/:id/reactions';

async function openLikedMessage() {
  const server = new FakeChatServer();
  const message = server.addMessage({ reactions: [{ kind: 'like', memberIds: [server.colleague.id] }] });
  server.on(REACTION_ROUTE, message);
  const app = await openChat(server);
  await screen.findByRole('button', { name: 'Like, 1 person' });
  return { ...app, message };
}

test('a reaction made offline counts at once', async () => {
  const { setOnline } = await openLikedMessage();
  await setOnline(false);

  await pressControl('Like, 1 person');

  expect(await screen.findByRole('button', { name: 'Like, 2 people, including you' })).toBeOnTheScreen();
});

test('a reaction and its removal are sent in order', async () => {
  const { server, setOnline } = await openLikedMessage();
  await setOnline(false);
  await pressControl('Like, 1 person');
  await pressControl(/including you/);

  await setOnline(true);

  await waitFor(() =>
    expect(server.listRequests(REACTION_ROUTE).map(({ body }) => body.isActive)).toEqual([true, false]),
  );
});

test("another member's reaction appears live", async () => {
  const { server, message, emitEvent } = await openLikedMessage();

  await emitEvent('message.updated', {
    ...message,
    version: 2,
    reactions: [{ kind: 'done', memberIds: [server.colleague.id] }],
  });

  expect(await screen.findByRole('button', { name: 'Done, 1 person' })).toBeOnTheScreen();
});

test('the sheet of a message lists who reacted', async () => {
  const { setOnline } = await openLikedMessage();
  await setOnline(false);
  await pressControl('Like, 1 person');

  await pressControl(/^Options: Maya/);
  await pressControl('See who reacted');

  expect(await screen.findByText('Sam Adler (you)')).toBeOnTheScreen();
});
