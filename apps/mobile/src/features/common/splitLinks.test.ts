import { fuzzText } from '../../../test/fuzz';
import { splitLinks } from './splitLinks';

test.each([
  ['See https://a.example/x?y=1.', ['https://a.example/x?y=1']],
  ['(http://a.example) and HTTPS://B.example!', ['http://a.example', 'HTTPS://B.example']],
  ['(https://a.example/Awning_(shop))', ['https://a.example/Awning_(shop)']],
  ['请看https://a.example。谢谢', ['https://a.example']],
  ['javascript:alert(1) tel:123 awning://join/X https://...', []],
])('finds the links of %s', (text, expectedLinks) => {
  const parts = splitLinks(text);

  expect(parts.filter((part) => part.isLink).map((part) => part.text)).toEqual(expectedLinks);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('the parts of any text join to that text, and each link is http or https', () => {
  fuzzText(['http://', 'HTTPS://', 'javascript:', 'a.example', '(', ')', '.', '…', ' '], (text) => {
    const parts = splitLinks(text);

    expect(parts.map((part) => part.text).join('')).toBe(text);
    for (const link of parts.filter(({ isLink }) => isLink)) expect(link.text).toMatch(/^https?:\/\/\S/i);
  });
});
