import type { Notification } from '@/domain/notifications';
import type { Changes } from '@/domain/sync';
import { maySeeSql, membershipsSql } from '../access/projects';
import { viewerSql, type Viewer } from '../access/viewer';
import { appointments } from '../appointments/sql';
import type { Db } from '../db/database';
import { documents } from '../documents/sql';
import { inspections } from '../inspections/sql';
import { issues, messages } from '../issues/sql';
import { notifications } from '../notifications/sql';
import { photos } from '../photos/sql';
import { projects } from '../projects/sql';
import { stages } from '../stages/sql';
import { updates } from '../updates/sql';

const FIRST_INBOX = 200;

// The table's oid is part of the epoch because restoring a dump makes the table anew.
const cursorSql = (projectIds: string): string =>
  viewerSql(`(select epoch || '-' || tableoid || '.' || survey_revision from server_state limit 1)
    || '.' || viewer.profile_revision || '.' || viewer.inbox_revision
    || array_to_string(array(
      select '.' || number || '-' || revision from projects where id = any (array(${projectIds})) order by number
    ), '') as cursor`);

const memberCursorSql = cursorSql(membershipsSql('viewer.id'));
const openedCursorSql = cursorSql(
  `${membershipsSql('viewer.id')} union select opened from unnest($2::uuid[]) opened where ${maySeeSql('opened')}`,
);

/** The session's user, with the cursor that a device would hold if it were up to date. */
export function viewerWithCursor(
  db: Db,
  sessionId: string,
  opened: string[],
): Promise<(Viewer & { cursor: string }) | undefined> {
  return opened.length ? db.first(openedCursorSql, sessionId, opened) : db.first(memberCursorSql, sessionId);
}

export function projectsByNumber(
  db: Db,
  numbers: number[],
): Promise<{ id: string; number: number; revision: number }[]> {
  return db.all('select id, number, revision from projects where number = any ($1) order by number', numbers);
}

const stamped = {
  stage: stages,
  inspection: inspections,
  update: updates,
  photo: photos,
  document: documents,
  appointment: appointments,
  issue: issues,
  message: messages,
};

const changedSince = (select: string, condition: string): string => `(
  select array_to_json(array_agg(r)) from unnest($1::uuid[], $2::integer[]) seen (seen_id, since),
  lateral (${select} where ${condition} offset 0) r)`;

const projectChangesSql = `select row_to_json(kinds)::text as records,
    ${changedSince('select kind, id from removals', 'project_id = seen_id and revision > since and since > 0')} as removed
  from (select coalesce(${changedSince(`select ${projects.columns} from projects`, 'id = seen_id')}, '[]') as project,
    ${Object.entries(stamped)
      .map(([kind, { columns, name, shown }]) => {
        const rows = changedSince(
          `select ${columns} from ${name}`,
          `project_id = seen_id and revision > since and ${shown}`,
        );
        return `coalesce(${rows}, '[]') as "${kind}"`;
      })
      .join(', ')}) kinds`;

/** What has changed in these projects. `records` is a JSON object, by kind, left as text. */
export function projectChanges(
  db: Db,
  seen: { id: string; since: number }[],
): Promise<{ records: string; removed: Changes['removed'] | null }> {
  return db.one(
    projectChangesSql,
    seen.map(({ id }) => id),
    seen.map(({ since }) => since),
  );
}

/** Every change since an inbox revision or, for a device that has none, the newest notices. */
export function inboxChanges(db: Db, userId: string, since: number): Promise<Notification[]> {
  const select = `select ${notifications.columns} from notifications where user_id = $1`;
  return since < 0
    ? db.all(`${select} order by created_at desc limit ${FIRST_INBOX}`, userId)
    : db.all(`${select} and revision > $2`, userId, since);
}
