import { MAX_BACKUP_BYTES } from '../config/limits';
import { type Backup, BACKUP_FORMAT_VERSION, type BackupError, backupSchema } from '../types/backup';
import type { PickedFile } from '../types/services';
import type { UserData } from '../types/userData';
import { formatIsoDate } from '../utils/dateFormat';
import { decodeText, isRecord } from '../utils/json';
import { toSource } from './sourceList';

/** `invalidField` is the path of the first value that the format does not allow. */
export type BackupReadResult = { backup: Backup } | { error: BackupError; invalidField?: string };

export function getBackupFileName(now: number): string {
  return `yaziyor-yedek-${formatIsoDate(now)}.json`;
}

export function serializeBackup(userData: UserData, now: number): string {
  const { favoriteIds, readCounts, settings, bookmarks, mutedWords, hiddenSourceIds } = userData;
  const customSources = userData.customSources.map((source) => ({
    ...toSource(source),
    origin: 'custom',
    isFavorite: favoriteIds.includes(source.id),
    favoriteOrder: favoriteIds.includes(source.id) ? favoriteIds.indexOf(source.id) : null,
    readCount: readCounts[source.id] ?? 0,
    lastFetchedAt: null,
    etag: null,
  }));
  const backup = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: new Date(now).toISOString(),
    customSources,
    favorites: favoriteIds.map((sourceId, order) => ({ sourceId, order })),
    readCounts,
    settings,
    bookmarks,
    mutedWords,
    hiddenSourceIds,
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

export function parseBackup(bytes: Uint8Array): BackupReadResult {
  let json: unknown;
  try {
    json = JSON.parse(decodeText(bytes));
  } catch {
    return { error: 'damaged' };
  }
  if (!isRecord(json) || !('formatVersion' in json)) return { error: 'otherApp' };
  if (json.formatVersion !== BACKUP_FORMAT_VERSION) return { error: 'unknownVersion' };
  if (!('favorites' in json) && !('customSources' in json)) return { error: 'otherApp' };
  const { data, error } = backupSchema.safeParse(json);
  return data ? { backup: data } : { error: 'damaged', invalidField: error.issues[0]?.path.join('.') };
}

/** A file above MAX_BACKUP_BYTES is refused without being read. */
export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  return file.byteCount > MAX_BACKUP_BYTES ? { error: 'tooLarge' } : parseBackup(await file.readBytes());
}
