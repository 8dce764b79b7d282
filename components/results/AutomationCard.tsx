import { useState, type ReactNode } from 'react';
import { limits } from '@/domain/limits';
import type { SurveyTemplate } from '@/domain/surveys';
import { useAutomation } from '@/hooks/admin/useAutomation';
import { useText } from '@/hooks/useText';
import { toggled } from '@/utils/lists';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chips';
import { Row } from '../common/Layout';
import { ListRow, SwitchRow } from '../common/ListRow';
import { Field } from '../form/Field';

const USUAL_STAGES = 8;

export function AutomationCard({ template }: { template: SurveyTemplate }): ReactNode {
  const { t } = useText();
  const [rule, setRule] = useAutomation(template);
  const [offered, setOffered] = useState(USUAL_STAGES);
  if (!rule) return null;
  const numbers = Array.from({ length: Math.max(offered, ...rule.afterStages) }, (_, index) => index + 1);
  return (
    <Card>
      <ListRow
        icon="flash-outline"
        title={t('results.automatic')}
        detail={t('results.automaticHint', { days: limits.automaticSurveyDays })}
      />
      {(template === 'after_stage' || rule.afterStages.length > 0) && (
        <Field label={t('results.afterStages')}>
          <Row wrap role="group" aria-label={t('results.afterStages')}>
            {numbers.map((number) => (
              <Chip
                key={number}
                label={String(number)}
                checked={rule.afterStages.includes(number)}
                onPress={() => setRule({ ...rule, afterStages: toggled(rule.afterStages, number) })}
              />
            ))}
            {numbers.length < limits.stages && (
              <Button small kind="plain" label={t('results.moreStages')} onPress={() => setOffered(limits.stages)} />
            )}
          </Row>
        </Field>
      )}
      {(template === 'handover' || rule.onHandover) && (
        <SwitchRow
          title={t('results.onHandover')}
          value={rule.onHandover}
          onChange={(onHandover) => setRule({ ...rule, onHandover })}
        />
      )}
    </Card>
  );
}
