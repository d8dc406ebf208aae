import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { ApiUser } from './api';
import { PHOTO_PATH, type Phone } from './phone';

export const REQUEST_TITLE = 'Show us your new window';

/** Adds a location with one member. */
export async function addStaffedLocation(org, name = 'Riverside', memberName = 'Priya Raman'): Promise<ApiUser> {
  const [location, member] = await Promise.all([
    org.admin.post('/locations', { name, channel: 'retail' }),
    org.addMember(memberName),
  ]);
  await org.admin.patch(`/members/${member.memberId}`, { locationId: location.id });
  return member;
}

/** Asks all locations, and returns the directive. */
export async function sendPhotoRequest(sender: ApiUser, { title = REQUEST_TITLE, dueInMs = 86_400_000 } = {}) {
  const reference = await sender.uploadFile('window.jpg', readFileSync(PHOTO_PATH));
  return sender.post('/broadcasts', {
    clientId: randomUUID(),
    title,
    audience: 'all',
    isDirective: true,
    attachmentIds: [reference.id],
    photoRequest: { scope: 'all', channels: [], locationIds: [], dueAt: new Date(Date.now() + dueInMs).toISOString() },
  });
}

/** Sends one photo for the member's location, and returns the response. */
export async function answerPhotoRequest(member: ApiUser, photoRequestId: string) {
  const { response } = await member.get(`/photo-requests/${photoRequestId}`);
  const photo = await member.uploadFile('photo.jpg', readFileSync(PHOTO_PATH));
  const answer = { clientId: randomUUID(), attempt: response.attempt, attachmentIds: [photo.id] };
  return member.post(`/photo-responses/${response.id}/answers`, answer);
}

/** Approves, unless there is a `retakeNote`. */
export function reviewResponse(reviewer: ApiUser, response, retakeNote?: string) {
  const review = { isApproved: !retakeNote, note: retakeNote, responseVersion: response.version };
  return reviewer.post(`/photo-responses/${response.id}/reviews`, review);
}

/** Takes a photo on the request's screen, and stops before sending it. */
export async function takeAnswerPhoto(phone: Phone) {
  await phone.getButton('Open camera').click();
  await phone.getButton('Take photo').click();
  await phone.getButton('Use photo').click();
}
