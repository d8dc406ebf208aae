import { readFileSync } from 'node:fs';

import type { ApiUser } from './api';
import { PHOTO_PATH, type Phone } from './phone';
import { expect } from './test';

/** Sends a photo of the organization's location to its topic. */
export async function sendPhoto(org, sender: ApiUser, caption: string) {
  const photo = await sender.uploadFile('photo.jpg', readFileSync(PHOTO_PATH));
  return sender.sendText(org.topic.id, caption, { kind: 'image', attachmentId: photo.id, locationId: org.location.id });
}

/** Takes a photo as a member at Downtown, and stops before posting it. */
export async function takePhotoFromHome(phone: Phone) {
  await phone.getButton('Post a photo, Downtown').click();
  await phone.getButton('Take photo').click();
  await phone.getButton('Use photo').click();
  await expect(phone.getButton('Post photo')).toBeEnabled();
}
