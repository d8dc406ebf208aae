import { useDraft } from '../../sync/drafts';

const MAX_RECENT_COUNT = 8;
const NO_SEARCHES = { texts: [] as string[] };

function omitText(texts: string[], text: string): string[] {
  return texts.filter((other) => other.toLowerCase() !== text.toLowerCase());
}

/** The member's latest queries on this phone, newest first. */
export function useRecentSearches() {
  const { draft, updateDraft, clearDraft } = useDraft('recentSearches', NO_SEARCHES);
  return {
    texts: draft.texts,
    add: (text: string) =>
      updateDraft(({ texts }) => ({ texts: [text, ...omitText(texts, text)].slice(0, MAX_RECENT_COUNT) })),
    remove: (text: string) => updateDraft(({ texts }) => ({ texts: omitText(texts, text) })),
    clear: clearDraft,
  };
}
