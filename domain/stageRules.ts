import type { Actor } from './accounts';
import type { Inspection } from './inspections';
import { isUnresolved } from './issueRules';
import type { Issue } from './issues';
import { limits } from './limits';
import { problem, type Problem } from './problem';
import type { Project } from './projects';
import type { Stage, StageEvent, StageStatus, TickInput } from './stages';

type LinkedIssue = Pick<Issue, 'stageId' | 'category' | 'status' | 'reservation'>;

export function blockingDefects<I extends LinkedIssue>(stageId: string, issues: I[]): I[] {
  return issues.filter(
    (issue) => issue.stageId === stageId && issue.category === 'defect' && !issue.reservation && isUnresolved(issue),
  );
}

export function whyNotStart(
  stage: Stage,
  stages: Stage[],
  project: Pick<Project, 'status'>,
): Problem<'stage_not_pending' | 'project_on_hold' | 'another_stage_in_progress'> | null {
  if (stage.status !== 'pending') return problem('stage_not_pending');
  if (project.status === 'on_hold') return problem('project_on_hold');
  const running = stages.find((other) => other.status === 'in_progress');
  return running ? problem('another_stage_in_progress', { title: running.title }) : null;
}

export const isBeingWorked = ({ status }: Pick<Stage, 'status'>): boolean =>
  status === 'in_progress' || status === 'rework';

export const isChecklistLocked = ({ status }: Pick<Stage, 'status'>): boolean =>
  status === 'ready_for_inspection' || status === 'accepted';

export function whyNotTick(
  stage: Stage,
  itemId: string,
  tick: TickInput,
): Problem<'not_found' | 'checklist_locked' | 'stage_not_started' | 'too_many'> | null {
  const item = stage.checklist.find(({ id }) => id === itemId);
  if (!item) return problem('not_found');
  if (isChecklistLocked(stage)) return problem('checklist_locked');
  if (stage.status === 'pending') return problem('stage_not_started');
  const photos = new Set([...item.photoIds, ...tick.photoIds]).size;
  return photos > limits.issuePhotos ? problem('too_many', { max: limits.issuePhotos }) : null;
}

export function whyNotReady(
  stage: Stage,
  issues: LinkedIssue[],
): Problem<'stage_not_in_work' | 'checklist_incomplete' | 'defects_open'> | null {
  if (!isBeingWorked(stage)) return problem('stage_not_in_work');
  const unticked = stage.checklist.filter((item) => !item.done).length;
  if (unticked) return problem('checklist_incomplete', { count: unticked });
  const defects = blockingDefects(stage.id, issues).length;
  return defects ? problem('defects_open', { count: defects }) : null;
}

/** A decision holds only for the version of the stage that the customer saw, and the first one stands. */
export function whyNotDecide(
  stage: Stage,
  seenVersion: number,
): Problem<'already_accepted' | 'already_rejected' | 'stage_not_ready' | 'stage_changed'> | null {
  if (stage.status === 'ready_for_inspection') return stage.version === seenVersion ? null : problem('stage_changed');
  const decision = stage.history.findLast((event) => event.inspectionId);
  if (!decision) return problem('stage_not_ready');
  const code = decision.kind === 'accepted' ? 'already_accepted' : 'already_rejected';
  return problem(code, { name: decision.byName, at: decision.at });
}

function moved(stage: Stage, status: StageStatus, event: StageEvent): Stage {
  return { ...stage, status, version: stage.version + 1, history: [...stage.history, event] };
}

export function started(stage: Stage, by: Actor, at: string): Stage {
  return moved(stage, 'in_progress', { kind: 'started', at, byName: by.displayName });
}

export function markedReady(stage: Stage, by: Actor, at: string): Stage {
  return moved(stage, 'ready_for_inspection', { kind: 'ready', at, byName: by.displayName });
}

/** Adding photos to an item that is already ticked keeps who ticked it, and when. */
export function ticked(stage: Stage, itemId: string, tick: TickInput, by: Actor, at: string): Stage {
  const mark = { done: tick.done, doneByName: tick.done ? by.displayName : null, doneAt: tick.done ? at : null };
  const checklist = stage.checklist.map((item) =>
    item.id === itemId
      ? { ...item, ...(item.done !== tick.done && mark), photoIds: [...new Set([...item.photoIds, ...tick.photoIds])] }
      : item,
  );
  return { ...stage, checklist, version: stage.version + 1 };
}

export function decided(stage: Stage, inspection: Inspection): Stage {
  const { id: inspectionId, result: kind, createdAt: at, customerName: byName } = inspection;
  const event = { kind, at, byName, inspectionId };
  if (kind === 'rejected') return moved(stage, 'rework', event);
  return { ...moved(stage, 'accepted', event), acceptedAt: at, acceptedBy: inspection.customerId };
}
