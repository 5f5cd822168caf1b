import { APP_SCHEME } from '../config/nativeIdentifiers';

const ARTICLE_LINK_PATTERN = new RegExp(`^${APP_SCHEME}://article/?(?:\\?(.*))?$`, 'i');

export function createArticleLink(itemId: string): string {
  return `${APP_SCHEME}://article?id=${encodeURIComponent(itemId)}`;
}

/** Returns the link's item id, "" when it has none, or null when `url` is not an article link. */
export function parseArticleLink(url: string): string | null {
  const match = ARTICLE_LINK_PATTERN.exec(url);
  return match && (new URLSearchParams(match[1]).get('id') ?? '');
}
