import { join } from 'node:path';
import { Logger as JobLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { serverRoot } from '../root';
import type { Database } from './database';

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate({ pool }: Database, log: Logger): Promise<void> {
  const dbClient = await pool.connect();
  try {
    await dbClient.query(`select pg_advisory_lock(hashtext('saoek migrations'))`);
    await runner({
      dbClient,
      dir: join(serverRoot, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    await runMigrations({ pgPool: pool, logger: new JobLogger(() => (_level, message) => log.debug(message)) });
  } finally {
    // Closing the connection lets go of the lock.
    dbClient.release(true);
  }
}
