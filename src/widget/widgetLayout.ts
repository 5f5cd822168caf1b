import type { WidgetInfo } from 'react-native-android-widget';
import type { AndroidWidgetName } from '../config/nativeIdentifiers';

// Sizes are in dp.
export const WIDGET_PADDING = 12;
export const HEADER_HEIGHT = 20;
export const TITLE_FONT_SIZE = 12;
const TITLE_LINE_HEIGHT = 16;
const SOURCE_LINE_HEIGHT = 13;
const MIN_ROW_HEIGHT = 33;

const GRIDS: Record<AndroidWidgetName, { columnCount: number; maxRowCount: number; maxThumbnailSize: number }> = {
  SmallNewsWidget: { columnCount: 1, maxRowCount: 2, maxThumbnailSize: 36 },
  MediumNewsWidget: { columnCount: 2, maxRowCount: 2, maxThumbnailSize: 48 },
  LargeNewsWidget: { columnCount: 1, maxRowCount: 8, maxThumbnailSize: 48 },
};

export interface WidgetLayout {
  columnCount: number;
  rowCount: number;
  thumbnailSize: number;
  titleLineCount: number;
}

/** Android has no fixed widget sizes, so the rows follow the height that the launcher reports. */
export function getWidgetLayout({ widgetName, height }: Pick<WidgetInfo, 'widgetName' | 'height'>): WidgetLayout {
  const { columnCount, maxRowCount, maxThumbnailSize } = GRIDS[widgetName as AndroidWidgetName];
  const contentHeight = Math.max(MIN_ROW_HEIGHT, height - 2 * WIDGET_PADDING - HEADER_HEIGHT);
  const rowCount = Math.min(maxRowCount, Math.floor(contentHeight / MIN_ROW_HEIGHT));
  const rowHeight = Math.floor(contentHeight / rowCount);
  return {
    columnCount,
    rowCount,
    thumbnailSize: Math.min(maxThumbnailSize, rowHeight - 5),
    titleLineCount: Math.min(4, Math.floor((rowHeight - SOURCE_LINE_HEIGHT - 2) / TITLE_LINE_HEIGHT)),
  };
}
