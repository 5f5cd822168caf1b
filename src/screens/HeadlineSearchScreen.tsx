import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { HeadlineCard } from '../components/feed/HeadlineCard';
import { AppList } from '../components/ui/AppList';
import { SearchIcon, SearchXIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { BackButton } from '../components/ui/ScreenHeaders';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatusView } from '../components/ui/StatusView';
import { SearchField } from '../components/ui/TextField';
import { buildSearchIndex, searchHeadlines } from '../domain/headlineSearch';
import { useStoredItems } from '../hooks/useHeadlines';
import type { FeedItem } from '../types/feed';
import { getSearchTerms } from '../utils/turkishText';

export function HeadlineSearchScreen() {
  const [query, setQuery] = useState('');
  const storedItems = useStoredItems();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const searchIndex = useMemo(() => buildSearchIndex(storedItems), [storedItems]);
  const terms = useMemo(() => getSearchTerms(query), [query]);
  const results = useMemo(() => searchHeadlines(searchIndex, terms), [searchIndex, terms]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-2.5 px-4 pb-1 pt-2.5">
        <BackButton />
        <View className="flex-1">
          <SearchField label="Başlıklarda ara" onChange={changeQuery} autoFocus />
        </View>
      </View>
      <AppList
        testID="search-result-list"
        ref={listRef}
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HeadlineCard item={item} searchTerms={terms} />}
        ListHeaderComponent={results.length > 0 ? <SectionLabel>{`${results.length} SONUÇ`}</SectionLabel> : null}
        ListEmptyComponent={
          terms.length === 0 ? (
            <StatusView
              icon={SearchIcon}
              title="Ne arıyorsunuz?"
              description={`Cihazınızdaki ${searchIndex.length} başlıkta, çevrimdışıyken de arayabilirsiniz.`}
            />
          ) : (
            <StatusView
              icon={SearchXIcon}
              title="Başlık bulunamadı"
              description="Daha kısa veya farklı bir kelime deneyin."
            />
          )
        }
      />
    </Screen>
  );
}
