import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import pino from 'pino';
import { Caller, firstAdmin } from '@/dev/server/caller';
import { openDatabase } from '@/server/db/database';
import { serverRoot } from '@/server/root';
import { newStorage, officeOf } from './company';
import { openLink } from './link';
import { startSmtp } from './smtp';

/** The `application_name` of a server process's database connections, which tells them from the test's own. */
export const SERVER_CONNECTIONS = 'saoek-server';

/** Runs a build of the server in a process of its own. `listening` gives its address, or nothing if it ends first. */
function spawnServer(build, settings) {
  const child = spawn(process.execPath, [join(build, 'main.js')], {
    cwd: serverRoot,
    env: { ...process.env, NODE_ENV: 'production', PGAPPNAME: SERVER_CONNECTIONS, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => ({ code, stderr }));
  const listening = new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"listening"')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
    });
    ended.then(() => resolve(undefined));
  });
  function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return ended;
  }
  return { listening, ended, kill };
}

/**
 * A company on the production entry, with storage and a mail server of its own, and one admin. Its people call one
 * address, as they would a proxy's, which leads to `company.server`.
 */
export async function startProduction() {
  const [storage, mail, proxy] = await Promise.all([newStorage(), startSmtp(), openLink()]);
  const settings = {
    ...storage.settings,
    ...mail.settings,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const db = openDatabase(settings.DATABASE_URL, 3, pino({ level: 'silent' }));
  const spawned = [];
  // A folder of its own, so that tests can build side by side, and in a place from which it finds its packages.
  const build = join(serverRoot, 'dist', `test-${randomUUID()}`);
  const company = { settings, db, mail, spawnWith, addProcess, start, stop };

  function spawnWith(changes) {
    spawned.push(spawnServer(build, { ...settings, ...changes }));
    return spawned.at(-1);
  }

  async function addProcess() {
    const server = spawnWith({});
    const url = await server.listening;
    if (!url) throw new Error((await server.ended).stderr);
    return { ...server, url, as: ({ session }) => new Caller(url, session) };
  }

  async function start() {
    company.server = await addProcess();
    proxy.target = company.server.url;
  }

  async function stop() {
    await Promise.all(spawned.map((server) => server.kill()));
    proxy.close();
    await Promise.all([mail.stop(), db.pool.end(), rm(build, { recursive: true, force: true })]);
    await storage.remove();
  }

  try {
    await promisify(execFile)('npm', ['run', 'build', '--', `--outdir=${build}`], { cwd: serverRoot });
    await start();
    const office = { url: proxy.url, service: { db, now: () => new Date() } };
    const admin = await firstAdmin(office, { displayName: 'Test admin', email: 'admin@example.com', locale: 'en' });
    return Object.assign(company, officeOf(admin));
  } catch (error) {
    await stop();
    throw error;
  }
}
