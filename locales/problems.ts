import type { z } from 'zod';
import type { Locale } from '@/domain/accounts';
import { problem, type Problem } from '@/domain/problem';
import { formatInstant } from '@/utils/dates';
import type { problems } from './en/problems';
import { translators } from './index';

export type ProblemCode = keyof typeof problems;
export type KnownProblem = Problem<ProblemCode>;

/** A problem in words. Its `at` parameter, an instant, is written in the reader's calendar. */
export function problemText({ code, params }: KnownProblem, locale: Locale): string {
  const at = params?.at ? formatInstant(String(params.at), locale) : '';
  return translators[locale](`problems.${code}`, { ...params, at });
}

function problemOf(issue: z.core.$ZodRawIssue): KnownProblem {
  if (issue.code === 'custom') return issue.params?.problem ?? problem('bad_value');
  if (issue.input === undefined || issue.input === null || issue.input === '') return problem('required');
  switch (issue.code) {
    case 'too_big':
      return problem(issue.origin === 'array' ? 'too_many' : issue.origin === 'string' ? 'too_long' : 'too_high', {
        max: Number(issue.maximum),
      });
    case 'too_small':
      return problem(issue.origin === 'array' ? 'too_few' : 'too_low', { min: Number(issue.minimum) });
    case 'invalid_value':
      return problem('not_one_of', { values: issue.values.join(', ') });
    case 'invalid_type':
      return problem('wrong_type', { expected: issue.expected });
    case 'invalid_format':
      return problem(formatProblems[issue.format] ?? 'bad_value');
    default:
      return problem('bad_value');
  }
}

const formatProblems: Record<string, ProblemCode | undefined> = {
  date: 'bad_date',
  datetime: 'bad_time',
  guid: 'bad_id',
};

/** For a schema's `parse`: puts each of its complaints into the reader's language. */
export function errorMap(locale: Locale): z.core.$ZodErrorMap {
  return (issue) => problemText(problemOf(issue), locale);
}
