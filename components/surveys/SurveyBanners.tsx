import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { surveyPhase, wordingIn } from '@/domain/surveyRules';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { LeadCard } from '../projects/LeadCard';

/** A house's open surveys that this customer has, or has not, answered. An answered one is quieter. */
export function SurveyBanners({ projectId, answered }: { projectId: string; answered: boolean }): ReactNode {
  const { t, locale } = useText();
  const now = useNow();
  const responses = useRecords('response');
  return useRecords('survey')
    ?.filter((survey) => (survey.projectId ?? projectId) === projectId && surveyPhase(survey, now) !== 'closed')
    .filter(({ id }) => responses?.some(({ surveyId }) => surveyId === id) === answered)
    .map((survey) => (
      <LeadCard
        key={survey.id}
        icon={answered ? 'checkmark-circle-outline' : 'star'}
        tone={answered ? 'neutral' : 'primary'}
        title={t(answered ? 'surveys.bannerAnswered' : 'notices.surveyOpened')}
        detail={wordingIn(survey, locale).title}
        onPress={() => router.push(`/surveys/${survey.id}`)}
      />
    ));
}
