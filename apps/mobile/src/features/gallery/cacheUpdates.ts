import {
  api,
  type AccessChange,
  type Broadcast,
  type DeletedPhotoRequest,
  type GalleryItem,
  type GalleryPage,
  type Message,
  type PhotoRequestResponse,
} from '../../api/api.gen';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { isPhotoOrVideo } from '../media/attachment';
import { selectDirectory } from '../org/directory';
import { galleryApi } from './galleryApi';
import { getItemId, isNewer, listAnswerItems, listBroadcastItems, listMessageItems, matchesQuery } from './items';

const { galleryPages } = galleryApi.endpoints;
const { listLatestImages } = api.endpoints;

/** A list whose first page has grown past this is fetched again, which keeps the persisted cache bounded. */
const MAX_FIRST_PAGE_LENGTH = 300;

/** Inserts `item` in order, unless it is present or belongs to a page that is not loaded. */
function insertItem(pages: GalleryPage[], item: GalleryItem): void {
  for (const page of pages) {
    const index = page.items.findIndex((other) => getItemId(other) === getItemId(item) || isNewer(item, other));
    const nextItem = page.items[index];
    if (nextItem) {
      if (getItemId(nextItem) !== getItemId(item)) page.items.splice(index, 0, item);
      return;
    }
    if (!page.nextCursor) page.items.push(item);
  }
}

function replaceLatestImage(latestImages: GalleryItem[], item: GalleryItem): void {
  if (!item.locationId || item.attachment.kind !== 'image') return;
  const previous = latestImages.find(({ locationId }) => locationId === item.locationId);
  if (previous && !isNewer(item, previous)) return;
  if (previous) latestImages.splice(latestImages.indexOf(previous), 1);
  insertItem([{ items: latestImages }], item);
}

function addItems(items: GalleryItem[]): AppThunk {
  return (dispatch, getState, { connection }) => {
    if (items.length === 0) return;
    const { locations } = selectDirectory(getState());
    let isOversized = false;
    dispatch(
      patchQueries(galleryPages, ({ pages }, query) => {
        for (const item of items) if (matchesQuery(item, query, locations)) insertItem(pages, item);
        isOversized ||= (pages[0]?.items.length ?? 0) > MAX_FIRST_PAGE_LENGTH;
      }),
    );
    dispatch(
      patchQueries(listLatestImages, (latest) => items.forEach((item) => replaceLatestImage(latest.items, item))),
    );
    if (isOversized) dispatch(galleryApi.util.invalidateTags(['GalleryPages']));
    if (items.some(({ senderId }) => senderId !== getState().account.me?.member?.id))
      connection.scheduleAccountRefresh();
  };
}

function removeItems(isRemoved: (item: GalleryItem) => boolean): AppThunk {
  const removeFromPage = (page: GalleryPage) => {
    if (page.items.some(isRemoved)) page.items = page.items.filter((item) => !isRemoved(item));
  };
  return (dispatch, _getState, { connection }) => {
    dispatch(patchQueries(galleryPages, ({ pages }) => pages.forEach(removeFromPage)));
    dispatch(patchQueries(listLatestImages, removeFromPage));
    connection.scheduleAccountRefresh();
  };
}

/** Only the server knows the previous image of a location. A list that was never loaded stays so. */
function refetchLatestImages(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (listLatestImages.select()(getState()).isUninitialized) return;
    await dispatch(galleryApi.util.getRunningQueryThunk('listLatestImages', undefined));
    await dispatch(listLatestImages.initiate(undefined, { forceRefetch: true, subscribe: false }));
  };
}

export function addMessages(messages: Message[]): AppThunk {
  return addItems(messages.flatMap(listMessageItems));
}

export function addBroadcasts(broadcasts: Broadcast[]): AppThunk {
  return addItems(broadcasts.flatMap(listBroadcastItems));
}

export function addAnswers(responses: PhotoRequestResponse[]): AppThunk {
  return addItems(responses.flatMap(listAnswerItems));
}

export function removeMessages(messages: Message[]): AppThunk {
  return (dispatch) => {
    const mediaIds = messages.filter(isPhotoOrVideo).map(({ id }) => id);
    if (mediaIds.length === 0) return;
    dispatch(removeItems((item) => mediaIds.includes(item.sourceId)));
    void dispatch(refetchLatestImages());
  };
}

export function removeBroadcasts(broadcasts: Broadcast[]): AppThunk {
  return removeItems((item) => broadcasts.some(({ id }) => id === item.sourceId));
}

export function removeAnswers(requests: DeletedPhotoRequest[]): AppThunk {
  return (dispatch) => {
    dispatch(removeItems((item) => requests.some(({ id }) => id === item.photoRequestId)));
    void dispatch(refetchLatestImages());
  };
}

export function applyAccessChanges(changes: AccessChange[]): AppThunk {
  return (dispatch) => {
    dispatch(removeItems((item) => changes.some(({ id }) => id === item.workspaceId)));
    dispatch(galleryApi.util.invalidateTags(['GalleryPages']));
    void dispatch(refetchLatestImages());
  };
}

/** A location that moves to another channel takes its photos with it. */
export function invalidateChannelPages(): AppThunk {
  return (dispatch) => void dispatch(galleryApi.util.invalidateTags(['ChannelPages']));
}
