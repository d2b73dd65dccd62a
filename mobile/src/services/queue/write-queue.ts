import { type Change, type ErrorCode, type Timestamp } from '@family-ledger/core';
import { asStorageFull } from '@/services/storage/full-storage';
import type { KeyValueStorage } from '@/services/storage/key-value';
import { ownerKey } from '@/services/store/ledger-store';

export interface QueuedChange {
  key: string;
  change: Change;
  savedAt: Timestamp;
  /** Why the backend turned it down. A refused change is not sent again, and is kept until its author dismisses it. */
  refusal?: ErrorCode;
}

const prefixOf = (owner: string) => `queue.v1/${owner}/`;

async function keysOf(storage: KeyValueStorage, owner: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(owner))).sort();
}

async function readItems(storage: KeyValueStorage, keys: string[]): Promise<QueuedChange[]> {
  const stored = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  return keys.flatMap((key) => {
    const text = stored.get(key);
    return text ? [{ ...(JSON.parse(text) as Omit<QueuedChange, 'key'>), key }] : [];
  });
}

/** A user's queues for every household. */
export async function discardQueues(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await keysOf(storage, userId);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** What a user had not sent to households that they are no longer in. It is sent if they join that one again. */
export async function readStranded(storage: KeyValueStorage, userId: string, householdId: string | null) {
  const current = prefixOf(ownerKey({ userId, householdId: householdId ?? '' }));
  const keys = (await keysOf(storage, userId)).filter((key) => !key.startsWith(current));
  return readItems(storage, keys);
}

/** One user's changes in one household, oldest first. Each has its own key, so every step is one atomic write. */
export class WriteQueue {
  private lastNumber: number;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    public items: readonly QueuedChange[],
  ) {
    this.lastNumber = Number(items.at(-1)?.key.slice(prefix.length) ?? 0);
  }

  static async open(storage: KeyValueStorage, owner: string): Promise<WriteQueue> {
    return new WriteQueue(storage, prefixOf(owner), await readItems(storage, await keysOf(storage, owner)));
  }

  get waiting(): QueuedChange[] {
    return this.items.filter((item) => !item.refusal);
  }

  /** Queues all of the changes, or none when the storage is full. */
  async add(changes: Change[], savedAt: Timestamp): Promise<void> {
    const added = changes.map((change) => ({ key: this.nextKey(), change, savedAt }));
    try {
      for (const item of added) await this.write(item);
    } catch (error) {
      await this.storage.multiRemove(added.map(({ key }) => key)).catch(() => undefined);
      throw asStorageFull(error);
    }
    this.items = [...this.items, ...added];
  }

  async refuse(item: QueuedChange, refusal: ErrorCode): Promise<void> {
    const refused = { ...item, refusal };
    // With no room for the mark, the change is simply refused again after the next launch.
    await this.write(refused).catch(() => undefined);
    this.items = this.items.map((other) => (other.key === item.key ? refused : other));
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys);
    const removed = new Set(keys);
    this.items = this.items.filter(({ key }) => !removed.has(key));
  }

  private nextKey(): string {
    return this.prefix + String(++this.lastNumber).padStart(9, '0');
  }

  private write({ key, ...content }: QueuedChange): Promise<void> {
    return this.storage.setItem(key, JSON.stringify(content));
  }
}
