import { z } from 'zod/v3';
import { MAX_MUTED_WORD_LENGTH } from '../config/limits';
import { countSchema, createLenientArraySchema, sourceIdSchema, timestampSchema } from './common';
import { CATEGORIES, customSourceSchema } from './source';
import { isHeadline } from './storageGuards';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const SORT_MODES = ['custom', 'az', 'mostRead'] as const;
export type SortMode = (typeof SORT_MODES)[number];

export const TEXT_SCALES = [0.9, 1, 1.15, 1.3] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

/** The settings that a restore can replace. Consents and ad counters belong to the installation. */
export const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).default('system'),
  textScale: z.custom<TextScale>((value) => TEXT_SCALES.some((scale) => scale === value)).default(1),
  sortMode: z.enum(SORT_MODES).default('custom'),
  desktopMode: z.boolean().default(false),
  photosOnWifiOnly: z.boolean().default(false),
});

const DEFAULT_PREFERENCES = preferencesSchema.parse({});
const flagSchema = z.boolean().catch(false);
const consentSchema = z.object({ analytics: flagSchema, diagnostics: flagSchema, personalizedAds: flagSchema });
export type Consent = z.output<typeof consentSchema>;

const settingsSchema = z.object({
  theme: preferencesSchema.shape.theme.catch(DEFAULT_PREFERENCES.theme),
  textScale: preferencesSchema.shape.textScale.catch(DEFAULT_PREFERENCES.textScale),
  sortMode: preferencesSchema.shape.sortMode.catch(DEFAULT_PREFERENCES.sortMode),
  desktopMode: flagSchema,
  photosOnWifiOnly: flagSchema,
  consent: consentSchema.catch(consentSchema.parse({})),
  lastInterstitialAt: timestampSchema.nullable().catch(null),
  articlesOpenedSinceAd: countSchema.catch(0),
});
export type Settings = z.output<typeof settingsSchema>;

/** Drops only the invalid elements. */
export const storedHeadlinesSchema = z
  .custom<unknown[]>(Array.isArray)
  .transform((values) => values.filter(isHeadline))
  .catch([]);

export const mutedWordSchema = z.string().trim().min(1).max(MAX_MUTED_WORD_LENGTH);

/** Every field and list element has its own fallback, so one invalid value resets nothing else. */
export const userDataSchema = z.object({
  /** In favorite order. An id can precede its source, which a later catalog brings. */
  favoriteIds: createLenientArraySchema(sourceIdSchema),
  customSources: createLenientArraySchema(customSourceSchema),
  readCounts: z.record(countSchema.catch(0)).catch({}),
  settings: settingsSchema.catch(settingsSchema.parse({})),
  /** Most recently saved first. */
  bookmarks: storedHeadlinesSchema,
  mutedWords: createLenientArraySchema(mutedWordSchema),
  hiddenSourceIds: createLenientArraySchema(sourceIdSchema),
  isFavoritesHintDismissed: flagSchema,
});
export type UserData = z.output<typeof userDataSchema>;

/** Times are epoch milliseconds. */
export const readingEntrySchema = z.object({
  openedAt: z.number(),
  sourceId: z.string(),
  sourceName: z.string(),
  category: z.enum(CATEGORIES).nullable(),
});
export type ReadingEntry = z.output<typeof readingEntrySchema>;

export const diagnosticEntrySchema = z.object({ loggedAt: z.number(), subject: z.string(), message: z.string() });
export type DiagnosticEntry = z.output<typeof diagnosticEntrySchema>;
