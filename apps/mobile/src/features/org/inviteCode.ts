export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = 'awning://join/';
const INVITE_LINK_PATTERN = new RegExp(`${INVITE_LINK_PREFIX}([A-Z0-9]{${INVITE_CODE_LENGTH}})`, 'i');

/** "ABCD-2345". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function getInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

/** Returns the code of the first invite link in `text`. */
export function parseInviteLink(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1]?.toUpperCase();
}

/** Accepts lower case, separators, full-width input, and a whole pasted invitation. */
export function normalizeInviteCode(typedText: string): string {
  return (
    parseInviteLink(typedText) ??
    typedText
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
  );
}
