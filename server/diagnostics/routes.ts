import { diagnostic } from '@/domain/diagnostics';
import { bodyOf } from '../http/input';
import { Refusal } from '../http/refusal';
import { openRoute, type Route } from '../http/route';
import { databaseAnswers, insertDiagnostic } from './sql';

const MAX_REPORT_BYTES = 4096;

export const diagnosticRoutes: Route[] = [
  openRoute('get', '/health', async ({ service, res }) => {
    const ok = await databaseAnswers(service.db);
    res.status(ok ? 200 : 503);
    return { ok };
  }),

  // Takes no sign-in, so that a report cannot be tied to a user.
  openRoute('post', '/diagnostics', async (call) => {
    if (Number(call.req.headers['content-length']) > MAX_REPORT_BYTES) throw new Refusal('request_too_large');
    await call.service.rateLimits.spend(['diagnosticFromAddress', call.req.ip]);
    await insertDiagnostic(call.service.db, bodyOf(call, diagnostic));
  }),
];
