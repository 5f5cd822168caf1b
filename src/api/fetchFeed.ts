import type { CacheValidators, ParsedFeedItem } from '../types/feed';
import type { FetchFunction } from '../types/http';
import { runInTimeSlices } from '../utils/async';
import { createFeedParser } from './rss/parseFeed';
import { sendRequest, streamBody } from './sendRequest';

export interface FeedRequest {
  rssUrl: string;
  utcOffsetMinutes?: number;
  validators?: CacheValidators;
}

export type FeedDownload =
  { isModified: false } | { isModified: true; items: ParsedFeedItem[]; validators: CacheValidators };

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml, text/xml, */*;q=0.8';

/** OkHttp throws on a request header that is not printable ASCII. */
function toValidator(header: string | null): string | null {
  return header !== null && /^[ -~]{1,200}$/.test(header) ? header : null;
}

function getConditionalHeaders(validators?: CacheValidators): Record<string, string> {
  return {
    ...(validators?.etag && { 'If-None-Match': validators.etag }),
    ...(validators?.lastModified && { 'If-Modified-Since': validators.lastModified }),
  };
}

/** Downloads a feed up to its tenth usable item. `getRequestFailure` classifies a rejection. */
export function fetchFeed(fetch: FetchFunction, request: FeedRequest): Promise<FeedDownload> {
  const conditionalHeaders = getConditionalHeaders(request.validators);
  const isConditional = Object.keys(conditionalHeaders).length > 0;

  return sendRequest(fetch, request.rssUrl, { Accept: ACCEPTED_TYPES, ...conditionalHeaders }, async (response) => {
    if (response.status === 304 && isConditional) return { isModified: false };

    const parser = createFeedParser({
      baseUrl: response.url || request.rssUrl,
      contentType: response.headers.get('content-type'),
      utcOffsetMinutes: request.utcOffsetMinutes,
    });
    await streamBody(response, (chunk) => runInTimeSlices(parser.writeInSteps(chunk)));
    const { items, isComplete } = parser.end();
    // Validators of a truncated body would make the server confirm the truncated copy.
    const validators = {
      etag: isComplete ? toValidator(response.headers.get('etag')) : null,
      lastModified: isComplete ? toValidator(response.headers.get('last-modified')) : null,
    };
    return { isModified: true, items, validators };
  });
}
