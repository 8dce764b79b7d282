import { z } from 'zod';
import { date, id, money, percent, photoIds, text } from './fields';
import { limits } from './limits';
import { flag, problem } from './problem';

export const stageStatus = z.enum(['pending', 'in_progress', 'ready_for_inspection', 'rework', 'accepted']);
export type StageStatus = z.infer<typeof stageStatus>;

const checklistItem = z.object({
  id,
  text: z.string(),
  done: z.boolean(),
  doneByName: z.string().nullable(),
  doneAt: z.string().nullable(),
  photoIds: z.array(id),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

const stageEvent = z.object({
  kind: z.enum(['started', 'ready', 'rejected', 'accepted', 'amount_changed']),
  at: z.string(),
  byName: z.string(),
  /** On `rejected` and `accepted`. */
  inspectionId: id.optional(),
  /** On `amount_changed`. */
  from: z.string().optional(),
  to: z.string().optional(),
});
export type StageEvent = z.infer<typeof stageEvent>;

export const stage = z.object({
  id,
  projectId: id,
  /** Counts from 1. */
  order: z.number(),
  title: z.string(),
  amount: z.string(),
  weightPercent: z.number(),
  status: stageStatus,
  /** Rises when the status, title, amount or checklist changes. */
  version: z.number(),
  checklist: z.array(checklistItem),
  plannedStartDate: z.string().nullable(),
  plannedEndDate: z.string().nullable(),
  acceptedAt: z.string().nullable(),
  acceptedBy: id.nullable(),
  /** Oldest first. */
  history: z.array(stageEvent),
});
export type Stage = z.infer<typeof stage>;

const stagePlan = z
  .object({
    id: id.optional(),
    title: text(1, limits.name),
    amount: money,
    weightPercent: percent,
    plannedStartDate: date.nullish(),
    plannedEndDate: date.nullish(),
    checklist: z
      .array(z.object({ id: id.optional(), text: text(1, limits.question) }))
      .max(limits.checklistItems)
      .default([]),
  })
  .superRefine(({ plannedStartDate, plannedEndDate }, context) => {
    if (plannedStartDate && plannedEndDate && plannedEndDate < plannedStartDate) {
      flag(context, problem('end_before_start'), ['plannedEndDate']);
    }
  });
export type StagePlan = z.infer<typeof stagePlan>;

export const stagePlans = z
  .array(stagePlan)
  .min(1)
  .max(limits.stages)
  .superRefine((plans, context) => {
    const total = plans.reduce((sum, plan) => sum + plan.weightPercent, 0);
    if (Number.isInteger(total) && total !== 100) flag(context, problem('weights_total', { total }));
  });

export const stagesInput = z.object({ stages: stagePlans });

/** `photoIds` are added to the photos that the item already has. */
export const tickInput = z.object({ done: z.boolean(), photoIds: photoIds(limits.issuePhotos) });
export type TickInput = z.infer<typeof tickInput>;
