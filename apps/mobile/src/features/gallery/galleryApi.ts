import { api, type GalleryPage, type ListGalleryItemsApiArg } from '../../api/api.gen';
import { CURSOR_PAGING } from '../../api/paging';

/** The filters of one list, as the server takes them. */
export type GalleryQuery = Omit<ListGalleryItemsApiArg, 'cursor' | 'limit'>;

export const galleryApi = api.enhanceEndpoints({ addTagTypes: ['GalleryPages', 'ChannelPages'] }).injectEndpoints({
  endpoints: (build) => ({
    galleryPages: build.infiniteQuery<GalleryPage, GalleryQuery, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/gallery',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: (_pages, _error, { channel }) => (channel ? ['GalleryPages', 'ChannelPages'] : ['GalleryPages']),
    }),
  }),
});
