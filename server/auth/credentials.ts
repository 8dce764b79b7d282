import type { Call } from '../access/viewer';
import { Refusal } from '../http/refusal';
import type { OpenCall } from '../http/route';
import { touchUser, type Write } from '../writes/write';
import { passwordMatches } from './passwords';
import type { Limit } from './rateLimits';
import { credentialsOf, deleteResetCode, deleteSessions, storePassword, type Credentials } from './sql';

/**
 * Checks a password, within the limits on wrong guesses. They are counted against the stored hash, so that a reset
 * lifts a lock-out, and against the typed ID where there is no such account, so that it behaves like any other.
 */
export async function guess(
  { service, req }: OpenCall,
  account: Credentials | string,
  password: string,
): Promise<boolean> {
  const stored = typeof account === 'string' ? undefined : account.passwordHash;
  const key = stored ?? String(account);
  const limits: Limit[] = [
    ['wrongPasswordFromAddressForAccount', `${req.ip} ${key}`],
    ['wrongPasswordForAccount', key],
    ['wrongPasswordFromAddress', req.ip],
  ];
  await service.rateLimits.check(...limits);
  const right = await passwordMatches(stored, password);
  // A burst of guesses all pass the first check together. The second refuses a right one that came too late in it.
  await (right ? service.rateLimits.check(...limits) : service.rateLimits.spend(...limits));
  return right;
}

export async function confirmPassword(call: Call, password: string | undefined): Promise<void> {
  if (!password) throw new Refusal('password_needed', { field: 'currentPassword' });
  const right = await guess(call, await credentialsOf(call.service.db, call.viewer.id), password);
  if (!right) throw new Refusal('wrong_password', { field: 'currentPassword' });
}

/** Sets a password, and signs out every device but the one with `keepSessionId`. */
export async function setPassword(
  write: Write,
  userId: string,
  hash: string,
  { temporary = false, keepSessionId }: { temporary?: boolean; keepSessionId?: string } = {},
): Promise<void> {
  await storePassword(write.db, userId, hash, temporary);
  await deleteSessions(write.db, userId, keepSessionId);
  await deleteResetCode(write.db, userId);
  await touchUser(write, userId);
}
