import type { FetchFunction } from '../types/http';
import { type CatalogManifest, catalogManifestSchema } from '../types/source';
import { parseJson } from '../utils/json';
import { readBodyText, sendRequest } from './sendRequest';

/** Throws an error that names the first invalid field. */
export function parseCatalogManifest(text: string): CatalogManifest {
  const json = parseJson(text);
  if (json === undefined) throw new Error('Invalid catalog manifest: the text is not JSON');
  const { data, error } = catalogManifestSchema.safeParse(json);
  if (data) return data;
  const issue = error.issues[0];
  throw new Error(`Invalid catalog manifest at "${issue?.path.join('.')}": ${issue?.message}`);
}

export async function fetchCatalogManifest(fetch: FetchFunction, manifestUrl: string): Promise<CatalogManifest> {
  return parseCatalogManifest(await sendRequest(fetch, manifestUrl, { Accept: 'application/json' }, readBodyText));
}
