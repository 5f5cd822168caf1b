import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useAppContext';
import { useArticlePage } from '../../hooks/useArticlePage';
import { useExternalAction } from '../../hooks/useExternalAction';
import type { OpenArticle } from '../../store/appState';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  CompassIcon,
  MonitorIcon,
  RotateCwIcon,
  ShareIcon,
  SmartphoneIcon,
  TriangleAlertIcon,
  WifiOffIcon,
} from '../ui/icons';
import { Screen } from '../ui/Screen';
import { StatusView } from '../ui/StatusView';
import { ArticleTitleBar } from './ArticleTitleBar';

const PAGE_ERRORS = {
  connection: {
    icon: WifiOffIcon,
    title: 'Bağlantı yok',
    description: 'İnternet bağlantınızı kontrol edip yeniden deneyin.',
  },
  crash: {
    icon: TriangleAlertIcon,
    title: 'Sayfa açılamadı',
    description: 'Sayfa beklenmedik biçimde kapandı. Yenileyebilir veya tarayıcıda açabilirsiniz.',
  },
};

/** The bar starts at this share, so that it is visible before the first progress event. */
const MIN_PROGRESS_PERCENT = 8;

function ProgressBar({ progress }: { progress: number }) {
  const percent = Math.max(MIN_PROGRESS_PERCENT, Math.round(progress * 100));
  return (
    <View className="h-[3px] bg-border">
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label="Sayfa yükleniyor"
          aria-valuenow={percent}
          className="h-full bg-accent"
          style={{ width: `${percent}%` }}
        />
      )}
    </View>
  );
}

/** Give it `key={article.key}`, so that each article starts with a new page state. */
export function ArticleView({ article }: { article: OpenArticle }) {
  const { WebView, shareLink, openExternalUrl } = useServices();
  const runExternalAction = useExternalAction();
  const insets = useSafeAreaInsets();
  const page = useArticlePage(article);
  const shareTitle = article.headline?.link === article.url ? article.headline.title : article.sourceName;

  return (
    <Screen>
      <ArticleTitleBar article={article} />
      <ProgressBar progress={page.error ? 1 : page.progress} />
      <View className="flex-1">
        {page.error ? (
          <StatusView {...PAGE_ERRORS[page.error]}>
            <Button icon={RotateCwIcon} label="Yenile" onPress={page.reloadPage} />
          </StatusView>
        ) : (
          <WebView key={page.webViewKey} {...page.webViewProps} />
        )}
      </View>
      <View className="items-center border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
        <View className="w-full max-w-[520px] flex-row justify-around px-2 py-1.5">
          <IconButton
            variant="plain"
            icon={ChevronLeftIcon}
            label="Önceki sayfa"
            isDisabled={!page.canGoBack}
            onPress={page.goBack}
          />
          <IconButton
            variant="plain"
            icon={ChevronRightIcon}
            label="Sonraki sayfa"
            isDisabled={!page.canGoForward}
            onPress={page.goForward}
          />
          <IconButton
            variant="plain"
            icon={ShareIcon}
            label="Paylaş"
            onPress={() => runExternalAction(() => shareLink(shareTitle, article.url))}
          />
          <IconButton
            variant="plain"
            icon={page.desktopMode ? SmartphoneIcon : MonitorIcon}
            label={page.desktopMode ? 'Mobil görünüme geç' : 'Masaüstü görünümüne geç'}
            onPress={page.toggleDesktopMode}
          />
          <IconButton
            variant="plain"
            icon={CompassIcon}
            label="Tarayıcıda aç"
            onPress={() => runExternalAction(() => openExternalUrl(article.url))}
          />
        </View>
      </View>
    </Screen>
  );
}
