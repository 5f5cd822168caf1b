import { MINUTE_MS } from '../../src/config/limits';

export const NOW = Date.UTC(2027, 0, 10, 9, 0);

export const getPastTimestamp = (minutes) => new Date(NOW - minutes * MINUTE_MS).toISOString();

export function createRss(itemsXml) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<rss version="2.0"><channel><title>Gazete</title>${itemsXml}</channel></rss>`;
}

/** Each item is `{ title, minutesAgo, link?, imageUrl? }`. */
export function createFeedXml(sourceId, items) {
  const itemsXml = items.map(({ title, minutesAgo = 5, link, imageUrl }) => {
    const itemLink = link ?? `https://${sourceId}.example/${encodeURIComponent(title)}`;
    const enclosure = imageUrl === null ? '' : `<enclosure url="${imageUrl ?? `${itemLink}.jpg`}" type="image/jpeg"/>`;
    return `<item><title>${title}</title><link>${itemLink}</link><pubDate>${getPastTimestamp(minutesAgo)}</pubDate>${enclosure}</item>`;
  });
  return createRss(itemsXml.join('\n'));
}

export function createNumberedItems(prefix, itemCount, firstMinutesAgo = 5) {
  return Array.from({ length: itemCount }, (_, index) => ({
    title: `${prefix} ${index + 1}`,
    minutesAgo: firstMinutesAgo + 10 * index,
  }));
}

export function createSource(id, fields = {}) {
  return {
    id,
    name: id,
    homepageUrl: `https://${id}.example/`,
    rssUrl: `https://${id}.example/rss`,
    logoUrl: null,
    category: 'gundem',
    removedFromCatalog: false,
    ...fields,
  };
}

export function createItem(sourceId, title, minutesAgo = 5, fields = {}) {
  return {
    id: `${sourceId}/${title}`,
    sourceId,
    title,
    link: `https://${sourceId}.example/${encodeURIComponent(title)}`,
    imageUrl: null,
    publishedAt: getPastTimestamp(minutesAgo),
    fetchedAt: getPastTimestamp(0),
    ...fields,
  };
}

export const getTitles = (items) => items.map(({ title }) => title);
