import pg from 'pg';
import type { Logger } from 'pino';

const CONNECT_TIMEOUT_MS = 10_000;

/** A pool or a transaction. Queries name their columns as the API does, so a row is a record. */
export interface Db {
  all<Row>(sql: string, ...values: unknown[]): Promise<Row[]>;
  first<Row>(sql: string, ...values: unknown[]): Promise<Row | undefined>;
  /** For a query that always finds a row. */
  one<Row>(sql: string, ...values: unknown[]): Promise<Row>;
  /** Answers with the number of rows changed. */
  run(sql: string, ...values: unknown[]): Promise<number>;
}

export interface Database extends Db {
  pool: pg.Pool;
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Reads that all see the database at one moment. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
}

const statementNames = new Map<string, string>();

/** Every statement is prepared once for each connection. Values never go into the text, so there are few. */
function prepared(text: string, values: unknown[]): pg.QueryConfig {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

function queriesOn(client: pg.Pool | pg.PoolClient): Db {
  return {
    all: async (sql, ...values) => (await client.query(prepared(sql, values))).rows,
    first: async (sql, ...values) => (await client.query(prepared(sql, values))).rows[0],
    async one(sql, ...values) {
      const { rows } = await client.query(prepared(sql, values));
      if (!rows.length) throw new Error(`No row from: ${sql}`);
      return rows[0];
    },
    run: async (sql, ...values) => (await client.query(prepared(sql, values))).rowCount ?? 0,
  };
}

export function openDatabase(connectionString: string, max: number, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    options: '-c jit=off',
  });
  const onLost = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));

  async function within<T>(begin: string, work: (db: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    let broken = false;
    try {
      await client.query(begin);
      const result = await work(queriesOn(client));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...queriesOn(pool),
    pool,
    transaction: (work) => within('begin', work),
    snapshot: (work) => within('begin isolation level repeatable read read only', work),
  };
}
