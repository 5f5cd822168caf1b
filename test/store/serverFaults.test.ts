import { gzipSync } from 'node:zlib';
import { startHttpServer } from '../../dev/mockServer/startHttpServer';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFeedXml, createNumberedItems, createSource } from '../fakes/feeds';
import { createManifest } from '../fakes/manifests';
import { getFeedTitles, getUserData, hydrateStores } from '../support/launchStores';

const FEED_XML = createFeedXml('alfa', createNumberedItems('Eski', 2));
const FEED_START = '<rss><channel><item><title>Yeni</title><link>https://alfa.example/1</link></item><item><title>Yar';

function writeEndlessBody(response) {
  const writeChunk = () => response.write(' '.repeat(65536), (error) => !error && setImmediate(writeChunk));
  response.write(FEED_START, writeChunk);
}

const FAULTS = [
  ['a stall before the headers', () => {}, { kind: 'timeout' }],
  ['a stall in the body', (response) => response.write(FEED_START), { kind: 'timeout' }],
  ['a reset in an item', (response) => response.write(FEED_START, () => response.destroy()), { kind: 'connection' }],
  ['a body that ends in an item', (response) => response.end(FEED_START), { kind: 'connection' }],
  ['an endless body', writeEndlessBody, { kind: 'tooLarge' }],
  [
    'a gzip body that expands to 100 MB',
    (response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(100e6, ' '), { level: 1 })),
    { kind: 'tooLarge' },
  ],
  ['a redirect loop', (response) => response.writeHead(302, { Location: '/rss' }).end(), { kind: 'connection' }],
  ['403', (response) => response.writeHead(403).end(), { kind: 'status', statusCode: 403 }],
  [
    '429',
    (response) => response.writeHead(429, { 'Retry-After': '120' }).end(),
    { statusCode: 429, retryAfterMs: 120_000 },
  ],
  ['500', (response) => response.writeHead(500).end(), { kind: 'status', statusCode: 500 }],
  ["a captive portal's page", (response) => response.end('<html><body>Giriş yapın</body></html>'), { kind: 'notFeed' }],
  ['a 304 that was not asked for', (response) => response.writeHead(304).end(), { kind: 'status', statusCode: 304 }],
];

// Concurrent, because two cases wait for the real 10 s timeout.
test.concurrent.each(FAULTS)(
  '%s is recorded as a failure and loses nothing',
  async (_name, sendFault, expectedFailure) => {
    let sendResponse = (response) => response.end(FEED_XML);
    const server = await startHttpServer((_request, response) => sendResponse(response));
    const device = createFakeDevice(createManifest(1, [createSource('alfa', { rssUrl: `${server.origin}/rss` })]));
    device.services.fetch = fetch;
    device.seedUserData({ favoriteIds: ['alfa'] });
    const stores = await hydrateStores(device);
    await stores.actions.refreshFeeds('manual').completion;
    sendResponse = sendFault;

    await stores.actions.refreshFeeds('manual').completion;
    await server.close();

    expect(stores.state.refreshLog.getState().healthBySourceId.alfa.failure).toMatchObject(expectedFailure);
    expect(getFeedTitles(stores)).toEqual(['Eski 1', 'Eski 2']);
    expect(getUserData(stores).favoriteIds).toEqual(['alfa']);
  },
);
