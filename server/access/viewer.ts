import type { Actor, User } from '@/domain/accounts';
import { may, type Action } from '@/domain/permissions';
import type { Claims } from '../auth/tokens';
import { Refusal } from '../http/refusal';
import { openRoute, type Answer, type Method, type OpenCall, type Route } from '../http/route';

/** The signed-in user, read afresh for every request. */
export type Viewer = Actor & Pick<User, 'locale' | 'active' | 'mustChangePassword'>;

export interface Call extends OpenCall {
  viewer: Viewer;
}

/** Selects the user of session `$1`, and any further columns, which can refer to that user as `viewer`. */
export function viewerSql(...columns: string[]): string {
  const own = `viewer.id, viewer.role, viewer.display_name as "displayName", viewer.locale, viewer.active,
    viewer.must_change_password as "mustChangePassword"`;
  return `select ${[own, ...columns].join(', ')}
    from users viewer where viewer.id = (select user_id from sessions where sessions.id = $1)`;
}

export function claimsOf({ req, service }: OpenCall): Claims {
  const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const claims = token && service.tokens.verify(token);
  if (!claims) throw new Refusal('not_signed_in');
  return claims;
}

/** Lets a session's user in, or says why not. */
export function admit<Row extends Viewer>(
  { res }: OpenCall,
  viewer: Row | undefined,
  { temporaryPassword = false } = {},
): Row {
  if (!viewer) throw new Refusal('not_signed_in');
  res.locals.locale = viewer.locale;
  if (!viewer.active) throw new Refusal('account_disabled');
  if (viewer.mustChangePassword && !temporaryPassword) throw new Refusal('password_change_required');
  return viewer;
}

const plainViewerSql = viewerSql();

export function findViewer(call: OpenCall): Promise<Viewer | undefined> {
  return call.service.db.first(plainViewerSql, claimsOf(call).sessionId);
}

export function requireRight({ viewer }: Call, action: Action): void {
  if (!may(viewer.role, action)) throw new Refusal('wrong_role');
}

/** A route for signed-in users. */
export function route(method: Method, path: string, handle: (call: Call) => Promise<Answer>): Route {
  return openRoute(method, path, async (call) => handle({ ...call, viewer: admit(call, await findViewer(call)) }));
}

export function adminRoute(method: Method, path: string, handle: (call: Call) => Promise<Answer>): Route {
  return route(method, path, (call) => {
    requireRight(call, 'administer');
    return handle(call);
  });
}
