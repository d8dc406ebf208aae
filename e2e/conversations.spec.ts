import { getSendButton, pressAndHold, typeAndSend } from './support/chat';
import { sendDirectMessage } from './support/conversations';
import { expect, test } from './support/test';

test('a direct message started from the directory reaches the other phone', async ({ org, openPhone }) => {
  const [sam, maya] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);

  await sam.getButton(/^New message/).click();
  await sam.getButton(/^Maya Okafor/).click();
  await typeAndSend(sam, 'Can I swap Saturday?');

  await maya.getButton(/^Sam Adler, 1 unread/).click();
  await expect(maya.getText('Can I swap Saturday?', { exact: true })).toBeVisible();
});

test("a mention marks the mentioned member's row", async ({ org, openPhone }) => {
  const [sam, maya] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
  await sam.navigate('Chat', { topicId: org.topic.id });

  await sam.getField('Message').pressSequentially('Hi @ma');
  await sam.getButton('Mention Maya Okafor').click();
  await getSendButton(sam).click();

  await expect(maya.getButton(/^Stores, 1 unread, mentions you/)).toBeVisible();
});

test('a reaction made offline survives a restart and is delivered', async ({ org, openPhone }) => {
  await org.manager.sendText(org.topic.id, 'Window is done');
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });
  await pressAndHold(phone, phone.getText('Window is done', { exact: true }));
  await phone.setOnline(false);

  await phone.getButton('React with Like').click();
  await expect(phone.getButton('Like, 1 person, including you')).toBeVisible();
  await phone.restart();
  await phone.setOnline(true);

  const fetchReactions = async () => (await org.manager.get(`/topics/${org.topic.id}/messages`)).items[0].reactions;
  await expect.poll(fetchReactions).toEqual([{ kind: 'like', memberIds: [org.member.memberId] }]);
});

test("a mute and quiet hours are stored, in the phone's time zone", async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });

  await phone.getButton('Topic options').click();
  await phone.getButton('Mute topic').click();
  await phone.navigate('NotificationSettings');
  await phone.page.getByRole('switch', { name: 'Quiet hours' }).click();

  await expect
    .poll(() => org.member.get('/preferences'))
    .toMatchObject({ mutedIds: [org.topic.id], quietHours: { timeZone: 'Europe/Berlin' } });
});

test('an admin removes a direct message that was reported on an expired trial', async ({ org, openPhone }) => {
  const { topicId } = await sendDirectMessage(org.manager, org.member, 'Something rude');
  await org.setTrialEnd(new Date(Date.now() - 60_000));
  const [sam, elin] = await Promise.all([openPhone(org.member), openPhone(org.admin)]);
  await sam.navigate('Chat', { topicId });

  await pressAndHold(sam, sam.getText('Something rude', { exact: true }));
  await sam.getButton(/^Report$/).click();
  await sam.page.getByRole('radio', { name: 'Bullying or harassment' }).click();
  await sam.getButton('Send report').click();
  await elin.getButton(/1 reported message/).click();
  await elin.getButton('Remove message').click();
  await elin.getButton(/^Remove$/).click();

  await expect(sam.getText('Message deleted')).toBeVisible();
});

test('a block closes the conversation on both phones', async ({ org, openPhone }) => {
  const { topicId } = await sendDirectMessage(org.manager, org.member, 'Hello');
  const [sam, maya] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
  await Promise.all([sam.navigate('Chat', { topicId }), maya.navigate('Chat', { topicId })]);

  await sam.getButton('Conversation options').click();
  await sam.getButton('Block direct messages').click();
  await sam.getButton(/^Block$/).click();

  await expect(sam.getText(/You blocked Maya Okafor/)).toBeVisible();
  await expect(maya.getText(/isn't taking new messages/)).toBeVisible();
});
