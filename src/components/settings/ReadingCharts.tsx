import { clsx } from 'clsx';
import { View } from 'react-native';
import type { RankingEntry, ReadingSummary } from '../../domain/readingSummary';
import { formatDayAndWeekday, formatShortWeekday } from '../../utils/dateFormat';
import { AppText } from '../ui/AppText';
import { Group } from '../ui/Group';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 4;

export function DailyReadingChart({ totalCount, days }: Pick<ReadingSummary, 'totalCount' | 'days'>) {
  const maxCount = Math.max(1, ...days.map(({ readCount }) => readCount));
  return (
    <Group>
      <View className="p-3.5">
        <AppText variant="secondary" tone="muted-foreground">
          Son 7 günde
        </AppText>
        <AppText variant="title">{`${totalCount} haber okudunuz`}</AppText>
        <View className="mt-4 flex-row items-end gap-2">
          {days.map(({ dayStart, readCount }) => (
            <View
              key={dayStart}
              accessible
              role="img"
              aria-label={`${formatDayAndWeekday(dayStart)}: ${readCount} haber`}
              className="flex-1 items-center gap-1"
            >
              <AppText variant="metadataBold" tone={readCount > 0 ? 'foreground' : 'muted-foreground'}>
                {readCount}
              </AppText>
              <View
                className={clsx('w-full rounded-lg', readCount > 0 ? 'bg-accent' : 'bg-muted')}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (readCount / maxCount) * MAX_BAR_HEIGHT) }}
              />
              <AppText variant="metadata" tone="muted-foreground" numberOfLines={1}>
                {formatShortWeekday(dayStart)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Group>
  );
}

/** `entries` is sorted by read count, highest first. */
export function ReadingRanking({ label, entries }: { label: string; entries: RankingEntry[] }) {
  const maxCount = entries[0]?.readCount;
  if (maxCount === undefined) return null;
  return (
    <Group label={label}>
      {entries.map((entry) => (
        <View key={entry.label} accessible className="gap-2 p-3.5">
          <View className="flex-row items-center justify-between gap-3">
            <AppText variant="rowTitle" numberOfLines={1} className="shrink">
              {entry.label}
            </AppText>
            <AppText variant="secondary" tone="muted-foreground">{`${entry.readCount} haber`}</AppText>
          </View>
          <View className="h-1.5 rounded-full bg-muted">
            <View
              className="h-full rounded-full bg-accent"
              style={{ width: `${(entry.readCount / maxCount) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </Group>
  );
}
