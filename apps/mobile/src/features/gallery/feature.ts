import Images from 'lucide-react-native/icons/images';

import { createBadgeSelector } from '../common/account';
import type { Feature } from '../common/feature';
import { isDirectMessage } from '../conversations/people';
import { VIEWER_SCREEN_OPTIONS } from '../media/viewer/screenOptions';
import {
  addAnswers,
  addBroadcasts,
  addMessages,
  applyAccessChanges,
  invalidateChannelPages,
  removeAnswers,
  removeBroadcasts,
  removeMessages,
} from './cacheUpdates';
import { galleryApi, type GalleryQuery } from './galleryApi';
import { GalleryTab } from './GalleryTab';
import { GalleryViewerScreen } from './GalleryViewerScreen';
import { LocationPhotosScreen } from './LocationPhotosScreen';
import { recordLastTopic } from './postPhoto';
import { PostPhotoCard } from './PostPhotoActions';
import { PostPhotoScreen } from './PostPhotoScreen';

declare module '../common/feature' {
  interface Routes {
    GalleryViewer: { query: GalleryQuery; itemId: string };
    LocationPhotos: { locationId: string };
    PostPhoto: undefined;
  }
}

export const galleryFeature: Feature = {
  tab: { name: 'Gallery', icon: Images, component: GalleryTab, selectBadgeCount: createBadgeSelector('gallery') },
  screens: [
    { name: 'GalleryViewer', component: GalleryViewerScreen, options: VIEWER_SCREEN_OPTIONS },
    { name: 'LocationPhotos', component: LocationPhotosScreen },
    { name: 'PostPhoto', component: PostPhotoScreen },
  ],
  HomeCard: PostPhotoCard,
  pinnedEndpoints: [galleryApi.endpoints.listLatestImages.name],
  accountEvents: ['gallery.seen'],
  eventHandlers: {
    'message.new': (messages) => (dispatch) => {
      const topicMessages = messages.filter((message) => !isDirectMessage(message));
      dispatch(addMessages(topicMessages));
      dispatch(recordLastTopic(topicMessages));
    },
    'message.deleted': removeMessages,
    'broadcast.new': addBroadcasts,
    'broadcast.retracted': removeBroadcasts,
    'photo_response.updated': addAnswers,
    'photo_request.deleted': removeAnswers,
    'access.changed': applyAccessChanges,
    'location.updated': invalidateChannelPages,
  },
};
