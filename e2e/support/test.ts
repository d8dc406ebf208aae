import { test as base, expect } from '@playwright/test';

import { ApiUser, createTestOrg } from './api';
import { Phone } from './phone';

interface Fixtures {
  /** The system font scale of every phone. */
  fontScale: number;
  /** A new organization that only this test uses. */
  org: Awaited<ReturnType<typeof createTestOrg>>;
  /** Opens the app on a new phone: as an ApiUser, as the seeded account with this e-mail, or signed out. */
  openPhone: (user?: ApiUser | string) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  fontScale: [Number(process.env.FONT_SCALE ?? 1), { option: true }],

  org: async ({ baseURL }, use) => use(await createTestOrg(baseURL)),

  openPhone: async ({ browser, baseURL, fontScale }, use) => {
    const pages = [];
    const uncaughtErrors = [];
    await use(async (user) => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      const phone = new Phone(page, fontScale);
      await phone.launch((typeof user === 'string' ? await ApiUser.signIn(baseURL, user) : user)?.token);
      return phone;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
