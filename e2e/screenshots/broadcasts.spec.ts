import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { LONG_NAME } from '../support/longNames';
import { PHOTO_PATH } from '../support/phone';
import { expect, test } from '../support/test';

test('broadcasts of a recipient', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await phone.openTab('Broadcasts');
  await expect(phone.getText('Needs your acknowledgement')).toBeVisible();
  await phone.captureScreen('broadcasts');

  await phone.getButton(/Check the fire exits/).click();
  await phone.captureScreen('broadcast-acknowledged');
});

test('broadcasts of a sender', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await phone.openTab('Broadcasts');
  await phone.getButton('Sent by me').click();
  await expect(phone.getText('Withdrawn')).toBeVisible();
  await phone.captureScreen('broadcasts-sent');

  await phone.getButton(/Winter window goes live/).click();
  await expect(phone.getText('Jonas Lind')).toBeVisible();
  await phone.captureScreen('broadcast-receipts');

  await phone.getButton('Search recipients').click();
  await phone.getField('Name or location').fill('river');
  await expect(phone.getText('Omar Diallo')).toBeHidden();
  await phone.captureScreen('broadcast-recipient-search');

  await phone.getField('Name or location').fill('warehouse');
  await expect(phone.getText('No matches')).toBeVisible();
  await phone.captureScreen('broadcast-recipient-no-matches');
});

test('broadcast composer', async ({ org, openPhone }) => {
  const east = await org.admin.post('/teams', { name: 'East' });
  await org.admin.post('/teams', { name: 'West' });
  await org.admin.patch(`/members/${org.member.memberId}`, { teamIds: [east.id] });
  const phone = await openPhone(org.manager);
  await phone.openTab('Broadcasts');
  await expect(phone.getText('No broadcasts yet')).toBeVisible();
  await phone.captureScreen('broadcasts-empty');

  await phone.getButton('New broadcast').click();
  await phone.getButton('Send announcement').click();
  await phone.captureScreen('broadcast-composer-invalid');

  await phone.page.getByRole('tab', { name: 'Selected teams' }).click();
  await phone.page.getByRole('checkbox', { name: /East/ }).click();
  await phone.captureScreen('broadcast-composer-teams');

  await phone.getButton(/^Done/).click();
  await phone.getField('Title').fill('Winter window goes live today');
  await phone.getField('Message').fill('Follow the planogram and have the window finished before opening.');
  await phone.page.getByRole('switch', { name: 'Directive' }).click();
  await phone.getButton(/^Attach/).click();
  await phone.pickFiles(/^Photo/);
  await expect(phone.getButton(/^Remove/)).toBeVisible();
  await phone.captureScreen('broadcast-composer');

  await phone.setOnline(false);
  await phone.getButton('Send directive').click();
  await phone.captureScreen('broadcast-confirmation');

  await phone.getButton('Send now').click();
  await expect(phone.getText('Sending…')).toBeVisible();
  await phone.captureScreen('broadcasts-queued');
});

test('a directive with long names, from sending to withdrawal', async ({ org, openPhone }) => {
  const [manager, member] = await Promise.all([org.addMember(LONG_NAME, 'manager'), org.addMember(LONG_NAME)]);
  const team = await org.admin.post('/teams', { name: LONG_NAME });
  await org.admin.patch(`/members/${member.memberId}`, { teamIds: [team.id] });
  const attachments = await Promise.all([
    manager.uploadFile('window.jpg', readFileSync(PHOTO_PATH)),
    manager.uploadFile('winter-planogram.txt', Buffer.from('Centre mannequin: red scarf')),
  ]);
  const { id: broadcastId } = await manager.post('/broadcasts', {
    clientId: randomUUID(),
    title: 'Winter window goes live today in every store, including the counters and the pop-up at the harbour',
    body: 'Follow the planogram and have the window finished before opening.',
    audience: 'teams',
    teamIds: [team.id],
    isDirective: true,
    attachmentIds: attachments.map(({ id }) => id),
  });
  const [sender, recipient] = await Promise.all([openPhone(manager), openPhone(member)]);
  await recipient.openTab('Broadcasts');
  await expect(recipient.getText('Needs your acknowledgement')).toBeVisible();
  await recipient.captureScreen('broadcasts-long-names');

  await recipient.getButton(/Winter window/).click();
  await recipient.captureScreen('broadcast-directive');

  await recipient.setOnline(false);
  await recipient.getButton(/^Acknowledge$/).click();
  await expect(recipient.getText('Sending…')).toBeVisible();
  await recipient.captureScreen('broadcast-acknowledgement-queued');

  await sender.navigate('BroadcastDetail', { broadcastId });
  await sender.getButton('Remind 1 person').click();
  await expect(sender.getText('Reminder sent')).toBeVisible();
  await sender.captureScreen('broadcast-reminded');

  await sender.getButton('More options').click();
  await sender.getButton('Withdraw broadcast').click();
  await sender.captureScreen('broadcast-withdrawal');

  await sender.getButton(/^Withdraw$/).click();
  await recipient.setOnline(true);
  await expect(recipient.getText(/There is nothing you need to do/)).toBeVisible();
  await recipient.captureScreen('broadcast-withdrawn');

  await recipient.getButton('Go back').click();
  await recipient.captureScreen('broadcasts-withdrawn');
});

test('a directive after the trial', async ({ openPhone, org }) => {
  const { id: broadcastId } = await org.manager.post('/broadcasts', {
    clientId: randomUUID(),
    title: 'Check the fire exits',
    audience: 'all',
    isDirective: true,
  });
  await org.setTrialEnd(new Date(Date.now() - 1000));
  const phone = await openPhone(org.member);
  await phone.navigate('BroadcastDetail', { broadcastId });
  await expect(phone.page.getByRole('heading', { name: 'Check the fire exits' })).toBeVisible();
  await phone.captureScreen('broadcast-trial-ended');

  await phone.navigate('BroadcastDetail', { broadcastId: randomUUID() });
  await expect(phone.getText('No longer available')).toBeVisible();
  await phone.captureScreen('broadcast-no-access');
});
