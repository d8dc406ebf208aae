import { screen } from '@testing-library/react-native';

import { buildMember, buildOrg } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/server';
import { DAY_MS, getTimestampIn, renderAdminApp } from '../../../test/orgBuilders';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import { countDaysLeft } from './trial';

const EXPIRED_TITLE = 'Your free trial has ended';

function buildExpiredOrg(overrides = {}) {
  return buildOrg({ status: 'expired', trialEndsAt: getTimestampIn(-DAY_MS), ...overrides });
}

test.each([
  [30 * DAY_MS, 30],
  [29 * DAY_MS + 1, 30],
  [1, 1],
  [0, 0],
  [-DAY_MS, 0],
])('%d ms before the end count as %d days', (timeLeftMs, expectedDays) => {
  expect(countDaysLeft('2027-02-01T00:00:00Z', Date.parse('2027-02-01T00:00:00Z') - timeLeftMs)).toBe(expectedDays);
});

test("counts the days by the server's clock when the phone's is wrong", async () => {
  const server = new FakeServer();
  server.on('GET /me', () => ({ ...server.getMe(), serverTime: getTimestampIn(10 * DAY_MS) }));

  await renderApp({ server });

  expect(await screen.findByText('Free trial · 20 days left')).toBeVisible();
});

test('tells an admin what happens when 7 days are left', async () => {
  await renderAdminApp({ org: buildOrg({ trialEndsAt: getTimestampIn(7 * DAY_MS) }) });

  expect(await screen.findByText(/7 days left\. After that, your team can only read/)).toBeVisible();
});

test('turns read-only at the end of the trial without a word from the server', async () => {
  const server = new FakeServer();
  server.org.trialEndsAt = getTimestampIn(500);
  const app = await renderApp({ server });

  await app.setOnline(false);

  expect(await screen.findByText(EXPIRED_TITLE)).toBeVisible();
});

test('lifts the restriction on activation', async () => {
  const app = await renderAdminApp({ org: buildExpiredOrg() });
  await screen.findByText(EXPIRED_TITLE);
  app.server.org = buildOrg({ status: 'active', version: 2 });

  await app.emitEvent('org.updated', app.server.org);

  expect(await screen.findByRole('button', { name: 'Create workspace', disabled: false })).toBeVisible();
  expect(screen.queryByText(EXPIRED_TITLE)).toBeNull();
});

test('names the admin whom a member should ask', async () => {
  const server = new FakeServer();
  server.org = buildExpiredOrg();
  server.members = [buildMember({ displayName: 'Clara Voss', role: 'admin' })];

  await renderApp({ server });

  expect(await screen.findByText(/Ask Clara Voss to upgrade/)).toBeVisible();
});

test("addresses an admin's upgrade e-mail to the upgrade contact", async () => {
  const { device } = await renderAdminApp({ org: buildExpiredOrg({ upgradeContact: 'sales@awning.example' }) });

  await pressControl('How to upgrade');
  await pressControl('Write an e-mail');

  expect(device.links.open).toHaveBeenCalledWith(expect.stringMatching(/^mailto:sales@awning\.example\?.*org-1$/));
});

test('disables the text fields of a form', async () => {
  const app = await renderAdminApp({ org: buildExpiredOrg() });

  await app.navigate('CreateTask');

  expect(await screen.findByLabelText('Title')).toBeDisabled();
});

test('disables the pickers of a form', async () => {
  const app = await renderAdminApp({ org: buildExpiredOrg() });

  await app.navigate('CreateTask');

  expect(await screen.findByRole('button', { name: /^Assign to/ })).toBeDisabled();
});

test('keeps the upgrade button of a disabled form enabled', async () => {
  const app = await renderAdminApp({ org: buildExpiredOrg() });

  await app.navigate('CreateTask');

  expect(await screen.findByRole('button', { name: 'How to upgrade' })).toBeEnabled();
});
