import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useServices } from '../../hooks/useAppContext';
import type { PullToRefresh } from '../../hooks/useRefresh';
import { usePalette } from '../../hooks/useTheme';
import { useContentPadding } from './Screen';

/** By default FlashList keeps the visible row in place, so rows inserted on top would appear off screen. */
const VISIBLE_POSITION_OPTIONS = { disabled: true };

interface AppListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  pullToRefresh?: PullToRefresh;
  isInTabs?: boolean;
}

export function AppList<Row>({ pullToRefresh, isInTabs, ...listProps }: AppListProps<Row>) {
  const { RefreshControl } = useServices();
  const palette = usePalette();
  return (
    <FlashList
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding(isInTabs)}
      refreshControl={
        pullToRefresh && (
          <RefreshControl
            refreshing={pullToRefresh.isSpinnerVisible}
            onRefresh={pullToRefresh.startRefresh}
            tintColor={palette.accent}
            colors={[palette.accent]}
            progressBackgroundColor={palette.card}
          />
        )
      }
      {...listProps}
    />
  );
}
