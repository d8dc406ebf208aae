import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PHOTO_PATH } from './support/phone';
import { expect, test } from './support/test';

const MEBIBYTE = 1024 * 1024;
const FILE_NAME = 'Витрина 春 50%.pdf';

/** Sends a 3 MiB file over a connection that drops every chunk after the first MiB, until `isBroken` is cleared. */
async function sendFileOverBrokenConnection(phone, topicId) {
  const connection = { isBroken: true, offsets: [], content: randomBytes(3 * MEBIBYTE) };
  await phone.page.route('**/attachments/*/content', (route) => {
    const offset = Number(/\d+/.exec(route.request().headers()['content-range']));
    connection.offsets.push(offset);
    return connection.isBroken && offset > 0 ? route.abort() : route.fallback();
  });
  await phone.navigate('Chat', { topicId });
  await phone.getButton('Attach').click();
  await phone.pickFiles(/^File$/, [{ name: FILE_NAME, mimeType: 'application/pdf', buffer: connection.content }]);
  await phone.getButton(/^Send$/).click();
  return connection;
}

test('an upload fails after 3 retries, and a tap resumes it at its offset', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  const connection = await sendFileOverBrokenConnection(phone, org.topic.id);
  await expect(phone.getText('Failed – tap to retry')).toBeVisible();
  expect(connection.offsets).toEqual([0, MEBIBYTE, MEBIBYTE, MEBIBYTE, MEBIBYTE]);

  connection.isBroken = false;
  await phone.getText('Failed – tap to retry').click();

  await expect.poll(async () => (await org.manager.get(`/topics/${org.topic.id}/messages`)).items).toHaveLength(1);
  expect(connection.offsets[5]).toBe(MEBIBYTE);
});

test('an upload resumed after a restart downloads with the same name and bytes', async ({ org, openPhone }) => {
  const [sender, colleague] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
  await colleague.navigate('Chat', { topicId: org.topic.id });
  const connection = await sendFileOverBrokenConnection(sender, org.topic.id);
  await expect.poll(() => connection.offsets).toContain(MEBIBYTE);

  await sender.restart();
  connection.isBroken = false;
  const [download] = await Promise.all([
    colleague.page.waitForEvent('download'),
    colleague.getButton(`Open ${FILE_NAME}`).click(),
  ]);

  expect(download.suggestedFilename()).toBe(FILE_NAME);
  expect(readFileSync(await download.path()).equals(connection.content)).toBe(true);
  expect(connection.offsets.filter((offset) => offset === 0)).toHaveLength(1);
});

test('a video from the camera is stored with its poster and plays in the viewer', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });
  await phone.getButton('Open camera').click();
  await phone.page.getByRole('tab', { name: 'Video' }).click();
  for (const name of ['Start recording', 'Stop recording', 'Use video', /^Send$/]) await phone.getButton(name).click();

  await expect
    .poll(async () => (await org.manager.get(`/topics/${org.topic.id}/messages`)).items)
    .toMatchObject([{ attachment: { kind: 'video', durationSec: 6, hasThumbnail: true } }]);
  await phone.getButton(/^Video, 0:06/).click();
  await expect(phone.getText(/0:0[1-5] \/ 0:06/)).toBeVisible();
});

test('a swipe in the viewer shows the next photo', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  const attachments = await Promise.all(
    ['a.jpg', 'b.jpg'].map((name) => org.member.uploadFile(name, readFileSync(PHOTO_PATH))),
  );
  await phone.navigate('Viewer', { attachments, initialId: attachments[0].id });
  await expect(phone.getText('1 of 2')).toBeVisible();

  await phone.page.mouse.move(360, 400);
  await phone.page.mouse.down();
  await phone.page.mouse.move(20, 400, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.getText('2 of 2')).toBeVisible();
});
