import type { ReactNode } from 'react';
import { AppointmentForm } from '@/components/appointments/AppointmentForms';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function NewAppointment(): ReactNode {
  return (
    <RecordScreen kind="project" title="appointments.new">
      {(project) => <AppointmentForm projectId={project.id} />}
    </RecordScreen>
  );
}
