import { fireEvent, screen } from '@testing-library/react-native';
import { installFakeClock } from '../support/fakeClock';
import {
  createFakePhone,
  getShownTitles,
  launchApp,
  openTab,
  performAction,
  pressButton,
  pressText,
  pullList,
  typeText,
} from '../support/launchApp';

installFakeClock();

const longPressText = (text) => performAction(() => fireEvent(screen.getByText(text), 'longPress'));

describe('stories', () => {
  const TITLES = [
    'Meteoroloji 21 il için kar uyarısı yaptı',
    'Meteoroloji’den 21 ile kar uyarısı',
    'Kar uyarısı: Meteoroloji 21 ili saydı',
  ];

  function createPhoneWithStory() {
    const phone = createFakePhone();
    ['alfa', 'beta', 'gama'].forEach((sourceId, index) =>
      phone.internet.setFeed(sourceId, [{ title: TITLES[index], minutesAgo: 30 - index }]),
    );
    return phone;
  }

  test("the badge opens every paper's headline in time order, with the first marked", async () => {
    await launchApp(createPhoneWithStory());

    await performAction(() => fireEvent.press(screen.getAllByRole('button', { name: '3 gazete yazıyor' })[0]));

    expect(getShownTitles()).toEqual(TITLES);
    expect(screen.getByText('İlk yazan')).toBeOnTheScreen();
  });

  test('the top stories tab lists a story once', async () => {
    await launchApp(createPhoneWithStory());

    await openTab('Öne Çıkanlar');

    expect(getShownTitles()).toEqual([TITLES[2]]);
  });

  test('the top stories tab explains that it is empty', async () => {
    await launchApp(createFakePhone());

    await openTab('Öne Çıkanlar');

    expect(screen.getByText('Henüz öne çıkan haber yok')).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  test('a bookmark outlives its item in the feed', async () => {
    const phone = createFakePhone();
    await launchApp(phone);
    await longPressText('Beta 1');
    await pressButton('Kaydet');
    phone.internet.setFeed('beta', [{ title: 'Başka haber' }]);
    await pullList();

    await pressButton('Kaydedilenler');

    expect(getShownTitles()).toEqual(['Beta 1']);
  });

  test('a removal can be undone', async () => {
    await launchApp(createFakePhone());
    await pressText('Beta 1');
    await pressButton('Haberi kaydet');
    await pressButton('Kaydedilenlerden çıkar');

    await pressButton('Geri al');

    expect(screen.getByRole('button', { name: 'Kaydedilenlerden çıkar' })).toBeOnTheScreen();
  });

  test('a bookmark keeps the name of a deleted source', async () => {
    const phone = createFakePhone();
    phone.seedUserData({ bookmarks: require('../fixtures/backup-format-1.json').bookmarks });
    await launchApp(phone);

    await pressButton('Kaydedilenler');

    expect(screen.getByText('Çeşme Postası')).toBeOnTheScreen();
  });
});

test("the headline menu leads to the headline's paper", async () => {
  await launchApp(createFakePhone());
  await longPressText('Beta 1');

  await pressButton('Gazeteye git');

  expect(getShownTitles()).toEqual(['Beta 1', 'Beta 2', 'Beta 3', 'Beta 4']);
});

test('search finds stored headlines offline and highlights the match', async () => {
  const phone = createFakePhone();
  phone.internet.setFeed('beta', [{ title: 'Boğaz’da ışık gösterisi' }]);
  await launchApp(phone);
  await performAction(() => phone.setNetwork({ isOnline: false }));
  await pressButton('Başlıklarda ara');

  await typeText('Başlıklarda ara', 'ISIK');

  expect(getShownTitles()).toEqual(['Boğaz’da ışık gösterisi']);
  expect(screen.getByTestId('search-match')).toHaveTextContent('ışık');
});

test('a rendering error shows the recovery screen, from which the app restarts', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createFakePhone();
  phone.services.WebView = () => {
    throw new Error('render failed');
  };
  await launchApp(phone);

  await pressText('Alfa 1');
  expect(screen.getByText('Bir sorun oluştu')).toBeOnTheScreen();
  await pressButton('Yeniden dene');

  expect(screen.getByText('Alfa 1')).toBeOnTheScreen();
  consoleError.mockRestore();
});
