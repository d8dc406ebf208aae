import { addPhoto, openForms, pickDay, submitLeave } from '../support/forms';
import { expect, test } from '../support/test';

test('filling', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await openForms(phone);
  await phone.getButton(/^Expense/).click();
  await phone.getField('Purpose').fill('Props for the winter window');
  await phone.getField('Item 1 description').fill('Pine garlands');
  await phone.getField('Item 1 amount').fill('48');
  await phone.getButton('Add item').click();
  await phone.getField('Item 2 description').fill('Fairy lights');
  await phone.getField('Item 2 amount').fill('23,50');
  await phone.getButton('Submit').click();
  await phone.captureScreen('form-expense-invalid');

  await phone.getButton(/^Date of purchase/).click();
  await phone.captureScreen('form-calendar');
  await phone.page.getByRole('dialog').getByText('8', { exact: true }).click();
  await phone.getButton('Back').click();
  await phone.captureScreen('forms-templates');

  await phone.getButton(/^Leave/).click();
  await pickDay(phone, /First day/, 18);
  await pickDay(phone, /Last day/, 22);
  await phone.captureScreen('form-leave');
  await phone.getButton('Back').click();

  await phone.openTab('My submissions');
  await phone.getButton(/^Travel/).click();
  await phone.captureScreen('form-rejected');
  await phone.getButton('Back').click();
  await phone.openTab('Templates');
  await phone.setOnline(false);
  await phone.getButton(/^Expense/).click();
  await addPhoto(phone);
  await phone.getButton('Submit').click();
  await expect(phone.getText('Sending…')).toBeVisible();
  await phone.captureScreen('form-queued');
  await phone.getButton('Back').click();
  await phone.openTab('My submissions');
  await phone.captureScreen('forms-mine');
});

test('approving', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await openForms(phone, 'To approve');
  await phone.getButton(/Expense/).waitFor();
  await phone.captureScreen('forms-to-approve');

  await phone.getButton(/Expense/).click();
  await phone.getButton('Reject').click();
  await phone.captureScreen('form-review-without-note');

  await phone.setOnline(false);
  await phone.getButton(/^Approve$/).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('form-review-failed');
});

test('building', async ({ openPhone }) => {
  const phone = await openPhone('elin@northshop.example');
  await openForms(phone);
  await phone.getButton(/^Uniform order/).waitFor();
  await phone.captureScreen('forms-templates-admin');

  await phone.getButton('Options for Display audit').click();
  await phone.captureScreen('forms-template-menu');
  await phone.getButton('Edit').click();
  await phone.getButton(/^Area/).click();
  await phone.captureScreen('form-builder-field');
  await phone.getButton('Done').click();
  await phone.getButton('Add field').click();
  await phone.captureScreen('form-builder-types');
  await phone.getButton(/^Choice/).click();
  await phone.getButton('Done').click();
  await phone.captureScreen('form-builder');
  await phone.getButton(/^Publish$/).click();
  await phone.captureScreen('form-builder-invalid');
  await phone.openTab('Preview');
  await expect(phone.getText(/^This is what your team sees/)).toBeInViewport();
  await phone.captureScreen('form-builder-preview');
});

test('empty lists, long names and nobody to approve', async ({ org, openPhone }) => {
  const name = 'Quarterly visual merchandising and stockroom safety check-up';
  const fields = [{ key: 'cost', type: 'money', label: `Cost of the ${name}`, required: true }];
  const { id } = await org.admin.post('/form-templates', { name, fields, approverRole: 'admin' });
  await org.admin.post(`/form-templates/${id}/publish`);
  const phone = await openPhone(org.admin);
  await openForms(phone, 'My submissions');
  await phone.captureScreen('forms-mine-empty');
  await phone.openTab('To approve');
  await phone.captureScreen('forms-to-approve-empty');

  await submitLeave(await org.addMember('Maximiliane-Alexandra Featherstonehaugh von und zu Lichtenau'));
  await phone.getButton(/Maximiliane/).waitFor();
  await phone.captureScreen('forms-to-approve-long-name');
  await phone.getButton(/Maximiliane/).click();
  await phone.captureScreen('form-review-long-name');

  await phone.navigate('FillForm', { templateId: id });
  await phone.getField(fields[0].label).fill('1,250');
  await phone.getButton('Submit').click();
  await phone.captureScreen('form-without-approver');

  await phone.navigate('FormBuilder', { templateId: id });
  await phone.setOnline(false);
  await phone.getButton(/^Publish$/).click();
  await expect(phone.getText(/connection|offline/i).last()).toBeVisible();
  await phone.captureScreen('form-builder-failed');
});

test('a request from sending to its decision', async ({ org, openPhone }) => {
  const { id: submissionId } = await submitLeave(org.member);
  const phone = await openPhone(org.member);
  await phone.navigate('SubmissionDetail', { submissionId });
  await expect(phone.getButton('Withdraw request')).toBeVisible();
  await phone.captureScreen('form-pending');

  await org.manager.post(`/form-submissions/${submissionId}/status`, { status: 'approved' });
  await expect(phone.getText(/^Approved by/)).toBeVisible();
  await phone.captureScreen('form-approved');
});

test('a request that was not sent', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await openForms(phone);
  await phone.getButton(/^Expense/).click();
  await phone.getField('Purpose').fill('Props for the winter window');
  await pickDay(phone, /^Date of purchase/, 1);
  await phone.getField('Item 1 description').fill('Pine garlands');
  await phone.getButton('Submit').click();
  await phone.captureScreen('form-item-invalid');

  await phone.getField('Item 1 amount').fill('48');
  await phone.setOnline(false);
  await phone.getButton('Submit').click();
  await org.setTrialEnd(new Date(0));
  await phone.setOnline(true);
  await expect(phone.getText('Your answers are safe on this phone.')).toBeVisible();
  await phone.captureScreen('form-not-sent');
});

test('expired trial', async ({ openPhone }) => {
  const phone = await openPhone('ravi@fernleaf.example');
  await openForms(phone);
  await phone.getButton(/^Travel/).click();
  await phone.captureScreen('form-expired');
});
