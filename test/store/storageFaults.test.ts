import { DAY_MS } from '../../src/config/limits';
import { NOTICES } from '../../src/config/strings/messages';
import { createAppStores } from '../../src/store/createAppStores';
import { backupSchema } from '../../src/types/backup';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createItem } from '../fakes/feeds';
import { CATALOG_URL, HIGHER_MANIFEST } from '../fakes/manifests';
import backupFixture from '../fixtures/backup-format-1.json';
import { advanceTime, installFakeClock, shiftClock } from '../support/fakeClock';
import { getFeedTitles, getUserData, hydrateStores, launchStores } from '../support/launchStores';

installFakeClock();

const BACKUP = backupSchema.parse(backupFixture);

async function launchWithFavorite() {
  const device = createFakeDevice();
  const stores = await launchStores(device);
  stores.actions.toggleFavorite('alfa');
  await advanceTime();
  return { device, stores };
}

/** Write number `writeIndex` has the fault, and every later one fails, as if the process had ended. */
function injectFault({ storage }, fault, writeIndex) {
  let writeCount = 0;
  storage.getWriteFault = () => {
    writeCount += 1;
    if (writeCount <= writeIndex) return undefined;
    return writeCount === writeIndex + 1 ? fault : 'fail';
  };
}

function relaunchWithWorkingStorage(device) {
  device.storage.getWriteFault = () => undefined;
  return launchStores(device);
}

const getUnreadableValues = ({ storage }) =>
  [...storage.values].filter(([key]) => key.includes(':unreadable:')).map(([, value]) => value);

describe.each(['fail', 'cutOff'])('a write fault "%s"', (fault) => {
  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'at step %i of a refresh with a catalog update leaves user data and a usable feed',
    async (writeIndex) => {
      const { device } = await launchWithFavorite();
      device.internet.setRoute(CATALOG_URL, { body: JSON.stringify(HIGHER_MANIFEST) });
      device.internet.setFeed('alfa', [{ title: 'Yeni haber' }]);
      device.internet.setFeed('yeni', [{ title: 'İlk sayı' }]);
      shiftClock(DAY_MS + 1);
      injectFault(device, fault, writeIndex);
      await launchStores(device);

      const stores = await relaunchWithWorkingStorage(device);

      expect(getUserData(stores).favoriteIds).toEqual(['alfa']);
      expect(getFeedTitles(stores)[0]).toBe('Yeni haber');
    },
  );

  test('at the first step of a restore leaves the old setup, now and after a relaunch', async () => {
    const { device, stores } = await launchWithFavorite();
    const userData = getUserData(stores);
    injectFault(device, fault, 0);

    expect(await stores.actions.restoreBackup(BACKUP, 'replace')).toBe(false);

    expect(getUserData(stores)).toEqual(userData);
    expect(getUserData(await relaunchWithWorkingStorage(device))).toEqual(userData);
  });

  test.each([1, 2, 3])('at step %i of a restore leaves the whole restored setup', async (writeIndex) => {
    const { device, stores } = await launchWithFavorite();
    injectFault(device, fault, writeIndex);

    expect(await stores.actions.restoreBackup(BACKUP, 'replace')).toBe(true);

    expect(getUserData(await relaunchWithWorkingStorage(device))).toEqual(getUserData(stores));
  });
});

test('corrupt user data is recovered from its mirror', async () => {
  const { device } = await launchWithFavorite();
  device.storage.values.set('user-data', '{"vers');

  expect(getUserData(await launchStores(device)).favoriteIds).toEqual(['alfa']);
});

test('one invalid field resets nothing else', async () => {
  const device = createFakeDevice();
  device.seedUserData({ favoriteIds: ['beta', 7, 'alfa'], settings: { theme: 'sepia', textScale: 1.3 } });

  expect(getUserData(await launchStores(device))).toMatchObject({
    favoriteIds: ['beta', 'alfa'],
    settings: { theme: 'system', textScale: 1.3 },
  });
});

