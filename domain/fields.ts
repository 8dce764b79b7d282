import { z } from 'zod';
import { readNumber, type Digits, type Unit } from './numbers';
import { flag, problem } from './problem';
import { visible } from './typing';

const MAX_BAHT_DIGITS = 12;
const MAX_TYPED_NUMBER = 40;
const FIRST_YEAR = 1970;
const LAST_YEAR = 2200;

export const id = z.guid().toLowerCase();

/** The code points that count towards a minimum. */
export const textLength = (value: string): number => Array.from(visible(value).trim()).length;

/** Trimmed text of `min` to `max` code points, without what PostgreSQL cannot store (NUL, half a surrogate pair). */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((value) => (visible(value).trim() ? value.replace(/\r\n?/g, '\n') : ''))
    .superRefine((value, context) => {
      if (textLength(value) < min) flag(context, min === 1 ? problem('required') : problem('too_short', { min }));
      else if (Array.from(value).length > max) flag(context, problem('too_long', { max }));
      else if (/[\0\ud800-\udfff]/u.test(value)) flag(context, problem('bad_characters'));
    });
}

/** Text that may be left out. Blank is stored as null. */
export function optionalText(max: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return text(0, max)
    .transform((value) => value || null)
    .nullable()
    .optional();
}

/** Refuses a Buddhist year (2570) and the like, which would otherwise be stored 543 years late. */
function checkYear(value: string, context: z.RefinementCtx): void {
  const year = Number(value.slice(0, 4));
  if (year < FIRST_YEAR || year > LAST_YEAR) flag(context, problem('bad_year', { min: FIRST_YEAR, max: LAST_YEAR }));
}

export const date = z.iso.date({ abort: true }).superRefine(checkYear);

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .superRefine(checkYear)
  .transform((value) => new Date(value).toISOString());

const typedNumber = (unit: Unit): z.ZodType<Digits, string | number> =>
  z.union([z.string(), z.number()]).transform((typed, context) => {
    const reading = String(typed).length > MAX_TYPED_NUMBER ? 'number_too_large' : readNumber(String(typed), unit);
    if (typeof reading !== 'string') return reading;
    if (!textLength(String(typed))) flag(context, problem('required'));
    else flag(context, problem(unit === 'percent' ? 'bad_percent' : reading));
    return z.NEVER;
  });

export const money = typedNumber('baht').transform(({ whole, fraction }, context) => {
  if (fraction.length > 2) flag(context, problem('too_many_decimals'));
  if (whole.length > MAX_BAHT_DIGITS) flag(context, problem('number_too_large'));
  return `${whole}.${fraction.padEnd(2, '0')}`;
});

export const percent = typedNumber('percent').transform(({ whole, fraction }, context) => {
  if (Number(fraction) !== 0 || Number(whole) > 100) flag(context, problem('bad_percent'));
  return Number(whole);
});

export function photoIds(max: number): z.ZodDefault<z.ZodArray<typeof id>> {
  return z
    .array(id)
    .max(max)
    .overwrite((ids) => [...new Set(ids)])
    .default([]);
}
