import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { openURL } from 'expo-linking';
import { Appearance, BackHandler, RefreshControl, Share } from 'react-native';
import { WebView } from 'react-native-webview';
import bundledManifest from '../../catalog/manifest.json';
import type { AdService, AppServices } from '../types/services';
import { backupFiles } from './backupFiles';
import { readBuildSettings } from './buildSettings';
import { composeMail } from './composeMail';
import { createConnectivity } from './connectivity';
import { deepLinks } from './deepLinks';
import { lifecycle } from './lifecycle';
import { widgetHost } from './widgetHost';

/** The app has no ad network. docs/release.md says how one plugs in here. */
const emptyAdService: AdService = { load: async () => false, show: async () => false };

export function createDeviceServices(): AppServices {
  return {
    fetch,
    storage: AsyncStorage,
    connectivity: createConnectivity(),
    lifecycle,
    ads: emptyAdService,
    widgets: widgetHost,
    buildSettings: readBuildSettings(),
    bundledManifest,
    backupFiles,
    deepLinks,
    composeMail,
    openExternalUrl: async (url) => void (await openURL(url)),
    // Android ignores the `url` field.
    shareLink: async (title, url) => void (await Share.share({ title, message: `${title}\n${url}` })),
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    resolveImageUrl: (url) => url,
    WebView,
    RefreshControl,
    dragActivationDistance: 20,
  };
}
