import type { KnownProblem, ProblemCode } from '@/locales/problems';

const statuses: Record<number, ProblemCode[]> = {
  400: [
    'invalid_input',
    'bad_request',
    'bad_phone',
    'contact_required',
    'wrong_password',
    'password_needed',
    'bad_reset_code',
    'end_before_start',
    'not_in_future',
    'file_missing',
    'file_empty',
    'unknown_photo',
    'unknown_stage',
    'unknown_item',
    'unknown_document',
    'unknown_project',
    'stage_repeated',
    'unknown_question',
    'answer_missing',
    'answer_repeated',
    'bad_rating',
    'bad_option',
    'bad_answer_text',
  ],
  401: ['wrong_credentials', 'not_signed_in'],
  403: ['wrong_role', 'account_disabled', 'password_change_required'],
  404: ['not_found'],
  413: ['request_too_large', 'file_too_large', 'too_many_pixels'],
  415: ['wrong_file_type', 'not_a_photo'],
  416: ['bad_range'],
  429: ['too_many_tries'],
  500: ['server_error'],
  503: ['storage_unavailable'],
};

interface Details {
  /** The one field of the input that the problem is about. */
  field?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A request that the server turns down. A problem that has no other status is a rule's refusal: 409. */
export class Refusal extends Error {
  readonly problem: KnownProblem;
  readonly details: Details;
  readonly status: number;

  constructor(problem: KnownProblem | ProblemCode, details: Details = {}) {
    const found = typeof problem === 'string' ? { code: problem } : problem;
    super(found.code);
    this.problem = found;
    this.details = details;
    this.status = Number(Object.entries(statuses).find(([, codes]) => codes.includes(found.code))?.[0] ?? 409);
  }
}

/** Enforces one of the domain's `whyNot…` rules. */
export function enforce(problem: KnownProblem | null): void {
  if (problem) throw new Refusal(problem);
}

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}
