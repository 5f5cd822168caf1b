import { z } from 'zod/v3';
import { httpUrlSchema } from '../types/common';

const httpsUrlSchema = httpUrlSchema.refine((url) => url.startsWith('https://'), 'Expected an https URL');

/** docs/release.md describes each variable. */
const buildEnvironmentSchema = z.object({
  APP_VARIANT: z.enum(['development', 'preview', 'production']).default('development'),
  APP_IDENTIFIER: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'Expected a reverse domain name')
    .optional(),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  APPLE_TEAM_ID: z.string().optional(),
  CATALOG_URL: httpsUrlSchema.optional(),
  FEEDBACK_EMAIL: z.string().email().optional(),
  APP_STORE_URL: httpsUrlSchema.optional(),
  APP_STORE_DEVELOPER_URL: httpsUrlSchema.optional(),
  PLAY_STORE_URL: httpsUrlSchema.optional(),
  PLAY_STORE_DEVELOPER_URL: httpsUrlSchema.optional(),
});
export type BuildEnvironment = z.output<typeof buildEnvironmentSchema>;

const REQUIRED_IN_PRODUCTION = [
  'APP_IDENTIFIER',
  'FEEDBACK_EMAIL',
  'APP_STORE_URL',
  'APP_STORE_DEVELOPER_URL',
  'PLAY_STORE_URL',
  'PLAY_STORE_DEVELOPER_URL',
] as const;

/** Throws an error that names each invalid variable, or each one that a production build lacks. Blank means unset. */
export function readBuildEnvironment(variables: Record<string, string | undefined>): BuildEnvironment {
  const trimmedEntries = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = buildEnvironmentSchema.safeParse(Object.fromEntries(trimmedEntries));
  if (!data) {
    throw new Error(
      `Invalid build settings: ${error.issues.map(({ path, message }) => `${path[0]} (${message})`).join(', ')}`,
    );
  }
  const missingNames = REQUIRED_IN_PRODUCTION.filter((name) => data[name] === undefined);
  if (data.APP_VARIANT === 'production' && missingNames.length > 0) {
    throw new Error(
      `A production build requires these build settings: ${missingNames.join(', ')}. See docs/release.md.`,
    );
  }
  return data;
}
