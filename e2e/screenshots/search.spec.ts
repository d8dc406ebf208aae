import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import { assignTask } from '../support/tasks';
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

test('search while loading and after a failure', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.navigate('Search');
  await phone.page.route('**/search?*', () => undefined);
  await phone.getField('Search').fill('window');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('search-loading');

  await phone.page.route('**/search?*', (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
  await phone.getField('Search').fill('lights');
  await expect(phone.getText("Couldn't load")).toBeVisible();
  await phone.captureScreen('search-failed');
});

test('search with long names', async ({ org, openPhone }) => {
  await org.manager.patch('/me/membership', { displayName: LONG_NAME });
  await org.manager.patch(`/topics/${org.topic.id}`, { title: LONG_TITLE });
  await org.manager.sendText(org.topic.id, 'The spring posters arrive on Monday.');
  await assignTask(org.manager, org.member, LONG_TITLE);
  const phone = await openPhone(org.member);
  await phone.navigate('Search');
  await phone.getField('Search').fill('spring');
  await expect(phone.getText(/posters/)).toBeVisible();
  await phone.captureScreen('search-long-names');
});
