import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildWorkspace } from '../../../test/builders';
import { ErrorResponse, FakeServer } from '../../../test/fakes/server';
import { renderAdminApp } from '../../../test/orgBuilders';
import { renderApp } from '../../../test/renderApp';

async function openCreateWorkspace() {
  const server = new FakeServer();
  server.member.role = 'manager';
  server.members = [buildMember({ displayName: 'Priya Raman' })];
  server.on('POST /workspaces', ({ body }) => buildWorkspace({ name: body.name }));
  server.on('GET /workspaces/:id', buildWorkspace());
  const app = await renderApp({ server });
  await app.navigate('CreateWorkspace');
  return app;
}

test('creates a workspace with the chosen members', async () => {
  const { server } = await openCreateWorkspace();

  await fireEvent.changeText(screen.getByLabelText('Name'), ' Stores ');
  await fireEvent.press(screen.getByRole('button', { name: /^Members/ }));
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Priya Raman/ }));
  await fireEvent.press(screen.getByRole('button', { name: /^Done/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Create workspace' }));

  expect(await screen.findByRole('heading', { name: 'Stores' })).toBeVisible();
  expect(server.listRequests('POST /workspaces')[0].body).toEqual({
    name: 'Stores',
    memberIds: [server.members[0].id],
  });
});

test('keeps the name when the server fails', async () => {
  const { server } = await openCreateWorkspace();
  server.on('POST /workspaces', new ErrorResponse(500, 'internal_error'));

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Stores');
  await fireEvent.press(screen.getByRole('button', { name: 'Create workspace' }));

  expect(await screen.findByText(/Something went wrong on our side/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stores');
});

test('offers no member picker to the only member of the organization', async () => {
  const app = await renderAdminApp();

  await app.navigate('CreateWorkspace');

  expect(await screen.findByLabelText('Name')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Members/ })).toBeNull();
});
