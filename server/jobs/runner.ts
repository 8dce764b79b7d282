import { Logger, run, type TaskList } from 'graphile-worker';
import { sendResetCode } from '../auth/reset';
import { issueCertificate } from '../certificates/issue';
import { openDatabase } from '../db/database';
import { sweepMedia } from '../media/sweep';
import type { Service } from '../service';
import { tickSurvey } from '../surveys/lifecycle';
import { transact } from '../writes/write';
import { forgetOldRows, reviveJobs } from './housekeeping';
import { queue, type Jobs } from './queue';

const CONCURRENCY = 4;

/** Runs queued and timed work in this process. Answers with the function that stops it. */
export async function startJobs(service: Service): Promise<() => Promise<void>> {
  const { db, log, settings } = service;
  const queued: { [Name in keyof Jobs]: (payload: Jobs[Name]) => Promise<void> } = {
    mail: (mail) => service.mailer.send(mail),
    push: async ({ token, message }) => service.push?.send(token, message),
    resetCode: ({ accountId }) => sendResetCode(service, accountId),
    certificate: ({ inspectionId }) => issueCertificate(service, inspectionId),
    surveyClock: ({ surveyId }) => transact(service, (write) => tickSurvey(write, surveyId)),
    sweepMedia: ({ folder }) => sweepMedia(service, folder),
  };
  const timed: TaskList = {
    reviveJobs: () => reviveJobs(db),
    async nightly() {
      await forgetOldRows(db);
      const folders = await service.media.folders();
      await queue(
        db,
        'sweepMedia',
        folders.map((folder) => ({ folder })),
      );
    },
  };

  const { pool } = openDatabase(settings.DATABASE_URL, CONCURRENCY, log);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: { ...(queued as TaskList), ...timed },
    // 20:00 UTC is 03:00 in Bangkok.
    crontab: '* * * * * reviveJobs\n0 20 * * * nightly',
    logger: new Logger(() => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message)),
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
