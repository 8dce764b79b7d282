import { afterEach, expect, test, vi } from 'vitest';
import { bangkokDay, daysBetween } from '@/domain/calendar';
import { date, instant } from '@/domain/fields';
import { formatDay, formatInstant, fromWallClock, toWallClock } from '@/utils/dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Bangkok', 7],
  ['America/Los_Angeles', 16],
  ['Pacific/Kiritimati', 14],
])("dates and times are Bangkok's on a device in %s, with Buddhist years in Thai", (zone, hourAtUtcMidnight) => {
  vi.stubEnv('TZ', zone);
  expect(new Date('2028-02-29T00:00:00Z').getHours()).toBe(hourAtUtcMidnight);

  expect(formatDay('2027-01-08', 'th')).toBe('8 ม.ค. 2570');
  expect(formatDay('2028-02-29', 'th')).toBe('29 ก.พ. 2571');
  expect(formatDay('2028-02-29', 'en')).toBe('29 Feb 2028');
  expect(formatInstant('2027-12-31T17:00:00Z', 'th')).toBe('1 ม.ค. 2571 00:00\u00a0น.');
  expect(toWallClock('2028-02-28T19:30:00Z')).toBe('2028-02-29T02:30');
  expect(fromWallClock('2028-02-29T02:30')).toBe('2028-02-28T19:30:00.000Z');
});

test('a Bangkok day starts at 17:00 UTC, and a leap day counts', () => {
  expect(bangkokDay('2028-02-28T16:59:59Z')).toBe('2028-02-28');
  expect(bangkokDay('2028-02-28T17:00:00Z')).toBe('2028-02-29');
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2570-01-08', false],
  ['08/01/2027', false],
])('the date %s is taken: %s', (typed, taken) => expect(date.safeParse(typed).success).toBe(taken));

test('a time needs a zone, and is kept in UTC', () => {
  expect(instant.parse('2027-01-08T09:00:00+07:00')).toBe('2027-01-08T02:00:00.000Z');
  expect(instant.safeParse('2027-01-08T09:00:00').success).toBe(false);
});
