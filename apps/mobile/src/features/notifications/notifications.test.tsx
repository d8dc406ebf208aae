import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTopic, buildWorkspace } from '../../../test/builders';
import { createFakeDevice } from '../../../test/fakes/device';
import { ErrorResponse, FakeServer } from '../../../test/fakes/server';
import { renderApp } from '../../../test/renderApp';

const PHONE_TOKEN = { token: 'phone-token', platform: 'android' };
const MESSAGE_DATA = { screen: 'Chat', topicId: 'topic-1', sequence: '7' };
const OTHER_TOPIC_DATA = { screen: 'Chat', topicId: 'topic-2', sequence: '1' };

/** `arrange` changes the phone or the server before the app starts. */
async function openApp(arrange = (_notifications, _server) => undefined) {
  const device = createFakeDevice();
  device.notifications.token = PHONE_TOKEN;
  const server = new FakeServer()
    .on('PUT /push-token', {})
    .on('DELETE /push-token', {})
    .on('GET /topics/:id', ({ params }) => buildTopic({ id: params.id }))
    .on('GET /topics/:id/messages', { items: [], lastSequence: 0, lastReadSequence: 0 })
    .on('GET /workspaces/:id', buildWorkspace());
  arrange(device.notifications, server);
  const app = await renderApp({ server, device });
  await waitFor(() => expect(server.listRequests('PUT /push-token')).toHaveLength(1));
  return { ...app, notifications: device.notifications };
}

async function returnToForeground({ server, device }) {
  const catchUpCount = server.listRequests('GET /events').length;
  await act(async () => device.lifecycle.emit(true));
  await waitFor(() => expect(server.listRequests('GET /events').length).toBeGreaterThan(catchUpCount));
}

async function signOut({ navigate }) {
  await navigate('Settings');
  await fireEvent.press(screen.getByRole('button', { name: /^Sign out/ }));
  await screen.findByText('Sign out?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail');
}

const listRegisteredTokens = (server) => server.listRequests('PUT /push-token').map(({ body }) => body.token);

describe('token', () => {
  test('is registered once, however often the app reconnects', async () => {
    const app = await openApp();

    await returnToForeground(app);

    expect(app.server.listRequests('PUT /push-token')).toMatchObject([{ body: PHONE_TOKEN }]);
  });

  test('is registered at the next connection after a failure', async () => {
    const app = await openApp((_, server) => server.on('PUT /push-token', new ErrorResponse(500, 'internal_error')));

    await returnToForeground(app);

    await waitFor(() => expect(listRegisteredTokens(app.server)).toEqual(['phone-token', 'phone-token']));
  });

  test('is registered again when the system changes it', async () => {
    const { server, notifications } = await openApp();

    await act(async () => notifications.rotateToken({ ...PHONE_TOKEN, token: 'rotated' }));

    await waitFor(() => expect(listRegisteredTokens(server)).toEqual(['phone-token', 'rotated']));
  });
});

describe('sign-out', () => {
  test('unregisters the token before the session ends', async () => {
    const app = await openApp();

    await signOut(app);

    expect(app.server.requests.slice(-2)).toMatchObject([
      { route: 'DELETE /push-token' },
      { route: 'POST /auth/sign-out' },
    ]);
  });

  test("clears the member's notifications and badge", async () => {
    const app = await openApp();
    Object.assign(app.notifications, { presented: [MESSAGE_DATA], badgeCount: 3 });

    await signOut(app);

    expect(app.notifications).toMatchObject({ presented: [], badgeCount: 0 });
  });

  test('without a network revokes the token when a network returns', async () => {
    const app = await openApp();
    await app.setOnline(false);
    app.notifications.canRevoke = false;
    await signOut(app);

    app.notifications.canRevoke = true;
    await app.setOnline(true);

    expect(app.notifications.isRevoked).toBe(true);
  });
});

