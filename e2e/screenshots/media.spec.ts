import { expect, test } from '../support/test';

async function openPlanogramTopic(openPhone) {
  const phone = await openPhone('sam@northshop.example');
  await phone.getButton(/^Visual merchandising/).click();
  await phone.getButton(/Winter planogram/).click();
  return phone;
}

test('playback', async ({ openPhone }) => {
  const phone = await openPlanogramTopic(openPhone);
  await phone.page.getByRole('slider').click();
  await expect(phone.getText(/^0:0[57]$/)).toBeVisible();
  await phone.getButton('Pause voice note').click();
  await phone.captureScreen('media-messages');

  await phone.getButton(/^Video/).click();
  await expect(phone.getText(/0:0[1-5] \//)).toBeVisible();
  await phone.getButton('Pause video').click();
  await phone.captureScreen('media-viewer-video');
});

test('voice recording', async ({ openPhone }) => {
  const phone = await openPlanogramTopic(openPhone);
  await phone.getButton('Record a voice note').hover();
  await phone.page.mouse.down();
  await expect(phone.getText('0:01')).toBeVisible();
  await phone.page.screenshot({ path: phone.getScreenshotPath('media-voice-held-light') });
  await phone.page.mouse.move(0, 0);
  await phone.page.mouse.up();

  await phone.getButton('Record a voice note').click();
  await expect(phone.getText('0:02')).toBeVisible();
  await phone.captureScreen('media-voice-hands-free');

  await phone.getButton('Stop and listen').click();
  await phone.captureScreen('media-voice-kept');
});

test('camera', async ({ openPhone }) => {
  const phone = await openPlanogramTopic(openPhone);
  await phone.getButton('Open camera').click();
  await phone.captureScreen('media-camera');

  await phone.getButton('Take photo').click();
  await expect(phone.getButton('Use photo')).toBeVisible();
  await phone.captureScreen('media-camera-review');

  await phone.getButton('Retake').click();
  await phone.page.getByRole('tab', { name: 'Video' }).click();
  await phone.getButton('Start recording').click();
  await phone.captureScreen('media-camera-recording');

  await phone.getButton('Stop recording').click();
  await phone.getButton('Use video').click();
  await phone.getButton('Attach').click();
  const buildFile = (name, byteCount) => ({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(byteCount) });
  await phone.pickFiles(/^File$/, [
    buildFile('Spring order form for all wholesale partners, final copy.pdf', 100),
    buildFile('Stock count for the Riverside and Old Town stores, week 2.pdf', 0),
  ]);
  await expect(phone.getText('This file is empty.')).toBeVisible();
  await phone.captureScreen('media-refused-file');

  await phone.getButton('OK').click();
  await phone.captureScreen('media-draft');
});

test('refused permissions', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await phone.page.evaluate(() => localStorage.setItem('refusedPermissions', 'camera microphone'));
  await phone.getButton(/^Stores/).click();
  await phone.getButton(/Window displays/).click();
  await phone.getButton('Microphone access is off').click();
  await phone.captureScreen('media-microphone-refused');

  await phone.getButton('Not now').click();
  await phone.getButton('Attach').click();
  await phone.captureScreen('media-camera-refused');
});

test('photo viewer', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await phone.getButton(/^Stores/).click();
  await phone.getButton(/Window displays/).click();
  await phone
    .getButton(/^Photo/)
    .last()
    .click();
  await phone.captureScreen('media-viewer-photo');
});

test('media that fails to load', async ({ openPhone }) => {
  const phone = await openPlanogramTopic(openPhone);
  await phone.page.route('**/attachments/**', (route) => route.abort());
  await phone.getButton('Play voice note').click();
  await expect(phone.getText(/Couldn't load/)).toBeVisible();
  await phone.captureScreen('media-voice-failed');

  await phone.getButton(/^Video/).click();
  await expect(phone.getText(/Couldn't play/)).toBeVisible();
  await phone.captureScreen('media-viewer-failed');
});
