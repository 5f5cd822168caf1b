import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import type { FeedRow } from '../../domain/feedRows';
import { useFeedRows } from '../../hooks/useFeedRows';
import { useManualFeedRefresh } from '../../hooks/useRefresh';
import type { TabParamList } from '../../types/navigation';
import type { Category } from '../../types/source';
import { AppList } from '../ui/AppList';
import { Button } from '../ui/Button';
import { CategoryFilter } from '../ui/CategoryChips';
import { Icon } from '../ui/Icon';
import { ArrowUpIcon, StarIcon } from '../ui/icons';
import { SectionLabel } from '../ui/SectionLabel';

import { EmptyFeedStatus, NoHeadlinesStatus } from './EmptyFeedStatus';
import { FavoritesHint } from './FavoritesHint';
import { FeedBanners } from './FeedBanners';
import { HeadlineCard } from './HeadlineCard';

/** The scroll offset, in points, up to which the list counts as being at its top. */
const TOP_OFFSET = 24;

const getRowKey = (row: FeedRow) => row.key;
const getRowType = (row: FeedRow) => row.type;

function renderRow({ item: row }: { item: FeedRow }) {
  switch (row.type) {
    case 'favoritesLabel':
      return (
        <SectionLabel icon={<Icon icon={StarIcon} size={14} tone="favorite" isFilled />}>FAVORİLERİNİZ</SectionLabel>
      );
    case 'othersLabel':
      return <SectionLabel>DİĞER GAZETELER</SectionLabel>;
    case 'favoritesHint':
      return <FavoritesHint />;
    default:
      return <HeadlineCard item={row.item} story={row.story} isFeatured={row.type === 'featured'} />;
  }
}

export function FeedList() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [category, setCategory] = useState<Category | null>(null);
  const { rows, newHeadlineCount, pinRows, unpinRows } = useFeedRows(category);
  const manualRefresh = useManualFeedRefresh();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const isAtTop = useRef(true);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const wasAtTop = isAtTop.current;
    isAtTop.current = nativeEvent.contentOffset.y <= TOP_OFFSET;
    if (wasAtTop && !isAtTop.current) pinRows();
    if (!wasAtTop && isAtTop.current && newHeadlineCount === 0) unpinRows();
  }

  function showLatestRows(): void {
    unpinRows();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function startRefresh(): void {
    showLatestRows();
    manualRefresh.startRefresh();
  }

  const handleTabPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    if (isAtTop.current) startRefresh();
    else listRef.current?.scrollToOffset({ offset: 0, animated: true });
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  return (
    <>
      <FeedBanners hasRows={rows.length > 0} onRetry={startRefresh} />
      <CategoryFilter
        value={category}
        onChange={(newCategory) => {
          setCategory(newCategory);
          showLatestRows();
        }}
      />
      <View className="flex-1">
        <AppList
          testID="feed-list"
          ref={listRef}
          isInTabs
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          onScroll={handleScroll}
          pullToRefresh={{ ...manualRefresh, startRefresh }}
          ListEmptyComponent={
            <EmptyFeedStatus onRetry={startRefresh}>
              <NoHeadlinesStatus />
            </EmptyFeedStatus>
          }
        />
        {newHeadlineCount > 0 && (
          <View
            className="absolute top-2 self-center rounded-full"
            style={{ boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)' }}
          >
            <Button icon={ArrowUpIcon} label={`${newHeadlineCount} yeni haber`} isCompact onPress={showLatestRows} />
          </View>
        )}
      </View>
    </>
  );
}
