import { randomUUID } from 'node:crypto';

import type { ApiUser } from './api';

function openConversation(user: ApiUser, peer: ApiUser) {
  return user.post('/conversations', { memberId: peer.memberId });
}

export async function sendDirectMessage(sender: ApiUser, recipient: ApiUser, body: string) {
  return sender.sendText((await openConversation(sender, recipient)).id, body);
}

export function setReaction(user: ApiUser, message, kind: string, isActive = true) {
  return user.put(`/messages/${message.id}/reactions`, { clientId: randomUUID(), kind, isActive });
}

export function muteChat(user: ApiUser, record) {
  return user.put(`/preferences/mutes/${record.id}`, { clientId: randomUUID(), isMuted: true });
}

export function blockMember(user: ApiUser, peer: ApiUser) {
  return user.put(`/preferences/blocks/${peer.memberId}`, { clientId: randomUUID(), isBlocked: true });
}

export function reportMessage(user: ApiUser, message, reason = 'harassment') {
  return user.post(`/messages/${message.id}/reports`, { clientId: randomUUID(), reason });
}
