import { z } from 'zod';
import { id } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { admit, claimsOf } from '../access/viewer';
import { queryOf } from '../http/input';
import { openRoute, type OpenCall, type Route } from '../http/route';
import { changesSince } from './changes';
import { readCursor } from './cursor';
import { topics } from './live';
import { viewerWithCursor } from './sql';

const HOLD_MS = 15_000;
const NOTHING_NEW = '{"active":true}';
const DISABLED = '{"active":false}';

const syncQuery = z.object({
  cursor: z.string().default(''),
  /** Projects that an admin has opened. */
  open: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(id).max(limits.adminOpenProjects))
    .default([]),
  /** With nothing new, hold the request until there is. */
  wait: z.stringbool().default(false),
});

async function look(call: OpenCall, sessionId: string, { cursor, open }: z.infer<typeof syncQuery>): Promise<string> {
  const viewer = await viewerWithCursor(call.service.db, sessionId, open);
  if (viewer && !viewer.active) return DISABLED;
  if (admit(call, viewer).cursor === cursor) return NOTHING_NEW;
  return call.service.db.snapshot(async (db) =>
    changesSince(db, admit(call, await viewerWithCursor(db, sessionId, open)), cursor),
  );
}

export const syncRoutes: Route[] = [
  openRoute('get', '/sync', async (call) => {
    const { userId, sessionId } = claimsOf(call);
    const query = queryOf(call, syncQuery);
    if (!query.wait) return look(call, sessionId, query);

    // Watch before looking, or a change between the two would be missed.
    let wake = (): void => undefined;
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const projects = [...readCursor(query.cursor).projects.keys()].map(topics.project);
    const unwatch = call.service.live.watch([topics.user(userId), topics.surveys, ...projects], wake);
    const timer = setTimeout(wake, HOLD_MS);
    call.res.once('close', wake);
    try {
      const answer = await look(call, sessionId, query);
      if (answer !== NOTHING_NEW) return answer;
      await woken;
      return call.res.destroyed ? undefined : await look(call, sessionId, query);
    } finally {
      unwatch();
      clearTimeout(timer);
    }
  }),
];
