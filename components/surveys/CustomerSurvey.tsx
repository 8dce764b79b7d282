import type { ReactNode } from 'react';
import { surveyPhase, wordingIn } from '@/domain/surveyRules';
import type { Survey } from '@/domain/surveys';
import { goBack } from '@/hooks/navigation';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useSurveyAnswers } from '@/hooks/useSurveyAnswers';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Row } from '../common/Layout';
import { PendingTag } from '../common/PendingTag';
import { Footer, Page } from '../common/Screen';
import { EmptyState } from '../common/States';
import { AnswerList } from './AnswerList';
import { SurveySteps } from './SurveySteps';

export function CustomerSurvey({ survey }: { survey: Survey }): ReactNode {
  const { t, locale } = useText();
  const closed = surveyPhase(survey, useNow()) === 'closed';
  const responses = useRecords('response', { parentId: survey.id });
  const { justSent, ...answering } = useSurveyAnswers(survey);
  if (!responses) return null;
  const response = responses.at(0);
  if (!response && !closed && !justSent) return <SurveySteps survey={survey} {...answering} />;
  const { title } = wordingIn(survey, locale);
  return (
    <>
      <Page>
        {closed && !response ? (
          <EmptyState icon="lock-closed-outline" tone="neutral" title={t('problems.survey_closed')} hint={title} />
        ) : (
          <EmptyState
            icon={justSent ? 'heart' : 'checkmark-circle'}
            tone="success"
            title={t(justSent ? 'surveys.thanks' : 'problems.already_submitted')}
            hint={justSent ? t('surveys.thanksHint') : title}
          >
            <Row>
              <PendingTag of={response} />
            </Row>
          </EmptyState>
        )}
        {response && !justSent && (
          <Section title={t('surveys.yourAnswers')}>
            <Card>
              <AnswerList survey={survey} answers={response.answers} />
            </Card>
          </Section>
        )}
      </Page>
      <Footer>
        <Button label={t('common.done')} onPress={goBack} />
      </Footer>
    </>
  );
}
