import { useStore } from 'zustand';
import { DailyReadingChart, ReadingRanking } from '../components/settings/ReadingCharts';
import { Button } from '../components/ui/Button';
import { ChartColumnIcon } from '../components/ui/icons';
import { ScrollScreen } from '../components/ui/Screen';
import { StatusView } from '../components/ui/StatusView';
import { summarizeReading } from '../domain/readingSummary';
import { useActions, useAppState, useSetting } from '../hooks/useAppContext';

function ReadingSummaryContent() {
  const { readingLog, clock } = useAppState();
  const { setConsent } = useActions();
  const hasConsent = useSetting('consent').analytics;
  const { totalCount, days, topSources, topCategories } = summarizeReading(
    useStore(readingLog).entries,
    useStore(clock).now,
  );

  if (!hasConsent) {
    return (
      <StatusView
        icon={ChartColumnIcon}
        title="Okuma özeti kapalı"
        description="Açarsanız son 7 günde ne okuduğunuzu burada görürsünüz. Kayıtlar bu cihazda kalır."
      >
        <Button label="İstatistikleri aç" onPress={() => setConsent('analytics', true)} />
      </StatusView>
    );
  }
  if (totalCount === 0) {
    return (
      <StatusView
        icon={ChartColumnIcon}
        title="Henüz okuma yok"
        description="Bundan sonra açtığınız haberler burada özetlenir."
      />
    );
  }
  return (
    <>
      <DailyReadingChart totalCount={totalCount} days={days} />
      <ReadingRanking label="EN ÇOK OKUDUĞUNUZ GAZETELER" entries={topSources} />
      <ReadingRanking label="KATEGORİLER" entries={topCategories} />
    </>
  );
}

export function ReadingSummaryScreen() {
  return (
    <ScrollScreen title="Okuma özetim">
      <ReadingSummaryContent />
    </ScrollScreen>
  );
}
