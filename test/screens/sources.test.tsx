import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../src/config/limits';
import { createNumberedItems } from '../fakes/feeds';
import { CATALOG_URL, createManifest, SAME_MANIFEST } from '../fakes/manifests';
import { installFakeClock, shiftClock } from '../support/fakeClock';
import {
  addCustomSource,
  createFakePhone,
  getShownSourceNames,
  getShownTitles,
  launchApp,
  openSourceDetail,
  openTab,
  performAction,
  pressByRole,
  pressButton,
  pressText,
  pullList,
  relaunchApp,
  typeText,
} from '../support/launchApp';

installFakeClock();

const CUSTOM_SOURCE = {
  id: 'custom:1',
  name: 'Yerel',
  homepageUrl: 'https://yerel.example/',
  rssUrl: 'https://yerel.example/rss',
  category: 'gundem',
};

async function openSourceList(userData = {}) {
  const phone = createFakePhone();
  phone.seedUserData(userData);
  phone.internet.setFeed('yerel', createNumberedItems('Yerel', 2, 1));
  await launchApp(phone);
  await openTab('Gazeteler');
  return phone;
}

describe('the list', () => {
  test('sorts from A to Z through the sort menu', async () => {
    await openSourceList();

    await pressButton('Sırala');
    await pressByRole('radio', 'A–Z');

    expect(getShownSourceNames()).toEqual(['Alfa', 'Beta', 'Delta', 'Gama Spor']);
  });

  test.each([
    ['Beta', 'moveUp', ['Beta', 'Alfa']],
    ['Alfa', 'moveDown', ['Beta', 'Alfa']],
    ['Alfa', 'moveUp', ['Alfa', 'Beta']],
  ])("moves the favorite %s with a screen reader's action %s", async (name, actionName, expectedNames) => {
    await openSourceList({ favoriteIds: ['alfa', 'beta'] });

    await performAction(() =>
      fireEvent(screen.getByLabelText(`${name}: sırayı değiştir`), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );

    expect(getShownSourceNames(screen.getByTestId('favorite-list'))).toEqual(expectedNames);
  });

  test('requests a missing newspaper by e-mail, with the searched name', async () => {
    const phone = await openSourceList();
    await typeText('Gazete ara', 'Ege Postam');

    await pressButton('E-postayla isteyin');

    expect(phone.services.composeMail.mock.calls[0][0].body).toContain('gazete: Ege Postam');
  });
});

describe('the detail screen', () => {
  test('refreshes only its own source on a pull', async () => {
    const phone = await openSourceList();
    await pressText('Beta');
    phone.internet.requests.length = 0;

    await pullList();

    expect(phone.internet.getRequestedUrls()).toEqual(['https://beta.example/rss']);
  });

  test('explains a source without a feed', async () => {
    await openSourceList();

    await pressText('Delta');

    expect(screen.getByText('Haber akışı yok')).toBeOnTheScreen();
  });

  test('says why a source fails and when it last worked', async () => {
    const phone = await openSourceList();
    phone.internet.setFeed('beta', [], { status: 403 });
    await performAction(undefined, 7.5 * MINUTE_MS);

    await pressText('Beta');

    expect(screen.getByText('Site erişime izin vermedi (hata 403)')).toBeOnTheScreen();
    expect(screen.getByText('Son başarılı güncelleme: 7 dk önce')).toBeOnTheScreen();
  });

  test('marks a favorite that left the catalog', async () => {
    const phone = await openSourceList({ favoriteIds: ['alfa'] });
    phone.internet.setRoute(CATALOG_URL, { body: JSON.stringify(createManifest(2, SAME_MANIFEST.sources.slice(1))) });
    shiftClock(DAY_MS + 1);
    await relaunchApp(phone);

    await openSourceDetail('Alfa');

    expect(screen.getByText('Bu gazete listeden kaldırıldı')).toBeOnTheScreen();
  });

  test('opens the homepage in the article view', async () => {
    await openSourceList();
    await pressText('Beta');

    await pressButton('Ana sayfayı aç');

    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://beta.example/' });
  });

  test('hides the source from the feed', async () => {
    await openSourceList();
    await pressText('Beta');

    await pressByRole('switch', 'Akışta gizle');
    await pressButton('Geri');
    await openTab('Son Dakika');

    expect(getShownTitles()).toEqual(['Alfa 1', 'Gama Spor 1', 'Alfa 2', 'Gama Spor 2', 'Alfa 3', 'Gama Spor 3']);
  });

  test('deletes a custom source after a confirmation', async () => {
    await openSourceList({ customSources: [CUSTOM_SOURCE] });
    await pressText('Yerel');

    await pressButton('Gazeteyi sil');
    await pressButton('Sil');

    expect(getShownSourceNames()).toEqual(['Alfa', 'Beta', 'Gama Spor', 'Delta']);
  });
});

describe('the form', () => {
  test("brings a saved source's headlines without a manual refresh", async () => {
    await openSourceList();

    await addCustomSource('Yerel', ' yerel.example ', 'HTTPS://yerel.example/rss');
    await openTab('Son Dakika');

    expect(getShownTitles()[0]).toBe('Yerel 1');
  });

  test('rejects a feed that is already listed', async () => {
    await openSourceList();

    await addCustomSource('Kopya', 'kopya.example', 'http://WWW.alfa.example/rss/');

    expect(screen.getByText('Bu kaynak zaten listede')).toBeOnTheScreen();
  });

  test('saves an edited source with its own feed', async () => {
    await openSourceList({ customSources: [CUSTOM_SOURCE] });
    await pressText('Yerel');
    await pressButton('Düzenle');

    await typeText('Gazete adı', 'Yerel Posta');
    await pressButton('Kaydet');

    expect(getShownSourceNames()[0]).toBe('Yerel Posta');
  });

  test('finds the feed on the homepage and counts its items', async () => {
    const phone = await openSourceList();
    phone.internet.setRoute('https://yerel.example/', {
      body: '<head><link rel="alternate" type="application/rss+xml" href="/rss"></head>',
    });
    await pressButton('Gazete ekle');
    await typeText('Web adresi', 'yerel.example');

    await pressButton('Akışı dene');

    expect(screen.getByLabelText('RSS adresi')).toHaveDisplayValue('https://yerel.example/rss');
    expect(screen.getByText('2 haber bulundu')).toBeOnTheScreen();
  });

  test('names the cause of a failed feed test', async () => {
    const phone = await openSourceList();
    phone.internet.setRoute('https://yerel.example/sayfa', { body: '<html><body>Merhaba</body></html>' });
    await pressButton('Gazete ekle');
    await typeText('RSS adresi', 'yerel.example/sayfa');

    await pressButton('Akışı dene');

    expect(screen.getByText('Bu adres bir haber akışı değil')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await openSourceList();
    await pressButton('Gazete ekle');
    await typeText('Gazete adı', 'Yarım');

    await pressButton('Kapat');
    await pressButton('Düzenlemeye devam et');

    expect(screen.getByLabelText('Gazete adı')).toHaveDisplayValue('Yarım');
  });
});
