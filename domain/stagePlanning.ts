import type { Actor } from './accounts';
import { problem, type Problem } from './problem';
import type { Project } from './projects';
import { isChecklistLocked } from './stageRules';
import type { ChecklistItem, Stage, StagePlan } from './stages';

interface Planning {
  projectId: string;
  by: Actor;
  at: string;
  newId: () => string;
}

const sameChecklist = (stage: Stage, plan: StagePlan): boolean =>
  stage.checklist.length === plan.checklist.length &&
  stage.checklist.every((item, index) => item.text === plan.checklist[index].text);

const sameTerms = (stage: Stage, plan: StagePlan): boolean =>
  stage.title === plan.title && stage.amount === plan.amount && sameChecklist(stage, plan);

/** All that an acceptance certificate states, the stage's number included. */
const asAccepted = (stage: Stage, plan: StagePlan, order: number): boolean =>
  sameTerms(stage, plan) && stage.weightPercent === plan.weightPercent && stage.order === order;

export function whyNotReplan(
  project: Pick<Project, 'status'>,
  stages: Stage[],
  plans: StagePlan[],
): Problem<
  'stage_repeated' | 'stage_not_deletable' | 'stage_frozen' | 'checklist_locked' | 'project_handed_over'
> | null {
  const ids = plans.flatMap((plan) => plan.id ?? []);
  if (new Set(ids).size < ids.length) return problem('stage_repeated');
  for (const stage of stages) {
    const plan = plans.find(({ id }) => id === stage.id);
    if (!plan) {
      if (stage.status !== 'pending') return problem('stage_not_deletable', { title: stage.title });
    } else if (stage.status === 'accepted' && !asAccepted(stage, plan, plans.indexOf(plan) + 1)) {
      return problem('stage_frozen', { title: stage.title });
    } else if (isChecklistLocked(stage) && !sameChecklist(stage, plan)) {
      return problem('checklist_locked');
    }
  }
  return project.status === 'handed_over' && plans.length > stages.length ? problem('project_handed_over') : null;
}

/** An item keeps its tick and photos while its text stays. A reworded item is other work, so it starts unticked. */
function replannedChecklist(items: ChecklistItem[], plan: StagePlan, newId: () => string): ChecklistItem[] {
  const unused = new Set(items);
  return plan.checklist.map(({ id, text }) => {
    const matches = [...unused].filter((item) => item.text === text);
    const kept = matches.find((item) => item.id === id) ?? matches.at(0);
    if (kept) unused.delete(kept);
    return kept ?? { id: newId(), text, done: false, doneByName: null, doneAt: null, photoIds: [] };
  });
}

/** The project's stages after an admin's save. Planned dates that a plan leaves out stay as they were. */
export function replanned(stages: Stage[], plans: StagePlan[], { projectId, by, at, newId }: Planning): Stage[] {
  return plans.map((plan, index) => {
    const old = stages.find(({ id }) => id === plan.id);
    const { title, amount, weightPercent } = plan;
    const { plannedStartDate = old?.plannedStartDate ?? null, plannedEndDate = old?.plannedEndDate ?? null } = plan;
    const checklist = replannedChecklist(old?.checklist ?? [], plan, newId);
    const planned = { order: index + 1, title, amount, weightPercent, checklist, plannedStartDate, plannedEndDate };
    if (!old) {
      const id = plan.id ?? newId();
      return {
        id,
        projectId,
        ...planned,
        status: 'pending',
        version: 1,
        acceptedAt: null,
        acceptedBy: null,
        history: [],
      };
    }
    const repriced = { kind: 'amount_changed', at, byName: by.displayName, from: old.amount, to: amount } as const;
    return {
      ...old,
      ...planned,
      version: sameTerms(old, plan) ? old.version : old.version + 1,
      history: old.amount === amount ? old.history : [...old.history, repriced],
    };
  });
}
