import type { ApiUser } from './api';
import type { Phone } from './phone';
import { expect } from './test';

interface ConvergenceScenario {
  user: ApiUser;
  /** Opens the screen, and waits until it has loaded. */
  openScreen: (phone: Phone) => Promise<unknown>;
  /** Makes changes through the API while the phone is offline. */
  write: () => Promise<unknown>;
  /** A text that the screen shows only after the changes. */
  expectedText: string | RegExp;
  /** Texts that rightly differ between two phones, such as the "New" divider. */
  ignoredText?: RegExp;
}

/** Runs in the page. A recycling list's DOM order is not its visual order, so this sorts by position. */
function listVisibleTexts() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const entries = [];
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const { top, left } = element.getBoundingClientRect();
    const isOnScreen = top >= 0 && top < window.innerHeight;
    if (isOnScreen && element.checkVisibility() && !element.closest('[aria-hidden="true"]')) {
      entries.push({ top: Math.round(top), left, text: walker.currentNode.textContent });
    }
  }
  return entries.sort((a, b) => a.top - b.top || a.left - b.left).map(({ text }) => text);
}

/** Checks that a screen's old state plus the events that it missed equals the same screen on a new phone. */
export async function expectScreenToConverge(
  openPhone,
  { user, openScreen, write, expectedText, ignoredText }: ConvergenceScenario,
) {
  const listTexts = async (phone) =>
    (await phone.page.evaluate(listVisibleTexts)).filter((text) => !ignoredText?.test(text));
  const oldPhone = await openPhone(user);
  await openScreen(oldPhone);
  await oldPhone.setOnline(false);
  await write();
  await oldPhone.setOnline(true);
  await expect(oldPhone.getText(expectedText).first()).toBeVisible();

  const newPhone = await openPhone(user);
  await openScreen(newPhone);

  await expect(async () => expect(await listTexts(oldPhone)).toEqual(await listTexts(newPhone))).toPass({
    timeout: 15_000,
  });
}
