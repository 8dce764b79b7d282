import type { ReactNode } from 'react';
import type { Stage } from '@/domain/stages';
import { goBack } from '@/hooks/navigation';
import { useDecision } from '@/hooks/useInspection';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FormPage } from '../form/FormPage';
import { FindingsField } from './FindingsField';

export function ReportForm({ stage }: { stage: Stage }): ReactNode {
  const { t, problem } = useText();
  const { form, obstacle } = useDecision(stage, 'rejected');
  return (
    <FormPage
      form={form}
      submit={{ icon: 'send', label: t(obstacle ? 'inspections.sendAsIssues' : 'inspections.sendReport') }}
      summary={obstacle && <Notice text={problem(obstacle)} />}
    >
      {!obstacle && (
        <Text size="small" muted>
          {t('inspections.reportConsequence')}
        </Text>
      )}
      <FindingsField form={form} name="defects" stage={stage} />
      {!obstacle && <Button kind="plain" label={t('inspections.keepInspecting')} onPress={goBack} />}
    </FormPage>
  );
}
