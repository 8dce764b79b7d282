import { errorBody, type ErrorBody } from '@/domain/wire';

/**
 * - `unreachable`: no answer, or one that is not our API's, such as a Wi-Fi portal's.
 * - `busy`: the server cannot do it now, and may later.
 * - `refused`: asking again will not help.
 * - `cancelled`: the app itself gave up the request.
 */
type Failure = 'unreachable' | 'busy' | 'refused' | 'cancelled';

interface Answer {
  status?: number;
  /** Missing when something other than our server answered. */
  body?: ErrorBody;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly failure: Failure;
  readonly answer: Answer;

  constructor(failure: Failure, answer: Answer = {}) {
    super(answer.body?.code ?? failure);
    this.name = 'ApiError';
    this.failure = failure;
    this.answer = answer;
  }
}

/** The error for an answer that is not a success. */
export function errorFor(status: number, data: unknown, retryAfter: unknown): ApiError {
  const body = errorBody.safeParse(data).data;
  const passing =
    status < 400 || status >= 500 || [401, 408, 429].includes(status) || body?.code === 'password_change_required';
  const retryAfterMs = Number(retryAfter) * 1000 || Date.parse(String(retryAfter)) - Date.now() || 0;
  return new ApiError(passing ? 'busy' : 'refused', { status, body, retryAfterMs });
}

export const failureOf = (error: unknown): Failure | undefined =>
  error instanceof ApiError ? error.failure : undefined;

export const answerOf = (error: unknown): Answer => (error instanceof ApiError ? error.answer : {});
