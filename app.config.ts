// Expo transpiles only this file, so its TypeScript imports need the loader.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { version } from './package.json';
import { readBuildEnvironment } from './src/config/buildEnvironment';
import { WIDGET_UPDATE_INTERVAL_MS } from './src/config/limits';
import { type AndroidWidgetName, APP_GROUP, APP_SCHEME } from './src/config/nativeIdentifiers';
import { PALETTES } from './src/config/theme';

const environment = readBuildEnvironment(process.env);
const appIdentifier = environment.APP_IDENTIFIER ?? 'com.example.yaziyor';

const FONT_PATHS = ['400Regular', '500Medium', '700Bold', '900Black'].map(
  (weight) => `./node_modules/@expo-google-fonts/dm-sans/${weight}/DMSans_${weight}.ttf` as const,
);

/** A launcher cell is at least 70 dp, less 30 dp of margins per widget. */
function createAndroidWidget(name: AndroidWidgetName, label: string, columnCount: number, rowCount: number) {
  return {
    name,
    label,
    description: 'Favori gazeteleriniz önde, son dakika başlıkları',
    minWidth: `${columnCount * 70 - 30}dp`,
    minHeight: `${rowCount * 70 - 30}dp`,
    targetCellWidth: columnCount,
    targetCellHeight: rowCount,
    resizeMode: 'horizontal|vertical',
    previewImage: `./assets/widget-previews/${name}.png`,
    updatePeriodMillis: WIDGET_UPDATE_INTERVAL_MS,
  } as const;
}

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: FONT_PATHS,
  widgets: [
    createAndroidWidget('SmallNewsWidget', 'Son Dakika (küçük)', 2, 2),
    createAndroidWidget('MediumNewsWidget', 'Son Dakika (orta)', 4, 2),
    createAndroidWidget('LargeNewsWidget', 'Son Dakika (büyük)', 4, 4),
  ],
};

/** The required-reason APIs that React Native, AsyncStorage, expo-file-system and the widget call. */
const PRIVACY_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Yazıyor',
  slug: 'yaziyor',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appIdentifier,
    buildNumber: String(environment.BUILD_NUMBER),
    appleTeamId: environment.APPLE_TEAM_ID,
    appStoreUrl: environment.APP_STORE_URL,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: {
      CFBundleDevelopmentRegion: 'tr',
      CFBundleLocalizations: ['tr'],
      // Some feeds, photos and articles exist only over http. Any other key here would override this one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appIdentifier,
    versionCode: environment.BUILD_NUMBER,
    playStoreUrl: environment.PLAY_STORE_URL,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    // The iOS widget also loads its fonts from the app's bundle.
    ['expo-font', { fonts: FONT_PATHS }],
    'expo-background-task',
    'expo-mail-composer',
    '@bacons/apple-targets',
    ['react-native-android-widget', androidWidgets],
  ],
  experiments: { reactCompiler: true },
  extra: { buildEnvironment: environment },
};

export default config;
