import {
  newAppointment,
  rescheduleRequest,
  type Appointment,
  type AppointmentMove,
  type AppointmentType,
  type NewAppointment,
} from '@/domain/appointments';
import type { DraftForm } from './forms/useDraftForm';
import { useQueuedForm } from './forms/useQueuedForm';
import { useQueue } from './useQueue';

interface AppointmentValues {
  type: AppointmentType;
  startAt: string | null;
  endAt: string | null;
  place: string;
  note: string;
}

/** Proposing again starts from the time that the customer asked for, and keeps the length. */
function valuesOf({ type, startAt, endAt, place, note, requestedTime }: Appointment): AppointmentValues {
  const start = requestedTime ?? startAt;
  const end = new Date(Date.parse(start) + Date.parse(endAt) - Date.parse(startAt)).toISOString();
  return { type, startAt: start, endAt: end, place, note: note ?? '' };
}

/** Proposes a new appointment or, given one, another time for it. */
export function useAppointmentForm(projectId: string, existing?: Appointment): DraftForm<AppointmentValues> {
  return useQueuedForm<AppointmentValues, NewAppointment>({
    draftKey: `appointment:${existing?.id ?? projectId}`,
    schema: newAppointment,
    initial: existing ? valuesOf(existing) : { type: 'inspection', startAt: null, endAt: null, place: '', note: '' },
    commands: ({ type, ...slot }, _, newId) => [
      existing
        ? { type: 'moveAppointment', projectId, targetId: existing.id, body: { ...slot, status: 'proposed' } }
        : { type: 'proposeAppointment', projectId, targetId: newId(), body: { ...slot, type } },
    ],
  });
}

interface RescheduleValues {
  requestedTime: string | null;
  requestReason: string;
}

export function useRescheduleForm({ id: targetId, projectId }: Appointment): DraftForm<RescheduleValues> {
  return useQueuedForm<RescheduleValues, AppointmentMove>({
    draftKey: `reschedule:${targetId}`,
    schema: rescheduleRequest,
    initial: { requestedTime: null, requestReason: '' },
    toInput: (values) => ({ ...values, status: 'reschedule_requested' }),
    commands: (body) => [{ type: 'moveAppointment', projectId, targetId, body }],
  });
}

export function useMoveAppointment({ id: targetId, projectId }: Appointment): (body: AppointmentMove) => void {
  const queue = useQueue();
  return (body) => queue({ type: 'moveAppointment', projectId, targetId, body });
}
