import { movedAppointment, whyNotMoveAppointment } from '@/domain/appointmentRules';
import { appointmentMove, newAppointment, type Appointment } from '@/domain/appointments';
import type { TextKey } from '@/locales';
import { formatInstant } from '@/utils/dates';
import { reachProject, reachProjectOf } from '../access/projects';
import { route } from '../access/viewer';
import { bodyOf, idOf } from '../http/input';
import { projectList } from '../http/lists';
import { enforce, found } from '../http/refusal';
import { created, openRoute, type Route } from '../http/route';
import { notifyMembers } from '../notifications/notify';
import { writeProject, type ProjectWrite } from '../writes/write';
import { appointments, insertAppointment, updateAppointment } from './sql';

async function announced(write: ProjectWrite, appointment: Appointment, title: TextKey): Promise<Appointment> {
  const { id, status, startAt, place } = appointment;
  await notifyMembers(write, 'all', {
    kind: 'appointment',
    targetId: id,
    byMail: status !== 'confirmed' && status !== 'completed',
    words: (t, locale) => ({
      title: t(title, { name: write.by.displayName }),
      body: t('notices.appointmentAt', { at: formatInstant(startAt, locale), place }),
    }),
  });
  return appointment;
}

export const appointmentRoutes: Route[] = [
  openRoute('get', '/projects/:id/appointments', projectList(appointments)),

  route('post', '/projects/:id/appointments', async (call) => {
    const proposed = writeProject(call, await reachProject(call, 'manageAppointments'), async (write) =>
      announced(write, await insertAppointment(write, bodyOf(call, newAppointment)), 'notices.appointmentNew'),
    );
    return created(call, proposed);
  }),

  route('post', '/appointments/:id/status', async (call) =>
    writeProject(call, await reachProjectOf(call, appointments), async (write) => {
      const move = bodyOf(call, appointmentMove);
      const appointment = found(await appointments.byId(write.db, idOf(call)));
      enforce(whyNotMoveAppointment(appointment, move, write.by.role));
      const moved = await updateAppointment(write, movedAppointment(appointment, move));
      return announced(write, moved, `notices.appointment.${move.status}`);
    }),
  ),
];
