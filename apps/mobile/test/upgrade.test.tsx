import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from './fakes/device';
import { ErrorResponse, FakeServer } from './fakes/server';
import release from './fixtures/0.1.0.json';
import { renderApp } from './renderApp';

const TOPIC_ID = 'de5048ab-05eb-4346-8ef3-d0f7d609181e';
const TASK_ID = '0a40905b-5ec6-461c-9df1-fd55477ba50f';
const EXPENSE_TEMPLATE_ID = '6f0e5c1a-0000-4000-8000-000000000003';

/** Starts this release, offline, on what release 0.1.0 stored on a phone. */
function renderUpgradedApp() {
  const device = createFakeDevice();
  device.storage.entries = new Map(Object.entries(release.storage));
  device.files.cache = release.cache;
  device.files.files = new Map(
    Object.entries(release.files).map(([id, base64]) => [id, new Uint8Array(Buffer.from(base64, 'base64'))]),
  );
  const server = new FakeServer();
  server.isReachable = false;
  server.on('GET /me', JSON.parse(release.storage.account).me);
  return renderApp({ server, device });
}

test('the outbox of release 0.1.0 is listed', async () => {
  const app = await renderUpgradedApp();

  await app.navigate('Outbox');

  for (const text of [
    /Queued text/,
    /Queued photo/,
    /Queued comment/,
    /Queued task/,
    /Queued broadcast/,
    /Queued expense/,
  ]) {
    expect(await screen.findAllByText(text)).not.toEqual([]);
  }
});

test('the outbox of release 0.1.0 is sent', async () => {
  const { server, setOnline } = await renderUpgradedApp();
  // A refusal lets each queue move on to its next item without a response to store.
  server.on('POST /topics/:id/messages', new ErrorResponse(409, 'topic_archived'));

  await setOnline(true);

  await waitFor(() =>
    expect(server.requests.map(({ body }) => body)).toEqual(
      expect.arrayContaining(
        [
          { kind: 'text', body: 'Queued text' },
          { kind: 'image', body: 'Queued photo', attachmentId: expect.any(String) },
          { status: 'in_progress' },
          { body: 'Queued comment' },
          { title: 'Queued task' },
          { title: 'Queued broadcast', audience: 'all' },
          { templateId: EXPENSE_TEMPLATE_ID, values: expect.objectContaining({ purpose: 'Queued expense' }) },
        ].map((fields) => expect.objectContaining(fields)),
      ),
    ),
  );
});

test.each([
  ['Draft message', 'Chat', { topicId: TOPIC_ID }],
  ['Draft comment', 'TaskDetail', { taskId: TASK_ID }],
  ['Draft broadcast', 'ComposeBroadcast', undefined],
  ['Draft expense', 'FillForm', { templateId: EXPENSE_TEMPLATE_ID }],
])('"%s" from release 0.1.0 is in its field', async (text, screenName, params) => {
  const app = await renderUpgradedApp();

  await app.navigate(screenName, params);

  expect(await screen.findByDisplayValue(text)).toBeVisible();
});
