import { randomUUID } from 'node:crypto';
import { recordedDecision } from '@/domain/inspectionRules';
import type { Inspection, NewInspection } from '@/domain/inspections';
import { decided, whyNotDecide } from '@/domain/stageRules';
import type { Stage } from '@/domain/stages';
import { takeSnapshot } from '../certificates/snapshot';
import { enforce, Refusal } from '../http/refusal';
import { insertIssue } from '../issues/sql';
import { queue } from '../jobs/queue';
import { attachPhotos } from '../photos/sql';
import { notifyOfStage } from '../stages/notices';
import { saveStages } from '../stages/sql';
import { sendAutomaticSurveys } from '../surveys/lifecycle';
import type { ProjectWrite } from '../writes/write';
import { insertInspection } from './sql';

/** Records a customer's decision on a stage, with all that follows from it. */
export async function decide(write: ProjectWrite, stage: Stage, input: NewInspection): Promise<Inspection> {
  enforce(whyNotDecide(stage, input.stageVersion));
  const { inspection, issues } = recordedDecision(stage, input, write.by, write.now, randomUUID);
  const isOnChecklist = (itemId: string | null): boolean => !itemId || stage.checklist.some(({ id }) => id === itemId);
  if (!issues.every((issue) => isOnChecklist(issue.checklistItemId))) throw new Refusal('unknown_item');

  const accepted = inspection.result === 'accepted';
  await insertInspection(write, inspection, accepted ? await takeSnapshot(write, stage, inspection, issues) : null);
  for (const issue of issues) await insertIssue(write, issue);
  const ownPhotos = inspection.photoIds.filter((id) => !issues.some((issue) => issue.photoIds.includes(id)));
  await attachPhotos(write, ownPhotos, 'inspection', inspection);
  await saveStages(write, [decided(stage, inspection)]);
  await notifyOfStage(write, stage, inspection.result);
  if (accepted) {
    await queue(write.db, 'certificate', [{ inspectionId: inspection.id }]);
    await sendAutomaticSurveys(write, stage);
  }
  return inspection;
}
