import { z } from 'zod/v3';
import { MAX_TITLE_LENGTH } from '../config/limits';
import { countSchema, httpUrlSchema, sourceIdSchema, timestampSchema } from './common';
import { customSourceSchema } from './source';
import { mutedWordSchema, preferencesSchema } from './userData';

export const BACKUP_FORMAT_VERSION = 1;

const bookmarkSchema = z.object({
  id: z.string().min(1),
  sourceId: sourceIdSchema,
  sourceName: z.string(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  link: httpUrlSchema,
  imageUrl: httpUrlSchema.nullable().default(null),
  publishedAt: timestampSchema,
  fetchedAt: timestampSchema,
});

/** The fields that a restore reads. docs/backup-format.md describes the whole file. */
export const backupSchema = z.object({
  exportedAt: timestampSchema.nullable().catch(null),
  customSources: z.array(customSourceSchema),
  favorites: z.array(z.object({ sourceId: sourceIdSchema, order: countSchema })),
  readCounts: z.record(sourceIdSchema, countSchema),
  settings: preferencesSchema,
  bookmarks: z.array(bookmarkSchema).default([]),
  mutedWords: z.array(mutedWordSchema).default([]),
  hiddenSourceIds: z.array(sourceIdSchema).default([]),
});
export type Backup = z.output<typeof backupSchema>;

export type BackupError = 'tooLarge' | 'damaged' | 'otherApp' | 'unknownVersion';
export type RestoreMode = 'merge' | 'replace';
