import { MAX_SOURCE_NAME_LENGTH } from '../config/limits';
import { SOURCE_FORM_ERRORS } from '../config/strings/messages';
import type { Category, SourceFields } from '../types/source';
import { normalizeSpacing } from '../utils/turkishText';
import { getUrlKey, hasHttpScheme, resolveHttpUrl } from '../utils/url';

export interface SourceFormValues {
  name: string;
  homepageUrl: string;
  rssUrl: string;
  category: Category;
}

/** A scheme, as opposed to the "host:port" of an address typed without one. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i;
const HOST_PATTERN = /^([^.]+(\.[^.]+)+\.?|localhost|\[.+\])$/;

/** Returns the URL that a typed or pasted address means, or null. An address without a scheme means https. */
export function normalizeTypedUrl(typedText: string): string | null {
  const text = typedText.replace(/[\u200b-\u200f]/g, '').trim();
  const absoluteText = SCHEME_PATTERN.test(text) ? text : `https://${text.replace(/^\/\//, '')}`;
  const url = hasHttpScheme(absoluteText) && !/\s/.test(text) ? resolveHttpUrl(absoluteText) : null;
  if (url === null) return null;
  const { hostname, username } = new URL(url);
  return HOST_PATTERN.test(hostname) && username === '' ? url : null;
}

function isFeedListed(sources: readonly SourceFields[], rssUrl: string): boolean {
  const urlKey = getUrlKey(rssUrl);
  return sources.some((source) => source.rssUrl !== null && getUrlKey(source.rssUrl) === urlKey);
}

// Each validator returns the message to show beside the field, or undefined for a valid value.

export function validateName(typedName: string): string | undefined {
  const { length } = normalizeSpacing(typedName);
  if (length === 0) return SOURCE_FORM_ERRORS.nameRequired;
  return length > MAX_SOURCE_NAME_LENGTH ? SOURCE_FORM_ERRORS.nameTooLong : undefined;
}

export function validateUrl(typedUrl: string): string | undefined {
  const text = typedUrl.trim();
  if (text === '') return SOURCE_FORM_ERRORS.urlRequired;
  if (normalizeTypedUrl(text) !== null) return undefined;
  return SCHEME_PATTERN.test(text) && !hasHttpScheme(text)
    ? SOURCE_FORM_ERRORS.urlScheme
    : SOURCE_FORM_ERRORS.urlInvalid;
}

/** `otherSources` excludes the source being edited. */
export function validateRssUrl(typedUrl: string, otherSources: readonly SourceFields[]): string | undefined {
  if (typedUrl.trim() === '') return undefined;
  const rssUrl = normalizeTypedUrl(typedUrl);
  if (rssUrl === null) return validateUrl(typedUrl);
  return isFeedListed(otherSources, rssUrl) ? SOURCE_FORM_ERRORS.duplicateFeed : undefined;
}

/** `values` must have passed the validators. */
export function toSourceFields(values: SourceFormValues): SourceFields {
  const homepageUrl = normalizeTypedUrl(values.homepageUrl);
  if (homepageUrl === null) throw new Error(`homepageUrl "${values.homepageUrl}" is not an http(s) URL`);
  return {
    name: normalizeSpacing(values.name),
    homepageUrl,
    rssUrl: normalizeTypedUrl(values.rssUrl),
    category: values.category,
  };
}
