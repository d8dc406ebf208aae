import { screen } from '@testing-library/react-native';

import { buildMember } from '../../../test/builders';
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
