import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { ANDROID_WIDGET_NAMES, APP_GROUP, APP_SCHEME } from '../src/config/nativeIdentifiers';
import { FONTS } from '../src/config/theme';
import { getErrorMessage } from '../src/utils/errors';

const PROJECT_ENTRIES = ['app.config.ts', 'package.json', 'tsconfig.json', 'index.ts', 'assets', 'src', 'targets'];
const ALLOWED_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];
const FONT_FILE_NAMES = Object.values(FONTS).map((name) => `${name}.ttf`);
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

function runPrebuild(projectDirectory: string): void {
  for (const entry of PROJECT_ENTRIES) cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function createChecks(projectDirectory: string): Record<string, () => void> {
  const readText = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const readPlist = (filePath: string) => JSON.parse(JSON.stringify(plist.parse(readText(filePath))));
  const assertFile = (filePath: string) =>
    assert.ok(existsSync(path.join(projectDirectory, filePath)), `Missing file ${filePath}`);
  const info = readPlist('ios/Yazyor/Info.plist');
  const xcodeProject = readText('ios/Yazyor.xcodeproj/project.pbxproj');
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  return {
    'iOS has the widget target': () => assert.match(xcodeProject, /NewsWidget\.appex/),
    'iOS shares the App Group': () => {
      assert.deepEqual(readPlist('ios/Yazyor/Yazyor.entitlements')[APP_GROUPS_KEY], [APP_GROUP]);
      assert.deepEqual(readPlist('ios/.targets/NewsWidget/generated.entitlements')[APP_GROUPS_KEY], [APP_GROUP]);
    },
    'iOS has the fonts': () => assert.deepEqual(info.UIAppFonts, FONT_FILE_NAMES),
    'iOS has the link scheme': () => assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(APP_SCHEME)),
    'iOS has the background task': () => {
      assert.ok(info.UIBackgroundModes.includes('processing'));
      assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
    },
    'iOS allows http': () => assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true }),
    'iOS supports scenes': () => assert.ok(info.UIApplicationSceneManifest),
    'iOS is in Turkish': () =>
      assert.deepEqual([info.CFBundleDisplayName, info.CFBundleDevelopmentRegion], ['Yazıyor', 'tr']),
    'iOS follows the system theme': () => assert.equal(info.UIUserInterfaceStyle, 'Automatic'),
    'iOS has a privacy manifest': () =>
      assert.equal(readPlist('ios/Yazyor/PrivacyInfo.xcprivacy').NSPrivacyTracking, false),
    'Android has the widget receivers': () => {
      for (const name of ANDROID_WIDGET_NAMES) {
        assert.match(manifest, new RegExp(`<receiver android:name="[\\w.]*\\.${name}"`));
        assert.match(
          readText(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
          /updatePeriodMillis="1800000"/,
        );
      }
    },
    'Android has the fonts': () =>
      FONT_FILE_NAMES.forEach((name) => assertFile(`android/app/src/main/assets/fonts/${name}`)),
    'Android has the patched tap intents': () => {
      const source = readText(
        'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
      );
      assert.match(source, /"widget-click"/);
    },
    'Android has the link scheme': () => assert.match(manifest, new RegExp(`android:scheme="${APP_SCHEME}"`)),
    'Android allows http': () => assert.match(manifest, /android:usesCleartextTraffic="true"/),
    'Android requests no unneeded permission': () => {
      const requestedTags = (manifest.match(/<uses-permission [^>]+>/g) ?? []).filter(
        (tag) => !tag.includes('tools:node="remove"'),
      );
      assert.deepEqual(requestedTags.map((tag) => /name="([^"]+)"/.exec(tag)?.[1]).sort(), ALLOWED_PERMISSIONS);
    },
  };
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'yaziyor-native-'));
try {
  runPrebuild(projectDirectory);
  for (const [name, runCheck] of Object.entries(createChecks(projectDirectory))) {
    try {
      runCheck();
      console.log(`ok    ${name}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(projectDirectory, { recursive: true });
}
