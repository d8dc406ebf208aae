import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildTopic, buildWorkspace } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/server';
import { renderAdminApp } from '../../../test/orgBuilders';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

afterEach(() => delete process.env.EXPO_PUBLIC_PRIVACY_URL);

async function openSettings(server = new FakeServer()) {
  const app = await renderApp({ server });
  await app.navigate('Settings');
  return app;
}

test('shows a changed name at once', async () => {
  const { server } = await openSettings();
  server.on('PATCH /me/membership', ({ body }) => (server.member = { ...server.member, ...body, version: 2 }));

  await pressControl('Change your name');
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Samuel Adler');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Samuel Adler' })).toBeVisible();
});

test('stores the chosen theme', async () => {
  const { device } = await openSettings();

  await pressControl('Dark', 'tab');

  expect(await device.storage.getItem('theme')).toBe('dark');
});

test('shows only the legal links that are configured', async () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://awning.test/privacy';
  const { device } = await openSettings();

  await pressControl('Privacy policy');

  expect(device.links.open).toHaveBeenCalledWith('https://awning.test/privacy');
  expect(screen.queryByText('Terms of service')).toBeNull();
});

test('sign-out warns about an unsent message', async () => {
  const server = new FakeServer().on('GET /topics/:id', buildTopic()).on('GET /workspaces/:id', buildWorkspace());
  server.on('GET /topics/:id/messages', { items: [], lastSequence: 0 });
  const app = await renderApp({ server });
  await app.navigate('Chat', { topicId: 'topic-1' });
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Queued offline');
  await app.setOnline(false);
  await pressControl('Send');
  await screen.findByText('Sending…');
  await app.navigate('Settings');

  await pressControl('Sign out');

  expect(await screen.findByText(/1 item hasn't been sent and will be lost/)).toBeVisible();
});

test('leaving does not read as a removal', async () => {
  const { server } = await openSettings();
  server.on('DELETE /me/membership', () => void (server.member = undefined));

  await pressControl('Leave Test org');
  await pressControl('Leave');

  expect(await screen.findByText('You left Test org')).toBeVisible();
  expect(screen.queryByText(/no longer a member/)).toBeNull();
});

test('deleting the account signs out', async () => {
  const { server, device } = await openSettings();
  server.on('DELETE /me', {});

  await pressControl('Delete account');
  await pressControl('Delete my account');

  expect(await screen.findByText('Your account was deleted')).toBeVisible();
  expect(await device.secureStorage.getItem('token')).toBeNull();
});

test.each([
  ['others remain', [buildMember()], 'Go to members', 'Members'],
  ['nobody else remains', [], 'Continue', 'CloseOrg'],
])('guides the last admin who deletes their account when %s', async (_case, members, buttonName, expectedRoute) => {
  const app = await renderAdminApp({ members });
  await screen.findByText('Create your first workspace');
  await app.navigate('Settings');

  await pressControl('Delete account');
  await pressControl(buttonName);

  expect(app.getRoute().name).toBe(expectedRoute);
});
