import { forgotInput, passwordInput, refreshInput, resetInput, signInInput, type SignedIn } from '@/domain/accounts';
import { admit, claimsOf, findViewer } from '../access/viewer';
import { normalAccountId } from '../accounts/contacts';
import { users } from '../accounts/sql';
import { bodyOf } from '../http/input';
import { Refusal } from '../http/refusal';
import { openRoute, type OpenCall, type Route } from '../http/route';
import { queue } from '../jobs/queue';
import { transact } from '../writes/write';
import { confirmPassword, guess, setPassword } from './credentials';
import { hashPassword } from './passwords';
import { credentialsFor, deleteSession, insertSession, renewSession, replaceSessionToken, tryResetCode } from './sql';
import { newRefreshToken, sha256, type Claims } from './tokens';

async function signedIn(call: OpenCall, claims: Claims | undefined, refreshToken: string): Promise<SignedIn> {
  if (!claims) throw new Refusal('not_signed_in');
  const user = admit(call, await users.byId(call.service.db, claims.userId), { temporaryPassword: true });
  return { accessToken: call.service.tokens.sign(claims), refreshToken, user };
}

export const authRoutes: Route[] = [
  openRoute('post', '/auth/login', async (call) => {
    const input = bodyOf(call, signInInput);
    const accountId = normalAccountId(input.accountId);
    const account = await credentialsFor(call.service.db, accountId);
    if (!(await guess(call, account ?? accountId, input.password)) || !account) throw new Refusal('wrong_credentials');
    const token = newRefreshToken();
    return signedIn(call, await insertSession(call.service.db, account, sha256(token)), token);
  }),

  // The refresh token stays the same, so a refresh whose reply was lost can simply be repeated.
  openRoute('post', '/auth/refresh', async (call) => {
    const { refreshToken } = bodyOf(call, refreshInput);
    return signedIn(call, await renewSession(call.service.db, sha256(refreshToken)), refreshToken);
  }),

  openRoute('post', '/auth/logout', async (call) =>
    deleteSession(call.service.db, sha256(bodyOf(call, refreshInput).refreshToken)),
  ),

  openRoute('post', '/auth/password', async (call) => {
    const viewer = admit(call, await findViewer(call), { temporaryPassword: true });
    const { currentPassword, newPassword } = bodyOf(call, passwordInput);
    await confirmPassword({ ...call, viewer }, currentPassword);
    const [claims, token, hash] = [claimsOf(call), newRefreshToken(), await hashPassword(newPassword)];
    await transact(call.service, async (write) => {
      await setPassword(write, viewer.id, hash, { keepSessionId: claims.sessionId });
      await replaceSessionToken(write.db, claims.sessionId, sha256(token));
    });
    return signedIn(call, claims, token);
  }),

  openRoute('post', '/auth/forgot', async (call) => {
    const { db, rateLimits, sms } = call.service;
    const accountId = normalAccountId(bodyOf(call, forgotInput).accountId);
    await rateLimits.spend(['resetFromAddress', call.req.ip], ['resetForAccount', accountId]);
    await queue(db, 'resetCode', [{ accountId }]);
    return { sms: Boolean(sms) };
  }),

  openRoute('post', '/auth/reset', async (call) => {
    const { db, rateLimits, tokens } = call.service;
    const { accountId, code, newPassword } = bodyOf(call, resetInput);
    await rateLimits.spend(['resetFromAddress', call.req.ip]);
    const id = (await credentialsFor(db, normalAccountId(accountId)))?.id;
    const right = await tryResetCode(db, id, tokens.hashCode(id ?? '', code));
    if (!right || !id) throw new Refusal('bad_reset_code', { field: 'code' });
    const [token, passwordHash] = [newRefreshToken(), await hashPassword(newPassword)];
    await transact(call.service, (write) => setPassword(write, id, passwordHash));
    return signedIn(call, await insertSession(db, { id, passwordHash }, sha256(token)), token);
  }),
];
