import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAppState } from '../../hooks/useAppContext';
import { useClockText, useIsOnline } from '../../hooks/useDevice';
import { formatDayAndWeekday, formatRelativeTime } from '../../utils/dateFormat';
import { HeaderSubtitle } from '../ui/ScreenHeaders';

/** The refresh progress, or today's date and the time of the last refresh. */
export function FeedStatusLine() {
  const { refresh, refreshLog } = useAppState();
  const progress = useStore(refresh, (state) => state.progress);
  const lastRefreshAt = useStore(refreshLog, (state) => state.lastRefreshAt);
  const isOnline = useIsOnline();
  const idleText = useClockText((now) => {
    const updateText = lastRefreshAt === null ? '' : ` · ${formatRelativeTime(lastRefreshAt, now)} güncellendi`;
    return formatDayAndWeekday(now) + updateText;
  });

  return (
    <View className="flex-row items-center gap-1.5">
      {isOnline && <View className="h-2 w-2 rounded-full bg-danger" />}
      <HeaderSubtitle>
        {progress ? `Gazeteler taranıyor · ${progress.completedCount}/${progress.totalCount}` : idleText}
      </HeaderSubtitle>
    </View>
  );
}
