import { type FeedFilter, rankSources } from '../domain/feedOrder';
import type { SourceHealth } from '../types/feed';
import type { NetworkStatus } from '../types/services';
import { type FeedSource, hasFeed, type Source } from '../types/source';
import type { Settings } from '../types/userData';
import type { AppState } from './appState';

export function getFeedFilter(state: AppState): FeedFilter {
  const { favoriteIds, hiddenSourceIds, mutedWords } = state.userData.getState();
  return { sources: state.sourceIndex.getState().sources, favoriteIds, hiddenSourceIds, mutedWords };
}

export function getSource(state: AppState, sourceId: string): Source | undefined {
  return state.sourceIndex.getState().sourceById.get(sourceId);
}

/** Returns the sources to fetch for the feed, in display priority. */
export function getRankedFeedSources(state: AppState): FeedSource[] {
  return rankSources(getFeedFilter(state), state.userData.getState().readCounts).filter(hasFeed);
}

/** Health recorded for an earlier feed URL does not apply. */
export function selectSourceHealth(
  { healthBySourceId }: { healthBySourceId: Record<string, SourceHealth> },
  source: Source,
): SourceHealth | undefined {
  const health = healthBySourceId[source.id];
  return health?.rssUrl === source.rssUrl ? health : undefined;
}

export function canLoadPhotos(
  settings: Pick<Settings, 'photosOnWifiOnly'>,
  network: Pick<NetworkStatus, 'isCellular'>,
) {
  return !(settings.photosOnWifiOnly && network.isCellular);
}
