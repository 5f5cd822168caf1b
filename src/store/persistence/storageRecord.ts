import isEqual from 'fast-deep-equal';
import type { z } from 'zod/v3';
import { MAX_STORED_VALUE_LENGTH } from '../../config/limits';
import type { KeyValueStorage } from '../../types/services';
import { hashToId } from '../../utils/hash';
import { isRecord, parseJson } from '../../utils/json';

const STORAGE_VERSION = 1;

/** Accepts any object, because each of its fields has a fallback. */
export type LenientSchema<State> = z.ZodType<State, z.ZodTypeDef, unknown>;

/** Reads and writes one value. Both methods reject when the storage fails. */
export interface StorageRecord<State> {
  read(): Promise<State>;
  write(state: State): Promise<void>;
}

export function serializeRecord(data: unknown): string {
  const text = JSON.stringify({ version: STORAGE_VERSION, data });
  if (text.length > MAX_STORED_VALUE_LENGTH) {
    throw new Error(`Record length ${text.length} exceeds MAX_STORED_VALUE_LENGTH ${MAX_STORED_VALUE_LENGTH}`);
  }
  return text;
}

/** Returns null for missing or corrupt text. */
export function parseRecord(text: string | null): { isCurrentVersion: boolean; data: Record<string, unknown> } | null {
  const json = text === null ? null : parseJson(text);
  if (!isRecord(json) || !isRecord(json.data)) return null;
  return { isCurrentVersion: json.version === STORAGE_VERSION, data: json.data };
}

/** A record that the app can rebuild. Whatever is unreadable is discarded. */
export function createCacheRecord<State>(
  storage: KeyValueStorage,
  key: string,
  schema: LenientSchema<State>,
): StorageRecord<State> {
  return {
    async read() {
      const record = parseRecord(await storage.getItem(key).catch(() => null));
      return schema.parse(record?.isCurrentVersion ? record.data : {});
    },
    write: async (state) => storage.setItem(key, serializeRecord(state)),
  };
}

/**
 * A record that only the reader can rebuild. Each write is followed by a mirror copy, which replaces a value
 * that a later write cut off. Text that does not load whole is kept under its own key before anything overwrites it.
 */
export function createDurableRecord<State>(
  storage: KeyValueStorage,
  key: string,
  schema: LenientSchema<State>,
): StorageRecord<State> {
  const mirrorKey = `${key}:mirror`;
  let unreadableText: string | null = null;

  return {
    async read() {
      const text = await storage.getItem(key);
      const record = parseRecord(text);
      const state = schema.parse((record ?? parseRecord(await storage.getItem(mirrorKey)))?.data ?? {});
      const isLoadedWhole = record?.isCurrentVersion && isEqual(state, record.data);
      unreadableText = isLoadedWhole ? null : text;
      return state;
    },
    async write(state) {
      if (unreadableText !== null) {
        await storage.setItem(`${key}:unreadable:${hashToId(unreadableText)}`, unreadableText);
        unreadableText = null;
      }
      const text = serializeRecord(state);
      await storage.setItem(key, text);
      // The value is stored at this point, so a failed mirror write is not a failed save.
      await storage.setItem(mirrorKey, text).catch(() => undefined);
    },
  };
}
