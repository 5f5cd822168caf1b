import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { ANDROID_WIDGET_NAMES, APP_GROUP, WIDGET_KIND, WIDGET_SNAPSHOT_KEY } from '../../src/config/nativeIdentifiers';
import { widgetHost } from '../../src/platform/widgetHost';

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn(() => ({ set: jest.fn() })),
    { reloadWidget: jest.fn() },
  ),
}));
jest.mock('react-native-android-widget', () => ({ requestWidgetUpdate: jest.fn() }));

const SNAPSHOT = { items: [], writtenAt: 1 };

if (Platform.OS === 'ios') {
  test('stores the snapshot as one JSON string in the App Group and reloads the widget', async () => {
    await widgetHost.showSnapshot(SNAPSHOT);

    expect(ExtensionStorage).toHaveBeenCalledWith(APP_GROUP);
    expect(ExtensionStorage.mock.results[0].value.set).toHaveBeenCalledWith(
      WIDGET_SNAPSHOT_KEY,
      JSON.stringify(SNAPSHOT),
    );
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith(WIDGET_KIND);
  });
} else {
  test('redraws each of the three widgets', async () => {
    await widgetHost.showSnapshot(SNAPSHOT);

    expect(requestWidgetUpdate.mock.calls.map(([{ widgetName }]) => widgetName)).toEqual(ANDROID_WIDGET_NAMES);
  });
}
