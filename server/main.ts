import pino from 'pino';
import { smtpMailer } from './messaging/smtp';
import { readSettings, settingsSchema } from './settings';
import { startServer } from './start';

async function main(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  // A database error's other fields can quote a whole row, so only these are logged.
  const err = ({ code, stack }: NodeJS.ErrnoException): object => ({ code, stack });
  const log = pino({ level: settings.LOG_LEVEL, serializers: { err } }, pino.destination({ sync: false }));
  // The job queue does not await the statement that marks a job done, so a connection cut just then would end the
  // process. That job stays locked until `reviveJobs` frees it.
  process.on('unhandledRejection', (reason) => log.error({ err: Object(reason) }, 'unhandled rejection'));
  const server = await startServer({ settings, log, now: () => new Date(), mailer: smtpMailer(settings) });
  log.info({ host: settings.HOST, port: server.port }, 'listening');

  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server.stop();
  log.info('stopped');
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
