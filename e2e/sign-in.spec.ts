import { expect, test } from './support/test';

test('a member signs in with a typed address and a pasted code', async ({ org, openPhone, request }) => {
  const phone = await openPhone();
  await phone.getField('E-mail').fill(` ${org.member.email.toUpperCase()}`);
  await phone.getButton('Send me a code').click();
  await expect(phone.getField('Code')).toBeFocused();

  const { code } = await (await request.get('/dev/code', { params: { email: org.member.email } })).json();
  await phone.page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(phone.getButton(/^Stores/)).toBeVisible();
});
