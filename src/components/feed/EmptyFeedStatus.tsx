import type { ReactElement } from 'react';
import { FEED_MESSAGES } from '../../config/strings/messages';
import { useIsOnline } from '../../hooks/useDevice';
import { useHasRefreshFailed, useIsRefreshing } from '../../hooks/useRefresh';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { NewspaperIcon, RotateCwIcon, TriangleAlertIcon } from '../ui/icons';
import { StatusView } from '../ui/StatusView';
import { FeedSkeleton } from './FeedSkeleton';

export function NoHeadlinesStatus() {
  const message = (
    <>
      <AppText variant="featured" style={{ lineHeight: 32 }}>
        Henüz başlık yok.
      </AppText>
      {'\nYenilemek için aşağı çekin.'}
    </>
  );
  return <StatusView icon={NewspaperIcon} description={message} />;
}

/** What a list without rows shows: the skeleton, the failure, or else `children`. */
export function EmptyFeedStatus({ onRetry, children }: { onRetry: () => void; children: ReactElement }) {
  const isRefreshing = useIsRefreshing();
  const hasFailed = useHasRefreshFailed();
  const isOnline = useIsOnline();

  if (isRefreshing) return <FeedSkeleton hasFeaturedCard />;
  if (!hasFailed || !isOnline) return children;
  return (
    <StatusView
      icon={TriangleAlertIcon}
      title={FEED_MESSAGES.loadFailed}
      description="Gazetelere ulaşılamadı. İnternet bağlantınızı kontrol edin."
    >
      <Button icon={RotateCwIcon} label={FEED_MESSAGES.retry} onPress={onRetry} />
    </StatusView>
  );
}
