import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { READING_SUMMARY_DAY_COUNT } from '../config/limits';
import { CATEGORY_LABELS } from '../config/strings/labels';
import type { ReadingEntry } from '../types/userData';
import { groupBy } from '../utils/collections';

const MAX_RANKING_LENGTH = 5;

export interface RankingEntry {
  label: string;
  readCount: number;
}

export interface ReadingSummary {
  totalCount: number;
  /** Oldest first. `dayStart` is local midnight in epoch milliseconds. */
  days: { dayStart: number; readCount: number }[];
  topSources: RankingEntry[];
  topCategories: RankingEntry[];
}

function getDayStart(time: number, daysAgo = 0): number {
  return startOfDay(subDays(time, daysAgo)).getTime();
}

function rankLabels(labels: readonly string[]): RankingEntry[] {
  return [...groupBy(labels, (label) => label)]
    .map(([label, group]) => ({ label, readCount: group.length }))
    .sort((first, second) => second.readCount - first.readCount)
    .slice(0, MAX_RANKING_LENGTH);
}

export function getRecentEntries(entries: readonly ReadingEntry[], now: number): ReadingEntry[] {
  const periodStart = getDayStart(now, READING_SUMMARY_DAY_COUNT - 1);
  return entries.filter(({ openedAt }) => openedAt >= periodStart);
}

export function summarizeReading(entries: readonly ReadingEntry[], now: number): ReadingSummary {
  const recentEntries = getRecentEntries(entries, now);
  const entriesByDay = groupBy(recentEntries, ({ openedAt }) => getDayStart(openedAt));
  return {
    totalCount: recentEntries.length,
    days: Array.from({ length: READING_SUMMARY_DAY_COUNT }, (_, index) => {
      const dayStart = getDayStart(now, READING_SUMMARY_DAY_COUNT - 1 - index);
      return { dayStart, readCount: entriesByDay.get(dayStart)?.length ?? 0 };
    }),
    topSources: rankLabels(recentEntries.map(({ sourceName }) => sourceName)),
    topCategories: rankLabels(recentEntries.flatMap(({ category }) => (category ? [CATEGORY_LABELS[category]] : []))),
  };
}
