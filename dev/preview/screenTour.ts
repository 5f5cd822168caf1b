import type { Page } from '@playwright/test';
import type { MockServer } from '../mockServer/startMockServer';
import {
  getFirstHeadlineTitle,
  startRefresh,
  getVisible,
  goBack,
  openSourceDetail,
  openTab,
  pickBackupFile,
  pressButton,
  refreshFeed,
  updateStoredRecord,
  waitForRefresh,
} from './previewActions';

export interface Tour {
  page: Page;
  server: MockServer;
  /** Called once for each screen and state. */
  visitState(stateName: string): Promise<void>;
}

const SAMPLE_BACKUP = {
  formatVersion: 1,
  exportedAt: '2027-01-08T18:14:00.000Z',
  customSources: [
    { id: 'custom:1', name: 'Ege Postam', homepageUrl: 'https://egepostam.example/', category: 'gundem' },
  ],
  favorites: ['ntv', 'sabah', 'dunya'].map((sourceId, order) => ({ sourceId, order })),
  readCounts: { ntv: 12, sabah: 3 },
  settings: {},
  mutedWords: ['transfer'],
};

async function visitFirstLaunch({ page, server, visitState }: Tour): Promise<void> {
  server.setDefaultBehavior({ delayMs: 5000 });
  await page.goto(server.origin);
  await page.getByRole('progressbar').waitFor();
  await visitState('feed-loading');

  server.setDefaultBehavior({ statusCode: 500 });
  await page.reload();
  await page.getByText('Haberler yüklenemedi').waitFor();
  await visitState('feed-failed');
  await page.context().setOffline(true);
  await visitState('feed-empty-offline');
  await openTab(page, 'Öne Çıkanlar');
  await visitState('top-stories-empty-offline');
  await openTab(page, 'Son Dakika');

  server.setDefaultBehavior({});
  await page.context().setOffline(false);
  await waitForRefresh(page);
  await visitState('feed');
}

async function visitReading({ page, server, visitState }: Tour): Promise<void> {
  await pressButton(page, 'Kaydedilenler');
  await visitState('bookmarks-empty');
  await goBack(page);
  await (await getFirstHeadlineTitle(page)).click({ delay: 700 });
  await visitState('headline-menu');
  await pressButton(page, /^Kaydet$/);
  await (await getFirstHeadlineTitle(page)).click();
  await visitState('article');
  await pressButton(page, /^Kapat$/);
  await pressButton(page, 'Kaydedilenler');
  await visitState('bookmarks');
  await goBack(page);

  await pressButton(page, 'Başlıklarda ara');
  await visitState('search-start');
  await page.getByRole('searchbox').fill('yeni');
  await visitState('search-results');
  await page.getByRole('searchbox').fill('zzzz');
  await visitState('search-empty');
  await goBack(page);

  await page.context().setOffline(true);
  await visitState('feed-offline');
  await (await getFirstHeadlineTitle(page)).click();
  await visitState('article-offline');
  await pressButton(page, /^Kapat$/);
  await page.context().setOffline(false);

  await openTab(page, 'Öne Çıkanlar');
  await visitState('top-stories');
  if ((await getVisible(page.getByTestId('story')).count()) > 0) {
    await page.getByTestId('story').first().click();
    await visitState('story-coverage');
    await goBack(page);
  }

  await openTab(page, 'Son Dakika');
  server.setDefaultBehavior({ delayMs: 40 });
  // The last source in the fetch order answers after the scroll, so its headline waits behind the button.
  server.publishHeadline('gundem-kibris', 'Şehir merkezinde yeni park hizmete açıldı');
  await startRefresh(page);
  await page.getByTestId('feed-list').hover();
  await page.mouse.wheel(0, 420);
  await waitForRefresh(page);
  await visitState('feed-scrolled');

  server.setDefaultBehavior({ statusCode: 500, delayMs: 10 });
  await page.reload();
  await startRefresh(page);
  await page.getByText('Haberler yüklenemedi').waitFor();
  await visitState('feed-failed-with-items');
  server.setDefaultBehavior({ delayMs: 10 });
  await refreshFeed(page);
}

