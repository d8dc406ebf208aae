import type { Feature } from '../common/feature';

declare module '../common/feature' {
  interface Routes {
    Search: undefined;
  }
}

export const searchFeature: Feature = {};
