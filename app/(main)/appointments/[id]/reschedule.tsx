import type { ReactNode } from 'react';
import { AppointmentForm, RescheduleForm } from '@/components/appointments/AppointmentForms';
import { RecordScreen } from '@/components/projects/RecordScreen';
import { useMay } from '@/hooks/useUser';

export default function Reschedule(): ReactNode {
  const asks = useMay('answerAppointment');
  return (
    <RecordScreen kind="appointment" title={asks ? 'appointments.askToMove' : 'appointments.proposeAgain'}>
      {(appointment) =>
        asks ? (
          <RescheduleForm appointment={appointment} />
        ) : (
          <AppointmentForm projectId={appointment.projectId} existing={appointment} />
        )
      }
    </RecordScreen>
  );
}
