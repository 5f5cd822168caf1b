import type { Category, CustomSource, Source } from '../types/source';
import type { SortMode } from '../types/userData';
import { compareStrings } from '../utils/collections';
import { foldText, getSearchTerms, getTurkishSortKey } from '../utils/turkishText';

export interface SourceQuery {
  text: string;
  category: Category | null;
}

export function toSource(customSource: CustomSource): Source {
  return { ...customSource, logoUrl: null, removedFromCatalog: false };
}

/** A source that left the catalog stays listed only while it is a favorite. */
export function getListedSources(sources: readonly Source[], favoriteIds: readonly string[]): Source[] {
  return sources.filter((source) => !source.removedFromCatalog || favoriteIds.includes(source.id));
}

/** `favorites` is in favorite order, and `others` keeps the order of `sources`. */
export function partitionFavorites(sources: readonly Source[], favoriteIds: readonly string[]) {
  const orderById = new Map(favoriteIds.map((id, order) => [id, order]));
  const getOrder = ({ id }: Source) => orderById.get(id) ?? 0;
  return {
    favorites: sources
      .filter(({ id }) => orderById.has(id))
      .sort((first, second) => getOrder(first) - getOrder(second)),
    others: sources.filter(({ id }) => !orderById.has(id)),
  };
}

export function sortByReadCount(sources: readonly Source[], readCounts: Record<string, number>): Source[] {
  return [...sources].sort((first, second) => (readCounts[second.id] ?? 0) - (readCounts[first.id] ?? 0));
}

function sortByName(sources: readonly Source[]): Source[] {
  return sources
    .map((source) => ({ source, sortKey: getTurkishSortKey(source.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ source }) => source);
}

export function sortSources(sources: Source[], sortMode: SortMode, readCounts: Record<string, number>): Source[] {
  if (sortMode === 'az') return sortByName(sources);
  return sortMode === 'mostRead' ? sortByReadCount(sources, readCounts) : sources;
}

/** Spaces and punctuation in a name are ignored, so "yenisafak" and "cnbce" match. */
export function filterSources(sources: readonly Source[], { text, category }: SourceQuery): Source[] {
  const removeSeparators = (foldedText: string) => foldedText.replace(/[\s.'-]/g, '');
  const terms = getSearchTerms(text).map(removeSeparators);
  return sources.filter((source) => {
    if (category !== null && source.category !== category) return false;
    return terms.every((term) => removeSeparators(foldText(source.name)).includes(term));
  });
}

/** Puts `reorderedIds` into the positions that those ids occupy, so favorites hidden by a filter keep theirs. */
export function reorderFavorites(favoriteIds: readonly string[], reorderedIds: readonly string[]): string[] {
  const remainingIds = reorderedIds.filter((id) => favoriteIds.includes(id));
  const movedIds = new Set(remainingIds);
  return favoriteIds.map((id) => (movedIds.has(id) ? (remainingIds.shift() ?? id) : id));
}
