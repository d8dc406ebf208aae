import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../test/builders';
import { ErrorResponse, FakeServer } from '../../../test/fakes/server';
import { renderApp } from '../../../test/renderApp';
import type { SearchResult } from '../../api/api.gen';

const TASK_RESULT: SearchResult = {
  id: 'task-1',
  type: 'task',
  source: 'task',
  sourceId: 'task-1',
  title: [
    { text: 'Fold every ', isMatch: false },
    { text: 'scarf', isMatch: true },
  ],
  excerpt: [],
};

async function searchForScarf() {
  const server = new FakeServer()
    .on('GET /search', { items: [TASK_RESULT] })
    .on('GET /tasks/:id', new ErrorResponse(404, 'not_found'));
  const app = await renderApp({ server });
  await fireEvent.press(await screen.findByRole('button', { name: /^Search/ }));
  await fireEvent.changeText(await screen.findByLabelText('Search'), ' scarf ');
  await screen.findByText('Fold every scarf');
  return app;
}

test('a type chip narrows the request', async () => {
  const { server } = await searchForScarf();

  await fireEvent.press(screen.getByRole('button', { name: 'Files' }));

  await waitFor(() =>
    expect(server.listRequests('GET /search').at(-1)?.query).toMatchObject({ q: 'scarf', type: 'file' }),
  );
});

test('a result opens its own screen', async () => {
  const { getRoute } = await searchForScarf();

  await fireEvent.press(screen.getByText('Fold every scarf'));

  expect(getRoute()).toMatchObject({ name: 'TaskDetail', params: { taskId: 'task-1' } });
});

test('a submitted query is offered again', async () => {
  await searchForScarf();

  await fireEvent(screen.getByLabelText('Search'), 'submitEditing');
  await fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByRole('button', { name: 'scarf' })).toBeVisible();
});

test('a deletion refreshes the results on screen', async () => {
  const { server, emitEvent } = await searchForScarf();
  server.on('GET /search', { items: [] });

  await emitEvent('message.deleted', buildMessage({ deletedAt: new Date().toISOString(), version: 2 }));

  expect(await screen.findByText('No matches')).toBeVisible();
});

test('says so when offline', async () => {
  const { setOnline } = await searchForScarf();

  await setOnline(false);

  expect(await screen.findByText('Search needs a connection')).toBeVisible();
});
