import type { Unsubscribe } from './connectivity';

export interface Links {
  /** Calls `listener` with each link that opens the app, starting with one that arrived while nothing was subscribed. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app, and rejects when none handles it. */
  open(url: string): Promise<unknown>;
}
