import { buildMember, buildMessage, buildTopic } from '../../test/builders';
import { settleTimers, startSync } from '../../test/startSync';
import { buildActivity } from '../../test/tasks';
import { activitiesReceived } from '../features/tasks/tasksSlice';
import { workspaceApi } from '../features/workspaces/workspaceApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function reconnect({ setOnline }) {
  setOnline(false);
  setOnline(true);
  await settleTimers();
}

test('a cache of one megabyte is written at most once in ten seconds', async () => {
  const { server, device } = await startSync();
  server.emitEvent('message.new', buildMessage({ body: 'x'.repeat(1_000_000) }));
  await settleTimers();
  const writeCache = jest.spyOn(device.files, 'writeCache');

  for (let second = 0; second < 15; second++) {
    server.emitEvent('member.updated', buildMember());
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(writeCache).toHaveBeenCalledTimes(1);
});

test('a catch-up drops more than 1,000 query results', async () => {
  const app = await startSync();
  const entries = Array.from({ length: 1_001 }, (_, index) => ({
    endpointName: 'getTopic',
    arg: { id: `${index}` },
    value: buildTopic(),
  }));
  app.store.dispatch(workspaceApi.util.upsertQueryEntries(entries));

  await reconnect(app);

  expect(app.store.getState().api.queries).toEqual({});
});

test('a catch-up drops more than 20,000 task records', async () => {
  const app = await startSync();
  const activities = Array.from({ length: 20_001 }, (_, index) => buildActivity({ taskId: `${index}` }));
  app.store.dispatch(activitiesReceived(activities));

  await reconnect(app);

  expect(app.store.getState().tasks.activitiesByTaskId).toEqual({});
});
