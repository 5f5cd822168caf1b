import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { escapeUTF8 as escapeXml } from 'entities/escape';
import { MINUTE_MS } from '../../src/config/limits';
import { hashToInteger } from '../../src/utils/hash';
import { getArticleUrl, getPhotoUrl } from './articleUrls';
import { SAMPLE_PARAGRAPHS } from './renderPage';
import type { MockArticle, MockSource } from './timeline';

const TURKISH_MONTHS = ['Oca', 'Şub', 'Mar', 'Nis', 'May', 'Haz', 'Tem', 'Ağu', 'Eyl', 'Eki', 'Kas', 'Ara'];
const SUMMARY = SAMPLE_PARAGRAPHS.join(' ');

const COMMON_DIALECTS = ['media', 'enclosure', 'atom', 'imageTag', 'atomLink', 'windows1254'] as const;
type Dialect = (typeof COMMON_DIALECTS)[number] | 'rdfWithoutPhotos' | 'smallPhoto';

const DIALECT_BY_SOURCE_ID: Record<string, Dialect> = {
  'dw-turkce': 'rdfWithoutPhotos',
  diken: 'rdfWithoutPhotos',
  'halk-tv': 'smallPhoto',
  'cnn-turk': 'imageTag',
};

/** Returns "Sun, 10 Jan 2027 09:30:00" on the wall clock of `offsetMinutes`. */
function formatWallClock(time: number, offsetMinutes: number): string {
  return new Date(time + offsetMinutes * MINUTE_MS).toUTCString().replace(' GMT', '');
}

function formatRssDate(source: MockSource, time: number, dialect: Dialect): string {
  if (source.utcOffsetMinutes !== undefined) return `${formatWallClock(time, source.utcOffsetMinutes)} GMT`;
  const wallClock = formatWallClock(time, 180);
  if (dialect !== 'windows1254') return `${wallClock} +0300`;
  const month = TURKISH_MONTHS[new Date(time + 180 * MINUTE_MS).getUTCMonth()] ?? '';
  return wallClock.slice('Sun, '.length).replace(/[a-z]{3}/i, month);
}

function renderItem(source: MockSource, article: MockArticle, dialect: Dialect): string {
  const title = escapeXml(article.title);
  const link = getArticleUrl(source, article);
  const photoUrl = getPhotoUrl(source, article, dialect === 'smallPhoto' ? '150x84' : undefined);
  const isoDate = new Date(article.publishedAt).toISOString();
  const pubDate = `<pubDate>${formatRssDate(source, article.publishedAt, dialect)}</pubDate>`;
  const html = `<img src="${photoUrl}" alt=""><p>${SUMMARY}</p>`;
  const commonFields = `<title>${title}</title><link>${link}</link>${pubDate}<description>${SUMMARY}</description>`;

  switch (dialect) {
    case 'media':
    case 'windows1254':
      return `<item>${commonFields}<media:content url="${photoUrl}" medium="image"/></item>`;
    case 'enclosure':
      return `<item>${commonFields}<enclosure url="${photoUrl}" type="image/jpeg" length="0"/></item>`;
    case 'imageTag':
      return `<item>${commonFields}<image>${photoUrl}</image></item>`;
    case 'atomLink':
    case 'smallPhoto':
      return `<item><title><![CDATA[${title}]]></title><atom:link href="${link}"/>${pubDate}<description><![CDATA[${html}]]></description></item>`;
    case 'atom':
      return `<entry><title>${title}</title><link href="${link}"/><id>${link}</id><published>${isoDate}</published><content type="html">${escapeXml(html)}</content></entry>`;
    case 'rdfWithoutPhotos':
      return `<item rdf:about="${link}"><title>${title}</title><link>${link}</link><dc:date>${isoDate}</dc:date></item>`;
  }
}

function renderRoot(source: MockSource, items: string, dialect: Dialect): string {
  const title = `<title>${escapeXml(source.name)}</title>`;
  if (dialect === 'atom') return `<feed xmlns="http://www.w3.org/2005/Atom">${title}\n${items}\n</feed>`;
  if (dialect === 'rdfWithoutPhotos') {
    return `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel>${title}</channel>\n${items}\n</rdf:RDF>`;
  }
  return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/" xmlns:atom="http://www.w3.org/2005/Atom"><channel>${title}\n${items}\n</channel></rss>`;
}

/** Renders the feed in the dialect that the source's id selects. */
export function renderFeed(source: MockSource, articles: readonly MockArticle[]): Uint8Array {
  const hashedDialect =
    source.utcOffsetMinutes === undefined
      ? COMMON_DIALECTS[hashToInteger(source.id) % COMMON_DIALECTS.length]
      : undefined;
  const dialect = DIALECT_BY_SOURCE_ID[source.id] ?? hashedDialect ?? 'media';
  const root = renderRoot(source, articles.map((article) => renderItem(source, article, dialect)).join('\n'), dialect);
  return dialect === 'windows1254'
    ? createSinglebyteEncoder('windows-1254')(`<?xml version="1.0" encoding="windows-1254"?>\n${root}`)
    : Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${root}`);
}
