import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/projects/RecordScreen';
import { SurveyPane } from '@/components/results/SurveyPane';
import { CustomerSurvey } from '@/components/surveys/CustomerSurvey';
import { goBack } from '@/hooks/navigation';
import { useMay } from '@/hooks/useUser';

export default function Survey(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (useMay('administer')) {
    return (
      <SurveyPane
        id={id}
        show={(pane) => (pane ? router.push({ pathname: '/manage', params: { ...pane } }) : goBack())}
      />
    );
  }
  return (
    <RecordScreen kind="survey" title="surveys.heading">
      {(survey) => <CustomerSurvey survey={survey} />}
    </RecordScreen>
  );
}
