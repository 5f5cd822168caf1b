import { MAX_URL_LENGTH } from '../config/limits';

/** The URL constructor also accepts "http:x" and "ftp://x", so the prefix and the host are checked explicitly. */
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]/i;

export function hasHttpScheme(url: string): boolean {
  return HTTP_URL_PATTERN.test(url);
}

/** Returns the normalized absolute URL, or null unless `url` resolves to http(s) within MAX_URL_LENGTH. */
export function resolveHttpUrl(url: string, baseUrl?: string): string | null {
  if (url === '' || url.length > MAX_URL_LENGTH) return null;
  try {
    // Feeds write "www.example.com/1" for an absolute URL, never for a relative path.
    const reference = /^www\./i.test(url) ? `https://${url}` : url;
    const { href } = hasHttpScheme(reference) ? new URL(reference) : new URL(reference, baseUrl);
    return hasHttpScheme(href) && href.length <= MAX_URL_LENGTH ? href : null;
  } catch {
    return null;
  }
}

/** A URL with an ordinary host always parses. Hundreds are validated at launch, and the phone's URL parser is slow. */
const ORDINARY_URL_PATTERN = /^https?:\/\/(?:[a-z0-9]+[.-])*[a-z0-9]+\.[a-z]{2,}(?:\/[!-~]*)?$/i;

export function isHttpUrl(url: string): boolean {
  if (url.length <= MAX_URL_LENGTH && ORDINARY_URL_PATTERN.test(url)) return true;
  return hasHttpScheme(url) && resolveHttpUrl(url) !== null;
}

/** Returns the host name without "www.". `url` must be a valid absolute URL. */
export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Returns a comparison key that ignores the scheme, host case, "www.", a trailing slash and the fragment. */
export function getUrlKey(url: string): string {
  const { host, pathname, search } = new URL(url);
  return host.replace(/^www\./, '') + pathname.replace(/\/+$/, '') + search;
}
