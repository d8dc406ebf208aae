import { expect, test } from './support/test';

const EXPIRED_TITLE = 'Your free trial has ended';
const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance 10, expired trial: sending is disabled with an upgrade notice and history stays readable', async ({
  org,
  openPhone,
}) => {
  await org.manager.sendText(org.topic.id, 'Winter windows go live today.');
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });
  await phone.getField('Message').fill('Ours is in.');

  await org.setTrialEnd(new Date());

  await expect(phone.getText(EXPIRED_TITLE)).toBeVisible();
  await expect(phone.getText(/Ask Elin Nordby to upgrade/)).toBeVisible();
  await expect(phone.getButton(/^Send$/)).toBeHidden();
  await expect(phone.getText('Winter windows go live today.')).toBeVisible();
});

test('a message queued before expiry stays, and is sent once the restriction is lifted', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });
  await phone.getField('Message').fill('Queued in the stockroom');
  await phone.setOnline(false);
  await phone.getButton(/^Send$/).click();
  await org.setTrialEnd(new Date());
  await phone.setOnline(true);
  await expect(phone.getText(/Not sent\. The free trial has ended/)).toBeVisible();
  await expect(phone.getText(EXPIRED_TITLE)).toBeVisible();

  await org.setTrialEnd(new Date(Date.now() + DAY_MS));
  await expect(phone.getField('Message')).toBeVisible();
  await phone.getText(/Not sent/).click();
  await phone.getButton('Try again').click();

  const listMessages = async () => (await org.manager.get(`/topics/${org.topic.id}/messages`)).items;
  await expect.poll(listMessages).toMatchObject([{ body: 'Queued in the stockroom' }]);
});
