import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getSourceItems } from '../domain/feedItems';
import { buildStories, rankTopStories } from '../domain/stories/buildStories';
import type { FeedItem, FeedSnapshot, Story } from '../types/feed';
import { hashToId } from '../utils/hash';
import { useAppState, useUserData } from './useAppContext';
import { useDeferredStore } from './useDeferredStore';
import { useFeedFilter, useListedSources } from './useSources';

const NO_ITEMS: FeedItem[] = [];

const selectSnapshot = (snapshot: FeedSnapshot) => snapshot;

export function useFeedSnapshot(): FeedSnapshot {
  return useDeferredStore(useAppState().feedSnapshot, selectSnapshot);
}

/** Read state follows the link, so a story read in one section feed is dimmed in the others too. */
export function useIsRead({ link }: FeedItem): boolean {
  const linkHash = useMemo(() => hashToId(link), [link]);
  return useStore(useAppState().readState, ({ linkHashes }) => linkHashes.includes(linkHash));
}

export function useIsOpen({ id }: FeedItem): boolean {
  return useStore(useAppState().reader, ({ article }) => article?.headline?.id === id);
}

export function useIsBookmarked({ link }: FeedItem): boolean {
  return useUserData(({ bookmarks }) => bookmarks.some((bookmark) => bookmark.link === link));
}

export function useSourceItems(sourceId: string): FeedItem[] {
  return useStore(useAppState().feedSnapshot, ({ itemsBySourceId }) => itemsBySourceId[sourceId] ?? NO_ITEMS);
}

/** Every stored item of the listed sources. */
export function useStoredItems(): FeedItem[] {
  const { itemsBySourceId } = useFeedSnapshot();
  const sources = useListedSources();
  return useMemo(() => getSourceItems(itemsBySourceId, sources), [itemsBySourceId, sources]);
}

/** The ranking uses the time of the last data change, so that rows do not move as the clock ticks. */
export function useTopStories(): Story[] {
  const { clock } = useAppState();
  const snapshot = useFeedSnapshot();
  const filter = useFeedFilter();
  return useMemo(
    () => rankTopStories(buildStories(snapshot, filter).stories, clock.getState().now),
    [snapshot, filter, clock],
  );
}
