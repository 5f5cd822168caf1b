const FOLDED_LETTERS: Record<string, string> = {
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  ö: 'o',
  ş: 's',
  ü: 'u',
  â: 'a',
  î: 'i',
  û: 'u',
  é: 'e',
  '’': "'",
  '‘': "'",
};

const ALPHABET = ' 0123456789abcçdefgğhıijklmnoöpqrsştuüvwxyz';

/** toLowerCase() maps "I" to "i" and "İ" to two code units, so both are replaced first. */
export function toTurkishLowerCase(text: string): string {
  return text.replaceAll('I', 'ı').replaceAll('İ', 'i').toLowerCase();
}

export function toTurkishUpperCase(text: string): string {
  return text.replaceAll('i', 'İ').toUpperCase();
}

/** Removes case and diacritics. Each index of the result matches the same index of `text`. */
export function foldText(text: string): string {
  return text
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replace(/[çğıöşüâîûé’‘]/g, (letter) => FOLDED_LETTERS[letter] ?? letter);
}

/** Composes decomposed letters, collapses whitespace and trims. */
export function normalizeSpacing(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the folded, whitespace-separated terms of a typed query. */
export function getSearchTerms(query: string): string[] {
  return foldText(normalizeSpacing(query)).split(' ').filter(Boolean);
}

/** Returns a key whose code-unit order is Turkish alphabetical order. Hermes' localeCompare varies by OS. */
export function getTurkishSortKey(text: string): string {
  return toTurkishLowerCase(text).replace(/./g, (letter) => {
    const index = ALPHABET.indexOf(ALPHABET.includes(letter) ? letter : foldText(letter));
    return index === -1 ? '' : String.fromCharCode(index + 1);
  });
}
