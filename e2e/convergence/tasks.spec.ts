import { expectScreenToConverge } from '../support/convergence';
import { addComment, assignTask, changeStatus, editTask } from '../support/tasks';
import { expect, test } from '../support/test';

test('the task list converges', async ({ org, openPhone }) => {
  const { admin, manager, member } = org;
  const [finished, cancelled, reassigned, returned] = await Promise.all(
    ['Restock', 'Steam coats', 'Count cards', 'Swap signs'].map((title) => assignTask(manager, member, title)),
  );

  await expectScreenToConverge(openPhone, {
    user: member,
    async openScreen(phone) {
      await phone.openTab('Tasks');
      await expect(phone.getButton(/^Restock/)).toBeVisible();
    },
    async write() {
      await changeStatus(manager, finished, 'in_progress');
      await changeStatus(manager, finished, 'done');
      await changeStatus(manager, cancelled, 'cancelled');
      await editTask(manager, reassigned, { assigneeId: admin.memberId });
      await editTask(manager, returned, { assigneeId: admin.memberId });
      await editTask(manager, returned, { assigneeId: member.memberId, dueAt: '2020-01-01T12:00:00Z' });
      await assignTask(manager, member, 'Order hangers');
    },
    expectedText: 'Order hangers',
  });
});

test('the timeline of a task converges', async ({ org, openPhone }) => {
  const task = await assignTask(org.manager, org.member, 'Restock');

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.navigate('TaskDetail', { taskId: task.id });
      await expect(phone.getText(/assigned this to you/)).toBeVisible();
    },
    async write() {
      await editTask(org.manager, task, { description: 'Knitwear first' });
      await changeStatus(org.member, task, 'in_progress');
      await addComment(org.manager, task, 'Thank you');
    },
    expectedText: 'Thank you',
  });
});
