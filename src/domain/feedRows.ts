import { MIN_BADGE_PUBLISHERS } from '../config/limits';
import type { FeedItem, Story } from '../types/feed';

export type FeedRow =
  | { type: 'featured' | 'headline'; key: string; item: FeedItem; story: Story | undefined }
  | { type: 'favoritesLabel' | 'othersLabel' | 'favoritesHint'; key: string };

interface FeedRowOptions {
  storyByItemId: Map<string, Story>;
  favoriteIds: readonly string[];
  hasFavoritesHint: boolean;
}

/** The hint follows this many headlines, so that the app opens on news. */
const FAVORITES_HINT_INDEX = 3;

/** `items` is in feed order. */
export function buildFeedRows(
  items: readonly FeedItem[],
  { storyByItemId, favoriteIds, hasFavoritesHint }: FeedRowOptions,
): FeedRow[] {
  const rows = items.map((item, index): FeedRow => {
    const story = storyByItemId.get(item.id);
    const hasBadge = story !== undefined && story.items.length >= MIN_BADGE_PUBLISHERS;
    return { type: index === 0 ? 'featured' : 'headline', key: item.id, item, story: hasBadge ? story : undefined };
  });

  const favoriteCount = items.filter(({ sourceId }) => favoriteIds.includes(sourceId)).length;
  if (favoriteCount > 0) {
    if (favoriteCount < items.length) rows.splice(favoriteCount, 0, { type: 'othersLabel', key: 'othersLabel' });
    rows.unshift({ type: 'favoritesLabel', key: 'favoritesLabel' });
  } else if (hasFavoritesHint && rows.length > 0) {
    rows.splice(FAVORITES_HINT_INDEX, 0, { type: 'favoritesHint', key: 'favoritesHint' });
  }
  return rows;
}

/** Counts the items of `latestItems` that `shownItems` lacks. */
export function countNewHeadlines(shownItems: readonly FeedItem[], latestItems: readonly FeedItem[]): number {
  const shownIds = new Set(shownItems.map(({ id }) => id));
  return latestItems.filter(({ id }) => !shownIds.has(id)).length;
}
