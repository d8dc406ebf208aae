import { fireEvent, screen } from '@testing-library/react-native';

import { buildLocation, buildMember, buildWorkspace } from '../../../test/builders';
import { ErrorResponse } from '../../../test/fakes/server';
import { buildTeam, getTimestampIn, renderAdminApp } from '../../../test/orgBuilders';
import { pressControl } from '../../../test/press';

test('reports a duplicate name under its field', async () => {
  const app = await renderAdminApp({ routes: { 'POST /locations': new ErrorResponse(409, 'duplicate_name') } });
  await app.navigate('EditLocation');

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Downtown');
  await pressControl('Add location');

  expect(await screen.findByText('Another location already has this name.')).toBeVisible();
});

test('a deleted location leaves the list', async () => {
  const location = buildLocation();
  const routes = { 'DELETE /locations/:id': { ...location, deletedAt: getTimestampIn(0), version: 2 } };
  const app = await renderAdminApp({ locations: [location], routes });
  await app.navigate('Locations');

  await pressControl(/Downtown/);
  await pressControl('Delete location');
  await pressControl('Delete location');

  expect(await screen.findByText('No locations yet')).toBeVisible();
});

test('a team edit sends only who was added and removed', async () => {
  const team = buildTeam();
  const members = ['Priya Raman', 'Jonas Lind'].map((displayName) => buildMember({ displayName, teamIds: [team.id] }));
  const app = await renderAdminApp({ teams: [team], members, routes: { 'PATCH /teams/:id': team } });
  await app.navigate('Teams');

  await pressControl(/East/);
  await pressControl('Members: 2 people');
  await pressControl(/Priya Raman/, 'checkbox');
  await pressControl(/Sam Adler/, 'checkbox');
  await pressControl(/^Done/);
  await pressControl('Save');

  await screen.findByRole('heading', { name: 'Teams' });
  expect(app.server.listRequests('PATCH /teams/:id')[0].body).toEqual({
    name: 'East',
    addMemberIds: [app.server.member.id],
    removeMemberIds: [members[0].id],
  });
});

test('closing the organization needs its name', async () => {
  const app = await renderAdminApp();
  await app.navigate('CloseOrg');

  await fireEvent.changeText(screen.getByLabelText('Organization name'), 'Test');
  await pressControl('Delete everything');

  expect(await screen.findByText(/That doesn't match/)).toBeVisible();
  expect(app.server.listRequests('DELETE /org')).toEqual([]);
});

test('the setup checklist stays hidden while the empty workspace list offers the next actions', async () => {
  await renderAdminApp();

  await screen.findByText('Create your first workspace');

  expect(screen.queryByText('Get set up')).toBeNull();
});

test('the setup checklist marks a finished step', async () => {
  const app = await renderAdminApp({ routes: { 'GET /workspaces': { items: [buildWorkspace()] } } });
  await screen.findByText('0 of 2 done');

  await app.emitEvent('location.updated', buildLocation());

  expect(await screen.findByRole('button', { name: 'Add your locations, done' })).toBeVisible();
});
