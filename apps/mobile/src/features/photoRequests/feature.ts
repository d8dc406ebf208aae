import type { Feature } from '../common/feature';
import { applyAccessChanges, prefetchRequests, removeRequests, storeReminders, storeResponses } from './cacheUpdates';
import { ERROR_TEXTS } from './labels';
import { OpenRequestLoader } from './OpenRequestLoader';
import { answerOperation } from './outboxOperations';
import { photoRequestApi } from './photoRequestApi';
import { PhotoRequestScreen } from './PhotoRequestScreen';
import { PhotoReviewScreen } from './review/PhotoReviewScreen';

declare module '../common/feature' {
  interface Routes {
    /** A reviewer gets the board, unless `isAnswering`. */
    PhotoRequest: { photoRequestId: string; isAnswering?: boolean };
    PhotoReview: { photoRequestId: string; responseId: string };
  }
}

export const photoRequestsFeature: Feature = {
  screens: [
    { name: 'PhotoRequest', component: PhotoRequestScreen },
    { name: 'PhotoReview', component: PhotoReviewScreen },
  ],
  MemberEffects: OpenRequestLoader,
  outboxOperations: [answerOperation],
  errorTexts: ERROR_TEXTS,
  pinnedEndpoints: [photoRequestApi.endpoints.listPhotoRequests.name],
  eventHandlers: {
    'photo_request.updated': (requests) => (dispatch) => {
      dispatch(storeReminders(requests));
      dispatch(prefetchRequests(requests.map(({ id }) => id)));
    },
    'photo_request.deleted': removeRequests,
    'photo_response.updated': storeResponses,
    'access.changed': applyAccessChanges,
  },
};
