import { randomUUID } from 'node:crypto';

/** One user's access to the real API, for arranging and checking what a test does not drive through the screens. */
export class ApiUser {
  memberId?: string;

  constructor(
    readonly baseUrl: string,
    readonly email: string,
    readonly token: string,
  ) {}

  static async signIn(baseUrl: string, email = `${randomUUID()}@test.example`) {
    const response = await fetch(`${baseUrl}/dev/sessions?email=${encodeURIComponent(email)}`, { method: 'POST' });
    const user = new ApiUser(baseUrl, email, (await response.json()).token);
    user.memberId = (await user.get('/me')).member?.id;
    return user;
  }

  get = (path) => this.send('GET', path);
  post = (path, body?) => this.send('POST', path, body);
  put = (path, body?) => this.send('PUT', path, body);
  patch = (path, body) => this.send('PATCH', path, body);
  delete = (path) => this.send('DELETE', path);

  sendText(topicId, body, fields = {}) {
    return this.post(`/topics/${topicId}/messages`, { clientId: randomUUID(), kind: 'text', body, ...fields });
  }

  async uploadFile(fileName, content) {
    const upload = await this.post('/attachments', {
      fileName,
      mime: 'application/octet-stream',
      bytes: content.length,
    });
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes 0-${content.length - 1}/${content.length}`,
    };
    await this.sendRaw('PUT', upload.target, content, headers);
    return this.post(`/attachments/${upload.id}/complete`);
  }

  private send(method, path, body?) {
    return this.sendRaw(method, path, body && JSON.stringify(body), { 'Content-Type': 'application/json' });
  }

  private async sendRaw(method, path, body, headers) {
    const response = await fetch(this.baseUrl + path, {
      method,
      body,
      headers: { ...headers, Authorization: `Bearer ${this.token}` },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }
}

/** Creates an organization with an admin, a manager, a member at "Downtown", and "Window displays" in "Stores". */
export async function createTestOrg(baseUrl: string) {
  const admin = await ApiUser.signIn(baseUrl);
  const { id } = await admin.post('/orgs', { name: 'Northshop', displayName: 'Elin Nordby', currency: 'EUR' });
  admin.memberId = (await admin.get('/me')).member.id;

  async function addMember(displayName, role = 'member') {
    const [{ code }, user] = await Promise.all([admin.post('/invites', { role }), ApiUser.signIn(baseUrl)]);
    user.memberId = (await user.post('/invites/accept', { code, displayName })).id;
    return user;
  }

  const [manager, member] = await Promise.all([addMember('Maya Okafor', 'manager'), addMember('Sam Adler')]);
  const location = await admin.post('/locations', { name: 'Downtown', channel: 'retail' });
  await admin.patch(`/members/${member.memberId}`, { locationId: location.id });
  const workspace = await manager.post('/workspaces', { name: 'Stores', memberIds: [admin.memberId, member.memberId] });
  const topic = await manager.post(`/workspaces/${workspace.id}/topics`, { title: 'Window displays' });
  const setTrialEnd = (endsAt: Date) => admin.post(`/dev/orgs/${id}/trial?endsAt=${endsAt.toISOString()}`);
  return { id, admin, manager, member, location, workspace, topic, addMember, setTrialEnd };
}
