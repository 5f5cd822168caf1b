import { version } from '../package.json';
import { createDeviceServices } from '../src/platform/deviceServices';
import type { AdService, AppServices, BuildSettings, KeyValueStorage } from '../src/types/services';
import { createMockFetch, MOCK_CATALOG_URL, toMockUrl } from './mockRouting';

const SAMPLE_BUILD_SETTINGS: BuildSettings = {
  appVersion: version,
  catalogUrl: MOCK_CATALOG_URL,
  feedbackEmail: 'destek@yaziyor.example',
  ratingUrl: 'https://magaza.example/yaziyor',
  otherAppsUrl: 'https://magaza.example/gelistirici',
};

/** Keeps sample data apart from the release entry's, and from that of another feed directory. */
const KEY_PREFIX = `dev-${process.env.EXPO_PUBLIC_DEV_PROFILE ?? 'sample'}/`;

function createPrefixedStorage(storage: KeyValueStorage): KeyValueStorage {
  const removePrefix = (key: string) => key.slice(KEY_PREFIX.length);
  return {
    getItem: (key) => storage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => storage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
    getAllKeys: async () => (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).map(removePrefix),
    multiGet: async (keys) => {
      const entries = await storage.multiGet(keys.map((key) => KEY_PREFIX + key));
      return entries.map(([key, value]) => [removePrefix(key), value] as const);
    },
  };
}

/** The device's services, with every request sent to the mock server at `origin`. */
export function createMockServices(origin: string, ads: AdService): AppServices {
  const device = createDeviceServices();
  const resolveImageUrl = (url: string) => toMockUrl(origin, 'image', url);
  return {
    ...device,
    ads,
    resolveImageUrl,
    buildSettings: SAMPLE_BUILD_SETTINGS,
    fetch: createMockFetch(device.fetch, origin),
    storage: createPrefixedStorage(device.storage),
    openExternalUrl: (url) => device.openExternalUrl(toMockUrl(origin, 'page', url)),
    widgets: {
      ...device.widgets,
      saveThumbnail: (url, fileName) => device.widgets.saveThumbnail(resolveImageUrl(url), fileName),
    },
  };
}
