import type { Feature } from '../common/feature';

declare module '../common/feature' {
  interface Routes {
    Outbox: undefined;
  }
}

export const outboxFeature: Feature = {};
