import { createMuteMatcher } from '../../src/domain/mutedWords';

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
