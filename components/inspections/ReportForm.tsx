import type { ReactNode } from 'react';
import type { Stage } from '@/domain/stages';
import { goBack } from '@/hooks/navigation';
import { useDecision } from '@/hooks/useInspection';
import { useText } from '@/hooks/useText';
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
      other={obstacle ? undefined : { label: t('inspections.keepInspecting'), onPress: goBack }}
      summary={obstacle && <Notice text={problem(obstacle)} />}
    >
      {!obstacle && (
        <Text size="small" muted>
          {t('inspections.reportConsequence')}
        </Text>
      )}
      <FindingsField form={form} name="defects" stage={stage} />
    </FormPage>
  );
}
