import { z } from 'zod';
import { id, instant } from './fields';

export const photoCategory = z.enum([
  'foundation',
  'structure',
  'roof',
  'electrical',
  'plumbing',
  'finishing',
  'other',
]);
export type PhotoCategory = z.infer<typeof photoCategory>;

export const photo = z.object({
  id,
  projectId: id,
  stageId: id.nullable(),
  category: photoCategory,
  url: z.string(),
  thumbUrl: z.string(),
  width: z.number(),
  height: z.number(),
  takenAt: z.string(),
  uploadedBy: id,
  /** Null until the photo is attached. A checklist photo's source is its stage; a reply's is its issue. */
  sourceType: z.enum(['update', 'issue', 'inspection', 'checklist']).nullable(),
  sourceId: id.nullable(),
});
export type Photo = z.infer<typeof photo>;

/** The fields beside the file in a photo upload. */
export const newPhoto = z.object({
  id: id.optional(),
  category: photoCategory.default('other'),
  takenAt: instant.optional(),
});
