import { z } from 'zod/v3';
import { MAX_SOURCE_NAME_LENGTH } from '../config/limits';
import { foldText, normalizeSpacing } from '../utils/turkishText';
import { countSchema, httpUrlSchema, sourceIdSchema } from './common';

export const CATEGORIES = ['gundem', 'spor', 'ekonomi', 'teknoloji'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Catalog ids cannot start with this prefix, so a custom id never collides with one. */
export const CUSTOM_ID_PREFIX = 'custom:';

export function isCustomSourceId(id: string): boolean {
  return id.startsWith(CUSTOM_ID_PREFIX);
}

const sourceFieldsSchema = z.object({
  name: z.string().transform(normalizeSpacing).pipe(z.string().min(1).max(MAX_SOURCE_NAME_LENGTH)),
  homepageUrl: httpUrlSchema,
  rssUrl: httpUrlSchema.nullable().default(null),
  category: z.string().trim().transform(foldText).pipe(z.enum(CATEGORIES)),
});

/** The fields that a reader enters. */
export type SourceFields = z.output<typeof sourceFieldsSchema>;

export const customSourceSchema = sourceFieldsSchema.extend({ id: sourceIdSchema.refine(isCustomSourceId) });
export type CustomSource = z.output<typeof customSourceSchema>;

const manifestSourceSchema = sourceFieldsSchema.extend({
  id: sourceIdSchema.refine((id) => !isCustomSourceId(id), `Expected an id without the prefix "${CUSTOM_ID_PREFIX}"`),
  logoUrl: httpUrlSchema.nullable().default(null),
  /** Replaces the zone that the feed declares. */
  utcOffsetMinutes: z.number().int().min(-720).max(840).optional(),
});

export const catalogManifestSchema = z.object({
  version: countSchema,
  updatedAt: z.string(),
  sources: z
    .array(manifestSourceSchema)
    .min(1)
    .refine((sources) => new Set(sources.map(({ id }) => id)).size === sources.length, 'Expected unique source ids'),
});
export type CatalogManifest = z.output<typeof catalogManifestSchema>;

/** A catalog or custom source. Favorites, read counts and validators are stored separately, by source id. */
export type Source = z.output<typeof manifestSourceSchema> & { removedFromCatalog: boolean };

export type FeedSource = Source & { rssUrl: string };

export function hasFeed(source: Source): source is FeedSource {
  return source.rssUrl !== null;
}

export interface Catalog {
  version: number;
  sources: Source[];
}
