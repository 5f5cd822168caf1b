import { MAX_READ_LINKS } from '../../config/limits';
import { NOTICES } from '../../config/strings/messages';
import type { ArticleOrigin } from '../../domain/adPolicy';
import { toHeadline } from '../../domain/feedItems';
import { getRecentEntries } from '../../domain/readingSummary';
import type { FeedItem, Headline } from '../../types/feed';
import type { AdService } from '../../types/services';
import type { Source } from '../../types/source';
import { hashToId } from '../../utils/hash';
import type { AppState, OpenArticle } from '../appState';
import { getSource } from '../selectors';
import { createInterstitials } from './interstitials';

export function createArticleActions(state: AppState, ads: AdService) {
  const interstitials = createInterstitials(state, ads);
  let articleKey = 0;

  function showArticle(article: Omit<OpenArticle, 'key'>): void {
    articleKey += 1;
    state.reader.setState({ article: { ...article, key: articleKey } });
  }

  function recordRead({ link, sourceId, sourceName }: Headline): void {
    const source = getSource(state, sourceId);
    void state.userData.update(({ readCounts, settings }) => ({
      readCounts: source ? { ...readCounts, [sourceId]: (readCounts[sourceId] ?? 0) + 1 } : readCounts,
      settings: { ...settings, articlesOpenedSinceAd: settings.articlesOpenedSinceAd + 1 },
    }));
    void state.readState.update(({ linkHashes }) => ({
      linkHashes: [...new Set([hashToId(link), ...linkHashes])].slice(0, MAX_READ_LINKS),
    }));
    if (state.userData.getState().settings.consent.analytics) {
      const entry = { openedAt: Date.now(), sourceId, sourceName, category: source?.category ?? null };
      void state.readingLog.update(({ entries }) => ({
        entries: [...getRecentEntries(entries, entry.openedAt), entry],
      }));
    }
  }

  function openHeadline(item: FeedItem, origin: ArticleOrigin = 'app'): void {
    // A double tap, or a link that the system delivers twice, counts one read.
    if (state.reader.getState().article?.headline?.id === item.id) return;
    const headline = toHeadline(item, getSource(state, item.sourceId));
    showArticle({ url: item.link, sourceId: item.sourceId, sourceName: headline.sourceName, headline, origin });
    recordRead(headline);
    interstitials.preloadAd(origin).catch(state.logError);
  }

  /** Any app can send a link, so `itemId` only selects among stored items. */
  function openLinkedHeadline(itemId: string): void {
    const cachedItems = Object.values(state.feedCache.getItemsBySourceId()).flat();
    const item = [...cachedItems, ...state.widget.getState().history].find(({ id }) => id === itemId);
    const { article } = state.reader.getState();
    if (!item) {
      state.reader.setState({ article: null });
      state.showNotice(NOTICES.articleNotFound);
    } else if (article?.headline?.id === itemId) {
      state.reader.setState({ article: { ...article, origin: 'widget' } });
    } else {
      openHeadline(item, 'widget');
    }
  }

  function openHomepage(source: Source): void {
    showArticle({
      url: source.homepageUrl,
      sourceId: source.id,
      sourceName: source.name,
      headline: null,
      origin: 'app',
    });
  }

  /** Remembers the page that the reader navigated to, so that it survives a change of layout. */
  function setArticleUrl(url: string): void {
    const { article } = state.reader.getState();
    if (article && article.url !== url) state.reader.setState({ article: { ...article, url } });
  }

  function closeArticle(): void {
    const { article } = state.reader.getState();
    state.reader.setState({ article: null });
    if (article?.headline) interstitials.showAdIfAllowed(article.origin).catch(state.logError);
  }

  return { openHeadline, openLinkedHeadline, openHomepage, setArticleUrl, closeArticle };
}
