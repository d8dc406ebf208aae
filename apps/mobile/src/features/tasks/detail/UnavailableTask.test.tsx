import { screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../../test/fakes/server';
import { renderApp } from '../../../../test/renderApp';
import { FakeTaskServer } from '../../../../test/tasks';

test('a task that the member cannot read has no comment bar', async () => {
  const server = new FakeTaskServer();
  server.on('GET /tasks/:id', new ErrorResponse(404, 'not_found'));

  await (await renderApp({ server })).navigate('TaskDetail', { taskId: 'task-of-another-member' });

  expect(await screen.findByText('No longer available')).toBeVisible();
  expect(screen.queryByText("You can't comment on this task.")).toBeNull();
});
