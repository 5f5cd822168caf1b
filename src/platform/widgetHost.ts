import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { ANDROID_WIDGET_NAMES, APP_GROUP, WIDGET_KIND, WIDGET_SNAPSHOT_KEY } from '../config/nativeIdentifiers';
import type { WidgetHost } from '../types/services';
import type { WidgetSnapshot } from '../types/widget';
import { renderNewsWidget } from '../widget/renderNewsWidget';
import { deleteThumbnail, getThumbnailUri, listThumbnails, saveThumbnail } from './widgetThumbnails';

async function showOnIos(snapshot: WidgetSnapshot): Promise<void> {
  new ExtensionStorage(APP_GROUP).set(WIDGET_SNAPSHOT_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget(WIDGET_KIND);
}

/** `requestWidgetUpdate` does not await `renderWidget`, so it is synchronous. */
async function showOnAndroid(snapshot: WidgetSnapshot): Promise<void> {
  await Promise.all(
    ANDROID_WIDGET_NAMES.map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderNewsWidget(widgetInfo, snapshot, getThumbnailUri),
      }),
    ),
  );
}

export const widgetHost: WidgetHost = {
  listThumbnails,
  saveThumbnail,
  deleteThumbnail,
  showSnapshot: Platform.OS === 'ios' ? showOnIos : showOnAndroid,
};
