import type { ReactNode } from 'react';
import { limits } from '@/domain/limits';
import { wordingIn, type SurveyContent } from '@/domain/surveyRules';
import type { Answer } from '@/domain/surveys';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Input } from '../form/Input';
import { RadioList } from '../form/RadioList';
import { RatingScale } from './RatingScale';

interface Props {
  survey: SurveyContent;
  index: number;
  value: Answer['value'] | undefined;
  invalid: boolean;
  onChange: (value: Answer['value']) => void;
}

export function QuestionCard({ survey, index, value, invalid, onChange }: Props): ReactNode {
  const { t, locale } = useText();
  const { kind, options } = survey.questions[index];
  const { prompt, options: labels } = wordingIn(survey, locale).questions[index];
  // An answer holds the option's own text, whichever language it was shown in.
  const choices = options?.map((option, at) => ({ value: option, label: labels?.[at] ?? option })) ?? [];
  return (
    <Card>
      <Text role="heading" size="heading" bold>
        {prompt}
      </Text>
      {kind === 'rating' && <RatingScale label={prompt} value={value} onChange={onChange} />}
      {kind === 'choice' && <RadioList label={prompt} options={choices} value={value ?? -1} onChange={onChange} />}
      {kind === 'text' && (
        <>
          <Input
            lines={4}
            label={prompt}
            placeholder={t('surveys.optional')}
            error={invalid}
            value={String(value ?? '')}
            onChangeText={onChange}
          />
          {invalid && (
            <Text role="alert" size="small" tone="danger">
              {t('problems.too_long', { max: limits.text })}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
