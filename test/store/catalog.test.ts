import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../../src/config/limits';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createSource } from '../fakes/feeds';
import { CATALOG_URL, createManifest, HIGHER_MANIFEST, MALFORMED_MANIFEST, SAME_MANIFEST } from '../fakes/manifests';
import { advanceTime, installFakeClock, shiftClock } from '../support/fakeClock';
import { getFeedTitles, getSourceNames, getUserData, launchStores } from '../support/launchStores';

installFakeClock();

const BUNDLED_NAMES = ['Alfa', 'Beta', 'Gama Spor', 'Delta'];
const WITHOUT_ALFA = createManifest(2, SAME_MANIFEST.sources.slice(1));
const countManifestRequests = (device) =>
  device.internet.getRequestedUrls().filter((url) => url === CATALOG_URL).length;

function launchNextDay(device, manifest) {
  shiftClock(DAY_MS + 1);
  device.internet.setRoute(CATALOG_URL, { body: JSON.stringify(manifest) });
  return launchStores(device);
}

test("a higher version brings its new source's headlines", async () => {
  const device = createFakeDevice();
  device.internet.setFeed('yeni', [{ title: 'İlk sayı' }]);

  expect(getFeedTitles(await launchNextDay(device, HIGHER_MANIFEST))).toContain('İlk sayı');
});

test.each([
  ['the same version', { ...HIGHER_MANIFEST, version: 1 }],
  ['a malformed manifest', MALFORMED_MANIFEST],
])('%s changes nothing', async (_name, manifest) => {
  expect(getSourceNames(await launchNextDay(createFakeDevice(), manifest))).toEqual(BUNDLED_NAMES);
});

test('a removed source leaves the feed', async () => {
  expect(getFeedTitles(await launchNextDay(createFakeDevice(), WITHOUT_ALFA))).not.toContain('Alfa 1');
});

test('a removed favorite stays in the feed', async () => {
  const device = createFakeDevice();
  device.seedUserData({ favoriteIds: ['alfa'] });

  expect(getFeedTitles(await launchNextDay(device, WITHOUT_ALFA))).toContain('Alfa 1');
});

test('a source that returns to the manifest is restored', async () => {
  const device = createFakeDevice();
  await launchNextDay(device, WITHOUT_ALFA);

  expect(getFeedTitles(await launchNextDay(device, { ...SAME_MANIFEST, version: 3 }))).toContain('Alfa 1');
});

test('a favorite that precedes its source leads the feed once the catalog brings it', async () => {
  const device = createFakeDevice();
  device.seedUserData({ favoriteIds: ['yeni'] });
  device.internet.setFeed('yeni', [{ title: 'İlk sayı', minutesAgo: 600 }]);
  await launchStores(device);

  expect(getFeedTitles(await launchNextDay(device, HIGHER_MANIFEST))[0]).toBe('İlk sayı');
});

test('the manifest is requested once a day', async () => {
  const device = createFakeDevice();
  await launchStores(device);
  shiftClock(23 * HOUR_MS);

  await launchStores(device);

  expect(countManifestRequests(device)).toBe(1);
});

test("an offline launch sends nothing and keeps the day's request", async () => {
  const device = createFakeDevice();
  device.setNetwork({ isOnline: false });
  await launchStores(device);
  expect(device.internet.requests).toEqual([]);

  device.setNetwork({ isOnline: true });
  await advanceTime();

  expect(countManifestRequests(device)).toBe(1);
});

test('an app update applies its newer bundled catalog', async () => {
  const device = createFakeDevice();
  await launchStores(device);
  device.services.bundledManifest = HIGHER_MANIFEST;

  expect(getSourceNames(await launchStores(device))).toContain('Yeni Gazete');
});

test('no sequence of updates changes favorites, their order, read counts or custom sources', async () => {
  const setup = {
    favoriteIds: ['gama', 'custom:1', 'alfa'],
    readCounts: { alfa: 3, beta: 1 },
    customSources: [
      { id: 'custom:1', name: 'Yerel', homepageUrl: 'https://yerel.example/', rssUrl: null, category: 'spor' },
    ],
  };
  const sources = fc
    .shuffledSubarray(['alfa', 'beta', 'gama', 'yeni', 'custom:1'])
    .map((ids) => ids.map((id) => createSource('x', { id })));
  const manifests = fc.array(fc.tuple(fc.nat(6), sources), { minLength: 1, maxLength: 5 });

  const property = fc.asyncProperty(manifests, async (updates) => {
    const device = createFakeDevice();
    device.seedUserData(setup);
    for (const [version, manifestSources] of updates) {
      const stores = await launchNextDay(device, createManifest(version, manifestSources));
      expect(getUserData(stores)).toMatchObject(setup);
      expect(stores.state.sourceIndex.getState().sourceById.get('custom:1').name).toBe('Yerel');
    }
  });

  await fc.assert(property, { numRuns: 40 });
});
