import { MAX_MUTED_WORD_LENGTH } from '../config/limits';
import { MUTED_WORD_ERRORS } from '../config/strings/messages';
import { normalizeSpacing, toTurkishLowerCase } from '../utils/turkishText';

/**
 * A plain letter also matches its accented forms, so "savas" hides "savaş".
 * An accented letter matches only itself, so "ölü" does not hide "oluyor".
 */
const LETTER_PATTERNS: Record<string, string> = {
  a: '[aâ]',
  c: '[cç]',
  g: '[gğ]',
  i: '[iıî]',
  o: '[oö]',
  s: '[sş]',
  u: '[uüû]',
  "'": "['’‘]",
  '’': "['’‘]",
};
const WORD_START_PATTERN = '(?:^|[^a-z0-9\\u00c0-\\u024f])';

/** Two words with the same key hide the same headlines. A typed "I" can mean either "ı" or "i". */
export function getMutedWordKey(word: string): string {
  return toTurkishLowerCase(normalizeSpacing(word).replaceAll('I', 'i'));
}

/** Returns the message to show beside the field, or undefined for a word that can be added. */
export function validateMutedWord(typedWord: string, mutedWords: readonly string[]): string | undefined {
  const key = getMutedWordKey(typedWord);
  if (key === '') return MUTED_WORD_ERRORS.required;
  if (key.length > MAX_MUTED_WORD_LENGTH) return MUTED_WORD_ERRORS.tooLong;
  return mutedWords.some((word) => getMutedWordKey(word) === key) ? MUTED_WORD_ERRORS.duplicate : undefined;
}

function toWordPattern(word: string): string {
  return [...getMutedWordKey(word)]
    .map((letter) => LETTER_PATTERNS[letter] ?? letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'))
    .join('');
}

/** Returns a predicate for titles. A word matches at the start of a word, so Turkish suffixes are caught. */
export function createMuteMatcher(mutedWords: readonly string[]): (title: string) => boolean {
  if (mutedWords.length === 0) return () => false;
  const pattern = new RegExp(`${WORD_START_PATTERN}(?:${mutedWords.map(toWordPattern).join('|')})`);
  return (title) => pattern.test(toTurkishLowerCase(title));
}
