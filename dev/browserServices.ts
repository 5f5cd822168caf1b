import type { AdService, AppServices, BackupFiles, Connectivity, DeepLinks } from '../src/types/services';
import type { ThemePreference } from '../src/types/userData';
import { getBrowserMockOrigin } from './browserMockOrigin';
import { createMockServices } from './mockServices';
import { BrowserRefreshControl } from './standIns/BrowserRefreshControl';
import { BrowserWebView } from './standIns/BrowserWebView';
import { emptyWidgetHost } from './standIns/emptyWidgetHost';

/** Add ?cellular to the address to play mobile data. */
const connectivity: Connectivity = {
  getStatus: async () => ({
    isOnline: navigator.onLine,
    isCellular: new URLSearchParams(location.search).has('cellular'),
  }),
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => connectivity.getStatus().then(listener), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null,
        );
      };
      input.click();
    }),
};

/** The address's fragment plays the link: #app://article?id=... */
const deepLinks: DeepLinks = {
  consumeInitialUrl: () => location.hash.slice(1) || null,
  subscribe(listener) {
    const handleHashChange = () => listener(location.hash.slice(1));
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};

/** Asynchronous, like the phone's call. It restyles the whole document, so it follows the next frame. */
function setNativeTheme(theme: ThemePreference): void {
  const applyTheme = () => (document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme);
  requestAnimationFrame(() => setTimeout(applyTheme));
}

/** Replaces what a browser lacks. */
export function createBrowserServices(ads: AdService): AppServices {
  return {
    ...createMockServices(getBrowserMockOrigin(), ads),
    connectivity,
    backupFiles,
    deepLinks,
    widgets: emptyWidgetHost,
    composeMail: async () => false,
    shareLink: (title, url) => navigator.clipboard.writeText(`${title}\n${url}`),
    setNativeTheme,
    subscribeToBackButton: () => () => {},
    WebView: BrowserWebView,
    RefreshControl: BrowserRefreshControl,
    // With a larger distance, the browser starts scrolling before the drag activates.
    dragActivationDistance: 1,
  };
}
