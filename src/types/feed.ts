import { z } from 'zod/v3';

/** An item as the feed states it. */
export interface ParsedFeedItem {
  title: string;
  link: string;
  publishedAt: string | null;
  imageUrl: string | null;
}

/** Timestamps are ISO 8601 UTC. */
export interface FeedItem {
  id: string;
  sourceId: string;
  title: string;
  link: string;
  imageUrl: string | null;
  publishedAt: string;
  fetchedAt: string;
}

/** A feed item with its source's name, so that it can outlive both the feed and the source. */
export interface Headline extends FeedItem {
  sourceName: string;
}

export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

/** One source's stored items, newest first, with the validators of the response that contained them. */
export interface FeedRecord extends CacheValidators {
  rssUrl: string;
  items: FeedItem[];
  lastFetchedAt: string;
}

export type ItemsBySourceId = Record<string, FeedItem[]>;

const requestFailureSchema = z.object({
  kind: z.enum(['connection', 'timeout', 'status', 'notFeed', 'tooLarge']),
  statusCode: z.number().optional(),
  retryAfterMs: z.number().optional(),
});
export type RequestFailure = z.output<typeof requestFailureSchema>;

/** Times are epoch milliseconds. */
export const sourceHealthSchema = z.object({
  rssUrl: z.string(),
  lastSuccessAt: z.number().nullable(),
  failure: requestFailureSchema.extend({ failedAt: z.number(), consecutiveCount: z.number() }).nullable(),
});
export type SourceHealth = z.output<typeof sourceHealthSchema>;

/** The state that the lists draw. It changes at a few points of a refresh, not once per response. */
export interface FeedSnapshot {
  itemsBySourceId: ItemsBySourceId;
  /** The read counts at the time of the snapshot, so that opening an article reorders nothing. */
  readCounts: Record<string, number>;
  /** Item ids, grouped by event. */
  clusters: string[][];
}

export interface Story {
  /** One item per publisher, oldest first. */
  items: FeedItem[];
  /** The item whose title and photo represent the story. */
  leadItem: FeedItem;
  latestPublishedAt: string;
}
