import { randomUUID } from 'node:crypto';

import type { ApiUser } from './api';
import type { Phone } from './phone';

export async function findTemplate(user: ApiUser, name: string) {
  return (await user.get('/form-templates')).items.find((template) => template.name === name);
}

/** Submits a leave request for 1 to 5 March 2027. */
export async function submitLeave(user: ApiUser) {
  const values = { type: 'Annual leave', dates: { start: '2027-03-01', end: '2027-03-05' } };
  const templateId = (await findTemplate(user, 'Leave')).id;
  return user.post('/form-submissions', { clientId: randomUUID(), templateId, templateVersion: 1, values });
}

export async function openForms(phone: Phone, segment?: string) {
  await phone.openTab('Forms');
  if (segment) await phone.openTab(segment);
}

/** Opens a date field and picks a day of the month that shows first. */
export async function pickDay(phone: Phone, fieldName: RegExp, dayOfMonth: number) {
  await phone.getButton(fieldName).click();
  await phone.page.getByRole('dialog').getByText(String(dayOfMonth), { exact: true }).click();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function addPhoto(phone: Phone) {
  await phone.getButton('Add photo').click();
  await phone.pickFiles('Photo library');
  await phone.getButton(/^Remove .*jpg/).waitFor();
}
