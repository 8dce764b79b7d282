import { userInfo } from 'node:os';
import pg from 'pg';

/** A role that may create databases. Dev and the tests make their own through it. */
const address =
  process.env.SAOEK_POSTGRES_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

async function administer(sql: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: address, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(
        `PostgreSQL at ${new URL(address).host} did not answer (${message || code}). Set SAOEK_POSTGRES_URL to postgres://USER:PASSWORD@HOST:PORT/postgres, for a user who may create databases.`,
      );
    });
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export const databaseUrl = (name: string): string => Object.assign(new URL(address), { pathname: name }).href;

export async function databaseExists(name: string): Promise<boolean> {
  return (await administer('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** Makes an empty database, in place of any of that name, and answers with its address. */
export async function freshDatabase(name: string): Promise<string> {
  await dropDatabase(name);
  await administer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  return databaseUrl(name);
}
