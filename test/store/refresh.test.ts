import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/config/limits';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createNumberedItems, createSource } from '../fakes/feeds';
import { CATALOG_URL, createManifest } from '../fakes/manifests';
import { advanceTime, installFakeClock, shiftClock } from '../support/fakeClock';
import { getFeedItems, getFeedTitles, hydrateStores, launchStores, pullToRefresh } from '../support/launchStores';

installFakeClock();

/** Returns the ids of the feeds requested since the last call. */
function takeRequestedIds({ internet }) {
  const urls = internet.requests.splice(0).map(({ url }) => url);
  return urls.filter((url) => url !== CATALOG_URL).map((url) => new URL(url).hostname.split('.')[0]);
}

async function returnToAppAfter(device, durationMs) {
  takeRequestedIds(device);
  device.setForeground(false);
  shiftClock(durationMs);
  device.setForeground(true);
  await advanceTime();
}

function createSlowDevice(sourceCount = 60) {
  const sources = Array.from({ length: sourceCount }, (_, index) => createSource(`s${index}`));
  const device = createFakeDevice(createManifest(1, sources));
  for (const { id } of sources) device.internet.setFeed(id, createNumberedItems(id, 3), { delayMs: SECOND_MS });
  device.services.buildSettings.catalogUrl = null;
  return device;
}

describe('a refresh', () => {
  test('fetches at most six feeds at a time, also beside the refresh of one source', async () => {
    const device = createSlowDevice();
    const stores = await launchStores(device);

    stores.actions.refreshSource('s59');
    await advanceTime(20 * SECOND_MS);

    expect(device.internet.maxActiveRequestCount).toBe(6);
  });

  test('fetches favorites first, then the most read', async () => {
    const device = createFakeDevice();
    device.seedUserData({ favoriteIds: ['gama'], readCounts: { beta: 2 } });

    await launchStores(device);

    expect(takeRequestedIds(device)).toEqual(['gama', 'beta', 'alfa']);
  });

  test('does not fetch a hidden source', async () => {
    const device = createFakeDevice();
    device.seedUserData({ hiddenSourceIds: ['beta'] });

    await launchStores(device);

    expect(takeRequestedIds(device)).toEqual(['alfa', 'gama']);
  });

  test('publishes the first screen before the other sources answer', async () => {
    const stores = await launchStores(createSlowDevice());

    await advanceTime(SECOND_MS);

    expect(getFeedItems(stores).length).toBeGreaterThanOrEqual(8);
    expect(stores.state.refresh.getState().progress).not.toBeNull();
  });

  test('changes the list three times', async () => {
    const stores = await hydrateStores(createSlowDevice());
    const onChange = jest.fn();
    stores.state.feedSnapshot.subscribe(onChange);

    await pullToRefresh(stores, 20 * SECOND_MS);

    expect(onChange).toHaveBeenCalledTimes(3);
  });

  test('is shared by concurrent triggers', async () => {
    const device = createSlowDevice();
    const stores = await launchStores(device);

    await pullToRefresh(stores, 20 * SECOND_MS);

    expect(takeRequestedIds(device)).toHaveLength(60);
  });

  test("keeps a failing source's items and reports no error", async () => {
    const device = createFakeDevice();
    const stores = await launchStores(device);
    device.internet.setFeed('alfa', [], { isStalled: true });

    await pullToRefresh(stores, 10 * SECOND_MS);

    expect(getFeedTitles(stores)).toContain('Alfa 1');
    expect(stores.state.refresh.getState()).toEqual({ progress: null, hasFailed: false });
  });

  test('writes no feed and changes no list when nothing changed', async () => {
    const device = createFakeDevice();
    device.internet.setFeed('alfa', createNumberedItems('Alfa', 4), { headers: { etag: '"1"' } });
    const stores = await launchStores(device);
    const snapshot = stores.state.feedSnapshot.getState();
    device.storage.writtenKeys.length = 0;

    await pullToRefresh(stores);

    expect(device.storage.writtenKeys).toEqual(['refresh-log', 'widget']);
    expect(stores.state.feedSnapshot.getState()).toBe(snapshot);
  });

  test.each([
    [DAY_MS, '"1"'],
    [4 * DAY_MS, undefined],
  ])('sends a validator that is %i ms old as %s', async (ageMs, expectedHeader) => {
    const device = createFakeDevice();
    device.internet.setFeed('alfa', createNumberedItems('Alfa', 4), { headers: { etag: '"1"' } });
    await launchStores(device);

    await returnToAppAfter(device, ageMs);

    expect(device.internet.requests.find(({ url }) => url.includes('alfa')).headers['If-None-Match']).toBe(
      expectedHeader,
    );
  });

  test('applies new read counts, which reorder nothing before it', async () => {
    const stores = await launchStores(createFakeDevice());
    stores.actions.openHeadline(getFeedItems(stores).find(({ sourceId }) => sourceId === 'gama'));
    expect(getFeedTitles(stores)[0]).toBe('Alfa 1');

    await pullToRefresh(stores);

    expect(getFeedTitles(stores)[0]).toBe('Gama Spor 1');
  });
});

