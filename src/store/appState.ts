import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { MAX_DIAGNOSTIC_ENTRIES } from '../config/limits';
import { NOTICES } from '../config/strings/messages';
import type { ArticleOrigin } from '../domain/adPolicy';
import { countSchema, createLenientArraySchema } from '../types/common';
import { type FeedSnapshot, type Headline, sourceHealthSchema } from '../types/feed';
import type { KeyValueStorage, NetworkStatus } from '../types/services';
import type { Source } from '../types/source';
import { isClusterList, isSourceList, isStringList } from '../types/storageGuards';
import { diagnosticEntrySchema, readingEntrySchema, storedHeadlinesSchema, userDataSchema } from '../types/userData';
import { widgetSnapshotSchema } from '../types/widget';
import { getErrorMessage } from '../utils/errors';
import { createFeedCache } from './persistence/feedCache';
import { createPersistedStore } from './persistence/persistedStore';
import { createCacheRecord, createDurableRecord, type LenientSchema } from './persistence/storageRecord';

const MAX_DIAGNOSTIC_MESSAGE_LENGTH = 300;

export interface Notice {
  message: string;
  action?: { label: string; run: () => void };
}

export interface OpenArticle {
  /** Differs for each opening, so that the web view and its crash counter start anew. */
  key: number;
  url: string;
  sourceId: string;
  sourceName: string;
  /** Null for a source's homepage. */
  headline: Headline | null;
  origin: ArticleOrigin;
}

export interface RefreshState {
  /** Null when no refresh of the whole feed is running. */
  progress: { completedCount: number; totalCount: number } | null;
  hasFailed: boolean;
}

const optionalTimeSchema = z.number().nullable().catch(null);

const catalogSchema = z
  .object({ version: countSchema, sources: z.custom<Source[]>(isSourceList), lastCheckedAt: optionalTimeSchema })
  .catch({ version: -1, sources: [], lastCheckedAt: null });

const refreshLogSchema = z.object({
  lastRefreshAt: optionalTimeSchema,
  healthBySourceId: z.record(sourceHealthSchema).catch({}),
});

const widgetSchema = z.object({
  snapshot: widgetSnapshotSchema.nullable().catch(null),
  /** The headlines of recent snapshots, newest first. A stale widget can still link to them. */
  history: storedHeadlinesSchema,
});

/** Creates every store. Actions live in the sibling modules and take this object. */
export function createAppState(storage: KeyValueStorage) {
  const notice = createStore<{ current: Notice | null }>(() => ({ current: null }));

  function showNotice(message: string, action?: Notice['action']): void {
    notice.setState({ current: { message, action } });
  }

  /** Records nothing without the diagnostics consent. */
  function logDiagnostics(events: readonly { subject: string; message: string }[]): void {
    if (events.length === 0 || !userData.getState().settings.consent.diagnostics) return;
    const newEntries = events.map(({ subject, message }) => ({
      loggedAt: Date.now(),
      subject,
      message: message.slice(0, MAX_DIAGNOSTIC_MESSAGE_LENGTH),
    }));
    void diagnostics.update(({ entries }) => ({
      entries: [...newEntries, ...entries].slice(0, MAX_DIAGNOSTIC_ENTRIES),
    }));
  }

  function logError(error: unknown): void {
    logDiagnostics([{ subject: 'Uygulama', message: getErrorMessage(error) }]);
  }

  function createCacheStore<State extends object>(key: string, schema: LenientSchema<State>, onError = logError) {
    return createPersistedStore(createCacheRecord(storage, key, schema), schema.parse({}), onError);
  }

  const userData = createPersistedStore(
    createDurableRecord(storage, 'user-data', userDataSchema),
    userDataSchema.parse({}),
    (error) => {
      showNotice(NOTICES.saveFailed);
      logError(error);
    },
  );
  // Logging a failed write of the log itself would recurse.
  const diagnostics = createCacheStore(
    'diagnostics',
    z.object({ entries: createLenientArraySchema(diagnosticEntrySchema) }),
    () => undefined,
  );

  const persistedStores = {
    userData,
    diagnostics,
    catalog: createCacheStore('catalog', catalogSchema),
    refreshLog: createCacheStore('refresh-log', refreshLogSchema),
    storyClusters: createCacheStore(
      'story-clusters',
      z.object({ clusters: z.custom<string[][]>(isClusterList).catch([]) }),
    ),
    readState: createCacheStore('read-state', z.object({ linkHashes: z.custom<string[]>(isStringList).catch([]) })),
    readingLog: createCacheStore('reading-log', z.object({ entries: createLenientArraySchema(readingEntrySchema) })),
    widget: createCacheStore('widget', widgetSchema),
  };
  const feedCache = createFeedCache(storage, logError);

  async function readStorage(): Promise<void> {
    await Promise.all([...Object.values(persistedStores), feedCache].map((store) => store.hydrate()));
  }

  return {
    ...persistedStores,
    feedCache,
    notice,
    /** Custom and catalog sources together, derived from `userData` and `catalog`. */
    sourceIndex: createStore(() => ({ sources: [] as Source[], sourceById: new Map<string, Source>() })),
    feedSnapshot: createStore<FeedSnapshot>(() => ({ itemsBySourceId: {}, readCounts: {}, clusters: [] })),
    refresh: createStore<RefreshState>(() => ({ progress: null, hasFailed: false })),
    network: createStore<NetworkStatus>(() => ({ isOnline: true, isCellular: false })),
    reader: createStore<{ article: OpenArticle | null }>(() => ({ article: null })),
    clock: createStore(() => ({ now: Date.now() })),
    readStorage,
    showNotice,
    logDiagnostics,
    logError,
  };
}

export type AppState = ReturnType<typeof createAppState>;
