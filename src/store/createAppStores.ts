import { SECOND_MS } from '../config/limits';
import type { StoreServices, Unsubscribe } from '../types/services';
import { createArticleActions } from './actions/articleActions';
import { createBookmarkActions } from './actions/bookmarkActions';
import { createCatalogActions } from './actions/catalogActions';
import { createSettingsActions, deleteUnconsentedData } from './actions/settingsActions';
import { createSourceActions } from './actions/sourceActions';
import { createAppState } from './appState';
import { startDerivedState } from './derivedState';
import { createFullRefresh } from './feed/fullRefresh';
import { createPartialRefresh } from './feed/partialRefresh';
import { createSnapshotPublisher } from './feed/snapshotPublisher';
import { createSourceFetcher } from './feed/sourceFetcher';
import { createWidgetUpdater } from './widgetUpdater';

const CLOCK_INTERVAL_MS = 20 * SECOND_MS;

/** An entry point calls this once. The UI, the background task and the widget handler share the result. */
export function createAppStores(services: StoreServices) {
  const state = createAppState(services.storage);
  const publisher = createSnapshotPublisher(state);
  const context = {
    state,
    services,
    publisher,
    fetcher: createSourceFetcher(state, services),
    updateWidgets: createWidgetUpdater(state, services.widgets),
  };
  const { refreshFeeds, refreshFeedsIfStale } = createFullRefresh(context);
  const { refreshSource, refreshSourceIfStale, refreshNewSources, refreshWidgetSources } =
    createPartialRefresh(context);
  const { applyBundledCatalog, checkRemoteCatalog } = createCatalogActions(state, services);
  let hydration: Promise<void> | null = null;

  async function updateNetworkStatus(): Promise<void> {
    await services.connectivity.getStatus().then(state.network.setState, state.logError);
  }

  async function loadState(): Promise<void> {
    await Promise.all([state.readStorage(), updateNetworkStatus()]);
    services.connectivity.subscribe(state.network.setState);
    await applyBundledCatalog();
    startDerivedState(context);
    deleteUnconsentedData(state);
    publisher.publishAll();
  }

  /** Must resolve before any action runs. Later calls share the first result. */
  function hydrate(): Promise<void> {
    hydration ??= loadState();
    return hydration;
  }

  /** The system can mount the UI for a background launch, which is not a reason to download everything. */
  async function synchronizeContent(): Promise<void> {
    if (!services.lifecycle.isInForeground() || !state.network.getState().isOnline) return;
    await Promise.all([checkRemoteCatalog(), refreshFeedsIfStale()]);
    await refreshNewSources();
  }

  /** Runs the clock and the automatic refreshes for as long as the UI is mounted. */
  function startSession(): Unsubscribe {
    const updateClock = () => state.clock.setState({ now: Date.now() });
    const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const unsubscribeFromLifecycle = services.lifecycle.subscribe((isInForeground) => {
      if (!isInForeground) return;
      updateClock();
      // iOS delivers no network events while the app is suspended.
      void updateNetworkStatus().then(synchronizeContent);
    });
    const unsubscribeFromNetwork = state.network.subscribe((status, previous) => {
      if (status.isOnline && !previous.isOnline) void synchronizeContent();
    });
    updateClock();
    void synchronizeContent();

    return () => {
      clearInterval(clockTimer);
      unsubscribeFromLifecycle();
      unsubscribeFromNetwork();
    };
  }

  async function refreshInBackground(): Promise<void> {
    await hydrate();
    await updateNetworkStatus();
    await refreshWidgetSources();
  }

  const actions = {
    refreshFeeds,
    refreshSource,
    refreshSourceIfStale,
    ...createArticleActions(state, services.ads),
    ...createBookmarkActions(state),
    ...createSourceActions(state, refreshSourceIfStale),
    ...createSettingsActions(state, () => {
      publisher.publishAll();
      void refreshNewSources();
    }),
  };

  return { state, actions, hydrate, synchronizeContent, startSession, refreshInBackground };
}

export type AppStores = ReturnType<typeof createAppStores>;
