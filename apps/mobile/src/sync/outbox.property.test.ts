import fc from 'fast-check';

import { ErrorResponse } from '../../test/fakes/server';
import { FakeChatServer, settleTimers, startSync } from '../../test/startSync';
import { discardOutboxItem } from './outboxOperation';

const TOPIC_IDS = ['topic-1', 'topic-2'];

/** What the server does with one send. */
const SEND_FAULTS = {
  none: (server, request) => server.storeMessage(request),
  dropRequest: () => new Promise(() => undefined),
  dropAck: (server, request) => new Promise(() => server.storeMessage(request)),
  disconnectAfterStore: (server, request) => Promise.reject(server.storeMessage(request)),
  serverError: () => new ErrorResponse(500, 'internal_error'),
};

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('send'), topicId: fc.constantFrom(...TOPIC_IDS) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.constantFrom(0, 10, 1_000, 20_000) }) },
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('dropSockets') }),
  fc.record({ type: fc.constant('restart') }),
);

beforeEach(() => jest.useFakeTimers());

test('every accepted message is stored once and in order under faults and restarts', async () => {
  const faultsArbitrary = fc.array(fc.constantFrom(...Object.keys(SEND_FAULTS)), { maxLength: 12 });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30 }),
    faultsArbitrary,
    async (steps, faults) => {
      const server = new FakeChatServer();
      const remainingFaults = [...faults];
      server.on('POST /topics/:id/messages', (request) =>
        SEND_FAULTS[remainingFaults.shift() ?? 'none'](server, request),
      );
      let app = await startSync({ server });
      const acceptedBodies = Object.fromEntries(TOPIC_IDS.map((topicId) => [topicId, []]));

      for (const [index, step] of steps.entries()) {
        if (step.type === 'send') {
          await app.sendText(`Message ${index}`, { topicId: step.topicId });
          acceptedBodies[step.topicId].push(`Message ${index}`);
        }
        if (step.type === 'wait') await jest.advanceTimersByTimeAsync(step.durationMs);
        if (step.type === 'setOnline') app.setOnline(step.isOnline);
        if (step.type === 'dropSockets') server.dropSockets();
        if (step.type === 'restart') app = await app.restart();
      }
      app.setOnline(true);
      for (let round = 0; round <= faults.length && app.listOutboxItems().length > 0; round++) await settleTimers();
      jest.clearAllTimers();

      for (const topicId of TOPIC_IDS) expect(server.listBodies(topicId)).toEqual(acceptedBodies[topicId]);
      expect(app.listOutboxItems()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a discarded message is never left on the server, whenever its request arrives', async () => {
  const delayArbitrary = fc.constantFrom(0, 50, 5_000, 40_000, 100_000);
  const property = fc.asyncProperty(
    fc.record({ arrivalDelayMs: delayArbitrary, discardDelayMs: delayArbitrary, shouldRestart: fc.boolean() }),
    async ({ arrivalDelayMs, discardDelayMs, shouldRestart }) => {
      const server = new FakeChatServer();
      server.on('POST /topics/:id/messages', (request) => {
        setTimeout(() => server.storeMessage(request), arrivalDelayMs);
        return new Promise(() => undefined);
      });
      const app = await startSync({ server });
      const clientId = await app.sendText('Discarded');
      await jest.advanceTimersByTimeAsync(discardDelayMs);

      await app.store.dispatch(discardOutboxItem(clientId));
      if (shouldRestart) await app.restart();
      await settleTimers();
      jest.clearAllTimers();

      expect(server.listBodies()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 30 });
});
