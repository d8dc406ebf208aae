import { fuzzText } from '../../../test/fuzz';
import { parseCode } from './signInCode';

test.each([
  ['a typed digit', '48', '481', '481'],
  ['a deleted digit', '481902', '48190', '48190'],
  ['a typed letter', '48', '48x', '48'],
  ['a paste with a space', '', '481 902', '481902'],
  ['a pasted sentence', '', 'Your code is 481902. It works for 10 minutes.', '481902'],
  ['full-width digits', '', '４８１９０２', '481902'],
  ['a paste after typed digits', '12', '12481 902', '481902'],
  ['a paste over a whole code', '111111', '481902', '481902'],
  ['an autofill that begins with the typed digits', '48', '481902', '481902'],
  ['a digit after a whole code', '111111', '1111114', '4'],
])('reads %s', (_name, previousCode, text, expectedCode) => {
  expect(parseCode(text, previousCode)).toBe(expectedCode);
});

test.each(['', '48', '481902'])('any text after %j yields at most six digits', (previousCode) => {
  fuzzText([previousCode, '481', '９', '²', '٤', ' '], (text) => {
    expect(parseCode(text, previousCode)).toMatch(/^\d{0,6}$/);
  });
});
