import type { ReactNode } from 'react';
import { AppointmentDetail } from '@/components/appointments/AppointmentDetail';
import { RecordScreen } from '@/components/projects/RecordScreen';

export default function Appointment(): ReactNode {
  return (
    <RecordScreen kind="appointment" title="appointments.heading">
      {(appointment) => <AppointmentDetail appointment={appointment} />}
    </RecordScreen>
  );
}
