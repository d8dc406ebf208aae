import { fuzzText } from '../../../test/fuzz';
import { findMentionSearch, splitMentions } from './mentionText';

const TOKENS = ['@', 'Sam', '@Sam', ' Adler', ' ', '(', '\n'];
const MENTIONS = [
  { memberId: 'member-1', text: '@Sam' },
  { memberId: 'member-2', text: '@Sam Adler' },
];

test('the parts of any body join to that body', () => {
  fuzzText(TOKENS, (body) => {
    const parts = splitMentions(body, MENTIONS);

    expect(parts.map(({ text }) => text).join('')).toBe(body);
  });
});

test('the search of any body is the text between an @ and the cursor', () => {
  fuzzText(TOKENS, (body) => {
    const search = findMentionSearch(body, body.length);

    expect(search === undefined || body.endsWith(`@${search}`)).toBe(true);
  });
});
