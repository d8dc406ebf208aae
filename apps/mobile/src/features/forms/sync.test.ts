import { ErrorResponse } from '../../../test/fakes/server';
import { buildField, buildSubmission, FakeFormServer } from '../../../test/formBuilders';
import { settleTimers, startSync } from '../../../test/startSync';
import { discardOutboxItem, enqueue } from '../../sync/outboxOperation';
import { formApi } from './formApi';
import { submitOperation } from './outboxOperations';

const { submissionPages } = formApi.endpoints;
const FORM = { templateId: 'template-1', templateVersion: 1, fields: [buildField()], values: {}, currency: 'EUR' };

beforeEach(() => jest.useFakeTimers());

async function loadPendingList(firstPage) {
  const server = new FakeFormServer().on('GET /form-submissions', firstPage);
  const { store } = await startSync({ server });
  const subscription = store.dispatch(submissionPages.initiate('pending'));
  await settleTimers();
  subscription.unsubscribe();
  return { server, listPending: () => submissionPages.select('pending')(store.getState()).data?.pages[0].items };
}

async function discardAfterResponse(response, { wasStored }) {
  const server = new FakeFormServer().on('POST /form-submissions', response);
  server.on('POST /write-cancellations', { wasStored });
  server.on('POST /form-submissions/:id/status', buildSubmission());
  const { store } = await startSync({ server });
  const clientId = await store.dispatch(enqueue(submitOperation, { payload: FORM }));
  await settleTimers();
  await store.dispatch(discardOutboxItem(clientId));
  await settleTimers();
  return server.listRequests('POST /form-submissions/:id/status').map(({ body }) => body.status);
}

test('inserts a submission from an event by its time', async () => {
  const [newer, inserted, older] = ['03', '02', '01'].map((day) =>
    buildSubmission({ createdAt: `2027-01-${day}T00:00:00Z` }),
  );
  const { server, listPending } = await loadPendingList({ items: [newer, older] });

  server.emitEvent('submission.updated', inserted);
  await settleTimers();

  expect(listPending()).toEqual([newer, inserted, older]);
});

test('leaves a submission that is older than the loaded pages to a later page', async () => {
  const loaded = buildSubmission();
  const { server, listPending } = await loadPendingList({ items: [loaded], nextCursor: 'next' });

  server.emitEvent('submission.updated', buildSubmission({ createdAt: '2020-01-01T00:00:00Z' }));
  await settleTimers();

  expect(listPending()).toEqual([loaded]);
});

test("drops others' submissions when the member's role changes", async () => {
  const { server, listPending } = await loadPendingList({ items: [buildSubmission()] });

  server.emitEvent('access.changed', { id: server.org.id });
  await settleTimers();

  expect(listPending()).toBeUndefined();
});

test('withdraws a discarded submission that the server has stored', async () => {
  expect(await discardAfterResponse(new ErrorResponse(504, 'gateway_timeout'), { wasStored: true })).toEqual([
    'withdrawn',
  ]);
});

test('does not withdraw a discarded submission that the server refused', async () => {
  expect(await discardAfterResponse(new ErrorResponse(409, 'template_retired'), { wasStored: false })).toEqual([]);
});
