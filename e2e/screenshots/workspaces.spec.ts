import { ApiUser } from '../support/api';
import { pressAndHold } from '../support/chat';
import { LONG_NAME } from '../support/longNames';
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

test('topics and workspace details', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await phone.getButton(/^Stores/).click();
  await expect(phone.getButton(/^Deliveries/)).toBeVisible();
  await phone.captureScreen('topics');

  await phone.getButton('Create topic').click();
  await phone.captureScreen('create-topic');
  await phone.getButton('Back').click();

  await phone.openTab('Archived');
  await pressAndHold(phone, phone.getButton(/^Stocktake/));
  await phone.captureScreen('topics-archived-menu');
  await phone.getButton('Rename topic').click();
  await phone.getButton('Back').click();

  await phone.getButton('Workspace details').click();
  await expect(phone.getText('Felix Brandt')).toBeVisible();
  await phone.captureScreen('workspace-details');
  await phone.getButton('Leave workspace').click();
  await phone.captureScreen('workspace-leave');
});

test('all workspaces', async ({ org, openPhone }) => {
  await org.manager.post('/workspaces', {
    name: 'Regional visual merchandising and seasonal window champions',
    memberIds: [],
  });
  const phone = await openPhone(org.admin);
  await phone.getButton(/^Manage$/).click();
  await expect(phone.getText(/Not joined/)).toBeVisible();
  await phone.captureScreen('all-workspaces');

  await phone.getButton(/^Regional/).click();
  await expect(phone.getButton('Join workspace')).toBeVisible();
  await phone.captureScreen('workspace-details-not-joined');
});

test('no workspaces', async ({ baseURL, org, openPhone }) => {
  const founder = await ApiUser.signIn(baseURL);
  await founder.post('/orgs', { name: 'Northshop', displayName: 'Maya Okafor' });
  const adminPhone = await openPhone(founder);
  await expect(adminPhone.getText('Create your first workspace')).toBeVisible();
  await adminPhone.captureScreen('workspaces-empty-admin');

  const memberPhone = await openPhone(await org.addMember('Priya Raman'));
  await expect(memberPhone.getText('No workspaces yet')).toBeVisible();
  await memberPhone.captureScreen('workspaces-empty-member');
});

test('no topics', async ({ org, openPhone }) => {
  const phone = await openPhone(org.manager);
  await phone.getButton(/^Stores/).click();
  await phone.openTab('Archived');
  await expect(phone.getText('No archived topics')).toBeVisible();
  await phone.captureScreen('topics-archived-empty');

  await org.manager.patch(`/topics/${org.topic.id}`, { archived: true });
  await phone.openTab('Open');
  await expect(phone.getText('No open topics')).toBeVisible();
  await phone.captureScreen('topics-empty');
});

test('member search in a large workspace', async ({ org, openPhone }) => {
  const names = [LONG_NAME, ...Array.from({ length: 8 }, (_, index) => `Seasonal helper ${index + 1}`)];
  const members = await Promise.all(names.map((name) => org.addMember(name)));
  await org.manager.post(`/workspaces/${org.workspace.id}/members`, {
    memberIds: members.map(({ memberId }) => memberId),
  });
  const phone = await openPhone(org.manager);
  await phone.navigate('WorkspaceDetails', { workspaceId: org.workspace.id });
  await phone.getField('Search members').fill('ma');
  await phone.getButton(`Remove ${LONG_NAME}`).scrollIntoViewIfNeeded();
  await phone.captureScreen('workspace-details-search');

  await phone.getButton(`Remove ${LONG_NAME}`).click();
  await phone.captureScreen('workspace-remove-member');
});
