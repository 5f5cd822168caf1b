import { DAY_MS } from '../../src/config/limits';
import { summarizeReading } from '../../src/domain/readingSummary';
import { NOW } from '../fakes/feeds';

test('the reading summary counts the last seven days', () => {
  const entries = [0, 0, 6, 7].map((daysAgo) => ({
    openedAt: NOW - daysAgo * DAY_MS,
    sourceName: 'Alfa',
    category: 'spor',
  }));

  const { days, topCategories } = summarizeReading(entries, NOW);

  expect(days.map(({ readCount }) => readCount)).toEqual([1, 0, 0, 0, 0, 0, 2]);
  expect(topCategories).toEqual([{ label: 'Spor', readCount: 3 }]);
});
