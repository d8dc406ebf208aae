import type { Mention } from '../../api/api.gen';

/** The limit of the API. */
const MAX_MENTION_COUNT = 50;

/** An @ at the start of a word, and the start of a name after it. */
const OPEN_MENTION_PATTERN = /(?:^|[\s(])@((?:[^\s@][^\n@]{0,59})?)$/;

/** Returns the index at which the edit from `previous` to `next` ends, which is where the cursor is. */
export function findEditEnd(previous: string, next: string): number {
  const maxLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previous[prefixLength] === next[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (suffixLength < maxLength - prefixLength && previous.at(-1 - suffixLength) === next.at(-1 - suffixLength))
    suffixLength++;
  return next.length - suffixLength;
}

/** Returns what follows the @ that is being completed at `cursorIndex`, or undefined when there is none. */
export function findMentionSearch(body: string, cursorIndex: number): string | undefined {
  return OPEN_MENTION_PATTERN.exec(body.slice(0, cursorIndex))?.[1];
}

/** Returns the mentions that `body` highlights, or undefined when there are none. */
export function listVisibleMentions(body: string, mentions: Mention[] = []): Mention[] | undefined {
  const visibleTexts = splitMentions(body, mentions).map(({ text }) => text);
  const visibleMentions = mentions.filter(({ text }) => visibleTexts.includes(text)).slice(0, MAX_MENTION_COUNT);
  return visibleMentions.length > 0 ? visibleMentions : undefined;
}

interface BodyPart {
  text: string;
  memberId?: string;
}

/** Splits `body` into plain text and mentions. The longest text wins where one name starts with another. */
export function splitMentions(body: string, mentions: Mention[]): BodyPart[] {
  const longestFirst = [...mentions].sort((a, b) => b.text.length - a.text.length);
  const parts: BodyPart[] = [];
  let plainStart = 0;
  for (let index = body.indexOf('@'); index >= 0; index = body.indexOf('@', Math.max(index + 1, plainStart))) {
    const mention = longestFirst.find(({ text }) => body.startsWith(text, index));
    if (!mention) continue;
    parts.push({ text: body.slice(plainStart, index) }, mention);
    plainStart = index + mention.text.length;
  }
  return [...parts, { text: body.slice(plainStart) }].filter(({ text }) => text !== '');
}
