import { expect } from 'vitest';
import { SERVER_CONNECTIONS } from '../support/production';
import { eventually } from './replies';

/** Brings a caller up to date, and resolves once the server has found nothing new for their next sync and holds it. */
export async function holdSync({ db }, caller) {
  const { cursor } = (await caller.get('/sync')).changes;
  const { since } = await db.one('select clock_timestamp()::text as since');
  const reply = caller.send('GET', `/sync?wait=true&cursor=${cursor}`);
  // A test that fails before it reads the reply must not be reported twice.
  reply.catch(() => undefined);
  const looked = `select pid from pg_stat_activity where datname = current_database() and application_name = $1
    and state = 'idle' and query_start > $2 and query like '%server_state%'`;
  await eventually(async () => expect(await db.first(looked, SERVER_CONNECTIONS, since)).toBeDefined());

  /** Waits for the reply, and adds how long that took from this call. */
  return async () => {
    const start = performance.now();
    return { ...(await reply), ms: performance.now() - start };
  };
}
