import { buildSearchIndex, searchHeadlines, splitTitleByMatches } from '../../src/domain/headlineSearch';
import { createItem, getTitles } from '../fakes/feeds';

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
