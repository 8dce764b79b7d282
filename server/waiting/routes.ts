import { issueWaits, stageWaits, waitingItems } from '@/domain/waiting';
import { inVisibleProjects } from '../access/projects';
import { requireRight, route, type Call } from '../access/viewer';
import type { Table } from '../db/tables';
import type { Route } from '../http/route';
import { issues } from '../issues/sql';
import { projects } from '../projects/sql';
import { stages } from '../stages/sql';

function waiting<Row>({ service, viewer }: Call, of: Table<Row>, waits: object): Promise<Row[]> {
  const { sql, values } = inVisibleProjects(viewer, 'project_id').and('status = any (?)', Object.keys(waits));
  return of.where(service.db, sql, ...values);
}

export const waitingRoutes: Route[] = [
  route('get', '/waiting', async (call) => {
    requireRight(call, 'workOnStage');
    const records = await Promise.all([waiting(call, stages, stageWaits), waiting(call, issues, issueWaits)]);
    const projectIds = records.flat().map((record) => record.projectId);
    const houses = await projects.where(call.service.db, 'id = any ($1)', projectIds);
    return { items: waitingItems(houses, ...records), nextCursor: null };
  }),
];
