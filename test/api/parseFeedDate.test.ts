import { parseFeedDate } from '../../src/api/rss/parseFeedDate';

test.each([
  'Wed, 03 Feb 2027 09:30:00 +0300',
  'Wed, 03 Feb 2027 06:30:00 GMT',
  'Wed, 03 Feb 2027 06:30:00  Z',
  'Wed, 03 Feb 2027 01:30:00 EST',
  'Wed, 03 Feb 2027 09:30:00 +0300 (TRT)',
  'WED,03 FEB 2027 09:30:00',
  '3 Feb 27 09:30 GMT+3',
  '03-Feb-2027 09:30',
  'Çar, 03 Şub 2027 09:30:00 +03:00',
  '3 ŞUBAT 2027 Çarşamba 09.30',
  '3 Şubat 2027 - 09:30',
  'February 3, 2027 9:30 AM',
  'Wed Feb 03 09:30:00 +0300 2027',
  'Wed Feb 3 09:30:00 2027',
  '2027-02-03T06:30:00Z',
  '2027-02-03T09:30:00.000+0300',
  '2027-02-03 09:30:00',
  '2027/02/03 09:30',
  '20270203T063000Z',
  '03.02.2027 09:30',
  '3/2/27 09:30:00',
  '09:30 03.02.2027',
  '1801636200',
])('reads "%s"', (text) => {
  expect(parseFeedDate(text)).toBe('2027-02-03T06:30:00.000Z');
});

test('reads a date without a time as Turkish midnight', () => {
  expect(parseFeedDate('03.02.2027')).toBe('2027-02-02T21:00:00.000Z');
});

test('reads a month-first date when no day-first reading exists', () => {
  expect(parseFeedDate('02/23/2027 9:30 PM')).toBe('2027-02-23T18:30:00.000Z');
});

test('replaces the declared zone with utcOffsetMinutes', () => {
  expect(parseFeedDate('Wed, 03 Feb 2027 09:30:00 GMT', 180)).toBe('2027-02-03T06:30:00.000Z');
});

test.each([
  '',
  'dün',
  '31.02.2027 09:30',
  '03.02.2027 25:61',
  '0000-00-00 00:00:00',
  '0001-01-01T00:00:00',
  '3 Foo 2027',
])('returns null for "%s"', (text) => {
  expect(parseFeedDate(text)).toBeNull();
});
