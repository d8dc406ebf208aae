import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { FakeTaskServer, pressButton } from '../../../../test/tasks';

// For the whole file: React Native keeps timer handles between tests, and clearing a fake one for real hangs Node.
jest.useFakeTimers();

test('a double tap takes one step', async () => {
  const server = new FakeTaskServer();
  const task = server.addTask();
  const app = await renderApp({ server });
  await app.navigate('TaskDetail', { taskId: task.id });
  await screen.findByText(/assigned this to/);
  await app.setOnline(false);

  await pressButton('Start task');
  await fireEvent.press(screen.getByRole('button', { name: /Start task|Mark as done/ }));

  expect(await screen.findByRole('button', { name: 'Mark as done', disabled: false })).toBeVisible();
});
