import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isSettled } from '@/domain/appointmentRules';
import type { Appointment } from '@/domain/appointments';
import { useMoveAppointment } from '@/hooks/useAppointmentForms';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Footer, Page } from '../common/Screen';
import { ConfirmButton } from '../common/Sheet';
import { Text } from '../common/Text';
import { AppointmentFacts } from './AppointmentCard';
import { RemindersBlocked } from './RemindersBlocked';

function Actions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useText();
  const move = useMoveAppointment(appointment);
  const { id, status, startAt } = appointment;
  const reschedule = (): void => router.push(`/appointments/${id}/reschedule`);
  if (useMay('answerAppointment')) {
    const asked = status === 'reschedule_requested';
    return (
      <Row wrap>
        <Button
          grow={1}
          kind="soft"
          label={t(asked ? 'appointments.changeRequest' : 'appointments.askToMove')}
          onPress={reschedule}
        />
        {status !== 'confirmed' && (
          <Button
            grow={2}
            {...(asked
              ? { kind: 'soft', label: t('appointments.keepTime') }
              : { icon: 'checkmark', label: t('appointments.confirm') })}
            onPress={() => move({ status: 'confirmed', seenStartAt: startAt })}
          />
        )}
      </Row>
    );
  }
  const final = { grow: 1, small: true, kind: 'soft', consequence: t('appointments.finalHint') } as const;
  return (
    <>
      <Button
        icon="calendar-outline"
        label={t(status === 'reschedule_requested' ? 'appointments.agree' : 'appointments.proposeAgain')}
        onPress={reschedule}
      />
      <Row wrap>
        <ConfirmButton
          {...final}
          tone="danger"
          label={t('appointments.cancel')}
          question={t('appointments.cancelQuestion')}
          onPress={() => move({ status: 'cancelled' })}
        />
        <ConfirmButton
          {...final}
          tone="success"
          label={t('appointments.complete')}
          question={t('appointments.completeQuestion')}
          onPress={() => move({ status: 'completed' })}
        />
      </Row>
    </>
  );
}

export function AppointmentDetail({ appointment }: { appointment: Appointment }): ReactNode {
  const { t, instant } = useText();
  const { note, requestedTime, requestReason } = appointment;
  return (
    <>
      <Page>
        <Card>
          <AppointmentFacts appointment={appointment} />
          {note ? <Text selectable>{note}</Text> : null}
        </Card>
        {requestedTime ? (
          <Card>
            <ListRow
              icon="swap-horizontal"
              tone="waiting"
              label={t('appointments.requested')}
              title={instant(requestedTime)}
              detail={requestReason}
            />
          </Card>
        ) : null}
        <RemindersBlocked />
      </Page>
      {!isSettled(appointment) && (
        <Footer>
          <Actions appointment={appointment} />
        </Footer>
      )}
    </>
  );
}
