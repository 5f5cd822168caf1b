import { AUTO_REFRESH_INTERVAL_MS, BACKGROUND_FETCH_TIMEOUT_MS, MAX_WIDGET_ITEMS } from '../../config/limits';
import { hasIntervalElapsed, isBackingOff } from '../../domain/refreshSchedule';
import { type FeedSource, hasFeed } from '../../types/source';
import { waitAtMost } from '../../utils/async';
import { getRankedFeedSources, getSource, selectSourceHealth } from '../selectors';
import type { RefreshContext } from './refreshContext';
import { type FetchOutcome, hasSuccessfulOutcome } from './sourceFetcher';

/** Refreshes of a few sources. None sets `lastRefreshAt`, so the next refresh of the whole feed stays due. */
export function createPartialRefresh({ state, fetcher, publisher, updateWidgets }: RefreshContext) {
  let activeWidgetRefresh: Promise<void> | null = null;

  async function finishRefresh(outcomes: readonly FetchOutcome[]): Promise<void> {
    publisher.publishSources(outcomes.map(({ source }) => source.id));
    await fetcher.recordOutcomes(outcomes);
  }

  async function refreshSources(sources: readonly FeedSource[]): Promise<void> {
    const outcomes = await Promise.all(sources.map(fetcher.fetchSource));
    await finishRefresh(outcomes);
    if (hasSuccessfulOutcome(outcomes)) void updateWidgets();
  }

  async function refreshSource(sourceId: string): Promise<void> {
    const source = getSource(state, sourceId);
    if (source && hasFeed(source)) await refreshSources([source]);
  }

  async function refreshSourceIfStale(sourceId: string): Promise<void> {
    const source = getSource(state, sourceId);
    if (source && hasFeed(source) && isSourceDue(source)) await refreshSources([source]);
  }

  /** Fetches the sources that have no result yet: those from a catalog update or a restore, or added offline. */
  async function refreshNewSources(): Promise<void> {
    const refreshLog = state.refreshLog.getState();
    const newSources = getRankedFeedSources(state).filter(
      (source) => !state.feedCache.getRecord(source.id) && !selectSourceHealth(refreshLog, source)?.failure,
    );
    if (newSources.length > 0 && state.network.getState().isOnline) await refreshSources(newSources);
  }

  function isSourceDue(source: FeedSource): boolean {
    const health = selectSourceHealth(state.refreshLog.getState(), source);
    const now = Date.now();
    const lastSuccessAt = state.feedCache.getRecord(source.id) ? (health?.lastSuccessAt ?? null) : null;
    return !isBackingOff(health, now) && hasIntervalElapsed(lastSuccessAt, AUTO_REFRESH_INTERVAL_MS, now);
  }

  async function runWidgetRefresh(): Promise<void> {
    // Each source supplies at least one headline, so this many sources fill the largest widget.
    const sources = getRankedFeedSources(state).slice(0, MAX_WIDGET_ITEMS).filter(isSourceDue);
    if (sources.length === 0 || !state.network.getState().isOnline) return;

    const outcomes: FetchOutcome[] = [];
    const requests = sources.map(async (source) => outcomes.push(await fetcher.fetchSource(source)));
    await waitAtMost(Promise.all(requests), BACKGROUND_FETCH_TIMEOUT_MS);
    await finishRefresh(outcomes);
    if (hasSuccessfulOutcome(outcomes)) await updateWidgets();
  }

  /** The background task and every Android widget instance share one run. */
  function refreshWidgetSources(): Promise<void> {
    activeWidgetRefresh ??= runWidgetRefresh().finally(() => (activeWidgetRefresh = null));
    return activeWidgetRefresh;
  }

  return { refreshSource, refreshSourceIfStale, refreshNewSources, refreshWidgetSources };
}
