import { z } from 'zod';

export const MAX_FRAMES = 20;

/** Every field has a narrow form, so that a report has no room for an ID, a token or anybody's text. */
export const diagnostic = z.object({
  kind: z.enum(['crash', 'sync']),
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^\d{1,4}(\.\d{1,4}){0,3}$/),
  errorName: z.string().regex(/^[A-Za-z_]{1,40}$/),
  status: z.int().min(100).max(599).optional(),
  /** Function name, line and column. */
  frames: z.array(z.string().regex(/^[A-Za-z_$.]{0,60}:\d{1,7}:\d{1,8}$/)).max(MAX_FRAMES),
});
export type Diagnostic = z.infer<typeof diagnostic>;
