import { expect, test } from '../support/test';

for (const permission of ['askable', 'blocked']) {
  test(`notifications ${permission}`, async ({ openPhone }) => {
    const phone = await openPhone('sam@northshop.example');
    await phone.page.evaluate((value) => localStorage.setItem('notificationPermission', value), permission);
    await phone.restart();
    await expect(phone.getButton(/^Stores/)).toBeVisible();
    await phone.captureScreen(`notifications-${permission}`);
  });
}

test('notification settings while notifications are blocked', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.page.evaluate(() => localStorage.setItem('notificationPermission', 'blocked'));
  await phone.navigate('NotificationSettings');
  await expect(phone.getText('Open settings')).toBeVisible();
  await phone.captureScreen('notification-settings-blocked');
});
