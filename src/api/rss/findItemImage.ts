import { resolveHttpUrl } from '../../utils/url';
import { getElements, type ItemElements, type XmlElement } from './itemElements';
import { findHtmlTags, readCharacterData } from './markup';

/** In order of preference. The names after the first four are item-level tags that Turkish papers use. */
const IMAGE_ELEMENT_NAMES = [
  'media:content',
  'enclosure',
  'enc:enclosure',
  'media:thumbnail',
  'img640x360',
  'image',
  'url',
  'imageurl',
  'image_url',
  'resim',
  'img',
  'thumbnail',
  'img300x300',
  'ipimage',
  'itunes:image',
];
const HTML_ELEMENT_NAMES = ['description', 'summary', 'content:encoded', 'content', 'atom:summary', 'atom:content'];

const NON_IMAGE_URL_PATTERN = /\.(mp4|m3u8|webm|mov|flv|mp3|m4a|ogg|pdf|swf|html?)([?#]|$)|youtube\.com\/|youtu\.be\//i;
const TRACKER_OR_ICON_URL_PATTERN =
  /__utm\.gif|google-analytics\.|doubleclick\.net|feedburner\.com\/~|\/(pixel|spacer|blank|1x1)\.(gif|png)|\/\/(pixel|stats)\.|\/emoji\/|_icon(_\w+)?\.(gif|png)/i;

/** An image with a declared side below this many pixels is a tracker or an icon. */
const MIN_IMAGE_SIDE = 40;
/** The smallest variant of at least this width is sharp in the featured card. */
const ADEQUATE_IMAGE_WIDTH = 600;

function isPhoto(url: string, { type, medium, width, height }: Record<string, string>): boolean {
  const isOtherMedia =
    /^(video|audio|text|application\/(?!octet))/i.test(type ?? '') || /^(video|audio)/i.test(medium ?? '');
  const isTiny = [width, height].some(
    (side) => side !== undefined && /^[1-9]\d*(px)?$/.test(side) && parseInt(side, 10) < MIN_IMAGE_SIDE,
  );
  return !isOtherMedia && !isTiny && !NON_IMAGE_URL_PATTERN.test(url) && !TRACKER_OR_ICON_URL_PATTERN.test(url);
}

/** Lower is better: adequate widths from the smallest up, then undeclared widths, then the rest from the largest down. */
function getWidthCost({ attributes }: XmlElement): number {
  const width = Number(attributes.width) || 0;
  if (width >= ADEQUATE_IMAGE_WIDTH) return -1 / width;
  return width === 0 ? 0 : 1 / width;
}

function getElementUrl({ attributes, rawContent }: XmlElement): string {
  const url = readCharacterData(
    attributes.url ?? attributes.href ?? attributes.src ?? attributes.resource ?? rawContent,
  );
  return /^[^<]*\/[^<]*$/.test(url) ? url : '';
}

function* getImageCandidates(elements: ItemElements): Generator<[string, Record<string, string>]> {
  for (const name of IMAGE_ELEMENT_NAMES) {
    const variants = elements.get(name)?.sort((first, second) => getWidthCost(first) - getWidthCost(second)) ?? [];
    for (const element of variants) yield [getElementUrl(element), element.attributes];
  }
  for (const element of getElements(elements, ['link', 'atom:link'])) {
    if (element.attributes.rel === 'enclosure') yield [getElementUrl(element), element.attributes];
  }
  for (const { rawContent } of getElements(elements, [...HTML_ELEMENT_NAMES, 'image'])) {
    if (!/img\s/i.test(rawContent)) continue;
    for (const attributes of findHtmlTags(readCharacterData(rawContent), 'img')) {
      yield [attributes['data-src'] ?? attributes.src ?? '', attributes];
    }
  }
}

/** Returns the item's photo, resolved against `itemLink`. Videos, trackers and icons are skipped. */
export function findItemImage(elements: ItemElements, itemLink: string): string | null {
  for (const [url, attributes] of getImageCandidates(elements)) {
    const imageUrl = resolveHttpUrl(url, itemLink);
    if (imageUrl !== null && isPhoto(imageUrl, attributes)) return imageUrl;
  }
  return null;
}
