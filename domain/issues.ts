import { z } from 'zod';
import { id, optionalText, photoIds, text } from './fields';
import { limits } from './limits';
import { flag, problem } from './problem';
import { post } from './updates';

export const issueCategory = z.enum(['defect', 'question', 'suggestion']);
export type IssueCategory = z.infer<typeof issueCategory>;

export const issueStatus = z.enum(['open', 'acknowledged', 'in_progress', 'resolved', 'closed']);
export type IssueStatus = z.infer<typeof issueStatus>;

const issueEvent = z.object({
  status: issueStatus,
  at: z.string(),
  byId: id,
  byName: z.string(),
  note: z.string().nullable(),
  photoIds: z.array(id),
});

export const issue = z.object({
  id,
  projectId: id,
  stageId: id.nullable(),
  createdBy: id,
  title: z.string(),
  description: z.string(),
  category: issueCategory,
  status: issueStatus,
  photoIds: z.array(id),
  /** These three are set on an issue that an inspection raised. */
  inspectionId: id.nullable(),
  checklistItemId: id.nullable(),
  place: z.string().nullable(),
  /** Listed with an acceptance, so it blocks nothing. */
  reservation: z.boolean(),
  /** Oldest first, starting with `open`. */
  timeline: z.array(issueEvent),
  createdAt: z.string(),
  resolvedAt: z.string().nullable(),
});
export type Issue = z.infer<typeof issue>;

export const message = post.extend({ issueId: id });
export type Message = z.infer<typeof message>;

export const newIssue = z.object({
  id: id.optional(),
  title: text(limits.issueTitleMin, limits.name),
  description: text(0, limits.text).default(''),
  category: issueCategory,
  stageId: id.nullish(),
  photoIds: photoIds(limits.issuePhotos),
});
export type NewIssue = z.infer<typeof newIssue>;

export const issueMove = z.object({
  status: issueStatus,
  note: optionalText(limits.text),
  photoIds: photoIds(limits.issuePhotos),
});
export type IssueMove = z.infer<typeof issueMove>;

export const newMessage = z
  .object({ id: id.optional(), text: text(0, limits.text).default(''), photoIds: photoIds(limits.issuePhotos) })
  .superRefine((input, context) => {
    if (!input.text && !input.photoIds.length) flag(context, problem('required'), ['text']);
  });
export type NewMessage = z.infer<typeof newMessage>;
