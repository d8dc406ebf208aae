import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMember } from '../../../test/builders';
import { createFakeDevice } from '../../../test/fakes/device';
import { ErrorResponse, FakeServer } from '../../../test/fakes/server';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'sv-SE', currencyCode: 'SEK' }] }));

function createServerWithoutMember() {
  return Object.assign(new FakeServer(), { member: undefined });
}

async function createOrg(server, response) {
  server.on('POST /orgs', () => {
    server.member = buildMember({ role: 'admin' });
    return response;
  });
  await renderApp({ server });
  await pressControl(/Start a free trial/);
  await fireEvent.changeText(screen.getByLabelText('Organization name'), 'Northshop');
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Elin Nordby');
  await pressControl('Create organization');
  await screen.findByText(/30 days left/);
}

test("a new organization takes the currency of the phone's locale", async () => {
  const server = createServerWithoutMember();

  await createOrg(server, server.org);

  expect(server.listRequests('POST /orgs')[0].body.currency).toBe('SEK');
});

test('opens Home when an earlier attempt already created the organization', async () => {
  await createOrg(createServerWithoutMember(), new ErrorResponse(409, 'already_member'));

  expect(screen.getByRole('heading', { name: 'Test org' })).toBeVisible();
});

test('gives each refused code its own message', async () => {
  const { server } = await renderApp({ server: createServerWithoutMember() });
  await pressControl(/Join with an invite code/);
  await fireEvent.changeText(screen.getByLabelText('Invite code'), 'abcd-2345');

  for (const [code, expectedText] of [
    ['invite_unknown', /We don't know that code/],
    ['invite_expired', /That code has expired/],
    ['invite_used', /That code has already been used/],
  ]) {
    server.on('POST /invites/preview', new ErrorResponse(409, code));
    await pressControl('Continue');

    expect(await screen.findByText(expectedText)).toBeVisible();
  }
});

test('an invite link that opened the app before sign-in leads to its organization', async () => {
  const server = createServerWithoutMember().on('POST /invites/preview', { orgName: 'Northshop', role: 'manager' });
  const device = createFakeDevice();
  device.links.emit('awning://join/ABCD2345');

  await renderApp({ server, device });

  expect(await screen.findByRole('heading', { name: 'Join Northshop' })).toBeVisible();
  expect(server.listRequests('POST /invites/preview')[0].body).toEqual({ code: 'ABCD2345' });
});

test('tells a member why an invite link does nothing', async () => {
  const { device } = await renderApp();

  await act(async () => device.links.emit('awning://join/ABCD2345'));

  expect(screen.getByText(/You're already in Test org/)).toBeVisible();
});
