import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '../../../test/builders';
import { FakeChatServer } from '../../../test/chat';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

async function openDetails(role: string) {
  const server = new FakeChatServer();
  server.member.role = role;
  server.members.push(buildMember({ displayName: 'Priya Raman' }));
  const app = await renderApp({ server });
  await app.navigate('WorkspaceDetails', { workspaceId: server.workspace.id });
  await screen.findByText('Maya Okafor');
  return app;
}

test('a manager adds a member', async () => {
  const { server } = await openDetails('manager');
  server.on('POST /workspaces/:id/members', ({ body }) => ({
    ...server.workspace,
    memberIds: [...server.workspace.memberIds, ...body.memberIds],
  }));

  await pressControl('Add people');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Priya Raman/ }));
  await pressControl(/^Done/);

  expect(await screen.findByRole('button', { name: 'Remove Priya Raman' })).toBeVisible();
});

test('a manager removes a member after confirming', async () => {
  const { server } = await openDetails('manager');
  server.on('DELETE /workspaces/:id/members/:memberId', () => void (server.workspace.memberIds = [server.member.id]));

  await pressControl('Remove Maya Okafor');
  await pressControl('Remove');

  await waitFor(() => expect(screen.queryByText('Maya Okafor')).toBeNull());
});

test('a manager renames the workspace', async () => {
  const { server } = await openDetails('manager');
  server.on('PATCH /workspaces/:id', ({ body }) => ({ ...server.workspace, ...body, version: 2 }));

  await pressControl('Rename workspace');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Shops');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Shops' })).toBeVisible();
});

test('a member cannot manage the workspace', async () => {
  await openDetails('member');

  expect(screen.queryByRole('button', { name: /^(Add people|Rename|Remove)/ })).toBeNull();
});

test('leaving shows no progress before it is confirmed', async () => {
  await openDetails('member');

  await pressControl('Leave workspace');

  await screen.findByText('Leave Stores?');
  expect(screen.getByRole('button', { name: 'Leave workspace', includeHiddenElements: true })).not.toBeBusy();
});

test('leaving returns to Home without the workspace', async () => {
  const { server } = await openDetails('member');
  server.on('POST /workspaces/:id/leave', () => server.emitEvent('access.changed', { id: server.workspace.id }));

  await pressControl('Leave workspace');
  await pressControl('Leave');

  expect(await screen.findByText('No workspaces yet')).toBeVisible();
});
