import type { User } from '@/domain/accounts';
import { formatPhone } from '@/utils/phone';
import { searchKey } from '@/utils/search';
import type { Db } from '../db/database';
import { table } from '../db/tables';

export const users = table<User>({
  name: 'users',
  columns: `id, role, display_name as "displayName", email, phone, locale, must_change_password as "mustChangePassword",
    active, array(select token from push_tokens where user_id = users.id) as "pushTokens", muted_kinds as "mutedKinds",
    iso(created_at) as "createdAt"`,
});

type Identity = Pick<User, 'id' | 'role' | 'displayName' | 'email' | 'phone' | 'locale' | 'createdAt'>;

const keyOf = ({ displayName, email, phone }: Identity): string =>
  searchKey([displayName, email, phone, phone && formatPhone(phone)].join('|'));

export function insertUser(db: Db, user: Identity, passwordHash: string): Promise<User> {
  return db.one(
    `insert into users (id, role, display_name, email, phone, locale, created_at, search_key, password_hash)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning ${users.columns}`,
    ...[user.id, user.role, user.displayName, user.email, user.phone, user.locale, user.createdAt],
    ...[keyOf(user), passwordHash],
  );
}

export function updateUser(db: Db, user: User): Promise<User> {
  return db.one(
    `update users set display_name = $2, email = $3, phone = $4, locale = $5, active = $6, muted_kinds = $7, search_key = $8
     where id = $1 returning ${users.columns}`,
    ...[user.id, user.displayName, user.email, user.phone, user.locale, user.active, user.mutedKinds, keyOf(user)],
  );
}

/** Locks the active admins, so that two of them cannot deactivate each other at the same moment. */
export async function lockActiveAdmins(db: Db): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `select id from users where role = 'admin' and active order by id for no key update`,
  );
  return rows.map(({ id }) => id);
}

/** A token that another session had, as when a phone changes hands, moves to this one. */
export async function storePushToken(db: Db, userId: string, sessionId: string, token: string): Promise<void> {
  await db.run('delete from push_tokens where session_id = $1', sessionId);
  await db.run(
    `insert into push_tokens (session_id, user_id, token) values ($1, $2, $3)
     on conflict (token) do update set session_id = excluded.session_id, user_id = excluded.user_id`,
    sessionId,
    userId,
    token,
  );
}

export async function deletePushToken(db: Db, userId: string, token: string): Promise<void> {
  await db.run('delete from push_tokens where user_id = $1 and token = $2', userId, token);
}
