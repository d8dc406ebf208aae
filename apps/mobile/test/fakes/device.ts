import { randomUUID } from 'node:crypto';

import { InMemoryFileStore } from './files';
import { FakeNotifications } from './notifications';
import { FakeLinks } from './links';
import { createFakeMediaAdapters } from './media';

class InMemoryStorage {
  entries = new Map<string, string>();
  getItem = async (key) => this.entries.get(key) ?? null;
  setItem = async (key, value) => void this.entries.set(key, value);
  removeItem = async (key) => void this.entries.delete(key);
  getAllKeys = async () => [...this.entries.keys()];
  multiGet = async (keys) => keys.map((key) => [key, this.entries.get(key) ?? null]);
  multiRemove = async (keys) => keys.forEach((key) => this.entries.delete(key));
}

/** A connectivity or lifecycle adapter whose changes the test emits. */
class FakeEmitter {
  private listeners = new Set<(value: boolean) => void>();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: boolean) {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

/** Passing the same device to a new app is a restart: storage and files remain. */
export function createFakeDevice() {
  return {
    generateUuid: randomUUID,
    storage: new InMemoryStorage(),
    secureStorage: new InMemoryStorage(),
    files: new InMemoryFileStore(),
    connectivity: new FakeEmitter(),
    lifecycle: new FakeEmitter(),
    links: new FakeLinks(),
    notifications: new FakeNotifications(),
    ...createFakeMediaAdapters(),
    sharing: { shareText: jest.fn(async () => undefined), shareTextFile: jest.fn(async () => undefined) },
  };
}
