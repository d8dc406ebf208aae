import { fuzzText } from '../../../test/fuzz';
import { getInviteLink, normalizeInviteCode, parseInviteLink } from './inviteCode';

test.each([
  'abcd-2345',
  ' ABCD 2345 ',
  'ＡＢＣＤ２３４５',
  `Join Northshop on Awning. Open ${getInviteLink('ABCD2345')}`,
])('reads %s as ABCD2345', (typedText) => {
  expect(normalizeInviteCode(typedText)).toBe('ABCD2345');
});

test('finds no code in another link', () => {
  expect(parseInviteLink('awning://expo-development-client/?url=x')).toBeUndefined();
});

test('any text yields only capital letters and digits', () => {
  fuzzText(['awning://join/', 'abcd', '2345', '-', 'ß', 'Ａ', ' '], (text) => {
    expect(normalizeInviteCode(text)).toMatch(/^[A-Z0-9]*$/);
  });
});
