export const CODE_LENGTH = 6;

/**
 * Returns the code after the field changed from `previousCode` to `text`. A pasted or autofilled code replaces what was
 * there, and may have spaces, words around it or full-width digits. A digit typed after a whole code starts a new one.
 */
export function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = text.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isNewCode = addedDigits.length >= CODE_LENGTH || (addedDigits !== '' && previousCode.length === CODE_LENGTH);
  return (isNewCode ? addedDigits : digits).slice(0, CODE_LENGTH);
}
