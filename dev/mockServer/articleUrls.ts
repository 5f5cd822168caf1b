import { hashToInteger } from '../../src/utils/hash';
import { foldText } from '../../src/utils/turkishText';
import type { MockArticle, MockSource } from './timeline';

function toSlug(title: string): string {
  return foldText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

export function getArticleUrl(source: MockSource, article: MockArticle): string {
  return new URL(`/haber/${source.id}/${toSlug(article.title)}`, source.homepageUrl).href;
}

/** `size` is "WIDTHxHEIGHT". The last part selects one of the picture's crops. */
export function getPhotoUrl(source: MockSource, article: MockArticle, size = '960x540'): string {
  return new URL(`/foto/${size}/${article.imageName}-${hashToInteger(article.title) % 4}.jpg`, source.homepageUrl).href;
}
