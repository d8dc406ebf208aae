import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat, typeAndSend } from '../../../test/chat';
import { pressControl } from '../../../test/press';

async function openChatAtDowntown() {
  const server = new FakeChatServer();
  server.member.locationId = server.locations[0].id;
  return openChat(server);
}

async function attachFromLibrary() {
  await pressControl('Attach');
  await pressControl('Photo library');
  await screen.findByPlaceholderText('Add a caption');
}

test('a draft survives a restart', async () => {
  const { server, device, unmount } = await openChat();
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await unmount();

  await openChat(server, { device });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('the text stays when the phone cannot store the message', async () => {
  const { device } = await openChat();
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  device.storage.setItem = () => Promise.reject(new Error('disk full'));

  await pressControl('Send');

  expect(await screen.findByText(/free space/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('4,000 emoji can be sent', async () => {
  const { server } = await openChat();

  await typeAndSend('🧣'.repeat(4000));

  await waitFor(() => expect(server.listSentInputs()).toHaveLength(1));
});

test('a longer paste is flagged and not cut', async () => {
  await openChat();

  await fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4012));

  expect(screen.getByText(/Remove 12 characters to send/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4012));
});

test("several photos become one message each at the member's location, and the first has the caption", async () => {
  const { server, device } = await openChatAtDowntown();
  const photo = { uri: 'file:///library/photo.jpg', fileName: 'photo.jpg', mime: 'image/jpeg' };
  device.picker.pickFromLibrary.mockResolvedValue([photo, photo]);
  await attachFromLibrary();

  await typeAndSend('Both windows');

  await waitFor(() => expect(server.listSentInputs()).toHaveLength(2));
  expect(server.listSentInputs().map(({ kind, body, locationId }) => [kind, body, locationId])).toEqual([
    ['image', 'Both windows', server.member.locationId],
    ['image', undefined, server.member.locationId],
  ]);
});

test("a photo's default location can be removed", async () => {
  const { server } = await openChatAtDowntown();
  await attachFromLibrary();

  await pressControl('Remove location');
  await pressControl('Send');

  await waitFor(() => expect(server.listSentInputs()).toHaveLength(1));
  expect(server.listSentInputs()[0].locationId).toBeUndefined();
});

test('a text can be tagged with a location', async () => {
  await openChat();
  await pressControl('Attach');
  await pressControl('Tag a location');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Downtown' }));

  await typeAndSend('The door is stuck');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Remove location' })).toBeNull());
  expect(await screen.findByText('Downtown · Retail')).toBeVisible();
});

test('a reply names its original', async () => {
  const server = new FakeChatServer();
  const original = server.addMessage({ body: 'Which plinth?' });
  await openChat(server);
  await pressControl(/^Options: Maya Okafor/);
  await pressControl('Reply');

  await typeAndSend('The tall one');

  await waitFor(() => expect(server.listSentInputs()).toMatchObject([{ body: 'The tall one', replyTo: original.id }]));
});
