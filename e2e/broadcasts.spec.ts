import { randomUUID } from 'node:crypto';

import type { ApiUser } from './support/api';
import { expect, test } from './support/test';

const TITLE = 'Winter window goes live today';

function sendDirective(sender: ApiUser) {
  return sender.post('/broadcasts', { clientId: randomUUID(), title: TITLE, audience: 'all', isDirective: true });
}

test('check 2: a member has no broadcast button', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);

  await phone.openTab('Broadcasts');

  await expect(phone.getText('No broadcasts yet')).toBeVisible();
  await expect(phone.getButton(/(New|Write a) broadcast/)).toHaveCount(0);
});

test('check 4: a targeted directive reaches only East, and its sender sees who is pending', async ({
  org,
  openPhone,
}) => {
  const [east, colleague] = await Promise.all([
    org.admin.post('/teams', { name: 'East' }),
    org.addMember('Priya Raman'),
  ]);
  await Promise.all(
    [org.member, colleague].map(({ memberId }) => org.admin.patch(`/members/${memberId}`, { teamIds: [east.id] })),
  );
  const [sender, recipient] = await Promise.all([openPhone(org.manager), openPhone(org.member)]);
  await Promise.all([sender.openTab('Broadcasts'), recipient.openTab('Broadcasts')]);

  await sender.getButton('New broadcast').click();
  await sender.page.getByRole('tab', { name: 'Selected teams' }).click();
  await sender.page.getByRole('checkbox', { name: /East/ }).click();
  await sender.getButton(/^Done/).click();
  await sender.getField('Title').fill(TITLE);
  await sender.page.getByRole('switch', { name: 'Directive' }).click();
  await sender.getButton('Send directive').click();
  await expect(sender.getText('Send to 2 people?')).toBeVisible();
  await sender.getButton('Send now').click();
  await sender.getButton(TITLE).click();
  await expect(sender.getText('Sam Adler')).toBeVisible();
  await recipient.getButton(TITLE).click();
  await recipient.getButton(/^Acknowledge$/).click();

  await expect(sender.page.getByRole('group', { name: '1 acknowledged' })).toBeVisible();
  await expect(sender.page.getByRole('group', { name: '1 pending' })).toBeVisible();
  await expect(sender.getText('Priya Raman')).toBeVisible();
  await expect(sender.getText('Sam Adler')).toBeHidden();
  expect((await org.admin.get('/broadcasts')).items).toEqual([]);
});

test('check 5: a broadcast has no reply composer', async ({ org, openPhone }) => {
  await sendDirective(org.manager);
  const phone = await openPhone(org.member);

  await phone.openTab('Broadcasts');
  await phone.getButton(TITLE).click();

  await expect(phone.page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
});

test('an offline acknowledgement survives a restart and reaches the sender', async ({ org, openPhone }) => {
  const directive = await sendDirective(org.manager);
  const phone = await openPhone(org.member);
  await phone.waitForCache(TITLE);
  await phone.setOnline(false);

  await phone.getButton('Directives, 1 waiting').click();
  await phone.getButton(/^Acknowledge$/).click();
  await expect(phone.getText('Sending…')).toBeVisible();
  await phone.restart();
  await expect(phone.getButton('Directives, All done')).toBeVisible();
  await phone.setOnline(true);

  await expect.poll(async () => (await org.manager.get(`/broadcasts/${directive.id}`)).stats.acknowledgedCount).toBe(1);
});
