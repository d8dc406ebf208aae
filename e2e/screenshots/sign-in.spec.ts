import { expect, test } from '../support/test';

const LONG_EMAIL = 'maximiliana.featherstonehaugh-cholmondeley@northshop.example';

async function requestCode(phone, email: string) {
  await phone.getField('E-mail').fill(email);
  await phone.getButton('Send me a code').click();
}

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.captureScreen('sign-in');

  await requestCode(phone, 'maya@northshop');
  await phone.captureScreen('sign-in-invalid');

  await requestCode(phone, 'maya@northshop.example');
  await phone.getField('Code').pressSequentially('4819');
  await phone.captureScreen('sign-in-code');
});

test('sign-in with a wrong code', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigate('SignInCode', { email: LONG_EMAIL, sentAt: 0 });
  await phone.getField('Code').fill('481902');
  await expect(phone.getText(/isn't right/)).toBeVisible();
  await phone.captureScreen('sign-in-code-wrong');
});

for (const [status, code] of [
  [429, 'rate_limited'],
  [503, 'mail_unavailable'],
]) {
  test(`sign-in refused with ${status}`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.page.route('**/auth/code', (route) => route.fulfill({ status, json: { code, message: code } }));
    await requestCode(phone, 'maya@northshop.example');
    await expect(phone.getButton('I already have a code')).toBeVisible();
    await phone.captureScreen(`sign-in-${status}`);
  });
}

test('sign-in after the session ended', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.evaluate(() => localStorage.setItem('token', 'revoked'));
  await phone.restart();
  await phone.captureScreen('sign-in-session-ended');
});

test('sign-in on a slow or absent connection', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  await requestCode(phone, 'maya@northshop.example');
  await expect(phone.getText(/couldn't reach/)).toBeVisible();
  await phone.captureScreen('sign-in-offline');

  await phone.page.route('**/auth/code', () => undefined);
  await phone.getButton('Send me a code').click();
  await phone.captureScreen('sign-in-sending');
});
