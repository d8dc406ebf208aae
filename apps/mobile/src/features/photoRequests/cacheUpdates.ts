import type { AccessChange, DeletedPhotoRequest, PhotoRequest, PhotoRequestResponse } from '../../api/api.gen';
import { pickNewer, upsertNewer } from '../../api/versions';
import { saveDraft } from '../../sync/drafts';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { selectCurrentMember, selectOrg } from '../common/account';
import { getAnswerDraftKey } from './answer/draft';
import { photoRequestApi, selectPrefetchedRequests } from './photoRequestApi';
import { isOpen } from './status';

const { getPhotoBoard, getPhotoRequest, listPhotoRequests, photoRequestPages } = photoRequestApi.endpoints;
const { invalidateTags } = photoRequestApi.util;

/** Runs `mutate` on every cached copy of every request. */
function patchRequests(mutate: (request: PhotoRequest) => void): AppThunk {
  return (dispatch) => {
    dispatch(patchQueries(getPhotoRequest, mutate));
    dispatch(patchQueries(listPhotoRequests, ({ items }) => items.forEach(mutate)));
    dispatch(patchQueries(photoRequestPages, ({ pages }) => pages.forEach(({ items }) => items.forEach(mutate))));
  };
}

/** Stores the only field of a request that changes. */
export function storeReminders(requests: PhotoRequest[]): AppThunk {
  return patchRequests((cached) => {
    for (const { id, version, nextReminderAt } of requests)
      if (id === cached.id && version > cached.version) Object.assign(cached, { version, nextReminderAt });
  });
}

/** Fetches the open requests again when one of `requestIds` is not among them. */
export function prefetchRequests(requestIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const prefetchedIds = selectPrefetchedRequests(getState()).map(({ id }) => id);
    if (requestIds.some((id) => !prefetchedIds.includes(id))) dispatch(invalidateTags(['OpenPhotoRequests']));
  };
}

export function storeResponses(responses: PhotoRequestResponse[]): AppThunk {
  return (dispatch, getState, { connection }) => {
    dispatch(
      patchQueries(getPhotoBoard, ({ items }, { id }) => {
        for (const response of responses) if (response.photoRequestId === id) upsertNewer(items, response);
      }),
    );
    const { locationId } = selectCurrentMember(getState());
    const ownResponses = responses.filter((response) => response.locationId === locationId);
    if (ownResponses.length === 0) return;
    dispatch(
      patchRequests((request) => {
        for (const response of ownResponses)
          if (response.id === request.response?.id) request.response = pickNewer(request.response, response);
      }),
    );
    dispatch(prefetchRequests(ownResponses.filter(isOpen).map(({ photoRequestId }) => photoRequestId)));
    connection.scheduleAccountRefresh();
  };
}

export function removeRequests(deletedRequests: DeletedPhotoRequest[]): AppThunk {
  const isDeleted = (request: PhotoRequest) => deletedRequests.some(({ id }) => id === request.id);
  const removeFromPage = (page: { items: PhotoRequest[] }) => {
    if (page.items.some(isDeleted)) page.items = page.items.filter((request) => !isDeleted(request));
  };
  return (dispatch) => {
    dispatch(patchQueries(listPhotoRequests, removeFromPage));
    dispatch(patchQueries(photoRequestPages, ({ pages }) => pages.forEach(removeFromPage)));
    dispatch(invalidateTags(deletedRequests.map(({ id }) => ({ type: 'PhotoRequest', id }))));
    for (const { id } of deletedRequests) void dispatch(saveDraft(getAnswerDraftKey(id), undefined));
  };
}

/** A new role or location, which is reported with the organization's ID, changes what the member reads. */
export function applyAccessChanges(changes: AccessChange[]): AppThunk {
  return (dispatch, getState) => {
    if (changes.some(({ id }) => id === selectOrg(getState()).id)) dispatch(invalidateTags(['PhotoRequest']));
  };
}
