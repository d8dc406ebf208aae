import { addComment, assignTask, changeStatus, editTask, openTask } from '../support/tasks';
import { expect, test } from '../support/test';

test('tasks of a member', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await phone.openTab('Tasks');
  await expect(phone.getText('Show all')).toBeVisible();
  await phone.captureScreen('tasks');

  await phone.getButton('Show all').click();
  await phone.captureScreen('tasks-done');
  await phone.getButton('Back').click();

  await openTask(phone, 'Restock');
  await expect(phone.getText('Top three shelves are full.')).toBeVisible();
  await phone.captureScreen('task-detail');
});

test('tasks of a manager', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await phone.openTab('Tasks');
  await phone.page.getByRole('tab', { name: /^Created by me/ }).click();
  await expect(phone.getText('Fix window lights')).toBeVisible();
  await phone.captureScreen('tasks-created');

  await openTask(phone, 'Return damaged stock');
  await phone.getButton('More options').click();
  await phone.captureScreen('task-menu');
  await phone.getButton('Edit').click();
  await phone.captureScreen('task-edit');
});

test('the message of a task', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await expect(phone.getButton(/^Due today/)).toBeVisible();
  await phone.captureScreen('task-home-card');
  await phone.openTab('Tasks');
  await phone.page.getByRole('tab', { name: /^Created by me/ }).click();
  await openTask(phone, 'Fix window lights');
  await phone.page.getByRole('link', { name: /Window displays/ }).click();
  await expect(phone.getButton(/^Task Fix window lights/)).toBeVisible();
  await phone.captureScreen('task-on-message');
});

test('new task', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await phone.navigate('CreateTask');
  await phone.getButton('Create task').click();
  await phone.captureScreen('task-create-invalid');

  await phone.getField('Title').fill('Swap sale signage');
  await phone.getButton(/^Assign to/).click();
  await phone.captureScreen('task-create-assignee');
  await phone.page.getByRole('radio', { name: /Felix/ }).click();
  await phone.getButton(/^Tomorrow$/).click();
  await phone.getButton(/^Time/).click();
  await phone.captureScreen('task-create-time');
});

test('task list states', async ({ org, openPhone }) => {
  const phone = await openPhone(org.manager);
  await phone.openTab('Tasks');
  await expect(phone.getText('Nothing to do')).toBeVisible();
  await phone.captureScreen('tasks-assigned-empty');

  await phone.page.getByRole('tab', { name: /^Created by me/ }).click();
  await expect(phone.getText('No tasks created yet')).toBeVisible();
  await phone.captureScreen('tasks-empty');

  const leaver = await org.addMember('Maximiliane-Alexandrina Wolfeschlegelsteinhausen-Bergerdorff');
  const longTitle = 'Move every winter coat from the stockroom to the front rail, sorted by size and then by colour';
  const task = await assignTask(org.manager, leaver, longTitle, { dueAt: '2020-01-01T12:00:00Z' });
  await addComment(leaver, task, 'I got as far as size M.');
  await changeStatus(org.member, await assignTask(org.manager, org.member, 'Restock'), 'in_progress');
  await org.admin.delete(`/members/${leaver.memberId}`);
  await expect(phone.getText('Needs assignee')).toBeVisible();
  await phone.captureScreen('tasks-needs-assignee');
  await openTask(phone, longTitle);
  await phone.captureScreen('task-needs-assignee');

  await org.setTrialEnd(new Date(0));
  await phone.restart();
  await openTask(phone, 'Restock');
  await expect(phone.getText('Your free trial has ended').last()).toBeVisible();
  await phone.captureScreen('task-trial-ended');
});

test('a task for someone who leaves before it is sent', async ({ org, openPhone }) => {
  const leaver = await org.addMember('Maximiliane-Alexandrina Wolfeschlegelsteinhausen-Bergerdorff');
  const phone = await openPhone(org.manager);
  await phone.navigate('CreateTask', { assigneeId: leaver.memberId });
  await phone.getField('Title').fill('Windows, entrances and front tables for the spring campaigns');
  await phone.getButton('Back').click();
  await phone.navigate('CreateTask', { assigneeId: leaver.memberId });
  await expect(phone.getButton(/^Assign to: Maximiliane/)).toBeVisible();
  await phone.captureScreen('task-create-draft');

  await phone.setOnline(false);
  await phone.getButton('Create task').click();
  await org.admin.delete(`/members/${leaver.memberId}`);
  await phone.setOnline(true);
  await expect(phone.getButton('Edit and send again')).toBeVisible();
  await phone.captureScreen('task-not-sent');
});

test('writes that come too late', async ({ org, openPhone }) => {
  const cancelled = await assignTask(org.manager, org.member, 'Restock');
  const reassigned = await assignTask(org.manager, org.member, 'Steam coats');
  const phone = await openPhone(org.member);
  await openTask(phone, 'Steam coats');
  await phone.setOnline(false);
  await phone.getField('Comment').fill('All twenty are back on the rail.');
  await phone.getButton('Add photo proof').click();
  await phone.pickFiles('Photo library');
  await expect(phone.getButton(/^Remove/)).toBeVisible();
  await phone.captureScreen('task-comment');
  await phone.getButton(/^Send$/).click();
  await phone.getButton('Back').click();
  await openTask(phone, 'Restock');
  await phone.getButton('Start task').click();
  await expect(phone.getButton('Mark as done')).toBeEnabled();
  await phone.captureScreen('task-offline');

  await changeStatus(org.manager, cancelled, 'cancelled');
  await editTask(org.manager, reassigned, { assigneeId: org.admin.memberId });
  await phone.setOnline(true);
  await expect(phone.getText(/2 items didn't/).last()).toBeVisible();
  await phone.captureScreen('task-cancelled');
  await phone.getButton('Back').click();
  await phone.captureScreen('tasks-not-sent');
  await phone.getButton(/^Steam coats/).click();
  await phone.captureScreen('task-reassigned');
});
