import { readFileSync } from 'node:fs';

import { addPhoto, findTemplate, openForms, pickDay, submitLeave } from './support/forms';
import { expect, test } from './support/test';

test('acceptance check 7: leave validation', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await openForms(phone);
  await phone.getButton(/^Leave/).click();
  await phone.getButton(/^Type of leave/).click();
  await phone.page.getByRole('radio', { name: 'Annual leave' }).click();
  await pickDay(phone, /First day/, 20);
  await pickDay(phone, /Last day/, 18);

  await phone.getButton('Submit').click();

  await expect(phone.page.getByRole('alert')).toHaveText("The last day can't be before the first day.");
  expect((await org.member.get('/form-submissions?scope=mine')).items).toEqual([]);
});

test('acceptance check 8: custom form approval', async ({ org, openPhone }) => {
  const [admin, member, manager] = await Promise.all([org.admin, org.member, org.manager].map(openPhone));
  await openForms(admin);
  await admin.getButton('New form').click();
  await admin.getButton('Blank form').click();
  await admin.getField('Form name').fill('Display audit');
  await admin.getButton('Add field').click();
  await admin.getButton(/^Photo/).click();
  await admin.getField('Label').fill('The display');
  await admin.getButton('Done').click();
  await admin.getButton('Publish').click();

  await openForms(member);
  await member.getButton(/^Display audit/).click();
  await member.getButton('Submit').click();
  await expect(member.getText('Add a photo.')).toBeVisible();
  await addPhoto(member);
  await member.getButton('Submit').click();

  await openForms(manager, 'To approve');
  await manager.getButton(/Display audit/).click();
  await expect(manager.getButton('Photo 1 of 1')).toBeVisible();
  await manager.getButton('Approve').click();

  await expect(member.getText('Approved by Maya Okafor')).toBeVisible();
});

test('acceptance check 9: rejection note', async ({ org, openPhone }) => {
  const { id } = await submitLeave(org.member);
  const phone = await openPhone(org.manager);
  await phone.navigate('SubmissionDetail', { submissionId: id });

  await phone.getButton('Reject').click();

  await expect(phone.getText('Add a note that tells Sam why.')).toBeVisible();
  expect((await org.member.get(`/form-submissions/${id}`)).status).toBe('submitted');
});

test('an expense with a receipt is queued offline, survives a restart and is stored once', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone(org.member);
  await phone.waitForCache('Travel reimbursement');
  await phone.setOnline(false);
  await openForms(phone);
  await phone.getButton(/^Expense/).click();
  await phone.getField('Purpose').fill('Props');
  await pickDay(phone, /^Date of purchase/, 3);
  await phone.getField('Item 1 description').fill('Pine garlands');
  await phone.getField('Item 1 amount').fill('1.234,50');
  await addPhoto(phone);
  await phone.getButton('Submit').click();
  await expect(phone.getText('Sending…')).toBeVisible();

  await phone.restart();
  await openForms(phone, 'My submissions');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.setOnline(true);

  await expect(phone.getText('Pending')).toBeVisible();
  const { items } = await org.manager.get('/form-submissions?scope=pending');
  expect(items).toMatchObject([{ total: 123450, currency: 'EUR', attachments: [{ kind: 'image' }] }]);
});

test('dragging a field by its handle reorders the published form', async ({ org, openPhone }) => {
  const phone = await openPhone(org.admin);
  await openForms(phone);
  await phone.getButton('Options for Leave').click();
  await phone.getButton('Customize').click();
  const handles = phone.page.getByTestId('drag-handle');

  await handles.last().dragTo(handles.first(), { steps: 8, force: true });
  await phone.getButton('Publish').click();

  await expect(phone.getText('Form published')).toBeVisible();
  expect((await findTemplate(org.member, 'Leave')).fields.map(({ key }) => key)).toEqual(['note', 'type', 'dates']);
});

test('an approver exports submissions as CSV with a byte order mark', async ({ org, openPhone }) => {
  await submitLeave(org.member);
  const phone = await openPhone(org.manager);
  await openForms(phone);
  await phone.getButton('Options for Leave').click();

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton(/^Export submissions/).click(),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\uFEFF"Submitted.*\r\n.*"Sam Adler".*"2027-03-01"/);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('leave that starts on 2027-03-01 shows 1 March', async ({ org, openPhone }) => {
      const { id } = await submitLeave(org.member);
      const phone = await openPhone(org.manager);

      await phone.navigate('SubmissionDetail', { submissionId: id });

      await expect(phone.getText('1 Mar – 5 Mar 2027 · 5 days')).toBeVisible();
    });
  });
}
