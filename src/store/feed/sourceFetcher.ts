import pLimit from 'p-limit';
import { type FeedDownload, fetchFeed } from '../../api/fetchFeed';
import { getRequestFailure } from '../../api/RequestError';
import { MAX_CONCURRENT_REQUESTS } from '../../config/limits';
import { describeFailure } from '../../config/strings/messages';
import { mergeFeedItems } from '../../domain/feedItems';
import { getNextHealth, getUsableValidators } from '../../domain/refreshSchedule';
import type { RequestFailure } from '../../types/feed';
import type { StoreServices } from '../../types/services';
import type { FeedSource } from '../../types/source';
import type { AppState } from '../appState';
import { getSource, selectSourceHealth } from '../selectors';

/** "interrupted" is a failure while the device was offline or the app was suspended. It is not the source's fault. */
export type FetchOutcome = { source: FeedSource } & (
  { status: 'succeeded' | 'interrupted'; failure: null } | { status: 'failed'; failure: RequestFailure }
);

export function hasSuccessfulOutcome(outcomes: readonly FetchOutcome[]): boolean {
  return outcomes.some(({ status }) => status === 'succeeded');
}

/** Downloads feeds into the cache. All callers share one concurrency limit and one request per source. */
export function createSourceFetcher(state: AppState, services: StoreServices) {
  const limitRequests = pLimit(MAX_CONCURRENT_REQUESTS);
  const pendingOutcomes = new Map<string, Promise<FetchOutcome>>();
  let interruptionCount = 0;

  services.lifecycle.subscribe(() => (interruptionCount += 1));
  state.network.subscribe((status, previousStatus) => {
    if (status.isOnline !== previousStatus.isOnline || status.isCellular !== previousStatus.isCellular)
      interruptionCount += 1;
  });

  const isCurrentSource = ({ id, rssUrl }: FeedSource) => getSource(state, id)?.rssUrl === rssUrl;

  async function storeResponse(source: FeedSource, response: FeedDownload): Promise<void> {
    if (!response.isModified || !isCurrentSource(source)) return;
    const now = new Date();
    const record = state.feedCache.getRecord(source.id);
    const items = mergeFeedItems(source.id, record?.items ?? [], response.items, now.toISOString());
    const { etag, lastModified } = response.validators;
    const storedValidators = getUsableValidators(record, now.getTime());
    const hasStoredValidators = Boolean(storedValidators?.etag ?? storedValidators?.lastModified);
    // Many servers send new validators with every response, so new validators alone do not cause a write.
    const areValidatorsDue = (etag ?? lastModified) !== null && !hasStoredValidators;
    if (items === record?.items && !areValidatorsDue) return;
    await state.feedCache.saveRecord(source.id, {
      rssUrl: source.rssUrl,
      items,
      etag,
      lastModified,
      lastFetchedAt: now.toISOString(),
    });
  }

  async function downloadSource(source: FeedSource): Promise<FetchOutcome> {
    const initialInterruptionCount = interruptionCount;
    const validators = getUsableValidators(state.feedCache.getRecord(source.id), Date.now());
    try {
      await storeResponse(source, await fetchFeed(services.fetch, { ...source, validators }));
      return { source, status: 'succeeded', failure: null };
    } catch (error) {
      const failure = getRequestFailure(error);
      const isTransportFailure = failure.kind === 'connection' || failure.kind === 'timeout';
      const wasInterrupted = interruptionCount !== initialInterruptionCount || !state.network.getState().isOnline;
      return isTransportFailure && wasInterrupted
        ? { source, status: 'interrupted', failure: null }
        : { source, status: 'failed', failure };
    }
  }

  function fetchSource(source: FeedSource): Promise<FetchOutcome> {
    const requestKey = `${source.id} ${source.rssUrl}`;
    let outcome = pendingOutcomes.get(requestKey);
    if (!outcome) {
      outcome = limitRequests(downloadSource, source).finally(() => pendingOutcomes.delete(requestKey));
      pendingOutcomes.set(requestKey, outcome);
    }
    return outcome;
  }

  /** Stores the health of all `outcomes` in one write. */
  async function recordOutcomes(
    outcomes: readonly FetchOutcome[],
    change: { lastRefreshAt?: number } = {},
  ): Promise<void> {
    const isNetworkWorking = hasSuccessfulOutcome(outcomes);
    const finalOutcomes = outcomes.filter(({ source, status }) => status !== 'interrupted' && isCurrentSource(source));
    state.logDiagnostics(
      finalOutcomes.flatMap(({ source, failure }) =>
        failure ? [{ subject: source.name, message: describeFailure(failure) }] : [],
      ),
    );
    await state.refreshLog.update((refreshLog) => {
      const healthEntries = Object.entries(refreshLog.healthBySourceId).filter(([id]) => getSource(state, id));
      for (const { source, failure } of finalOutcomes) {
        const report = { rssUrl: source.rssUrl, failure, isNetworkWorking };
        healthEntries.push([source.id, getNextHealth(selectSourceHealth(refreshLog, source), report, Date.now())]);
      }
      return { ...change, healthBySourceId: Object.fromEntries(healthEntries) };
    });
  }

  return { fetchSource, recordOutcomes };
}

export type SourceFetcher = ReturnType<typeof createSourceFetcher>;
