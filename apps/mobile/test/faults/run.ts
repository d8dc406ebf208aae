import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { retryOutboxItem } from '../../src/sync/outboxOperation';
import { createOrg } from './org';
import { Phone } from './phone';
import { waitUntil } from './waitUntil';
import { Workload } from './workload';

/** A phone with this many unsent items stops writing, so that faults meet writes in flight. */
const MAX_BACKLOG_COUNT = 40;
const DRAIN_TIMEOUT_MS = 300_000;
const MAX_FAULT_INTERVAL = 100;
const FAULT_NAMES = [
  'killInstance',
  'cutDatabaseConnections',
  'dropConnections',
  'stallSocket',
  'cutUpload',
  'restartPhone',
  'discardDelayedWrite',
];

/** Returns a function that picks one item, repeatably for a seed. */
function createPicker(seed) {
  let state = seed;
  return (items) => {
    state = (state * 48271) % 0x7fffffff;
    return items[state % items.length];
  };
}

/** Sends `writeCount` writes through the proxy, and injects the faults in turn, each at least once. */
export async function runFaults({ cluster, proxy, seed, writeCount }) {
  const faultInterval = Math.min(Math.floor(writeCount / FAULT_NAMES.length), MAX_FAULT_INTERVAL);
  const pickOne = createPicker(seed);
  const org = await createOrg(cluster);
  const workload = new Workload(org, pickOne);
  const phones = org.users.map((user) => new Phone(user, proxy.url));
  const failedIds = new Set();
  for (const phone of phones) {
    await phone.start();
    await phone.loadBroadcastFeed();
    await phone.loadPhotoRequests();
    // A phone that restarts without a cache skips the earlier events, and relies on its screens to fetch the lists.
    await phone.writeCache();
  }

  const faults = {
    async killInstance() {
      const index = pickOne([0, 1]);
      await cluster.killInstance(index);
      await cluster.startInstance(index);
    },
    cutDatabaseConnections: () => cluster.cutDatabaseConnections(),
    dropConnections: () => proxy.dropConnections(),
    stallSocket: () => proxy.stallSocket(pickOne),
    cutUpload() {
      proxy.cutNextUpload();
      return workload.sendFile(pickOne(phones));
    },
    async restartPhone() {
      const phone = pickOne(phones);
      phone.kill();
      await phone.start();
      void phone.loadBroadcastFeed();
      void phone.loadPhotoRequests();
    },
    discardDelayedWrite() {
      const clientId = randomUUID();
      proxy.delayPacket(clientId);
      return workload.discardWrite(pickOne(phones), clientId);
    },
  };

  /** Taps "retry" on each upload that used up its retries, as its author would. No other failure is acceptable. */
  async function retryFailedUploads() {
    for (const phone of phones) {
      for (const { clientId } of phone.listOutboxItems().filter(({ failureCode }) => failureCode === 'upload_failed')) {
        failedIds.add(clientId);
        await phone.store.dispatch(retryOutboxItem(clientId));
      }
    }
  }

  let faultCount = 0;
  for (let writeIndex = 1; writeIndex <= writeCount; writeIndex++) {
    const phone = await waitUntil('a phone has room in its outbox', async () => {
      await retryFailedUploads();
      const readyPhones = phones.filter((candidate) => candidate.listOutboxItems().length < MAX_BACKLOG_COUNT);
      expect(readyPhones).not.toEqual([]);
      return pickOne(readyPhones);
    });
    await workload.queueRandomWrite(phone);
    await sleep(1);
    if (writeIndex % faultInterval === 0) await faults[FAULT_NAMES[faultCount++ % FAULT_NAMES.length]]();
  }

  const checkOutboxesEmpty = async () => {
    await retryFailedUploads();
    expect(phones.flatMap((phone) => phone.listOutboxItems())).toEqual([]);
  };
  await waitUntil('every outbox is empty', checkOutboxesEmpty, DRAIN_TIMEOUT_MS);
  return { org, phones, accepted: workload.accepted, failedIds, faultCount };
}
