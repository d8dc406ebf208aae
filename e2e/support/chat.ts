import type { Locator } from '@playwright/test';

import type { ApiUser } from './api';
import type { Phone } from './phone';

/** Holds a message until its menu opens. */
export async function pressAndHold(phone: Phone, message: Locator) {
  await message.hover();
  await phone.page.mouse.down();
  await phone.page.getByRole('dialog').waitFor();
  await phone.page.mouse.up();
}

export function getSendButton(phone: Phone) {
  return phone.page.getByRole('button', { name: 'Send', exact: true });
}

export async function typeAndSend(phone: Phone, text: string) {
  await phone.getField('Message').fill(text);
  await getSendButton(phone).click();
}

/** Sends "Update 1" to "Update <count>". */
export async function sendUpdates(sender: ApiUser, topicId: string, count: number) {
  const messages = [];
  for (let number = 1; number <= count; number++) messages.push(await sender.sendText(topicId, `Update ${number}`));
  return messages;
}
