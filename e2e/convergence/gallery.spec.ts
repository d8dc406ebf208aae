import { randomUUID } from 'node:crypto';

import { expectScreenToConverge } from '../support/convergence';
import { sendPhoto } from '../support/gallery';
import { expect, test } from '../support/test';

test('the gallery converges', async ({ org, openPhone }) => {
  const deletedMessage = await sendPhoto(org, org.manager, 'Old window');

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.openTab('Gallery');
      await expect(phone.getButton(/^Photo by/).first()).toBeVisible();
    },
    async write() {
      const { attachmentId } = await sendPhoto(org, org.manager, 'New window');
      const broadcast = { title: 'Copy this window', audience: 'all', attachmentIds: [attachmentId] };
      const retractedBroadcast = await org.manager.post('/broadcasts', { ...broadcast, clientId: randomUUID() });
      await org.manager.post('/broadcasts', { ...broadcast, clientId: randomUUID() });
      await sendPhoto(org, org.admin, 'Rail');
      await org.manager.delete(`/broadcasts/${retractedBroadcast.id}`);
      await org.manager.delete(`/messages/${deletedMessage.id}`);
    },
    expectedText: /^Broadcast$/,
  });
});
