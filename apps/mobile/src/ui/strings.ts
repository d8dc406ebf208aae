/** The limit of a message, comment, description or broadcast body. */
export const MAX_BODY_LENGTH = 4000;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns the error for a text, or undefined. It is required when `blankError` is given. */
export function validateText(text: string, maxLength: number, blankError?: string): string | undefined {
  if (text.trim() === '') return blankError;
  const excessCount = countCharacters(text.trim()) - maxLength;
  if (excessCount <= 0) return undefined;
  return `Use at most ${maxLength.toLocaleString()} characters. This is ${excessCount.toLocaleString()} too many.`;
}

// toLocaleString creates a formatter on each call.
const countFormatter = new Intl.NumberFormat();

/** Returns "1 member" or "2 members". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormatter.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count: number): string {
  return pluralize(count, 'person', 'people');
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Removes case and accents. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a function that keeps the items whose text contains every word of a query. The texts are normalized once. */
export function createSearchFilter<Item>(items: Item[], getText: (item: Item) => string): (query: string) => Item[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const normalizedTexts = (texts ??= items.map((item) => normalizeForSearch(getText(item))));
    return items.filter((_item, index) => words.every((word) => normalizedTexts[index]?.includes(word)));
  };
}

export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;
