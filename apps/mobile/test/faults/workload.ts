import { randomBytes, randomUUID } from 'node:crypto';

import {
  acknowledgeOperation,
  sendOperation as broadcastOperation,
} from '../../src/features/broadcasts/outboxOperations';
import { deleteMessageOperation, sendMessageOperation } from '../../src/features/chat/outboxOperations';
import { submitOperation } from '../../src/features/forms/outboxOperations';
import { enqueueTaskWrite } from '../../src/features/tasks/outboxOperations';
import { enqueue } from '../../src/sync/outboxOperation';

const FILE_BYTES = 150_000;

/** How often each write occurs, out of 100. */
const WRITE_WEIGHTS = {
  sendText: 58,
  sendFile: 5,
  deleteMessage: 5,
  createTask: 5,
  commentOnTask: 15,
  submitForm: 4,
  sendDirective: 3,
  acknowledge: 5,
};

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
  };
  private readonly writeNames = Object.entries(WRITE_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

  constructor(
    private readonly org,
    private readonly pickOne,
  ) {}

  queueRandomWrite(phone) {
    return this[this.pickOne(this.writeNames)](phone);
  }

  async sendText(phone, content = { kind: 'text' }, attachments = []) {
    const topicId = this.pickOne(this.org.topicIds);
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
      ({ senderId, kind }) => senderId === phone.user.memberId && kind === 'text',
    );
    if (!message) return this.sendText(phone);
    await phone.store.dispatch(
      enqueue(deleteMessageOperation, { payload: { topicId: message.topicId, messageId: message.id } }),
    );
    this.accepted.deletions.push({ id: message.id });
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
