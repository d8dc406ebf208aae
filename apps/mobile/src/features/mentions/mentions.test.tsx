import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '../../../test/builders';
import { FakeChatServer, openChat } from '../../../test/chat';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import { findMentionSearch, listVisibleMentions, splitMentions } from './mentionText';

const typeBody = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);

test.each([
  ['@', ''],
  ['Hi @maya o', 'maya o'],
  ['sam@shop.example', undefined],
  ['2 @ 5 each', undefined],
])('the search in %j is %j', (body, expected) => {
  expect(findMentionSearch(body, body.length)).toBe(expected);
});

test('the longer of two overlapping names is highlighted', () => {
  const [short, long] = [
    { memberId: '1', text: '@Sam' },
    { memberId: '2', text: '@Sam Adler' },
  ];

  expect(splitMentions('@Sam Adler and @Sam', [short, long])).toEqual([long, { text: ' and ' }, short]);
});

test('a deleted mention is not sent when its name starts a remaining one', () => {
  const [deleted, remaining] = [
    { memberId: '1', text: '@Ann' },
    { memberId: '2', text: '@Anna' },
  ];

  expect(listVisibleMentions('Thanks @Anna', [deleted, remaining])).toEqual([remaining]);
});

test("@ suggests only the workspace's other members", async () => {
  const server = new FakeChatServer();
  server.members.push(buildMember({ displayName: 'Tom Berg' }));
  await openChat(server);

  await typeBody('@');

  expect(await screen.findAllByRole('button', { name: /^Mention / })).toHaveLength(1);
});

test('a mention picked inside the text is sent by member ID', async () => {
  const { server } = await openChat();
  await typeBody('Ask  today');
  await typeBody('Ask @ma today');

  await pressControl('Mention Maya Okafor');
  await pressControl('Send');

  const mentions = [{ memberId: server.colleague.id, text: '@Maya Okafor' }];
  await waitFor(() => expect(server.listSentInputs()).toMatchObject([{ body: 'Ask @Maya Okafor today', mentions }]));
});

test('an incoming mention marks the row of its workspace', async () => {
  const { server, emitEvent } = await renderApp({ server: new FakeChatServer() });
  await screen.findByRole('button', { name: /^Stores/ });

  await emitEvent(
    'message.new',
    server.addMessage({ body: '@Sam', mentions: [{ memberId: server.member.id, text: '@Sam' }] }),
  );

  expect(await screen.findByRole('button', { name: /^Stores, 1 unread, mentions you/ })).toBeOnTheScreen();
});
