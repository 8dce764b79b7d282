import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Stage } from '@/domain/stages';
import { useNotedDefects, useQueuedDecision } from '@/hooks/useInspection';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Footer } from '../common/Screen';

/** Tells a customer where their inspection of a stage stands. */
export function InspectionNotice({ stage }: { stage: Stage }): ReactNode {
  const { t } = useText();
  const queued = useQueuedDecision(stage.id);
  const { noted, openReport } = useNotedDefects(stage.id);
  const count = noted.length;
  if (queued) return <Notice icon="cloud-upload" text={t(`inspections.queued.${queued.result}`)} />;
  if (!count) return stage.status === 'ready_for_inspection' && <Notice tone="primary" text={t('inspections.guide')} />;
  return (
    <Notice icon="warning" text={t('inspections.unsent', { count })}>
      <Button small kind="plain" tone="waiting" label={t('common.open')} onPress={() => openReport()} />
    </Notice>
  );
}

export function DecisionButtons({ stage }: { stage: Stage }): ReactNode {
  const { t } = useText();
  const { noted, openReport } = useNotedDefects(stage.id);
  return (
    <Footer>
      <Row wrap>
        <Button
          grow={1}
          kind={noted.length ? 'solid' : 'outline'}
          tone="danger"
          label={t('inspections.report') + (noted.length ? ` (${noted.length})` : '')}
          onPress={() => openReport()}
        />
        <Button
          grow={3}
          kind={noted.length ? 'soft' : 'solid'}
          icon="checkmark"
          label={t('inspections.accept')}
          onPress={() => router.push(`/stages/${stage.id}/accept`)}
        />
      </Row>
    </Footer>
  );
}
