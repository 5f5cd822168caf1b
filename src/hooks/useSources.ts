import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { FeedFilter } from '../domain/feedOrder';
import {
  filterSources,
  getListedSources,
  partitionFavorites,
  sortSources,
  type SourceQuery,
} from '../domain/sourceList';
import { selectSourceHealth } from '../store/selectors';
import type { Source } from '../types/source';
import type { UserData } from '../types/userData';
import { useAppState, useSetting, useUserData } from './useAppContext';
import { useDeferredStore } from './useDeferredStore';

const NO_READ_COUNTS = {};

const selectFavoriteIds = ({ favoriteIds }: UserData) => favoriteIds;
const selectHiddenSourceIds = ({ hiddenSourceIds }: UserData) => hiddenSourceIds;
const selectMutedWords = ({ mutedWords }: UserData) => mutedWords;

function useFavoriteIds(): string[] {
  return useDeferredStore(useAppState().userData, selectFavoriteIds);
}

function useAllSources(): Source[] {
  return useStore(useAppState().sourceIndex, ({ sources }) => sources);
}

export function useSource(sourceId: string | undefined): Source | undefined {
  return useStore(useAppState().sourceIndex, ({ sourceById }) => sourceById.get(sourceId ?? ''));
}

export function useSourceHealth(source: Source) {
  return useStore(useAppState().refreshLog, (refreshLog) => selectSourceHealth(refreshLog, source));
}

export function useIsSourceHidden(sourceId: string): boolean {
  return useUserData(({ hiddenSourceIds }) => hiddenSourceIds.includes(sourceId));
}

export function useListedSources(): Source[] {
  const sources = useAllSources();
  const favoriteIds = useFavoriteIds();
  return useMemo(() => getListedSources(sources, favoriteIds), [sources, favoriteIds]);
}

export function useFeedFilter(): FeedFilter {
  const sources = useAllSources();
  const favoriteIds = useFavoriteIds();
  const { userData } = useAppState();
  const hiddenSourceIds = useDeferredStore(userData, selectHiddenSourceIds);
  const mutedWords = useDeferredStore(userData, selectMutedWords);
  return useMemo(
    () => ({ sources, favoriteIds, hiddenSourceIds, mutedWords }),
    [sources, favoriteIds, hiddenSourceIds, mutedWords],
  );
}

/** The Newspapers tab's rows. Favorites form their own group only in the custom order. */
export function useSourceList({ text, category }: SourceQuery) {
  const sources = useAllSources();
  const sortMode = useSetting('sortMode');
  const favoriteIds = useFavoriteIds();
  const readCounts = useUserData((userData) => (sortMode === 'mostRead' ? userData.readCounts : NO_READ_COUNTS));
  const sortedSources = useMemo(() => sortSources(sources, sortMode, readCounts), [sources, sortMode, readCounts]);

  return useMemo(() => {
    const listedSources = getListedSources(sortedSources, favoriteIds);
    const matchingSources = filterSources(listedSources, { text, category });
    return {
      ...partitionFavorites(matchingSources, sortMode === 'custom' ? favoriteIds : []),
      sourceCount: listedSources.length,
      favoriteCount: listedSources.filter(({ id }) => favoriteIds.includes(id)).length,
    };
  }, [sortedSources, favoriteIds, sortMode, text, category]);
}
