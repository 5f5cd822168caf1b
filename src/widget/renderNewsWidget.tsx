/** @jsxImportSource react */
'use no memo';
import { FlexWidget, ImageWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';
import { FONTS, type Palette, PALETTES } from '../config/theme';
import type { WidgetSnapshot } from '../types/widget';
import { formatClockTime } from '../utils/dateFormat';
import { WidgetHeadline, type WidgetTheme } from './WidgetHeadline';
import { getWidgetLayout, HEADER_HEIGHT, WIDGET_PADDING } from './widgetLayout';

// The library calls these components as plain functions: no hooks, fragments, null results or className.

const EMPTY_TEXT = 'Uygulamayı açın';
const COLUMN_GAP = 10;
const CARD_STYLE = {
  width: 'match_parent',
  height: 'match_parent',
  padding: WIDGET_PADDING,
  borderRadius: 22,
} as const;

function EmptyWidget({ palette }: { palette: Palette }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={EMPTY_TEXT}
      style={{ ...CARD_STYLE, backgroundColor: palette.card, alignItems: 'center', justifyContent: 'center' }}
    >
      <ImageWidget
        image={require('../../assets/widget-icon.png')}
        imageWidth={48}
        imageHeight={48}
        style={{ width: 48, height: 48 }}
      />
      <TextWidget
        text={EMPTY_TEXT}
        allowFontScaling={false}
        style={{ marginTop: 10, fontFamily: FONTS.bold, fontSize: 13, color: palette.foreground }}
      />
    </FlexWidget>
  );
}

/** The widget is a bitmap that stays for hours, so `time` is a clock time and not an age. */
function WidgetHeader({ time, palette }: { time: string; palette: Palette }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`Son Dakika, son güncelleme ${time}`}
      style={{ width: 'match_parent', height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ width: 7, height: 7, marginRight: 5, borderRadius: 4, backgroundColor: palette.danger }} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          text="Son Dakika"
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ fontFamily: FONTS.bold, fontSize: 11, color: palette.foreground }}
        />
      </FlexWidget>
      <TextWidget
        text={time}
        maxLines={1}
        allowFontScaling={false}
        style={{ fontFamily: FONTS.regular, fontSize: 10, color: palette['muted-foreground'] }}
      />
    </FlexWidget>
  );
}

function NewsWidget({ snapshot, now, theme }: { snapshot: WidgetSnapshot | null; now: number; theme: WidgetTheme }) {
  if (!snapshot || snapshot.items.length === 0) return <EmptyWidget palette={theme.palette} />;
  const { rowCount, columnCount } = theme.layout;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    snapshot.items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <FlexWidget style={{ ...CARD_STYLE, backgroundColor: theme.palette.card }}>
      <WidgetHeader time={formatClockTime(snapshot.writtenAt, now)} palette={theme.palette} />
      {rows.map((items, rowIndex) => (
        <FlexWidget key={rowIndex} style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row' }}>
          {items.map((item, columnIndex) => (
            <WidgetHeadline key={item.id} item={item} theme={theme} marginLeft={columnIndex > 0 ? COLUMN_GAP : 0} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

/** Returns both variants, so the widget follows the system theme like the home screen around it. */
export function renderNewsWidget(
  widgetInfo: Pick<WidgetInfo, 'widgetName' | 'height'>,
  snapshot: WidgetSnapshot | null,
  getThumbnailUri: WidgetTheme['getThumbnailUri'],
) {
  const layout = getWidgetLayout(widgetInfo);
  const now = Date.now();
  return {
    light: <NewsWidget snapshot={snapshot} now={now} theme={{ layout, getThumbnailUri, palette: PALETTES.light }} />,
    dark: <NewsWidget snapshot={snapshot} now={now} theme={{ layout, getThumbnailUri, palette: PALETTES.dark }} />,
  };
}
