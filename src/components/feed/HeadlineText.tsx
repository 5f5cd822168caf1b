import { Text, View } from 'react-native';
import { FONTS } from '../../config/theme';
import { toHeadline } from '../../domain/feedItems';
import { splitTitleByMatches } from '../../domain/headlineSearch';
import { useClockText } from '../../hooks/useDevice';
import { useIsOpen, useIsRead } from '../../hooks/useHeadlines';
import { useSource } from '../../hooks/useSources';
import type { FeedItem } from '../../types/feed';
import { formatRelativeTime } from '../../utils/dateFormat';
import { SourceLogo } from '../source/SourceLogo';
import { ListText } from '../ui/AppText';

interface HeadlineTitleProps {
  item: FeedItem;
  variant?: 'headline' | 'featured';
  searchTerms?: readonly string[];
}

/** A title is never cut: offline, it is all that the reader has. */
export function HeadlineTitle({ item, variant = 'headline', searchTerms }: HeadlineTitleProps) {
  const isOpen = useIsOpen(item);
  const isDimmed = useIsRead(item) && !isOpen;
  return (
    <ListText
      testID="headline-title"
      variant={variant}
      tone={isDimmed ? 'muted-foreground' : 'foreground'}
      style={isDimmed && { fontFamily: FONTS.medium }}
    >
      {searchTerms
        ? splitTitleByMatches(item.title, searchTerms).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} testID="search-match" className="bg-accent-muted text-accent">
                {text}
              </Text>
            ) : (
              text
            ),
          )
        : item.title}
    </ListText>
  );
}

export function RelativeTime({ time, prefix = '' }: { time: string; prefix?: string }) {
  const text = useClockText((now) => formatRelativeTime(time, now));
  return (
    <ListText variant="metadata" tone="muted-foreground" numberOfLines={1} className="shrink-0">
      {prefix + text}
    </ListText>
  );
}

/** The source's logo and name, and the item's age. */
export function HeadlineByline({ item }: { item: FeedItem }) {
  const { sourceName } = toHeadline(item, useSource(item.sourceId));
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <SourceLogo sourceId={item.sourceId} fallbackName={sourceName} size={18} />
      <ListText variant="metadataBold" numberOfLines={1} className="shrink">
        {sourceName}
      </ListText>
      <RelativeTime time={item.publishedAt} prefix="· " />
    </View>
  );
}
