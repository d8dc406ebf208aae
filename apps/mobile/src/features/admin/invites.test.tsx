import { fireEvent, screen } from '@testing-library/react-native';

import { buildLocation } from '../../../test/builders';
import { ErrorResponse } from '../../../test/fakes/server';
import { buildInvite, buildTeam, DAY_MS, getTimestampIn, renderAdminApp } from '../../../test/orgBuilders';
import { pressControl } from '../../../test/press';
import { getInviteStatus } from './inviteStatus';

async function openCreateInvite() {
  const app = await renderAdminApp({
    teams: [buildTeam()],
    locations: [buildLocation()],
    routes: {
      'POST /invites': ({ body }) => buildInvite(body),
      'GET /invites': new ErrorResponse(500, 'internal_error'),
    },
  });
  await app.navigate('CreateInvite');
  return app;
}

test.each([
  [{}, '7 days left'],
  [{ maxUses: 20, useCount: 19, expiresAt: getTimestampIn(DAY_MS / 2) }, '1 day left'],
  [{ useCount: 1 }, 'Used'],
  [{ expiresAt: getTimestampIn(-1) }, 'Expired'],
])('labels an invite with %j as %s', (fields, expectedLabel) => {
  expect(getInviteStatus(buildInvite(fields), Date.now()).label).toBe(expectedLabel);
});

test('creates an invite for several people with its presets', async () => {
  const { server } = await openCreateInvite();

  await pressControl('Several people', 'switch');
  await fireEvent.changeText(screen.getByLabelText('How many people'), '25');
  await pressControl('Location: None');
  await pressControl('Downtown', 'radio');
  await pressControl('Teams: None');
  await pressControl('East', 'checkbox');
  await pressControl(/^Done/);
  await pressControl('Create invite');

  await screen.findByText('ABCD-2345');
  expect(server.listRequests('POST /invites')[0].body).toEqual({
    role: 'member',
    maxUses: 25,
    locationId: server.locations[0].id,
    teamIds: [server.teams[0].id],
    workspaceIds: [],
  });
});

test('a manager invite is single use regardless of the earlier choice', async () => {
  const { server } = await openCreateInvite();

  await pressControl('Several people', 'switch');
  await fireEvent.changeText(screen.getByLabelText('How many people'), 'many');
  await pressControl('Manager', 'tab');
  await pressControl('Create invite');

  await screen.findByText('ABCD-2345');
  expect(server.listRequests('POST /invites')[0].body.maxUses).toBe(1);
});

test('shares the code and its link', async () => {
  const { device } = await openCreateInvite();

  await pressControl('Create invite');
  await pressControl('Share invite');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/ABCD-2345.*awning:\/\/join\/ABCD2345/s));
});

test('a revoked invite leaves the list', async () => {
  const routes = { 'GET /invites': { items: [buildInvite()] }, 'DELETE /invites/:id': {} };
  const app = await renderAdminApp({ routes });
  await app.navigate('Invites');

  await pressControl(/ABCD-2345/);
  await pressControl('Revoke invite');
  await pressControl('Revoke');

  expect(await screen.findByText('No invites yet')).toBeVisible();
});
