import { useMemo, useState } from 'react';
import { orderFeedItems } from '../domain/feedOrder';
import { buildFeedRows, countNewHeadlines } from '../domain/feedRows';
import { buildStories } from '../domain/stories/buildStories';
import type { FeedSnapshot } from '../types/feed';
import type { Category } from '../types/source';
import { useUserData } from './useAppContext';
import { useFeedSnapshot } from './useHeadlines';
import { useFeedFilter } from './useSources';

/** The feed's rows. While a snapshot is pinned, newer headlines are only counted. */
export function useFeedRows(category: Category | null) {
  const latestSnapshot = useFeedSnapshot();
  const filter = useFeedFilter();
  const { favoriteIds } = filter;
  const hasFavoritesHint = !useUserData((userData) => userData.isFavoritesHintDismissed) && favoriteIds.length === 0;
  const [pinnedSnapshot, setPinnedSnapshot] = useState<FeedSnapshot | null>(null);

  const shownSnapshot = pinnedSnapshot ?? latestSnapshot;
  const { storyByItemId } = useMemo(() => buildStories(shownSnapshot, filter), [shownSnapshot, filter]);
  const items = useMemo(() => orderFeedItems(shownSnapshot, filter, category), [shownSnapshot, filter, category]);
  const rows = useMemo(
    () => buildFeedRows(items, { storyByItemId, favoriteIds, hasFavoritesHint }),
    [items, storyByItemId, favoriteIds, hasFavoritesHint],
  );
  const newHeadlineCount = useMemo(
    () =>
      shownSnapshot === latestSnapshot ? 0 : countNewHeadlines(items, orderFeedItems(latestSnapshot, filter, category)),
    [items, shownSnapshot, latestSnapshot, filter, category],
  );

  return {
    rows,
    newHeadlineCount,
    pinRows: () => setPinnedSnapshot(shownSnapshot),
    unpinRows: () => setPinnedSnapshot(null),
  };
}
