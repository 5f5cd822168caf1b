import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { AppStores } from '../store/createAppStores';
import { createWidgetTaskHandler } from '../widget/widgetTaskHandler';
import { startBackgroundRefresh } from './backgroundRefresh';
import { getThumbnailUri } from './widgetThumbnails';

/** Call at the entry file's module scope: the system can start the runtime for one of these tasks, with no UI. */
export function registerHeadlessTasks(stores: AppStores): void {
  startBackgroundRefresh(stores);
  registerWidgetTaskHandler(createWidgetTaskHandler(stores, getThumbnailUri));
}
