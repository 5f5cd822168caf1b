import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatCoverage } from '../../config/strings/labels';
import { useDisplay } from '../../hooks/useDisplay';
import type { Story } from '../../types/feed';
import { CARD_CLASS } from '../feed/HeadlineCard';
import { CoverPhoto, Thumbnail } from '../feed/HeadlinePhoto';
import { HeadlineTitle, RelativeTime } from '../feed/HeadlineText';
import { SourceLogo } from '../source/SourceLogo';
import { AppText, ListText } from '../ui/AppText';

function PublisherLogos({ story, maxCount, label }: { story: Story; maxCount: number; label: string }) {
  return (
    <View className="shrink flex-row items-center">
      {story.items.slice(0, maxCount).map(({ sourceId }, index) => (
        <View key={sourceId} className={clsx('rounded-[9px] border-2 border-card', index > 0 ? '-ml-1.5' : '-ml-0.5')}>
          <SourceLogo sourceId={sourceId} size={24} />
        </View>
      ))}
      <ListText variant="metadataBold" numberOfLines={1} className="ml-1.5 shrink">
        {label}
      </ListText>
    </View>
  );
}

/** `rank` starts at 1. The first story is the large card. Props are compared by value, as in HeadlineCard. */
export const StoryCard = memo(function StoryCard({ story, rank }: { story: Story; rank: number }) {
  const navigation = useNavigation();
  const { canLoadPhotos } = useDisplay();
  const { leadItem, items } = story;

  return (
    <Pressable
      role="link"
      testID="story"
      onPress={() => navigation.navigate('StoryCoverage', { story })}
      className={`${CARD_CLASS} border-border bg-card active:opacity-70`}
    >
      {rank === 1 && canLoadPhotos && leadItem.imageUrl !== null && <CoverPhoto imageUrl={leadItem.imageUrl} />}
      {rank === 1 ? (
        <View className="gap-2.5 p-3.5">
          <HeadlineTitle item={leadItem} variant="featured" />
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <PublisherLogos story={story} maxCount={4} label={formatCoverage(items.length)} />
            <RelativeTime time={story.latestPublishedAt} />
          </View>
        </View>
      ) : (
        <View className="flex-row gap-2.5 p-3.5">
          <AppText variant="featured" tone="accent" className="min-w-[18px]">
            {rank}
          </AppText>
          <View className="flex-1 justify-between gap-2">
            <HeadlineTitle item={leadItem} />
            <PublisherLogos story={story} maxCount={3} label={`${items.length} gazete`} />
          </View>
          {canLoadPhotos && <Thumbnail imageUrl={leadItem.imageUrl} />}
        </View>
      )}
    </Pressable>
  );
}, isEqual);
