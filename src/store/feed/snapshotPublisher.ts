import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/vanilla/shallow';
import { clusterFeedItemsInSteps } from '../../domain/stories/clusterFeedItems';
import type { FeedSnapshot, ItemsBySourceId } from '../../types/feed';
import { runInTimeSlices } from '../../utils/async';
import type { AppState } from '../appState';

/** Copies the feed cache into the snapshot that the lists draw. Nothing is set when nothing changed. */
export function createSnapshotPublisher(state: AppState) {
  let clusteredItems: ItemsBySourceId | null = null;

  function setSnapshot(change: Partial<FeedSnapshot>): void {
    const current = state.feedSnapshot.getState();
    const next = { ...current, ...change };
    if (shallow(next.itemsBySourceId, current.itemsBySourceId)) next.itemsBySourceId = current.itemsBySourceId;
    if (!shallow(next, current)) state.feedSnapshot.setState(next);
  }

  function publishAll(): void {
    state.clock.setState({ now: Date.now() });
    setSnapshot({
      itemsBySourceId: state.feedCache.getItemsBySourceId(),
      readCounts: state.userData.getState().readCounts,
      clusters: state.storyClusters.getState().clusters,
    });
  }

  /** Publishes the cached items of `sourceIds` and leaves the order of the rest unchanged. */
  function publishSources(sourceIds: readonly string[]): void {
    const itemsBySourceId = { ...state.feedSnapshot.getState().itemsBySourceId };
    for (const sourceId of sourceIds) {
      const record = state.feedCache.getRecord(sourceId);
      if (record) itemsBySourceId[sourceId] = record.items;
      else delete itemsBySourceId[sourceId];
    }
    setSnapshot({ itemsBySourceId });
  }

  /** The result reaches the lists with the next `publishAll`. */
  async function updateClusters(): Promise<void> {
    const itemsBySourceId = state.feedCache.getItemsBySourceId();
    if (shallow(itemsBySourceId, clusteredItems)) return;
    const items = Object.keys(itemsBySourceId)
      .sort()
      .flatMap((sourceId) => itemsBySourceId[sourceId] ?? []);
    const clusters = await runInTimeSlices(clusterFeedItemsInSteps(items));
    clusteredItems = itemsBySourceId;
    if (!isEqual(clusters, state.storyClusters.getState().clusters))
      await state.storyClusters.update(() => ({ clusters }));
  }

  return { publishAll, publishSources, updateClusters };
}

export type SnapshotPublisher = ReturnType<typeof createSnapshotPublisher>;
