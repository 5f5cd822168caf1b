import type { FetchFunction } from '../src/types/http';

export const MOCK_CATALOG_URL = 'https://katalog.example/manifest.json';

/** The mock server answers `/<route>?url=<publisher URL>`. */
export type MockRoute = 'fetch' | 'image' | 'page';

export function toMockUrl(origin: string, route: MockRoute, url: string): string {
  return `${origin}/${route}?url=${encodeURIComponent(url)}`;
}

export function toMockPageUrl(origin: string, url: string, isDesktop: boolean): string {
  return toMockUrl(origin, 'page', toPublisherUrl(url)) + (isDesktop ? '&desktop' : '');
}

/** Returns the publisher URL that a mock URL stands for. Any other URL is returned unchanged. */
export function toPublisherUrl(url: string): string {
  const encodedUrl = /\/(?:fetch|image|page)\?url=([^&#]+)/.exec(url)?.[1];
  return encodedUrl === undefined ? url : decodeURIComponent(encodedUrl);
}

/** Sends every request to the mock server, while the app sees the publisher's own URLs. */
export function createMockFetch(fetch: FetchFunction, origin: string): FetchFunction {
  return async (url, options) => {
    const response = await fetch(toMockUrl(origin, 'fetch', url), options);
    return {
      status: response.status,
      headers: response.headers,
      body: response.body,
      url: toPublisherUrl(response.url),
    };
  };
}
