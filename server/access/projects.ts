// The one place that decides who may see a project: its members, and every admin.
import type { Action } from '@/domain/permissions';
import { Conditions } from '../db/conditions';
import type { Table } from '../db/tables';
import { idOf } from '../http/input';
import { found } from '../http/refusal';
import type { OpenCall } from '../http/route';
import { admit, claimsOf, requireRight, viewerSql, type Call, type Viewer } from './viewer';

/** The ids of the projects that a user is a member of. */
export const membershipsSql = (userId: string): string =>
  `select membership.project_id from project_members membership where membership.user_id = ${userId}`;

/** Whether `viewer` may see a project. It is false for a project that does not exist. */
export const maySeeSql = (projectId: string): string => `case when viewer.role = 'admin'
  then exists (select from projects seen where seen.id = ${projectId})
  else exists (${membershipsSql('viewer.id')} and membership.project_id = ${projectId}) end`;

/** Keeps the rows whose `column` names a project that the viewer may see. */
export function inVisibleProjects(viewer: Viewer, column: string): Conditions {
  return new Conditions().and(`${column} in (${membershipsSql('?')})`, viewer.role === 'admin' ? undefined : viewer.id);
}

async function reach(call: Call, projectIdSql: string, action: Action | undefined): Promise<string> {
  const row = await call.service.db.first<{ id: string }>(
    `select target.id from users viewer, (${projectIdSql}) target (id) where viewer.id = $2 and ${maySeeSql('target.id')}`,
    idOf(call),
    call.viewer.id,
  );
  const { id } = found(row);
  if (action) requireRight(call, action);
  return id;
}

/** The id of the project in the path: 404 unless the viewer may see it, then 403 unless their role may do `action`. */
export const reachProject = (call: Call, action?: Action): Promise<string> => reach(call, 'select $1::uuid', action);

/** The same, for the project of the record in the path. */
export function reachProjectOf(call: Call, { name }: Table<unknown>, action?: Action): Promise<string> {
  return reach(call, `select project_id from ${name} where id = $1`, action);
}

/** Reads columns of the record in the path, in one statement with the session and the access check. */
export function visibleRecord<Row>(
  { name }: Table<unknown>,
  columns: string,
  condition = 'true',
): (call: OpenCall) => Promise<Row> {
  const sql = viewerSql(`(select to_json(r) from (
    select ${columns} from ${name} where id = $2 and ${condition} and ${maySeeSql(`${name}.project_id`)}) r) as record`);
  return async (call) => {
    const row = await call.service.db.first<Viewer & { record: Row | null }>(sql, claimsOf(call).sessionId, idOf(call));
    return found(admit(call, row).record);
  };
}
