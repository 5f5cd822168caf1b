import { z } from 'zod/v3';
import { isHttpUrl } from '../utils/url';

export const httpUrlSchema = z.string().trim().refine(isHttpUrl, 'Expected an http(s) URL');

/** Accepts ISO 8601 with any offset and outputs UTC, so that timestamps compare as strings. */
export const timestampSchema = z
  .string()
  .transform((text) => text.trim().toUpperCase().replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true }))
  .refine((text) => !Number.isNaN(new Date(text).getTime()), 'Expected a representable time')
  .transform((text) => new Date(text).toISOString());

export const countSchema = z.number().int().nonnegative();

const MAX_SOURCE_ID_LENGTH = 100;

/** Source ids are used as object keys, so names that Object.prototype defines are excluded. */
export function isSourceId(id: string): boolean {
  return id.length > 0 && id.length <= MAX_SOURCE_ID_LENGTH && !(id in Object.prototype);
}

export const sourceIdSchema = z
  .string()
  .refine(
    isSourceId,
    `Expected an id of 1 to ${MAX_SOURCE_ID_LENGTH} characters that is not a property of Object.prototype`,
  );

/** Parses an array and drops only the elements that fail `elementSchema`. */
export function createLenientArraySchema<Schema extends z.ZodTypeAny>(elementSchema: Schema) {
  return z
    .array(elementSchema.nullable().catch(null))
    .transform((elements): z.output<Schema>[] => elements.filter((element) => element !== null))
    .catch([]);
}
