import { expectScreenToConverge } from '../support/convergence';
import { expect, test } from '../support/test';

test('a topic converges', async ({ org, openPhone }) => {
  const original = await org.manager.sendText(org.topic.id, 'Which plinth?');
  await org.admin.sendText(org.topic.id, 'The tall one', { replyTo: original.id });

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.navigate('Chat', { topicId: org.topic.id });
      await expect(phone.getText('The tall one', { exact: true })).toBeVisible();
    },
    async write() {
      await org.manager.delete(`/messages/${original.id}`);
      await org.admin.post(`/workspaces/${org.workspace.id}/leave`);
      await org.manager.patch(`/workspaces/${org.workspace.id}`, { name: 'Shops' });
      await org.manager.sendText(org.topic.id, 'Thanks', { locationId: org.location.id });
    },
    expectedText: 'Downtown · Retail',
    ignoredText: /^New$/,
  });
});

test('the workspace list converges', async ({ org, openPhone }) => {
  const createWorkspace = (name, memberIds) => org.manager.post('/workspaces', { name, memberIds });
  const [lost, gained] = [
    await createWorkspace('Events', [org.member.memberId]),
    await createWorkspace('Wholesale', []),
  ];
  const deleted = await org.manager.sendText(org.topic.id, 'First');

  await expectScreenToConverge(openPhone, {
    user: org.member,
    openScreen: (phone) => expect(phone.getButton(/^Stores, \d unread/)).toBeVisible(),
    async write() {
      await org.manager.delete(`/workspaces/${lost.id}/members/${org.member.memberId}`);
      const topic = await org.manager.post(`/workspaces/${gained.id}/topics`, { title: 'Orders' });
      await org.manager.sendText(topic.id, 'Before joining');
      await org.manager.post(`/workspaces/${gained.id}/members`, { memberIds: [org.member.memberId] });
      await org.manager.sendText(org.topic.id, 'Second');
      await org.manager.sendText(org.topic.id, 'Third');
      await org.manager.delete(`/messages/${deleted.id}`);
    },
    expectedText: 'Maya: Third',
  });
});
