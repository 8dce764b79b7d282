import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { databaseUrl } from '@/dev/server/postgres';
import { SERVER_CONNECTIONS } from '../support/production';
import { eventually } from './replies';

const nameOf = ({ settings }) => new URL(settings.DATABASE_URL).pathname.slice(1);
const serverConnections = `from pg_stat_activity where datname = $1 and application_name = '${SERVER_CONNECTIONS}'`;

/** Takes a lock, and keeps it until `release`. `reached` waits until that many of the server's statements are stuck. */
async function hold(company, lock) {
  const client = await company.db.pool.connect();
  let released;
  const release = () => (released ??= client.query('rollback').finally(() => client.release()));
  onTestFinished(release);
  await client.query(`begin; ${lock}`);
  const stuck = () => company.db.all(`select pid ${serverConnections} and wait_event_type = 'Lock'`, nameOf(company));
  const reached = (count = 1) => eventually(async () => expect((await stuck()).length).toBeGreaterThanOrEqual(count));
  return { reached, release };
}

/** Stops a transaction half done, at its first write to a table. */
export const holdWritesTo = (company, table) => hold(company, `lock table ${table} in share mode`);

/** Stops the queue from recording how its running jobs end. */
export const holdJobsUnderWay = (company) =>
  hold(company, 'select from graphile_worker._private_jobs where locked_at is not null for update');

/** Stops a write inside its COMMIT, which goes through on `release` whether or not the server is there to hear. */
export async function holdCommits(company) {
  await company.db.pool.query(`
    drop function if exists wait_for_test cascade;
    create function wait_for_test() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create constraint trigger wait_for_test after insert on idempotency_keys
      deferrable initially deferred for each row execute function wait_for_test()`);
  return hold(company, 'select pg_advisory_xact_lock(1)');
}

/** Waits until PostgreSQL has finished or undone all that a killed server had sent it. */
export const connectionsGone = (company) =>
  eventually(async () => expect(await company.db.all(`select pid ${serverConnections}`, nameOf(company))).toEqual([]));

async function fromOutside(sql, values) {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}

/** Ends the server's connections to this company's database. Answers with how many there were, once they are gone. */
export async function cutConnections(company) {
  // Those that are stuck go last, so that the server finds no other alive when they fail.
  const cut = `select pid, pg_terminate_backend(pid) ${serverConnections} order by wait_event_type = 'Lock' nulls first`;
  const { rows } = await fromOutside(cut, [nameOf(company)]);
  const left = () => fromOutside('select pid from pg_stat_activity where pid = any ($1)', [rows.map(({ pid }) => pid)]);
  await eventually(async () => expect((await left()).rows).toEqual([]));
  return rows.length;
}

/** Cuts the server off from this company's database. Answers with the function that lets it connect again. */
export async function refuseConnections(company) {
  const allow = (allowed) => fromOutside(`alter database ${nameOf(company)} allow_connections ${allowed}`);
  onTestFinished(() => allow(true));
  await allow(false);
  await eventually(async () => expect(await cutConnections(company)).toBe(0));
  return () => allow(true);
}
