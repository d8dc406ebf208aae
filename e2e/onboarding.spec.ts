import { ApiUser } from './support/api';
import { expect, test } from './support/test';

test('acceptance 1, trial start: a new user creates Northshop and sees the admin role and 30 days left', async ({
  baseURL,
  openPhone,
}) => {
  const phone = await openPhone(await ApiUser.signIn(baseURL));

  await phone.getButton(/Start a free trial/).click();
  await phone.getField('Organization name').fill('Northshop');
  await phone.getField('Your name').fill('Elin Nordby');
  await phone.getButton('Create organization').click();

  await expect(phone.getText(/30 days left/)).toBeVisible();
  await phone.getButton('Settings').click();
  await expect(phone.getText('Admin', { exact: true })).toBeVisible();
  await phone.getButton(/Admin settings/).click();
  await expect(phone.getText(/30 days left/)).toBeVisible();
});

test('acceptance 2, invite: the invitee enters the code and joins as a member without a broadcast button', async ({
  baseURL,
  org,
  openPhone,
}) => {
  const [admin, invitee] = await Promise.all([openPhone(org.admin), ApiUser.signIn(baseURL).then(openPhone)]);
  await admin.openTab('Broadcasts');
  await expect(admin.getButton('New broadcast').first()).toBeVisible();
  await admin.navigate('Invites');
  await admin.getButton('Invite people').click();
  await admin.getButton('Create invite').click();
  await expect(admin.getButton('Share invite')).toBeVisible();
  const code = await admin.getText(/^\w{4}-\w{4}$/).innerText();

  await invitee.getButton(/Join with an invite code/).click();
  await invitee.getField('Invite code').fill(code.toLowerCase());
  await invitee.getButton('Continue').click();
  await invitee.getField('Your name').fill('Priya Raman');
  await invitee.getButton(/^Join$/).click();

  await invitee.openTab('Broadcasts');
  await expect(invitee.getText(/No broadcasts/)).toBeVisible();
  await expect(invitee.getButton(/broadcast/i)).toHaveCount(0);
  await invitee.getButton('Settings').click();
  await expect(invitee.getText('Member', { exact: true })).toBeVisible();
});
