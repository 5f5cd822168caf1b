import { View } from 'react-native';
import { FEED_MESSAGES } from '../../config/strings/messages';
import { useIsOnline } from '../../hooks/useDevice';
import { useHasRefreshFailed } from '../../hooks/useRefresh';
import { Banner } from '../ui/Banner';
import { TriangleAlertIcon, WifiOffIcon } from '../ui/icons';

export function OfflineBanner() {
  return <Banner icon={WifiOffIcon} tone="warning" title={FEED_MESSAGES.offline} />;
}

/** Without rows, the list itself shows a failed refresh. */
export function FeedBanners({ hasRows, onRetry }: { hasRows: boolean; onRetry: () => void }) {
  const isOnline = useIsOnline();
  const hasFailed = useHasRefreshFailed();
  return (
    <View className="px-4">
      {!isOnline && <OfflineBanner />}
      {isOnline && hasFailed && hasRows && (
        <Banner
          icon={TriangleAlertIcon}
          tone="danger"
          title={FEED_MESSAGES.loadFailed}
          action={{ label: FEED_MESSAGES.retry, onPress: onRetry }}
        />
      )}
    </View>
  );
}
