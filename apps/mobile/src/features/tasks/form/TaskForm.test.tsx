import { fireEvent, screen } from '@testing-library/react-native';

import { buildMessage, buildPhoto } from '../../../../test/builders';
import { ErrorResponse } from '../../../../test/fakes/server';
import { renderApp } from '../../../../test/renderApp';
import { FakeTaskServer, pressButton } from '../../../../test/tasks';

let server;

beforeEach(() => {
  server = new FakeTaskServer();
});

async function openForm(params?) {
  const app = await renderApp({ server });
  await app.navigate('CreateTask', params);
  return app;
}

async function chooseAssignee(name) {
  await pressButton(/^Assign to/);
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function createRestock() {
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Restock');
  await chooseAssignee(/Maya/);
  await pressButton('Create task');
}

test('names the missing title and assignee', async () => {
  await openForm();

  await pressButton('Create task');

  expect(await screen.findByText('Say what needs doing.')).toBeVisible();
  expect(screen.getByText('Choose who should do it.')).toBeVisible();
});

test('a task created offline can be started at once, and both arrive in order', async () => {
  const app = await openForm();
  await chooseAssignee(/Maya/);
  await app.setOnline(false);
  await createRestock();
  await pressButton('Start task');

  await app.setOnline(true);

  await server.waitForBody('POST /tasks/:id/status');
  expect(server.tasks).toMatchObject([{ title: 'Restock', status: 'in_progress' }]);
});

test('a draft is there after a restart', async () => {
  const { device, unmount } = await openForm();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Restock');
  await unmount();

  await (await renderApp({ server, device })).navigate('CreateTask');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Restock');
});

test('a discarded draft is gone when the form opens again', async () => {
  const { navigate } = await openForm();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Restock');

  await pressButton('Discard draft');
  await pressButton('Discard');
  await navigate('CreateTask');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a task from a message links its text and photo without another upload', async () => {
  const message = buildMessage({ body: 'Lights are out', attachment: buildPhoto() });
  await openForm({ message });

  await chooseAssignee(/Maya/);
  await pressButton('Create task');

  expect(await server.waitForBody('POST /tasks')).toMatchObject({
    title: 'Lights are out',
    sourceMessageId: message.id,
    attachmentIds: [message.attachment.id],
  });
  expect(server.listRequests('POST /attachments')).toEqual([]);
});

test('an edit sends only what changed', async () => {
  const task = server.addCreatedTask({ description: 'Knitwear', dueAt: '2020-01-01T12:00:00Z' });
  await (await renderApp({ server })).navigate('EditTask', { task });

  await fireEvent.changeText(screen.getByLabelText('Title'), 'Refill');
  await pressButton('Save');

  expect(await server.waitForBody('PATCH /tasks/:id')).toEqual({ clientId: expect.any(String), title: 'Refill' });
});

test('a task whose assignee left meanwhile can be sent to someone else', async () => {
  server.on('POST /tasks', ({ body }) =>
    body.assigneeId === server.maya.id
      ? new ErrorResponse(400, 'assignee_inactive')
      : server.addCreatedTask({ ...body, id: body.clientId }),
  );
  await openForm();
  await createRestock();

  await pressButton('Edit and send again');
  await chooseAssignee(/Sam/);
  await pressButton('Send again');

  expect(await screen.findByRole('button', { name: 'Start task' })).toBeVisible();
  expect(server.tasks).toMatchObject([{ title: 'Restock', assigneeId: server.member.id }]);
  expect(screen.queryByText(/didn't go through/)).toBeNull();
});
