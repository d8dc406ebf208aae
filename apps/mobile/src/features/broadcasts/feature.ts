import type { Feature } from '../common/feature';

declare module '../common/feature' {
  interface Routes {
    BroadcastDetail: { broadcastId: string };
  }
}

export const broadcastsFeature: Feature = {};
