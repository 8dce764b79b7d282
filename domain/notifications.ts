import { z } from 'zod';
import { id } from './fields';

export const MAX_READ_AT_ONCE = 500;

export const notificationKind = z.enum(['update', 'stage', 'appointment', 'issue', 'survey', 'document']);
export type NotificationKind = z.infer<typeof notificationKind>;

/** The record that a notice, push, reminder or link opens. */
export const target = z.object({ kind: notificationKind, targetId: id });
export type Target = z.infer<typeof target>;

export const notification = target.extend({
  id,
  userId: id,
  projectId: id.nullable(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof notification>;

export type PushMessage = Pick<Notification, 'kind' | 'targetId' | 'title' | 'body'>;

export const readNotifications = z.object({ ids: z.array(id).min(1).max(MAX_READ_AT_ONCE) });
export type ReadNotifications = z.infer<typeof readNotifications>;
