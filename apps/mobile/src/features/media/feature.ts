import { deleteAllMedia } from '../../sync/deleteAllMedia';
import type { Feature } from '../common/feature';
import type { ViewerAttachment } from './attachment';
import { deleteMessageMedia } from './cachedMedia';
import { VIEWER_SCREEN_OPTIONS } from './viewer/screenOptions';
import { ViewerScreen } from './ViewerScreen';

declare module '../common/feature' {
  interface Routes {
    Viewer: { attachments: ViewerAttachment[]; initialId: string };
  }
}

export const mediaFeature: Feature = {
  screens: [{ name: 'Viewer', component: ViewerScreen, options: VIEWER_SCREEN_OPTIONS }],
  eventHandlers: {
    'message.deleted': deleteMessageMedia,
    'broadcast.retracted': deleteAllMedia,
    'photo_request.deleted': deleteAllMedia,
  },
  errorTexts: {
    video_too_long: 'Videos can be up to 60 seconds.',
    voice_too_long: 'Voice notes can be up to 5 minutes.',
  },
};
