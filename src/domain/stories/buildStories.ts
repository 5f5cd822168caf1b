import { HOUR_MS, MAX_STORY_AGE_MS, MAX_TOP_STORIES, MIN_STORY_PUBLISHERS } from '../../config/limits';
import type { FeedItem, FeedSnapshot, Story } from '../../types/feed';
import { uniqueBy } from '../../utils/collections';
import { compareNewestFirst, getSourceItems } from '../feedItems';
import { type FeedFilter, getFeedSources } from '../feedOrder';
import { createMuteMatcher } from '../mutedWords';

/** A story's score halves when its latest headline is this old. */
const SCORE_HALF_LIFE_MS = 6 * HOUR_MS;

/** The last two labels of the host, or three under a second-level suffix such as "com.tr". */
const REGISTERED_DOMAIN_PATTERN = /[^.]+\.(?:(?:com?|net|org|gov|edu|gen|web|bel|tv)\.[a-z]{2}|[^.]+)$/;

export interface StoryIndex {
  stories: Story[];
  storyByItemId: Map<string, Story>;
}

/** Section feeds share their publisher's domain. */
export function getPublisherKey(homepageUrl: string): string {
  const host = homepageUrl.toLowerCase().split(/[/:?#]+/)[1] ?? '';
  return REGISTERED_DOMAIN_PATTERN.exec(host)?.[0] ?? host;
}

/** Turns the snapshot's clusters into stories, without muted headlines and hidden sources. */
export function buildStories({ itemsBySourceId, clusters }: FeedSnapshot, filter: FeedFilter): StoryIndex {
  const sources = getFeedSources(filter);
  const publisherKeyBySourceId = new Map(sources.map(({ id, homepageUrl }) => [id, getPublisherKey(homepageUrl)]));
  const itemById = new Map<string, FeedItem>();
  for (const item of getSourceItems(itemsBySourceId, sources)) itemById.set(item.id, item);
  const isMuted = createMuteMatcher(filter.mutedWords);

  const index: StoryIndex = { stories: [], storyByItemId: new Map() };
  for (const itemIds of clusters) {
    const clusterItems = itemIds.flatMap((id) => itemById.get(id) ?? []).filter(({ title }) => !isMuted(title));
    clusterItems.sort((first, second) => compareNewestFirst(second, first));
    const items = uniqueBy(clusterItems, ({ sourceId }) => publisherKeyBySourceId.get(sourceId));
    const latestItem = items.at(-1);
    if (!latestItem || items.length < MIN_STORY_PUBLISHERS) continue;

    const leadItem = items.findLast(({ imageUrl }) => imageUrl !== null) ?? latestItem;
    const story = { items, leadItem, latestPublishedAt: latestItem.publishedAt };
    index.stories.push(story);
    for (const { id } of clusterItems) index.storyByItemId.set(id, story);
  }
  return index;
}

/** Returns the last 24 hours' stories, ranked by publisher count and recency. */
export function rankTopStories(stories: readonly Story[], now: number): Story[] {
  return stories
    .map((story) => ({ story, ageMs: now - new Date(story.latestPublishedAt).getTime() }))
    .filter(({ ageMs }) => ageMs <= MAX_STORY_AGE_MS)
    .map(({ story, ageMs }) => ({ story, score: story.items.length * 0.5 ** (ageMs / SCORE_HALF_LIFE_MS) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_TOP_STORIES)
    .map(({ story }) => story);
}
