import { useState, type ReactNode } from 'react';
import type { SurveyResults } from '@/domain/surveyResults';
import { wordingIn, type SurveyContent } from '@/domain/surveyRules';
import { useExport, useResults, type ResultsScope } from '@/hooks/admin/useResults';
import { useText } from '@/hooks/useText';
import { formatShare } from '@/utils/amounts';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Loaded } from '../common/Gates';
import { ListRow } from '../common/ListRow';
import { EmptyState } from '../common/States';
import { Stats } from '../common/Stats';
import { Text } from '../common/Text';
import { QuestionFigures } from './QuestionFigures';

const FIRST_NAMES = 5;

function Unanswered({ results: { unanswered, invited, responded } }: { results: SurveyResults }): ReactNode {
  const { t } = useText();
  const [all, setAll] = useState(false);
  const shown = all ? unanswered : unanswered.slice(0, FIRST_NAMES);
  const rest = invited - responded - shown.length;
  if (!unanswered.length) return null;
  return (
    <Section title={`${t('results.unanswered')} (${invited - responded})`}>
      <Card>
        {shown.map(({ name, projectName }, index) => (
          <ListRow key={index} leading={<Avatar name={name} role="customer" />} title={name} detail={projectName} />
        ))}
        {shown.length < unanswered.length && (
          <Button small kind="plain" label={t('common.seeAll')} onPress={() => setAll(true)} />
        )}
        {all && rest > 0 && (
          <Text size="small" muted>
            {t('results.andMore', { rest })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function Results({ scope, survey }: { scope: ResultsScope; survey: SurveyContent }): ReactNode {
  const { t, locale } = useText();
  const { title, questions } = wordingIn(survey, locale);
  const reading = useResults(scope);
  const { share, busy } = useExport(scope, title);

  const figures = ({ invited, responded, texts, ...results }: SurveyResults): ReactNode => (
    <Section
      title={t('results.heading')}
      aside={<Button small kind="soft" icon="share-outline" label={t('results.export')} busy={busy} onPress={share} />}
    >
      <Stats
        large
        figures={[
          { tone: 'primary', label: t('results.responded'), value: `${responded} / ${invited}` },
          { tone: 'primary', label: t('results.rate'), value: formatShare(responded / invited) },
          ...(scope.filter
            ? [{ tone: 'waiting' as const, label: t('results.surveys'), value: String(results.surveys) }]
            : []),
        ]}
      />
      {results.questions.map((result, index) => (
        <QuestionFigures
          key={result.questionId}
          prompt={`${index + 1}. ${questions[index].prompt}`}
          options={questions[index].options}
          result={result}
          texts={texts.filter(({ questionId }) => questionId === result.questionId)}
        />
      ))}
    </Section>
  );

  return (
    <Loaded from={reading}>
      {(results) => (
        <>
          {results.responded ? (
            figures(results)
          ) : (
            <EmptyState icon="stats-chart-outline" title={t('results.noAnswers')} hint={t('results.noAnswersHint')} />
          )}
          <Unanswered results={results} />
        </>
      )}
    </Loaded>
  );
}
