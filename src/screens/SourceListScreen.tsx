import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useFeedbackMail } from '../components/settings/useFeedbackMail';
import { FavoriteSourceList } from '../components/source/FavoriteSourceList';
import { SortMenu } from '../components/source/SortMenu';
import { SourceRow } from '../components/source/SourceRow';
import { AppList } from '../components/ui/AppList';
import { Button } from '../components/ui/Button';
import { CategoryFilter } from '../components/ui/CategoryChips';
import { IconButton } from '../components/ui/IconButton';
import { ArrowUpDownIcon, MailIcon, PlusIcon, SearchXIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/ScreenHeaders';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatusView } from '../components/ui/StatusView';
import { SearchField } from '../components/ui/TextField';
import type { SourceQuery } from '../domain/sourceList';
import { useSheet } from '../hooks/useSheet';
import { useSourceList } from '../hooks/useSources';
import type { Source } from '../types/source';

function NoSourcesFound({ searchedName }: { searchedName: string }) {
  const navigation = useNavigation();
  const sendFeedback = useFeedbackMail();
  return (
    <StatusView
      icon={SearchXIcon}
      title="Gazete bulunamadı"
      description="Aradığınız gazeteyi kendiniz ekleyebilir veya bizden isteyebilirsiniz."
    >
      <Button
        icon={PlusIcon}
        label="Kendiniz ekleyin"
        onPress={() => navigation.navigate('SourceForm', { initialName: searchedName })}
      />
      {sendFeedback && (
        <Button
          icon={MailIcon}
          label="E-postayla isteyin"
          variant="tinted"
          onPress={() => sendFeedback(searchedName)}
        />
      )}
    </StatusView>
  );
}

export function SourceListScreen() {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const [query, setQuery] = useState<SourceQuery>({ text: '', category: null });
  const [isHandlePressed, setIsHandlePressed] = useState(false);
  const { favorites, others, sourceCount, favoriteCount } = useSourceList(query);
  const listRef = useRef<FlashListRef<Source>>(null);
  useScrollToTop(listRef);

  function changeQuery(change: Partial<SourceQuery>): void {
    setQuery((currentQuery) => ({ ...currentQuery, ...change }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <TabHeader title="Gazeteler" subtitle={`${sourceCount} gazete · ${favoriteCount} favori`}>
        <IconButton
          icon={ArrowUpDownIcon}
          label="Sırala"
          onPress={() => openSheet({ title: 'Sıralama', content: <SortMenu /> })}
        />
        <IconButton
          icon={PlusIcon}
          label="Gazete ekle"
          variant="accent"
          onPress={() => navigation.navigate('SourceForm', {})}
        />
      </TabHeader>
      <View className="px-4 pb-2">
        <SearchField label="Gazete ara" onChange={(text) => changeQuery({ text })} />
      </View>
      <CategoryFilter value={query.category} onChange={(category) => changeQuery({ category })} />
      <AppList
        testID="source-list"
        ref={listRef}
        isInTabs
        scrollEnabled={!isHandlePressed}
        data={others}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SourceRow source={item} isFirst={index === 0} isLast={index === others.length - 1} />
        )}
        ListHeaderComponent={
          <>
            {favorites.length > 0 && (
              <View className="mb-2.5">
                <SectionLabel>FAVORİLER</SectionLabel>
                <FavoriteSourceList favorites={favorites} onHandlePressChange={setIsHandlePressed} />
              </View>
            )}
            {others.length > 0 && <SectionLabel>TÜM GAZETELER</SectionLabel>}
          </>
        }
        ListEmptyComponent={favorites.length === 0 ? <NoSourcesFound searchedName={query.text.trim()} /> : null}
      />
    </Screen>
  );
}
