import type { ReactNode } from 'react';
import type { ChecklistItem, Stage } from '@/domain/stages';
import { useLookedAt, useNotedDefects } from '@/hooks/useInspection';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chips';
import { Row } from '../common/Layout';

/** What the customer makes of one checklist item while they inspect. */
export function ItemVerdict({ stage, item }: { stage: Stage; item: ChecklistItem }): ReactNode {
  const { t } = useText();
  const { passed, toggle } = useLookedAt(stage);
  const { noted, openReport } = useNotedDefects(stage.id);
  const faulted = noted.some(({ checklistItemId }) => checklistItemId === item.id);
  return (
    <Row wrap role="group" aria-label={item.text}>
      {!faulted && (
        <Chip label={t('inspections.looksRight')} checked={passed.includes(item.id)} onPress={() => toggle(item.id)} />
      )}
      <Button
        small
        kind={faulted ? 'soft' : 'plain'}
        tone="danger"
        icon={faulted ? 'warning' : 'warning-outline'}
        label={t(faulted ? 'inspections.defectNoted' : 'inspections.noteDefect')}
        onPress={() => openReport(faulted ? undefined : item.id)}
      />
    </Row>
  );
}
