import { View } from 'react-native';
import { useActions } from '../../hooks/useAppContext';
import { useIsBookmarked } from '../../hooks/useHeadlines';
import type { OpenArticle } from '../../store/appState';
import type { Headline } from '../../types/feed';
import { getDisplayHost } from '../../utils/url';
import { SourceLogo } from '../source/SourceLogo';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BookmarkIcon, GlobeIcon, LockIcon, XIcon } from '../ui/icons';

function BookmarkButton({ headline }: { headline: Headline }) {
  const { toggleBookmark } = useActions();
  const isBookmarked = useIsBookmarked(headline);
  return (
    <IconButton
      icon={BookmarkIcon}
      label={isBookmarked ? 'Kaydedilenlerden çıkar' : 'Haberi kaydet'}
      tone={isBookmarked ? 'accent' : 'foreground'}
      isFilled={isBookmarked}
      onPress={() => toggleBookmark(headline)}
    />
  );
}

export function ArticleTitleBar({ article }: { article: OpenArticle }) {
  const { closeArticle } = useActions();
  return (
    <View className="flex-row items-center gap-2.5 px-4 py-2.5">
      <IconButton icon={XIcon} label="Kapat" onPress={closeArticle} />
      <SourceLogo sourceId={article.sourceId} fallbackName={article.sourceName} size={32} />
      <View className="flex-1">
        <AppText role="heading" variant="headline" numberOfLines={1}>
          {article.sourceName}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon icon={/^https:/i.test(article.url) ? LockIcon : GlobeIcon} size={11} tone="muted-foreground" />
          {/* The end of a host name identifies the site, so a long one is cut at its start. */}
          <AppText variant="metadata" tone="muted-foreground" numberOfLines={1} ellipsizeMode="head" className="shrink">
            {getDisplayHost(article.url)}
          </AppText>
        </View>
      </View>
      {article.headline && <BookmarkButton headline={article.headline} />}
    </View>
  );
}
