import { buildStories, getPublisherKey, rankTopStories } from '../../src/domain/stories/buildStories';
import { clusterFeedItems } from '../../src/domain/stories/clusterFeedItems';
import { createItem, createSource, getPastTimestamp, NOW } from '../fakes/feeds';

describe('clusterFeedItems', () => {
  const UNRELATED_TITLES = [
    'Borsa haftaya rekorla başladı',
    'Adalar’a ek sefer kondu',
    'Bellek fiyatları düşüşe geçti',
    '!!!',
  ];

  function areClustered(firstTitle, secondTitle, gapMinutes = 30) {
    const items = [...UNRELATED_TITLES, firstTitle].map((title) => createItem('a', title));
    return clusterFeedItems([...items, createItem('b', secondTitle, 5 + gapMinutes)]).length === 1;
  }

  test('groups one event across wordings, suffixes and letter case', () => {
    expect(areClustered('Meteoroloji’den 21 il için yoğun kar uyarısı', '21 İLDE YOĞUN KAR: METEOROLOJİ UYARDI')).toBe(
      true,
    );
  });

  test('separates titles that share only a template', () => {
    expect(
      areClustered(
        'Denizspor Ovaspor maçı saat kaçta, hangi kanalda?',
        'Dağspor Gölspor maçı saat kaçta, hangi kanalda?',
      ),
    ).toBe(false);
  });

  test("separates a match's schedule page from its report", () => {
    expect(areClustered('Denizspor Ovaspor maçı hangi kanalda?', 'Denizspor Ovaspor maçı berabere bitti')).toBe(false);
  });

  test('separates the same title a week apart', () => {
    expect(areClustered('Altın fiyatları yükselişte', 'Altın fiyatları yükselişte', 7 * 24 * 60)).toBe(false);
  });
});

describe('buildStories', () => {
  const sources = [
    createSource('a'),
    createSource('a-spor', { homepageUrl: 'https://spor.a.example/' }),
    createSource('b'),
    createSource('c'),
  ];
  const items = [
    createItem('a', 'Kar 1', 10),
    createItem('a-spor', 'Kar 2', 30),
    createItem('b', 'Kar 3', 20),
    createItem('c', 'Tipi', 5),
  ];

  function getStorySourceIds(filter = {}) {
    const snapshot = {
      itemsBySourceId: Object.fromEntries(items.map((item) => [item.sourceId, [item]])),
      clusters: [items.map(({ id }) => id)],
    };
    const { stories } = buildStories(snapshot, {
      sources,
      favoriteIds: [],
      hiddenSourceIds: [],
      mutedWords: [],
      ...filter,
    });
    return stories.map((story) => story.items.map(({ sourceId }) => sourceId));
  }

  test("lists each publisher's first headline, oldest first", () => {
    expect(getStorySourceIds()).toEqual([['a-spor', 'b', 'c']]);
  });

  test('leaves out muted headlines', () => {
    expect(getStorySourceIds({ mutedWords: ['tipi'] })).toEqual([['a-spor', 'b']]);
  });

  test('drops a story with one publisher left', () => {
    expect(getStorySourceIds({ hiddenSourceIds: ['b', 'c'] })).toEqual([]);
  });

  test('tells publishers under com.tr apart', () => {
    expect(['https://www.bir.com.tr/spor', 'https://para.iki.com.tr'].map(getPublisherKey)).toEqual([
      'bir.com.tr',
      'iki.com.tr',
    ]);
  });
});

describe('rankTopStories', () => {
  const createStory = (publisherCount, minutesAgo) => ({
    items: new Array(publisherCount),
    latestPublishedAt: getPastTimestamp(minutesAgo),
  });

  test('weighs coverage against age', () => {
    const [wide, narrow, old] = [createStory(9, 60), createStory(4, 5), createStory(12, 20 * 60)];

    expect(rankTopStories([old, narrow, wide], NOW)).toEqual([wide, narrow, old]);
  });

  test('leaves out stories older than 24 hours', () => {
    expect(rankTopStories([createStory(9, 25 * 60)], NOW)).toEqual([]);
  });
});
