import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { parseBackup, readBackupFile, serializeBackup } from '../../src/domain/backupFile';
import { mergeWithBackup, replaceWithBackup } from '../../src/domain/backupRestore';
import { CATEGORIES } from '../../src/types/source';
import { SORT_MODES, TEXT_SCALES, THEME_PREFERENCES, userDataSchema } from '../../src/types/userData';
import { createItem, createSource, NOW } from '../fakes/feeds';
import { createMutationArbitrary } from '../support/mutations';

const FIXTURE_TEXT = readFileSync('test/fixtures/backup-format-1.json', 'utf8');
const CUSTOM_ID = 'custom:0a1b2c3d4e5f6g';
const parseText = (text) => parseBackup(Buffer.from(text));
const { backup: BACKUP } = parseText(FIXTURE_TEXT);
const createUserData = (fields = {}) => userDataSchema.parse(fields);

const ids = fc.shuffledSubarray(['alfa', 'beta', 'gama', 'custom:0', 'custom:1']);
const words = fc.shuffledSubarray(['Çeşme', 'a "b" \\', 'ışık', '<b>']);
const userDataArbitrary = fc
  .record({
    favoriteIds: ids,
    hiddenSourceIds: ids,
    mutedWords: words,
    readCounts: fc.dictionary(fc.constantFrom('alfa', 'custom:0'), fc.nat()),
    customSources: fc
      .tuple(words, fc.constantFrom(...CATEGORIES), fc.nat(2))
      .map(([names, category, offset]) =>
        names.map((name, index) => createSource(`c${index + offset}`, { id: `custom:${index}`, name, category })),
      ),
    bookmarks: words.map((titles) => titles.map((title) => createItem('alfa', title, 5, { sourceName: 'Alfa' }))),
    settings: fc.record({
      theme: fc.constantFrom(...THEME_PREFERENCES),
      textScale: fc.constantFrom(...TEXT_SCALES),
      sortMode: fc.constantFrom(...SORT_MODES),
      desktopMode: fc.boolean(),
      photosOnWifiOnly: fc.boolean(),
    }),
  })
  .map(createUserData);
const exportAndParse = (userData) => parseText(serializeBackup(userData, NOW)).backup;

describe('reading', () => {
  test('format 1 opens whole', () => {
    expect(replaceWithBackup(createUserData(), BACKUP)).toMatchObject({
      favoriteIds: ['beta', CUSTOM_ID, 'yeni'],
      customSources: [{ id: CUSTOM_ID, name: 'Çeşme Postası', rssUrl: 'https://cesme.example/rss' }],
      readCounts: { beta: 12, [CUSTOM_ID]: 4 },
      settings: { theme: 'dark', textScale: 1.15, sortMode: 'az', desktopMode: true, photosOnWifiOnly: true },
      bookmarks: [{ title: 'Ilıca’da yürüyüş yolu açıldı' }],
      mutedWords: ['transfer'],
      hiddenSourceIds: ['gama'],
    });
  });

  test.each([
    ['a BOM', Buffer.from(`\ufeff${FIXTURE_TEXT}`)],
    ['CRLF', Buffer.from(FIXTURE_TEXT.replaceAll('\n', '\r\n'))],
    ['UTF-16', Buffer.from(`\ufeff${FIXTURE_TEXT}`, 'utf16le')],
    ['a space in its dates', Buffer.from(FIXTURE_TEXT.replace(/(\d)T(\d)/g, '$1 $2'))],
    ['a capitalized category', Buffer.from(FIXTURE_TEXT.replace('"gundem"', '"Gündem "'))],
    ['no whitespace', Buffer.from(JSON.stringify(JSON.parse(FIXTURE_TEXT)))],
  ])('a backup re-saved with %s is the same', (_name, bytes) => {
    expect(parseBackup(bytes).backup).toEqual(BACKUP);
  });

  test('a backup whose title contains a replacement character opens', () => {
    const userData = createUserData({
      bookmarks: [createItem('alfa', 'Bozuk \ufffd harf', 5, { sourceName: 'Alfa' })],
    });

    expect(exportAndParse(userData).bookmarks).toEqual(userData.bookmarks);
  });

  test.each([
    ['damaged', FIXTURE_TEXT.slice(0, 300)],

    ['damaged', Buffer.from(FIXTURE_TEXT, 'latin1').map((byte) => (byte < 32 ? 32 : byte))],
    ['otherApp', '{"feeds": []}'],
    ['otherApp', '[]'],
    ['unknownVersion', FIXTURE_TEXT.replace('"formatVersion": 1', '"formatVersion": 2')],
  ])('an invalid file gives the error %s (%#)', (expectedError, content) => {
    expect(parseText(content)).toEqual({ error: expectedError });
  });

  test('an invalid value is named by its path', () => {
    expect(parseText(FIXTURE_TEXT.replace('https://cesme.example/rss', 'ftp://x'))).toEqual({
      error: 'damaged',
      invalidField: 'customSources.0.rssUrl',
    });
  });

  test('a file over 5 MB is refused unread', async () => {
    const readBytes = jest.fn();

    expect(await readBackupFile({ byteCount: 5 * 1024 * 1024 + 1, readBytes })).toEqual({ error: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('any mutation gives an error, or user data that can be stored and read back', () => {
    const property = fc.property(createMutationArbitrary(FIXTURE_TEXT), (text) => {
      const { backup } = parseText(text);
      const userData = backup ? mergeWithBackup(createUserData(), backup, []) : createUserData();
      expect(createUserData(JSON.parse(JSON.stringify(userData)))).toEqual(userData);
    });

    fc.assert(property, { numRuns: 500 });
  });
});

describe('restoring', () => {
  test('replacing with an export gives the exported setup', () => {
    fc.assert(
      fc.property(userDataArbitrary, userDataArbitrary, (setup, current) => {
        expect(replaceWithBackup(current, exportAndParse(setup))).toEqual(setup);
      }),
    );
  });

  test('merging twice equals merging once', () => {
    fc.assert(
      fc.property(userDataArbitrary, userDataArbitrary, (setup, current) => {
        const merged = mergeWithBackup(current, exportAndParse(setup), []);
        expect(mergeWithBackup(merged, exportAndParse(setup), [])).toEqual(merged);
      }),
    );
  });

  test('merging keeps the current favorites first', () => {
    expect(mergeWithBackup(createUserData({ favoriteIds: ['yeni', 'alfa'] }), BACKUP, []).favoriteIds).toEqual([
      'yeni',
      'alfa',
      'beta',
      CUSTOM_ID,
    ]);
  });

  test('merging maps a source to the existing one with the same feed', () => {
    const merged = mergeWithBackup(createUserData(), BACKUP, [
      createSource('cesme', { rssUrl: 'http://www.cesme.example/rss/' }),
    ]);

    expect(merged).toMatchObject({
      customSources: [],
      favoriteIds: ['beta', 'cesme', 'yeni'],
      readCounts: { cesme: 4 },
    });
  });

  test.each([replaceWithBackup, mergeWithBackup])('%p gives no consent and resets no ad counter', (restore) => {
    const adCounters = { articlesOpenedSinceAd: 4, lastInterstitialAt: '2027-01-10T08:55:00.000Z' };

    const { settings } = restore(createUserData({ settings: adCounters }), BACKUP, []);

    expect(settings).toMatchObject({
      ...adCounters,
      consent: { analytics: false, diagnostics: false, personalizedAds: false },
    });
  });
});
