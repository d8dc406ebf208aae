import WebSocket from 'ws';

import { fetchAllPages } from '../../src/api/paging';
import { isOpen } from '../../src/features/photoRequests/status';
import { Cluster } from './cluster';
import { FaultProxy } from './proxy';
import { runFaults } from './run';
import { waitUntil } from './waitUntil';

const seed = Number(process.env.FAULT_SEED ?? 1);
const writeCount = Number(process.env.FAULT_WRITES ?? 300);
const RUN_TIMEOUT_MS = 20 * 60_000;

const cluster = new Cluster();
const proxy = new FaultProxy(cluster.ports);
let run;

beforeAll(async () => {
  globalThis.WebSocket = WebSocket;
  await cluster.start();
  await proxy.start();
  run = await runFaults({ cluster, proxy, seed, writeCount });
  process.stdout.write(
    `Seed ${seed}: ${writeCount} writes, ${run.faultCount} faults, ${proxy.cutUploadCount} uploads cut, ${proxy.delayedPacketCount} requests delayed, ${run.accepted.discards.length} writes discarded, ${run.failedIds.size} retried by hand\n`,
  );
}, RUN_TIMEOUT_MS);

afterAll(async () => {
  run?.phones.forEach((phone) => phone.kill());
  await proxy.stop();
  await cluster.stop();
});

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

/** Leaves out the discarded writes, which the server may have stored and then reversed. */
async function queryKeptRecords(sql) {
  const discardedIds = new Set(listSortedIds(run.accepted.discards));
  return (await cluster.query(sql)).filter(({ id }) => !discardedIds.has(id));
}

/** Leaves out the uploads that failed, because a failed item stops holding up its queue. */
function groupIdsByQueue(records) {
  const idsByQueue = {};
  for (const { id, queueKey } of records) if (!run.failedIds.has(id)) (idsByQueue[queueKey] ??= []).push(id);
  return idsByQueue;
}

function fetchList(user, path) {
  return fetchAllPages(({ cursor }) => user.get(`${path}&limit=500${cursor ? `&cursor=${cursor}` : ''}`));
}

async function fetchMessagesFrom(user, topicId, firstSequence) {
  const { items, nextCursor } = await user.get(`/topics/${topicId}/messages?limit=500&after=${firstSequence - 1}`);
  return nextCursor ? [...items, ...(await fetchMessagesFrom(user, topicId, Number(nextCursor) + 1))] : items;
}

/** A broadcast that came by event has no receipt until it is read, which means the same as an unread one. */
function omitUnreadReceipt(broadcast) {
  return { ...broadcast, receipt: broadcast.receipt?.readAt && broadcast.receipt };
}

test.each([
  ['messages', 'SELECT id FROM messages'],
  ['tasks', 'SELECT id FROM tasks'],
  ['comments', "SELECT id FROM task_activities WHERE kind = 'comment'"],
  ['submissions', 'SELECT id FROM form_submissions'],
  ['taskEdits', "SELECT id FROM task_activities WHERE kind = 'edited'"],
  ['taskStarts', "SELECT id FROM task_activities WHERE status = 'in_progress'"],
  ['broadcasts', 'SELECT id FROM broadcasts'],
  ['photoRequests', 'SELECT broadcast_id AS id FROM photo_requests'],
  ['photoAnswers', 'SELECT id FROM photo_response_entries'],
  [
    'answerPhotos',
    "SELECT record_id || '/' || attachment_id AS id FROM attachment_links WHERE audience_kind = 'photo_response'",
  ],
])('each of the %s is stored exactly once', async (name, sql) => {
  expect(listSortedIds(await queryKeptRecords(sql))).toEqual(listSortedIds(run.accepted[name]));
});

test.each([
  ['mentions', 'SELECT id FROM messages WHERE mentions IS NOT NULL'],
  ['reactions', "SELECT id || '/' || jsonb_array_elements_text(reactions->0->'memberIds') AS id FROM messages"],
  ['mutes', "SELECT id || '/' || jsonb_array_elements_text(muted_ids) AS id FROM preferences"],
  [
    'quietHours',
    "SELECT id || '/' || (quiet_hours->>'startMinute') AS id FROM preferences WHERE quiet_hours IS NOT NULL",
  ],
  ['blocks', "SELECT id || '/' || jsonb_array_elements_text(blocked_member_ids) AS id FROM preferences"],
  ['reports', "SELECT message_id || '/' || reporter_id AS id FROM reports"],
  ['reads', "SELECT broadcast_id || '/' || member_id AS id FROM broadcast_receipts WHERE read_at IS NOT NULL"],
  ['deletions', 'SELECT id FROM messages WHERE deleted_at IS NOT NULL'],
  [
    'acknowledgements',
    "SELECT broadcast_id || '/' || member_id AS id FROM broadcast_receipts WHERE acknowledged_at IS NOT NULL",
  ],
])('exactly the accepted %s took effect', async (name, sql) => {
  expect(listSortedIds(await queryKeptRecords(sql))).toEqual([...new Set(listSortedIds(run.accepted[name]))]);
});

