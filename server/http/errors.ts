import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import type { ErrorBody } from '@/domain/wire';
import { problemText } from '@/locales/problems';
import { localeOf } from './input';
import { Refusal } from './refusal';

/** Constraints named after the problem that they catch, and the field of the input that it lies in. */
const constraintFields = {
  email_taken: 'email',
  phone_taken: 'phone',
  unknown_stage: 'stageId',
  unknown_project: 'projectId',
  already_replaced: 'replacesId',
  already_submitted: undefined,
} as const;

/** The refusal that an error amounts to, unless it is the server's own fault. */
export function refusalFor(error: Error & { status?: number }): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof pg.DatabaseError && error.constraint) {
    if (error.constraint.endsWith('_pkey')) return new Refusal('already_exists', { field: 'id' });
    const code = error.constraint as keyof typeof constraintFields;
    return code in constraintFields ? new Refusal(code, { field: constraintFields[code] }) : undefined;
  }
  if (error.status === 413) return new Refusal('request_too_large');
  if (error.status === 416) return new Refusal('bad_range');
  return error.status && error.status < 500 ? new Refusal('bad_request') : undefined;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: Error, req, res, _next) => {
    const { status, problem, details } = refusalFor(error) ?? new Refusal('server_error');
    if (status >= 500) log.error({ err: details.cause ?? error, route: req.route?.path }, 'request failed');
    if (res.headersSent) return void res.destroy();
    const message = problemText(problem, localeOf({ req, res }));
    const fields = details.field ? { [details.field]: message } : details.fields;
    if (details.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
    // A failed download has already been labelled as its file.
    res.removeHeader('Content-Disposition');
    res.removeHeader('ETag');
    res
      .status(status)
      .set('Cache-Control', 'no-store')
      .type('json')
      .json({ code: problem.code, message, fields } satisfies ErrorBody);
  };
}
