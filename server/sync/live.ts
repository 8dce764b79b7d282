import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Db } from '../db/database';

const CHANNEL = 'saoek_changes';
const EVERYTHING = '*';
const RECONNECT_MS = 500;

export const topics = {
  project: (number: number): string => `project ${number}`,
  user: (id: string): string => `user ${id}`,
  surveys: 'surveys',
};

/** PostgreSQL sends these when the transaction commits, to every server process. */
export async function announce(db: Db, changed: string[]): Promise<void> {
  if (changed.length) await db.run('select pg_notify($1, topic) from unnest($2::text[]) topic', CHANNEL, changed);
}

export interface Live {
  /** Calls `wake` when any topic changes, or may have. Answers with the function that stops listening. */
  watch(watched: string[], wake: () => void): () => void;
  stop(): Promise<void>;
}

/** One LISTEN connection for the whole process, opened again whenever it is lost. */
export async function listenForChanges(connectionString: string, log: Logger): Promise<Live> {
  const changes = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const own = new pg.Client({ connectionString, keepAlive: true });
    client = own;
    own.on('notification', ({ payload = '' }) => changes.emit(payload));
    own.on('error', (err) => log.warn({ err }, 'change listener lost'));
    own.once('end', () => {
      if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
      // Anything may have changed while nobody was listening.
      changes.emit(EVERYTHING);
    } catch {
      await own.end();
    }
  }
  await connect();

  return {
    watch(watched, wake) {
      const all = [...watched, EVERYTHING];
      all.forEach((topic) => changes.on(topic, wake));
      if (stopped) wake();
      return () => all.forEach((topic) => changes.off(topic, wake));
    },
    async stop() {
      stopped = true;
      clearTimeout(retry);
      changes.emit(EVERYTHING);
      await client.end();
    },
  };
}
