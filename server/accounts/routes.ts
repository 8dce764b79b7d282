import { z } from 'zod';
import { newUser, profileChange, role, userChange, type IssuedPassword, type User } from '@/domain/accounts';
import { text } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { adminRoute, claimsOf, route, type Call } from '../access/viewer';
import { confirmPassword, setPassword } from '../auth/credentials';
import { temporaryPassword } from '../auth/passwords';
import { Conditions } from '../db/conditions';
import { bodyOf, idOf, parse, queryOf } from '../http/input';
import { listPage, searchQuery } from '../http/lists';
import { found } from '../http/refusal';
import { created, type Route } from '../http/route';
import { writeOnce, type Write } from '../writes/write';
import { changeAccount, changesSignIn, createAccount } from './accounts';
import { deletePushToken, storePushToken, users } from './sql';

const userQuery = searchQuery.extend({ role: role.optional() });
const tokenParameter = z.object({ token: text(1, limits.note) });
const pushTokenOf = ({ req, viewer }: Call): string => parse(tokenParameter, req.params, viewer.locale).token;

/** The password is never stored, so a repeat of the request gets the user and a null password. */
async function withTemporaryPassword(
  call: Call,
  work: (write: Write, hash: string) => Promise<User>,
): Promise<IssuedPassword> {
  const { password, hash } = await temporaryPassword();
  let issued: string | null = null;
  const user = await writeOnce(call, (write) => {
    issued = password;
    return work(write, hash);
  });
  return { user, temporaryPassword: issued };
}

export const accountRoutes: Route[] = [
  route('get', '/me', (call) => users.byId(call.service.db, call.viewer.id)),

  route('patch', '/me', async (call) => {
    const { currentPassword, ...change } = bodyOf(call, profileChange);
    const user = found(await users.byId(call.service.db, call.viewer.id));
    if (changesSignIn(user, change)) await confirmPassword(call, currentPassword);
    return writeOnce(call, (write) => changeAccount(write, user.id, change));
  }),

  route('put', '/me/push-tokens/:token', (call) =>
    storePushToken(call.service.db, call.viewer.id, claimsOf(call).sessionId, pushTokenOf(call)),
  ),

  route('delete', '/me/push-tokens/:token', (call) =>
    deletePushToken(call.service.db, call.viewer.id, pushTokenOf(call)),
  ),

  adminRoute('get', '/users', (call) => {
    const query = queryOf(call, userQuery);
    return listPage(call, users, new Conditions().and('role = ?', query.role).matching(query.q));
  }),

  adminRoute('post', '/users', (call) => {
    const input = bodyOf(call, newUser);
    return created(
      call,
      withTemporaryPassword(call, (write, hash) => createAccount(write.db, input, hash, write.now)),
    );
  }),

  adminRoute('get', '/users/:id', async (call) => found(await users.byId(call.service.db, idOf(call)))),

  adminRoute('patch', '/users/:id', (call) =>
    writeOnce(call, (write) => changeAccount(write, idOf(call), bodyOf(call, userChange))),
  ),

  adminRoute('post', '/users/:id/temporary-password', (call) =>
    withTemporaryPassword(call, async (write, hash) => {
      await setPassword(write, idOf(call), hash, { temporary: true });
      return found(await users.byId(write.db, idOf(call)));
    }),
  ),
];
