import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { installFakeClock } from '../support/fakeClock';
import {
  createFakePhone,
  emitWebViewEvent,
  launchApp,
  performAction,
  pressButton,
  pressText,
  relaunchApp,
} from '../support/launchApp';

installFakeClock();

const ARTICLE_URL = 'https://alfa.example/Alfa%201';
const SECOND_URL = 'https://www.baska.example/sayfa';
const CRASH_EVENT = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';

const getWebViewProps = () => screen.getByTestId('web-view').props;
const navigateInPage = () =>
  emitWebViewEvent('onNavigationStateChange', { url: SECOND_URL, canGoBack: true, canGoForward: false });

async function openArticle(phone = createFakePhone()) {
  await launchApp(phone);
  await pressText('Alfa 1');
  return phone;
}

test("shows the current page's host", async () => {
  await openArticle();

  await navigateInPage();

  expect(screen.getByText('baska.example')).toBeOnTheScreen();
});

test('does not feed a navigation back into the source', async () => {
  await openArticle();

  await navigateInPage();

  expect(getWebViewProps().source).toEqual({ uri: ARTICLE_URL });
});

test('hides the progress bar when the page has loaded', async () => {
  await openArticle();

  await emitWebViewEvent('onLoadProgress', { nativeEvent: { progress: 1 } });

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('lets a page load only http(s) and blank frames, and never another app', async () => {
  await openArticle();
  const { onShouldStartLoadWithRequest, originWhitelist } = getWebViewProps();
  const urls = [
    'https://a.example',
    'http://a.example',
    'about:blank',
    'app://article?id=1',
    'intent://x',
    'tel:1',
    'file:///x',
  ];

  const allowedUrls = urls.filter((url) => onShouldStartLoadWithRequest({ url }));

  expect(allowedUrls).toEqual(['https://a.example', 'http://a.example', 'about:blank']);
  expect(originWhitelist).toEqual(['*']);
});

test('loads new-window links in the same view', async () => {
  await openArticle();

  expect(getWebViewProps().setSupportMultipleWindows).toBe(false);
  expect(getWebViewProps().onOpenWindow).toBeUndefined();
});

test('switches to desktop mode at once, at the current page', async () => {
  await openArticle();
  await navigateInPage();

  await pressButton('Masaüstü görünümüne geç');

  expect(getWebViewProps()).toMatchObject({
    source: { uri: SECOND_URL },
    contentMode: 'desktop',
    userAgent: expect.stringContaining('Macintosh'),
  });
});

test('remembers desktop mode', async () => {
  const phone = await openArticle();
  await pressButton('Masaüstü görünümüne geç');

  await relaunchApp(phone);
  await pressText('Beta 1');

  expect(getWebViewProps().contentMode).toBe('desktop');
});

test('retries a failed second navigation at the failed URL', async () => {
  await openArticle();
  if (Platform.OS === 'ios') await navigateInPage();
  await emitWebViewEvent('onError', {
    nativeEvent: { url: Platform.OS === 'ios' ? ARTICLE_URL : SECOND_URL },
    preventDefault: jest.fn(),
  });

  await pressButton('Yenile');

  expect(getWebViewProps().source).toEqual({ uri: SECOND_URL });
});

test('reloads the current page after a crash', async () => {
  await openArticle();
  await navigateInPage();

  await emitWebViewEvent(CRASH_EVENT);

  expect(getWebViewProps().source).toEqual({ uri: SECOND_URL });
});

test('shows an error after a second crash', async () => {
  await openArticle();
  await emitWebViewEvent(CRASH_EVENT);

  await emitWebViewEvent(CRASH_EVENT);

  expect(screen.getByText('Sayfa açılamadı')).toBeOnTheScreen();
});

test('allows another automatic reload after a return to the foreground', async () => {
  const phone = await openArticle();
  await emitWebViewEvent(CRASH_EVENT);
  await performAction(() => phone.setForeground(true));

  await emitWebViewEvent(CRASH_EVENT);

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test("goes back in the page on Android's back button", async () => {
  const phone = await openArticle();
  await navigateInPage();

  await phone.pressBackButton();

  expect(phone.webViewHandle.goBack).toHaveBeenCalledTimes(1);
});

test('shares the headline with its link', async () => {
  const phone = await openArticle();

  await pressButton('Paylaş');

  expect(phone.services.shareLink).toHaveBeenCalledWith('Alfa 1', ARTICLE_URL);
});

test('opens the current page in the browser', async () => {
  const phone = await openArticle();
  await navigateInPage();

  await pressButton('Tarayıcıda aç');

  expect(phone.services.openExternalUrl).toHaveBeenCalledWith(SECOND_URL);
});

test.each([true, false])('sets third-party cookies to the personalized-ads consent (%s)', async (personalizedAds) => {
  const phone = createFakePhone();
  phone.seedUserData({ settings: { consent: { personalizedAds } } });

  await openArticle(phone);

  expect(getWebViewProps().thirdPartyCookiesEnabled).toBe(personalizedAds);
});