test.each([
  ['messages', `SELECT id, sender_id || '/' || topic_id AS "queueKey" FROM messages ORDER BY sequence`],
  ['comments', `SELECT id, task_id AS "queueKey" FROM task_activities WHERE kind = 'comment' ORDER BY version`],
  ['photoAnswers', 'SELECT id, response_id AS "queueKey" FROM photo_response_entries ORDER BY response_version'],
])('the %s of each queue are stored in order', async (name, sql) => {
  expect(groupIdsByQueue(await queryKeptRecords(sql))).toEqual(groupIdsByQueue(run.accepted[name]));
});

test.each([
  ['message', 'SELECT id FROM messages WHERE deleted_at IS NULL'],
  ['task', "SELECT id FROM tasks WHERE status <> 'cancelled'"],
  ['submission', "SELECT id FROM form_submissions WHERE status <> 'withdrawn'"],
  ['broadcast', 'SELECT id FROM broadcasts WHERE retracted_at IS NULL'],
])('no discarded %s is in effect', async (_name, sql) => {
  const liveIds = new Set(listSortedIds(await cluster.query(sql)));

  expect(run.accepted.discards.filter(({ id }) => liveIds.has(id))).toEqual([]);
});

test('every file downloads unchanged', async () => {
  const [{ baseUrl, token }] = run.org.users;
  for (const { id, content } of run.accepted.files) {
    const response = await fetch(`${baseUrl}/attachments/${id}`, { headers: { Authorization: `Bearer ${token}` } });
    expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  }
});

test(
  "every phone's messages equal a fresh fetch",
  async () => {
    for (const { user, store } of run.phones) {
      for (const topicId of run.org.topicIds) {
        await waitUntil(`topic ${topicId} has converged`, async () => {
          const cachedMessages = store.getState().messages[topicId];
          const freshMessages = await fetchMessagesFrom(user, topicId, cachedMessages[0].sequence);
          // The cache keeps the latest messages, and older ones that changed after they left it.
          const cachedIds = new Set(cachedMessages.map(({ id }) => id));
          expect(cachedMessages).toEqual(freshMessages.filter(({ id }) => cachedIds.has(id)));
          expect(cachedMessages.slice(-50)).toEqual(freshMessages.slice(-50));
        });
      }
    }
  },
  RUN_TIMEOUT_MS,
);

test(
  "every phone's tasks equal a fresh fetch",
  async () => {
    for (const { user, store } of run.phones) {
      const freshTasks = [];
      for (const role of ['assignee', 'creator']) {
        for (const filter of ['active', 'cancelled'])
          freshTasks.push(...(await fetchList(user, `/tasks?role=${role}&filter=${filter}`)));
      }
      const freshTasksById = Object.fromEntries(freshTasks.map((task) => [task.id, task]));
      await waitUntil('the tasks have converged', () =>
        expect(store.getState().tasks.tasksById).toEqual(freshTasksById),
      );
    }
  },
  RUN_TIMEOUT_MS,
);

test(
  "every phone's broadcast feed equals a fresh fetch",
  async () => {
    for (const phone of run.phones) {
      await phone.loadBroadcastFeed();
      const { items } = await phone.user.get('/broadcasts?filter=all');
      await waitUntil('the feed has converged', () =>
        expect(phone.listCachedBroadcasts().map(omitUnreadReceipt)).toEqual(
          expect.arrayContaining(items.map(omitUnreadReceipt)),
        ),
      );
    }
  },
  RUN_TIMEOUT_MS,
);

test(
  "every phone's open photo requests equal a fresh fetch",
  async () => {
    for (const phone of run.phones) {
      await phone.loadPhotoRequests();
      const { items } = await phone.user.get('/photo-requests?isOpen=true&limit=100');
      await waitUntil('the photo requests have converged', () => {
        const cachedResponses = phone.listCachedPhotoRequests().map(({ response }) => response);
        expect(cachedResponses.filter(isOpen)).toEqual(items.map(({ response }) => response));
      });
    }
  },
  RUN_TIMEOUT_MS,
);
