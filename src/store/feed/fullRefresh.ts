import pLimit from 'p-limit';
import {
  AUTO_REFRESH_INTERVAL_MS,
  FIRST_SCREEN_ITEM_COUNT,
  MAX_CONCURRENT_REQUESTS,
  MAX_LISTED_ITEMS_PER_SOURCE,
} from '../../config/limits';
import { hasIntervalElapsed, isBackingOff } from '../../domain/refreshSchedule';
import type { FeedSource } from '../../types/source';
import { yieldToEventLoop } from '../../utils/async';
import { getRankedFeedSources, selectSourceHealth } from '../selectors';
import type { RefreshContext } from './refreshContext';
import { type FetchOutcome, hasSuccessfulOutcome } from './sourceFetcher';

/** The spinner ends after this many responses even if they did not fill a screen. */
const MAX_FIRST_SCREEN_RESPONSES = 2 * MAX_CONCURRENT_REQUESTS;
/** Each progress update renders the header and restarts a list render that is under way. */
const PROGRESS_INTERVAL_MS = 500;

export interface FeedRefresh {
  /** Resolves when the first screen is published, or the refresh ends. */
  firstScreen: Promise<void>;
  completion: Promise<void>;
}

/** Refreshes the whole feed. The list changes at most three times: at the first screen, halfway and at the end. */
export function createFullRefresh({ state, services, fetcher, publisher, updateWidgets }: RefreshContext) {
  let activeRefresh: FeedRefresh | null = null;
  let ignoresBackoff = false;

  const getHealth = (source: FeedSource) => selectSourceHealth(state.refreshLog.getState(), source);

  function getQueue(): FeedSource[] {
    const sources = getRankedFeedSources(state);
    const isFailing = (source: FeedSource) => Boolean(getHealth(source)?.failure);
    return [...sources.filter((source) => !isFailing(source)), ...sources.filter(isFailing)];
  }

  function countListedItems({ source, status }: FetchOutcome): number {
    const itemCount = status === 'succeeded' ? (state.feedCache.getRecord(source.id)?.items.length ?? 0) : 0;
    return Math.min(itemCount, MAX_LISTED_ITEMS_PER_SOURCE);
  }

  async function fetchQueue(queue: readonly FeedSource[], onFirstScreen: () => void): Promise<FetchOutcome[]> {
    const outcomes: FetchOutcome[] = [];
    let listedItemCount = 0;
    let isFirstScreenPublished = false;
    let lastProgressTime = performance.now();

    // This second limit keeps the shared queue short, so a single source's refresh does not wait behind the feed.
    await pLimit(MAX_CONCURRENT_REQUESTS).map(queue, async (source) => {
      if (!ignoresBackoff && isBackingOff(getHealth(source), Date.now())) return;
      const outcome = await fetcher.fetchSource(source);
      const completedCount = outcomes.push(outcome);
      listedItemCount += countListedItems(outcome);

      if (performance.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
        lastProgressTime = performance.now();
        state.refresh.setState({ progress: { completedCount, totalCount: queue.length } });
      }
      if (!isFirstScreenPublished && listedItemCount >= FIRST_SCREEN_ITEM_COUNT) {
        isFirstScreenPublished = true;
        publisher.publishAll();
      } else if (completedCount === Math.ceil(queue.length / 2)) {
        publisher.publishAll();
      }
      if (isFirstScreenPublished || completedCount >= MAX_FIRST_SCREEN_RESPONSES) onFirstScreen();
    });
    return outcomes;
  }

  /** A pull can join an automatic refresh that has already skipped the sources that are backing off. */
  async function fetchSkippedSources(queue: readonly FeedSource[], outcomes: FetchOutcome[]): Promise<FetchOutcome[]> {
    if (!ignoresBackoff) return [];
    const fetchedSources = new Set(outcomes.map(({ source }) => source));
    return Promise.all(queue.filter((source) => !fetchedSources.has(source)).map(fetcher.fetchSource));
  }

  /** Retries once if the app is usable again. Otherwise the next return to the foreground or network does. */
  async function retryInterrupted(outcomes: FetchOutcome[]): Promise<FetchOutcome[]> {
    if (!state.network.getState().isOnline || !services.lifecycle.isInForeground()) return outcomes;
    return Promise.all(
      outcomes.map((outcome) => (outcome.status === 'interrupted' ? fetcher.fetchSource(outcome.source) : outcome)),
    );
  }

  async function runRefresh(onFirstScreen: () => void): Promise<void> {
    const queue = getQueue();
    state.refresh.setState({ progress: { completedCount: 0, totalCount: queue.length }, hasFailed: false });
    // The stored feed, or the spinner, is drawn before the requests start.
    await yieldToEventLoop();
    const queueOutcomes = await fetchQueue(queue, onFirstScreen);
    const outcomes = await retryInterrupted([...queueOutcomes, ...(await fetchSkippedSources(queue, queueOutcomes))]);
    const hasSuccess = hasSuccessfulOutcome(outcomes);
    const wasInterrupted = outcomes.some(({ status }) => status === 'interrupted');

    await fetcher.recordOutcomes(outcomes, hasSuccess && !wasInterrupted ? { lastRefreshAt: Date.now() } : {});
    if (hasSuccess) {
      await publisher.updateClusters();
      publisher.publishAll();
      void updateWidgets();
    }
    state.refresh.setState({ hasFailed: outcomes.length > 0 && !hasSuccess && !wasInterrupted });
  }

  /** Starts a refresh or joins the running one. A manual refresh also tries the sources that are backing off. */
  function refreshFeeds(trigger: 'manual' | 'automatic'): FeedRefresh {
    ignoresBackoff ||= trigger === 'manual';
    if (activeRefresh) return activeRefresh;

    let resolveFirstScreen = () => {};
    const firstScreen = new Promise<void>((resolve) => (resolveFirstScreen = resolve));
    const completion = runRefresh(resolveFirstScreen)
      .catch(state.logError)
      .finally(() => {
        activeRefresh = null;
        ignoresBackoff = false;
        state.refresh.setState({ progress: null });
        resolveFirstScreen();
      });
    activeRefresh = { firstScreen, completion };
    return activeRefresh;
  }

  async function refreshFeedsIfStale(): Promise<void> {
    const isStale = hasIntervalElapsed(state.refreshLog.getState().lastRefreshAt, AUTO_REFRESH_INTERVAL_MS, Date.now());
    const hasNoItems = Object.keys(state.feedSnapshot.getState().itemsBySourceId).length === 0;
    if (isStale || hasNoItems) await refreshFeeds('automatic').completion;
  }

  return { refreshFeeds, refreshFeedsIfStale };
}
