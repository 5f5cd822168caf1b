import { type SyntheticEvent, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type {
  WebViewErrorEvent,
  WebViewNavigation,
  WebViewProgressEvent,
  WebViewRenderProcessGoneEvent,
} from 'react-native-webview/lib/WebViewTypes';
import type { AppWebViewProps } from '../../src/types/services';
import { getBrowserMockOrigin } from '../browserMockOrigin';
import { toMockPageUrl, toPublisherUrl } from '../mockRouting';

/** Shows the mock server's pages in an iframe, with its own history and the events that the app reads. */
export function BrowserWebView({
  ref,
  source,
  contentMode,
  onLoadProgress,
  onNavigationStateChange,
  onError,
  onRenderProcessGone,
}: AppWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [history, setHistory] = useState({ urls: [source.uri], index: 0 });
  const url = history.urls[history.index] ?? source.uri;

  useImperativeHandle(ref, () => ({
    goBack: () => setHistory({ ...history, index: history.index - 1 }),
    goForward: () => setHistory({ ...history, index: history.index + 1 }),
  }));

  const reportProgress = (progress: number) => onLoadProgress?.({ nativeEvent: { progress } } as WebViewProgressEvent);

  const loadPage = useEffectEvent(async (signal: AbortSignal) => {
    const origin = getBrowserMockOrigin();
    onNavigationStateChange?.({
      url,
      canGoBack: history.index > 0,
      canGoForward: history.index < history.urls.length - 1,
    } as WebViewNavigation);
    reportProgress(0.6);
    try {
      const response = await fetch(toMockPageUrl(origin, url, contentMode === 'desktop'), { signal });
      const html = await response.text();
      frameRef.current?.setAttribute('srcdoc', html.replace('<head>', `<head><base href="${origin}">`));
      reportProgress(1);
    } catch {
      if (!signal.aborted) onError?.({ nativeEvent: { url }, preventDefault: () => {} } as WebViewErrorEvent);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadPage(controller.signal);
    return () => controller.abort();
  }, [history]);

  // To play a crash, run dispatchEvent(new Event('webviewcrash')) in the browser's console.
  useEffect(() => {
    const reportCrash = () =>
      onRenderProcessGone?.({ nativeEvent: { didCrash: true } } as WebViewRenderProcessGoneEvent);
    window.addEventListener('webviewcrash', reportCrash);
    return () => window.removeEventListener('webviewcrash', reportCrash);
  }, [onRenderProcessGone]);

  function interceptLinks({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    for (const link of currentTarget.contentDocument?.querySelectorAll('a') ?? []) {
      link.onclick = (event) => {
        event.preventDefault();
        setHistory(({ urls, index }) => ({
          urls: [...urls.slice(0, index + 1), toPublisherUrl(link.href)],
          index: index + 1,
        }));
      };
    }
  }

  return (
    <iframe
      ref={frameRef}
      title="Haber sayfası"
      onLoad={interceptLinks}
      style={{ flex: 1, width: '100%', border: 0, background: '#fff' }}
    />
  );
}
