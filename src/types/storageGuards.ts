// The app validated these values before it stored them. Thousands are checked again before the first frame,
// where zod schemas would take many times as long as these guards.

import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../config/limits';
import { isRecord } from '../utils/json';
import { hasHttpScheme, isHttpUrl } from '../utils/url';
import { isSourceId } from './common';
import type { FeedItem, FeedRecord, Headline } from './feed';
import { CATEGORIES, type Source } from './source';

const isString = (value: unknown): value is string => typeof value === 'string';
const isUrl = (value: unknown) => isString(value) && value.length <= MAX_URL_LENGTH && hasHttpScheme(value);
const isParsableUrl = (value: unknown) => isString(value) && isHttpUrl(value);
const isTimestamp = (value: unknown) => isString(value) && !Number.isNaN(new Date(value).getTime());

const isIsoTimestamp = (text: string) => new Date(text).toISOString() === text;

export function isStringList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(isString);
}

export function isClusterList(value: unknown): value is string[][] {
  return Array.isArray(value) && value.every(isStringList);
}

function isFeedItem(value: unknown): value is FeedItem {
  return (
    isRecord(value) &&
    isString(value.id) &&
    isString(value.sourceId) &&
    isString(value.title) &&
    value.title.length <= MAX_TITLE_LENGTH &&
    isUrl(value.link) &&
    (value.imageUrl === null || isUrl(value.imageUrl)) &&
    isTimestamp(value.publishedAt) &&
    isTimestamp(value.fetchedAt)
  );
}

/** Accepts nothing that a restore would refuse, because a bookmark is exported as it is stored. */
export function isHeadline(value: unknown): value is Headline {
  return (
    isRecord(value) &&
    isString(value.sourceName) &&
    isFeedItem(value) &&
    value.id !== '' &&
    value.title !== '' &&
    isSourceId(value.sourceId) &&
    isHttpUrl(value.link) &&
    (value.imageUrl === null || isHttpUrl(value.imageUrl)) &&
    isIsoTimestamp(value.publishedAt) &&
    isIsoTimestamp(value.fetchedAt)
  );
}

export function isFeedRecord(value: unknown): value is FeedRecord {
  return (
    isRecord(value) &&
    isUrl(value.rssUrl) &&
    (value.etag === null || isString(value.etag)) &&
    (value.lastModified === null || isString(value.lastModified)) &&
    isTimestamp(value.lastFetchedAt) &&
    Array.isArray(value.items) &&
    value.items.every(isFeedItem)
  );
}

function isSource(value: unknown): value is Source {
  return (
    isRecord(value) &&
    isString(value.id) &&
    isSourceId(value.id) &&
    isString(value.name) &&
    isParsableUrl(value.homepageUrl) &&
    (value.rssUrl === null || isParsableUrl(value.rssUrl)) &&
    (value.logoUrl === null || isUrl(value.logoUrl)) &&
    CATEGORIES.some((category) => category === value.category) &&
    (value.utcOffsetMinutes === undefined || Number.isInteger(value.utcOffsetMinutes)) &&
    typeof value.removedFromCatalog === 'boolean'
  );
}

export function isSourceList(value: unknown): value is Source[] {
  return Array.isArray(value) && value.every(isSource);
}
