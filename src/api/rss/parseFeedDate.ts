import { MINUTE_MS, SECOND_MS } from '../../config/limits';
import { foldText } from '../../utils/turkishText';

const TURKEY_OFFSET_MINUTES = 180;
const MAX_DATE_LENGTH = 80;

/** English and folded Turkish month names, by their first three letters. */
const MONTH_PREFIXES = [
  ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
  ['oca', 'sub', 'mar', 'nis', 'may', 'haz', 'tem', 'agu', 'eyl', 'eki', 'kas', 'ara'],
].flat();

// prettier-ignore
const ZONE_OFFSET_HOURS = new Map(Object.entries({
  z: 0, ut: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, eet: 2, eest: 3, msk: 3, trt: 3, tsi: 3,
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
}));

/** Groups: hour, minute, second, fraction, meridiem, zone name, offset sign, offset hours, offset minutes. */
const TIME_PATTERN =
  /(?:^|[\st,-])(\d{1,2})(?::|\.(?=\d\d(?:\.\d\d)?$))(\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?\s*(?:(am|pm|oo|os)\b)?\s*([a-z]{1,4}\b)?\s*(?:([+-])(\d\d?):?(\d\d)?)?/;

const COMPACT_ISO_PATTERN = /^(\d{4})(\d\d)(\d\d)t?(\d\d)(\d\d)(\d\d)/;

interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

function parseCalendarDate(text: string): CalendarDate | null {
  const numberTexts = text.match(/\d+/g) ?? [];
  const [first = NaN, second = NaN, third = NaN] = numberTexts.map(Number);
  const isYearFirst = numberTexts[0]?.length === 4;
  const monthIndex = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_PREFIXES.indexOf(word.slice(0, 3)))
    .findLast((index) => index !== -1);

  if (monthIndex !== undefined) {
    const month = (monthIndex % 12) + 1;
    return isYearFirst ? { year: first, month, day: second } : { year: expandYear(second), month, day: first };
  }
  if (numberTexts.length !== 3) return null;
  if (isYearFirst) return { year: first, month: second, day: third };
  // Numeric dates are day-first unless only the month-first reading is a date.
  const year = expandYear(third);
  return second > 12 ? { year, month: first, day: second } : { year, month: second, day: first };
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function getDeclaredOffsetMinutes([zoneName = '', sign, hours, minutes]: (string | undefined)[]): number {
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes ?? 0));
  const zoneHours = ZONE_OFFSET_HOURS.get(zoneName);
  return zoneHours === undefined ? TURKEY_OFFSET_MINUTES : zoneHours * 60;
}

function getTimeOfDayMs([hourText, minuteText, secondText, fraction = '0', meridiem]: (string | undefined)[]): number {
  const [hour = 0, minute = 0, second = 0] = [hourText, minuteText, secondText].map((text) => Number(text ?? 0));
  if (hour > 24 || minute > 59 || second > 60) return NaN;
  const isAfternoon = meridiem === 'pm' || meridiem === 'os';
  const hourOfDay = meridiem && hour <= 12 ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  return (hourOfDay * 60 + minute) * MINUTE_MS + second * SECOND_MS + Number(fraction.padEnd(3, '0').slice(0, 3));
}

/**
 * Returns ISO 8601 UTC, or null. A missing zone means +03:00; `utcOffsetMinutes` replaces the declared zone.
 * Date.parse is not used: Hermes rejects or misreads many spellings that Node accepts.
 */
export function parseFeedDate(rawText: string, utcOffsetMinutes?: number): string | null {
  if (rawText.length > MAX_DATE_LENGTH) return null;
  const text = foldText(rawText.normalize('NFC'))
    .replace(/\(.*\)/, '')
    .replace(COMPACT_ISO_PATTERN, '$1-$2-$3t$4:$5:$6')
    .trim();
  if (/^\d{10}$/.test(text)) return new Date(Number(text) * SECOND_MS).toISOString();
  if (/^\d{13}$/.test(text)) return new Date(Number(text)).toISOString();

  const timeMatch = TIME_PATTERN.exec(text);
  // A word after the time is a zone name only if it is not the month, as it is in "09:30 Oca 10 2027".
  const date = parseCalendarDate(timeMatch ? text.replace(timeMatch[0], ` ${timeMatch[6] ?? ''} `) : text);
  if (!date) return null;

  const { year } = date;
  const midnight = new Date(Date.UTC(year, date.month - 1, date.day));
  const isRealDate = midnight.getUTCMonth() === date.month - 1 && midnight.getUTCDate() === date.day;
  const timeOfDayMs = getTimeOfDayMs(timeMatch?.slice(1, 6) ?? []);
  if (!isRealDate || year < 1970 || year > 9000 || Number.isNaN(timeOfDayMs)) return null;

  const offsetMinutes = utcOffsetMinutes ?? getDeclaredOffsetMinutes(timeMatch?.slice(6) ?? []);
  return new Date(midnight.getTime() + timeOfDayMs - offsetMinutes * MINUTE_MS).toISOString();
}
