import { z } from 'zod';
import { id, instant, optionalText, text } from './fields';
import { limits } from './limits';
import { flag, problem } from './problem';

export const appointmentType = z.enum(['inspection', 'material_selection', 'other']);
export type AppointmentType = z.infer<typeof appointmentType>;

const appointmentStatus = z.enum(['proposed', 'confirmed', 'reschedule_requested', 'completed', 'cancelled']);
export type AppointmentStatus = z.infer<typeof appointmentStatus>;

export const appointment = z.object({
  id,
  projectId: id,
  type: appointmentType,
  startAt: z.string(),
  endAt: z.string(),
  place: z.string(),
  note: z.string().nullable(),
  status: appointmentStatus,
  requestedTime: z.string().nullable(),
  requestReason: z.string().nullable(),
});
export type Appointment = z.infer<typeof appointment>;

const future = instant.superRefine((value, context) => {
  if (Date.parse(value) <= Date.now()) flag(context, problem('not_in_future'));
});

function checkEnd({ startAt, endAt }: { startAt: string; endAt: string }, context: z.RefinementCtx): void {
  if (Date.parse(endAt) <= Date.parse(startAt)) flag(context, problem('end_not_after_start'), ['endAt']);
}

const slot = z.object({
  startAt: future,
  endAt: instant,
  place: text(1, limits.place),
  note: optionalText(limits.note),
});

export const newAppointment = slot.extend({ id: id.optional(), type: appointmentType }).superRefine(checkEnd);
export type NewAppointment = z.infer<typeof newAppointment>;

export const rescheduleRequest = z.object({
  status: z.literal('reschedule_requested'),
  requestedTime: future,
  requestReason: text(1, limits.note),
});

export const appointmentMove = z.discriminatedUnion('status', [
  slot
    .partial({ place: true })
    .extend({ status: z.literal('proposed') })
    .superRefine(checkEnd),
  /** With `seenStartAt`, the confirmation holds only for that time. */
  z.object({ status: z.literal('confirmed'), seenStartAt: instant.optional() }),
  rescheduleRequest,
  z.object({ status: z.enum(['completed', 'cancelled']) }),
]);
export type AppointmentMove = z.infer<typeof appointmentMove>;
