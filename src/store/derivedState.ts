import { toSource } from '../domain/sourceList';
import { yieldToEventLoop } from '../utils/async';
import type { RefreshContext } from './feed/refreshContext';

/** Keeps the source index, the feed cache and the widgets in step with user data and the catalog. Call after hydration. */
export function startDerivedState({ state, publisher, updateWidgets }: RefreshContext): void {
  function rebuildSourceIndex(): void {
    const sources = [...state.userData.getState().customSources.map(toSource), ...state.catalog.getState().sources];
    const sourceById = new Map(sources.map((source) => [source.id, source]));
    state.sourceIndex.setState({ sources, sourceById });

    state.feedCache.deleteObsoleteRecords((sourceId) => sourceById.get(sourceId)?.rssUrl ?? null);
    const publishedIds = Object.keys(state.feedSnapshot.getState().itemsBySourceId);
    publisher.publishSources(publishedIds.filter((sourceId) => !state.feedCache.getRecord(sourceId)));
  }

  rebuildSourceIndex();
  state.catalog.subscribe((catalog, previous) => {
    if (catalog.sources !== previous.sources) rebuildSourceIndex();
  });
  state.userData.subscribe((userData, previous) => {
    if (userData.customSources !== previous.customSources) rebuildSourceIndex();
    const widgetInputs = ['favoriteIds', 'customSources', 'hiddenSourceIds', 'mutedWords'] as const;
    // The control that made the change is drawn first.
    if (widgetInputs.some((field) => userData[field] !== previous[field])) void yieldToEventLoop().then(updateWidgets);
  });
}
