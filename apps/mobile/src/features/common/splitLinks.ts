const LINK_PATTERN = /\bhttps?:\/\/[^\s<>"。，、]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’”»]…";

export interface TextPart {
  text: string;
  isLink: boolean;
}

/** Drops the punctuation of the surrounding sentence. A closing parenthesis stays when the link opened it. */
function trimLink(candidate: string): string {
  let unmatchedCount = candidate.split(')').length - candidate.split('(').length;
  let length = candidate.length;
  for (;;) {
    const lastCharacter = candidate.charAt(length - 1);
    if (lastCharacter === ')' && unmatchedCount > 0) unmatchedCount--;
    else if (!TRAILING_PUNCTUATION.includes(lastCharacter)) return candidate.slice(0, length);
    length--;
  }
}

/** Splits `text` at its http and https links. The parts join to `text` again. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    if (link.endsWith('://')) continue;
    parts.push({ text: text.slice(offset, match.index), isLink: false }, { text: link, isLink: true });
    offset = match.index + link.length;
  }
  return [...parts, { text: text.slice(offset), isLink: false }].filter((part) => part.text !== '');
}
