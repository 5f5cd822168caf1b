import isEqual from 'fast-deep-equal';
import type { FeedItem, Headline, ItemsBySourceId, ParsedFeedItem } from '../types/feed';
import type { Source } from '../types/source';
import { compareStrings } from '../utils/collections';
import { hashToId } from '../utils/hash';

export function createItemId(sourceId: string, link: string): string {
  return hashToId(`${sourceId} ${link}`);
}

export function compareNewestFirst(first: FeedItem, second: FeedItem): number {
  return compareStrings(second.publishedAt, first.publishedAt);
}

export function getSourceItems(itemsBySourceId: ItemsBySourceId, sources: readonly Source[]): FeedItem[] {
  return sources.flatMap(({ id }) => itemsBySourceId[id] ?? []);
}

/** A bookmark's stored name is used only when its source no longer exists. */
export function toHeadline(item: FeedItem | Headline, source: Source | undefined): Headline {
  return { ...item, sourceName: source?.name ?? ('sourceName' in item ? item.sourceName : '') };
}

/**
 * Returns the items to store after a download, newest first. Unchanged items, and an unchanged list,
 * keep their identity, so callers detect a change with `!==`. An empty feed keeps the stored items.
 */
export function mergeFeedItems(
  sourceId: string,
  storedItems: FeedItem[],
  parsedItems: readonly ParsedFeedItem[],
  now: string,
): FeedItem[] {
  if (parsedItems.length === 0) return storedItems;

  const items = parsedItems.map(({ title, link, imageUrl, publishedAt: statedTime }) => {
    const storedItem = storedItems.find((item) => item.link === link);
    const fetchedAt = storedItem?.fetchedAt ?? now;
    const isStatedTimeUsable = statedTime !== null && statedTime <= fetchedAt;
    const publishedAt = isStatedTimeUsable ? statedTime : (storedItem?.publishedAt ?? fetchedAt);
    const item = {
      id: storedItem?.id ?? createItemId(sourceId, link),
      sourceId,
      title,
      link,
      imageUrl,
      publishedAt,
      fetchedAt,
    };
    return storedItem && isEqual(storedItem, item) ? storedItem : item;
  });
  items.sort(compareNewestFirst);

  const isUnchanged = items.length === storedItems.length && items.every((item, index) => item === storedItems[index]);
  return isUnchanged ? storedItems : items;
}
