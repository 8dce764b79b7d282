import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { blockingDefects } from '@/domain/stageRules';
import type { Stage } from '@/domain/stages';
import { useDecision, useNotedDefects } from '@/hooks/useInspection';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { formatBaht } from '@/utils/amounts';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FormPage } from '../form/FormPage';
import { TextField } from '../form/TextField';
import { FindingsField } from './FindingsField';

/** Confirm lies just where Accept was, and acceptance is final, so the second half of a double tap must miss it. */
const DOUBLE_TAP_MS = 700;

export function AcceptForm({ stage }: { stage: Stage }): ReactNode {
  const { t, problem, stageName } = useText();
  const { form, obstacle } = useDecision(stage, 'accepted');
  const reservations = useWatch({ control: form.control, name: 'reservations' });
  const { noted, forget } = useNotedDefects(stage.id);
  const stillOpen = blockingDefects(stage.id, useRecords('issue', { parentId: stage.id }) ?? []).length;

  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  function keepAsReservations(): void {
    form.setValue('reservations', [...reservations, ...noted]);
    forget();
  }

  const submit = obstacle
    ? { label: t('inspections.sendAsIssues'), disabled: !reservations.length }
    : { label: t('inspections.confirmAccept'), icon: 'checkmark' as const, disabled: !armed };
  return (
    <FormPage form={form} submit={submit} summary={obstacle && <Notice tone="danger" text={problem(obstacle)} />}>
      <Card>
        <Column gap="none">
          <Text size="small" muted center>
            {t('inspections.youAccept')}
          </Text>
          <Text size="heading" bold center>
            {stageName(stage)}
          </Text>
          <Text size="figure" bold center tone="primary">
            {formatBaht(stage.amount)}
          </Text>
          <Text size="small" muted center>
            {t('inspections.acceptConsequence')}
          </Text>
        </Column>
      </Card>
      {stillOpen > 0 && <Notice icon="warning" text={t('inspections.stillOpen', { count: stillOpen })} />}
      {noted.length > 0 && (
        <Notice icon="warning" text={t('inspections.unsent', { count: noted.length })}>
          <Button
            small
            kind="plain"
            tone="waiting"
            label={t('inspections.asReservations')}
            onPress={keepAsReservations}
          />
        </Notice>
      )}
      <TextField form={form} name="comment" lines={2} label={t('inspections.signatureNote')} />
      <Section title={t('inspections.reservations')}>
        <Text size="small" muted>
          {t('inspections.reservationsHint')}
        </Text>
      </Section>
      <FindingsField form={form} name="reservations" stage={stage} />
    </FormPage>
  );
}
