import { MAX_URL_LENGTH } from '../../config/limits';
import type { FeedItem, FeedRecord, ItemsBySourceId } from '../../types/feed';
import type { KeyValueStorage } from '../../types/services';
import { isRecord } from '../../utils/json';
import { hasHttpScheme } from '../../utils/url';
import { parseRecord, serializeRecord } from './storageRecord';

const KEY_PREFIX = 'feed:';

// These guards replace a zod schema because 1,600 items are checked before the first frame.
const isUrl = (value: unknown) => typeof value === 'string' && value.length <= MAX_URL_LENGTH && hasHttpScheme(value);
const isTimestamp = (value: unknown) => typeof value === 'string' && !Number.isNaN(new Date(value).getTime());
const isNullableString = (value: unknown) => value === null || typeof value === 'string';

function isFeedItem(value: unknown): value is FeedItem {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.sourceId === 'string' &&
    typeof value.title === 'string' &&
    isUrl(value.link) &&
    (value.imageUrl === null || isUrl(value.imageUrl)) &&
    isTimestamp(value.publishedAt) &&
    isTimestamp(value.fetchedAt)
  );
}

function isFeedRecord(value: unknown): value is FeedRecord {
  return (
    isRecord(value) &&
    isUrl(value.rssUrl) &&
    isNullableString(value.etag) &&
    isNullableString(value.lastModified) &&
    isTimestamp(value.lastFetchedAt) &&
    Array.isArray(value.items) &&
    value.items.every(isFeedItem)
  );
}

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
