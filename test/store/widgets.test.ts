import { HOUR_MS, SECOND_MS } from '../../src/config/limits';
import { createAppStores } from '../../src/store/createAppStores';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createSource, getTitles } from '../fakes/feeds';
import { createManifest } from '../fakes/manifests';
import { advanceTime, installFakeClock, shiftClock } from '../support/fakeClock';
import { getFeedTitles, launchStores, pullToRefresh } from '../support/launchStores';

installFakeClock();

const getWidgetTitles = (device) => getTitles(device.services.widgets.snapshot.items);
const createLargeDevice = () =>
  createFakeDevice(
    createManifest(
      1,
      Array.from({ length: 30 }, (_, index) => createSource(`s${index}`)),
    ),
  );

describe('the snapshot', () => {
  test("holds the feed's first eight headlines", async () => {
    const device = createFakeDevice();

    const stores = await launchStores(device);

    expect(getWidgetTitles(device)).toEqual(getFeedTitles(stores).slice(0, 8));
  });

  test.each([
    ['a new favorite', (actions) => actions.toggleFavorite('gama'), 'Gama Spor 1'],
    ['a muted word', (actions) => actions.addMutedWord('alfa'), 'Beta 1'],
  ])('follows %s at once', async (_name, changeSetup, expectedTitle) => {
    const device = createFakeDevice();
    const stores = await launchStores(device);

    changeSetup(stores.actions);
    await advanceTime();

    expect(getWidgetTitles(device)[0]).toBe(expectedTitle);
  });

  test.each([
    ['fail', () => Promise.reject(new Error('404'))],
    ['stall', () => new Promise(() => {})],
  ])('is written without photos when they %s', async (_name, saveThumbnail) => {
    const device = createFakeDevice();
    device.services.widgets.saveThumbnail = saveThumbnail;

    await launchStores(device);
    await advanceTime(6 * SECOND_MS);

    expect(device.services.widgets.snapshot.items[0]).toMatchObject({ title: 'Alfa 1', thumbnailFileName: null });
  });

  test('leaves only the thumbnails that it uses', async () => {
    const device = createFakeDevice();
    const stores = await launchStores(device);
    device.internet.setFeed('alfa', [{ title: 'Yeni haber' }]);

    await pullToRefresh(stores);

    const { thumbnails, snapshot } = device.services.widgets;
    expect(thumbnails).toEqual(new Set(snapshot.items.map(({ thumbnailFileName }) => thumbnailFileName)));
  });

  test('downloads no photo on mobile data when photos are for Wi-Fi only', async () => {
    const device = createFakeDevice();
    device.seedUserData({ settings: { photosOnWifiOnly: true } });
    device.setNetwork({ isCellular: true });

    await launchStores(device);

    expect(device.services.widgets.saveThumbnail).not.toHaveBeenCalled();
  });
});

describe('the background refresh', () => {
  async function runBackgroundRefresh(device) {
    const onSettled = jest.fn();
    createAppStores(device.services).refreshInBackground().then(onSettled);
    await advanceTime(20 * SECOND_MS);
    return onSettled;
  }

  test('hydrates first, puts favorites first and leaves user data untouched', async () => {
    const device = createLargeDevice();
    device.seedUserData({ favoriteIds: ['s29'] });
    const storedText = device.storage.values.get('user-data');

    await runBackgroundRefresh(device);

    expect(getWidgetTitles(device)[0]).toBe('s29 1');
    expect(device.storage.values.get('user-data')).toBe(storedText);
  });

  test('fetches only the eight top-ranked sources, once for concurrent callers', async () => {
    const device = createLargeDevice();
    const stores = createAppStores(device.services);

    await Promise.all([stores.refreshInBackground(), stores.refreshInBackground()]);

    expect(device.internet.requests).toHaveLength(8);
  });

  test('settles within 20 s when feeds and photos stall', async () => {
    const device = createLargeDevice();
    for (let index = 1; index < 8; index += 1) device.internet.setFeed(`s${index}`, [], { isStalled: true });
    device.services.widgets.saveThumbnail = () => new Promise(() => {});

    expect(await runBackgroundRefresh(device)).toHaveBeenCalled();
  });

  test('does not make the next launch skip the other sources', async () => {
    const device = createLargeDevice();
    await launchStores(device);
    shiftClock(HOUR_MS);
    await runBackgroundRefresh(device);
    device.internet.requests.length = 0;

    await launchStores(device);

    expect(device.internet.requests).toHaveLength(30);
  });
});
