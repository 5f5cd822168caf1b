import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { FeedItem, Story } from '../../types/feed';
import { CoverageBadge } from '../story/CoverageBadge';
import { CoverPhoto, Thumbnail } from './HeadlinePhoto';
import { HeadlinePressable } from './HeadlinePressable';
import { HeadlineByline, HeadlineTitle } from './HeadlineText';

export const CARD_CLASS = 'mb-2.5 overflow-hidden rounded-card border';

interface HeadlineCardProps {
  item: FeedItem;
  isFeatured?: boolean;
  /** Shows the "N gazete yazıyor" badge. */
  story?: Story;
  searchTerms?: readonly string[];
}

/** Props are compared by value, because each snapshot builds its stories anew. */
export const HeadlineCard = memo(function HeadlineCard({
  item,
  isFeatured = false,
  story,
  searchTerms,
}: HeadlineCardProps) {
  const navigation = useNavigation();
  const { canLoadPhotos, isSplitView } = useDisplay();
  const isLarge = isFeatured && !isSplitView;
  const openCoverage = story && (() => navigation.navigate('StoryCoverage', { story }));
  const badge = story && openCoverage && <CoverageBadge publisherCount={story.items.length} onPress={openCoverage} />;
  const title = <HeadlineTitle item={item} variant={isLarge ? 'featured' : 'headline'} searchTerms={searchTerms} />;

  return (
    <HeadlinePressable item={item} onOpenCoverage={openCoverage} className={CARD_CLASS}>
      {isLarge && canLoadPhotos && item.imageUrl !== null && <CoverPhoto imageUrl={item.imageUrl} />}
      {isLarge || !canLoadPhotos ? (
        <View className="gap-2.5 p-3.5">
          {title}
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <HeadlineByline item={item} />
            {badge}
          </View>
        </View>
      ) : (
        <View className="flex-row gap-3 p-3.5">
          <View className="flex-1 justify-between gap-2">
            {title}
            {badge}
            <HeadlineByline item={item} />
          </View>
          <Thumbnail imageUrl={item.imageUrl} />
        </View>
      )}
    </HeadlinePressable>
  );
}, isEqual);
