import { ApiUser } from '../support/api';
import { LONG_NAME } from '../support/longNames';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

async function captureScreens(phone, namesByRoute) {
  for (const [route, name] of Object.entries(namesByRoute)) {
    await phone.navigate(route);
    await phone.captureScreen(name);
  }
}

test('onboarding', async ({ baseURL, org, openPhone }) => {
  const { code } = await org.admin.post('/invites', { role: 'member' });
  const phone = await openPhone(await ApiUser.signIn(baseURL, 'nora@northshop.example'));
  await captureScreens(phone, { Welcome: 'welcome', CreateOrg: 'create-org' });
  await phone.navigate('InviteCode');
  await phone.getField('Invite code').fill('ABCD-0000');
  await phone.getButton('Continue').click();
  await expect(phone.getText(/We don't know that code/)).toBeVisible();
  await phone.captureScreen('invite-code-unknown');

  await phone.page.goto(`/?link=awning://join/${code}`);
  await expect(phone.getText('Join Northshop')).toBeVisible();
  await phone.captureScreen('join-org');
});

test('removed member', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await org.admin.delete(`/members/${org.member.memberId}`);
  await expect(phone.getText(/no longer a member/)).toBeVisible();
  await phone.captureScreen('welcome-removed');
});

test('new organization', async ({ baseURL, openPhone }) => {
  const admin = await ApiUser.signIn(baseURL);
  await admin.post('/orgs', { name: LONG_NAME, displayName: LONG_NAME });
  await admin.post('/workspaces', { name: 'Stores', memberIds: [] });
  const phone = await openPhone(admin);
  await expect(phone.getText('Get set up')).toBeVisible();
  await phone.captureScreen('setup-checklist');
  await captureScreens(phone, {
    Settings: 'settings-long-name',
    Members: 'members-long-name',
    Locations: 'locations-empty',
    Teams: 'teams-empty',
    Invites: 'invites-empty',
    CloseOrg: 'close-org',
  });
});

test('settings', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await captureScreens(phone, { EditProfile: 'edit-profile', Settings: 'settings' });
  await phone.getButton('Delete account').click();
  await phone.captureScreen('settings-last-admin');
});

test('members', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await captureScreens(phone, { AdminSettings: 'admin-settings', Members: 'members' });
  await phone.getButton(/Felix Brandt/).click();
  await phone.captureScreen('member');
  await phone.getButton(/^Role Member/).click();
  await phone.captureScreen('member-role');
});

test('invites', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await captureScreens(phone, { Invites: 'invites' });
  await phone.getButton(/0 of 20 used/).click();
  await phone.captureScreen('invite');
  await phone.navigate('CreateInvite');
  await phone.page.getByRole('switch').click();
  await phone.captureScreen('create-invite');
});

test('teams and locations', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await captureScreens(phone, { EditOrg: 'edit-org', CloseOrg: 'close-org-members-remain', Teams: 'teams' });
  await phone.getButton(/East/).click();
  await phone.captureScreen('edit-team');
  await captureScreens(phone, { Locations: 'locations' });
  await phone.getButton('Add location').click();
  await phone.getField('Name').fill('Downtown');
  await phone.getButton('Add location').click();
  await expect(phone.getText(/already has this name/)).toBeVisible();
  await phone.captureScreen('location-duplicate');
});

test('trial', async ({ org, openPhone }) => {
  await org.setTrialEnd(new Date(Date.now() + 5 * DAY_MS));
  const phone = await openPhone(org.admin);
  await expect(phone.getText(/5 days left/)).toBeVisible();
  await phone.captureScreen('trial-ending');
  await phone.getButton(/5 days left/).click();
  await phone.captureScreen('how-to-upgrade');
});

test('expired trial', async ({ openPhone }) => {
  const [admin, member] = await Promise.all([openPhone('clara@fernleaf.example'), openPhone('ravi@fernleaf.example')]);
  await expect(member.getText(/Ask Clara Voss/)).toBeVisible();
  await member.captureScreen('trial-expired-member');
  await admin.captureScreen('trial-expired-admin');
  await captureScreens(admin, { AdminSettings: 'admin-settings-expired', Members: 'members-expired' });
});
