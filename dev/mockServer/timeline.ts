import { DAY_MS, SECOND_MS } from '../../src/config/limits';
import { getPublisherKey } from '../../src/domain/stories/buildStories';
import type { CatalogManifest } from '../../src/types/source';
import topics from './topics.json';

export type MockSource = CatalogManifest['sources'][number];

export interface MockArticle {
  title: string;
  imageName: string;
  publishedAt: number;
}

const SLOT_INTERVAL_MS = 70 * SECOND_MS;
/** The slots that are already published at start. The rest of the headlines appear as time passes. */
const INITIAL_SLOT_COUNT = 240;
const ARTICLES_PER_FEED = 20;
/** Archive articles reuse the headlines, far enough apart not to count as one story. */
const ARCHIVE_CYCLE_MS = 5 * DAY_MS;

/** One headline of each topic in turn, so that neighbours never share a photo. */
const HEADLINES = topics
  .flatMap(({ titles, imageName, category }) =>
    titles.map((title, titleIndex) => ({ title, imageName, category, titleIndex })),
  )
  .sort((first, second) => first.titleIndex - second.titleIndex);

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements.at(index % elements.length);
  if (element === undefined) throw new Error('elements is empty');
  return element;
}

/** Returns older articles for the source at `rank` among `sourceCount` sources of one category. */
export function createArchive(category: string, rank: number, sourceCount: number, startTime: number): MockArticle[] {
  const headlines = HEADLINES.filter((headline) => headline.category === category);
  // A stride with no factor in common with the headline count gives each round another headline and topic.
  let stride = sourceCount;
  while ([2, 3, 5].some((factor) => stride % factor === 0)) stride += 1;

  return Array.from({ length: ARTICLES_PER_FEED }, (_, round) => {
    const position = round * stride + rank;
    const { title, imageName } = getCyclicElement(headlines, position);
    const cycleCount = 1 + Math.floor(position / headlines.length);
    return { title, imageName, publishedAt: startTime - cycleCount * ARCHIVE_CYCLE_MS - position * SLOT_INTERVAL_MS };
  });
}

/** Distributes the invented headlines over `sources`, one per time slot. Larger papers publish more often. */
export function createTimeline(sources: readonly MockSource[], startTime: number) {
  const feeds = sources.map((source) => {
    const peers = sources.filter(({ category }) => category === source.category);
    const rank = peers.indexOf(source);
    const articles = createArchive(source.category, rank, peers.length, startTime);

    return { source, articles, slotCost: 1 + rank / 6, usedCost: 0, lastImageName: '' };
  });
  const publisherKeysByImageName = new Map<string, string[]>();
  let nextSlot = 1;

  function addArticle(sourceId: string, article: MockArticle): void {
    const feed = feeds.find(({ source }) => source.id === sourceId);
    if (!feed) throw new Error(`Unknown sourceId "${sourceId}"`);
    feed.articles = [article, ...feed.articles.filter(({ title }) => title !== article.title)]
      .sort((first, second) => second.publishedAt - first.publishedAt)
      .slice(0, ARTICLES_PER_FEED);
  }

  function publishSlot(slot: number): void {
    const { title, imageName, category } = getCyclicElement(HEADLINES, -slot);
    // The wordings of one story are close together in a topic, and each needs its own publisher.
    const recentPublisherKeys = publisherKeysByImageName.get(imageName)?.slice(-11) ?? [];
    const isRepeat = ({ source, lastImageName }: (typeof feeds)[number]) =>
      lastImageName === imageName || recentPublisherKeys.includes(getPublisherKey(source.homepageUrl));
    const getCost = (feed: (typeof feeds)[number]) => feed.usedCost + feed.slotCost + (isRepeat(feed) ? 100 : 0);
    const [feed] = feeds
      .filter(({ source }) => source.category === category)
      .sort((first, second) => getCost(first) - getCost(second));
    if (!feed) return;

    feed.usedCost += feed.slotCost;
    feed.lastImageName = imageName;
    publisherKeysByImageName.set(imageName, [...recentPublisherKeys, getPublisherKey(feed.source.homepageUrl)]);
    addArticle(feed.source.id, { title, imageName, publishedAt: startTime + (slot - 2) * SLOT_INTERVAL_MS });
  }

  /** Returns the source's articles at time `now`, newest first. */
  function getArticles(sourceId: string, now: number): MockArticle[] {
    for (; startTime + nextSlot * SLOT_INTERVAL_MS <= now; nextSlot += 1) publishSlot(nextSlot);
    return feeds.find(({ source }) => source.id === sourceId)?.articles ?? [];
  }

  // Newest first, so that the largest papers get the first screen.
  for (let slot = 0; slot > -INITIAL_SLOT_COUNT; slot -= 1) publishSlot(slot);

  return { getArticles, addArticle };
}
