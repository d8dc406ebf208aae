import { expect, test } from './support/test';

test("removal erases the organization from the member's open app and says why", async ({ org, openPhone }) => {
  const [admin, member] = await Promise.all([openPhone(org.admin), openPhone(org.member)]);
  await member.waitForCache('Stores');

  await admin.navigate('Members');
  await admin.getButton(/Sam Adler/).click();
  await admin.getButton('Remove from organization').click();
  await admin.getButton(/^Remove$/).click();

  await expect(member.getText(/You're no longer a member of Northshop/)).toBeVisible();
  await expect.poll(() => member.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Northshop');
});

test('a promotion applies to an open app', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await expect(phone.getButton(/Stores/)).toBeVisible();

  await org.admin.patch(`/members/${org.member.memberId}`, { role: 'manager' });

  await expect(phone.getButton('Create workspace')).toBeVisible();
});

test('the only member closes the organization and deletes their account', async ({ org, openPhone }) => {
  await Promise.all([org.manager, org.member].map((user) => user.delete('/me/membership')));
  const phone = await openPhone(org.admin);

  await phone.navigate('CloseOrg');
  await phone.getField('Organization name').fill('northshop');
  await phone.getButton('Delete everything').click();
  await phone.getButton(/^Account$/).click();
  await phone.getButton('Delete account').click();
  await phone.getButton('Delete my account').click();

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  await expect(org.admin.get('/me')).rejects.toThrow('401');
});
