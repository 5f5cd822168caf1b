import { reorderFavorites } from '../../domain/sourceList';
import { CUSTOM_ID_PREFIX, type SourceFields } from '../../types/source';
import { omitKey, toggleValue } from '../../utils/collections';
import { hashToId } from '../../utils/hash';
import type { AppState } from '../appState';

export function createSourceActions({ userData }: AppState, refreshSourceIfStale: (sourceId: string) => Promise<void>) {
  function toggleFavorite(sourceId: string): void {
    void userData.update(({ favoriteIds }) => ({ favoriteIds: toggleValue(favoriteIds, sourceId) }));
  }

  /** `visibleIds` is the new order of the favorites that the list shows. */
  function setFavoriteOrder(visibleIds: readonly string[]): void {
    void userData.update(({ favoriteIds }) => ({ favoriteIds: reorderFavorites(favoriteIds, visibleIds) }));
  }

  function toggleSourceHidden(sourceId: string): void {
    void userData.update(({ hiddenSourceIds }) => ({ hiddenSourceIds: toggleValue(hiddenSourceIds, sourceId) }));
  }

  function addCustomSource(fields: SourceFields): void {
    const id = CUSTOM_ID_PREFIX + hashToId(`${fields.homepageUrl} ${Date.now()} ${Math.random()}`);
    void userData.update(({ customSources }) => ({ customSources: [...customSources, { id, ...fields }] }));
    void refreshSourceIfStale(id);
  }

  function editCustomSource(id: string, fields: SourceFields): void {
    void userData.update(({ customSources }) => ({
      customSources: customSources.map((source) => (source.id === id ? { id, ...fields } : source)),
    }));
    void refreshSourceIfStale(id);
  }

  function deleteCustomSource(sourceId: string): void {
    void userData.update(({ customSources, favoriteIds, hiddenSourceIds, readCounts }) => ({
      customSources: customSources.filter(({ id }) => id !== sourceId),
      favoriteIds: favoriteIds.filter((id) => id !== sourceId),
      hiddenSourceIds: hiddenSourceIds.filter((id) => id !== sourceId),
      readCounts: omitKey(readCounts, sourceId),
    }));
  }

  function dismissFavoritesHint(): void {
    void userData.update(() => ({ isFavoritesHintDismissed: true }));
  }

  return {
    toggleFavorite,
    setFavoriteOrder,
    toggleSourceHidden,
    addCustomSource,
    editCustomSource,
    deleteCustomSource,
    dismissFavoritesHint,
  };
}
