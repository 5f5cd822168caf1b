import { DAY_MS } from '../../src/config/limits';
import { parseArticleLink } from '../../src/domain/articleLink';
import { createItemId } from '../../src/domain/feedItems';
import { buildSearchIndex, searchHeadlines, splitTitleByMatches } from '../../src/domain/headlineSearch';
import { createMuteMatcher } from '../../src/domain/mutedWords';
import { summarizeReading } from '../../src/domain/readingSummary';
import { formatRelativeTime } from '../../src/utils/dateFormat';
import { createItem, getTimeAgo, getTitles, NOW } from '../fakes/feeds';

test.each([
  ['deprem', 'Depremde son durum', true],
  ['deprem', '“DEPREM” tatbikatı', true],
  ['savas', 'Savaş sona erdi', true],
  ['ISTANBUL', 'İstanbul’da kar', true],
  ['son  dakika', 'Son dakika: Kar geliyor', true],
  ['c++', 'C++ kursu', true],
  ['kar', 'Ankara’da sis', false],
  ['alma', 'Çalma listesi', false],
  ['ölü', 'Neler oluyor?', false],
  ['.', 'Noktasız başlık', false],
])('muting "%s" hides "%s": %s', (word, title, isExpectedToHide) => {
  expect(createMuteMatcher([word])(title)).toBe(isExpectedToHide);
});

test('headline search needs every term and lists the newest first', () => {
  const index = buildSearchIndex([
    createItem('a', 'Kar İzmir’de', 9),
    createItem('a', 'İzmir’e kar geliyor', 1),
    createItem('a', 'Kar yok', 2),
  ]);

  expect(getTitles(searchHeadlines(index, ['kar', 'izmir']))).toEqual(['İzmir’e kar geliyor', 'Kar İzmir’de']);
});

test('highlights stay aligned after a capital İ', () => {
  expect(splitTitleByMatches('İİ ışık!', ['isik'])).toEqual([
    { text: 'İİ ', isMatch: false },
    { text: 'ışık', isMatch: true },
    { text: '!', isMatch: false },
  ]);
});

test.each([
  [-5, 'az önce'],
  [0.5, 'az önce'],
  [5, '5 dk önce'],
  [119, '1 sa önce'],
  [3 * 24 * 60, '3 gün önce'],
])('%d minutes ago reads "%s"', (minutesAgo, expectedText) => {
  expect(formatRelativeTime(getTimeAgo(minutesAgo), NOW)).toBe(expectedText);
});

test.each([
  ['app://article?id=abc', 'abc'],
  ['app://article/?x=1&id=a%20b', 'a b'],
  ['app://article', ''],
  ['app://settings?id=abc', null],
  ['https://article?id=abc', null],
])('the link %s has the item id %j', (url, expectedId) => {
  expect(parseArticleLink(url)).toBe(expectedId);
});

test('an item id depends on both the source and the link', () => {
  expect(new Set([createItemId('a', 'x'), createItemId('b', 'x'), createItemId('a', 'y')]).size).toBe(3);
});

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
