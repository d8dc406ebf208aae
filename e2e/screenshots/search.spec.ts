import { expect, test } from '../support/test';

test('search', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await expect(phone.getButton(/^Post a photo/)).toBeEnabled();
  await phone.captureScreen('search-entry');
  await phone.getButton(/^Search/).click();
  await phone.captureScreen('search-empty');

  for (const [text, expectedText, screenName] of [
    ['win', 'Window displays', 'search-results'],
    ['leave', 'Form to fill in', 'search-forms'],
    ['zeppelin', 'No matches', 'search-no-matches'],
  ]) {
    await phone.getField('Search').fill(text);
    await phone.getField('Search').press('Enter');
    await expect(phone.getText(expectedText).first()).toBeVisible();
    await phone.captureScreen(screenName);
  }

  await phone.getButton('Clear search').click();
  await phone.captureScreen('search-recent');

  await phone.setOnline(false);
  await phone.captureScreen('search-offline');
});
