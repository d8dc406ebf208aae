import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import { expect, test } from '../support/test';

test('members offline, without a match and removed', async ({ org, openPhone }) => {
  const phone = await openPhone(org.admin);
  await phone.navigate('Members');
  await expect(phone.getText('Sam Adler')).toBeVisible();
  await phone.setOnline(false);
  await phone.captureScreen('members-offline');

  await phone.setOnline(true);
  await phone.getField('Search members').fill('zeppelin');
  await expect(phone.getText('No matches')).toBeVisible();
  await phone.captureScreen('members-no-matches');

  await phone.getButton('Clear filters').click();
  await phone.getButton(/Sam Adler/).click();
  await org.admin.delete(`/members/${org.member.memberId}`);
  await expect(phone.getText('No longer a member')).toBeVisible();
  await phone.captureScreen('member-removed');
});

test('long names', async ({ org, openPhone }) => {
  await org.member.patch('/me/membership', { displayName: LONG_NAME });
  await org.admin.patch(`/locations/${org.location.id}`, { name: LONG_TITLE });
  const team = await org.admin.post('/teams', { name: LONG_TITLE, memberIds: [org.member.memberId] });
  const phone = await openPhone(org.admin);
  await phone.navigate('Locations');
  await expect(phone.getText(LONG_TITLE)).toBeVisible();
  await phone.captureScreen('locations-long-name');

  await phone.navigate('EditTeam', { teamId: team.id });
  await phone.captureScreen('edit-team-long-name');

  await phone.navigate('MemberDetail', { memberId: org.member.memberId });
  await phone.captureScreen('member-long-name');
});

test('editor that is invalid, fails to save, is left and expires', async ({ org, openPhone }) => {
  const phone = await openPhone(org.admin);
  await phone.navigate('EditTeam');
  await phone.getButton('Create team').click();
  await phone.captureScreen('edit-team-invalid');

  await phone.getField('Name').fill('North');
  await phone.setOnline(false);
  await phone.getButton('Create team').click();
  await expect(phone.getText(/couldn't reach/)).toBeVisible();
  await phone.captureScreen('edit-team-failed');

  await phone.getButton('Back').click();
  await phone.captureScreen('edit-team-discard');

  await phone.getButton('Keep editing').click();
  await phone.setOnline(true);
  await org.setTrialEnd(new Date(0));
  await expect(phone.getText('Your free trial has ended')).toBeVisible();
  await phone.captureScreen('edit-team-expired');
});

test('used and revoked invites', async ({ org, openPhone }) => {
  const invite = await org.admin.post('/invites', { role: 'member' });
  await org.admin.delete(`/invites/${invite.id}`);
  const phone = await openPhone(org.admin);
  await phone.navigate('Invites');
  await phone.getButton(/Used by Sam Adler/).click();
  await phone.captureScreen('invite-used');

  await phone.navigate('Invite', { inviteId: invite.id });
  await expect(phone.getText('Invite revoked')).toBeVisible();
  await phone.captureScreen('invite-revoked');
});

test('admin settings without the role', async ({ org, openPhone }) => {
  const phone = await openPhone(org.manager);
  await phone.navigate('AdminSettings');
  await phone.captureScreen('admin-settings-no-access');
});
