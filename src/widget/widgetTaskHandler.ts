import type { WidgetTaskHandler } from 'react-native-android-widget';
import type { AppStores } from '../store/createAppStores';
import { renderNewsWidget } from './renderNewsWidget';

/** Draws the stored snapshot first. A refresh that writes a new snapshot redraws every widget itself. */
export function createWidgetTaskHandler(
  stores: AppStores,
  getThumbnailUri: (fileName: string) => string,
): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') return;
    await stores.hydrate();
    renderWidget(renderNewsWidget(widgetInfo, stores.state.widget.getState().snapshot, getThumbnailUri));
    if (widgetAction !== 'WIDGET_RESIZED') await stores.refreshInBackground();
  };
}
