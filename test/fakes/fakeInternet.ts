import { createFeedXml } from './feeds';

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function createBody(text, chunkSize) {
  const bytes = typeof text === 'string' ? Buffer.from(text) : text;
  let offset = 0;
  const read = async () =>
    offset >= bytes.length ? { done: true } : { done: false, value: bytes.subarray(offset, (offset += chunkSize)) };
  return { getReader: () => ({ read }) };
}

/**
 * A fetch that behaves like expo/fetch: bodies arrive in chunks, a 304 reaches the caller, a failure is
 * a generic error, and a stalled request does not settle on abort. An unknown URL answers 404.
 */
export function createFakeInternet(isOnline = () => true) {
  const routes = new Map();
  const internet = { requests: [], activeRequestCount: 0, maxActiveRequestCount: 0 };

  /** `route` is `{ body?, status?, headers?, delayMs?, isStalled?, finalUrl?, chunkSize? }`. */
  internet.setRoute = (url, route) => void routes.set(url, route);
  internet.setFeed = (sourceId, items, route = {}) =>
    internet.setRoute(`https://${sourceId}.example/rss`, { body: createFeedXml(sourceId, items), ...route });
  internet.getRequestedUrls = () => internet.requests.map(({ url }) => url);

  internet.fetch = async (url, options) => {
    internet.requests.push({ url, ...options });
    internet.activeRequestCount += 1;
    internet.maxActiveRequestCount = Math.max(internet.maxActiveRequestCount, internet.activeRequestCount);
    options.signal.addEventListener('abort', () => (internet.activeRequestCount -= 1));

    const {
      body = '',
      status = 200,
      headers = {},
      delayMs,
      isStalled,
      finalUrl = url,
      chunkSize = 4096,
    } = routes.get(url) ?? { status: 404 };
    if (delayMs) await waitForDuration(delayMs);
    if (isStalled) await new Promise(() => {});
    if (!isOnline()) throw new Error('fetch failed: The Internet connection appears to be offline.');
    const isUnchanged = headers.etag !== undefined && options.headers['If-None-Match'] === headers.etag;
    return {
      status: isUnchanged ? 304 : status,
      url: finalUrl,
      headers: { get: (name) => headers[name] ?? null },
      body: isUnchanged ? null : createBody(body, chunkSize),
    };
  };
  return internet;
}
