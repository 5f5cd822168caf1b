import pLimit from 'p-limit';
import { MAX_WIDGET_HISTORY_ITEMS, MAX_WIDGET_ITEMS, THUMBNAIL_TIMEOUT_MS } from '../config/limits';
import { toHeadline } from '../domain/feedItems';
import { orderFeedItems } from '../domain/feedOrder';
import { buildWidgetSnapshot, getThumbnailFileName } from '../domain/widgetSnapshot';
import type { Headline } from '../types/feed';
import type { WidgetHost } from '../types/services';
import { waitAtMost } from '../utils/async';
import { uniqueBy } from '../utils/collections';
import type { AppState } from './appState';
import { canLoadPhotos, getFeedFilter, getSource } from './selectors';

/** Returns a function that rewrites the widget snapshot from the start of the feed. It never rejects. */
export function createWidgetUpdater(state: AppState, widgets: WidgetHost): () => Promise<void> {
  const enqueueUpdate = pLimit(1);

  function getLeadingHeadlines(): Headline[] {
    return orderFeedItems(state.feedSnapshot.getState(), getFeedFilter(state))
      .slice(0, MAX_WIDGET_ITEMS)
      .map((item) => toHeadline(item, getSource(state, item.sourceId)));
  }

  async function saveMissingThumbnails(headlines: readonly Headline[]): Promise<void> {
    const network = state.network.getState();
    if (!network.isOnline || !canLoadPhotos(state.userData.getState().settings, network)) return;
    const savedFileNames = widgets.listThumbnails();
    const downloads = [...new Set(headlines.flatMap(({ imageUrl }) => imageUrl ?? []))]
      .filter((imageUrl) => !savedFileNames.includes(getThumbnailFileName(imageUrl)))
      .map((imageUrl) => widgets.saveThumbnail(imageUrl, getThumbnailFileName(imageUrl)));
    await waitAtMost(Promise.allSettled(downloads), THUMBNAIL_TIMEOUT_MS);
  }

  async function writeSnapshot(): Promise<void> {
    // A queued update reads newer state and makes this one redundant.
    if (enqueueUpdate.pendingCount > 0) return;
    const headlines = getLeadingHeadlines();
    if (headlines.length === 0 && state.widget.getState().snapshot === null) return;

    await saveMissingThumbnails(headlines);
    const savedFileNames = widgets.listThumbnails();
    const snapshot = buildWidgetSnapshot(headlines, savedFileNames, Date.now());
    await state.widget.update(({ history }) => ({
      snapshot,
      history: uniqueBy([...headlines, ...history], ({ id }) => id).slice(0, MAX_WIDGET_HISTORY_ITEMS),
    }));
    await widgets.showSnapshot(snapshot);

    for (const fileName of savedFileNames) {
      if (!snapshot.items.some(({ thumbnailFileName }) => thumbnailFileName === fileName))
        widgets.deleteThumbnail(fileName);
    }
  }

  return () => enqueueUpdate(writeSnapshot).catch(state.logError);
}
