import type { Catalog, CatalogManifest } from '../types/source';

/** Returns `catalog` itself unless the manifest's version is higher. User data is not an input, so it cannot change. */
export function applyCatalogManifest(catalog: Catalog, manifest: CatalogManifest): Catalog {
  if (manifest.version <= catalog.version) return catalog;
  const manifestIds = new Set(manifest.sources.map(({ id }) => id));
  const missingSources = catalog.sources.filter(({ id }) => !manifestIds.has(id));
  return {
    version: manifest.version,
    sources: [
      ...manifest.sources.map((source) => ({ ...source, removedFromCatalog: false })),
      ...missingSources.map((source) => ({ ...source, removedFromCatalog: true })),
    ],
  };
}
