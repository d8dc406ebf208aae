import { createSelector } from '@reduxjs/toolkit';

import {
  api,
  type Broadcast,
  type BroadcastFilter,
  type BroadcastPage,
  type BroadcastReceiptPage,
  type ReceiptStatus,
} from '../../api/api.gen';
import { CURSOR_PAGING, flattenPages } from '../../api/paging';
import { useAppSelector } from '../../sync/hooks';
import type { Query } from '../common/QueryBoundary';

interface ReceiptListArg {
  broadcastId: string;
  status: ReceiptStatus;
  /** Part of a recipient's name or location. */
  term?: string;
}

export const broadcastApi = api.injectEndpoints({
  endpoints: (build) => ({
    broadcastPages: build.infiniteQuery<BroadcastPage, BroadcastFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: filter, pageParam }) => ({
        url: '/broadcasts',
        params: { filter, cursor: pageParam ?? undefined },
      }),
    }),
    receiptPages: build.infiniteQuery<BroadcastReceiptPage, ReceiptListArg, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { broadcastId, status, term }, pageParam }) => ({
        url: `/broadcasts/${broadcastId}/receipts`,
        params: { status, q: term, cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

/** For a feed that stays subscribed. It is fetched once, and events keep it current. */
export function useBackgroundFeedQuery(filter: BroadcastFilter) {
  return broadcastApi.useBroadcastPagesInfiniteQuery(filter, { refetchOnMountOrArgChange: false });
}

const { select: selectFeed } = broadcastApi.endpoints.broadcastPages;

/** Every broadcast that some cached feed holds. */
export const selectFeedBroadcasts = createSelector(
  [selectFeed('all'), selectFeed('to_acknowledge'), selectFeed('sent')],
  (...feeds) => flattenPages(feeds.flatMap((feed) => feed.data?.pages ?? [])),
);

/** Reads one broadcast. Until the response arrives, and offline, the data is the copy in a feed. */
export function useBroadcastQuery(broadcastId: string): Query<Broadcast> {
  const { currentData, isError, error, refetch } = broadcastApi.useGetBroadcastQuery({ id: broadcastId });
  const feedCopy = useAppSelector((state) => selectFeedBroadcasts(state).find(({ id }) => id === broadcastId));
  return { currentData: currentData ?? feedCopy, isError, error, refetch };
}
