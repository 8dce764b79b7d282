import { z } from 'zod';
import { role } from './accounts';
import { id, photoIds, text } from './fields';
import { limits } from './limits';

/** What updates and replies share. Names are kept as they were when the record was written. */
export const post = z.object({
  id,
  projectId: id,
  authorId: id,
  authorName: z.string(),
  authorRole: role,
  text: z.string(),
  photoIds: z.array(id),
  createdAt: z.string(),
});

export const update = post.extend({ stageId: id.nullable() });
export type Update = z.infer<typeof update>;

export const newUpdate = z.object({
  id: id.optional(),
  text: text(1, limits.text),
  stageId: id.nullish(),
  photoIds: photoIds(limits.updatePhotos),
});
export type NewUpdate = z.infer<typeof newUpdate>;
