import { newStageTemplate } from '@/domain/stageTemplates';
import { adminRoute } from '../access/viewer';
import { Conditions } from '../db/conditions';
import { bodyOf, idOf } from '../http/input';
import { listPage } from '../http/lists';
import { Refusal } from '../http/refusal';
import { created, type Route } from '../http/route';
import { stages } from '../stages/sql';
import { writeOnce } from '../writes/write';
import { deleteStageTemplate, insertStageTemplate, stageTemplates } from './sql';

export const stageTemplateRoutes: Route[] = [
  adminRoute('get', '/stage-templates', (call) => listPage(call, stageTemplates, new Conditions())),

  adminRoute('post', '/stage-templates', (call) => {
    const { name, projectId } = bodyOf(call, newStageTemplate);
    const template = writeOnce(call, async ({ db }) => {
      const source = await stages.where(db, 'project_id = $1', projectId);
      if (!source.length) throw new Refusal('unknown_project', { field: 'projectId' });
      return insertStageTemplate(db, name, source);
    });
    return created(call, template);
  }),

  adminRoute('delete', '/stage-templates/:id', (call) => deleteStageTemplate(call.service.db, idOf(call))),
];
