import type { Device } from '../device/types';
import { SerialQueue } from './serialQueue';

/** Whose records to read and write. */
export interface Owner {
  userId: string;
  memberId: string;
}

export type Collection = 'outbox' | 'draft';

/**
 * The format of stored records. A release that changes an outbox payload or a draft raises it and converts older
 * records in `load`, because neither may ever be dropped.
 */
const FORMAT_VERSION = 1;

const KEY_PREFIX = 'member/';

function getOwnerPrefix({ userId, memberId }: Owner): string {
  return `${KEY_PREFIX}${userId}/${memberId}/`;
}

/**
 * Stores what a member wrote and the server does not have yet, one key for each record. Operations run in call order.
 * The records of a member whose session expired stay while someone else uses the phone.
 */
export class MemberStorage {
  private owner?: Owner;
  /** The JSON of every member's records by key, read at the first search for a file. Later writes update it. */
  private jsonByKey?: Map<string, string>;
  private readonly queue = new SerialQueue();

  constructor(private readonly device: Device) {}

  setOwner(owner: Owner | undefined): void {
    this.owner = owner;
  }

  async load<Value>(collection: Collection): Promise<Record<string, Value>> {
    const prefix = this.getKey(collection, '');
    const entries = await this.queue.run(() => this.readEntries(prefix));
    return Object.fromEntries(
      entries.map(([key, json]) => [key.slice(prefix.length), (JSON.parse(json) as { value: Value }).value]),
    );
  }

  async put(collection: Collection, id: string, value: unknown): Promise<void> {
    const key = this.getKey(collection, id);
    const json = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    await this.queue.run(async () => {
      await this.device.storage.setItem(key, json);
      this.jsonByKey?.set(key, json);
    });
  }

  async remove(collection: Collection, id: string): Promise<void> {
    const key = this.getKey(collection, id);
    await this.queue.run(async () => {
      await this.device.storage.removeItem(key);
      this.jsonByKey?.delete(key);
    });
  }

  /** Erases the records of each membership of `userId` except `keptMemberId`, and every file that no record names. */
  async eraseMemberships(userId: string, keptMemberId?: string): Promise<void> {
    const keptPrefix = keptMemberId && getOwnerPrefix({ userId, memberId: keptMemberId });
    await this.queue.run(async () => {
      const keys = await this.listKeys(`${KEY_PREFIX}${userId}/`);
      const erasedKeys = keys.filter((key) => !keptPrefix || !key.startsWith(keptPrefix));
      if (erasedKeys.length > 0) await this.device.storage.multiRemove(erasedKeys);
      this.jsonByKey = undefined;
    });
    await this.deleteUnreferencedFiles(await this.device.files.listFileIds());
  }

  /** Deletes those of `fileIds` that no stored record of any member names. */
  async deleteUnreferencedFiles(fileIds: string[]): Promise<void> {
    if (fileIds.length === 0) return;
    await this.queue.run(async () => {
      this.jsonByKey ??= new Map(await this.readEntries(KEY_PREFIX));
      const records = [...this.jsonByKey.values()];
      for (const fileId of fileIds) {
        if (!records.some((json) => json.includes(fileId))) await this.device.files.deleteFile(fileId);
      }
    });
  }

  private getKey(collection: Collection, id: string): string {
    if (!this.owner) throw new Error(`cannot access ${collection} records without a signed-in member`);
    return `${getOwnerPrefix(this.owner)}${collection}/${id}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.device.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async readEntries(prefix: string): Promise<[string, string][]> {
    const entries = await this.device.storage.multiGet(await this.listKeys(prefix));
    return entries.flatMap(([key, json]) => (json === null ? [] : [[key, json] as [string, string]]));
  }
}
