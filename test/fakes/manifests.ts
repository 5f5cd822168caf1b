import { createSource } from './feeds';

export const CATALOG_URL = 'https://katalog.example/manifest.json';

export function createManifest(version, sources) {
  return { version, updatedAt: '2027-01-10T00:00:00.000Z', sources };
}

export const SAME_MANIFEST = createManifest(1, [
  createSource('alfa', { name: 'Alfa' }),
  createSource('beta', { name: 'Beta' }),
  createSource('gama', { name: 'Gama Spor', category: 'spor' }),
  createSource('delta', { name: 'Delta', rssUrl: null }),
]);

export const HIGHER_MANIFEST = createManifest(2, [
  ...SAME_MANIFEST.sources,
  createSource('yeni', { name: 'Yeni Gazete' }),
]);

export const MALFORMED_MANIFEST = createManifest(3, [createSource('alfa', { rssUrl: 'ftp://alfa.example/rss' })]);
