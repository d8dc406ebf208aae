import { expectScreenToConverge } from '../support/convergence';
import { findTemplate, openForms, submitLeave } from '../support/forms';
import { expect, test } from '../support/test';

test('the approval list converges', async ({ org, openPhone }) => {
  const [approved, withdrawn] = [await submitLeave(org.member), await submitLeave(org.member)];

  await expectScreenToConverge(openPhone, {
    user: org.manager,
    async openScreen(phone) {
      await openForms(phone, 'To approve');
      await expect(phone.getText('Waiting for you', { exact: true })).toBeVisible();
    },
    async write() {
      await submitLeave(org.admin);
      await org.admin.post(`/form-submissions/${approved.id}/status`, { status: 'approved' });
      await org.member.put(`/form-submissions/${approved.id}/seen-marker`);
      await org.member.post(`/form-submissions/${withdrawn.id}/status`, { status: 'withdrawn' });
    },
    expectedText: 'Withdrawn',
  });
});

test('the template list converges', async ({ org, openPhone }) => {
  const [leave, expense] = [await findTemplate(org.admin, 'Leave'), await findTemplate(org.admin, 'Expense')];

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await openForms(phone);
      await expect(phone.getButton(/^Travel/)).toBeVisible();
    },
    async write() {
      await org.admin.post(`/form-templates/${expense.id}/retire`);
      await org.admin.put(`/form-templates/${leave.id}/draft`, { ...leave, name: 'Time off' });
      await org.admin.post(`/form-templates/${leave.id}/publish`);
    },
    expectedText: 'Time off',
  });
});