describe('a tap', () => {
  test.each([
    [MESSAGE_DATA, { topicId: 'topic-1', sequence: 7 }],
    [{ screen: 'TaskDetail', taskId: 'task-1' }, { taskId: 'task-1' }],
    [{ screen: 'BroadcastDetail', broadcastId: 'broadcast-1' }, { broadcastId: 'broadcast-1' }],
    [{ screen: 'SubmissionDetail', submissionId: 'submission-1' }, { submissionId: 'submission-1' }],
  ])('on %j opens its screen', async (data, params) => {
    const { notifications, server, getRoute } = await openApp();
    server.isReachable = false;

    await act(async () => notifications.tap(data));

    expect(getRoute()).toMatchObject({ name: data.screen, params });
  });

  test('that launched the app opens the topic above Home', async () => {
    const { getRoute } = await openApp((notifications) => notifications.tap(MESSAGE_DATA));
    expect(getRoute().name).toBe('Chat');

    await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(getRoute().name).toBe('Workspaces');
  });

  test('for another topic keeps the open one below it', async () => {
    const { notifications, navigate, getRoute } = await openApp();
    await navigate('Chat', { topicId: 'topic-1' });
    await act(async () => notifications.tap(OTHER_TOPIC_DATA));

    await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(getRoute().params).toEqual({ topicId: 'topic-1' });
  });

  test('for the open topic moves to the message on the same screen', async () => {
    const { notifications, navigate, getRoute } = await openApp();
    await navigate('Chat', { topicId: 'topic-1' });
    const { key } = getRoute();

    await act(async () => notifications.tap(MESSAGE_DATA));

    expect(getRoute()).toMatchObject({ key, params: { sequence: 7 } });
  });

  test('closes an open sheet', async () => {
    const { notifications, navigate } = await openApp();
    await navigate('Settings');
    await fireEvent.press(screen.getByRole('button', { name: /^Sign out/ }));
    const cancelButton = await screen.findByRole('button', { name: 'Cancel' });

    await act(async () => notifications.tap(MESSAGE_DATA));

    expect(cancelButton).not.toBeOnTheScreen();
  });

  test('for a screen that no notification opens is ignored', async () => {
    const { notifications, getRoute } = await openApp();

    await act(async () => notifications.tap({ screen: 'Settings' }));

    expect(getRoute().name).toBe('Workspaces');
  });
});

test('the open topic stays quiet while other topics notify', async () => {
  const { notifications, navigate } = await openApp();
  await navigate('Chat', { topicId: 'topic-1' });

  notifications.receive(MESSAGE_DATA);
  notifications.receive(OTHER_TOPIC_DATA);

  expect(notifications.presented).toEqual([OTHER_TOPIC_DATA]);
});

test('opening a topic dismisses its notifications', async () => {
  const { notifications, navigate } = await openApp();
  notifications.presented = [MESSAGE_DATA, OTHER_TOPIC_DATA];

  await navigate('Chat', { topicId: 'topic-1' });

  expect(notifications.presented).toEqual([OTHER_TOPIC_DATA]);
});

describe('the icon badge', () => {
  test('adds up the tabs except the gallery', async () => {
    const { notifications } = await openApp((_, server) => (server.badges = { tasks: 2, forms: 1, gallery: 9 }));

    await waitFor(() => expect(notifications.badgeCount).toBe(3));
  });

  test("keeps a push's count through an offline start", async () => {
    const { server, device, notifications, unmount } = await openApp();
    await unmount();
    notifications.badgeCount = 4;
    server.isReachable = false;

    await renderApp({ server, device });

    expect(notifications.badgeCount).toBe(4);
  });
});

describe('permission', () => {
  const openWithPermission = (permission) => openApp((notifications) => (notifications.permission = permission));

  async function sendMessage(text: string) {
    await fireEvent.changeText(await screen.findByLabelText('Message'), text);
    await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText(text);
  }

  test('is offered on Home and not prompted at launch', async () => {
    const { notifications } = await openWithPermission('askable');

    expect(await screen.findByText('Turn on')).toBeVisible();
    expect(notifications.promptCount).toBe(0);
  });

  test('refused at the prompt leaves a link to the settings on Home', async () => {
    const { notifications } = await openWithPermission('askable');
    notifications.promptAnswer = 'blocked';

    await fireEvent.press(await screen.findByText('Turn on'));
    await fireEvent.press(await screen.findByText('Open settings'));

    expect(notifications.openSettings).toHaveBeenCalled();
  });

  test('granted in the settings removes the banner', async () => {
    const app = await openWithPermission('blocked');
    await screen.findByText(/Notifications are off/);

    app.notifications.permission = 'granted';
    await returnToForeground(app);

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('is prompted at the first message and never again', async () => {
    const { server, device, notifications, navigate, setOnline, unmount } = await openWithPermission('askable');
    notifications.promptAnswer = 'askable';
    await navigate('Chat', { topicId: 'topic-1' });
    await screen.findByLabelText('Message');
    await setOnline(false);
    await sendMessage('Hello');
    await unmount();

    await renderApp({ server, device });

    expect(notifications.promptCount).toBe(1);
  });
});
