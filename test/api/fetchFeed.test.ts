import { discoverFeedUrl } from '../../src/api/discoverFeedUrl';
import { fetchFeed } from '../../src/api/fetchFeed';
import { createFakeInternet } from '../fakes/fakeInternet';
import { createFeedXml, createRss } from '../fakes/feeds';

const rssUrl = 'https://alfa.example/rss';
const FEED_XML = createFeedXml('alfa', [{ title: 'Başlık' }]);

function createInternet(route) {
  const internet = createFakeInternet();
  internet.setRoute(rssUrl, route);
  return internet;
}

test('sends no cookies, an ASCII User-Agent and no-cache', async () => {
  const internet = createInternet({ body: FEED_XML });

  await fetchFeed(internet.fetch, { rssUrl });

  expect(internet.requests[0]).toMatchObject({
    credentials: 'omit',
    headers: { 'User-Agent': expect.stringMatching(/^[ -~]+$/), 'Cache-Control': 'no-cache' },
  });
});

test('sends both validators and reads a 304 as no change', async () => {
  const internet = createInternet({ status: 304 });

  const response = await fetchFeed(internet.fetch, { rssUrl, validators: { etag: '"1"', lastModified: 'Sun' } });

  expect(internet.requests[0].headers).toMatchObject({ 'If-None-Match': '"1"', 'If-Modified-Since': 'Sun' });
  expect(response).toEqual({ isModified: false });
});

test('aborts the request once it has its items', async () => {
  const internet = createInternet({ body: FEED_XML });

  await fetchFeed(internet.fetch, { rssUrl });

  expect(internet.requests[0].signal.aborted).toBe(true);
});

test('resolves relative links against the final URL', async () => {
  const internet = createInternet({
    body: createRss('<item><title>A</title><link>/1</link></item>'),
    finalUrl: 'https://yeni.example/rss',
  });

  expect((await fetchFeed(internet.fetch, { rssUrl })).items[0].link).toBe('https://yeni.example/1');
});

test.each([
  ['a non-ASCII ETag', { body: FEED_XML, headers: { etag: '"ğ"' } }],
  ['the ETag of a body without its end tag', { body: FEED_XML.replace('</rss>', ''), headers: { etag: '"1"' } }],
])('drops %s', async (_name, route) => {
  expect((await fetchFeed(createInternet(route).fetch, { rssUrl })).validators.etag).toBeNull();
});

test.each([
  ['<LINK HREF=/feed/ TYPE="application/atom+xml" REL=alternate>', 'https://alfa.example/feed/'],
  [
    '<link rel="alternate" hreflang="en" href="/en"><link rel="alternate" type="application/rss+xml" href="?a=1&amp;b=2">',
    `${rssUrl}?a=1&b=2`,
  ],
  ['<link rel="alternate" type="application/rss+xml" href="javascript:x">', null],
])('discovers the feed in %s', async (body, expectedUrl) => {
  expect(await discoverFeedUrl(createInternet({ body }).fetch, rssUrl)).toBe(expectedUrl);
});
