import { fireEvent, screen } from '@testing-library/react-native';

import { buildLocation, buildMember, buildMessage, buildTopic, buildWorkspace } from './builders';
import { FakeServer } from './fakes/server';
import { pressControl } from './press';
import { renderApp } from './renderApp';

/** A server with "Window displays" in "Stores", shared by Sam, who is signed in, and Maya. */
export class FakeChatServer extends FakeServer {
  colleague = buildMember({ displayName: 'Maya Okafor' });
  workspace = buildWorkspace({ memberIds: [this.member.id, this.colleague.id] });
  topic = buildTopic();
  messages = [];
  lastReadSequence = Infinity;

  constructor() {
    super();
    this.members = [this.colleague];
    this.locations = [buildLocation()];
    this.on('GET /workspaces', () => ({ items: [{ ...this.workspace, lastMessage: this.messages.at(-1) }] }));
    this.on('GET /workspaces/:id', () => this.workspace);
    this.on('GET /workspaces/:id/topics', ({ query }) => ({
      items: query.archived === String(this.topic.archived) ? [this.topic] : [],
    }));
    this.on('GET /topics/:id', () => this.topic);
    this.on(
      'PATCH /topics/:id',
      ({ body }) => (this.topic = { ...this.topic, ...body, version: this.topic.version + 1 }),
    );
    this.on('GET /topics/:id/messages', ({ query }) => ({ items: this.getPage(query) }));
    this.on('POST /topics/:id/messages', ({ body }) =>
      this.addMessage({ body: undefined, ...body, senderId: this.member.id }),
    );
    this.on('DELETE /messages/:id', ({ params }) => this.deleteMessage(params.id));
    this.on('GET /unread', () => ({ items: this.listUnread() }));
    this.on('PUT /topics/:id/read-marker', ({ body }) => void (this.lastReadSequence = body.sequence));
  }

  /** Stores a message, from Maya unless `fields` says otherwise, without emitting its event. */
  addMessage(fields = {}) {
    const message = buildMessage({ senderId: this.colleague.id, sequence: this.messages.length + 1, ...fields });
    this.messages.push(message);
    return message;
  }

  deleteMessage(messageId) {
    const index = this.messages.findIndex(({ id }) => id === messageId);
    return (this.messages[index] = {
      ...this.messages[index],
      body: undefined,
      deletedAt: new Date().toISOString(),
      version: 2,
    });
  }

  listSentInputs() {
    return this.listRequests('POST /topics/:id/messages').map(({ body }) => body);
  }

  private getPage({ before, after, around, limit }) {
    if (after) return this.messages.slice(Number(after), Number(after) + Number(limit));
    const end = before ? before - 1 : around ? Number(around) + limit / 2 : this.messages.length;
    return this.messages.slice(Math.max(end - limit, 0), end);
  }

  private listUnread() {
    const { lastReadSequence, messages, topic } = this;
    const unreadCount = messages.slice(lastReadSequence).filter(({ deletedAt }) => !deletedAt).length;
    const unread = {
      topicId: topic.id,
      workspaceId: topic.workspaceId,
      lastReadSequence,
      unreadCount,
      coveredSequence: messages.length,
    };
    return unreadCount > 0 ? [unread] : [];
  }
}

/** Starts the app, and opens the topic once Home has loaded. */
export async function openChat(server = new FakeChatServer(), { device = undefined, sequence = undefined } = {}) {
  const app = await renderApp({ server, device });
  await screen.findByRole('button', { name: /^Stores/ });
  await app.navigate('Chat', { topicId: server.topic.id, sequence });
  await screen.findByRole('heading', { name: server.topic.title });
  return app;
}

export async function typeAndSend(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
}
