import { randomUUID } from 'node:crypto';
import type { NewUser, Preferences, User, UserChange } from '@/domain/accounts';
import { deleteResetCode, deleteSessions } from '../auth/sql';
import type { Db } from '../db/database';
import { found, Refusal } from '../http/refusal';
import { touchUser, type Write } from '../writes/write';
import { normalPhone } from './contacts';
import { insertUser, lockActiveAdmins, updateUser, users } from './sql';

type Contacts = Pick<User, 'email' | 'phone'>;

/** The sign-in IDs after a change. One that the change leaves out stays; a blank one goes. */
function contactsAfter(current: Contacts, { email = current.email, phone: typed }: UserChange): Contacts {
  const phone = typed === undefined ? current.phone : typed && normalPhone(typed);
  if (phone === undefined) throw new Refusal('bad_phone', { field: 'phone' });
  if (!email && !phone) throw new Refusal('contact_required', { field: 'email' });
  return { email, phone };
}

export function changesSignIn(user: User, change: UserChange): boolean {
  const { email, phone } = contactsAfter(user, change);
  return email !== user.email || phone !== user.phone;
}

export function createAccount(db: Db, input: NewUser, passwordHash: string, createdAt: string): Promise<User> {
  const contacts = contactsAfter({ email: null, phone: null }, input);
  return insertUser(db, { ...input, id: input.id ?? randomUUID(), ...contacts, createdAt }, passwordHash);
}

export async function changeAccount(write: Write, id: string, change: UserChange & Preferences): Promise<User> {
  if (change.active === false) {
    const admins = await lockActiveAdmins(write.db);
    if (admins.every((adminId) => adminId === id)) throw new Refusal('last_admin');
  }
  await touchUser(write, id);
  const user = found(await users.byId(write.db, id));
  if (changesSignIn(user, change)) await deleteResetCode(write.db, id);
  // Sessions outlive a deactivation only to tell their devices of it. They must not come back to life.
  if (change.active && !user.active) await deleteSessions(write.db, id);
  return updateUser(write.db, { ...user, ...change, ...contactsAfter(user, change) });
}
