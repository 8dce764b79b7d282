import { randomUUID } from 'node:crypto';
import { replanned, whyNotReplan } from '@/domain/stagePlanning';
import type { Stage, StagePlan } from '@/domain/stages';
import { enforce } from '../http/refusal';
import type { ProjectWrite } from '../writes/write';
import { notifyOfStage } from './notices';
import { deleteStage, saveStages, stagesOf } from './sql';

/** Makes a project's stages match an admin's list. */
export async function planStages(write: ProjectWrite, plans: StagePlan[]): Promise<Stage[]> {
  const before = await stagesOf(write);
  enforce(whyNotReplan(write.project, before, plans));
  const after = replanned(before, plans, {
    projectId: write.project.id,
    by: write.by,
    at: write.now,
    newId: randomUUID,
  });
  for (const old of before) {
    const stage = after.find(({ id }) => id === old.id);
    if (!stage) await deleteStage(write, old.id);
    else if (stage.amount !== old.amount) await notifyOfStage(write, stage, 'stageRepriced');
  }
  const kept = after.filter((stage) => before.some(({ id }) => id === stage.id));
  const added = after.filter((stage) => !kept.includes(stage));
  await saveStages(write, kept, added);
  return after;
}
