import { markedReady, started, ticked, whyNotReady, whyNotStart, whyNotTick } from '@/domain/stageRules';
import { stagesInput, tickInput, type Stage } from '@/domain/stages';
import { reachProject, reachProjectOf } from '../access/projects';
import { route, type Call } from '../access/viewer';
import { bodyOf, idOf } from '../http/input';
import { projectList } from '../http/lists';
import { enforce, found } from '../http/refusal';
import { openRoute, type Route } from '../http/route';
import { issuesOfStage } from '../issues/sql';
import { attachPhotos } from '../photos/sql';
import { writeProject, type ProjectWrite } from '../writes/write';
import { notifyOfStage } from './notices';
import { planStages } from './planning';
import { saveStages, stages, stagesOf } from './sql';

/** A step by the team on the stage in the path. */
function work(step: (write: ProjectWrite, stage: Stage, call: Call) => Promise<Stage>): (call: Call) => Promise<Stage> {
  return async (call) =>
    writeProject(call, await reachProjectOf(call, stages, 'workOnStage'), async (write) => {
      const stage = await step(write, found(await stages.byId(write.db, idOf(call))), call);
      await saveStages(write, [stage]);
      return stage;
    });
}

const start = work(async (write, stage) => {
  enforce(whyNotStart(stage, await stagesOf(write), write.project));
  await notifyOfStage(write, stage, 'stageStarted');
  return started(stage, write.by, write.now);
});

const tick = work(async (write, stage, call) => {
  const [itemId, input] = [idOf(call, 'itemId'), bodyOf(call, tickInput)];
  enforce(whyNotTick(stage, itemId, input));
  await attachPhotos(write, input.photoIds, 'checklist', { id: stage.id, stageId: stage.id });
  return ticked(stage, itemId, input, write.by, write.now);
});

const markReady = work(async (write, stage) => {
  enforce(whyNotReady(stage, await issuesOfStage(write.db, stage)));
  await notifyOfStage(write, stage, 'stageReady');
  return markedReady(stage, write.by, write.now);
});

export const stageRoutes: Route[] = [
  openRoute('get', '/projects/:id/stages', projectList(stages)),

  route('put', '/projects/:id/stages', async (call) =>
    writeProject(call, await reachProject(call, 'administer'), async (write) => ({
      items: await planStages(write, bodyOf(call, stagesInput).stages),
      nextCursor: null,
    })),
  ),

  route('post', '/stages/:id/start', start),
  route('patch', '/stages/:id/checklist/:itemId', tick),
  route('post', '/stages/:id/ready', markReady),
];
