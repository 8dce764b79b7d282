import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { stageLooks } from '@/constants/looks';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { LeadCard } from './LeadCard';

/** The stages that wait on this user: for a customer to inspect, or for the team to put right. */
export function WaitingOnYou({ projectId }: { projectId: string }): ReactNode {
  const { t, stageName } = useText();
  const status = useMay('inspect') ? 'ready_for_inspection' : 'rework';
  const decided = useRecords('inspection', { projectId })?.flatMap(({ pending, stageId }) => (pending ? stageId : []));
  return useRecords('stage', { projectId })
    ?.filter((stage) => stage.status === status && !decided?.includes(stage.id))
    .map((stage) => (
      <LeadCard
        key={stage.id}
        {...stageLooks[status]}
        title={t(`projects.lead.${status}`)}
        detail={stageName(stage)}
        onPress={() => router.push(`/stages/${stage.id}`)}
      />
    ));
}
