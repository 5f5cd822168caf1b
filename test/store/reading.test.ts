import { DAY_MS, MAX_BOOKMARKS, MAX_READ_LINKS, MINUTE_MS } from '../../src/config/limits';
import { NOTICES } from '../../src/config/strings/messages';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createItem } from '../fakes/feeds';
import { advanceTime, installFakeClock, shiftClock } from '../support/fakeClock';
import { getFeedItems, getUserData, launchStores, pullToRefresh } from '../support/launchStores';

installFakeClock();

async function launchWithUserData(userData = {}) {
  const device = createFakeDevice();
  device.seedUserData(userData);
  return { device, ads: device.services.ads, stores: await launchStores(device) };
}

async function readArticles(stores, articleCount) {
  for (let index = 0; index < articleCount; index += 1) {
    stores.actions.openHeadline(getFeedItems(stores)[0]);
    await advanceTime();
    stores.actions.closeArticle();
    await advanceTime();
  }
}

test('each opening counts one read', async () => {
  const { stores } = await launchWithUserData();

  await readArticles(stores, 2);

  expect(getUserData(stores).readCounts).toEqual({ alfa: 2 });
});

test('a link that arrives twice counts one read', async () => {
  const { stores } = await launchWithUserData();
  const { id } = getFeedItems(stores)[0];

  stores.actions.openLinkedHeadline(id);
  stores.actions.openLinkedHeadline(id);

  expect(getUserData(stores).readCounts).toEqual({ alfa: 1 });
});

test('read state is bounded', async () => {
  const { stores } = await launchWithUserData();

  for (let index = 0; index <= MAX_READ_LINKS; index += 1)
    stores.actions.openHeadline(createItem('alfa', `Haber ${index}`));

  expect(stores.state.readState.getState().linkHashes).toHaveLength(MAX_READ_LINKS);
});

test('a bookmark beyond the limit is refused with a message, and none is dropped', async () => {
  const bookmarks = Array.from({ length: MAX_BOOKMARKS }, (_, index) =>
    createItem('alfa', `Haber ${index}`, 5, { sourceName: 'Alfa' }),
  );
  const { stores } = await launchWithUserData({ bookmarks });

  stores.actions.toggleBookmark(createItem('beta', 'Fazla', 5, { sourceName: 'Beta' }));

  expect(stores.state.notice.getState().current.message).toBe(NOTICES.bookmarkLimit);
  expect(getUserData(stores).bookmarks).toEqual(bookmarks);
});

describe('ads', () => {
  test.each([
    [4, 0],
    [5, 1],
    [12, 1],
  ])('%i articles within ten minutes show %i', async (articleCount, expectedAdCount) => {
    const { ads, stores } = await launchWithUserData();

    await readArticles(stores, articleCount);

    expect(ads.show).toHaveBeenCalledTimes(expectedAdCount);
  });

  test('a second one shows after ten minutes and five more articles', async () => {
    const { ads, stores } = await launchWithUserData();
    await readArticles(stores, 5);
    shiftClock(11 * MINUTE_MS);

    await readArticles(stores, 5);

    expect(ads.show).toHaveBeenCalledTimes(2);
  });

  test('none shows at launch or while an article is open', async () => {
    const { ads, stores } = await launchWithUserData({ settings: { articlesOpenedSinceAd: 9 } });

    stores.actions.openHeadline(getFeedItems(stores)[0]);
    await advanceTime();

    expect(ads.show).not.toHaveBeenCalled();
  });

  test('none follows an article opened from a widget, even when one is loaded', async () => {
    const { ads, stores } = await launchWithUserData({ settings: { articlesOpenedSinceAd: 9 } });
    stores.actions.openHeadline(getFeedItems(stores)[0]);
    await advanceTime();

    stores.actions.openLinkedHeadline(getFeedItems(stores)[1].id);
    stores.actions.closeArticle();

    expect(ads.show).not.toHaveBeenCalled();
  });

  test.each([
    ['a slow load', (ads) => ads.load.mockReturnValue(new Promise(() => {}))],
    ['a rejected load', (ads) => ads.load.mockRejectedValue(new Error('no fill'))],
    ['a failed show', (ads) => ads.show.mockResolvedValue(false)],
  ])('%s does not use up the allowance', async (_name, breakAds) => {
    const { ads, stores } = await launchWithUserData();
    breakAds(ads);

    await readArticles(stores, 5);

    expect(getUserData(stores).settings).toMatchObject({ articlesOpenedSinceAd: 5, lastInterstitialAt: null });
  });

  test.each([true, false])('the consent %s is passed on', async (personalizedAds) => {
    const { ads, stores } = await launchWithUserData({ settings: { consent: { personalizedAds } } });

    await readArticles(stores, 5);

    expect(ads.load).toHaveBeenCalledWith({ isPersonalized: personalizedAds });
  });
});

describe('privacy', () => {
  async function readAndFail(device, stores) {
    await readArticles(stores, 1);
    device.internet.setFeed('beta', [], { status: 500 });
    await pullToRefresh(stores);
  }

  test('without consent, no reading or diagnostics log is written', async () => {
    const { device, stores } = await launchWithUserData();

    await readAndFail(device, stores);

    expect([...device.storage.values.keys()].filter((key) => key === 'reading-log' || key === 'diagnostics')).toEqual(
      [],
    );
  });

  test.each([
    ['analytics', 'reading-log'],
    ['diagnostics', 'diagnostics'],
  ])('withdrawing the %s consent deletes its log', async (purpose, storageKey) => {
    const { device, stores } = await launchWithUserData({ settings: { consent: { [purpose]: true } } });
    const getStoredEntries = () => JSON.parse(device.storage.values.get(storageKey)).data.entries;
    await readAndFail(device, stores);
    expect(getStoredEntries()).toHaveLength(1);

    stores.actions.setConsent(purpose, false);
    await advanceTime();

    expect(getStoredEntries()).toEqual([]);
  });

  test('reads older than seven days are deleted at launch', async () => {
    const { device, stores } = await launchWithUserData({ settings: { consent: { analytics: true } } });
    await readArticles(stores, 1);
    shiftClock(7 * DAY_MS);

    await launchStores(device);

    expect(JSON.parse(device.storage.values.get('reading-log')).data.entries).toEqual([]);
  });

  test('the diagnostics log is bounded', async () => {
    const { stores } = await launchWithUserData({ settings: { consent: { diagnostics: true } } });

    for (let index = 0; index < 150; index += 1) stores.state.logError(new Error(`error ${index}`));

    expect(stores.state.diagnostics.getState().entries).toHaveLength(100);
  });

  test('with every consent given, the app contacts only publishers and the manifest host', async () => {
    const { device, stores } = await launchWithUserData({
      settings: { consent: { analytics: true, diagnostics: true, personalizedAds: true } },
    });

    await readAndFail(device, stores);

    const hosts = new Set(device.internet.getRequestedUrls().map((url) => new URL(url).host));
    expect(hosts).toEqual(new Set(['alfa.example', 'beta.example', 'gama.example', 'katalog.example']));
  });
});
