import type { Feature } from '../common/feature';
import type { AnyAttachment } from './attachment';
import { ViewerScreen } from './ViewerScreen';

declare module '../common/feature' {
  interface Routes {
    Viewer: { attachments: AnyAttachment[]; initialId: string };
  }
}

export const mediaFeature: Feature = { screens: [{ name: 'Viewer', component: ViewerScreen }] };
