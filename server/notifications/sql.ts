import type { User } from '@/domain/accounts';
import type { Notification } from '@/domain/notifications';
import { users } from '../accounts/sql';
import type { Db } from '../db/database';
import { table } from '../db/tables';

export const notifications = table<Notification>({
  name: 'notifications',
  columns: `id, user_id as "userId", project_id as "projectId", kind, target_id as "targetId", title, body, read,
    iso(created_at) as "createdAt"`,
});

/** Advances these users' inboxes. Their rows are locked in one order, so that two writes cannot deadlock. */
export function bumpInboxes(db: Db, userIds: string[]): Promise<(User & { revision: number })[]> {
  return db.all(
    `update users set inbox_revision = inbox_revision + 1
     where id = any (array(select id from users where id = any ($1) order by id for no key update))
     returning ${users.columns}, inbox_revision as revision`,
    userIds,
  );
}

export async function insertNotifications(
  db: Db,
  rows: (Omit<Notification, 'id' | 'read'> & { revision: number })[],
): Promise<void> {
  await db.run(
    `insert into notifications (user_id, revision, project_id, kind, target_id, title, body, created_at)
     select * from json_to_recordset($1) as r ("userId" uuid, revision integer, "projectId" uuid, kind text,
       "targetId" uuid, title text, body text, "createdAt" timestamptz)`,
    JSON.stringify(rows),
  );
}

const stamp = 'revision = (select inbox_revision from users where users.id = user_id)';

export async function markRead(db: Db, userId: string, ids: string[]): Promise<void> {
  await bumpInboxes(db, [userId]);
  await db.run(
    `update notifications set read = true, ${stamp} where user_id = $1 and id = any ($2) and not read`,
    userId,
    ids,
  );
}

/** Takes a record's words out of these users' inboxes, leaving `body` in their place. */
export async function blankNotices(db: Db, userIds: string[], targetId: string, body: string): Promise<void> {
  await bumpInboxes(db, userIds);
  await db.run(
    `update notifications set body = $3, read = true, ${stamp} where user_id = any ($1) and target_id = $2`,
    userIds,
    targetId,
    body,
  );
}
