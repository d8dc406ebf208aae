import { randomUUID } from 'node:crypto';

import type { ApiUser } from '../support/api';
import { expectScreenToConverge } from '../support/convergence';
import { expect, test } from '../support/test';

async function sendBroadcast(sender: ApiUser, title: string, isDirective: boolean): Promise<string> {
  return (await sender.post('/broadcasts', { clientId: randomUUID(), title, audience: 'all', isDirective })).id;
}

function acknowledgeDirective(recipient: ApiUser, broadcastId: string) {
  return recipient.post(`/broadcasts/${broadcastId}/acknowledge`, { clientId: randomUUID() });
}

test('the broadcast feed converges', async ({ org, openPhone }) => {
  const directiveId = await sendBroadcast(org.admin, 'Check the fire exits', true);
  const mistakeId = await sendBroadcast(org.admin, 'Sale starts on Monday', true);

  await expectScreenToConverge(openPhone, {
    user: org.manager,
    async openScreen(phone) {
      await phone.openTab('Broadcasts');
      await expect(phone.getText('Check the fire exits')).toBeVisible();
    },
    async write() {
      await acknowledgeDirective(org.manager, directiveId);
      await org.admin.delete(`/broadcasts/${mistakeId}`);
      await org.manager.put(`/broadcasts/${await sendBroadcast(org.admin, 'Best December', false)}/read`);
      await acknowledgeDirective(org.member, await sendBroadcast(org.manager, 'Winter window', true));
    },
    expectedText: '1 of 2 acknowledged',
  });
});

test('the receipts of a directive converge', async ({ org, openPhone }) => {
  const removedMember = await org.addMember('Tom Berg');
  const broadcastId = await sendBroadcast(org.manager, 'Winter window', true);

  await expectScreenToConverge(openPhone, {
    user: org.manager,
    async openScreen(phone) {
      await phone.navigate('BroadcastDetail', { broadcastId });
      await expect(phone.getText('Sam Adler')).toBeVisible();
    },
    async write() {
      await org.member.put(`/broadcasts/${broadcastId}/read`);
      await acknowledgeDirective(org.admin, broadcastId);
      await org.admin.delete(`/members/${removedMember.memberId}`);
      await org.manager.post(`/broadcasts/${broadcastId}/remind`);
    },
    expectedText: 'Reminder sent',
  });
});
