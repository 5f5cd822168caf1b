import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseFeed } from '../../src/api/rss/parseFeed';
import { getPublisherKey } from '../../src/domain/stories/buildStories';
import type { ParsedFeedItem } from '../../src/types/feed';
import { CATEGORIES } from '../../src/types/source';
import { getDisplayHost } from '../../src/utils/url';
import type { MockSource } from './timeline';

export interface CapturedFeed {
  fileName: string;
  bytes: Uint8Array;
  /** Empty when the file is not a feed. */
  items: ParsedFeedItem[];
}

export function readCapturedFeeds(directory: string): CapturedFeed[] {
  const fileNames = readdirSync(directory).filter((fileName) => /\.(xml|rss|atom)$/i.test(fileName));
  if (fileNames.length === 0) throw new Error(`No .xml, .rss or .atom file in directory "${directory}"`);
  return fileNames.sort().map((fileName) => {
    const bytes = readFileSync(path.join(directory, fileName));
    try {
      return { fileName, bytes, items: parseFeed(bytes, { baseUrl: 'https://gazete.example/rss' }) };
    } catch {
      return { fileName, bytes, items: [] };
    }
  });
}

/** Gives each file to a free catalog source of its publisher. A file without one becomes an additional source. */
export function assignCapturedFeeds(feeds: readonly CapturedFeed[], catalogSources: readonly MockSource[]) {
  const feedBySourceId = new Map<string, CapturedFeed>();
  const additionalSources: MockSource[] = [];

  for (const feed of [...feeds].sort((first, second) => second.items.length - first.items.length)) {
    const homepageUrl = new URL(feed.items[0]?.link ?? 'https://gazete.example').origin;
    const category = CATEGORIES.find((name) => feed.fileName.includes(name)) ?? 'gundem';
    const publisherSources = catalogSources.filter(
      (source) => getPublisherKey(source.homepageUrl) === getPublisherKey(homepageUrl),
    );
    // Undated items count as new, so an unlisted site's undated file would lead the feed.
    if (publisherSources.length === 0 && !feed.items[0]?.publishedAt) continue;

    const freeSources = publisherSources.filter(({ id, rssUrl }) => rssUrl !== null && !feedBySourceId.has(id));
    let source = freeSources.find((candidate) => candidate.category === category || publisherSources.length === 1);
    if (!source) {
      const id = `captured-${path.parse(feed.fileName).name}`;
      const name = publisherSources[0]?.name ?? getDisplayHost(homepageUrl);
      source = {
        ...publisherSources[0],
        id,
        name,
        homepageUrl,
        rssUrl: `${homepageUrl}/${id}.xml`,
        logoUrl: null,
        category,
      };
      additionalSources.push(source);
    }
    feedBySourceId.set(source.id, feed);
  }
  return { feedBySourceId, additionalSources };
}
