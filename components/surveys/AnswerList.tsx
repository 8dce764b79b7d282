import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { isLowRating, RATINGS, wordingIn, type SurveyContent } from '@/domain/surveyRules';
import type { Answer } from '@/domain/surveys';
import { useText } from '@/hooks/useText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface Props {
  survey: SurveyContent;
  answers: Answer[];
  markLow?: boolean;
  onEdit?: (index: number) => void;
}

export function AnswerList({ survey, answers, markLow, onEdit }: Props): ReactNode {
  const { t, locale } = useText();
  return survey.questions.map(({ id, options }, index) => {
    const wording = wordingIn(survey, locale).questions[index];
    const answer = answers.find(({ questionId }) => questionId === id);
    const rating = RATINGS.find((each) => each === answer?.value);
    const given = String(answer?.value ?? '').trim();
    const shown = rating
      ? `${rating}/5 · ${t(`surveys.rating.${rating}`)}`
      : options
        ? wording.options?.[options.indexOf(given)]
        : given;
    return (
      <Fragment key={id}>
        {index > 0 && <Divider />}
        <Row>
          <Column grow gap="none">
            <Text size="small" muted>{`${index + 1}. ${wording.prompt}`}</Text>
            <Text
              bold={Boolean(shown)}
              muted={!shown}
              tone={markLow && answer && isLowRating(answer) ? 'danger' : undefined}
            >
              {shown || t('surveys.noAnswer')}
            </Text>
          </Column>
          {onEdit && (
            <IconButton
              kind="plain"
              tone="primary"
              icon="create-outline"
              label={t('surveys.change', { number: index + 1 })}
              onPress={() => onEdit(index)}
            />
          )}
        </Row>
      </Fragment>
    );
  });
}
