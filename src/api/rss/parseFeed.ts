import { MAX_ITEMS_PER_SOURCE } from '../../config/limits';
import type { ParsedFeedItem } from '../../types/feed';
import { runToCompletion } from '../../utils/async';
import { RequestError } from '../RequestError';
import { createFeedDecoder } from './feedDecoder';
import { ItemSplitter } from './itemSplitter';
import { parseFeedItem } from './parseFeedItem';

/** A large chunk is decoded in slices of this size, so that little is decoded beyond the last needed item. */
const SLICE_BYTE_COUNT = 8192;

export interface FeedParserOptions {
  /** The final feed URL, against which relative links resolve. */
  baseUrl: string;
  contentType?: string | null;
  utcOffsetMinutes?: number;
}

export interface ParsedFeed {
  items: ParsedFeedItem[];
  /** True after MAX_ITEMS_PER_SOURCE items or the root's end tag. */
  isComplete: boolean;
}

/** A streaming parser for RSS 2.0, Atom and RDF. Its methods throw a RequestError for input that is not a feed. */
export function createFeedParser({ baseUrl, contentType, utcOffsetMinutes }: FeedParserOptions) {
  const decodeBytes = createFeedDecoder(contentType ?? '');
  const splitter = new ItemSplitter();
  const items: ParsedFeedItem[] = [];
  let itemElementCount = 0;

  const isComplete = () => items.length === MAX_ITEMS_PER_SOURCE || splitter.isRootClosed;
  const createNotFeedError = (reason: string) => new RequestError({ kind: 'notFeed' }, `Not a feed: ${reason}`);

  function* consumeBytes(bytes: Uint8Array, isLast: boolean): Generator<void, void> {
    let text: string;
    try {
      text = decodeBytes(bytes, isLast);
    } catch {
      throw createNotFeedError('the declared character encoding is not supported');
    }
    for (const itemXml of splitter.split(text)) {
      if (items.length === MAX_ITEMS_PER_SOURCE) return;
      itemElementCount += 1;
      const item = parseFeedItem(itemXml, baseUrl, utcOffsetMinutes);
      if (item && !items.some(({ link }) => link === item.link)) items.push(item);
      yield;
    }
    if (splitter.documentType === 'html') throw createNotFeedError('the document is an HTML page');
  }

  /** Yields after each item, so that the app can parse in time slices. Returns true once no more input is needed. */
  function* writeInSteps(chunk: Uint8Array): Generator<void, boolean> {
    for (let offset = 0; offset < chunk.length && !isComplete(); offset += SLICE_BYTE_COUNT) {
      yield* consumeBytes(chunk.subarray(offset, offset + SLICE_BYTE_COUNT), false);
    }
    return isComplete();
  }

  function end(): ParsedFeed {
    if (!isComplete()) runToCompletion(consumeBytes(new Uint8Array(0), true));
    if (splitter.documentType !== 'feed') throw createNotFeedError('the document has no rss, feed or RDF root');
    if (!isComplete() && (splitter.isInsideItem || items.length === 0)) {
      throw new RequestError({ kind: 'connection' }, `The feed is truncated after ${items.length} complete items`);
    }
    if (items.length === 0 && itemElementCount > 0) {
      throw createNotFeedError(`none of ${itemElementCount} items has both a title and an http(s) link`);
    }
    return { items, isComplete: isComplete() };
  }

  return { writeInSteps, write: (chunk: Uint8Array) => runToCompletion(writeInSteps(chunk)), end };
}

export function parseFeed(bytes: Uint8Array, options: FeedParserOptions): ParsedFeedItem[] {
  const parser = createFeedParser(options);
  parser.write(bytes);
  return parser.end().items;
}
