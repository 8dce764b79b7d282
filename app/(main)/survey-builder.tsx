import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SurveyBuilder } from '@/components/builder/SurveyBuilder';
import { Loaded } from '@/components/common/Gates';
import { Screen } from '@/components/common/Screen';
import { numberedQuestions } from '@/domain/surveyRules';
import type { SurveyTemplate } from '@/domain/surveys';
import { useServerSurvey } from '@/hooks/admin/useSurveyAdmin';
import { useText } from '@/hooks/useText';
import { surveyTemplates } from '@/locales/templates/surveys';

const blank = { title: '', questions: numberedQuestions([{ kind: 'rating', prompt: '' }]), translation: null };
const asCopy = { id: undefined, opensAt: null, closesAt: null };

function FromSurvey({ id, copy }: { id: string; copy: boolean }): ReactNode {
  return (
    <Loaded from={useServerSurvey(id)}>
      {(survey) => <SurveyBuilder draftKey={copy ? `copy:${id}` : id} start={{ ...survey, ...(copy && asCopy) }} />}
    </Loaded>
  );
}

export default function Builder(): ReactNode {
  const { t } = useText();
  const { edit, copy, template } = useLocalSearchParams<{ edit?: string; copy?: string; template?: SurveyTemplate }>();
  const source = edit ?? copy;
  return (
    <Screen title={t('builder.heading')}>
      {source ? (
        <FromSurvey id={source} copy={!edit} />
      ) : (
        <SurveyBuilder draftKey={template ?? 'blank'} start={template ? surveyTemplates[template] : blank} />
      )}
    </Screen>
  );
}
