import { buildMember, buildOrg } from '../builders';

export const API_URL = 'https://awning.test';

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Returned by a route handler to refuse the request. */
export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: Record<string, string>,
  ) {}
}

/**
 * Replaces fetch and WebSocket. It answers the account, directory and event routes from its fields, and a test adds
 * the routes of its feature. Any other GET answers an empty list.
 */
export class FakeServer {
  member = buildMember({ displayName: 'Sam Adler' });
  org = buildOrg();
  badges = {};
  /** The other members. */
  members = [];
  teams = [];
  locations = [];
  preferences = { id: this.member.id, mutedIds: [], blockedMemberIds: [], version: 0 };
  requests = [];
  isReachable = true;
  acceptsSockets = true;

  private routes = [];
  private events = [];
  private sockets = new Set();

  constructor() {
    this.on('GET /me', () => this.getMe());
    this.on('GET /members', () => ({ items: [this.member, ...this.members] }));
    this.on('GET /teams', () => ({ items: this.teams }));
    this.on('GET /locations', () => ({ items: this.locations }));
    this.on('GET /events', ({ query }) => {
      const items = this.events.slice(Number(query.after), Number(query.after) + Number(query.limit));
      const lastSequence = items.at(-1)?.sequence ?? this.events.length;
      return { items, lastSequence, hasMore: lastSequence < this.events.length };
    });
    this.on('GET /preferences', () => this.preferences);
    this.on('POST /auth/sign-out', () => ({}));
    this.on('POST /write-cancellations', { wasStored: false });
    this.on('POST /attachments', ({ body }) => ({ id: body.id, target: `/attachments/${body.id}/content`, offset: 0 }));
    this.on('PUT /attachments/:id/content', () => ({}));
    this.on('PUT /attachments/:id/thumbnail', () => ({}));
    this.on('POST /attachments/:id/complete', () => ({}));
  }

  /** Sets the answer of a route such as `POST /tasks/:id/status`. `handler` is a body, or gets `{params, query, body, headers}`. */
  on(route: string, handler) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ route, pattern, handle: typeof handler === 'function' ? handler : () => handler });
    return this;
  }

  /** Returns the requests that matched `route`. A `message.send` frame counts as `POST /topics/:id/messages`. */
  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  emitEvent(type: string, data) {
    const event = { type, sequence: this.events.length + 1, data };
    this.events.push(event);
    this.sockets.forEach((socket) => socket.receive(event));
  }

  dropSockets() {
    [...this.sockets].forEach((socket) => socket.onclose());
  }

  getMe() {
    const user = { id: 'user-1', email: 'sam@test.example' };
    const org = this.member && this.org;
    return {
      user,
      member: this.member,
      org,
      badges: this.badges,
      eventSequence: this.events.length,
      serverTime: new Date().toISOString(),
    };
  }

  install() {
    globalThis.fetch = (request) => Promise.race([this.answerFetch(request), rejectOnAbort(request.signal)]);
    globalThis.WebSocket = jest.fn(() => this.openSocket());
    return this;
  }

  private async handleRequest(method, url, body, headers) {
    const line = `${method} ${url.pathname}`;
    const match = this.routes.find(({ pattern }) => pattern.test(line));
    const request = {
      route: match?.route ?? line,
      params: { ...match?.pattern.exec(line).groups },
      query: Object.fromEntries(url.searchParams),
      body,
      headers,
    };
    this.requests.push(request);
    if (match) return match.handle(request);
    return method === 'GET' ? { items: [] } : new ErrorResponse(404, 'not_found');
  }

  private async answerFetch(request) {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const isJson = request.headers.get('Content-Type')?.includes('json');
    const body = isJson ? await request.json() : new Uint8Array(await request.arrayBuffer());
    const result = await this.handleRequest(request.method, new URL(request.url), body, request.headers);
    if (result instanceof Response) return result;
    return new Response(JSON.stringify(result ?? {}), {
      status: result instanceof ErrorResponse ? result.status : 200,
    });
  }

  private async answerFrame(socket, { type, data }) {
    if (type === 'ping') return socket.receive({ type: 'pong' });
    const { topicId, ...body } = data;
    const [{ status, value }] = await Promise.allSettled([
      this.handleRequest('POST', new URL(`${API_URL}/topics/${topicId}/messages`), body),
    ]);
    if (status === 'rejected') socket.onclose();
    else if (value instanceof ErrorResponse)
      socket.receive({ type: 'error', data: { ...value, clientId: data.clientId } });
    else socket.receive({ type: 'ack', data: { clientId: data.clientId, id: value.id, message: value } });
  }

  private openSocket() {
    const socket = {
      receive: (frame) => socket.onmessage({ data: JSON.stringify(frame) }),
      send: (json) => void this.answerFrame(socket, JSON.parse(json)),
      close: () => this.sockets.delete(socket),
    };
    void Promise.resolve().then(() => {
      if (!this.isReachable || !this.acceptsSockets) return socket.onerror();
      this.sockets.add(socket);
      socket.receive({ type: 'ready' });
    });
    return socket;
  }
}
