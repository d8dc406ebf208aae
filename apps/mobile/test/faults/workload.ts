import { randomBytes, randomUUID } from 'node:crypto';

import {
  acknowledgeOperation,
  sendOperation as broadcastOperation,
} from '../../src/features/broadcasts/outboxOperations';
import { deleteMessageOperation, sendMessageOperation } from '../../src/features/chat/outboxOperations';
import { submitOperation } from '../../src/features/forms/outboxOperations';
import { blockOperation, muteOperation, quietHoursOperation } from '../../src/features/preferences/outboxOperations';
import { reactionOperation } from '../../src/features/reactions/outboxOperations';
import { reportOperation } from '../../src/features/reports/reportApi';
import { enqueueTaskWrite } from '../../src/features/tasks/outboxOperations';
import { enqueue } from '../../src/sync/outboxOperation';

const FILE_BYTES = 150_000;

/** How often each write occurs, out of 100. */
const WRITE_WEIGHTS = {
  sendText: 42,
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
  commentOnTask: 15,
  submitForm: 4,
  sendDirective: 3,
  acknowledge: 5,
};

/** Adds the record `id` to `records` or removes it, and returns whether it is now included. */
function toggleRecord(records, id) {
  const index = records.findIndex((record) => record.id === id);
  if (index < 0) records.push({ id });
  else records.splice(index, 1);
  return index < 0;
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
    directives: [],
    acknowledgements: [],
    mentions: [],
    reactions: [],
    mutes: [],
    quietHours: [],
    blocks: [],
    reports: [],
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
    const file = {
      isLocal: true,
      id: randomUUID(),
      kind: 'file',
      fileName: 'data.bin',
      mime: 'application/octet-stream',
      bytes: FILE_BYTES,
    };
    const content = randomBytes(FILE_BYTES);
    phone.device.files.files.set(file.id, new Uint8Array(content));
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
    const fields = { title: task.title, assigneeId: this.pickOne(this.org.users).memberId };
    await phone.store.dispatch(enqueueTaskWrite(task, { kind: 'create', fields }));
    this.accepted.tasks.push(task);
  }

  async commentOnTask(phone) {
    const task = this.accepted.tasks.findLast(({ creatorId }) => creatorId === phone.user.memberId);
    if (!task) return this.createTask(phone);
    const id = await phone.store.dispatch(enqueueTaskWrite(task, { kind: 'comment', body: randomUUID() }));
    this.accepted.comments.push({ id, queueKey: task.id });
  }

  async submitForm(phone) {
    const { id: templateId, version: templateVersion, fields } = this.org.template;
    const payload = { templateId, templateVersion, fields, values: { note: randomUUID() } };
    this.accepted.submissions.push({ id: await phone.store.dispatch(enqueue(submitOperation, { payload })) });
  }

  async sendDirective(phone) {
    const payload = { title: 'New window', body: randomUUID(), audience: 'all', teamIds: [], isDirective: true };
    this.accepted.directives.push({ id: await phone.store.dispatch(enqueue(broadcastOperation, { payload })) });
  }

  async acknowledge(phone) {
    const { memberId } = phone.user;
    const directive = phone.listCachedBroadcasts().find(({ senderId }) => senderId !== memberId);
    if (!directive) return this.sendDirective(phone);
    await phone.store.dispatch(
      enqueue(acknowledgeOperation, { payload: { broadcastId: directive.id, title: directive.title } }),
    );
    this.accepted.acknowledgements.push({ id: `${directive.id}/${memberId}` });
  }
}
