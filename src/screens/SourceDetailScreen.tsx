import { useCallback, useEffect } from 'react';
import { NoHeadlinesStatus } from '../components/feed/EmptyFeedStatus';
import { FeedSkeleton } from '../components/feed/FeedSkeleton';
import { HeadlineCard } from '../components/feed/HeadlineCard';
import { FavoriteButton } from '../components/source/FavoriteButton';
import { SourceOptions } from '../components/source/SourceOptions';
import { SourceSummary } from '../components/source/SourceSummary';
import { AppList } from '../components/ui/AppList';
import { RssIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeaders';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatusView } from '../components/ui/StatusView';

import { useActions } from '../hooks/useAppContext';
import { useIsOnline } from '../hooks/useDevice';
import { useSourceItems } from '../hooks/useHeadlines';
import { usePullToRefresh } from '../hooks/useRefresh';
import { useSource, useSourceHealth } from '../hooks/useSources';
import type { StackScreenProps } from '../types/navigation';
import { hasFeed, type Source } from '../types/source';

function NoSourceItems({ source }: { source: Source }) {
  const isOnline = useIsOnline();
  const health = useSourceHealth(source);
  if (!hasFeed(source)) {
    return (
      <StatusView
        icon={RssIcon}
        title="Haber akışı yok"
        description="Bu gazetenin RSS adresi bulunmuyor. Haberlerini ana sayfasından okuyabilirsiniz."
      />
    );
  }
  return isOnline && !health ? <FeedSkeleton /> : <NoHeadlinesStatus />;
}

function SourceDetail({ source }: { source: Source }) {
  const { refreshSource, refreshSourceIfStale } = useActions();
  const items = useSourceItems(source.id);
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh(useCallback(() => refreshSource(source.id), [refreshSource, source.id]));

  // A hidden source is not part of the feed's refresh, and a running refresh may not have reached this one.
  useEffect(() => {
    if (isOnline) void refreshSourceIfStale(source.id);
  }, [isOnline, refreshSourceIfStale, source.id]);

  return (
    <AppList
      testID="source-item-list"
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HeadlineCard item={item} />}
      pullToRefresh={hasFeed(source) ? pullToRefresh : undefined}
      ListHeaderComponent={
        <>
          <SourceSummary source={source} />
          <SourceOptions source={source} />
          {items.length > 0 && <SectionLabel>SON BAŞLIKLAR</SectionLabel>}
        </>
      }
      ListEmptyComponent={<NoSourceItems source={source} />}
    />
  );
}

export function SourceDetailScreen({ route }: StackScreenProps<'SourceDetail'>) {
  // A deleted source is undefined while its screen animates out.
  const source = useSource(route.params.sourceId);
  return (
    <Screen>
      <StackHeader action={source && <FavoriteButton source={source} variant="muted" />} />
      {source && <SourceDetail source={source} />}
    </Screen>
  );
}
