import { screen } from '@testing-library/react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import bundledManifest from '../../catalog/manifest.json';
import { renderNewsWidget } from '../../src/widget/renderNewsWidget';
import { createFeedXml, createNumberedItems } from '../fakes/feeds';
import { installFakeClock } from '../support/fakeClock';
import {
  createFakePhone,
  emitWebViewEvent,
  getShownTitles,
  launchApp,
  openTab,
  performAction,
  pressButton,
  pressText,
  pullList,
  relaunchApp,
} from '../support/launchApp';
import { getHeadlineLinks } from '../support/widgetTree';

installFakeClock();

function createPhoneWithBundledCatalog() {
  const phone = createFakePhone(bundledManifest);
  for (const { id, name, rssUrl } of bundledManifest.sources) {
    phone.internet.setRoute(rssUrl, { body: createFeedXml(id, createNumberedItems(name, 3)) });
  }
  return phone;
}

test('acceptance 1: a fresh install fills the feed with photos, source names and times', async () => {
  await launchApp(createPhoneWithBundledCatalog());

  const titleCount = getShownTitles().length;
  expect(titleCount).toBeGreaterThan(8);
  expect(screen.getAllByTestId('headline-photo')).toHaveLength(titleCount);
  expect(screen.getAllByText('· 5 dk önce')).toHaveLength(titleCount);
  expect(screen.getByText('Hürriyet')).toBeOnTheScreen();
});

test('acceptance 1: a fresh install lists more than 100 newspapers', async () => {
  await launchApp(createPhoneWithBundledCatalog());

  await openTab('Gazeteler');

  expect(screen.getByText('165 gazete · 0 favori')).toBeOnTheScreen();
});

test('acceptance 2: favorites lead the feed in their order', async () => {
  await launchApp(createFakePhone());
  await openTab('Gazeteler');
  await pressButton('Gama Spor: favorilere ekle');
  await pressButton('Beta: favorilere ekle');
  await openTab('Son Dakika');

  await pullList();

  expect(getShownTitles()).toEqual([
    'Gama Spor 1',
    'Gama Spor 2',
    'Gama Spor 3',
    'Beta 1',
    'Beta 2',
    'Beta 3',
    'Alfa 1',
    'Alfa 2',
    'Alfa 3',
  ]);
});

test('acceptance 3: stored headlines show offline, with the banner and no error', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await performAction(() => phone.setNetwork({ isOnline: false }));

  await relaunchApp(phone);

  expect(screen.getByText('Alfa 1')).toBeOnTheScreen();
  expect(screen.getByText('Çevrimdışı – kayıtlı başlıklar')).toBeOnTheScreen();
  expect(screen.queryByText('Haberler yüklenemedi')).toBeNull();
});

test('acceptance 4: a pull shows the spinner and then the new items', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  phone.internet.setFeed('beta', [{ title: 'Yeni haber', minutesAgo: 0 }], { delayMs: 1000 });

  await pullList();
  expect(screen.getByTestId('refresh-control')).toHaveProp('refreshing', true);
  await performAction(undefined, 1000);

  expect(screen.getByTestId('refresh-control')).toHaveProp('refreshing', false);
  expect(getShownTitles()[0]).toBe('Yeni haber');
  expect(screen.getByText('· az önce')).toBeOnTheScreen();
});

test('acceptance 9: an article opened offline loads with the progress bar after "Yenile"', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await performAction(() => phone.setNetwork({ isOnline: false }));

  await pressText('Alfa 1');
  expect(screen.getByText('Bağlantı yok')).toBeOnTheScreen();
  await performAction(() => phone.setNetwork({ isOnline: true }));
  await pressButton('Yenile');
  await emitWebViewEvent('onLoadProgress', { nativeEvent: { progress: 0.4 } });

  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://alfa.example/Alfa%201' });
  expect(screen.getByRole('progressbar', { name: 'Sayfa yükleniyor' })).toHaveAccessibilityValue({ now: 40 });
});

test("acceptance 10: the medium widget's second headline opens that article", async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  const widget = renderNewsWidget(
    { widgetName: 'MediumNewsWidget', height: 170 },
    phone.services.widgets.snapshot,
    (name) => `file:///${name}`,
  );
  phone.services.deepLinks.consumeInitialUrl.mockReturnValueOnce(getHeadlineLinks(buildWidgetTree(widget.light))[1]);

  await relaunchApp(phone);

  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://beta.example/Beta%201' });
});
