import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  acknowledgeOperation,
  markReadOperation,
  sendOperation as broadcastOperation,
} from '../../src/features/broadcasts/outboxOperations';
import { deleteMessageOperation, sendMessageOperation } from '../../src/features/chat/outboxOperations';
import { submitOperation } from '../../src/features/forms/outboxOperations';
import { answerOperation } from '../../src/features/photoRequests/outboxOperations';
import { blockOperation, muteOperation, quietHoursOperation } from '../../src/features/preferences/outboxOperations';
import { reactionOperation } from '../../src/features/reactions/outboxOperations';
import { reportOperation } from '../../src/features/reports/reportApi';
import { enqueueTaskWrite } from '../../src/features/tasks/outboxOperations';
import { discardOutboxItem, enqueue } from '../../src/sync/outboxOperation';

const FILE_BYTES = 150_000;
const PHOTO = readFileSync(join(__dirname, '../../../server/test/mediafile/files/photo.jpg'));
const ANNOUNCEMENT = { title: 'New window', body: 'From Monday', audience: 'all', teamIds: [], isDirective: false };

/** How often each write occurs, out of 100. */
const WRITE_WEIGHTS = {
  sendText: 32,
  sendDirectMessage: 4,
  sendMention: 3,
  toggleReaction: 5,
  toggleMute: 1,
  setQuietHours: 1,
  toggleBlock: 1,
  reportMessage: 1,
  sendFile: 5,
  deleteMessage: 5,
  createTask: 5,
  commentOnTask: 11,
  editTask: 2,
  startTask: 2,
  submitForm: 4,
  sendDirective: 3,
  acknowledge: 4,
  markRead: 1,
  sendPhotoRequest: 1,
  answerPhotoRequest: 5,
  discardWrite: 4,
};

/** Adds the record `id` to `records` or removes it, and returns whether it is now included. */
function toggleRecord(records, id) {
  const index = records.findIndex((record) => record.id === id);
  if (index < 0) records.push({ id });
  else records.splice(index, 1);
  return index < 0;
}

function findOthersDirective(phone) {
  return phone
    .listCachedBroadcasts()
    .find(({ senderId, isDirective }) => isDirective && senderId !== phone.user.memberId);
}

/** Stores `content` on the phone, and returns it as a local attachment. */
function importFile(phone, content, description) {
  const file = { isLocal: true, id: randomUUID(), bytes: content.length, ...description };
  phone.device.files.files.set(file.id, new Uint8Array(content));
  return file;
}

