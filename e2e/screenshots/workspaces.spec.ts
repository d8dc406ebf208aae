import { expect, test } from '../support/test';

test('workspaces', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await expect(phone.getText('Wholesale partners')).toBeVisible();
  await phone.captureScreen('workspaces');

  await phone.getButton('Create workspace').click();
  await phone.getButton('Create workspace').click();
  await phone.captureScreen('create-workspace-invalid');

  await phone.getButton(/^Members/).click();
  await phone.page.getByRole('checkbox', { name: /West/ }).click();
  await phone.captureScreen('create-workspace-members');
});

test('topics', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await phone.getButton(/^Stores/).click();
  await phone.getButton(/Window displays/).click();
  await phone.getButton('Attach').click();
  await phone.captureScreen('chat-attach');
});
