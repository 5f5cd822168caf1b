import type { Backup } from '../types/backup';
import type { CustomSource, Source } from '../types/source';
import type { UserData } from '../types/userData';
import { uniqueBy } from '../utils/collections';
import { foldText } from '../utils/turkishText';
import { getUrlKey } from '../utils/url';
import { getMutedWordKey } from './mutedWords';

function getFavoriteIds({ favorites }: Backup): string[] {
  return [...favorites].sort((first, second) => first.order - second.order).map(({ sourceId }) => sourceId);
}

/** Two sources with the same key are one newspaper. */
function getSourceKey({ name, homepageUrl, rssUrl }: CustomSource): string {
  return rssUrl === null ? `${foldText(name)} ${getUrlKey(homepageUrl)}` : getUrlKey(rssUrl);
}

/** Consents and ad counters are not in `backup.settings`, so they keep their current values. */
export function replaceWithBackup(current: UserData, backup: Backup): UserData {
  return {
    ...current,
    favoriteIds: [...new Set(getFavoriteIds(backup))],
    customSources: uniqueBy(backup.customSources, ({ id }) => id),
    readCounts: backup.readCounts,
    settings: { ...current.settings, ...backup.settings },
    bookmarks: uniqueBy(backup.bookmarks, ({ link }) => link),
    mutedWords: uniqueBy(backup.mutedWords, getMutedWordKey),
    hiddenSourceIds: [...new Set(backup.hiddenSourceIds)],
  };
}

/** Maps the backup's custom sources to existing sources where possible, and returns the rest as new. */
function matchCustomSources(existingSources: readonly CustomSource[], backupSources: readonly CustomSource[]) {
  const idByKey = new Map(existingSources.map((source) => [getSourceKey(source), source.id]));
  const localIdByBackupId = new Map(existingSources.map(({ id }) => [id, id]));
  const newSources: CustomSource[] = [];
  for (const source of backupSources) {
    if (localIdByBackupId.has(source.id)) continue;
    const sourceKey = getSourceKey(source);
    if (!idByKey.has(sourceKey)) {
      idByKey.set(sourceKey, source.id);
      newSources.push(source);
    }
    localIdByBackupId.set(source.id, idByKey.get(sourceKey) ?? source.id);
  }
  return { newSources, getLocalId: (backupId: string) => localIdByBackupId.get(backupId) ?? backupId };
}

/** Current data comes first and current settings stay. Merging the same backup twice changes nothing more. */
export function mergeWithBackup(current: UserData, backup: Backup, catalogSources: readonly Source[]): UserData {
  const listedCatalogSources = catalogSources.filter((source) => !source.removedFromCatalog);
  const existingSources = [...listedCatalogSources, ...current.customSources];
  const { newSources, getLocalId } = matchCustomSources(existingSources, backup.customSources);

  const readCounts = { ...current.readCounts };
  for (const [backupId, readCount] of Object.entries(backup.readCounts)) {
    readCounts[getLocalId(backupId)] = Math.max(readCounts[getLocalId(backupId)] ?? 0, readCount);
  }
  const bookmarks = backup.bookmarks.map((bookmark) => ({ ...bookmark, sourceId: getLocalId(bookmark.sourceId) }));

  return {
    ...current,
    favoriteIds: [...new Set([...current.favoriteIds, ...getFavoriteIds(backup).map(getLocalId)])],
    customSources: [...current.customSources, ...newSources],
    readCounts,
    bookmarks: uniqueBy([...current.bookmarks, ...bookmarks], ({ link }) => link),
    mutedWords: uniqueBy([...current.mutedWords, ...backup.mutedWords], getMutedWordKey),
    hiddenSourceIds: [...new Set([...current.hiddenSourceIds, ...backup.hiddenSourceIds.map(getLocalId)])],
  };
}
