import type { ReactNode } from 'react';
import { appointmentType, type Appointment } from '@/domain/appointments';
import { HOUR_MS } from '@/domain/calendar';
import { useAppointmentForm, useRescheduleForm } from '@/hooks/useAppointmentForms';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FormPage } from '../form/FormPage';
import { TextField } from '../form/TextField';
import { AppointmentFacts } from './AppointmentCard';

export function AppointmentForm({ projectId, existing }: { projectId: string; existing?: Appointment }): ReactNode {
  const { t } = useText();
  const form = useAppointmentForm(projectId, existing);

  function moveEndWith(start: string, before: string | null): void {
    const end = form.getValues('endAt');
    const length = before && end && end > before ? Date.parse(end) - Date.parse(before) : HOUR_MS;
    form.setValue('endAt', new Date(Date.parse(start) + length).toISOString(), { shouldValidate: true });
  }

  return (
    <FormPage form={form} submit={{ icon: 'send', label: t('appointments.propose') }}>
      {!existing && (
        <ChoiceField
          form={form}
          name="type"
          label={t('common.type')}
          options={optionsOf(appointmentType.options, (type) => t(`appointments.type.${type}`))}
        />
      )}
      <DateField
        withTime
        form={form}
        name="startAt"
        label={t('appointments.start')}
        hint={t('common.thaiTime')}
        onPicked={moveEndWith}
      />
      <DateField withTime form={form} name="endAt" label={t('appointments.end')} />
      <TextField form={form} name="place" label={t('appointments.place')} />
      <TextField form={form} name="note" lines={3} label={t('appointments.note')} />
    </FormPage>
  );
}

export function RescheduleForm({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useText();
  const form = useRescheduleForm(appointment);
  return (
    <FormPage form={form} submit={{ icon: 'send', label: t('appointments.sendRequest') }}>
      <Card>
        <AppointmentFacts appointment={appointment} />
      </Card>
      <DateField
        withTime
        form={form}
        name="requestedTime"
        label={t('appointments.preferredTime')}
        hint={t('common.thaiTime')}
      />
      <TextField form={form} name="requestReason" lines={3} label={t('appointments.reason')} />
    </FormPage>
  );
}
