import { pressAndHold } from '../support/chat';
import { blockMember, muteChat, reportMessage, sendDirectMessage, setReaction } from '../support/conversations';
import { sendPhoto } from '../support/gallery';
import { LONG_NAME } from '../support/longNames';
import { expect, test } from '../support/test';

test('direct messages', async ({ org, openPhone }) => {
  const colleague = await org.addMember(LONG_NAME);
  const team = await org.admin.post('/teams', { name: 'East' });
  await org.admin.patch(`/members/${org.manager.memberId}`, { locationId: org.location.id, teamIds: [team.id] });
  const phone = await openPhone(org.member);
  await expect(phone.getText('Talk privately with a colleague')).toBeVisible();
  await phone.captureScreen('conversations-none');

  await phone.getButton(/^New message/).click();
  await phone.captureScreen('people');

  await phone.getButton('Profile: Maya Okafor').click();
  await phone.captureScreen('profile');

  await phone.getButton(/^Message$/).click();
  await expect(phone.getText(/Only the two of you/)).toBeVisible();
  await phone.captureScreen('conversation-empty');

  await sendDirectMessage(org.member, org.manager, 'Could I swap my Saturday shift for Sunday?');
  await sendDirectMessage(org.manager, org.member, 'Yes. The rota is updated.');
  await phone.getButton('Conversation options').click();
  await phone.captureScreen('conversation-menu');

  await phone.getButton('Block direct messages').click();
  await phone.captureScreen('block-confirmation');

  await phone.getButton(/^Block$/).click();
  await phone.captureScreen('conversation-blocked');

  await phone.navigate('BlockedPeople');
  await phone.captureScreen('blocked-people');

  const { topicId } = await sendDirectMessage(colleague, org.member, 'Do you have spare hangers?');
  await muteChat(org.member, { id: topicId });
  await org.manager.sendText(org.topic.id, '@Sam Adler lights?', {
    mentions: [{ memberId: org.member.memberId, text: '@Sam Adler' }],
  });
  await phone.restart();
  await expect(phone.getButton(/muted/)).toBeVisible();
  await phone.captureScreen('conversations-home');

  await phone.navigate('Conversations');
  await phone.captureScreen('conversations');

  await blockMember(colleague, org.member);
  await phone.navigate('Chat', { topicId });
  await expect(phone.getText(/isn't taking/)).toBeVisible();
  await phone.captureScreen('conversation-closed');
});

test('mentions, reactions and notification settings', async ({ org, openPhone }) => {
  const mentions = [
    { memberId: org.member.memberId, text: '@Sam Adler' },
    { memberId: org.admin.memberId, text: '@Elin Nordby' },
  ];
  const question = await org.manager.sendText(
    org.topic.id,
    '@Sam Adler can you send @Elin Nordby a photo of the window?',
    { mentions },
  );
  const answer = await org.admin.sendText(org.topic.id, 'Best week of the year so far.');
  await setReaction(org.member, question, 'done');
  for (const user of [org.manager, org.member]) await setReaction(user, answer, 'celebrate');
  await setReaction(org.manager, answer, 'love');
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });
  await phone.getField('Message').fill('On it @');
  await expect(phone.getButton('Mention Maya Okafor')).toBeVisible();
  await phone.captureScreen('mentions');

  await pressAndHold(phone, phone.getText(answer.body, { exact: true }));
  await phone.captureScreen('reaction-picker');

  await phone.getButton('See who reacted').click();
  await phone.captureScreen('reactors');

  await phone.restart();
  await phone.navigate('NotificationSettings');
  await phone.captureScreen('notification-settings-off');

  await Promise.all([muteChat(org.member, org.topic), muteChat(org.member, org.workspace)]);
  await phone.page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect(phone.getButton('Unmute Window displays')).toBeVisible();
  await phone.captureScreen('notification-settings');

  await phone.getButton(/^Quiet from/).click();
  await phone.captureScreen('quiet-hours-time');
});

test('reports', async ({ org, openPhone }) => {
  const message = await sendDirectMessage(org.manager, org.member, 'Nobody here wants to work your shifts with you.');
  const sam = await openPhone(org.member);
  await sam.navigate('ReportMessage', { message });
  await sam.page.getByRole('radio', { name: 'Bullying or harassment' }).click();
  await sam.captureScreen('report-message');

  await sam.navigate('BlockedPeople');
  await sam.captureScreen('blocked-people-none');

  const elin = await openPhone(org.admin);
  await elin.navigate('Reports');
  await expect(elin.getText('Nothing to review')).toBeVisible();
  await elin.captureScreen('reports-none');

  await reportMessage(org.manager, await sendPhoto(org, org.member, 'Buy my old stock'), 'spam');
  await reportMessage(org.member, message);
  await expect(elin.getText(message.body)).toBeVisible();
  await elin.captureScreen('reports');

  await elin.getButton('Back').click();
  await elin.captureScreen('reports-home');
});

test('no conversations', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.navigate('Conversations');
  await expect(phone.getText('No conversations yet')).toBeVisible();
  await phone.captureScreen('conversations-empty');
});
