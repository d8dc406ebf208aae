import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildMessage } from '../../../test/builders';
import { settleTimers, startSync } from '../../../test/startSync';
import { selectTopicMessages } from './messagesSlice';
import { useTopicRetention } from './retention';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function emitMessages(server, count) {
  for (let sequence = 1; sequence <= count; sequence++) server.emitEvent('message.new', buildMessage({ sequence }));
  await settleTimers();
}

function renderRetention(store) {
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  return renderHook(() => useTopicRetention('topic-1'), { wrapper });
}

test('a closed topic keeps its latest 200 messages', async () => {
  const { server, store } = await startSync();

  await emitMessages(server, 250);

  const messages = selectTopicMessages(store.getState(), 'topic-1');
  expect([messages[0].sequence, messages.at(-1).sequence]).toEqual([51, 250]);
});

test('a topic beyond the 80 most active keeps only its latest message', async () => {
  const { server, store } = await startSync();
  const createdAt = '2020-01-01T00:00:00Z';

  for (const sequence of [1, 2]) server.emitEvent('message.new', buildMessage({ topicId: 'old', sequence, createdAt }));
  for (let index = 0; index < 80; index++) server.emitEvent('message.new', buildMessage({ topicId: `${index}` }));
  await settleTimers();

  expect(selectTopicMessages(store.getState(), 'old')).toMatchObject([{ sequence: 2 }]);
});

test('an open topic keeps every message', async () => {
  const { server, store } = await startSync();
  await renderRetention(store);

  await emitMessages(server, 250);

  expect(selectTopicMessages(store.getState(), 'topic-1')).toHaveLength(250);
});

test('closing a topic frees its older messages', async () => {
  const { server, store } = await startSync();
  const { unmount } = await renderRetention(store);
  await emitMessages(server, 250);

  await unmount();

  expect(selectTopicMessages(store.getState(), 'topic-1')).toHaveLength(200);
});
