import { screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat } from '../../../test/chat';
import { createFakeDevice } from '../../../test/fakes/device';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

async function openWithPreferences(screenName: string, getFields) {
  const server = new FakeChatServer();
  Object.assign(server.preferences, getFields(server));
  server.on('PUT /preferences/quiet-hours', server.preferences);
  const app = await renderApp({ server });
  await screen.findByRole('button', { name: /^Stores/ });
  await app.navigate(screenName);
  return app;
}

test('the notification settings say when the system blocks notifications', async () => {
  const device = createFakeDevice();
  device.notifications.permission = 'blocked';
  const { navigate } = await renderApp({ device, server: new FakeChatServer() });

  await navigate('NotificationSettings');

  await screen.findByRole('switch', { name: 'Quiet hours' });
  expect(await screen.findByRole('button', { name: /Open settings/ })).toBeOnTheScreen();
});

test('a topic muted offline is listed as muted', async () => {
  const { setOnline, navigate } = await openChat();
  await setOnline(false);

  await pressControl('Topic options');
  await pressControl('Mute topic');
  await navigate('NotificationSettings');

  expect(await screen.findByRole('button', { name: 'Unmute Window displays' })).toBeOnTheScreen();
});

test('a mute from another phone marks the row', async () => {
  const { server, emitEvent } = await renderApp({ server: new FakeChatServer() });
  await screen.findByRole('button', { name: /^Stores/ });

  await emitEvent('preferences.updated', { ...server.preferences, mutedIds: [server.workspace.id], version: 1 });

  expect(await screen.findByRole('button', { name: /^Stores, muted/ })).toBeOnTheScreen();
});

test("quiet hours from another time zone can move to the phone's", async () => {
  const quietHours = { startMinute: 1320, endMinute: 420, timeZone: 'Pacific/Chatham' };
  const { server } = await openWithPreferences('NotificationSettings', () => ({ quietHours }));

  await pressControl(/^Use this phone's time zone/);

  const expected = { ...quietHours, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  await waitFor(() => expect(server.listRequests('PUT /preferences/quiet-hours')[0].body.quietHours).toEqual(expected));
});

test('turning quiet hours off sends none', async () => {
  const quietHours = { startMinute: 1320, endMinute: 420, timeZone: 'UTC' };
  const { server } = await openWithPreferences('NotificationSettings', () => ({ quietHours }));

  await pressControl('Quiet hours', 'switch');

  await waitFor(() =>
    expect(server.listRequests('PUT /preferences/quiet-hours')[0].body).toEqual({ clientId: expect.any(String) }),
  );
});

test('an unblocked member leaves the list', async () => {
  const { setOnline } = await openWithPreferences('BlockedPeople', (server) => ({
    blockedMemberIds: [server.colleague.id],
  }));
  await screen.findByText('Maya Okafor');
  await setOnline(false);

  await pressControl('Unblock Maya Okafor');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
