import { baseApi } from '../../src/api/baseApi';
import { features } from '../../src/app/features';
import { broadcastApi, selectFeedBroadcasts } from '../../src/features/broadcasts/broadcastApi';
import {
  OPEN_REQUESTS_ARG,
  photoRequestApi,
  selectPrefetchedRequests,
} from '../../src/features/photoRequests/photoRequestApi';
import { restoreSession, suspendSession } from '../../src/sync/session';
import { createStore } from '../../src/sync/store';
import { createFakeDevice } from '../fakes/device';
import { waitUntil } from './waitUntil';

/** Returns `adapter` with methods that never settle once `isAlive` is false, like those of a killed process. */
function bindToProcess(adapter, isAlive) {
  return new Proxy(adapter, {
    get:
      (target, name) =>
      (...args) =>
        isAlive() ? target[name](...args) : new Promise(() => undefined),
  });
}

/** One member's app without its screens: the real store, outbox and connection over in-memory storage. */
export class Phone {
  store;
  readonly device = createFakeDevice();
  private process = { isAlive: false };

  constructor(
    readonly user,
    private readonly apiUrl: string,
  ) {}

  async start() {
    const process = (this.process = { isAlive: true });
    const { storage, files, secureStorage } = this.device;
    await secureStorage.setItem('token', this.user.token);
    const device = {
      ...this.device,
      storage: bindToProcess(storage, () => process.isAlive),
      files: bindToProcess(files, () => process.isAlive),
    };
    this.store = createStore({ apiUrl: this.apiUrl, device, features });
    await this.store.dispatch(restoreSession());
    await waitUntil('the account has loaded', () => expect(this.store.getState().account.me).toBeDefined());
  }

  /** Ends the app at once: writes in progress never reach storage, and requests in flight are abandoned. */
  kill() {
    this.process.isAlive = false;
    void this.store.dispatch(suspendSession());
    this.store.dispatch(baseApi.util.resetApiState());
  }

  writeCache() {
    return this.store.dispatch((_dispatch, _getState, { cacheWriter }) => cacheWriter.flush());
  }

  /** Fetches the feed unless it is cached, as its screen does. Events alone then keep it current. */
  loadBroadcastFeed() {
    return this.store.dispatch(broadcastApi.endpoints.broadcastPages.initiate('all', { forceRefetch: false }));
  }

  /** Fetches the open photo requests unless they are cached without an error, as OpenRequestLoader does. */
  loadPhotoRequests() {
    const { initiate, select } = photoRequestApi.endpoints.listPhotoRequests;
    const { isError } = select(OPEN_REQUESTS_ARG)(this.store.getState());
    return this.store.dispatch(initiate(OPEN_REQUESTS_ARG, { forceRefetch: isError }));
  }

  listCachedPhotoRequests() {
    return selectPrefetchedRequests(this.store.getState());
  }

  listCachedBroadcasts() {
    return selectFeedBroadcasts(this.store.getState());
  }

  /** Includes the discarded items that the server has not cancelled yet. */
  listOutboxItems() {
    const { items, discardedItems } = this.store.getState().outbox;
    return [...items, ...discardedItems];
  }
}
