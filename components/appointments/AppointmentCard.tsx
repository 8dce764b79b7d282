import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { appointmentIcons, appointmentLooks } from '@/constants/looks';
import { bangkokDay } from '@/domain/calendar';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { formatDay, formatDeviceTime, formatTime } from '@/utils/dates';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { PendingTag } from '../common/PendingTag';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

export function AppointmentFacts({ appointment }: { appointment: Local<'appointment'> }): ReactNode {
  const { t, locale, day } = useText();
  const { type, status, startAt, endAt, place } = appointment;
  const [firstDay, lastDay] = [bangkokDay(startAt), bangkokDay(endAt)];
  const end = firstDay === lastDay ? formatTime(endAt) : `${day(lastDay)} ${formatTime(endAt)}`;
  const onDevice = formatDeviceTime(startAt, locale);
  return (
    <Row top gap="m">
      <IconTile icon={appointmentIcons[type]} />
      <Column grow gap="xs">
        <Text bold>{t(`appointments.type.${type}`)}</Text>
        <Text size="small" bold tone="primary">
          {t('appointments.slot', { day: formatDay(firstDay, locale, 'EEE d MMM'), start: formatTime(startAt), end })}
        </Text>
        {onDevice ? (
          <Text size="caption" muted>
            {t('appointments.yourTime', { at: onDevice })}
          </Text>
        ) : null}
        <Text size="small">{place}</Text>
        <Row wrap gap="xs">
          <Pill {...appointmentLooks[status]} label={t(`appointments.status.${status}`)} />
          <PendingTag of={appointment} />
        </Row>
      </Column>
    </Row>
  );
}

export function AppointmentCard({ appointment }: { appointment: Local<'appointment'> }): ReactNode {
  return (
    <Card onPress={() => router.push(`/appointments/${appointment.id}`)}>
      <AppointmentFacts appointment={appointment} />
    </Card>
  );
}
