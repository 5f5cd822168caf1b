import { MAX_LISTED_ITEMS, MAX_LISTED_ITEMS_PER_SOURCE } from '../config/limits';
import type { FeedItem, FeedSnapshot } from '../types/feed';
import type { Category, Source } from '../types/source';
import type { UserData } from '../types/userData';
import { compareNewestFirst } from './feedItems';
import { createMuteMatcher } from './mutedWords';
import { getListedSources, partitionFavorites, sortByReadCount } from './sourceList';

export interface FeedFilter extends Pick<UserData, 'favoriteIds' | 'hiddenSourceIds' | 'mutedWords'> {
  sources: readonly Source[];
}

/** Returns the sources that contribute to the feed. */
export function getFeedSources({ sources, favoriteIds, hiddenSourceIds }: FeedFilter): Source[] {
  const hiddenIds = new Set(hiddenSourceIds);
  return getListedSources(sources, favoriteIds).filter(({ id }) => !hiddenIds.has(id));
}

/** Returns the feed's sources in display priority: favorites in order, then the most read, then catalog order. */
export function rankSources(filter: FeedFilter, readCounts: Record<string, number>): Source[] {
  const { favorites, others } = partitionFavorites(getFeedSources(filter), filter.favoriteIds);
  return [...favorites, ...sortByReadCount(others, readCounts)];
}

/**
 * Favorites come source by source. The rest sort by read count and then by time, so sources with equal
 * counts interleave. Of two items with one link, the higher-ranked source keeps its own.
 */
export function orderFeedItems(
  { itemsBySourceId, readCounts }: Pick<FeedSnapshot, 'itemsBySourceId' | 'readCounts'>,
  filter: FeedFilter,
  category: Category | null = null,
): FeedItem[] {
  const isMuted = createMuteMatcher(filter.mutedWords);
  const favoriteIds = new Set(filter.favoriteIds);
  const seenLinks = new Set<string>();
  const favoriteItems: FeedItem[] = [];
  const otherItems: FeedItem[] = [];

  for (const source of rankSources(filter, readCounts)) {
    if (category !== null && source.category !== category) continue;
    const group = favoriteIds.has(source.id) ? favoriteItems : otherItems;
    const maxGroupLength = group.length + MAX_LISTED_ITEMS_PER_SOURCE;
    for (const item of itemsBySourceId[source.id] ?? []) {
      if (group.length < maxGroupLength && !seenLinks.has(item.link) && !isMuted(item.title)) group.push(item);
      seenLinks.add(item.link);
    }
  }

  const getReadCount = (item: FeedItem) => readCounts[item.sourceId] ?? 0;
  otherItems.sort((first, second) => getReadCount(second) - getReadCount(first) || compareNewestFirst(first, second));
  return [...favoriteItems, ...otherItems].slice(0, MAX_LISTED_ITEMS);
}
