import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '../../../../test/builders';
import { ErrorResponse } from '../../../../test/fakes/server';
import { buildField, buildTemplate, FakeFormServer } from '../../../../test/formBuilders';
import { renderApp } from '../../../../test/renderApp';

async function openForm(server = new FakeFormServer(), device?) {
  const app = await renderApp({ server, device });
  await app.navigate('FillForm', { templateId: 'template-1' });
  await screen.findByText('Goes to a manager for approval');
  return app;
}

const createServer = (field) => new FakeFormServer([buildTemplate({ fields: [buildField(field)] })]);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('totals amounts that were typed in four styles as 4168 cents', async () => {
  await openForm(createServer({ type: 'line_items' }));

  for (const [index, text] of ['12,50', '8.20', ' 0,99 ', '€19,99'].entries()) {
    await fireEvent.changeText(screen.getByLabelText(`Item ${index + 1} amount`), text);
    await pressButton('Add item');
  }

  expect(screen.getByLabelText('Total €41.68')).toBeVisible();
});

test('refuses decimals in yen with the reason', async () => {
  const server = createServer({ type: 'money', label: 'Amount' });
  server.org.currency = 'JPY';
  await openForm(server);

  await fireEvent.changeText(screen.getByLabelText('Amount'), '12.50');
  await pressButton('Submit');

  expect(await screen.findByText('Amounts in JPY have no decimals.')).toBeVisible();
  expect(server.listRequests('POST /form-submissions')).toEqual([]);
});

test('keeps a draft across a restart', async () => {
  const { server, device, unmount } = await openForm();
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Half done');
  await unmount();

  await openForm(server, device);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half done');
});

test('sends a form with photos that was submitted offline, once, after its uploads', async () => {
  const { server, setOnline } = await openForm(createServer({ key: 'photos', type: 'photo' }));
  await setOnline(false);
  for (const photoCount of [1, 2]) {
    await pressButton('Add photo');
    await pressButton('Photo library');
    await waitFor(() => expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(photoCount));
  }
  await pressButton('Submit');
  await screen.findByText('Waiting to send');

  await setOnline(true);

  await screen.findByText('Pending');
  const photoIds = server.listRequests('POST /attachments/:id/complete').map(({ params }) => params.id);
  expect(server.listRequests('POST /form-submissions').map(({ body }) => body.values)).toEqual([{ photos: photoIds }]);
});

test('returns the answers of a refused submission to the form', async () => {
  const { server } = await openForm();
  server.on('POST /form-submissions', new ErrorResponse(409, 'currency_changed'));
  await fireEvent.changeText(screen.getByLabelText('Note'), 'All tidy');
  await pressButton('Submit');

  await pressButton('Edit and send again');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('All tidy');
});

async function submitRefusedNote() {
  const { server } = await openForm();
  server.on('POST /form-submissions', new ErrorResponse(400, 'invalid_input', { note: 'invalid' }));
  await fireEvent.changeText(screen.getByLabelText('Note'), 'All tidy');
  await pressButton('Submit');
}

test("names the field of the server's error on a refused submission", async () => {
  await submitRefusedNote();

  expect(await screen.findByText('Note: Check this answer.')).toBeVisible();
});

test("shows the server's error beside its field until the answer is edited", async () => {
  await submitRefusedNote();
  await pressButton('Edit and send again');
  expect(await screen.findByText('Check this answer.')).toBeVisible();

  await fireEvent.changeText(screen.getByLabelText('Note'), 'Mostly tidy');

  await waitFor(() => expect(screen.queryByText('Check this answer.')).toBeNull());
});

test('warns while no other member can approve', async () => {
  const { emitEvent } = await openForm();
  expect(await screen.findByText(/^Nobody can approve this yet/)).toBeVisible();

  await emitEvent('member.updated', buildMember({ role: 'admin' }));

  await waitFor(() => expect(screen.queryByText(/^Nobody can approve this yet/)).toBeNull());
});
