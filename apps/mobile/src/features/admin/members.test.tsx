import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildOrg } from '../../../test/builders';
import { ErrorResponse } from '../../../test/fakes/server';
import { buildTeam, renderAdminApp } from '../../../test/orgBuilders';
import { pressControl } from '../../../test/press';

const east = buildTeam();
const priya = buildMember({ displayName: 'Priya Raman', teamIds: [east.id] });

async function openMembers(fields = {}) {
  const app = await renderAdminApp({ members: [priya], teams: [east], ...fields });
  await app.navigate('Members');
  return app;
}

test('finds one of 2,000 members without accents and without a request', async () => {
  const members = Array.from({ length: 2000 }, (_, index) => buildMember({ displayName: `Member ${index}` }));
  const { server } = await openMembers({ members: [...members, buildMember({ displayName: 'Zoë Müller' })] });

  await fireEvent.changeText(await screen.findByLabelText('Search members'), 'zoe mul');

  expect(await screen.findByText('Zoë Müller')).toBeVisible();
  expect(server.listRequests('GET /members')).toHaveLength(1);
});

test('filters by team', async () => {
  await openMembers();

  await pressControl('Team filter: all');
  await pressControl('East', 'radio');

  expect(screen.getByText('Priya Raman')).toBeVisible();
  expect(screen.queryByText('Sam Adler')).toBeNull();
});

test('shows a changed role', async () => {
  await openMembers({ routes: { 'PATCH /members/:id': ({ body }) => ({ ...priya, ...body, version: 2 }) } });

  await pressControl(/Priya Raman/);
  await pressControl(/^Role ?Member/);
  await pressControl(/^Manager/, 'radio');

  expect(await screen.findByRole('button', { name: /^Role ?Manager/ })).toBeVisible();
});

test('explains why the last admin keeps the role', async () => {
  await openMembers({ routes: { 'PATCH /members/:id': new ErrorResponse(409, 'last_admin') } });

  await pressControl(/Sam Adler/);
  await pressControl(/^Role ?Admin/);
  await pressControl(/^Member/, 'radio');
  await pressControl('Change role');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeVisible();
});

test('removes a member after the trial has ended', async () => {
  await openMembers({ org: buildOrg({ status: 'expired' }), routes: { 'DELETE /members/:id': {} } });

  await pressControl(/Priya Raman/);
  await pressControl('Remove from organization');
  await pressControl('Remove');

  expect(await screen.findByText('Priya Raman was removed')).toBeVisible();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('an open admin screen closes when the role is taken away', async () => {
  const app = await openMembers();
  await screen.findByText('Priya Raman');
  app.server.member = { ...app.server.member, role: 'member', version: 2 };

  await app.emitEvent('member.updated', app.server.member);

  expect(await screen.findByText('For admins only')).toBeVisible();
});
