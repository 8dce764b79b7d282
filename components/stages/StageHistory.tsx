import type { ReactNode } from 'react';
import { stageLooks, type Look } from '@/constants/looks';
import type { Stage, StageEvent } from '@/domain/stages';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { formatBaht } from '@/utils/amounts';
import { dotted } from '@/utils/lists';
import { Card, Section } from '../common/Card';
import { Text } from '../common/Text';
import { Timeline, TimelineStop } from '../common/Timeline';

const looks: Record<StageEvent['kind'], Look> = {
  started: stageLooks.in_progress,
  ready: stageLooks.ready_for_inspection,
  rejected: stageLooks.rework,
  accepted: stageLooks.accepted,
  amount_changed: { icon: 'cash', tone: 'neutral' },
};

export function StageHistory({ stage: { id, history } }: { stage: Stage }): ReactNode {
  const { t, instant } = useText();
  const inspections = useRecords('inspection', { parentId: id });
  if (!history.length) return null;
  return (
    <Section title={t('stages.history')}>
      <Card>
        <Timeline label={t('stages.history')}>
          {history.map(({ kind, at, byName, inspectionId, from, to }, index) => {
            const inspection = inspections?.find((each) => each.id === inspectionId);
            return (
              <TimelineStop key={index} {...looks[kind]} last={index === history.length - 1}>
                <Text bold>
                  {dotted(
                    t(`stages.event.${kind}`),
                    inspection && t('papers.certificate.round', { round: inspection.round }),
                  )}
                </Text>
                <Text size="caption" muted>
                  {dotted(byName, instant(at))}
                </Text>
                {from && to ? (
                  <Text size="small">{t('stages.repriced', { from: formatBaht(from), to: formatBaht(to) })}</Text>
                ) : null}
                {inspection?.comment ? <Text size="small">{inspection.comment}</Text> : null}
              </TimelineStop>
            );
          })}
        </Timeline>
      </Card>
    </Section>
  );
}
