import { expect, test } from './support/test';

test('acceptance check 11: searching "scarf" finds the message and opens the topic at it', async ({
  org,
  openPhone,
}) => {
  await org.manager.sendText(org.topic.id, 'The red scarf goes on the centre mannequin');
  await Promise.all(Array.from({ length: 80 }, (_, index) => org.manager.sendText(org.topic.id, `Update ${index}`)));
  const phone = await openPhone(org.member);

  await phone.getButton(/^Search/).click();
  await phone.getField('Search').fill('scarf');
  await phone.getButton(/red scarf/).click();

  await expect(phone.page.getByTestId('highlighted-message')).toContainText('red scarf');
  await expect(phone.getText('The red scarf goes on the centre mannequin')).toBeInViewport();
});

test('a file has the same name in search and in chat', async ({ org, openPhone }) => {
  const fileName = 'Витрина 春 50%.pdf';
  const file = await org.manager.uploadFile(fileName, Buffer.from('%PDF-1.4'));
  await org.manager.sendText(org.topic.id, '', { kind: 'file', attachmentId: file.id });
  const phone = await openPhone(org.member);

  await phone.navigate('Search');
  await phone.getField('Search').fill('50% витрина');
  await phone.getText(fileName).click();

  await expect(phone.page.getByRole('heading', { name: 'Window displays' })).toBeVisible();
  await expect(phone.getText(fileName)).toBeVisible();
});
