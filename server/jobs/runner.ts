import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Task, type TaskList } from 'graphile-worker';
import { sendResetCode } from '../auth/reset';
import { issueCertificate } from '../certificates/issue';
import { openDatabase } from '../db/database';
import { databaseAnswers } from '../diagnostics/sql';
import { sweepMedia } from '../media/sweep';
import type { Service } from '../service';
import { tickSurvey } from '../surveys/lifecycle';
import { transact } from '../writes/write';
import { forgetOldRows, reviveJobs } from './housekeeping';
import { queue, type Jobs } from './queue';

const CONCURRENCY = 4;
const RECONNECT_MS = 500;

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

  const queueDb = openDatabase(settings.DATABASE_URL, CONCURRENCY, log);
  let stopping = false;
  /** The queue may try just once to record how a job ended, so a job that ends in an outage waits for the database. */
  function outlastingOutages(task: Task): Task {
    return async (payload, helpers) => {
      try {
        await task(payload, helpers);
      } finally {
        while (!stopping && !(await databaseAnswers(queueDb))) await sleep(RECONNECT_MS);
      }
    };
  }

  const tasks = Object.entries({ ...queued, ...timed }) as [string, Task][];
  const runner = await run({
    pgPool: queueDb.pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks.map(([name, task]) => [name, outlastingOutages(task)])),
    // 20:00 UTC is 03:00 in Bangkok.
    crontab: '* * * * * reviveJobs\n0 20 * * * nightly',
    logger: new Logger(() => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message)),
  });
  return async () => {
    stopping = true;
    await runner.stop();
    await queueDb.pool.end();
  };
}
