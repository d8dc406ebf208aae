import type { Feature } from '../common/feature';
import { OutboxScreen } from './OutboxScreen';

declare module '../common/feature' {
  interface Routes {
    Outbox: undefined;
  }
}

export const outboxFeature: Feature = { screens: [{ name: 'Outbox', component: OutboxScreen }] };
