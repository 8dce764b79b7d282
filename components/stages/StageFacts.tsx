import type { ReactNode } from 'react';
import { stageLooks } from '@/constants/looks';
import { actualDates, daysLate } from '@/domain/progress';
import { useQueuedDecision } from '@/hooks/useInspection';
import { useNow } from '@/hooks/useNow';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { formatBaht } from '@/utils/amounts';
import { Column, Row } from '../common/Layout';
import { PendingTag } from '../common/PendingTag';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

function Dates({ label, start, end }: { label: string; start: string | null; end: string | null }): ReactNode {
  const { t, day } = useText();
  const [from, to] = [start && day(start), end && day(end)];
  if (!from && !to) return null;
  const span =
    from && to
      ? [...new Set([from, to])].join(' – ')
      : from
        ? t('stages.from', { day: from })
        : t('stages.until', { day: `${to}` });
  return <Text size="caption" muted>{`${label}: ${span}`}</Text>;
}

/** A stage's title, status, amount and dates. */
export function StageFacts({ stage, large }: { stage: Local<'stage'>; large?: boolean }): ReactNode {
  const { t } = useText();
  const late = daysLate(stage, useNow());
  const decision = useQueuedDecision(stage.id);
  return (
    <Column gap="xs">
      <Text size={large ? 'heading' : 'body'} bold>
        {stage.title}
      </Text>
      <Row wrap>
        <Text size={large ? 'title' : 'body'} bold tone="primary">
          {formatBaht(stage.amount)}
        </Text>
        <Text size="small" muted>
          {t('stages.share', { percent: stage.weightPercent })}
        </Text>
      </Row>
      <Row wrap gap="xs">
        <Pill {...stageLooks[stage.status]} label={t(`stages.status.${stage.status}`)} />
        {late > 0 && <Pill icon="time" tone="danger" label={t('stages.late', { count: late })} />}
        <PendingTag of={decision ?? stage} />
      </Row>
      <Dates label={t('stages.planned')} start={stage.plannedStartDate} end={stage.plannedEndDate} />
      <Dates label={t('stages.actual')} {...actualDates(stage)} />
    </Column>
  );
}
