import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useRef } from 'react';
import { EmptyFeedStatus } from '../components/feed/EmptyFeedStatus';
import { FeedBanners } from '../components/feed/FeedBanners';
import { StoryCard } from '../components/story/StoryCard';
import { AppList } from '../components/ui/AppList';
import { LayersIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/ScreenHeaders';
import { StatusView } from '../components/ui/StatusView';
import { useTopStories } from '../hooks/useHeadlines';
import { useManualFeedRefresh } from '../hooks/useRefresh';
import type { Story } from '../types/feed';

const renderStory = ({ item, index }: ListRenderItemInfo<Story>) => <StoryCard story={item} rank={index + 1} />;

export function TopStoriesScreen() {
  const stories = useTopStories();
  const manualRefresh = useManualFeedRefresh();
  const listRef = useRef<FlashListRef<Story>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <TabHeader title="Öne" accentTitle="Çıkanlar" subtitle="Gazeteler en çok bunları yazıyor" />
      <FeedBanners hasRows={stories.length > 0} onRetry={manualRefresh.startRefresh} />
      <AppList
        ref={listRef}
        isInTabs
        data={stories}
        keyExtractor={({ leadItem }) => leadItem.id}
        getItemType={(_story, index) => (index === 0 ? 'featured' : 'ranked')}
        renderItem={renderStory}
        pullToRefresh={manualRefresh}
        ListEmptyComponent={
          <EmptyFeedStatus onRetry={manualRefresh.startRefresh}>
            <StatusView
              icon={LayersIcon}
              title="Henüz öne çıkan haber yok"
              description="Son 24 saatte birden çok gazetenin yazdığı haberler burada sıralanır. Yenilemek için aşağı çekin."
            />
          </EmptyFeedStatus>
        }
      />
    </Screen>
  );
}
