import { mergeFeedItems } from '../../src/domain/feedItems';
import { orderFeedItems } from '../../src/domain/feedOrder';
import { createItem, createSource, getPastTimestamp, getTitles } from '../fakes/feeds';

describe('orderFeedItems', () => {
  function getOrderedTitles(items, { readCounts = {}, category = null, ...filter } = {}) {
    const sourceIds = [...new Set(items.map(({ sourceId }) => sourceId))];
    const itemsBySourceId = Object.fromEntries(
      sourceIds.map((id) => [id, items.filter(({ sourceId }) => sourceId === id)]),
    );
    const sources = sourceIds.map((id) => createSource(id, { category: id === 'spor' ? 'spor' : 'gundem' }));
    return getTitles(
      orderFeedItems(
        { itemsBySourceId, readCounts },
        { sources, favoriteIds: [], hiddenSourceIds: [], mutedWords: [], ...filter },
        category,
      ),
    );
  }

  const ITEMS = [
    createItem('a', 'a1', 1),
    createItem('a', 'a2', 3),
    createItem('b', 'b1', 2),
    createItem('b', 'b2', 4),
  ];
  const MANY_ITEMS = Array.from({ length: 250 }, (_, index) => createItem(`s${index}`, `h${index}`, 1));

  test('interleaves sources with equal read counts by time', () => {
    expect(getOrderedTitles(ITEMS)).toEqual(['a1', 'b1', 'a2', 'b2']);
  });

  test('puts the most-read source first', () => {
    expect(getOrderedTitles(ITEMS, { readCounts: { b: 1 } })).toEqual(['b1', 'b2', 'a1', 'a2']);
  });

  test('puts a favorite before the most read', () => {
    expect(getOrderedTitles(ITEMS, { favoriteIds: ['b'], readCounts: { a: 9 } })).toEqual(['b1', 'b2', 'a1', 'a2']);
  });

  test('gives a shared link to the higher-ranked source before taking three of each', () => {
    const link = 'https://ortak.example/';
    const items = [
      createItem('a', 'a1', 1, { link }),
      ...[2, 3, 4, 5].map((age) => createItem('a', `a${age}`, age)),
      createItem('b', 'b1', 1, { link }),
    ];

    expect(getOrderedTitles(items, { favoriteIds: ['b'] })).toEqual(['b1', 'a2', 'a3', 'a4']);
  });

  test('lists at most 200 items', () => {
    expect(getOrderedTitles(MANY_ITEMS)).toHaveLength(200);
  });

  test('filters by category before the cap', () => {
    expect(getOrderedTitles([...MANY_ITEMS, createItem('spor', 'eski', 999)], { category: 'spor' })).toEqual(['eski']);
  });
});

describe('mergeFeedItems', () => {
  const createParsedItem = (title, publishedAt) => ({
    title,
    link: `https://a.example/${title}`,
    imageUrl: null,
    publishedAt,
  });

  test('replaces the stored items, newest first', () => {
    const parsedItems = [createParsedItem('eski', getPastTimestamp(9)), createParsedItem('yeni', getPastTimestamp(1))];

    expect(getTitles(mergeFeedItems('a', [createItem('a', 'önceki')], parsedItems, getPastTimestamp(0)))).toEqual([
      'yeni',
      'eski',
    ]);
  });

  test('keeps the stored items when the feed is empty', () => {
    const storedItems = [createItem('a', 'önceki')];

    expect(mergeFeedItems('a', storedItems, [], getPastTimestamp(0))).toBe(storedItems);
  });

  test.each([
    ['missing', null],
    ['future', getPastTimestamp(30)],
  ])('replaces a %s date with the time of the first fetch, for good', (_name, publishedAt) => {
    const parsedItems = [createParsedItem('haber', publishedAt)];
    const storedItems = mergeFeedItems('a', [], parsedItems, getPastTimestamp(60));

    expect(mergeFeedItems('a', storedItems, parsedItems, getPastTimestamp(0))[0].publishedAt).toBe(
      getPastTimestamp(60),
    );
  });
});
