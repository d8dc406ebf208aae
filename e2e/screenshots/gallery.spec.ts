import { sendPhoto, takePhotoFromHome } from '../support/gallery';
import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import { expect, test } from '../support/test';

test('gallery', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await phone.openTab('Gallery');
  await expect(phone.getButton(/^Photo by/).first()).toBeVisible();
  await phone.captureScreen('gallery');

  await phone.getButton('Channel: any').click();
  await phone.page.getByRole('radio', { name: 'Event' }).click();
  await expect(phone.getText('No matches')).toBeVisible();
  await phone.captureScreen('gallery-no-matches');

  await phone.getButton('Clear filters').click();
  await phone.getButton('Date: any').click();
  await phone.captureScreen('gallery-date-filter');
  await phone.page.getByRole('radio', { name: 'Choose dates…' }).click();
  await phone.captureScreen('gallery-date-range');
});

test('channel overview', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await phone.openTab('Gallery');
  await phone.openTab('By location');
  await expect(phone.getButton(/^Downtown/)).toBeVisible();
  await phone.captureScreen('gallery-by-location');

  await phone.getButton('Sort').click();
  await phone.page.getByRole('radio', { name: 'Longest without a photo' }).click();
  await phone.captureScreen('gallery-longest-without-photo');

  await phone.getButton('Sort').click();
  await phone.page.getByRole('radio', { name: 'Newest photo' }).click();
  await phone.getButton(/^Downtown/).click();
  await expect(phone.getButton(/^Photo by/).first()).toBeVisible();
  await phone.captureScreen('gallery-location');

  await phone
    .getButton(/^Photo by/)
    .nth(1)
    .click();
  await expect(phone.getButton('Show in chat')).toBeVisible();
  await phone.captureScreen('gallery-viewer');
});

test('post a photo', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await takePhotoFromHome(phone);
  await phone.captureScreen('post-photo');
});

test('empty gallery with a long location name', async ({ org, openPhone }) => {
  await org.admin.post('/locations', {
    name: 'Grand Central Department Store, second floor accessories bar',
    channel: 'wholesale',
  });
  const phone = await openPhone(org.member);
  await phone.openTab('Gallery');
  await expect(phone.getText('No photos yet')).toBeVisible();
  await phone.captureScreen('gallery-empty');

  await phone.openTab('By location');
  await expect(phone.getButton(/^Downtown/)).toBeVisible();
  await phone.setOnline(false);
  await phone.captureScreen('gallery-by-location-offline');
});

test('viewing and posting with long names', async ({ org, openPhone }) => {
  await Promise.all([
    org.member.patch('/me/membership', { displayName: LONG_NAME }),
    org.admin.patch(`/locations/${org.location.id}`, { name: LONG_TITLE }),
    org.admin.patch(`/workspaces/${org.workspace.id}`, { name: LONG_TITLE }),
    org.admin.patch(`/topics/${org.topic.id}`, { title: LONG_TITLE }),
  ]);
  await sendPhoto(org, org.member, LONG_TITLE);
  const phone = await openPhone(org.member);
  await phone.openTab('Gallery');
  await phone.getButton(/^Photo by/).click();
  await expect(phone.getButton('Show in chat')).toBeVisible();
  await phone.captureScreen('gallery-viewer-long-names');

  await phone.restart();
  await phone.getButton(/^Post a photo, Windows/).click();
  await phone.getButton('Take photo').click();
  await phone.getButton('Use photo').click();
  await expect(phone.getButton('Post photo')).toBeEnabled();
  await phone.captureScreen('post-photo-long-names');
});
