import type { FeedRecord, ItemsBySourceId } from '../../types/feed';
import type { KeyValueStorage } from '../../types/services';
import { isFeedRecord } from '../../types/storageGuards';
import { parseRecord, serializeRecord } from './storageRecord';

const KEY_PREFIX = 'feed:';

/** One record per source, in memory and in storage. A storage failure leaves the in-memory record usable. */
export function createFeedCache(storage: KeyValueStorage, onError: (error: unknown) => void) {
  const records = new Map<string, FeedRecord>();

  async function deleteRecord(sourceId: string): Promise<void> {
    records.delete(sourceId);
    await storage.removeItem(KEY_PREFIX + sourceId).catch(onError);
  }

  async function hydrate(): Promise<void> {
    try {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        const sourceId = key.slice(KEY_PREFIX.length);
        const record = parseRecord(text);
        if (record?.isCurrentVersion && isFeedRecord(record.data)) records.set(sourceId, record.data);
        else void deleteRecord(sourceId);
      }
    } catch (error) {
      onError(error);
    }
  }

  async function saveRecord(sourceId: string, record: FeedRecord): Promise<void> {
    records.set(sourceId, record);
    await storage.setItem(KEY_PREFIX + sourceId, serializeRecord(record)).catch(onError);
  }

  /** Deletes each record whose source is gone or has another feed URL. */
  function deleteObsoleteRecords(getRssUrl: (sourceId: string) => string | null): void {
    for (const [sourceId, record] of records) {
      if (getRssUrl(sourceId) !== record.rssUrl) void deleteRecord(sourceId);
    }
  }

  function getItemsBySourceId(): ItemsBySourceId {
    return Object.fromEntries([...records].map(([sourceId, { items }]) => [sourceId, items]));
  }

  const getRecord = (sourceId: string) => records.get(sourceId);

  return { hydrate, getRecord, saveRecord, deleteObsoleteRecords, getItemsBySourceId };
}
