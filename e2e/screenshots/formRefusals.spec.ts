import { openForms } from '../support/forms';
import { expect, test } from '../support/test';

const DEFINITION = {
  name: 'Display audit',
  fields: [{ key: 'note', type: 'text', label: 'Note', required: true }],
  approverRole: 'manager',
};

async function publishTemplate(org) {
  const { id } = await org.admin.post('/form-templates', DEFINITION);
  return org.admin.post(`/form-templates/${id}/publish`);
}

test('two admins edit one form', async ({ org, openPhone }) => {
  const { id } = await publishTemplate(org);
  const secondAdmin = await org.addMember('Ines Duarte', 'admin');
  const phone = await openPhone(org.admin);
  await openForms(phone);
  await phone.getButton('Options for Display audit').click();
  await phone.getButton('Edit').click();
  await phone.getField('Form name').fill('Window audit');

  await secondAdmin.put(`/form-templates/${id}/draft`, { ...DEFINITION, name: 'Floor audit' });
  await phone.getButton('Save draft').click();
  await expect(phone.getText(/^Not saved/)).toBeVisible();
  await phone.captureScreen('form-builder-conflict');
  await phone.openTab('Theirs');
  await phone.captureScreen('form-builder-conflict-theirs');
  await phone.getButton(/Choose$/).click();
  await phone.captureScreen('form-builder-conflict-menu');

  await phone.getButton(/^Keep mine/).click();
  await phone.getButton(/^Publish$/).click();
  await expect(phone.getButton(/^Window audit/)).toBeVisible();
});

test('the server refuses an answer', async ({ org, openPhone }) => {
  await publishTemplate(org);
  const phone = await openPhone(org.member);
  const refusal = { code: 'invalid_input', message: 'note: too_long', fields: { note: 'too_long' } };
  await phone.page.route('**/form-submissions', (route) => route.fulfill({ status: 400, json: refusal }));
  await openForms(phone);
  await phone.getButton(/^Display audit/).click();
  await phone.getField('Note').fill('All tidy');
  await phone.getButton('Submit').click();

  await phone.getButton('Edit and send again').waitFor();
  await phone.captureScreen('form-refused-answer');
});
