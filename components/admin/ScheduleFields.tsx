import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { stageLooks } from '@/constants/looks';
import { limits } from '@/domain/limits';
import { isChecklistLocked } from '@/domain/stageRules';
import type { StageStatus } from '@/domain/stages';
import { blankStage, scheduleTotals, withAmountsFromWeights, type ScheduleValues } from '@/hooks/admin/stageValues';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { formatBaht } from '@/utils/amounts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row, SideBySide } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { DateField } from '../form/DateField';
import { ItemHeader, type Placed } from '../form/ItemHeader';
import { LinesField } from '../form/LinesField';
import { TextField } from '../form/TextField';

interface Props {
  form: AppForm<ScheduleValues>;
}

function StageCard({ form, status, ...placed }: Props & Placed & { status: StageStatus }): ReactNode {
  const { t } = useText();
  const at = `stages.${placed.index}` as const;
  const [opened, setOpened] = useState(false);
  const faults = useFormState({ control: form.control, name: at }).errors.stages?.[placed.index];
  const items = useWatch({ control: form.control, name: `${at}.checklist` })?.length ?? 0;
  const open = opened || Boolean(faults?.checklist ?? faults?.plannedEndDate);
  const [frozen, locked] = [status === 'accepted', isChecklistLocked({ status })];
  return (
    <Card>
      <ItemHeader {...placed} name={t('stages.numbered', { order: placed.index + 1 })} />
      {status !== 'pending' && <Pill {...stageLooks[status]} label={t(`stages.status.${status}`)} />}
      <SideBySide>
        <TextField form={form} name={`${at}.title`} disabled={frozen} label={t('admin.stageTitle')} />
        <SideBySide least={100}>
          <TextField
            form={form}
            name={`${at}.weightPercent`}
            holds="whole"
            disabled={frozen}
            label={t('admin.weight')}
          />
          <TextField form={form} name={`${at}.amount`} holds="money" disabled={frozen} label={t('admin.amount')} />
        </SideBySide>
      </SideBySide>
      <Button
        small
        kind="plain"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('admin.checklistAndDates', { items })}
        onPress={() => setOpened(!open)}
      />
      {open && (
        <>
          <SideBySide>
            <DateField optional form={form} name={`${at}.plannedStartDate`} label={t('admin.plannedStart')} />
            <DateField optional form={form} name={`${at}.plannedEndDate`} label={t('admin.plannedEnd')} />
          </SideBySide>
          <LinesField
            form={form}
            name={`${at}.checklist`}
            label={t('stages.checklist')}
            disabled={locked}
            adding={locked ? undefined : { label: t('admin.addItem'), max: limits.checklistItems }}
          />
        </>
      )}
    </Card>
  );
}

export function ScheduleFields({ form, handedOver }: Props & { handedOver?: boolean }): ReactNode {
  const { t } = useText();
  const { fields, append, move, remove, replace } = useFieldArray({ control: form.control, name: 'stages' });
  const accepted = fields.flatMap(({ status }, index) => (status === 'accepted' ? index : []));
  const removable = (index: number): boolean =>
    fields[index].status === 'pending' && fields.length > 1 && accepted.every((place) => place < index);
  return (
    <>
      <Button
        kind="soft"
        icon="calculator-outline"
        label={t('admin.fromWeights')}
        onPress={() => replace(withAmountsFromWeights(form.getValues()))}
      />
      {fields.map(({ id, status }, index) => (
        <StageCard
          key={id}
          form={form}
          status={status}
          index={index}
          count={fields.length}
          onMove={(to) => move(index, to)}
          fixed={accepted}
          onRemove={removable(index) ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < limits.stages && !handedOver && (
        <Button kind="soft" icon="add" label={t('admin.addStage')} onPress={() => append(blankStage)} />
      )}
    </>
  );
}

/** The running totals. Weights must reach 100; amounts that miss the contract get only a warning. */
export function ScheduleTotals({ form }: Props): ReactNode {
  const { t } = useText();
  const [contractTotal, stages] = useWatch({ control: form.control, name: ['contractTotal', 'stages'] });
  const { weight, amount, excess } = scheduleTotals({ contractTotal, stages });
  const fit = excess === '0.00' ? 'success' : 'waiting';
  const gap = { amount: formatBaht(excess.replace('-', '')) };
  return (
    <Column gap="none" aria-live="polite">
      <Row>
        <Text size="small" muted grow>
          {t('admin.total')}
        </Text>
        <Text bold tone={weight === 100 ? fit : 'danger'}>{`${weight}% · ${formatBaht(amount)}`}</Text>
      </Row>
      {weight !== 100 && (
        <Text size="caption" tone="danger">
          {t('problems.weights_total', { total: weight })}
        </Text>
      )}
      {excess !== '0.00' && (
        <Text size="caption" tone="waiting">
          {t(excess.startsWith('-') ? 'admin.underContract' : 'admin.overContract', gap)}
        </Text>
      )}
    </Column>
  );
}
