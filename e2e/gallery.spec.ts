import { sendPhoto, takePhotoFromHome } from './support/gallery';
import { expect, test } from './support/test';

test('acceptance check 3: a photo sent offline is delivered and appears in the gallery under retail', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone(org.member);
  await phone.waitForCache('Window displays');
  await phone.setOnline(false);

  await takePhotoFromHome(phone);
  await expect(phone.getButton('Location: Downtown · Retail')).toBeVisible();
  await expect(phone.getButton('Topic: Window displays')).toBeVisible();
  await phone.getButton('Post photo').click();
  await expect(phone.getText('Sending…')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('Sending…')).toBeHidden();

  await phone.getButton('Back').click();
  await phone.openTab('Gallery');
  await phone.getButton('Channel: any').click();
  await phone.page.getByRole('radio', { name: 'Retail' }).click();
  await expect(phone.getButton('Channel: Retail')).toBeVisible();
  await expect(phone.getButton(/^Photo by Sam Adler, Downtown/)).toBeVisible();
});

test('the overview follows a new photo, and falls back when it is deleted', async ({ org, openPhone }) => {
  await sendPhoto(org, org.admin, 'Old window');
  const phone = await openPhone(org.manager);
  await phone.openTab('Gallery');
  await phone.openTab('By location');
  await expect(phone.getButton(/^Downtown, Retail · Elin Nordby/)).toBeVisible();

  const message = await sendPhoto(org, org.member, 'New window');
  await expect(phone.getButton(/^Downtown, Retail · Sam Adler/)).toBeVisible();

  await org.member.delete(`/messages/${message.id}`);
  await expect(phone.getButton(/^Downtown, Retail · Elin Nordby/)).toBeVisible();
});

test('a full-screen photo leads to its message', async ({ org, openPhone }) => {
  await sendPhoto(org, org.member, 'New window');
  const phone = await openPhone(org.manager);
  await phone.openTab('Gallery');

  await phone.getButton(/^Photo by Sam Adler/).click();
  await phone.getButton('Show in chat').click();

  await expect(phone.page.getByRole('heading', { name: 'Window displays' })).toBeVisible();
});

test('a visit clears the badge, and the grid is there after an offline restart', async ({ org, openPhone }) => {
  const message = await sendPhoto(org, org.member, 'New window');
  const phone = await openPhone(org.manager);
  await phone.page.getByRole('tab', { name: 'Gallery, 1 new' }).click();
  await expect(phone.page.getByRole('tab', { name: 'Gallery', exact: true })).toBeVisible();
  await phone.waitForCache(`"sourceId":"${message.id}"`);

  await phone.setOnline(false);
  await phone.restart();
  await phone.openTab('Gallery');

  await expect(phone.getButton(/^Photo by Sam Adler, Downtown/)).toBeVisible();
});

test('a photo that was taken before the app closed can still be posted', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await takePhotoFromHome(phone);

  await phone.restart();
  await phone.getButton('Post a photo, Not sent yet').click();
  await phone.getButton('Post photo').click();

  await expect.poll(async () => (await org.manager.get('/gallery')).items).toHaveLength(1);
});