async function visitSources({ page, server, visitState }: Tour): Promise<void> {
  await openTab(page, 'Gazeteler');
  for (const name of ['Hürriyet', 'Sabah', 'Milliyet']) await pressButton(page, `${name}: favorilere ekle`);
  await visitState('sources');
  await pressButton(page, /^Sırala$/);
  await visitState('sources-sort');
  await page.getByRole('radio', { name: 'Özel' }).click();
  for (const [name, stateName] of [
    ['NTV', 'source-detail'],
    ['T24', 'source-without-feed'],
    ['Karar', 'source-failing'],
  ] as const) {
    await openSourceDetail(page, name);
    await visitState(stateName);
    await goBack(page);
  }

  await page.context().setOffline(true);
  await openSourceDetail(page, 'NTV');
  await visitState('source-offline');
  await goBack(page);
  await page.context().setOffline(false);

  await page.getByRole('searchbox').fill('Yerel Haber');
  await visitState('sources-not-found');
  await pressButton(page, 'Kendiniz ekleyin');
  await page.getByRole('textbox', { name: 'Web adresi' }).fill('ftp://x');
  await page.getByRole('textbox', { name: 'RSS adresi' }).fill('https://yerelhaber.example/rss');
  await pressButton(page, /^Kaydet$/);
  await pressButton(page, 'Akışı dene');
  await visitState('source-form');
  await pressButton(page, /^Kapat$/);
  await visitState('source-form-discard');
  await pressButton(page, 'Düzenlemeye devam et');
  await page.getByRole('textbox', { name: 'Web adresi' }).fill('yerelhaber.example');
  await pressButton(page, /^Kaydet$/);
  await openSourceDetail(page, 'Yerel Haber');
  await visitState('source-custom');
  await pressButton(page, 'Gazeteyi sil');
  await visitState('source-delete');
  await pressButton(page, /^Sil$/);

  await page.goto(server.origin);
  await visitState('feed-favorites');

  await updateStoredRecord(page, 'user-data', (text) => text.replace('"favoriteIds":[', '$&"halk-tv",'));
  await updateStoredRecord(page, 'catalog', (text) =>
    text.replace('"removedFromCatalog":false', '"removedFromCatalog":true'),
  );
  await page.reload();
  await visitState('feed-small-photo');
  await openTab(page, 'Gazeteler');
  await openSourceDetail(page, 'Hürriyet');
  await visitState('source-removed');
}

async function visitCrashAndAd({ page, visitState }: Tour): Promise<void> {
  await updateStoredRecord(page, 'user-data', (text) => text.replace(/("articlesOpenedSinceAd"):\d+/, '$1:4'));
  await page.reload();
  await (await getFirstHeadlineTitle(page)).click();
  // The first crash reloads the page.
  for (let crashCount = 0; crashCount < 2; crashCount += 1) {
    await page.frameLocator('iframe').getByRole('heading').first().waitFor();
    await page.evaluate(() => dispatchEvent(new Event('webviewcrash')));
  }
  await page.getByText('Sayfa açılamadı').waitFor();
  await visitState('article-crashed');
  await pressButton(page, /^Kapat$/);
  await page.getByText('Örnek reklam').waitFor();
  await visitState('sample-ad');
}

async function visitSettings({ page, server, visitState }: Tour): Promise<void> {
  await page.goto(`${server.origin}/?cellular`);
  await openTab(page, 'Ayarlar');
  await visitState('settings');
  await page.getByRole('switch', { name: /Fotoğraflar/ }).click();
  await pressButton(page, 'Sessize alınan kelimeler');
  await visitState('muted-words-empty');
  await page.getByRole('textbox').fill('derbi');
  await pressButton(page, /^Sessize al$/);
  await visitState('muted-words');
  await goBack(page);

  await pickBackupFile(page, JSON.stringify(SAMPLE_BACKUP));
  await visitState('restore-preview');
  await pressButton(page, 'Vazgeç');
  await pickBackupFile(page, '{');
  await visitState('restore-error');
  await pressButton(page, 'Tamam');

  await pressButton(page, 'Gizlilik tercihleri');
  await visitState('privacy-preferences');
  await pressButton(page, 'Okuma özetim');
  await visitState('reading-summary');
  await goBack(page);
  await pressButton(page, 'Hata kayıtları');
  await visitState('diagnostics-log');
  await goBack(page);
  await page.getByRole('switch', { name: 'Kullanım istatistikleri' }).click();
  await goBack(page);
  await pressButton(page, 'Okuma özetim');
  await visitState('reading-summary-off');
  await goBack(page);

  await pressButton(page, 'Gizlilik politikası');
  await visitState('privacy-policy');
  await goBack(page);
  await pressButton(page, 'Yardım');
  await pressButton(page, 'Akış ne zaman yenilenir?');
  await visitState('help');
  await goBack(page);
  await pressButton(page, 'Geri bildirim');
  await visitState('feedback-address');
  await pressButton(page, 'Tamam');
  await openTab(page, 'Son Dakika');
  await visitState('feed-text-only');
}

/** The user data that the tour expects at its start. */
export function getTourUserData(textScale: number) {
  return { settings: { textScale, consent: { analytics: true, diagnostics: true } } };
}

/** Walks through every screen and state, from a fresh install. */
export async function runScreenTour(tour: Tour): Promise<void> {
  tour.server.setSourceBehavior('karar', { statusCode: 503 });
  await visitFirstLaunch(tour);
  await visitReading(tour);
  await visitSources(tour);
  await visitCrashAndAd(tour);
  await visitSettings(tour);
}
