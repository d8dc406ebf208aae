import { expect, test } from './support/test';

test('a notification that starts the app opens its message', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  const { sequence } = await org.manager.sendText(org.topic.id, 'Doors open at 9');
  const data = { screen: 'Chat', topicId: org.topic.id, sequence: String(sequence) };

  await phone.page.evaluate((json) => localStorage.setItem('notificationTap', json), JSON.stringify(data));
  await phone.restart();

  await expect(phone.getText('Doors open at 9', { exact: true })).toBeVisible();
  await expect(phone.getField('Message')).toBeVisible();
});

test('the server accepts the token that the app registers', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);

  const [response] = await Promise.all([phone.page.waitForResponse('**/push-token'), phone.restart()]);

  expect(response.status()).toBe(204);
});
