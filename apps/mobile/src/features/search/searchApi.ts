import { api, type SearchPage, type SearchType } from '../../api/api.gen';
import { CURSOR_PAGING } from '../../api/paging';

const PAGE_SIZE = 20;

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPages: build.infiniteQuery<SearchPage, { q: string; type: SearchType | undefined }, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, limit: PAGE_SIZE, cursor: pageParam ?? undefined },
      }),
      // No event updates an unused result, so it could show deleted content later.
      keepUnusedDataFor: 0,
    }),
  }),
});
