import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { buildFeedRows, countNewHeadlines } from '../domain/feedRows';
import type { FeedSnapshot } from '../types/feed';
import type { Category } from '../types/source';
import { useAppState, useUserData } from './useAppContext';
import { useFeedFilter } from './useSources';

/** The feed's rows. While a snapshot is pinned, newer headlines are only counted. */
export function useFeedRows(category: Category | null) {
  const latestSnapshot = useStore(useAppState().feedSnapshot);
  const filter = useFeedFilter();
  const hasFavoritesHint = useUserData(
    (userData) => userData.favoriteIds.length === 0 && !userData.isFavoritesHintDismissed,
  );
  const [pinnedSnapshot, setPinnedSnapshot] = useState<FeedSnapshot | null>(null);

  const view = useMemo(() => ({ filter, category, hasFavoritesHint }), [filter, category, hasFavoritesHint]);
  const shownSnapshot = pinnedSnapshot ?? latestSnapshot;
  const rows = useMemo(() => buildFeedRows(shownSnapshot, view), [shownSnapshot, view]);
  const newHeadlineCount = useMemo(
    () => (shownSnapshot === latestSnapshot ? 0 : countNewHeadlines(rows, buildFeedRows(latestSnapshot, view))),
    [rows, shownSnapshot, latestSnapshot, view],
  );

  return {
    rows,
    newHeadlineCount,
    pinRows: () => setPinnedSnapshot(shownSnapshot),
    unpinRows: () => setPinnedSnapshot(null),
  };
}
