import { z } from 'zod';
import { date, id, money, optionalText, text } from './fields';
import { limits } from './limits';
import { flag, problem, type Problem } from './problem';
import { stage, stagePlans, type Stage } from './stages';

export const projectStatus = z.enum(['active', 'handed_over', 'on_hold']);
export type ProjectStatus = z.infer<typeof projectStatus>;

export const project = z.object({
  id,
  name: z.string(),
  plotLabel: z.string(),
  houseModel: z.string().nullable(),
  startDate: z.string(),
  plannedEndDate: z.string(),
  contractTotal: z.string(),
  status: projectStatus,
  progressPercent: z.number(),
  currentStage: stage.pick({ id: true, order: true, title: true, status: true }).nullable(),
  createdAt: z.string(),
});
export type Project = z.infer<typeof project>;

const details = z.object({
  name: text(1, limits.name),
  plotLabel: text(1, limits.name),
  houseModel: optionalText(limits.name),
  startDate: date,
  plannedEndDate: date,
  contractTotal: money,
});

function checkDates(input: { startDate?: string; plannedEndDate?: string }, context: z.RefinementCtx): void {
  if (input.startDate && input.plannedEndDate && input.plannedEndDate < input.startDate) {
    flag(context, problem('end_before_start'), ['plannedEndDate']);
  }
}

export const newProject = details.extend({ id: id.optional(), stages: stagePlans }).superRefine(checkDates);
export type NewProject = z.infer<typeof newProject>;

export const projectChange = details.extend({ status: projectStatus }).partial().superRefine(checkDates);

export function whyNotSetStatus(
  status: ProjectStatus,
  stages: Pick<Stage, 'status'>[],
): Problem<'stages_unaccepted'> | null {
  const count = stages.filter((each) => each.status !== 'accepted').length;
  return status === 'handed_over' && count ? problem('stages_unaccepted', { count }) : null;
}

export const member = z.object({
  projectId: id,
  userId: id,
  role: z.enum(['customer', 'staff']),
  displayName: z.string(),
  active: z.boolean(),
});
export type Member = z.infer<typeof member>;
