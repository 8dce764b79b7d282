import { randomUUID } from 'node:crypto';
import type { Appointment, NewAppointment } from '@/domain/appointments';
import { table } from '../db/tables';
import type { ProjectWrite } from '../writes/write';

export const appointments = table<Appointment>({
  name: 'appointments',
  columns: `id, project_id as "projectId", type, iso(start_at) as "startAt", iso(end_at) as "endAt", place, note, status,
    iso(requested_time) as "requestedTime", request_reason as "requestReason"`,
  sortBy: 'start_at',
});

export function insertAppointment(
  { db, project }: ProjectWrite,
  { id = randomUUID(), ...input }: NewAppointment,
): Promise<Appointment> {
  return db.one(
    `insert into appointments (id, project_id, revision, type, start_at, end_at, place, note)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning ${appointments.columns}`,
    ...[id, project.id, project.revision, input.type, input.startAt, input.endAt, input.place, input.note],
  );
}

export function updateAppointment({ db, project }: ProjectWrite, row: Appointment): Promise<Appointment> {
  return db.one(
    `update appointments set revision = $2, start_at = $3, end_at = $4, place = $5, note = $6, status = $7,
       requested_time = $8, request_reason = $9
     where id = $1 returning ${appointments.columns}`,
    ...[row.id, project.revision, row.startAt, row.endAt, row.place, row.note],
    ...[row.status, row.requestedTime, row.requestReason],
  );
}
