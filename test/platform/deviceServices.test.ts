import NetInfo from '@react-native-community/netinfo';
import { registerTaskAsync } from 'expo-background-task';
import { clearInitialURL, openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { startBackgroundRefresh } from '../../src/platform/backgroundRefresh';
import { readBuildSettings } from '../../src/platform/buildSettings';
import { composeMail } from '../../src/platform/composeMail';
import { createConnectivity } from '../../src/platform/connectivity';
import { deepLinks } from '../../src/platform/deepLinks';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'app://article?id=1',
  clearInitialURL: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-store-review', () => ({ storeUrl: () => 'https://magaza.example/yaziyor' }));

const DRAFT = { recipient: 'destek@yaziyor.example', subject: 'Konu', body: 'a&bcc=b\nc' };

beforeEach(() => jest.clearAllMocks());

test("turns NetInfo's reachability request off", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [
    { isConnected: null, type: 'unknown' },
    { isOnline: true, isCellular: false },
  ],
  [
    { isConnected: true, isInternetReachable: false, type: 'cellular' },
    { isOnline: true, isCellular: true },
  ],
  [
    { isConnected: false, type: 'none' },
    { isOnline: false, isCellular: false },
  ],
])('reads the network state %j', async (netInfoState, expectedStatus) => {
  NetInfo.refresh.mockResolvedValue(netInfoState);

  expect(await createConnectivity().getStatus()).toEqual(expectedStatus);
});

test('clears the launch link when it is consumed', () => {
  expect(deepLinks.consumeInitialUrl()).toBe('app://article?id=1');
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

test('falls back to an escaped mailto: link without a mail account', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await composeMail(DRAFT);

  expect(openURL).toHaveBeenCalledWith('mailto:destek@yaziyor.example?subject=Konu&body=a%26bcc%3Db%0Ac');
});

test('reports that no mail app took the draft', async () => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockRejectedValue(new Error('No mail app'));

  expect(await composeMail(DRAFT)).toBe(false);
});

test("opens the App Store's review form, and the plain listing on Android", () => {
  const expectedUrl = `https://magaza.example/yaziyor${Platform.OS === 'ios' ? '?action=write-review' : ''}`;

  expect(readBuildSettings().ratingUrl).toBe(expectedUrl);
});

test('registers the background task for every 30 minutes', () => {
  startBackgroundRefresh({ state: {} });

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.calls[0][0], { minimumInterval: 30 });
});

test('settles the background task when its refresh rejects', async () => {
  startBackgroundRefresh({
    refreshInBackground: () => Promise.reject(new Error('failed')),
    state: { logError: jest.fn() },
  });

  expect(await defineTask.mock.calls[0][1]()).toBe(2);
});
