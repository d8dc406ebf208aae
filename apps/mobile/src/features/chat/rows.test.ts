import { buildMessage } from '../../../test/builders';
import { getMessageWindow } from './history';
import { buildRows } from './rows';

function buildRowsFrom(sources) {
  return buildRows({ messages: [], sends: [], deletions: [], memberId: 'sam', ...sources });
}

function buildSend(clientId: string, createdAt = new Date().toISOString()) {
  return { clientId, createdAt, attachments: [], payload: { topicId: 'topic-1', kind: 'text', body: 'Unsent' } };
}

test("one sender's messages within five minutes form a group", () => {
  const messages = [
    ['maya', '09:00'],
    ['maya', '09:05'],
    ['maya', '09:11'],
    ['sam', '09:12'],
  ].map(([senderId, time]) => buildMessage({ senderId, createdAt: `2027-01-10T${time}` }));

  expect(buildRowsFrom({ messages }).map((row) => row.isFirstOfGroup)).toEqual([true, false, true, true]);
});

test('local midnight starts a day and a group', () => {
  const messages = ['2027-01-10T23:59', '2027-01-11T00:00'].map((createdAt) =>
    buildMessage({ senderId: 'maya', createdAt }),
  );

  expect(buildRowsFrom({ messages })[1]).toMatchObject({ isFirstOfDay: true, isFirstOfGroup: true });
});

test("the divider skips the member's own messages", () => {
  const messages = ['maya', 'sam', 'maya'].map((senderId, index) => buildMessage({ senderId, sequence: index + 1 }));

  expect(buildRowsFrom({ messages, firstUnreadSequence: 2 }).map((row) => row.isFirstUnread)).toEqual([
    false,
    false,
    true,
  ]);
});

test('a stored message whose ack was lost has one row', () => {
  const message = buildMessage();

  expect(buildRowsFrom({ messages: [message], sends: [buildSend(message.id)] })).toMatchObject([{ state: 'sent' }]);
});

test('an unsent message is last even when the clock of the phone is behind', () => {
  const rows = buildRowsFrom({ messages: [buildMessage()], sends: [buildSend('unsent', '2020-01-01T00:00:00Z')] });

  expect(rows[1]).toMatchObject({ state: 'unsent', isFirstOfDay: false });
});

test('a new message leaves the earlier rows identical', () => {
  const messages = [buildMessage(), buildMessage()];

  expect(buildRowsFrom({ messages })[0]).toBe(buildRowsFrom({ messages: messages.slice(0, 1) })[0]);
});

test('an older page regroups the row that was first', () => {
  const [older, newer] = [buildMessage({ senderId: 'maya' }), buildMessage({ senderId: 'maya' })];
  buildRowsFrom({ messages: [newer] });

  expect(buildRowsFrom({ messages: [older, newer] })[1].isFirstOfGroup).toBe(false);
});

test.each([
  ['the latest run', 9, 9, { sequences: [8, 9], hasOlder: true, hasNewer: false }],
  ['an older run', 2, 9, { sequences: [1, 2, 3], hasOlder: false, hasNewer: true }],
  ['a gap that events will fill', 3, 3, { sequences: [1, 2, 3, 8, 9], hasOlder: false, hasNewer: false }],
])('the message window of %s', (_name, anchorSequence, liveSequence, expectedWindow) => {
  const cachedMessages = [1, 2, 3, 8, 9].map((sequence) => buildMessage({ sequence }));

  const { messages, ...edges } = getMessageWindow(cachedMessages, anchorSequence, liveSequence);

  expect({ sequences: messages.map(({ sequence }) => sequence), ...edges }).toEqual(expectedWindow);
});
