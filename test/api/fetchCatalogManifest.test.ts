import * as fc from 'fast-check';
import bundledManifest from '../../catalog/manifest.json';
import { parseCatalogManifest } from '../../src/api/fetchCatalogManifest';
import { createSource } from '../fakes/feeds';
import { createManifest, MALFORMED_MANIFEST, SAME_MANIFEST } from '../fakes/manifests';
import { createMutationArbitrary } from '../support/mutations';

const parseObject = (manifest) => parseCatalogManifest(JSON.stringify(manifest));

test('accepts the bundled manifest', () => {
  expect(parseObject(bundledManifest).sources).toHaveLength(165);
});

test('ignores unknown fields', () => {
  expect(parseObject({ ...createManifest(2, [createSource('alfa', { city: 'İzmir' })]), note: 'x' }).version).toBe(2);
});

test.each([
  ['no sources', createManifest(2, []), 'sources'],
  ['duplicate ids', createManifest(2, [createSource('alfa'), createSource('alfa')]), 'unique'],
  ['a non-http URL', MALFORMED_MANIFEST, 'sources.0.rssUrl'],
  [
    "an id in the custom sources' namespace",
    createManifest(2, [createSource('alfa', { id: 'custom:1' })]),
    'sources.0.id',
  ],
])('rejects a manifest with %s and names the cause', (_name, manifest, expectedCause) => {
  expect(() => parseObject(manifest)).toThrow(expectedCause);
});

test('returns sources or throws its own error for any mutation of a manifest', () => {
  const property = fc.property(createMutationArbitrary(JSON.stringify(SAME_MANIFEST)), (text) => {
    try {
      return parseCatalogManifest(text).sources.length > 0;
    } catch (error) {
      return error.message.startsWith('Invalid catalog manifest');
    }
  });

  fc.assert(property);
});
