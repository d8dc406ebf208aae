import { randomUUID } from 'node:crypto';

import type { ApiUser } from './api';
import type { Phone } from './phone';

export function assignTask(creator: ApiUser, assignee: ApiUser, title: string, fields = {}) {
  return creator.post('/tasks', { clientId: randomUUID(), title, assigneeId: assignee.memberId, ...fields });
}

export function editTask(creator: ApiUser, task, changes) {
  return creator.patch(`/tasks/${task.id}`, { clientId: randomUUID(), ...changes });
}

export function changeStatus(user: ApiUser, task, status: string) {
  return user.post(`/tasks/${task.id}/status`, { clientId: randomUUID(), status });
}

export function addComment(user: ApiUser, task, body: string) {
  return user.post(`/tasks/${task.id}/comments`, { clientId: randomUUID(), body });
}

/** Opens a task from the list that the Tasks tab shows. */
export async function openTask(phone: Phone, title: string) {
  await phone.openTab('Tasks');
  await phone.getButton(new RegExp(`^${title},`)).click();
}