test.each([
  ['link', 'https://['],
  ['publishedAt', 'dün'],
  ['publishedAt', '10 Jan 2027'],
  ['title', ''],
  ['sourceId', 'constructor'],
  ['imageUrl', 'https://['],
  ['sourceName', null],
])('a bookmark with an invalid %s drops no other bookmark', async (field, value) => {
  const device = createFakeDevice();
  const bookmark = createItem('alfa', 'Kalan', 5, { sourceName: 'Alfa' });
  device.seedUserData({ bookmarks: [{ ...bookmark, [field]: value }, bookmark] });

  expect(getUserData(await launchStores(device)).bookmarks).toEqual([bookmark]);
});

test.each([
  ['corrupt JSON', '{"vers'],
  ['a record with an invalid field', '{"version":1,"data":{"favoriteIds":7}}'],
  ['a record from a newer version', '{"version":2,"data":{"favoriteIds":["beta"],"labels":["x"]}}'],
])('%s is kept under another key before it is overwritten', async (_name, text) => {
  const device = createFakeDevice();
  device.storage.values.set('user-data', text);
  const stores = await launchStores(device);

  stores.actions.toggleFavorite('alfa');
  await advanceTime();

  expect(getUnreadableValues(device)).toEqual([text]);
});

test('a readable record is not copied', async () => {
  const { device } = await launchWithFavorite();
  const stores = await launchStores(device);

  stores.actions.toggleFavorite('beta');
  await advanceTime();

  expect(getUnreadableValues(device)).toEqual([]);
});

test('user data that could not be read is never overwritten', async () => {
  const { device } = await launchWithFavorite();
  const { getItem } = device.storage;
  device.storage.getItem = () => Promise.reject(new Error('disk I/O error'));
  (await launchStores(device)).actions.toggleFavorite('beta');
  await advanceTime();
  device.storage.getItem = getItem;

  expect(getUserData(await launchStores(device)).favoriteIds).toEqual(['alfa']);
});

test('a change before hydration does not overwrite user data', async () => {
  const { device } = await launchWithFavorite();

  createAppStores(device.services).actions.toggleFavorite('beta');
  await advanceTime();

  expect(getUserData(await launchStores(device)).favoriteIds).toEqual(['alfa']);
});

test('an unreadable feed record is discarded and the others stay', async () => {
  const { device } = await launchWithFavorite();
  device.storage.values.set('feed:alfa', '{"version":1,"data":{"items":[null]}}');

  expect(getFeedTitles(await hydrateStores(device))[0]).toBe('Beta 1');
});

test.each([
  ['homepageUrl', 'https://['],
  ['category', 'magazin'],
  ['name', 7],
  ['id', '__proto__'],
])('a stored catalog with an invalid %s is replaced by the bundled one', async (field, value) => {
  const { device, stores } = await launchWithFavorite();
  const record = JSON.parse(device.storage.values.get('catalog'));
  record.data.sources[0][field] = value;
  device.storage.values.set('catalog', JSON.stringify(record));

  const { state } = await hydrateStores(device);

  expect(state.catalog.getState().sources).toEqual(stores.state.catalog.getState().sources);
});

test('a full store still gives a feed', async () => {
  const device = createFakeDevice();
  device.storage.capacity = 0;

  expect(getFeedTitles(await launchStores(device))).toHaveLength(9);
});

test('a change that a full store refused is reported, and saved with the next change', async () => {
  const { device, stores } = await launchWithFavorite();
  device.storage.capacity = 0;
  stores.actions.toggleFavorite('beta');
  await advanceTime();
  expect(stores.state.notice.getState().current.message).toBe(NOTICES.saveFailed);

  device.storage.capacity = Infinity;
  stores.actions.toggleFavorite('gama');
  await advanceTime();

  expect(getUserData(await launchStores(device)).favoriteIds).toEqual(['alfa', 'beta', 'gama']);
});
