import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/config/limits';
import { PALETTES } from '../../src/config/theme';
import { installFakeClock } from '../support/fakeClock';
import {
  createFakePhone,
  getShownTitles,
  launchApp,
  openTab,
  performAction,
  pressByRole,
  pressButton,
  pressText,
  pullList,
  relaunchApp,
} from '../support/launchApp';

installFakeClock();

function setAllFeeds(phone, route) {
  for (const sourceId of ['alfa', 'beta', 'gama']) phone.internet.setFeed(sourceId, [], route);
}

async function scrollAndReceiveHeadline(phone, stores) {
  await performAction(() =>
    fireEvent.scroll(screen.getByTestId('feed-list'), { nativeEvent: { contentOffset: { x: 0, y: 60 } } }),
  );
  phone.internet.setFeed('beta', [{ title: 'Yeni haber', minutesAgo: 0 }]);
  await performAction(() => stores.actions.refreshFeeds('automatic'));
}

test('shows the skeleton and the progress during the first load', async () => {
  const phone = createFakePhone();
  setAllFeeds(phone, { delayMs: 5000 });

  await launchApp(phone);

  expect(screen.getByRole('progressbar', { name: 'Haberler yükleniyor' })).toBeOnTheScreen();
  expect(screen.getByText('Gazeteler taranıyor · 0/3')).toBeOnTheScreen();
});

test('shows the empty text when every feed is empty', async () => {
  const phone = createFakePhone();
  setAllFeeds(phone);

  await launchApp(phone);

  expect(screen.getByText('Henüz başlık yok. Yenilemek için aşağı çekin.')).toBeOnTheScreen();
});

test('loads the feed when the reader retries a failed first load', async () => {
  const phone = createFakePhone();
  setAllFeeds(phone, { status: 500 });
  await launchApp(phone);
  phone.internet.setFeed('alfa', [{ title: 'Geri geldi' }]);

  await pressButton('Yeniden dene');

  expect(getShownTitles()).toEqual(['Geri geldi']);
});

test('keeps stored headlines visible under the failure message', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  setAllFeeds(phone, { status: 500 });

  await pullList();

  expect(screen.getByText('Haberler yüklenemedi')).toBeOnTheScreen();
  expect(screen.getByText('Alfa 1')).toBeOnTheScreen();
});

test('filters by category', async () => {
  await launchApp(createFakePhone());

  await pressByRole('radio', 'Spor');

  expect(getShownTitles()).toEqual(['Gama Spor 1', 'Gama Spor 2', 'Gama Spor 3']);
});

test('keeps relative times current', async () => {
  await launchApp(createFakePhone());

  await performAction(undefined, 3 * MINUTE_MS + 30_000);

  expect(screen.getByText('· 8 dk önce')).toBeOnTheScreen();
});

test('holds new headlines behind a button once the reader has scrolled', async () => {
  const phone = createFakePhone();
  const stores = await launchApp(phone);
  const titles = getShownTitles();

  await scrollAndReceiveHeadline(phone, stores);

  expect(getShownTitles()).toEqual(titles);
  expect(screen.getByRole('button', { name: '1 yeni haber' })).toBeOnTheScreen();
});

test('shows held headlines when the button is pressed', async () => {
  const phone = createFakePhone();
  await scrollAndReceiveHeadline(phone, await launchApp(phone));

  await pressButton('1 yeni haber');

  expect(getShownTitles()[0]).toBe('Yeni haber');
});

test('refreshes when the active tab is pressed at the top', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.internet.setFeed('beta', [{ title: 'Yeni haber', minutesAgo: 0 }]);

  await openTab('Son Dakika');

  expect(getShownTitles()[0]).toBe('Yeni haber');
});

test('marks only the active tab as selected', async () => {
  await launchApp(createFakePhone());

  await openTab('Gazeteler');

  expect(screen.getByLabelText('Gazeteler')).toBeSelected();
  expect(screen.getByLabelText('Son Dakika')).not.toBeSelected();
});

test('shows the headlines that arrived while another tab was open', async () => {
  const phone = createFakePhone();
  const stores = await launchApp(phone);
  await openTab('Ayarlar');
  phone.internet.setFeed('beta', [{ title: 'Yeni haber', minutesAgo: 0 }]);
  await performAction(() => stores.actions.refreshFeeds('automatic'));

  await openTab('Son Dakika');

  expect(getShownTitles()[0]).toBe('Yeni haber');
});

test('dims an opened headline, also after a relaunch', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await pressText('Beta 1');

  await relaunchApp(phone);

  expect(screen.getByText('Beta 1')).toHaveStyle({ color: PALETTES.light['muted-foreground'] });
  expect(screen.getByText('Beta 2')).toHaveStyle({ color: PALETTES.light.foreground });
});

test('leads from the favorites hint to the newspapers', async () => {
  await launchApp(createFakePhone());

  await pressButton('Favorilerinizi seçin');

  expect(screen.getByLabelText('Gazete ara')).toBeOnTheScreen();
});

test('does not show a dismissed favorites hint again', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await pressButton('Öneriyi kapat');

  await relaunchApp(phone);

  expect(screen.queryByText('Önce sizin gazeteleriniz')).toBeNull();
});

test('shows a placeholder for an item without a photo', async () => {
  const phone = createFakePhone();
  phone.internet.setFeed('beta', [{ title: 'Fotoğrafsız', minutesAgo: 9, imageUrl: null }]);

  await launchApp(phone);

  expect(screen.getAllByTestId('photo-placeholder')).toHaveLength(1);
});

test('renders no photo on mobile data when photos are for Wi-Fi only', async () => {
  const phone = createFakePhone();
  phone.seedUserData({ settings: { photosOnWifiOnly: true } });
  phone.setNetwork({ isCellular: true });

  await launchApp(phone);

  expect(screen.getByText('Alfa 1')).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/photo/)).toEqual([]);
});
