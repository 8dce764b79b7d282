import type { Role } from './accounts';
import type { Appointment, AppointmentMove } from './appointments';
import { HOUR_MS } from './calendar';
import { may } from './permissions';
import { problem, type Problem } from './problem';

const REMINDER_HOURS = [24, 2];

export const isSettled = ({ status }: Pick<Appointment, 'status'>): boolean =>
  status === 'completed' || status === 'cancelled';

export function isUpcoming(appointment: Appointment, now: Date): boolean {
  return !isSettled(appointment) && new Date(appointment.endAt) > now;
}

export function whyNotMoveAppointment(
  appointment: Appointment,
  move: { status: Appointment['status']; seenStartAt?: string },
  role: Role,
): Problem<'wrong_role' | 'appointment_settled' | 'appointment_moved'> | null {
  const isAnswer = move.status === 'confirmed' || move.status === 'reschedule_requested';
  if (!may(role, isAnswer ? 'answerAppointment' : 'manageAppointments')) return problem('wrong_role');
  if (isSettled(appointment)) return problem('appointment_settled');
  const moved = move.seenStartAt && Date.parse(move.seenStartAt) !== Date.parse(appointment.startAt);
  return moved ? problem('appointment_moved', { at: appointment.startAt }) : null;
}

export function movedAppointment(appointment: Appointment, move: AppointmentMove): Appointment {
  const next = { ...appointment, status: move.status, requestedTime: null, requestReason: null };
  if (move.status === 'reschedule_requested') return { ...next, ...move };
  if (move.status !== 'proposed') return next;
  const { startAt, endAt, place = appointment.place, note = appointment.note } = move;
  return { ...next, startAt, endAt, place, note };
}

/** The reminders still to come: 24 and 2 hours before the start. */
export function reminderTimes(appointment: Pick<Appointment, 'status' | 'startAt'>, now: Date): Date[] {
  if (isSettled(appointment)) return [];
  const start = Date.parse(appointment.startAt);
  return REMINDER_HOURS.map((hours) => new Date(start - hours * HOUR_MS)).filter((at) => at > now);
}
