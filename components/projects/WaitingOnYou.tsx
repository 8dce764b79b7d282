import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { stageLooks } from '@/constants/looks';
import { isUpcoming } from '@/domain/appointmentRules';
import { whyNotReady } from '@/domain/stageRules';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { dotted } from '@/utils/lists';
import { LeadCard } from './LeadCard';

/** The stages that wait on this user: for a customer to inspect, or for the team to put right. */
export function WaitingStages({ projectId }: { projectId: string }): ReactNode {
  const { t, stageName } = useText();
  const status = useMay('inspect') ? 'ready_for_inspection' : 'rework';
  const decided = useRecords('inspection', { projectId })?.flatMap(({ pending, stageId }) => (pending ? stageId : []));
  const issues = useRecords('issue', { projectId });
  return useRecords('stage', { projectId })
    ?.filter((stage) => stage.status === status && !decided?.includes(stage.id))
    .map((stage) => {
      const reworked = issues && !whyNotReady(stage, issues);
      return (
        <LeadCard
          key={stage.id}
          {...stageLooks[reworked ? 'in_progress' : status]}
          title={t(`projects.lead.${reworked ? 'reworked' : status}`)}
          detail={stageName(stage)}
          onPress={() => router.push(`/stages/${stage.id}`)}
        />
      );
    });
}

/** The soonest appointment that waits on this user's answer. */
export function WaitingAppointment({ projectId }: { projectId: string }): ReactNode {
  const { t, instant } = useText();
  const now = useNow();
  const status = useMay('answerAppointment') ? 'proposed' : 'reschedule_requested';
  const waiting = useRecords('appointment', { projectId })?.find(
    (each) => each.status === status && isUpcoming(each, now),
  );
  if (!waiting) return null;
  return (
    <LeadCard
      icon="calendar"
      tone="waiting"
      title={t(`projects.lead.${status}`)}
      detail={dotted(t(`appointments.type.${waiting.type}`), instant(waiting.startAt))}
      onPress={() => router.push(`/appointments/${waiting.id}`)}
    />
  );
}
