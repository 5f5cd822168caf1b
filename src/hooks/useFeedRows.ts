import { useMemo, useState } from 'react';

import { buildFeedRows, countNewHeadlines } from '../domain/feedRows';
import type { FeedSnapshot } from '../types/feed';
import type { Category } from '../types/source';
import { useUserData } from './useAppContext';
import { useFeedSnapshot } from './useHeadlines';
import { useFeedFilter } from './useSources';

/** The feed's rows. While a snapshot is pinned, newer headlines are only counted. */
export function useFeedRows(category: Category | null) {
  const latestSnapshot = useFeedSnapshot();
  const filter = useFeedFilter();
  const hasFavoritesHint =
    !useUserData((userData) => userData.isFavoritesHintDismissed) && filter.favoriteIds.length === 0;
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
