import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { faultIn, wordingIn, type SurveyContent } from '@/domain/surveyRules';
import type { Answer } from '@/domain/surveys';
import type { SurveyProgress } from '@/hooks/useSurveyAnswers';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';
import { Footer, Page } from '../common/Screen';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';
import { AnswerList } from './AnswerList';
import { QuestionCard } from './QuestionCard';

interface Props {
  survey: SurveyContent;
  progress: SurveyProgress;
  onProgress: (progress: SurveyProgress) => void;
  onSubmit: () => void;
}

/** The customer's screen: an introduction, one question a step, and a review. */
export function SurveySteps({ survey, progress, onProgress, onSubmit }: Props): ReactNode {
  const { t, locale } = useText();
  const { answers } = progress;
  const count = survey.questions.length;
  const review = count + 1;
  const step = Math.min(progress.step, review);
  const wording = wordingIn(survey, locale);
  const question = step > 0 ? survey.questions.at(step - 1) : undefined;
  const given = answers.filter(({ questionId }) => questionId === question?.id);
  const blocked = question !== undefined && faultIn(question, given) !== null;

  function goTo(next: number): void {
    onProgress({ answers, step: next });
    if (next > 0)
      AccessibilityInfo.announceForAccessibility(wording.questions.at(next - 1)?.prompt ?? t('surveys.review'));
  }
  const answer = (questionId: string) => (value: Answer['value']) =>
    onProgress({ step, answers: [...answers.filter((each) => each.questionId !== questionId), { questionId, value }] });

  return (
    <>
      <Page key={step}>
        {step === 0 ? (
          <>
            <EmptyState icon="star-outline" title={wording.title} hint={t('surveys.length', { count })} />
            <Notice tone="primary" icon="shield-checkmark" text={t('surveys.whoSees')} />
          </>
        ) : (
          <>
            <Text size="small" bold tone="primary">
              {question ? t('surveys.step', { step, total: count }) : t('surveys.review')}
            </Text>
            <Meter share={step / review} />
          </>
        )}
        {question && (
          <QuestionCard
            survey={survey}
            index={step - 1}
            value={given.at(0)?.value}
            invalid={blocked}
            onChange={answer(question.id)}
          />
        )}
        {step === review && (
          <Card>
            <AnswerList survey={survey} answers={answers} onEdit={(index) => goTo(index + 1)} />
          </Card>
        )}
      </Page>
      <Footer>
        <Row wrap>
          {step > 0 && (
            <Button grow={1} kind="soft" tone="neutral" label={t('common.back')} onPress={() => goTo(step - 1)} />
          )}
          {step === review ? (
            <Button grow={3} icon="send" label={t('surveys.submit')} onPress={onSubmit} />
          ) : (
            <Button
              grow={3}
              label={t(step ? 'common.next' : 'surveys.begin')}
              disabled={blocked}
              onPress={() => goTo(step + 1)}
            />
          )}
        </Row>
      </Footer>
    </>
  );
}
