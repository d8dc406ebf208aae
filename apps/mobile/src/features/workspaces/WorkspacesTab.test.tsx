import { screen } from '@testing-library/react-native';

import { buildMember, buildMessage, buildWorkspace } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/server';
import { renderApp } from '../../../test/renderApp';

test('a member without a workspace gets the quick action cards', async () => {
  const server = new FakeServer();
  server.members = [buildMember({ role: 'admin' })];

  await renderApp({ server });

  expect(await screen.findByText('Due today')).toBeVisible();
});

test('a manager without a workspace is told to ask an admin', async () => {
  const server = new FakeServer();
  server.member.role = 'manager';

  await renderApp({ server });

  expect(await screen.findByText(/Ask an admin to add you/)).toBeVisible();
});

test('a founder who is still alone gets no quick action cards', async () => {
  const server = new FakeServer();
  server.member.role = 'admin';

  await renderApp({ server });

  await screen.findByText('Create your first workspace');
  expect(screen.queryByText('Due today')).toBeNull();
});

test('a member without a workspace is told that there is none, and cannot create one', async () => {
  await renderApp({ server: new FakeServer() });

  expect(await screen.findByText('No workspaces yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Create workspace' })).toBeNull();
});

test('lists the workspace with the newest activity first', async () => {
  const server = new FakeServer();
  const buildActiveWorkspace = (name, createdAt) =>
    buildWorkspace({ id: name, name, lastMessage: buildMessage({ createdAt }) });
  const items = [
    buildActiveWorkspace('Older', '2027-01-01T09:00:00Z'),
    buildActiveWorkspace('Newer', '2027-01-02T09:00:00Z'),
  ];
  server.on('GET /workspaces', { items });

  await renderApp({ server });

  const rows = await screen.findAllByRole('button', { name: /^(Older|Newer)/ });
  expect(rows[0]).toHaveAccessibleName(/^Newer/);
});
