import { parseArticleLink } from '../../src/domain/articleLink';
import { createItemId } from '../../src/domain/feedItems';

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
