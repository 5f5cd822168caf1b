import { INITIAL_BACKOFF_MS, MAX_BACKOFF_MS, MAX_VALIDATOR_AGE_MS } from '../config/limits';
import type { CacheValidators, FeedRecord, RequestFailure, SourceHealth } from '../types/feed';

/** A time further in the future than the interval means that the clock was set back, and counts as elapsed. */
export function hasIntervalElapsed(since: number | null, intervalMs: number, now: number): boolean {
  return since === null || Math.abs(now - since) > intervalMs;
}

/** Returns true while automatic refreshes skip the source. The delay doubles with each consecutive failure. */
export function isBackingOff(health: SourceHealth | undefined, now: number): boolean {
  if (!health?.failure) return false;
  const { failedAt, consecutiveCount, retryAfterMs } = health.failure;
  const backoffMs = consecutiveCount === 0 ? 0 : INITIAL_BACKOFF_MS * 2 ** (consecutiveCount - 1);
  const delayMs = Math.min(retryAfterMs ?? backoffMs, MAX_BACKOFF_MS);
  return delayMs > 0 && !hasIntervalElapsed(failedAt, delayMs, now);
}

/** A 304 has no items, so validators are sent only while items are stored. */
export function getUsableValidators(record: FeedRecord | undefined, now: number): CacheValidators | undefined {
  if (!record || record.items.length === 0) return undefined;
  const isExpired = hasIntervalElapsed(new Date(record.lastFetchedAt).getTime(), MAX_VALIDATOR_AGE_MS, now);
  return isExpired ? undefined : { etag: record.etag, lastModified: record.lastModified };
}

interface FetchReport {
  rssUrl: string;
  failure: RequestFailure | null;
  /** False when no source answered. The network is then the likely cause, and no backoff starts. */
  isNetworkWorking: boolean;
}

export function getNextHealth(previous: SourceHealth | undefined, report: FetchReport, now: number): SourceHealth {
  const { rssUrl, failure, isNetworkWorking } = report;
  if (failure === null) return { rssUrl, lastSuccessAt: now, failure: null };
  const consecutiveCount = (previous?.failure?.consecutiveCount ?? 0) + (isNetworkWorking ? 1 : 0);
  return {
    rssUrl,
    lastSuccessAt: previous?.lastSuccessAt ?? null,
    failure: { ...failure, failedAt: now, consecutiveCount },
  };
}
