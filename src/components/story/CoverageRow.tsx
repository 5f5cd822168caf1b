import { View } from 'react-native';
import type { FeedItem } from '../../types/feed';
import { HeadlinePressable } from '../feed/HeadlinePressable';
import { HeadlineByline, HeadlineTitle } from '../feed/HeadlineText';
import { ListText } from '../ui/AppText';
import { type GroupPosition, GroupRow } from '../ui/Group';

export function CoverageRow({ item, isFirst, isLast }: GroupPosition & { item: FeedItem }) {
  return (
    <GroupRow isFirst={isFirst} isLast={isLast}>
      <HeadlinePressable item={item} className="gap-2 p-3.5">
        <View className="flex-row items-center justify-between gap-2">
          <HeadlineByline item={item} />
          {isFirst && (
            <View className="rounded-full bg-accent-muted px-2.5 py-1">
              <ListText variant="metadataBold" tone="accent">
                İlk yazan
              </ListText>
            </View>
          )}
        </View>
        <HeadlineTitle item={item} />
      </HeadlinePressable>
    </GroupRow>
  );
}
