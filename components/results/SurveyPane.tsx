import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { surveyLooks } from '@/constants/looks';
import { wordingIn } from '@/domain/surveyRules';
import type { Survey } from '@/domain/surveys';
import { useFollowUps } from '@/hooks/admin/useResults';
import { usePhaseOf, useServerSurvey, useSurveyActions } from '@/hooks/admin/useSurveyAdmin';
import { useSeen } from '@/hooks/useNotices';
import { useText } from '@/hooks/useText';
import type { PaneProps } from '../admin/panes';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Loaded } from '../common/Gates';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Page, Screen } from '../common/Screen';
import { ConfirmButton } from '../common/Sheet';
import { Text } from '../common/Text';
import { Results } from './Results';

type Props = Pick<PaneProps, 'show'> & { survey: Survey };

const minor = { small: true, grow: 1, kind: 'soft' } as const;

function Overview({ survey, show }: Props): ReactNode {
  const { t, locale, instant } = useText();
  const { id, remindedAt } = survey;
  const { title, questions } = wordingIn(survey, locale);
  const phase = usePhaseOf()(survey);
  const unopened = phase === 'draft' || phase === 'scheduled';
  const { open, close, remind, remove } = useSurveyActions(id, () => show());
  const unhappy = useFollowUps(false).items?.some(({ surveyId }) => surveyId === id);
  const audience = `${t('builder.audience')}: ${survey.projectName ?? t('builder.everyCustomer')}`;
  const times = (['opensAt', 'closesAt', 'remindedAt'] as const).flatMap((name) => {
    const at = survey[name];
    return at ? `${t(`builder.${name}`)}: ${instant(at)}` : [];
  });
  return (
    <Page>
      {unhappy && (
        <Notice tone="danger" text={t('results.followUpsWaiting')}>
          <Button
            small
            kind="plain"
            tone="danger"
            label={t('results.followUp')}
            onPress={() => show({ kind: 'followUps' })}
          />
        </Notice>
      )}
      <Card>
        <Pill {...surveyLooks[phase]} label={t(`surveys.phase.${phase}`)} />
        <Text size="heading" bold>
          {title}
        </Text>
        <Text size="small" muted>
          {[audience, ...times].join('\n')}
        </Text>
        <Row wrap>
          {unopened && (
            <Button {...minor} label={t('common.edit')} onPress={() => router.push(`/survey-builder?edit=${id}`)} />
          )}
          <Button {...minor} label={t('builder.duplicate')} onPress={() => router.push(`/survey-builder?copy=${id}`)} />
          {unopened && (
            <ConfirmButton
              {...minor}
              tone="danger"
              label={t('builder.delete')}
              question={title}
              consequence={t('common.discardHint')}
              onPress={remove}
            />
          )}
          {phase === 'open' && !remindedAt && (
            <ConfirmButton
              {...minor}
              label={t('builder.remind')}
              question={title}
              consequence={t('builder.remindConsequence')}
              onPress={remind}
            />
          )}
          {phase === 'open' && (
            <ConfirmButton
              {...minor}
              tone="danger"
              label={t('builder.close')}
              question={title}
              consequence={t('builder.closeConsequence')}
              onPress={close}
            />
          )}
        </Row>
        {phase === 'draft' && (
          <ConfirmButton
            icon="send"
            label={t('builder.publish')}
            question={title}
            consequence={`${audience}\n${t('builder.publishConsequence')}`}
            onPress={open}
          />
        )}
      </Card>
      {unopened ? (
        <Card>
          {questions.map(({ prompt, options }, index) => (
            <ListRow
              key={index}
              label={t(`builder.kind.${survey.questions[index].kind}`)}
              title={`${index + 1}. ${prompt}`}
              detail={options?.join(' / ')}
            />
          ))}
        </Card>
      ) : (
        <Results scope={{ surveyId: id }} survey={survey} />
      )}
    </Page>
  );
}

export function SurveyPane({ id, show }: PaneProps): ReactNode {
  const { t } = useText();
  useSeen(id);
  return (
    <Screen title={t('surveys.heading')}>
      <Loaded from={useServerSurvey(id)}>{(survey) => <Overview survey={survey} show={show} />}</Loaded>
    </Screen>
  );
}
