import { SECOND_MS } from '../../src/config/limits';
import { backupSchema } from '../../src/types/backup';
import { createFakeDevice } from '../fakes/fakeDevice';
import { advanceTime, installFakeClock } from '../support/fakeClock';
import { getFeedTitles, getUserData, launchStores, pullToRefresh } from '../support/launchStores';

installFakeClock();

const SOURCE = {
  id: 'custom:1',
  name: 'Yerel',
  homepageUrl: 'https://yerel.example/',
  rssUrl: 'https://yerel.example/rss',
  category: 'gundem',
};
const EMPTY_BACKUP = backupSchema.parse({ customSources: [], favorites: [], readCounts: {}, settings: {} });

async function launchWithCustomSource() {
  const device = createFakeDevice();
  device.seedUserData({ customSources: [SOURCE], favoriteIds: ['alfa', SOURCE.id, 'beta'] });
  device.internet.setFeed('yerel', [{ title: 'Eski adresten' }], { headers: { etag: '"1"' } });
  device.internet.setFeed('yeni', [{ title: 'Yeni adresten' }], { headers: { etag: '"1"' } });
  return { device, stores: await launchStores(device) };
}

test('deleting a source removes its items and closes the gap in the favorites', async () => {
  const { device, stores } = await launchWithCustomSource();

  stores.actions.deleteCustomSource(SOURCE.id);
  await advanceTime();

  expect(device.storage.values.has('feed:custom:1')).toBe(false);
  expect(getUserData(stores).favoriteIds).toEqual(['alfa', 'beta']);
});

test('changing the feed URL drops the old items and validators', async () => {
  const { stores } = await launchWithCustomSource();

  stores.actions.editCustomSource(SOURCE.id, { ...SOURCE, rssUrl: 'https://yeni.example/rss' });
  await advanceTime();

  expect(getFeedTitles(stores).filter((title) => title.endsWith('adresten'))).toEqual(['Yeni adresten']);
});

test('a source added offline is fetched when the network returns', async () => {
  const { device, stores } = await launchWithCustomSource();
  device.setNetwork({ isOnline: false });
  stores.actions.addCustomSource({
    name: 'Yeni',
    homepageUrl: 'https://yeni.example/',
    rssUrl: 'https://yeni.example/rss',
    category: 'gundem',
  });
  await advanceTime();

  device.setNetwork({ isOnline: true });
  await advanceTime();

  expect(getFeedTitles(stores)).toContain('Yeni adresten');
});

test.each([
  ['deleted', (actions) => actions.deleteCustomSource(SOURCE.id)],
  ['edited', (actions) => actions.editCustomSource(SOURCE.id, { ...SOURCE, rssUrl: 'https://yeni.example/rss' })],
  ['replaced by a restore', (actions) => actions.restoreBackup(EMPTY_BACKUP, 'replace')],
])('a late response is dropped when its source was %s during the refresh', async (_name, changeSource) => {
  const { device, stores } = await launchWithCustomSource();
  device.internet.setFeed('yerel', [{ title: 'Geç kalan' }], { delayMs: SECOND_MS });
  await pullToRefresh(stores);

  changeSource(stores.actions);
  await advanceTime(SECOND_MS);

  expect([...device.storage.values.values()].join()).not.toContain('Geç kalan');
  expect(getFeedTitles(stores)).toContain('Alfa 1');
});
