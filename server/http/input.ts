import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Locale } from '@/domain/accounts';
import { problem } from '@/domain/problem';
import { errorMap } from '@/locales/problems';
import { Refusal } from './refusal';

const MAX_FIELDS_REPORTED = 50;

interface Exchange {
  req: Request;
  res: Response;
}

/** The signed-in user's language, else the one that the request asks for. */
export function localeOf({ req, res }: Exchange): Locale {
  return res.locals.locale ?? (req.acceptsLanguages('en', 'th') === 'th' ? 'th' : 'en');
}

export function parse<T>(schema: z.ZodType<T>, input: unknown, locale: Locale): T {
  const result = schema.safeParse(input, { error: errorMap(locale) });
  if (result.success) return result.data;
  const complaints = result.error.issues
    .slice(0, MAX_FIELDS_REPORTED)
    .map(({ path, message }) => [path.join('.') || 'body', message]);
  const [field, reason] = complaints[0];
  throw new Refusal(problem('invalid_input', { field, reason }), { fields: Object.fromEntries(complaints.reverse()) });
}

export const bodyOf = <T>(call: Exchange, schema: z.ZodType<T>): T =>
  parse(schema, call.req.body ?? {}, localeOf(call));

/** An empty parameter, as in `?cursor=&limit=`, counts as left out. */
export function queryOf<T>(call: Exchange, schema: z.ZodType<T>): T {
  const given = Object.entries(call.req.query).filter(([, value]) => value !== '');
  return parse(schema, Object.fromEntries(given), localeOf(call));
}

/** An id in the path. One that is not a UUID names nothing. */
export function idOf({ req }: Exchange, name = 'id'): string {
  const id = String(req.params[name]);
  if (!z.regexes.guid.test(id)) throw new Refusal('not_found');
  return id.toLowerCase();
}
