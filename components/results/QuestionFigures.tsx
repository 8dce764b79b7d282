import { useState, type ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import type { QuestionResult, SurveyResults } from '@/domain/surveyResults';
import { RATINGS } from '@/domain/surveyRules';
import { useText } from '@/hooks/useText';
import { formatShare } from '@/utils/amounts';
import { dotted } from '@/utils/lists';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Stats } from '../common/Stats';
import { Text } from '../common/Text';

const FIRST_TEXTS = 5;
const ratingTones: Tone[] = ['danger', 'danger', 'waiting', 'success', 'success'];

function Bar({ label, count, of, tone }: { label: string; count: number; of: number; tone?: Tone }): ReactNode {
  return (
    <Column gap="none" accessible>
      <Row top>
        <Text size="small" grow>
          {label}
        </Text>
        <Text size="small" muted>{`${count} (${formatShare(count / of)})`}</Text>
      </Row>
      <Meter share={count / of} tone={tone} height={10} />
    </Column>
  );
}

function Texts({ texts, answered }: { texts: SurveyResults['texts']; answered: number }): ReactNode {
  const { t, instant } = useText();
  const [all, setAll] = useState(false);
  const shown = all ? texts : texts.slice(0, FIRST_TEXTS);
  return (
    <>
      {shown.map(({ text, name, submittedAt }, index) => (
        <Column key={index} gap="none">
          <Text selectable>{text}</Text>
          <Text size="caption" muted>
            {dotted(name, instant(submittedAt))}
          </Text>
        </Column>
      ))}
      {shown.length < texts.length && (
        <Button small kind="plain" label={t('common.seeAll')} onPress={() => setAll(true)} />
      )}
      {all && texts.length < answered && (
        <Text size="caption" muted>
          {t('results.moreInExport', { shown: texts.length })}
        </Text>
      )}
    </>
  );
}

interface Props {
  prompt: string;
  options: string[] | null;
  result: QuestionResult;
  texts: SurveyResults['texts'];
}

export function QuestionFigures({
  prompt,
  options,
  result: { answered, counts, mean, satisfiedShare },
  texts,
}: Props): ReactNode {
  const { t } = useText();
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" bold>
          {prompt}
        </Text>
        <Text size="caption" muted>
          {answered ? t('results.answers', { count: answered }) : t('results.noAnswers')}
        </Text>
      </Column>
      {mean !== null && satisfiedShare !== null && (
        <>
          <Stats
            large
            figures={[
              { tone: 'primary', label: t('results.mean'), value: mean.toFixed(2) },
              { tone: 'primary', label: t('results.satisfied'), value: formatShare(satisfiedShare) },
            ]}
          />
          {[...RATINGS].reverse().map((rating) => (
            <Bar
              key={rating}
              label={`${rating} · ${t(`surveys.rating.${rating}`)}`}
              count={counts[rating - 1]}
              of={answered}
              tone={ratingTones[rating - 1]}
            />
          ))}
        </>
      )}
      {answered > 0 &&
        options?.map((option, index) => <Bar key={index} label={option} count={counts[index]} of={answered} />)}
      <Texts texts={texts} answered={answered} />
    </Card>
  );
}
