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
  waitForRefresh,
} from './previewActions';

export interface Tour {
  page: Page;
  server: MockServer;
  /** Called once for each screen and state. */
  visit(stateName: string): Promise<void>;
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

async function visitFirstLaunch({ page, server, visit }: Tour): Promise<void> {
  server.setDefaultBehavior({ delayMs: 5000 });
  await page.goto(server.origin);
  await page.getByRole('progressbar').waitFor();
  await visit('feed-loading');

  server.setDefaultBehavior({ statusCode: 500 });
  await page.reload();
  await page.getByText('Haberler yüklenemedi').waitFor();
  await visit('feed-failed');
  await page.context().setOffline(true);
  await visit('feed-empty-offline');
  await openTab(page, 'Öne Çıkanlar');
  await visit('top-stories-empty-offline');
  await openTab(page, 'Son Dakika');

  server.setDefaultBehavior({});
  await page.context().setOffline(false);
  await waitForRefresh(page);
  await visit('feed');
}

async function visitReading({ page, server, visit }: Tour): Promise<void> {
  await pressButton(page, 'Kaydedilenler');
  await visit('bookmarks-empty');
  await goBack(page);
  await (await getFirstHeadlineTitle(page)).click({ delay: 700 });
  await visit('headline-menu');
  await pressButton(page, /^Kaydet$/);
  await (await getFirstHeadlineTitle(page)).click();
  await visit('article');
  await pressButton(page, /^Kapat$/);
  await pressButton(page, 'Kaydedilenler');
  await visit('bookmarks');
  await goBack(page);

  await pressButton(page, 'Başlıklarda ara');
  await visit('search-start');
  await page.getByRole('searchbox').fill('yeni');
  await visit('search-results');
  await page.getByRole('searchbox').fill('zzzz');
  await visit('search-empty');
  await goBack(page);

  await page.context().setOffline(true);
  await visit('feed-offline');
  await (await getFirstHeadlineTitle(page)).click();
  await visit('article-offline');
  await pressButton(page, /^Kapat$/);
  await page.context().setOffline(false);

  await openTab(page, 'Öne Çıkanlar');
  await visit('top-stories');
  if ((await getVisible(page.getByTestId('story')).count()) > 0) {
    await page.getByTestId('story').first().click();
    await visit('story-coverage');
    await goBack(page);
  }

  await openTab(page, 'Son Dakika');
  server.setDefaultBehavior({ delayMs: 40 });
  server.publishHeadline('sabah', 'Şehir merkezinde yeni park hizmete açıldı');
  await startRefresh(page);
  await page.getByTestId('feed-list').hover();
  await page.mouse.wheel(0, 420);
  await waitForRefresh(page);
  await visit('feed-scrolled');
  server.setDefaultBehavior({});
}

async function visitSources({ page, server, visit }: Tour): Promise<void> {
  await openTab(page, 'Gazeteler');
  for (const name of ['Hürriyet', 'Sabah', 'Milliyet']) await pressButton(page, `${name}: favorilere ekle`);
  await visit('sources');
  await pressButton(page, /^Sırala$/);
  await visit('sources-sort');
  await page.getByRole('radio', { name: 'Özel' }).click();
  for (const [name, stateName] of [
    ['NTV', 'source-detail'],
    ['T24', 'source-without-feed'],
    ['Karar', 'source-failing'],
  ] as const) {
    await openSourceDetail(page, name);
    await visit(stateName);
    await goBack(page);
  }

  await page.getByRole('searchbox').fill('Yerel Haber');
  await visit('sources-not-found');
  await pressButton(page, 'Kendiniz ekleyin');
  await page.getByRole('textbox', { name: 'Web adresi' }).fill('ftp://x');
  await page.getByRole('textbox', { name: 'RSS adresi' }).fill('https://yerelhaber.example/rss');
  await pressButton(page, /^Kaydet$/);
  await pressButton(page, 'Akışı dene');
  await visit('source-form');
  await pressButton(page, /^Kapat$/);
  await visit('source-form-discard');
  await pressButton(page, 'Düzenlemeye devam et');
  await page.getByRole('textbox', { name: 'Web adresi' }).fill('yerelhaber.example');
  await pressButton(page, /^Kaydet$/);
  await openSourceDetail(page, 'Yerel Haber');
  await visit('source-custom');
  await pressButton(page, 'Gazeteyi sil');
  await visit('source-delete');
  await pressButton(page, /^Sil$/);

  await page.goto(server.origin);
  await visit('feed-favorites');
  await page.goto(`${server.origin}/?cellular`);
}

async function visitSettings({ page, visit }: Tour): Promise<void> {
  await openTab(page, 'Ayarlar');
  await visit('settings');
  await page.getByRole('switch', { name: /Fotoğraflar/ }).click();
  await pressButton(page, 'Sessize alınan kelimeler');
  await visit('muted-words-empty');
  await page.getByRole('textbox').fill('derbi');
  await pressButton(page, /^Sessize al$/);
  await visit('muted-words');
  await goBack(page);

  await pickBackupFile(page, JSON.stringify(SAMPLE_BACKUP));
  await visit('restore-preview');
  await pressButton(page, 'Vazgeç');
  await pickBackupFile(page, '{');
  await visit('restore-error');
  await pressButton(page, 'Tamam');

  await pressButton(page, 'Gizlilik tercihleri');
  await visit('privacy-preferences');
  await pressButton(page, 'Okuma özetim');
  await visit('reading-summary');
  await goBack(page);
  await pressButton(page, 'Hata kayıtları');
  await visit('diagnostics-log');
  await goBack(page);
  await page.getByRole('switch', { name: 'Kullanım istatistikleri' }).click();
  await goBack(page);
  await pressButton(page, 'Okuma özetim');
  await visit('reading-summary-off');
  await goBack(page);

  await pressButton(page, 'Gizlilik politikası');
  await visit('privacy-policy');
  await goBack(page);
  await pressButton(page, 'Yardım');
  await pressButton(page, 'Akış ne zaman yenilenir?');
  await visit('help');
  await goBack(page);
  await pressButton(page, 'Geri bildirim');
  await visit('feedback-address');
  await pressButton(page, 'Tamam');
  await openTab(page, 'Son Dakika');
  await visit('feed-text-only');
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
  await visitSettings(tour);
}