/** Queues random writes through the app's own operations, and records each one that the outbox accepted. */
export class Workload {
  readonly accepted = {
    messages: [],
    files: [],
    deletions: [],
    tasks: [],
    comments: [],
    submissions: [],
    broadcasts: [],
    acknowledgements: [],
    mentions: [],
    reactions: [],
    mutes: [],
    quietHours: [],
    blocks: [],
    reports: [],
    taskEdits: [],
    taskStarts: [],
    reads: [],
    photoRequests: [],
    photoAnswers: [],
    answerPhotos: [],
    discards: [],
  };
  private readonly writeNames = Object.entries(WRITE_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

  constructor(
    private readonly org,
    private readonly pickOne,
  ) {}

  queueRandomWrite(phone) {
    return this[this.pickOne(this.writeNames)](phone);
  }

  async sendText(phone, content = { kind: 'text' }, attachments = [], topicId = this.pickOne(this.org.topicIds)) {
    const id = await phone.store.dispatch(
      enqueue(sendMessageOperation, { payload: { topicId, body: randomUUID(), ...content }, attachments }),
    );
    this.accepted.messages.push({ id, queueKey: `${phone.user.memberId}/${topicId}` });
    return id;
  }

  async sendFile(phone) {
    const content = randomBytes(FILE_BYTES);
    const file = importFile(phone, content, { kind: 'file', fileName: 'data.bin', mime: 'application/octet-stream' });
    const messageId = await this.sendText(phone, { kind: 'file', attachmentId: file.id }, [file]);
    this.accepted.files.push({ id: file.id, messageId, content });
  }

  async deleteMessage(phone) {
    const cachedMessages = phone.store.getState().messages[this.pickOne(this.org.topicIds)] ?? [];
    const message = cachedMessages.findLast(
      ({ senderId, kind, mentions }) => senderId === phone.user.memberId && kind === 'text' && !mentions,
    );
    if (!message) return this.sendText(phone);
    await phone.store.dispatch(
      enqueue(deleteMessageOperation, { payload: { topicId: message.topicId, messageId: message.id } }),
    );
    this.accepted.deletions.push({ id: message.id });
  }

  sendDirectMessage(phone) {
    return this.sendText(phone, { kind: 'text' }, [], phone.user.conversationId);
  }

  async sendMention(phone) {
    const mentions = [{ memberId: this.pickOne(this.org.users).memberId, text: '@Member' }];
    this.accepted.mentions.push({ id: await this.sendText(phone, { kind: 'text', body: '@Member', mentions }) });
  }

  async toggleReaction(phone) {
    const message = this.findOthersFile(phone);
    if (!message) return this.sendFile(phone);
    const isActive = toggleRecord(this.accepted.reactions, `${message.id}/${phone.user.memberId}`);
    const payload = { topicId: message.topicId, messageId: message.id, kind: 'like', isActive };
    await phone.store.dispatch(enqueue(reactionOperation, { payload }));
  }

  async toggleMute(phone) {
    const recordId = this.pickOne(this.org.topicIds);
    const isMuted = toggleRecord(this.accepted.mutes, `${phone.user.memberId}/${recordId}`);
    await phone.store.dispatch(enqueue(muteOperation, { payload: { recordId, isMuted } }));
  }

  async setQuietHours(phone) {
    const { memberId } = phone.user;
    const quietHours = { startMinute: this.pickOne([1200, 1260, 1320]), endMinute: 420, timeZone: 'UTC' };
    await phone.store.dispatch(enqueue(quietHoursOperation, { payload: { quietHours } }));
    const othersHours = this.accepted.quietHours.filter(({ id }) => !id.startsWith(memberId));
    this.accepted.quietHours = [...othersHours, { id: `${memberId}/${quietHours.startMinute}` }];
  }

  /** Never blocks the peer of the phone's conversation, whose messages would then be refused. */
  async toggleBlock(phone) {
    const { memberId } = this.pickOne(
      this.org.users.filter(({ conversationId }) => conversationId !== phone.user.conversationId),
    );
    const isBlocked = toggleRecord(this.accepted.blocks, `${phone.user.memberId}/${memberId}`);
    await phone.store.dispatch(enqueue(blockOperation, { payload: { memberId, isBlocked } }));
  }

  async reportMessage(phone) {
    const message = this.findOthersFile(phone);
    if (!message) return this.sendFile(phone);
    await phone.store.dispatch(enqueue(reportOperation, { payload: { messageId: message.id, reason: 'spam' } }));
    this.accepted.reports.push({ id: `${message.id}/${phone.user.memberId}` });
  }

  /** The workload never deletes a file, so a reaction or a report of one always takes effect. */
  private findOthersFile(phone) {
    const { messages } = phone.store.getState();
    const cachedMessages = this.org.topicIds.flatMap((topicId) => messages[topicId] ?? []);
    return cachedMessages.findLast(({ senderId, kind }) => senderId !== phone.user.memberId && kind === 'file');
  }

  async createTask(phone) {
    const task = { id: randomUUID(), title: 'Restock', creatorId: phone.user.memberId };
    await phone.store.dispatch(this.buildTaskWrite(task));
    this.accepted.tasks.push(task);
  }

  private buildTaskWrite(task) {
    const fields = { title: task.title, assigneeId: this.pickOne(this.org.users).memberId };
    return enqueueTaskWrite(task, { kind: 'create', fields });
  }

  commentOnTask(phone) {
    return this.changeOwnTask(phone, { kind: 'comment', body: randomUUID() }, this.accepted.comments);
  }

  editTask(phone) {
    return this.changeOwnTask(phone, { kind: 'edit', fields: { description: randomUUID() } }, this.accepted.taskEdits);
  }

  startTask(phone) {
    const isStarted = this.accepted.taskStarts.some(({ queueKey }) => queueKey === this.findOwnTask(phone)?.id);
    if (isStarted) return this.createTask(phone);
    return this.changeOwnTask(phone, { kind: 'status', status: 'in_progress' }, this.accepted.taskStarts);
  }

  private findOwnTask(phone) {
    return this.accepted.tasks.findLast(({ creatorId }) => creatorId === phone.user.memberId);
  }

  private async changeOwnTask(phone, write, records) {
    const task = this.findOwnTask(phone);
    if (!task) return this.createTask(phone);
    records.push({ id: await phone.store.dispatch(enqueueTaskWrite(task, write)), queueKey: task.id });
  }

  async submitForm(phone) {
    const id = await phone.store.dispatch(enqueue(submitOperation, { payload: this.buildForm() }));
    this.accepted.submissions.push({ id });
  }

  private buildForm() {
    const { id: templateId, version: templateVersion, fields } = this.org.template;
    return { templateId, templateVersion, fields, values: { note: randomUUID() } };
  }

  async sendDirective(phone, photoRequest?) {
    const payload = { ...ANNOUNCEMENT, isDirective: true, photoRequest };
    const id = await phone.store.dispatch(enqueue(broadcastOperation, { payload }));
    this.accepted.broadcasts.push({ id });
    return id;
  }

  async acknowledge(phone) {
    const directive = findOthersDirective(phone);
    if (!directive) return this.sendDirective(phone);
    await phone.store.dispatch(
      enqueue(acknowledgeOperation, { payload: { broadcastId: directive.id, title: directive.title } }),
    );
    const receipt = { id: `${directive.id}/${phone.user.memberId}` };
    this.accepted.acknowledgements.push(receipt);
    this.accepted.reads.push(receipt);
  }

  async markRead(phone) {
    const directive = findOthersDirective(phone);
    if (!directive) return this.sendDirective(phone);
    await phone.store.dispatch(enqueue(markReadOperation, { payload: { broadcastId: directive.id } }));
    this.accepted.reads.push({ id: `${directive.id}/${phone.user.memberId}` });
  }

  async sendPhotoRequest(phone) {
    const photoRequest = { scope: 'all', channels: [], locationIds: [], dueAt: '2100-01-01T00:00:00Z' };
    this.accepted.photoRequests.push({ id: await this.sendDirective(phone, photoRequest) });
  }

  /** Answers with up to two photos. An answer without one declines. */
  async answerPhotoRequest(phone) {
    const request = phone.listCachedPhotoRequests().at(0);
    if (!request) return this.sendPhotoRequest(phone);
    const attachments = Array.from({ length: this.pickOne([0, 1, 2]) }, () =>
      importFile(phone, PHOTO, { kind: 'image', fileName: 'window.jpg', mime: 'image/jpeg' }),
    );
    const { id: responseId, attempt } = request.response;
    const payload = { responseId, attempt, title: request.title, note: randomUUID() };
    const id = await phone.store.dispatch(enqueue(answerOperation, { payload, attachments }));
    this.accepted.photoAnswers.push({ id, queueKey: responseId });
    this.accepted.answerPhotos.push(...attachments.map((photo) => ({ id: `${id}/${photo.id}` })));
  }

  /** Queues a write that has a reversal, and discards it before or while it is sent. No other write refers to it. */
  async discardWrite(phone, clientId = randomUUID()) {
    const message = { topicId: phone.user.conversationId, kind: 'text', body: 'Discarded' };
    const writes = {
      messages: () => enqueue(sendMessageOperation, { clientId, payload: message }),
      tasks: () => this.buildTaskWrite({ id: clientId, title: 'Discarded' }),
      submissions: () => enqueue(submitOperation, { clientId, payload: this.buildForm() }),
      broadcasts: () => enqueue(broadcastOperation, { clientId, payload: ANNOUNCEMENT }),
    };
    const name = this.pickOne(Object.keys(writes));
    await phone.store.dispatch(writes[name]());
    await sleep(this.pickOne([0, 2, 5]));

    if (phone.listOutboxItems().some((item) => item.clientId === clientId)) {
      await phone.store.dispatch(discardOutboxItem(clientId));
      this.accepted.discards.push({ id: clientId });
    } else {
      this.accepted[name].push({ id: clientId, queueKey: `${phone.user.memberId}/${message.topicId}` });
    }
  }
}
