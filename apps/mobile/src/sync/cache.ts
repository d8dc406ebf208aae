import { QueryStatus } from '@reduxjs/toolkit/query';

import { isAccessError, toApiError } from '../api/errors';
import type { FileStore } from '../device/files';
import { SerialQueue } from './serialQueue';
import type { AppState, StoreApi, SyncFeature } from './types';

/** A cache with another version is dropped. Raise it when a cached shape changes. */
const FORMAT_VERSION = 1;
const MIN_WRITE_DELAY_MS = 2_000;
/** Each write serializes the whole cache on the JS thread, so a larger cache is written less often. */
const WRITTEN_CHARACTERS_PER_MS = 100;
const MAX_QUERY_COUNT = 80;
const MAX_PAGE_COUNT = 3;
const MAX_QUERY_COUNT_IN_MEMORY = 1_000;

export interface Cache {
  formatVersion: number;
  memberId: string;
  cursor: number;
  slices: Record<string, unknown>;
}

/** Returns undefined when the cache is missing, corrupt, outdated or another member's. */
export async function readCache(files: FileStore, memberId: string): Promise<Cache | undefined> {
  try {
    const cache = JSON.parse((await files.readCache()) ?? '') as Cache;
    return cache.formatVersion === FORMAT_VERSION && cache.memberId === memberId ? cache : undefined;
  } catch {
    return undefined;
  }
}

/** Whether an app that has run for long holds too much. Query results do not expire, because they are read offline. */
export function isCacheOversized(state: AppState, features: SyncFeature[]): boolean {
  return (
    Object.keys(state.api.queries).length > MAX_QUERY_COUNT_IN_MEMORY ||
    features.some(({ cachedSlices = [] }) => cachedSlices.some((slice) => slice.isOversized?.(state)))
  );
}

function limitPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Keeps the most recently fetched results, including those whose revalidation is pending or has failed. */
function selectPersistedQueries({ api }: AppState, features: SyncFeature[]): unknown {
  const transientEndpoints = features.flatMap((feature) => feature.transientEndpoints ?? []);
  const pinnedEndpoints = features.flatMap((feature) => feature.pinnedEndpoints ?? []);
  const entries = Object.entries(api.queries)
    .flatMap(([key, entry]) =>
      entry?.data === undefined ? [] : [{ key, entry, endpointName: entry.endpointName ?? '' }],
    )
    .filter(
      ({ entry, endpointName }) =>
        !transientEndpoints.includes(endpointName) && !isAccessError(toApiError(entry.error)),
    )
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0))
    .filter(({ endpointName }, index) => index < MAX_QUERY_COUNT || pinnedEndpoints.includes(endpointName))
    .map(({ key, entry }) => [
      key,
      { ...entry, status: QueryStatus.fulfilled, error: undefined, data: limitPages(entry.data) },
    ]);
  return { queries: Object.fromEntries(entries) as unknown, mutations: {}, provided: api.provided };
}

/** Persists server data together with its event cursor, after a delay or when the app leaves the foreground. */
export class CacheWriter {
  private memberId?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private writeDelayMs = MIN_WRITE_DELAY_MS;
  private writtenSources: unknown[] = [];
  private readonly queue = new SerialQueue();

  constructor(
    private readonly store: StoreApi,
    private readonly files: FileStore,
    private readonly features: SyncFeature[],
  ) {}

  start(memberId: string): void {
    this.memberId = memberId;
  }

  /** Resolves when no write is in progress. */
  async stop(): Promise<void> {
    this.memberId = undefined;
    await this.flush();
  }

  scheduleWrite(): void {
    if (this.memberId) this.timer ??= setTimeout(() => void this.flush(), this.writeDelayMs);
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.queue
      .run(() => this.writeIfChanged())
      .catch((error: unknown) => {
        // The previous cache still matches its own cursor, so a full disk costs only a longer catch-up.
        console.warn('cannot write the cache', error);
      });
  }

  private async writeIfChanged(): Promise<void> {
    const state = this.store.getState();
    const slices = this.features.flatMap((feature) => feature.cachedSlices ?? []);
    const sources = [
      state.connection.cursor,
      state.api.queries,
      ...slices.map(({ name }) => state[name as keyof AppState]),
    ];
    if (!this.memberId || sources.every((source, index) => source === this.writtenSources[index])) return;

    const cache: Cache = {
      formatVersion: FORMAT_VERSION,
      memberId: this.memberId,
      cursor: state.connection.cursor,
      slices: {
        api: selectPersistedQueries(state, this.features),
        ...Object.fromEntries(slices.map((slice) => [slice.name, slice.selectPersistedState(state)])),
      },
    };
    const json = JSON.stringify(cache);
    this.writeDelayMs = Math.max(json.length / WRITTEN_CHARACTERS_PER_MS, MIN_WRITE_DELAY_MS);
    await this.files.writeCache(json);
    this.writtenSources = sources;
  }
}
