import { useState, type ReactNode } from 'react';
import {
  amountOf,
  fromTemplate,
  withAmountsFromWeights,
  type ScheduleValues,
  type StageValues,
} from '@/hooks/admin/stageValues';
import { detailFields, useNewProjectForm, type NewProjectValues } from '@/hooks/admin/useProjectAdmin';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { formatBaht } from '@/utils/amounts';
import { dotted } from '@/utils/lists';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Meter } from '../common/Meter';
import { Footer, Page, Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { DraftNotice, FormFailure } from '../form/FormPage';
import type { PaneProps } from './panes';
import { ProjectFields } from './ProjectFields';
import { ScheduleFields, ScheduleTotals } from './ScheduleFields';
import { TemplateChooser } from './StageTemplates';

const steps = ['details', 'stages', 'review'] as const;

function Review({ values }: { values: NewProjectValues }): ReactNode {
  const { t, day } = useText();
  const dates = [values.startDate, values.plannedEndDate].map((each) => each && day(each)).join(' – ');
  return (
    <>
      <Card>
        <ListRow icon="home-outline" title={values.name} detail={dotted(values.plotLabel, values.houseModel)} />
        <ListRow icon="calendar-outline" title={dates} />
        <ListRow
          icon="cash-outline"
          label={t('admin.contractTotal')}
          title={formatBaht(amountOf(values.contractTotal))}
        />
      </Card>
      <Card>
        {values.stages.map(({ title, amount }, index) => (
          <Row key={index} top>
            <Text grow>{`${index + 1}. ${title}`}</Text>
            <Text bold>{formatBaht(amountOf(amount))}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function NewProjectPane({ show }: PaneProps): ReactNode {
  const { t } = useText();
  const form = useNewProjectForm(({ id }) => show({ kind: 'project', id }));
  // The form holds a schedule's fields and more, which react-hook-form's types have no way to say.
  const schedule = form as unknown as AppForm<ScheduleValues>;
  const [index, setIndex] = useState(0);
  const step = steps[index];
  const price = (stages: StageValues[]): void =>
    form.setValue('stages', withAmountsFromWeights({ ...form.getValues(), stages }));

  async function next(): Promise<void> {
    const { stages } = form.getValues();
    if (stages.every(({ amount }) => amountOf(amount) === '0.00')) price(stages);
    if (await form.trigger(step === 'details' ? detailFields : undefined, { shouldFocus: true })) setIndex(index + 1);
  }

  return (
    <Screen title={t('admin.newProject')}>
      <Page key={step}>
        <Row top>
          {steps.map((each, at) => (
            <Column key={each} grow gap="xs">
              <Meter share={Number(at <= index)} />
              <Text
                size="small"
                bold={at === index}
                tone={at === index ? 'primary' : 'neutral'}
              >{`${at + 1}. ${t(`admin.part.${each}`)}`}</Text>
            </Column>
          ))}
        </Row>
        {step === 'details' && <DraftNotice form={form} />}
        {step === 'details' && <ProjectFields form={form} />}
        {step === 'stages' && <TemplateChooser onChoose={(template) => price(fromTemplate(template))} />}
        {step === 'stages' && <ScheduleFields form={schedule} />}
        {step === 'review' && <Review values={form.getValues()} />}
      </Page>
      <Footer>
        {step !== 'details' && <ScheduleTotals form={schedule} />}
        <FormFailure form={form} />
        <Row wrap>
          {index > 0 && (
            <Button grow={1} kind="soft" tone="neutral" label={t('common.back')} onPress={() => setIndex(index - 1)} />
          )}
          {step === 'review' ? (
            <Button grow={3} label={t('admin.createProject')} busy={form.busy} onPress={form.submit} />
          ) : (
            <Button grow={3} label={t('common.next')} onPress={next} />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}
