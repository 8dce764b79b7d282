import { z } from 'zod';
import { user } from './accounts';
import { appointment } from './appointments';
import { document } from './documents';
import { id } from './fields';
import { inspection } from './inspections';
import { issue, message } from './issues';
import { notification } from './notifications';
import { photo } from './photos';
import { project } from './projects';
import { stage } from './stages';
import { response, survey } from './surveys';
import { update } from './updates';

const records = z.object({
  project: project.array(),
  stage: stage.array(),
  inspection: inspection.array(),
  update: update.array(),
  photo: photo.array(),
  document: document.array(),
  appointment: appointment.array(),
  issue: issue.array(),
  message: message.array(),
  survey: survey.array(),
  response: response.array(),
  notification: notification.array(),
});

const kind = records.keyof();
export type Kind = z.infer<typeof kind>;
export type RecordOf = { [K in Kind]: z.infer<typeof records>[K][number] };

const changes = z.object({
  /** Opaque. The next request sends it back. */
  cursor: z.string(),
  /** Other projects wait: ask again at once. */
  more: z.boolean(),
  user,
  /** Every project that the device should hold. It drops the others. */
  projectIds: z.array(id),
  /** These projects and kinds come whole, and replace what the device holds of them. */
  wholeProjects: z.array(id),
  wholeKinds: z.array(kind),
  records: records.partial(),
  removed: z.array(z.object({ kind, id })),
});
export type Changes = z.infer<typeof changes>;

export const syncAnswer = z.object({ active: z.boolean(), changes: changes.optional() });
