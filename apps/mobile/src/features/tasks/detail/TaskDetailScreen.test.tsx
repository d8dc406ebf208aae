import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTopic } from '../../../../test/builders';
import { ErrorResponse } from '../../../../test/fakes/server';
import { renderApp } from '../../../../test/renderApp';
import { buildActivity, FakeTaskServer, pressButton } from '../../../../test/tasks';

let server;

beforeEach(() => {
  server = new FakeTaskServer();
});

async function openTask(task) {
  const app = await renderApp({ server });
  await app.navigate('TaskDetail', { taskId: task.id });
  await screen.findByText(/assigned this to/);
  return app;
}

async function sendComment(body) {
  await fireEvent.changeText(screen.getByLabelText('Comment'), body);
  await pressButton('Send');
}

test('starting a task that was already started is no failure', async () => {
  server.on('POST /tasks/:id/status', new ErrorResponse(409, 'status_unchanged'));
  await openTask(server.addTask());

  await pressButton('Start task');
  await server.waitForBody('POST /tasks/:id/status');

  await waitFor(() => expect(screen.queryByText(/You started this/)).toBeNull());
});

test('a comment on a task that was cancelled meanwhile stays, with the reason', async () => {
  server.on('POST /tasks/:id/comments', new ErrorResponse(409, 'task_cancelled'));
  await openTask(server.addTask());

  await sendComment('Shelves are full');

  expect(await screen.findByText('Not sent. The task was cancelled.')).toBeVisible();
  expect(screen.getByText('Shelves are full')).toBeVisible();
});

test('a comment that is being typed stays when the task is reassigned', async () => {
  const task = server.addTask();
  const app = await openTask(task);
  await fireEvent.changeText(screen.getByLabelText('Comment'), 'Half done');

  await app.emitEvent('access.changed', { id: task.id });

  expect(await screen.findByText('This task was reassigned')).toBeVisible();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Half done');
});

test('a comment whose event precedes its response is shown once', async () => {
  const task = server.addTask();
  server.on('POST /tasks/:id/comments', () => new Promise(() => undefined));
  const app = await openTask(task);
  await sendComment('On it');
  const { clientId } = await server.waitForBody('POST /tasks/:id/comments');

  await app.emitEvent(
    'task.activity',
    buildActivity({ id: clientId, taskId: task.id, authorId: server.member.id, body: 'On it' }),
  );

  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getAllByText('On it')).toHaveLength(1);
  await app.setOnline(false);
});

test('the creator cancels after confirming', async () => {
  await openTask(server.addCreatedTask());

  await pressButton('More options');
  await pressButton('Cancel task');
  await screen.findByText('Cancel this task?');
  await pressButton('Cancel task');

  expect(await server.waitForBody('POST /tasks/:id/status')).toMatchObject({ status: 'cancelled' });
});

test('the assignee is offered no edit or cancellation', async () => {
  await openTask(server.addTask());

  await pressButton('More options');

  await screen.findByRole('button', { name: 'Copy text' });
  expect(screen.queryByRole('button', { name: /Edit|Reassign|Cancel task/ })).toBeNull();
});

test('a change that arrives in the background is marked seen only on return', async () => {
  const task = server.addTask();
  const app = await openTask(task);
  await act(async () => app.device.lifecycle.emit(false));
  await app.emitEvent('task.updated', server.changeTask(task.id, { title: 'Refill', unseenBy: [server.member.id] }));
  await screen.findByText('Refill');
  expect(server.listRequests('PUT /task-seen-markers')).toEqual([]);

  await act(async () => app.device.lifecycle.emit(true));

  expect(await server.waitForBody('PUT /task-seen-markers')).toEqual({ items: [{ taskId: task.id, version: 2 }] });
});

test('the source link opens the topic at the message', async () => {
  server.on('GET /topics/:id', buildTopic());
  const app = await openTask(server.addTask({ sourceTopicId: 'topic-1', sourceSequence: 7 }));
  server.on('GET /topics/:id/messages', { items: [], lastSequence: 0, lastReadSequence: 0 });

  await fireEvent.press(await screen.findByRole('link', { name: 'Open the message in Window displays' }));

  expect(app.getRoute()).toMatchObject({ name: 'Chat', params: { topicId: 'topic-1', sequence: 7 } });
});

test('an ended trial disables the next step and the composer', async () => {
  server.org.status = 'expired';

  await openTask(server.addTask());

  expect(screen.getByRole('button', { name: 'Start task' })).toBeDisabled();
  expect(screen.queryByLabelText('Comment')).toBeNull();
});
