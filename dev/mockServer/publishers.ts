import bundledManifest from '../../catalog/manifest.json';
import { type CatalogManifest, catalogManifestSchema } from '../../src/types/source';
import { getDisplayHost } from '../../src/utils/url';
import { getArticleUrl, getPhotoUrl } from './articleUrls';
import { assignCapturedFeeds, readCapturedFeeds } from './capturedFeeds';
import { renderFeed } from './renderFeed';
import type { MockPage } from './renderPage';
import { createArchive, createTimeline, type MockSource } from './timeline';

/** Any host outside the catalog plays a local paper, so that "Gazete ekle" can be tried. */
function createLocalPaper(url: string): MockSource {
  const { origin } = new URL(url);
  return {
    id: 'yerel',
    name: getDisplayHost(url),
    homepageUrl: origin,
    rssUrl: `${origin}/rss`,
    logoUrl: null,
    category: 'gundem',
  };
}

/** The content of every publisher: invented articles, or the files of `feedDirectory`. */
export function createPublishers(feedDirectory?: string, catalog = catalogManifestSchema.parse(bundledManifest)) {
  const startTime = Date.now();

  const captured = feedDirectory ? assignCapturedFeeds(readCapturedFeeds(feedDirectory), catalog.sources) : null;
  const manifest: CatalogManifest = captured
    ? { ...catalog, version: catalog.version + 1, sources: [...catalog.sources, ...captured.additionalSources] }
    : catalog;
  const timeline = createTimeline(
    catalog.sources.filter(({ rssUrl }) => rssUrl !== null),
    startTime,
  );

  function getArticles(source: MockSource) {
    const isLocalPaper = !manifest.sources.includes(source);
    return isLocalPaper ? createArchive('gundem', 0, 1, startTime) : timeline.getArticles(source.id, Date.now());
  }

  /** Returns the source whose feed is at `url`, if any. */
  function findFeedSource(url: string): MockSource | undefined {
    const catalogSource = manifest.sources.find(({ rssUrl }) => rssUrl === url);
    return catalogSource ?? (/\/(rss|feed)(\.xml|\/)?$/.test(url) ? createLocalPaper(url) : undefined);
  }

  function getFeedBytes(source: MockSource): Uint8Array | undefined {
    if (captured && manifest.sources.includes(source)) return captured.feedBySourceId.get(source.id)?.bytes;
    return renderFeed(source, getArticles(source));
  }

  function getPageItems(source: MockSource) {
    const capturedItems = captured?.feedBySourceId.get(source.id)?.items;
    if (capturedItems)
      return capturedItems.map(({ title, link, imageUrl }) => ({ title, url: link, photoUrl: imageUrl }));
    return getArticles(source).map((article) => ({
      title: article.title,
      url: getArticleUrl(source, article),
      photoUrl: getPhotoUrl(source, article),
    }));
  }

  /** Returns the article at `url`, or else its site's front page. */
  function getPage(url: string): Omit<MockPage, 'isDesktop'> {
    const siteSources = manifest.sources.filter(
      ({ homepageUrl }) => getDisplayHost(homepageUrl) === getDisplayHost(url),
    );
    const [source = createLocalPaper(url), ...sectionSources] = siteSources;
    const items = [source, ...sectionSources].flatMap(getPageItems);
    const item = items.find((candidate) => candidate.url === url);
    const links = items.filter((other) => other !== item).slice(0, 5);
    return { title: item?.title ?? source.name, photoUrl: item?.photoUrl ?? null, feedUrl: source.rssUrl, links };
  }

  function publishHeadline(sourceId: string, title: string): void {
    timeline.getArticles(sourceId, Date.now());
    timeline.addArticle(sourceId, { title, imageName: 'skyline', publishedAt: Date.now() });
  }

  return { manifest, findFeedSource, getFeedBytes, getPage, publishHeadline };
}
