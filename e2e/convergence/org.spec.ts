import { expectScreenToConverge } from '../support/convergence';
import { expect, test } from '../support/test';

test('the member list converges', async ({ org, openPhone }) => {
  const { admin, manager, member, location } = org;
  const [deletedTeam, formerMember] = await Promise.all([
    admin.post('/teams', { name: 'West', memberIds: [manager.memberId] }),
    org.addMember('Jonas Lind'),
  ]);

  await expectScreenToConverge(openPhone, {
    user: admin,
    async openScreen(phone) {
      await phone.navigate('Members');
      await expect(phone.getButton(/Maya Okafor/)).toBeVisible();
    },
    async write() {
      const team = await admin.post('/teams', { name: 'East', memberIds: [member.memberId] });
      await admin.patch(`/teams/${team.id}`, { name: 'North', addMemberIds: [admin.memberId] });
      await admin.delete(`/teams/${deletedTeam.id}`);
      await admin.delete(`/locations/${location.id}`);
      await admin.patch(`/members/${member.memberId}`, { role: 'manager' });
      await formerMember.delete('/me');
      await org.addMember('Priya Raman');
      await member.patch('/me/membership', { displayName: 'Samuel Adler' });
    },
    expectedText: 'Samuel Adler',
  });
});
