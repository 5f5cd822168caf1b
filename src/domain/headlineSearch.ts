import type { FeedItem } from '../types/feed';
import { uniqueBy } from '../utils/collections';
import { foldText } from '../utils/turkishText';
import { compareNewestFirst } from './feedItems';

export type SearchIndex = { item: FeedItem; foldedTitle: string }[];

export interface TitleSegment {
  text: string;
  isMatch: boolean;
}

export function buildSearchIndex(items: readonly FeedItem[]): SearchIndex {
  return uniqueBy(items, ({ link }) => link)
    .sort(compareNewestFirst)
    .map((item) => ({ item, foldedTitle: foldText(item.title) }));
}

/** Returns the items whose titles contain every folded term, newest first. */
export function searchHeadlines(index: SearchIndex, terms: readonly string[]): FeedItem[] {
  if (terms.length === 0) return [];
  return index.filter(({ foldedTitle }) => terms.every((term) => foldedTitle.includes(term))).map(({ item }) => item);
}

/** Splits `title` into runs that alternate between matched and unmatched text. */
export function splitTitleByMatches(title: string, terms: readonly string[]): TitleSegment[] {
  const foldedTitle = foldText(title);
  const isMatchByIndex = new Array<boolean>(title.length).fill(false);
  for (const term of terms) {
    for (let index = foldedTitle.indexOf(term); index !== -1; index = foldedTitle.indexOf(term, index + 1)) {
      isMatchByIndex.fill(true, index, index + term.length);
    }
  }

  const segments: TitleSegment[] = [];
  isMatchByIndex.forEach((isMatch, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += title.charAt(index);
    else segments.push({ text: title.charAt(index), isMatch });
  });
  return segments;
}
