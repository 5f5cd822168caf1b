import Constants from 'expo-constants';
import { storeUrl } from 'expo-store-review';
import { Platform } from 'react-native';
import type { BuildEnvironment } from '../config/buildEnvironment';
import type { BuildSettings } from '../types/services';

/** The stores ration the in-app review dialog and may show nothing, so the rating row opens the store page. */
function getRatingUrl(): string | null {
  const listingUrl = storeUrl();
  if (listingUrl === null || Platform.OS !== 'ios') return listingUrl;
  const url = new URL(listingUrl);
  url.searchParams.set('action', 'write-review');
  return url.href;
}

/** app.config.ts has validated these values. */
export function readBuildSettings(): BuildSettings {
  const environment: Partial<BuildEnvironment> = Constants.expoConfig?.extra?.buildEnvironment ?? {};
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    catalogUrl: environment.CATALOG_URL ?? null,
    feedbackEmail: environment.FEEDBACK_EMAIL ?? null,
    ratingUrl: getRatingUrl(),
    otherAppsUrl:
      (Platform.OS === 'ios' ? environment.APP_STORE_DEVELOPER_URL : environment.PLAY_STORE_DEVELOPER_URL) ?? null,
  };
}
