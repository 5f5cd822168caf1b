/** @jsxImportSource react */
'use no memo';
import { FlexWidget, ImageWidget, type ImageWidgetSource, SvgWidget, TextWidget } from 'react-native-android-widget';
import { FONTS, type Palette } from '../config/theme';
import { createArticleLink } from '../domain/articleLink';
import type { WidgetItem } from '../types/widget';
import { TITLE_FONT_SIZE, type WidgetLayout } from './widgetLayout';

export interface WidgetTheme {
  layout: WidgetLayout;
  palette: Palette;
  getThumbnailUri: (fileName: string) => string;
}

const THUMBNAIL_RADIUS = 9;

function createPlaceholderSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round"><rect x="3" y="3" width="18" height="18" rx="3"/><path d="M7 8h10M7 12h10M7 16h6"/></g></svg>`;
}

function WidgetThumbnail({ item, theme }: { item: WidgetItem; theme: WidgetTheme }) {
  const size = theme.layout.thumbnailSize;
  if (item.thumbnailFileName === null) {
    return (
      <FlexWidget
        style={{
          width: size,
          height: size,
          borderRadius: THUMBNAIL_RADIUS,
          backgroundColor: theme.palette.muted,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <SvgWidget svg={createPlaceholderSvg(theme.palette['muted-foreground'])} style={{ width: 16, height: 16 }} />
      </FlexWidget>
    );
  }
  // The native side reads file:// URIs, although the type omits them.
  const image = theme.getThumbnailUri(item.thumbnailFileName) as ImageWidgetSource;
  return (
    <ImageWidget
      image={image}
      imageWidth={size}
      imageHeight={size}
      radius={THUMBNAIL_RADIUS}
      style={{ width: size, height: size }}
    />
  );
}

export function WidgetHeadline({
  item,
  theme,
  marginLeft,
}: {
  item: WidgetItem;
  theme: WidgetTheme;
  marginLeft: number;
}) {
  const { layout, palette } = theme;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: createArticleLink(item.id) }}
      accessibilityLabel={`${item.title}, ${item.sourceName}`}
      style={{ flex: 1, width: 0, height: 'match_parent', marginLeft, flexDirection: 'row', alignItems: 'center' }}
    >
      <WidgetThumbnail item={item} theme={theme} />
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: 8 }}>
        <TextWidget
          text={item.title}
          maxLines={layout.titleLineCount}
          truncate="END"
          allowFontScaling={false}
          style={{ fontFamily: FONTS.bold, fontSize: TITLE_FONT_SIZE, color: palette.foreground }}
        />
        <TextWidget
          text={item.sourceName}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ fontFamily: FONTS.regular, fontSize: 10, color: palette['muted-foreground'] }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
