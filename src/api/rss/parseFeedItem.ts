import { decodeXML } from 'entities/decode';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import type { ParsedFeedItem } from '../../types/feed';
import { normalizeSpacing } from '../../utils/turkishText';
import { hasHttpScheme, resolveHttpUrl } from '../../utils/url';
import { findItemImage } from './findItemImage';
import { getElements, type ItemElements, parseItemElements } from './itemElements';
import { convertHtmlToText, readCharacterData } from './markup';
import { parseFeedDate } from './parseFeedDate';

const TITLE_ELEMENT_NAMES = ['title', 'atom:title', 'dc:title'];
const LINK_ELEMENT_NAMES = ['link', 'atom:link', 'a10:link'];
const DATE_ELEMENT_NAMES = [
  'pubdate',
  'published',
  'atom:published',
  'dc:date',
  'issued',
  'updated',
  'atom:updated',
  'a10:updated',
  'modified',
  'date',
];

function findTitle(elements: ItemElements): string | null {
  for (const { rawContent } of getElements(elements, TITLE_ELEMENT_NAMES)) {
    const title = normalizeSpacing(convertHtmlToText(readCharacterData(rawContent)));
    if (title.length > MAX_TITLE_LENGTH) {
      return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\s\ud800-\udbff]$/, '')}…`;
    }
    if (title !== '') return title;
  }
  return null;
}

function findLink(elements: ItemElements, baseUrl: string): string | null {
  for (const { attributes, rawContent } of getElements(elements, LINK_ELEMENT_NAMES)) {
    if ((attributes.rel?.toLowerCase() ?? 'alternate') !== 'alternate') continue;
    // A link inside CDATA often still has "&amp;" in its query.
    const link = resolveHttpUrl(decodeXML(readCharacterData(attributes.href ?? rawContent)), baseUrl);
    if (link !== null) return link;
  }
  for (const { attributes, rawContent } of getElements(elements, ['guid', 'id'])) {
    const guid = readCharacterData(rawContent);
    if (attributes.ispermalink?.toLowerCase() !== 'false' && hasHttpScheme(guid)) return resolveHttpUrl(guid);
  }
  return null;
}

function findPublicationTime(elements: ItemElements, utcOffsetMinutes?: number): string | null {
  for (const { rawContent } of getElements(elements, DATE_ELEMENT_NAMES)) {
    const publishedAt = parseFeedDate(convertHtmlToText(readCharacterData(rawContent)), utcOffsetMinutes);
    if (publishedAt !== null) return publishedAt;
  }
  return null;
}

/** Returns null for an item that is malformed or lacks a title or an http(s) link. */
export function parseFeedItem(itemXml: string, baseUrl: string, utcOffsetMinutes?: number): ParsedFeedItem | null {
  let elements: ItemElements;
  try {
    elements = parseItemElements(itemXml);
  } catch {
    return null;
  }
  const title = findTitle(elements);
  const link = findLink(elements, baseUrl);
  if (title === null || link === null) return null;
  return {
    title,
    link,
    publishedAt: findPublicationTime(elements, utcOffsetMinutes),
    imageUrl: findItemImage(elements, link),
  };
}
