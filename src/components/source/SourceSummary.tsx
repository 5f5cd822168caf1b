import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../config/strings/labels';
import { describeFailure } from '../../config/strings/messages';
import { useActions } from '../../hooks/useAppContext';
import { useClockText, useIsOnline } from '../../hooks/useDevice';
import { useSourceHealth } from '../../hooks/useSources';
import type { Source } from '../../types/source';
import { formatRelativeTime } from '../../utils/dateFormat';
import { OfflineBanner } from '../feed/FeedBanners';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CircleAlertIcon, GlobeIcon, TriangleAlertIcon } from '../ui/icons';
import { SourceLogo } from './SourceLogo';

/** The source's name, homepage button and status. */
export function SourceSummary({ source }: { source: Source }) {
  const { openHomepage } = useActions();
  const isOnline = useIsOnline();
  const { lastSuccessAt, failure } = useSourceHealth(source) ?? {};
  const lastSuccessText = useClockText((now) => (lastSuccessAt ? formatRelativeTime(lastSuccessAt, now) : ''));

  return (
    <View>
      <View className="mb-4 flex-row items-center gap-3.5 px-1">
        <SourceLogo sourceId={source.id} size={64} />
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {source.name}
          </AppText>
          <AppText variant="secondary" tone="muted-foreground">
            {CATEGORY_LABELS[source.category]}
            {lastSuccessText && ` · ${lastSuccessText} güncellendi`}
          </AppText>
        </View>
      </View>
      <View className="mb-2.5">
        <Button icon={GlobeIcon} label="Ana sayfayı aç" variant="tinted" onPress={() => openHomepage(source)} />
      </View>
      {!isOnline && <OfflineBanner />}
      {source.removedFromCatalog && (
        <Banner
          icon={CircleAlertIcon}
          tone="warning"
          title="Bu gazete listeden kaldırıldı"
          description="Favorilerinizde kaldığı sürece burada görünür."
        />
      )}
      {isOnline && failure && (
        <Banner
          icon={TriangleAlertIcon}
          tone="danger"
          title={describeFailure(failure)}
          description={
            lastSuccessText ? `Son başarılı güncelleme: ${lastSuccessText}` : 'Bu gazeteden henüz başlık alınamadı.'
          }
        />
      )}
    </View>
  );
}
