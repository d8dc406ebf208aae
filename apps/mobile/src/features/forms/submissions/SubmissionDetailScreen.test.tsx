import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '../../../../test/builders';
import { ErrorResponse } from '../../../../test/fakes/server';
import { buildField, buildTemplate, FakeFormServer } from '../../../../test/formBuilders';
import { renderApp } from '../../../../test/renderApp';

async function openSubmission(server, overrides) {
  const submission = server.addSubmission(overrides);
  const app = await renderApp({ server });
  await app.navigate('SubmissionDetail', { submissionId: submission.id });
  await screen.findByText('All tidy');
  return { ...app, submission };
}

function createManagerServer() {
  const server = new FakeFormServer();
  server.member.role = 'manager';
  return server;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('renders a submission with the fields of its own version after a template edit', async () => {
  const server = new FakeFormServer([
    buildTemplate({ version: 2, fields: [buildField({ key: 'count', type: 'number', label: 'Count' })] }),
  ]);

  await openSubmission(server, { submitterId: server.member.id });

  expect(screen.getByText('Note')).toBeVisible();
  expect(screen.queryByText('Count')).toBeNull();
});

test('tells the second of two approvers who decided', async () => {
  const server = createManagerServer();
  server.members = [buildMember({ displayName: 'Ines Duarte' })];
  server.on(
    'POST /form-submissions/:id/status',
    new ErrorResponse(409, 'submission_closed', { status: 'rejected', reviewerId: server.members[0].id }),
  );
  await openSubmission(server, {});

  await pressButton('Approve');

  expect(await screen.findByText('Ines Duarte already rejected this.')).toBeVisible();
});

test('keeps the note when a rejection cannot be sent', async () => {
  const { setOnline } = await openSubmission(createManagerServer(), {});
  await fireEvent.changeText(screen.getByLabelText(/^Note to/), 'Stocktake week');
  await setOnline(false);

  await pressButton('Reject');

  expect(await screen.findByText(/We couldn't reach Awning/)).toBeVisible();
  expect(screen.getByLabelText(/^Note to/)).toHaveDisplayValue('Stocktake week');
});

test('withdraws a submission after a confirmation', async () => {
  const server = new FakeFormServer();
  const { submission } = await openSubmission(server, { submitterId: server.member.id });
  server.on('POST /form-submissions/:id/status', ({ body }) => ({ ...submission, ...body, version: 2 }));

  await pressButton('Withdraw request');
  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeVisible();
});

test('copies a rejected submission into a new draft', async () => {
  const server = new FakeFormServer();
  await openSubmission(server, { submitterId: server.member.id, status: 'rejected' });

  await pressButton('Copy to a new draft');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('All tidy');
});

test('marks a decision as seen when it arrives on screen', async () => {
  const server = new FakeFormServer();
  const { submission, emitEvent } = await openSubmission(server, { submitterId: server.member.id });
  server.on('PUT /form-submissions/:id/seen-marker', { ...submission, status: 'approved', version: 3 });

  await emitEvent('submission.updated', { ...submission, status: 'approved', hasUnseenDecision: true, version: 2 });

  await waitFor(() => expect(server.listRequests('PUT /form-submissions/:id/seen-marker')).toHaveLength(1));
});

test('opens a listed submission offline', async () => {
  const server = createManagerServer();
  server.addSubmission();
  const { navigate, setOnline } = await renderApp({ server });
  await navigate('Home', { screen: 'Forms' });
  await pressButton(/1 request waiting for you/);
  await setOnline(false);

  await pressButton(/Display audit · /);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeVisible();
});

test('tells an approver that the decision is theirs', async () => {
  await openSubmission(createManagerServer(), {});

  expect(screen.getByText('Waiting for your decision')).toBeVisible();
});
