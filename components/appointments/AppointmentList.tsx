import type { ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import { isUpcoming } from '@/domain/appointmentRules';
import { useReminderPermission } from '@/hooks/useNotices';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { List } from '../common/List';
import { EmptyState } from '../common/States';
import { AppointmentCard } from './AppointmentCard';
import { RemindersBlocked } from './RemindersBlocked';

export function AppointmentList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const now = useNow();
  const { blocked } = useReminderPermission();
  const all = useRecords('appointment', { projectId });
  return (
    <List
      items={
        all && [
          ...all.filter((each) => isUpcoming(each, now)),
          ...all.filter((each) => !isUpcoming(each, now)).reverse(),
        ]
      }
      header={blocked && <RemindersBlocked />}
      headingOf={(appointment) => t(isUpcoming(appointment, now) ? 'appointments.upcoming' : 'appointments.past')}
      row={(appointment) => <AppointmentCard appointment={appointment} />}
      empty={
        <EmptyState icon={kindIcons.appointment} title={t('appointments.empty')} hint={t('appointments.emptyHint')} />
      }
    />
  );
}
