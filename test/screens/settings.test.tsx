import { fireEvent, screen, within } from '@testing-library/react-native';
import { StarIcon } from '../../src/components/ui/icons';
import { BACKUP_ERRORS, NOTICES } from '../../src/config/strings/messages';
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
  typeText,
} from '../support/launchApp';

installFakeClock();

async function openSettings(phone = createFakePhone()) {
  await launchApp(phone);
  await openTab('Ayarlar');
  return phone;
}

function createPhoneWithFailingSource(diagnostics) {
  const phone = createFakePhone();
  phone.seedUserData({ settings: { consent: { diagnostics } } });
  phone.internet.setFeed('beta', [], { status: 500 });
  return phone;
}

test('scales list text with the slider', async () => {
  await openSettings();

  await performAction(() => fireEvent(screen.getByLabelText('Yazı boyutu'), 'valueChange', 3));
  await openTab('Son Dakika');

  expect(screen.getByText('Beta 1')).toHaveStyle({ fontSize: 16 * 1.3 });
});

test('applies a chosen theme to the icons of a screen that was hidden', async () => {
  const phone = createFakePhone();
  phone.seedUserData({ favoriteIds: ['beta'] });
  await openSettings(phone);

  await pressByRole('radio', 'Koyu');
  await openTab('Son Dakika');

  expect(within(screen.getByTestId('feed-list')).UNSAFE_getByType(StarIcon).props).toMatchObject({
    color: PALETTES.dark.favorite,
    fill: PALETTES.dark.favorite,
  });
});

test("names the backup after today's date", async () => {
  const phone = await openSettings();

  await pressButton(/^Yedekle/);

  expect(phone.services.backupFiles.shareFile).toHaveBeenCalledWith(
    'yaziyor-yedek-2027-01-10.json',
    expect.any(String),
  );
});

test('previews the counts of a backup', async () => {
  const phone = await openSettings();
  phone.setPickedFile(JSON.stringify(require('../fixtures/backup-format-1.json')));

  await pressButton('Yedekten geri yükle');

  expect(screen.getByLabelText('3 favori')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 eklenen gazete')).toBeOnTheScreen();
});

test('explains why a file is not a backup', async () => {
  const phone = await openSettings();
  phone.setPickedFile('{"name": "another app"}');

  await pressButton('Yedekten geri yükle');

  expect(screen.getByText(BACKUP_ERRORS.otherApp)).toBeOnTheScreen();
});

test('reports a change that could not be saved', async () => {
  const phone = await openSettings();
  phone.storage.getWriteFault = () => 'fail';

  await pressByRole('radio', 'Koyu');

  expect(screen.getByText(NOTICES.saveFailed)).toBeOnTheScreen();
});

test('summarizes reading with the analytics consent', async () => {
  const phone = createFakePhone();
  phone.seedUserData({ settings: { consent: { analytics: true } } });
  await launchApp(phone);
  await pressText('Alfa 1');
  await pressButton('Kapat');

  await openTab('Ayarlar');
  await pressButton('Okuma özetim');

  expect(screen.getByLabelText('10 Ocak Pazar: 1 haber')).toBeOnTheScreen();
});

test('shows source failures in the diagnostics log', async () => {
  await openSettings(createPhoneWithFailingSource(true));

  await pressButton('Gizlilik tercihleri');
  await pressButton('Hata kayıtları');

  expect(screen.getByText('Sitede bir arıza var (hata 500)')).toBeOnTheScreen();
});

test.each([true, false])('adds the log to feedback mail only with the diagnostics consent (%s)', async (hasConsent) => {
  const phone = await openSettings(createPhoneWithFailingSource(hasConsent));

  await pressButton(/^Geri bildirim/);

  expect(phone.services.composeMail.mock.calls[0][0].body.includes('hata 500')).toBe(hasConsent);
});

test('shows the feedback address when there is no mail account', async () => {
  const phone = await openSettings();
  phone.services.composeMail.mockResolvedValue(false);

  await pressButton(/^Geri bildirim/);

  expect(screen.getByText('destek@yaziyor.example')).toBeOnTheScreen();
});

test.each([
  ['Uygulamayı değerlendirin', 'https://magaza.example/yaziyor'],
  ['Diğer uygulamalarımız', 'https://magaza.example/gelistirici'],
])('"%s" opens the store', async (label, expectedUrl) => {
  const phone = await openSettings();

  await pressButton(label);

  expect(phone.services.openExternalUrl).toHaveBeenCalledWith(expectedUrl);
});

test('expands a help question', async () => {
  await openSettings();
  await pressButton('Yardım');

  await pressButton('Bazı başlıklar neden soluk?');

  expect(screen.getByText(/Daha önce açtığınız haberler/)).toBeOnTheScreen();
});

describe('muted words', () => {
  async function muteWord(word) {
    await openSettings();
    await pressButton('Sessize alınan kelimeler');
    await typeText('Kelime veya ifade', word);
    await pressButton('Sessize al');
  }

  test('show how many headlines they hide', async () => {
    await muteWord('ALFA');

    expect(screen.getByText('Şu an 4 başlığı gizliyor')).toBeOnTheScreen();
  });

  test('hide headlines from the feed', async () => {
    await muteWord('alfa');

    await pressButton('Geri');
    await openTab('Son Dakika');

    expect(getShownTitles()).toEqual(['Beta 1', 'Gama Spor 1', 'Beta 2', 'Gama Spor 2', 'Beta 3', 'Gama Spor 3']);
  });
});
