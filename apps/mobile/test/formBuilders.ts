import { randomUUID } from 'node:crypto';

import { FakeServer } from './fakes/server';

export function buildField(overrides = {}) {
  return { key: 'note', type: 'text', label: 'Note', required: true, ...overrides };
}

export function buildTemplate(overrides = {}) {
  return {
    id: 'template-1',
    orgId: 'org-1',
    name: 'Display audit',
    fields: [buildField()],
    approverRole: 'manager',
    status: 'published',
    version: 1,
    revision: 1,
    ...overrides,
  };
}

export function buildSubmission(overrides = {}) {
  return {
    id: overrides.clientId ?? randomUUID(),
    templateId: 'template-1',
    templateVersion: 1,
    templateName: 'Display audit',
    fields: [buildField()],
    approverRole: 'manager',
    submitterId: randomUUID(),
    values: { note: 'All tidy' },
    attachments: [],
    currency: 'EUR',
    status: 'submitted',
    hasUnseenDecision: false,
    createdAt: new Date().toISOString(),
    version: 1,
    ...overrides,
  };
}

/** A FakeServer that answers the form routes from `templates` and `submissions`. */
export class FakeFormServer extends FakeServer {
  submissions = [];

  constructor(public templates = [buildTemplate()]) {
    super();
    this.on('GET /form-templates', () => ({ items: this.templates }));
    this.on('GET /form-submissions', ({ query }) => ({
      items: this.submissions.filter((item) => this.getScope(item) === query.scope),
    }));
    this.on('GET /form-submissions/:id', ({ params }) => this.submissions.find(({ id }) => id === params.id));
    this.on('POST /form-submissions', ({ body }) =>
      this.addSubmission({ ...body, fields: this.templates[0].fields, submitterId: this.member.id }),
    );
  }

  addSubmission(overrides = {}) {
    this.submissions.unshift(buildSubmission(overrides));
    return this.submissions[0];
  }

  private getScope({ submitterId, status }) {
    if (submitterId === this.member.id) return 'mine';
    return status === 'submitted' ? 'pending' : 'closed';
  }
}
