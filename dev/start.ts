import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { logins } from './demo/people';
import { seedDemo } from './demo/seed';
import { expo } from './expo';
import { main } from './main';
import { PASSWORD } from './server/caller';
import { startDevServer } from './server/devServer';
import { databaseExists, databaseUrl, freshDatabase } from './server/postgres';

const DATABASE = 'saoek_dev';
const data = join(__dirname, '../.data');
const seededMark = join(data, 'seeded');

function welcome(serverUrl: string, port: string, lan: boolean): string {
  const nearby = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  return [
    '',
    `  App               http://localhost:${port}`,
    `  A second user     http://127.0.0.1:${port}   (each address keeps its own sign-in; open one tab of each)`,
    ...(lan ? [`  On a phone        exp://${nearby?.address}:${port}`] : []),
    `  Mail and SMS      ${serverUrl}/dev/messages`,
    '',
    `  Logins, each with the password ${PASSWORD}:`,
    ...Object.values(logins).map(({ email, about }) => `    ${email.padEnd(24)}${about}`),
    '',
  ].join('\n');
}

main(async () => {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
      'server-port': { type: 'string', default: '3000' },
    },
  });
  const fresh = !(await databaseExists(DATABASE)) || !existsSync(seededMark) || options.reset;
  if (fresh) await Promise.all([freshDatabase(DATABASE), rm(data, { recursive: true, force: true })]);
  const server = await startDevServer({
    DATABASE_URL: databaseUrl(DATABASE),
    MEDIA_DIR: join(data, 'media'),
    HOST: options.lan ? '0.0.0.0' : '127.0.0.1',
    PORT: options['server-port'],
  });
  if (fresh) {
    console.log('Building the demo houses…');
    await seedDemo(server);
    await writeFile(seededMark, '');
  }

  const args = ['start', '--web', '--port', options.port, options.lan ? '--lan' : '--localhost'];
  const app = expo(args, __dirname, { EXPO_PUBLIC_SERVER_PORT: String(server.port) });
  console.log(welcome(server.url, options.port, options.lan));
  process.on('SIGINT', () => app.kill()).on('SIGTERM', () => app.kill());
  const [code] = await once(app, 'exit');
  await server.stop();
  process.exitCode = code ?? 0;
});
