import { z } from 'zod';
import { id, text } from './fields';
import { limits } from './limits';

/** A schedule without amounts or dates, from which a project's stages start. */
export const stageTemplate = z.object({
  id: z.string(),
  name: z.string(),
  stages: z.array(z.object({ title: z.string(), weightPercent: z.number(), checklist: z.array(z.string()) })),
});
export type StageTemplate = z.infer<typeof stageTemplate>;

export const newStageTemplate = z.object({ name: text(1, limits.name), projectId: id });
