import { randomUUID } from 'node:crypto';

import { blockMember, muteChat, reportMessage, sendDirectMessage, setReaction } from '../support/conversations';
import { expectScreenToConverge } from '../support/convergence';
import { expect, test } from '../support/test';

test('a conversation converges on its reactions and a block', async ({ org, openPhone }) => {
  const message = await sendDirectMessage(org.manager, org.member, 'Rota is up');
  await setReaction(org.manager, message, 'love');

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.navigate('Chat', { topicId: message.topicId });
      await expect(phone.getText('Rota is up', { exact: true })).toBeVisible();
    },
    async write() {
      await setReaction(org.manager, message, 'love', false);
      await setReaction(org.manager, message, 'like');
      await setReaction(org.member, message, 'like');
      await blockMember(org.member, org.manager);
    },
    expectedText: /You blocked Maya/,
    ignoredText: /^New$/,
  });
});

test("an admin's Home converges on conversations, mentions and reports", async ({ org, openPhone }) => {
  const removed = await reportMessage(org.member, await sendDirectMessage(org.manager, org.member, 'Rude'));

  await expectScreenToConverge(openPhone, {
    user: org.admin,
    openScreen: (phone) => expect(phone.getText(/reported message/)).toBeVisible(),
    async write() {
      await org.admin.put(`/reports/${removed.id}/resolution`, { resolution: 'removed' });
      const mentions = [{ memberId: org.admin.memberId, text: '@Elin' }];
      await reportMessage(org.member, await org.manager.sendText(org.topic.id, 'Ask @Elin', { mentions }));
      await reportMessage(org.manager, await org.member.sendText(org.topic.id, 'No'));
      await sendDirectMessage(org.member, org.admin, 'Do you have a minute?');
    },
    expectedText: 'Do you have a minute?',
  });
});

test('notification settings converge', async ({ org, openPhone }) => {
  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.navigate('NotificationSettings');
      await expect(phone.getText('Muted', { exact: true })).toBeVisible();
    },
    async write() {
      await muteChat(org.member, org.topic);
      const quietHours = { startMinute: 1335, endMinute: 360, timeZone: 'Europe/Berlin' };
      await org.member.put('/preferences/quiet-hours', { clientId: randomUUID(), quietHours });
    },
    expectedText: '22:15',
  });
});
