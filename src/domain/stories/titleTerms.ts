import { foldText } from '../../utils/turkishText';

/** Turkish adds suffixes, so a fixed prefix is a usable stem. */
const STEM_LENGTH = 5;

/** Names of people, places and clubs identify an event better than other words. */
const CAPITALIZED_WORD_WEIGHT = 1.3;

/** Folded function words and headline formulas. */
const STOP_WORDS = new Set(
  `ve ile icin bir bu su da de mi mu ne ama gibi daha cok en her kadar sonra sonrasi once oncesi olarak olan
  oldu etti edildi var yok geldi iliskin karsi hangi nasil neden kim kimdir nedir nerede zaman kac kacta saat
  son dakika flas iste yeni ilk belli aciklama aciklamasi acikladi aciklandi dikkat ceken gelisme kanalda canli
  izle bugun haber haberi haberleri video`.split(/\s+/),
);

/** A word, with any suffix after an apostrophe matched but not captured. */
const WORD_PATTERN = /([a-z0-9]{2,})(?:'[a-z]+)?/g;

/** Returns the weight of each stem in `title`. */
export function getTitleTerms(title: string): Map<string, number> {
  const weightByTerm = new Map<string, number>();
  for (const { 1: word = '', index } of foldText(title).matchAll(WORD_PATTERN)) {
    if (STOP_WORDS.has(word)) continue;
    const initial = title.charAt(index);
    weightByTerm.set(word.slice(0, STEM_LENGTH), initial === initial.toLowerCase() ? 1 : CAPITALIZED_WORD_WEIGHT);
  }
  return weightByTerm;
}

/** "When is it, on which channel?" pages share every name with the report of the event, but are not that report. */
export function isScheduleQuestion(title: string): boolean {
  return /hangi kanal|saat kacta|ne zaman/.test(foldText(title));
}
