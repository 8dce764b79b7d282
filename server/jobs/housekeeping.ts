import { SESSION_IDLE } from '../auth/sql';
import type { Db } from '../db/database';

/**
 * Left to itself, the queue frees a killed process's jobs after four hours, backs off for up to six, and gives up after
 * 25 tries. This frees them after three minutes, and holds the count of tries where the wait is about three minutes.
 * A job that has failed for three days is then left to run out its tries.
 */
export async function reviveJobs(db: Db): Promise<void> {
  await db.run(`select graphile_worker.force_unlock_workers(array(
    select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes'))`);
  await db.run(`select graphile_worker.reschedule_jobs(array(
    select id from graphile_worker.jobs where attempts > 4 and created_at > now() - interval '3 days'), attempts => 4)`);
}

export async function forgetOldRows(db: Db): Promise<void> {
  // A disabled user's sessions stay, so that their phone is told to wipe itself however late it comes back.
  await db.run(`delete from sessions using users
    where users.id = user_id and active and used_at < now() - ${SESSION_IDLE}`);
  await db.run('delete from reset_codes where expires_at < now()');
  await db.run(`delete from idempotency_keys where created_at < now() - interval '180 days'`);
  await db.run('delete from diagnostics where received_on < current_date - 90');
  await db.run('delete from rate_limits where expire < extract(epoch from now()) * 1000');
}