describe('the automatic refresh', () => {
  test.each([
    ['4 minutes', 4 * MINUTE_MS, 0],
    ['6 minutes', 6 * MINUTE_MS, 3],
    ['a clock set back by a day', -DAY_MS, 3],
    ['a clock set forward by a year', 365 * DAY_MS, 3],
  ])('after %s', async (_name, durationMs, expectedRequestCount) => {
    const device = createFakeDevice();
    await launchStores(device);

    await returnToAppAfter(device, durationMs);

    expect(takeRequestedIds(device)).toHaveLength(expectedRequestCount);
  });

  test('does not run in a background launch', async () => {
    const device = createFakeDevice();
    device.setForeground(false);

    await launchStores(device);

    expect(device.internet.requests).toEqual([]);
  });

  test('runs when the network returns', async () => {
    const device = createFakeDevice();
    device.setNetwork({ isOnline: false });
    const stores = await launchStores(device);

    device.setNetwork({ isOnline: true });
    await advanceTime();

    expect(getFeedTitles(stores)).toHaveLength(9);
  });
});

describe('backoff', () => {
  async function launchWithFailingAlfa(route) {
    const device = createFakeDevice();
    device.internet.setFeed('alfa', [], route);
    return { device, stores: await launchStores(device) };
  }

  test.each([
    ['skips a failing source', { status: 500 }, 10 * MINUTE_MS, ['beta', 'gama']],
    ['tries it again later', { status: 500 }, 16 * MINUTE_MS, ['beta', 'gama', 'alfa']],
    ['honours Retry-After in seconds', { status: 429, headers: { 'retry-after': '7200' } }, HOUR_MS, ['beta', 'gama']],
    [
      'honours Retry-After as a date',
      { status: 503, headers: { 'retry-after': 'Sun, 10 Jan 2027 11:00:00 GMT' } },
      HOUR_MS,
      ['beta', 'gama'],
    ],
  ])('%s', async (_name, route, durationMs, expectedIds) => {
    const { device } = await launchWithFailingAlfa(route);

    await returnToAppAfter(device, durationMs);

    expect(takeRequestedIds(device)).toEqual(expectedIds);
  });

  test('does not apply to a pull, which tries the failing source last', async () => {
    const { device, stores } = await launchWithFailingAlfa({ status: 500 });
    takeRequestedIds(device);

    await pullToRefresh(stores);

    expect(takeRequestedIds(device)).toEqual(['beta', 'gama', 'alfa']);
  });

  test('does not apply to a pull that joins an automatic refresh', async () => {
    const { device, stores } = await launchWithFailingAlfa({ status: 500 });
    device.internet.setFeed('beta', [], { delayMs: SECOND_MS });
    await returnToAppAfter(device, 10 * MINUTE_MS);

    await pullToRefresh(stores, SECOND_MS);

    expect(takeRequestedIds(device)).toEqual(['beta', 'gama', 'alfa']);
  });

  test('does not start when a captive portal answers for every source', async () => {
    const device = createFakeDevice();
    for (const id of ['alfa', 'beta', 'gama']) device.internet.setFeed(id, [], { body: '<html></html>' });
    await launchStores(device);

    await returnToAppAfter(device, MINUTE_MS);

    expect(takeRequestedIds(device)).toHaveLength(3);
  });
});

describe('an interrupted refresh', () => {
  test('retries the requests that timed out while the app was in the background', async () => {
    const device = createFakeDevice(createManifest(1, [createSource('alfa')]));
    device.internet.setFeed('alfa', [], { isStalled: true });
    const stores = await launchStores(device);
    device.internet.setFeed('alfa', [{ title: 'Geldi' }]);

    device.setForeground(false);
    device.setForeground(true);
    await advanceTime(10 * SECOND_MS);

    expect(getFeedTitles(stores)).toEqual(['Geldi']);
  });

  test('completes with no failure recorded when connectivity flaps', async () => {
    const device = createSlowDevice(18);
    const stores = await launchStores(device);

    for (const isOnline of [false, true, false, true]) {
      device.setNetwork({ isOnline });
      await advanceTime(SECOND_MS);
    }
    await advanceTime(10 * SECOND_MS);

    expect(getFeedItems(stores)).toHaveLength(54);
    expect(Object.values(stores.state.refreshLog.getState().healthBySourceId).filter(({ failure }) => failure)).toEqual(
      [],
    );
  });
});
