import { expectScreenToConverge } from '../support/convergence';
import { expect, test } from '../support/test';

test('the topic list converges', async ({ org, openPhone }) => {
  const topicsPath = `/workspaces/${org.workspace.id}/topics`;
  const archivedTopic = await org.manager.post(topicsPath, { title: 'Stocktake' });

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.navigate('Topics', { workspaceId: org.workspace.id });
      await expect(phone.getButton(/Window/)).toBeVisible();
    },
    async write() {
      await org.manager.patch(`/topics/${archivedTopic.id}`, { archived: true });
      await org.manager.patch(`/topics/${org.topic.id}`, { title: 'Window photos' });
    },
    expectedText: 'Window photos',
  });
});
