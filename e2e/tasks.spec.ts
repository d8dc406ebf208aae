import { assignTask, changeStatus, editTask, openTask } from './support/tasks';
import { expect, test } from './support/test';

async function assignRestockToSam(manager) {
  await manager.openTab('Tasks');
  await manager.page.getByRole('tab', { name: 'Created by me' }).click();
  await manager.getButton('New task').click();
  await manager.getField('Title').fill('Restock');
  await chooseSam(manager);
  await manager.getButton('Create task').click();
  await manager.getButton('Back').click();
}

async function chooseSam(phone) {
  await phone.getButton(/^Assign to/).click();
  await phone.page.getByRole('radio', { name: /Sam Adler.*Downtown/ }).click();
}

async function commentWithPhoto(phone, body) {
  await phone.getField('Comment').fill(body);
  await phone.getButton('Add photo proof').click();
  await phone.pickFiles('Photo library');
  await expect(phone.getButton(/^Remove/)).toBeVisible();
  await phone.getButton(/^Send$/).click();
  await expect(phone.getText('Proof', { exact: true })).toBeVisible();
}

test('acceptance check 6: task flow', async ({ org, openPhone }) => {
  const [manager, member] = await Promise.all([openPhone(org.manager), openPhone(org.member)]);
  await assignRestockToSam(manager);

  await openTask(member, 'Restock');
  await member.getButton('Start task').click();
  await expect(manager.getButton(/^Restock.*In progress/)).toBeVisible();
  await member.getButton('Mark as done').click();

  await expect(manager.getButton(/^Restock, Done/)).toBeVisible();
});

test('acceptance check 6, with the member offline and restarting the app', async ({ org, openPhone }) => {
  const [manager, member] = await Promise.all([openPhone(org.manager), openPhone(org.member)]);
  await assignRestockToSam(manager);
  await member.waitForCache('Restock');
  await member.setOnline(false);

  await member.restart();
  await openTask(member, 'Restock');
  await member.getButton('Start task').click();
  await commentWithPhoto(member, 'Shelves are full');
  await member.restart();
  await openTask(member, 'Restock');
  await member.getButton('Mark as done').click();
  await expect(member.getText("You're offline. 3 items will send later.").last()).toBeVisible();
  await member.restart();
  await member.setOnline(true);

  await manager.getButton(/^Restock, Done.*has a photo/).click();
  await expect(manager.getText('Shelves are full')).toHaveCount(1);
});

test('a comment for a task that was reassigned meanwhile stays with its author', async ({ org, openPhone }) => {
  const task = await assignTask(org.manager, org.member, 'Restock');
  const member = await openPhone(org.member);
  await openTask(member, 'Restock');
  await member.setOnline(false);
  await commentWithPhoto(member, 'Shelves are full');

  await editTask(org.manager, task, { assigneeId: org.admin.memberId });
  await member.setOnline(true);

  await expect(member.getText('Not sent. The task was reassigned.')).toBeVisible();
  await expect(member.getText('Shelves are full')).toBeVisible();
  await expect(member.getButton(/^Photo$/)).toBeVisible();
});

test('a message shows the live status of the task that was made from it', async ({ org, openPhone }) => {
  await org.member.sendText(org.topic.id, 'The window lights are broken');
  const manager = await openPhone(org.manager);
  await manager.navigate('Chat', { topicId: org.topic.id });

  await manager.getText('The window lights are broken', { exact: true }).last().click({ delay: 700 });
  await manager.getButton('Make task').click();
  await chooseSam(manager);
  await manager.getButton('Create task').click();
  await expect.poll(async () => (await org.member.get('/tasks')).items).toHaveLength(1);
  await changeStatus(org.member, (await org.member.get('/tasks')).items[0], 'in_progress');

  await expect(manager.getButton('Task The window lights are broken, In progress')).toBeVisible();
});

test('"tomorrow 08:00", set in Berlin on the eve of summer time, is due at 06:00 UTC', async ({ org, openPhone }) => {
  const manager = await openPhone(org.manager);
  // The app takes the current time from the server.
  await manager.page.route('**/me', async (route) => {
    const me = await (await route.fetch()).json();
    const trialOrg = { ...me.org, trialEndsAt: '2027-04-27T12:00:00Z' };
    await route.fulfill({ json: { ...me, org: trialOrg, serverTime: '2027-03-27T12:00:00Z' } });
  });
  await Promise.all([manager.page.waitForResponse('**/me'), manager.restart()]);

  await manager.navigate('CreateTask');
  await manager.getField('Title').fill('Open the shop');
  await chooseSam(manager);
  await manager.getButton(/^Tomorrow$/).click();
  await manager.getButton(/^Time/).click();
  await manager.page.getByRole('radio', { name: '08' }).click();
  await manager.getButton('Use 08:00').click();
  await manager.getButton('Create task').click();

  await expect.poll(async () => (await org.member.get('/tasks')).items[0]?.dueAt).toBe('2027-03-28T06:00:00Z');
  await manager.page.unrouteAll({ behavior: 'ignoreErrors' });
});
