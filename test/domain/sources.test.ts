import { normalizeTypedUrl, validateName, validateRssUrl } from '../../src/domain/sourceForm';
import { filterSources, reorderFavorites, sortSources } from '../../src/domain/sourceList';
import { createSource } from '../fakes/feeds';

const createSources = (names) => names.map((name, index) => createSource(`s${index}`, { name }));
const getNames = (sources) => sources.map(({ name }) => name);

test.each([
  ['sozcu', 'Sözcü'],
  ['SÖZCÜ', 'Sözcü'],
  ['So\u0308zcu\u0308', 'Sözcü'],
  ['milli', 'Millî Gazete'],
  ['ISIK', 'Işık'],
  ['şabah', 'Sabah'],
  [' gazete  mİllİ ', 'Millî Gazete'],
  ['cnbce', 'CNBC-e'],
])('the search "%s" finds %s', (text, expectedName) => {
  const sources = createSources(['Sözcü', 'Millî Gazete', 'Işık', 'Sabah', 'CNBC-e']);

  expect(getNames(filterSources(sources, { text, category: null }))).toEqual([expectedName]);
});

test('A–Z follows the Turkish alphabet and ignores case', () => {
  const expectedNames = ['24 TV', 'Cumhuriyet', 'Çağdaş', 'Işık', 'İlke', 'soL', 'Sözcü', 'Şalom', 'Zirve'];

  expect(getNames(sortSources(createSources([...expectedNames].reverse()), 'az', {}))).toEqual(expectedNames);
});

test('"most read" sorts by read count', () => {
  expect(getNames(sortSources(createSources(['A', 'B', 'C']), 'mostRead', { s2: 5, s1: 1 }))).toEqual(['C', 'B', 'A']);
});

test('reordering under a filter leaves hidden favorites in their positions', () => {
  expect(reorderFavorites(['a', 'gizli', 'b', 'c'], ['c', 'a', 'b'])).toEqual(['c', 'gizli', 'a', 'b']);
});

test.each([
  ['yerelhaber.com', 'https://yerelhaber.com/'],
  ['  HTTPS://YerelHaber.com/RSS ', 'https://yerelhaber.com/RSS'],
  ['http://yerelhaber.com', 'http://yerelhaber.com/'],
  ['yerelhaber.com:8080/rss', 'https://yerelhaber.com:8080/rss'],
  ['ftp://x', null],
  ['http:x', null],
  ['javascript:alert(1)', null],
  ['yerel haber.com', null],
  ['yerelhaber', null],
  ['bilgi@yerelhaber.com', null],
])('the typed address "%s" means %s', (text, expectedUrl) => {
  expect(normalizeTypedUrl(text)).toBe(expectedUrl);
});

test.each(['http://alfa.example/rss', 'ALFA.example/rss', 'https://www.alfa.example/rss/'])(
  '"%s" duplicates a listed feed',
  (text) => {
    expect(validateRssUrl(text, [createSource('alfa')])).toBe('Bu kaynak zaten listede');
  },
);

test('a feed with another query is not a duplicate', () => {
  expect(validateRssUrl('alfa.example/rss?cat=spor', [createSource('alfa')])).toBeUndefined();
});

test.each([
  ['  ', false],
  ['a'.repeat(60), true],
  ['a'.repeat(61), false],
])('the name "%s" is valid: %s', (name, isValid) => {
  expect(validateName(name) === undefined).toBe(isValid);
});
