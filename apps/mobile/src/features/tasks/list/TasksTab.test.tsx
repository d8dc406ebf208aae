import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildWorkspace } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { FakeTaskServer, pressButton } from '../../../../test/tasks';

let server;

beforeEach(() => {
  server = new FakeTaskServer();
});

async function openTasksTab() {
  const app = await renderApp({ server });
  await app.navigate('Home', { screen: 'Tasks' });
  return app;
}

const findRow = (name) => screen.findByRole('button', { name });

test('a task turns overdue on screen when its time passes', async () => {
  const task = server.addTask();
  const app = await openTasksTab();
  await findRow(/^Restock.*Open/);

  await app.emitEvent('task.updated', server.changeTask(task.id, { dueAt: new Date(Date.now() + 2000).toISOString() }));

  expect(await findRow(/^Restock, Due.*Open/)).toBeVisible();
  expect(await findRow(/^Restock.*Overdue/)).toBeVisible();
});

test('a response that was in flight does not bring back a reassigned task', async () => {
  const task = server.addTask();
  let answerRequest;
  const answered = new Promise((resolve) => (answerRequest = resolve));
  server.on('GET /tasks', () => answered.then(() => ({ items: [task] })));
  const app = await openTasksTab();

  await app.emitEvent('access.changed', { id: task.id });
  await app.emitEvent('task.updated', server.addTask({ title: 'Steam coats' }));
  await findRow(/^Steam coats/);
  answerRequest();
  await app.emitEvent('task.updated', server.addTask({ title: 'Count cards' }));
  await findRow(/^Count cards/);

  expect(screen.queryByText('Restock')).toBeNull();
});

test('the creator sees that the task of a removed member needs an assignee', async () => {
  server.addCreatedTask();
  const app = await openTasksTab();
  await fireEvent.press(screen.getByRole('tab', { name: 'Created by me' }));

  await app.emitEvent('member.updated', { ...server.maya, active: false, version: 2 });

  expect(await findRow(/^Restock.*Needs assignee/)).toBeVisible();
});

test('the other list names its unseen tasks', async () => {
  server.addCreatedTask({ status: 'done', unseenBy: [server.member.id] });

  await openTasksTab();

  expect(await screen.findByRole('tab', { name: 'Created by me · 1' })).toBeVisible();
});

test('"Mark all seen" sends a marker for each unseen task', async () => {
  const tasks = [1, 2].map(() => server.addTask({ unseenBy: [server.member.id] }));
  await openTasksTab();

  await pressButton('Mark all seen');

  const { items } = await server.waitForBody('PUT /task-seen-markers');
  expect(items).toEqual(tasks.map(({ id }) => ({ taskId: id, version: 1 })));
});

test('the Home card counts overdue tasks', async () => {
  server.addTask({ dueAt: '2020-01-01T12:00:00Z' });
  server.addTask();
  server.on('GET /workspaces', { items: [buildWorkspace()] });
  const app = await renderApp({ server });

  await pressButton('Due today, 1 overdue');

  await waitFor(() => expect(app.getRoute().name).toBe('Tasks'));
});

test('the list pages through the active tasks, and then shows the finished ones', async () => {
  const activeTasks = ['First', 'Second', 'Third'].map((title) => server.addTask({ title }));
  const doneTask = server.addTask({ status: 'done' });
  server.on('GET /tasks', ({ query: { filter, cursor = 0 } }) => {
    if (filter !== 'active') return { items: filter === 'done' ? [doneTask] : [] };
    return { items: [activeTasks[cursor]], nextCursor: cursor < 2 ? String(Number(cursor) + 1) : undefined };
  });

  await openTasksTab();

  expect(await findRow(/^Restock, Done/)).toBeVisible();
  expect(screen.getByText('Third')).toBeVisible();
});

test('the list opens from the cache after an offline restart', async () => {
  server.addTask();
  const { device, unmount } = await openTasksTab();
  await findRow(/^Restock/);
  await act(async () => device.lifecycle.emit(false));
  await unmount();
  server.isReachable = false;

  await (await renderApp({ server, device })).navigate('Home', { screen: 'Tasks' });

  expect(await findRow(/^Restock/)).toBeVisible();
});
