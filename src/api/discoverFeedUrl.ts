import type { FetchFunction } from '../types/http';
import { resolveHttpUrl } from '../utils/url';
import { findHtmlTags } from './rss/markup';
import { readBodyText, sendRequest } from './sendRequest';

function isFeedLink({ rel = '', type = '' }: Record<string, string>): boolean {
  return /\balternate\b/i.test(rel) && /\b(rss|atom|rdf)\+xml/i.test(type);
}

/** Returns the first feed that the page announces with <link rel="alternate">, or null. */
export function discoverFeedUrl(fetch: FetchFunction, homepageUrl: string): Promise<string | null> {
  return sendRequest(fetch, homepageUrl, { Accept: 'text/html' }, async (response) => {
    const html = await readBodyText(response, /<\/head>/i);
    for (const attributes of findHtmlTags(html, 'link')) {
      const feedUrl = isFeedLink(attributes) && resolveHttpUrl(attributes.href ?? '', response.url || homepageUrl);
      if (feedUrl) return feedUrl;
    }
    return null;
  });
}
