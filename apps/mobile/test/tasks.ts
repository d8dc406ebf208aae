import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from './builders';
import { ErrorResponse, FakeServer } from './fakes/server';

/** A FakeServer with the task routes. The signed-in member is Sam, and `maya` is his colleague. */
export class FakeTaskServer extends FakeServer {
  maya = buildMember({ displayName: 'Maya Okafor', role: 'manager' });
  tasks = [];

  constructor() {
    super();
    this.members = [this.maya];
    this.on('GET /tasks', ({ query }) => ({ items: this.tasks.filter((task) => this.isListed(task, query)) }));
    this.on('GET /tasks/:id', ({ params }) => this.findTask(params.id) ?? new ErrorResponse(404, 'not_found'));
    this.on('GET /tasks/:id/activity', ({ params }) => {
      const { id, creatorId, assigneeId } = this.findTask(params.id);
      return {
        items: [buildActivity({ id, taskId: id, kind: 'created', authorId: creatorId, assigneeId, version: 1 })],
      };
    });
    this.on('POST /tasks', ({ body: { clientId, ...fields } }) =>
      this.addTask({ ...fields, id: clientId, creatorId: this.member.id }),
    );
    this.on('PATCH /tasks/:id', ({ params, body }) => this.changeTask(params.id, body));
    this.on('POST /tasks/:id/status', ({ params, body }) => this.changeTask(params.id, { status: body.status }));
    this.on('POST /tasks/:id/comments', ({ params, body }) =>
      buildActivity({ id: body.clientId, taskId: params.id, authorId: this.member.id, body: body.body }),
    );
    this.on('PUT /task-seen-markers', ({ body }) => ({
      items: body.items.map(({ taskId }) => this.changeTask(taskId, { unseenBy: [] })),
    }));
  }

  /** Adds "Restock", from Maya to Sam, with `overrides`. */
  addTask(overrides = {}) {
    const now = new Date().toISOString();
    const task = {
      id: randomUUID(),
      title: 'Restock',
      description: '',
      creatorId: this.maya.id,
      assigneeId: this.member.id,
      status: 'open',
      attachments: [],
      unseenBy: [],
      statusChangedAt: now,
      createdAt: now,
      updatedAt: now,
      version: 1,
      ...overrides,
    };
    this.tasks.push(task);
    return task;
  }

  /** Adds a task from Sam to Maya. */
  addCreatedTask(overrides = {}) {
    return this.addTask({ creatorId: this.member.id, assigneeId: this.maya.id, ...overrides });
  }

  changeTask(taskId, changes) {
    const task = this.findTask(taskId);
    return { ...Object.assign(task, changes, { version: task.version + 1 }) };
  }

  /** Waits for the first request to `route`, and returns its body. */
  async waitForBody(route) {
    await waitFor(() => expect(this.listRequests(route)).not.toHaveLength(0));
    return this.listRequests(route)[0].body;
  }

  private findTask(taskId) {
    return this.tasks.find(({ id }) => id === taskId);
  }

  private isListed(task, { role, filter }) {
    const statuses = filter === 'active' ? ['open', 'in_progress'] : [filter];
    const matchesFilter = filter === 'unseen' ? task.unseenBy.includes(this.member.id) : statuses.includes(task.status);
    return task[`${role}Id`] === this.member.id && matchesFilter;
  }
}

export function buildActivity(overrides) {
  return { id: randomUUID(), kind: 'comment', createdAt: new Date().toISOString(), version: 2, ...overrides };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
