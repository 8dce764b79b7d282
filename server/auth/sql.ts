import type { Db } from '../db/database';
import type { Claims } from './tokens';

/** A device that has not refreshed its token for this long must sign in again. */
export const SESSION_IDLE = `interval '90 days'`;
export const RESET_MINUTES = 15;
const RESET_TRIES = 5;

const claims = 'id as "sessionId", user_id as "userId"';

export interface Credentials {
  id: string;
  passwordHash: string;
}

const credentials = 'select id, password_hash as "passwordHash" from users';

export const credentialsOf = (db: Db, userId: string): Promise<Credentials> =>
  db.one(`${credentials} where id = $1`, userId);

export function credentialsFor(db: Db, accountId: string): Promise<Credentials | undefined> {
  return db.first(`${credentials} where email = $1 or phone = $1`, accountId);
}

/** Undefined if the password has changed since it was checked. */
export function insertSession(
  db: Db,
  { id, passwordHash }: Credentials,
  tokenHash: string,
): Promise<Claims | undefined> {
  return db.first(
    `insert into sessions (user_id, token_hash)
     select id, $3 from users where id = $1 and password_hash = $2 for share returning ${claims}`,
    id,
    passwordHash,
    tokenHash,
  );
}

export function renewSession(db: Db, tokenHash: string): Promise<Claims | undefined> {
  return db.first(
    `update sessions set used_at = now() where token_hash = $1
       and (used_at > now() - ${SESSION_IDLE} or not (select active from users where users.id = user_id))
     returning ${claims}`,
    tokenHash,
  );
}

export async function replaceSessionToken(db: Db, sessionId: string, tokenHash: string): Promise<void> {
  await db.run('update sessions set token_hash = $2, used_at = now() where id = $1', sessionId, tokenHash);
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.run('delete from sessions where token_hash = $1', tokenHash);
}

export async function deleteSessions(db: Db, userId: string, exceptId?: string): Promise<void> {
  await db.run('delete from sessions where user_id = $1 and id is distinct from $2', userId, exceptId);
}

export async function storePassword(db: Db, userId: string, hash: string, temporary: boolean): Promise<void> {
  await db.run('update users set password_hash = $2, must_change_password = $3 where id = $1', userId, hash, temporary);
}

export async function storeResetCode(db: Db, userId: string, codeHash: string): Promise<void> {
  await db.run(
    `insert into reset_codes (user_id, code_hash, expires_at) values ($1, $2, now() + make_interval(mins => $3))
     on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`,
    userId,
    codeHash,
    RESET_MINUTES,
  );
}

/** Counts a try. The right code uses up all the tries, so it works once. */
export async function tryResetCode(db: Db, userId: string | undefined, codeHash: string): Promise<boolean> {
  const tried = await db.first<{ right: boolean }>(
    `update reset_codes set tries = case when code_hash = $2 then $3 else tries + 1 end
     where user_id = $1 and tries < $3 and expires_at > now() returning code_hash = $2 as "right"`,
    userId,
    codeHash,
    RESET_TRIES,
  );
  return tried?.right ?? false;
}

export async function deleteResetCode(db: Db, userId: string): Promise<void> {
  await db.run('delete from reset_codes where user_id = $1', userId);
}
