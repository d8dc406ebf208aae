import { join } from 'node:path';

import { getSendButton, pressAndHold, sendUpdates, typeAndSend } from './support/chat';
import { expect, test } from './support/test';

const VIDEO_PATH = join(__dirname, '../dev/preview/assets/rail.mp4');
const PDF_FILE = { name: 'Витрина 春 50%.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') };

async function openTopic(phone) {
  await phone.getButton(/^Stores/).click();
  await phone.getButton(/^Window displays/).click();
}

async function attachAndSend(phone, menuLabel: string | RegExp, files?) {
  await phone.getButton('Attach').click();
  await phone.pickFiles(menuLabel, files);
  await getSendButton(phone).click();
}

test('acceptance check 3: a photo sent offline shows "Sending…", survives a restart and is delivered once', async ({
  org,
  openPhone,
}) => {
  const [sender, colleague] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
  await colleague.navigate('Chat', { topicId: org.topic.id });
  await openTopic(sender);
  await sender.waitForCache('Window displays');
  await sender.setOnline(false);

  await attachAndSend(sender, 'Photo library');
  await expect(sender.getText('Sending…')).toBeVisible();
  await sender.restart();
  await openTopic(sender);
  await expect(sender.getText('Sending…')).toBeVisible();
  await sender.setOnline(true);

  await expect(sender.getText('Sending…')).toBeHidden();
  await expect(colleague.getText('Downtown · Retail')).toHaveCount(1);
});

for (const isOnline of [true, false]) {
  test(`each message kind sent ${isOnline ? 'online' : 'offline'} reaches a colleague in order`, async ({
    org,
    openPhone,
  }) => {
    const [sender, colleague] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
    await Promise.all([openTopic(sender), openTopic(colleague)]);
    await expect(sender.getText('No messages yet')).toBeVisible();
    await sender.setOnline(isOnline);

    await attachAndSend(sender, 'Photo library');
    await attachAndSend(sender, 'Photo library', [VIDEO_PATH]);
    await attachAndSend(sender, /^File$/, [PDF_FILE]);
    await sender.getButton('Record a voice note').click();
    await expect(sender.getText('0:01')).toBeVisible();
    await sender.getButton('Send voice note').click();
    await expect(sender.getButton('Record a voice note')).toBeVisible();
    await typeAndSend(sender, '<b>x</b>');
    await sender.setOnline(true);

    await expect(colleague.getText('<b>x</b>', { exact: true })).toBeVisible();
    for (const name of [/^Photo$/, /^Video/, /^Open Витрина 春 50%\.pdf/, /^Play/])
      await expect(colleague.getButton(name)).toHaveCount(1);
    const { items } = await org.manager.get(`/topics/${org.topic.id}/messages`);
    expect(items.map(({ kind }) => kind)).toEqual(['image', 'video', 'file', 'voice', 'text']);
  });
}

test('deleting a message removes it from the quote that a colleague sees', async ({ org, openPhone }) => {
  const original = await org.member.sendText(org.topic.id, 'The door code is 4471');
  await org.manager.sendText(org.topic.id, 'Not here, please', { replyTo: original.id });
  const [sender, colleague] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
  await Promise.all([openTopic(sender), openTopic(colleague)]);
  await expect(colleague.getText(/4471/)).toHaveCount(2);

  await pressAndHold(sender, sender.getText('The door code is 4471', { exact: true }));
  await sender.getButton('Delete').click();
  await sender.page
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(colleague.getText(/Message deleted/)).toHaveCount(2);
  await expect(colleague.getText(/4471/)).toHaveCount(0);
});

async function scrollUntilVisible(phone, text: string, deltaY: number) {
  await phone.page.mouse.move(200, 300);
  await expect(async () => {
    await phone.page.mouse.wheel(0, deltaY);
    await expect(phone.getText(text, { exact: true })).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('a quote jumps to an old message, from which paging works both ways', async ({ org, openPhone }) => {
  const updates = await sendUpdates(org.member, org.topic.id, 200);
  await org.member.sendText(org.topic.id, 'About this one', { replyTo: updates[59].id });
  const phone = await openPhone(org.member);
  await openTopic(phone);

  await phone.getButton('Sam Adler Update 60').click();

  await expect(phone.page.getByTestId('highlighted-message')).toHaveText('Update 60');
  await expect(phone.getText('Update 60', { exact: true })).toBeInViewport();
  await scrollUntilVisible(phone, 'Update 20', -400);
  await scrollUntilVisible(phone, 'Update 100', 400);
  await phone.getButton('Jump to latest').click();
  await expect(phone.getText('About this one')).toBeInViewport();
});

test('a topic opens at its first unread message, and a new one does not move the list', async ({ org, openPhone }) => {
  await sendUpdates(org.manager, org.topic.id, 90);
  await org.member.put(`/topics/${org.topic.id}/read-marker`, { sequence: 10 });
  const phone = await openPhone(org.member);
  await openTopic(phone);
  const firstUnread = phone.getText('Update 11', { exact: true });
  await expect(phone.getText('New', { exact: true })).toBeInViewport();
  await expect.poll(async () => (await org.member.get('/unread')).items[0].lastReadSequence).toBeGreaterThan(10);
  const position = await firstUnread.boundingBox();

  await org.manager.sendText(org.topic.id, 'One more');

  const { unreadCount } = (await org.member.get('/unread')).items[0];
  await expect(phone.getButton(`Jump to latest, ${unreadCount} unread`)).toBeVisible();
  expect(await firstUnread.boundingBox()).toEqual(position);
});

test('messages missed while offline are shown from the first', async ({ org, openPhone }) => {
  await org.manager.sendText(org.topic.id, 'Good morning');
  const phone = await openPhone(org.member);
  await openTopic(phone);
  await expect.poll(async () => (await org.member.get('/unread')).items).toEqual([]);
  await phone.setOnline(false);
  await sendUpdates(org.manager, org.topic.id, 60);

  await phone.setOnline(true);

  await expect(phone.getButton(/^Jump to latest, \d+ unread/)).toBeVisible();
  await expect(phone.getText('Update 1', { exact: true })).toBeInViewport();
});

test('the latest message stays in view when the keyboard takes half of the screen', async ({ org, openPhone }) => {
  await sendUpdates(org.member, org.topic.id, 40);
  const phone = await openPhone(org.member);
  await openTopic(phone);
  await typeAndSend(phone, 'The window is ready.');
  await expect(phone.getText('The window is ready.', { exact: true })).toBeInViewport();
  await expect(phone.getText('Sending…')).toBeHidden();

  await phone.page.setViewportSize({ width: 390, height: 400 });

  await expect(phone.getText('The window is ready.', { exact: true })).toBeInViewport();
});

test('a reply with a photo can be sent above the keyboard of a small phone', async ({ org, openPhone }) => {
  await org.manager.sendText(org.topic.id, 'Is the window ready?');
  const phone = await openPhone(org.member);
  await openTopic(phone);
  await pressAndHold(phone, phone.getText('Is the window ready?', { exact: true }));
  await phone.getButton('Reply').click();
  await phone.getButton('Attach').click();
  await phone.pickFiles('Photo library');
  await expect(phone.getButton('Remove location')).toBeVisible();

  await phone.page.setViewportSize({ width: 320, height: 260 });

  await expect(getSendButton(phone)).toBeInViewport({ ratio: 1 });
});
