import bundledManifest from '../../catalog/manifest.json';
import { createMockFetch } from '../../dev/mockRouting';
import { startMockServer } from '../../dev/mockServer/startMockServer';
import { createTimeline } from '../../dev/mockServer/timeline';
import { MINUTE_MS } from '../../src/config/limits';
import { createFakeDevice } from '../fakes/fakeDevice';
import { getFeedItems, getFeedTitles, hydrateStores } from '../support/launchStores';

let server;
afterEach(async () => {
  await server?.close();
  server = undefined;
});

async function connectStores(options) {
  server = await startMockServer(options);
  const device = createFakeDevice(bundledManifest);
  const mockFetch = createMockFetch(fetch, server.origin);
  const statusCodes = [];
  device.services.fetch = async (url, requestOptions) => {
    const response = await mockFetch(url, requestOptions);
    statusCodes.push(response.status);
    return response;
  };
  const stores = await hydrateStores(device);
  return { stores, statusCodes, refresh: () => stores.actions.refreshFeeds('manual').completion };
}

test('a refresh over HTTP stores ten items from each of the 161 feeds', async () => {
  const { stores, refresh } = await connectStores();

  await refresh();

  expect(Object.values(stores.state.feedSnapshot.getState().itemsBySourceId).map((items) => items.length)).toEqual(
    new Array(161).fill(10),
  );
});

test('the first screens repeat no title, and no photo twice in a row', async () => {
  const { stores, refresh } = await connectStores();

  await refresh();

  const items = getFeedItems(stores).slice(0, 40);
  const pictureNames = items.map(({ imageUrl, id }) => imageUrl?.match(/\/([a-z]+)-\d\.jpg$/)[1] ?? id);
  expect(new Set(items.map(({ title }) => title)).size).toBe(40);
  expect(pictureNames.filter((name, index) => name === pictureNames[index - 1])).toEqual([]);
});

test('a second refresh downloads only the changed feed, beside a slow and a failing one', async () => {
  const { stores, statusCodes, refresh } = await connectStores();
  await refresh();
  statusCodes.length = 0;
  server.publishHeadline('sabah', 'Yeni başlık');
  server.setSourceBehavior('ntv', { statusCode: 500 });
  server.setSourceBehavior('sozcu', { delayMs: 200 });

  await refresh();

  expect(statusCodes.filter((statusCode) => statusCode !== 304).sort()).toEqual([200, 500]);
  expect(getFeedTitles(stores)[0]).toBe('Yeni başlık');
});

test('a feed directory replaces the invented headlines', async () => {
  const { stores } = await connectStores({ feedDirectory: 'test/fixtures' });

  await stores.synchronizeContent();

  expect(getFeedTitles(stores)).toContain('İzmir’de “yeşil çatı” dönemi başlıyor');
});

test('new headlines appear as time passes', () => {
  const timeline = createTimeline(bundledManifest.sources, 0);

  const articles = bundledManifest.sources.flatMap(({ id }) => timeline.getArticles(id, 10 * MINUTE_MS));

  expect(articles.filter(({ publishedAt }) => publishedAt > 0).length).toBeGreaterThan(3);
});
