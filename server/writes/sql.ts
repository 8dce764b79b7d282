import type { Project } from '@/domain/projects';
import type { Db } from '../db/database';

interface Claim {
  userId: string;
  route: string;
  key: string;
}

const byClaim = 'user_id = $1 and route = $2 and key = $3';

/** False if the key has been used. A simultaneous twin waits here until the first has committed or failed. */
export async function claimKey(db: Db, { userId, route, key }: Claim): Promise<boolean> {
  const sql = 'insert into idempotency_keys (user_id, route, key) values ($1, $2, $3) on conflict do nothing';
  return (await db.run(sql, userId, route, key)) > 0;
}

export async function storeAnswer(db: Db, { userId, route, key }: Claim, answer: unknown): Promise<void> {
  await db.run(`update idempotency_keys set answer = $4 where ${byClaim}`, userId, route, key, JSON.stringify(answer));
}

export async function storedAnswer<T>(db: Db, { userId, route, key }: Claim): Promise<T> {
  return (await db.one<{ answer: T }>(`select answer from idempotency_keys where ${byClaim}`, userId, route, key))
    .answer;
}

export function bumpProject(
  db: Db,
  id: string,
): Promise<Pick<Project, 'id' | 'name' | 'plotLabel' | 'status'> & { number: number; revision: number }> {
  return db.one(
    `update projects set revision = revision + 1 where id = $1
     returning id, number, revision, name, plot_label as "plotLabel", status`,
    id,
  );
}

export async function bumpProfile(db: Db, userId: string): Promise<void> {
  await db.run('update users set profile_revision = profile_revision + 1 where id = $1', userId);
}
