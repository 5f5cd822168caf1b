import { View } from 'react-native';
import { CARD_CLASS } from '../components/feed/HeadlineCard';
import { CoverPhoto } from '../components/feed/HeadlinePhoto';
import { CoverageRow } from '../components/story/CoverageRow';
import { AppList } from '../components/ui/AppList';
import { ListText } from '../components/ui/AppText';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeaders';
import { SectionLabel } from '../components/ui/SectionLabel';
import { formatCoverage } from '../config/strings/labels';
import { useDisplay } from '../hooks/useDisplay';
import type { StackScreenProps } from '../types/navigation';

export function StoryCoverageScreen({ route }: StackScreenProps<'StoryCoverage'>) {
  const { items, leadItem } = route.params.story;
  const { canLoadPhotos } = useDisplay();

  return (
    <Screen>
      <StackHeader title={formatCoverage(items.length)} />
      <AppList
        testID="coverage-list"
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CoverageRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
        )}
        ListHeaderComponent={
          <>
            <View className={`${CARD_CLASS} border-border bg-card`}>
              {canLoadPhotos && leadItem.imageUrl !== null && <CoverPhoto imageUrl={leadItem.imageUrl} />}
              <ListText variant="featured" className="p-3.5">
                {leadItem.title}
              </ListText>
            </View>
            <SectionLabel>KİM NASIL YAZDI</SectionLabel>
          </>
        }
      />
    </Screen>
  );
}
