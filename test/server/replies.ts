import { vi } from 'vitest';

/** A reply in short: "ok", or its status and code, such as "404 not_found". */
export const outcome = ({ status, body }) => (status < 300 ? 'ok' : `${status} ${body.code}`);

export const attempt = async (caller, ...request) => outcome(await caller.send(...request));

export const atOnce = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

/** Repeats a check until it passes, for what the server does in a job. */
export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });

/** Waits until the server has run every job that is due. */
export const jobsDone = ({ db }) =>
  vi.waitUntil(async () => !(await db.first('select id from graphile_worker.jobs where run_at <= now() limit 1')), {
    timeout: 60_000,
  });
