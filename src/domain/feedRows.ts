import { MIN_BADGE_PUBLISHERS } from '../config/limits';
import type { FeedItem, FeedSnapshot, Story } from '../types/feed';
import type { Category } from '../types/source';
import { type FeedFilter, orderFeedItems } from './feedOrder';
import { buildStories } from './stories/buildStories';

export type FeedRow =
  | { type: 'featured' | 'headline'; key: string; item: FeedItem; story: Story | undefined }
  | { type: 'favoritesLabel' | 'othersLabel' | 'favoritesHint'; key: string };

export interface FeedView {
  filter: FeedFilter;
  category: Category | null;
  hasFavoritesHint: boolean;
}

/** The hint follows this many headlines, so that the app opens on news. */
const FAVORITES_HINT_INDEX = 3;

export function buildFeedRows(snapshot: FeedSnapshot, { filter, category, hasFavoritesHint }: FeedView): FeedRow[] {
  const items = orderFeedItems(snapshot, filter, category);
  const { storyByItemId } = buildStories(snapshot, filter);
  const rows = items.map((item, index): FeedRow => {
    const story = storyByItemId.get(item.id);
    const hasBadge = story !== undefined && story.items.length >= MIN_BADGE_PUBLISHERS;
    return { type: index === 0 ? 'featured' : 'headline', key: item.id, item, story: hasBadge ? story : undefined };
  });

  const favoriteCount = items.filter(({ sourceId }) => filter.favoriteIds.includes(sourceId)).length;
  if (favoriteCount > 0) {
    if (favoriteCount < items.length) rows.splice(favoriteCount, 0, { type: 'othersLabel', key: 'othersLabel' });
    rows.unshift({ type: 'favoritesLabel', key: 'favoritesLabel' });
  } else if (hasFavoritesHint && rows.length > 0) {
    rows.splice(FAVORITES_HINT_INDEX, 0, { type: 'favoritesHint', key: 'favoritesHint' });
  }
  return rows;
}

/** Counts the headlines of `latestRows` that `shownRows` lacks. */
export function countNewHeadlines(shownRows: readonly FeedRow[], latestRows: readonly FeedRow[]): number {
  const shownKeys = new Set(shownRows.map(({ key }) => key));
  return latestRows.filter((row) => 'item' in row && !shownKeys.has(row.key)).length;
}
