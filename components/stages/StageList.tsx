import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { stageLooks } from '@/constants/looks';
import { stageTotals } from '@/domain/progress';
import type { Stage } from '@/domain/stages';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useNextStep } from '@/hooks/useStageWork';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { formatBaht } from '@/utils/amounts';
import { Card } from '../common/Card';
import { Page } from '../common/Screen';
import { Stats } from '../common/Stats';
import { Timeline, TimelineStop } from '../common/Timeline';
import { ProgressBar } from '../projects/ProgressBar';
import { StageFacts } from './StageFacts';
import { StepButton } from './TeamActions';

function StartIfPossible({ stage }: { stage: Stage }): ReactNode {
  const step = useNextStep(stage);
  return step && !step.obstacle && <StepButton stage={stage} onPress={step.take} />;
}

export function StageList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const works = useMay('workOnStage');
  const project = useRecord('project', projectId);
  const stages = useRecords('stage', { projectId });
  if (!project || !stages) return null;
  const totals = stageTotals(stages);
  const next = stages.find(({ status }) => status === 'pending');
  return (
    <Page>
      <Card>
        <ProgressBar project={project} />
      </Card>
      <Stats
        figures={[
          { tone: 'success', label: t('stages.status.accepted'), value: formatBaht(totals.accepted) },
          { tone: 'waiting', label: t('stages.toInspect'), value: formatBaht(totals.awaiting) },
          { tone: 'primary', label: t('stages.toCome'), value: formatBaht(totals.toCome) },
        ]}
      />
      <Timeline label={t('projects.section.stage')}>
        {stages.map((stage) => (
          <TimelineStop
            key={stage.id}
            {...stageLooks[stage.status]}
            number={stage.order}
            last={stage === stages.at(-1)}
          >
            <Card onPress={() => router.push(`/stages/${stage.id}`)}>
              <StageFacts stage={stage} />
            </Card>
            {works && stage === next && <StartIfPossible stage={stage} />}
          </TimelineStop>
        ))}
      </Timeline>
    </Page>
  );
}
