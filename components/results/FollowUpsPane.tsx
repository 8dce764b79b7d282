import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import type { FollowUp } from '@/domain/surveyResults';
import { useFollowUpForm, useFollowUps } from '@/hooks/admin/useResults';
import { useAttempt } from '@/hooks/useFailure';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { formatPhone } from '@/utils/phone';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { Row } from '../common/Layout';
import { List } from '../common/List';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { EmptyState } from '../common/States';
import { UnderlinedTabs } from '../common/Tabs';
import { FormFailure } from '../form/FormPage';
import { TextField } from '../form/TextField';
import { AnswerList } from '../surveys/AnswerList';

const lists = ['waiting', 'done'] as const;

function RecordForm({ id }: { id: string }): ReactNode {
  const { t } = useText();
  const form = useFollowUpForm(id);
  return (
    <>
      <TextField form={form} name="note" lines={2} label={t('results.whatWasDone')} />
      <FormFailure form={form} />
      <Button icon="checkmark" label={t('results.record')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function FollowUpCard({ followUp }: { followUp: FollowUp }): ReactNode {
  const { instant } = useText();
  const attempt = useAttempt();
  const { id, customerName, projectName, submittedAt, phone, email, done } = followUp;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={customerName} role="customer" />}
        title={customerName}
        detail={dotted(projectName, instant(submittedAt))}
      />
      <Row wrap>
        {phone ? (
          <Button
            small
            kind="soft"
            icon="call-outline"
            label={formatPhone(phone)}
            onPress={() => attempt(openURL(`tel:${phone}`))}
          />
        ) : null}
        {email ? (
          <Button
            small
            kind="soft"
            icon="mail-outline"
            label={email}
            onPress={() => attempt(openURL(`mailto:${email}`))}
          />
        ) : null}
      </Row>
      <AnswerList markLow survey={followUp.survey} answers={followUp.answers} />
      {done ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={`${done.note}\n${dotted(done.byName, instant(done.at))}`}
        />
      ) : (
        <RecordForm key={id} id={id} />
      )}
    </Card>
  );
}

export function FollowUpsPane(): ReactNode {
  const { t } = useText();
  const [list, setList] = useState<(typeof lists)[number]>('waiting');
  return (
    <Screen title={t('results.followUps')} subtitle={t('results.followUpsHint')}>
      <UnderlinedTabs
        label={t('results.followUps')}
        options={optionsOf(lists, (each) => t(`results.list.${each}`))}
        value={list}
        onChange={setList}
      />
      <List
        {...useFollowUps(list === 'done')}
        row={(followUp) => <FollowUpCard followUp={followUp} />}
        empty={
          <EmptyState
            icon="happy-outline"
            tone="success"
            title={t(list === 'done' ? 'results.noneDone' : 'results.noFollowUps')}
          />
        }
      />
    </Screen>
  );
}
