import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import type { PullToRefresh } from '../../hooks/useRefresh';
import { usePalette } from '../../hooks/useTheme';
import { useContentPadding } from './Screen';

/** By default FlashList keeps the visible row in place, so rows inserted on top would appear off screen. */
const VISIBLE_POSITION_OPTIONS = { disabled: true };

/** Rows, and so photos, are rendered this many points beyond the screen. */
const DRAW_DISTANCE = 200;

interface AppListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  pullToRefresh?: PullToRefresh;
  isInTabs?: boolean;
}

/** On Android the scroll view adds `children` and `style`, which must reach the control. */
function ThemedRefreshControl(props: RefreshControlProps) {
  const { RefreshControl } = useServices();
  const { accent, card } = usePalette();
  return <RefreshControl tintColor={accent} colors={[accent]} progressBackgroundColor={card} {...props} />;
}

export function AppList<Row>({ pullToRefresh, isInTabs, ...listProps }: AppListProps<Row>) {
  return (
    <FlashList
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding(isInTabs)}
      refreshControl={
        pullToRefresh && (
          <ThemedRefreshControl refreshing={pullToRefresh.isSpinnerVisible} onRefresh={pullToRefresh.startRefresh} />
        )
      }
      {...listProps}
    />
  );
}
