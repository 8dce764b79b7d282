import { newInspection } from '@/domain/inspections';
import { reachProjectOf } from '../access/projects';
import { route } from '../access/viewer';
import { Conditions } from '../db/conditions';
import { bodyOf, idOf } from '../http/input';
import { listPage } from '../http/lists';
import { found } from '../http/refusal';
import { created, type Route } from '../http/route';
import { stages } from '../stages/sql';
import { writeProject } from '../writes/write';
import { decide } from './decide';
import { inspections } from './sql';

export const inspectionRoutes: Route[] = [
  route('get', '/stages/:id/inspections', async (call) => {
    await reachProjectOf(call, stages);
    return listPage(call, inspections, new Conditions().and('stage_id = ?', idOf(call)));
  }),

  route('post', '/stages/:id/inspections', async (call) => {
    const inspection = writeProject(call, await reachProjectOf(call, stages, 'inspect'), async (write) =>
      decide(write, found(await stages.byId(write.db, idOf(call))), bodyOf(call, newInspection)),
    );
    return created(call, inspection);
  }),
];
