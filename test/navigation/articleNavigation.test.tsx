import { screen } from '@testing-library/react-native';
import { createArticleLink } from '../../src/domain/articleLink';
import { createItemId } from '../../src/domain/feedItems';
import { installFakeClock } from '../support/fakeClock';
import {
  createFakePhone,
  emitWebViewEvent,
  launchApp,
  openTab,
  performAction,
  pressButton,
  pressText,
  pullList,
  setWindowWidth,
} from '../support/launchApp';

installFakeClock();

const ALFA_URL = 'https://alfa.example/Alfa%201';
const ALFA_LINK = createArticleLink(createItemId('alfa', ALFA_URL));

describe('a deep link', () => {
  test('opens the article with the feed behind it', async () => {
    const phone = createFakePhone();
    await launchApp(phone);
    await openTab('Ayarlar');
    await pressButton('Yardım');

    await phone.openLink(ALFA_LINK);
    await pressButton('Kapat');

    expect(screen.getByText('Beta 1')).toBeOnTheScreen();
  });

  test('replaces an open article', async () => {
    const phone = createFakePhone();
    await launchApp(phone);
    await pressText('Beta 1');

    await phone.openLink(ALFA_LINK);

    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: ALFA_URL });
  });

  test('opens an item that has since left the feed', async () => {
    const phone = createFakePhone();
    await launchApp(phone);
    phone.internet.setFeed('alfa', [{ title: 'Başka haber' }]);
    await pullList();

    await phone.openLink(ALFA_LINK);

    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: ALFA_URL });
  });

  test('shows the feed and a message for an id that is unknown, even if it is a URL', async () => {
    const phone = createFakePhone();
    await launchApp(phone);

    await phone.openLink(createArticleLink(ALFA_URL));

    expect(screen.getByText('Bu haber artık bulunamıyor')).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});

describe('the split view', () => {
  test('marks the row of the article beside the list', async () => {
    await launchApp(createFakePhone(), { width: 1024 });

    await pressText('Beta 1');

    expect(screen.getByRole('link', { selected: true })).toHaveTextContent(/Beta 1/);
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test.each([
    [390, 1024],
    [1024, 390],
  ])('keeps the current page when the width changes from %i to %i', async (width, newWidth) => {
    await launchApp(createFakePhone(), { width });
    await pressText('Alfa 1');
    await emitWebViewEvent('onNavigationStateChange', { url: 'https://alfa.example/ikinci', canGoBack: true });

    await performAction(() => setWindowWidth(newWidth));

    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://alfa.example/ikinci' });
  });
});
