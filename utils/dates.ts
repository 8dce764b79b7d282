import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { th } from 'date-fns/locale/th';
import type { Locale } from '@/domain/accounts';
import { BANGKOK_OFFSET_MS, bangkokDay } from '@/domain/calendar';

const BUDDHIST_ERA = 543;
const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";
const calendars = { th, en: enGB };

const inBangkok = (instant: string): Date => new UTCDateMini(Date.parse(instant) + BANGKOK_OFFSET_MS);

/** A date without a time (YYYY-MM-DD), which never shifts with the device's zone. Thai years are Buddhist. */
export function formatDay(day: string, locale: Locale, pattern = 'd MMM'): string {
  const date = new UTCDateMini(Date.parse(day));
  const year = date.getFullYear() + (locale === 'th' ? BUDDHIST_ERA : 0);
  return `${format(date, pattern, { locale: calendars[locale] })} ${year}`;
}

/** The time of day in Bangkok. */
export const formatTime = (instant: string): string => format(inBangkok(instant), 'HH:mm');

/** The date and time in Bangkok. */
export function formatInstant(instant: string, locale: Locale): string {
  const day = formatDay(bangkokDay(instant), locale);
  return locale === 'th' ? `${day} ${formatTime(instant)}\u00a0น.` : `${day}, ${formatTime(instant)}`;
}

/** The instant by the device's own clock, or null where that is the same as Bangkok's. */
export function formatDeviceTime(instant: string, locale: Locale): string | null {
  const date = new Date(instant);
  const sameAsBangkok = -date.getTimezoneOffset() * 60_000 === BANGKOK_OFFSET_MS;
  return sameAsBangkok ? null : format(date, 'd MMM HH:mm', { locale: calendars[locale] });
}

/** What a clock in Bangkok shows at an instant, as YYYY-MM-DDTHH:mm. */
export const toWallClock = (instant: string): string => format(inBangkok(instant), WALL_CLOCK);

export const fromWallClock = (wallClock: string): string =>
  new Date(Date.parse(`${wallClock}:00Z`) - BANGKOK_OFFSET_MS).toISOString();
