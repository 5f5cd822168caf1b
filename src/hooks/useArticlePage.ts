import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { OpenArticle } from '../store/appState';
import type { AppWebViewProps, WebViewHandle } from '../types/services';
import { hasHttpScheme } from '../utils/url';
import { useActions, useServices, useSetting } from './useAppContext';
import { useBackButton } from './useBackButton';
import { useIsOnline } from './useDevice';

const DESKTOP_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15';
const NO_HISTORY = { canGoBack: false, canGoForward: false };

export type PageError = 'connection' | 'crash';

/** iOS also asks about each iframe. Any other scheme would open another app. */
function isAllowedUrl(url: string): boolean {
  return hasHttpScheme(url) || url === 'about:blank' || url === 'about:srcdoc';
}

/**
 * Drives the article's web view. A retry, a crash and a mode change all mount a new view at the current URL:
 * Android cannot reuse a crashed view, and iOS reads `contentMode` only once.
 */
export function useArticlePage(article: OpenArticle) {
  const { lifecycle } = useServices();
  const { setArticleUrl, updateSettings } = useActions();
  const desktopMode = useSetting('desktopMode');
  const { personalizedAds } = useSetting('consent');
  const isOnline = useIsOnline();

  const webViewRef = useRef<WebViewHandle>(null);
  const hasReloadedAfterCrash = useRef(false);
  const [mount, setMount] = useState({ key: 0, source: { uri: article.url } });
  const [error, setError] = useState<PageError | null>(isOnline ? null : 'connection');
  const [progress, setProgress] = useState(0);
  const [history, setHistory] = useState(NO_HISTORY);

  // iOS also ends the process of a healthy page in the background.
  useEffect(() => lifecycle.subscribe(() => (hasReloadedAfterCrash.current = false)), [lifecycle]);

  const goBack = useCallback(() => webViewRef.current?.goBack(), []);
  const goForward = useCallback(() => webViewRef.current?.goForward(), []);
  useBackButton(history.canGoBack ? goBack : null);

  function reloadPage(): void {
    setMount(({ key }) => ({ key: key + 1, source: { uri: article.url } }));
    setError(null);
    setProgress(0);
    setHistory(NO_HISTORY);
  }

  function showError(pageError: PageError): void {
    setError(pageError);
    setHistory(NO_HISTORY);
  }

  function handleCrash(): void {
    if (hasReloadedAfterCrash.current) showError('crash');
    else reloadPage();
    hasReloadedAfterCrash.current = true;
  }

  function toggleDesktopMode(): void {
    updateSettings({ desktopMode: !desktopMode });
    reloadPage();
  }

  const webViewProps: AppWebViewProps = {
    ref: webViewRef,
    source: mount.source,
    userAgent: desktopMode ? DESKTOP_USER_AGENT : undefined,
    contentMode: desktopMode ? 'desktop' : 'mobile',
    thirdPartyCookiesEnabled: personalizedAds,
    // A URL outside the whitelist would go to Linking.openURL before the handler below is asked.
    originWhitelist: ['*'],
    onShouldStartLoadWithRequest: ({ url }) => isAllowedUrl(url),
    // With multiple windows, Android loads a new-window link in an invisible view.
    setSupportMultipleWindows: false,
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
    onLoadProgress: ({ nativeEvent }) => setProgress(nativeEvent.progress),
    onNavigationStateChange: ({ url, canGoBack, canGoForward }) => {
      if (hasHttpScheme(url)) setArticleUrl(url);
      setHistory({ canGoBack, canGoForward });
    },
    onError: (event) => {
      // Suppresses the library's English error view.
      event.preventDefault();
      // Android's event names the failed URL. iOS names the previous page, and reported the failed URL at load start.
      const failedUrl = Platform.OS === 'android' ? event.nativeEvent.url : article.url;
      if (!hasHttpScheme(failedUrl)) return;
      setArticleUrl(failedUrl);
      showError('connection');
    },
    onContentProcessDidTerminate: handleCrash,
    onRenderProcessGone: handleCrash,
  };

  return {
    webViewKey: mount.key,
    webViewProps,
    error,
    progress,
    ...history,
    desktopMode,
    goBack,
    goForward,
    reloadPage,
    toggleDesktopMode,
  };
}
