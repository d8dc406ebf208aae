import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSubmittedResponse, renderAsRespondent } from '../../../../test/photoRequests';
import { pressControl } from '../../../../test/press';

const ANSWER_ROUTE = 'POST /photo-responses/:id/answers';

async function answerOffline() {
  const app = await renderAsRespondent();
  const homeCard = await screen.findByRole('button', { name: 'Directives, 1 waiting' });
  await app.setOnline(false);
  await fireEvent.press(homeCard);
  for (const name of ['Open camera', 'Take photo', 'Use photo', 'Send 1 photo']) await pressControl(name);
  await screen.findByText('Answer saved');
  return app;
}

async function openRequest(orgFields?) {
  const app = await renderAsRespondent(orgFields);
  await app.navigate('PhotoRequest', { photoRequestId: 'request-1' });
  await screen.findByText('Photo needed');
  return app;
}

test('an offline answer is sent once on reconnection, with the time that it was taken', async () => {
  const { server, setOnline } = await answerOffline();

  await setOnline(true);

  await screen.findByText('Sent for review');
  expect(server.listRequests(ANSWER_ROUTE).map(({ body }) => body)).toMatchObject([
    { attempt: 1, attachmentIds: [expect.any(String)], takenAt: expect.any(String) },
  ]);
});

test('an offline answer leaves the badge and the Home card at once', async () => {
  await answerOffline();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Directives, All done' })).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Broadcasts' })).toBeVisible();
});

test('the camera opens with the reference in view', async () => {
  await openRequest();

  await pressControl('Open camera');

  expect(await screen.findByRole('img', { name: 'Reference photo' })).toBeVisible();
});

test("a colleague's answer shows who sent it", async () => {
  const { emitEvent } = await openRequest();

  await emitEvent('photo_response.updated', buildSubmittedResponse('downtown'));

  expect(await screen.findByText('Priya Raman answered for Downtown.')).toBeVisible();
});

test('a decline is sent only with a reason', async () => {
  const { server } = await openRequest();
  await pressControl("Can't do this");
  await pressControl('Send');
  await screen.findByText(/^Give a reason/);

  await fireEvent.changeText(screen.getByLabelText("Why can't you do this?"), 'The delivery is late');
  await pressControl('Send');

  await waitFor(() =>
    expect(server.listRequests(ANSWER_ROUTE)).toMatchObject([
      { body: { note: 'The delivery is late', attachmentIds: [] } },
    ]),
  );
});

test('an expired trial offers no way to answer', async () => {
  await openRequest({ status: 'expired' });

  expect(screen.queryByRole('button', { name: /Open camera|Can't do this/ })).toBeNull();
});
