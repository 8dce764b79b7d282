import { z } from 'zod';
import type { Locale } from '@/domain/accounts';
import { numberedQuestions, surveyPhase, type SurveyContent } from '@/domain/surveyRules';
import { newSurvey, survey as surveySchema, type NewSurvey, type QuestionKind, type Survey } from '@/domain/surveys';
import { useDraftForm, type DraftForm } from '../forms/useDraftForm';
import { useAttempt } from '../useFailure';
import { useNow } from '../useNow';
import { useServerList, useServerRecord, useServerWrite, type ListReading, type Reading } from '../useServer';

const CLOCK_SLACK_MS = 180_000;

/** The device's time can trail the server's, and a survey that has just been published must not read as scheduled. */
export function usePhaseOf(): (survey: Survey) => ReturnType<typeof surveyPhase> {
  const now = useNow();
  return (survey) => {
    const phase = surveyPhase(survey, now);
    return phase === 'scheduled' ? surveyPhase(survey, new Date(now.getTime() + CLOCK_SLACK_MS)) : phase;
  };
}

export const useAllSurveys = (): ListReading<Survey> => useServerList('/surveys', surveySchema);

export const useServerSurvey = (id: string): Reading<Survey> => useServerRecord(`/surveys/${id}`, surveySchema);

export function useSurveyActions(
  id: string,
  onDeleted: () => void,
): Record<'open' | 'close' | 'remind' | 'remove', () => void> {
  const [write, attempt] = [useServerWrite(), useAttempt()];
  const act = (action: string) => () =>
    attempt(write({ method: 'POST', path: `/surveys/${id}/${action}`, answer: surveySchema }));
  return {
    open: act('open'),
    close: act('close'),
    remind: act('remind'),
    remove: () => attempt(write({ method: 'DELETE', path: `/surveys/${id}`, answer: z.undefined() }).then(onDeleted)),
  };
}

interface WordingValues {
  prompt: string;
  options: string[];
}

export interface SurveyValues extends Pick<Survey, 'title' | 'projectId' | 'projectName' | 'opensAt' | 'closesAt'> {
  questions: (WordingValues & { kind: QuestionKind })[];
  bilingual: boolean;
  /** Kept in step with `questions`, and sent only if `bilingual`. */
  translation: { locale: Locale; title: string; questions: WordingValues[] };
}

export const blankWording: WordingValues = { prompt: '', options: ['', ''] };

export type SurveyStart = SurveyContent & Partial<Survey>;

function valuesOf({ title, questions, translation, ...survey }: SurveyStart): SurveyValues {
  return {
    title,
    projectId: survey.projectId ?? null,
    projectName: survey.projectName ?? null,
    opensAt: survey.opensAt ?? null,
    closesAt: survey.closesAt ?? null,
    questions: questions.map(({ kind, prompt, options }) => ({
      kind,
      prompt,
      options: options ?? blankWording.options,
    })),
    bilingual: translation !== null,
    translation: {
      locale: translation?.locale ?? 'en',
      title: translation?.title ?? '',
      questions: questions.map(({ options }, index) => ({
        prompt: translation?.questions[index].prompt ?? '',
        options: translation?.questions[index].options ?? (options ?? blankWording.options).map(() => ''),
      })),
    },
  };
}

/** What the fields amount to: options only on a choice, and a translation only if one is wanted. */
export function contentOf({ title, questions, bilingual, translation }: SurveyValues): SurveyContent {
  const wordings = questions.map(({ kind }, index) => {
    const { prompt, options } = translation.questions.at(index) ?? blankWording;
    return { prompt, options: kind === 'choice' ? options : null };
  });
  return {
    title,
    questions: numberedQuestions(questions),
    translation: bilingual ? { ...translation, questions: wordings } : null,
  };
}

/** Saves a draft: the one that `start.id` names, or a new one. */
export function useSurveyForm(
  draftKey: string,
  start: SurveyStart,
  onSaved: (survey: Survey) => void,
): DraftForm<SurveyValues> {
  const write = useServerWrite();
  const route = start.id
    ? ({ method: 'PUT', path: `/surveys/${start.id}` } as const)
    : ({ method: 'POST', path: '/surveys' } as const);
  return useDraftForm<SurveyValues, NewSurvey>({
    draftKey: `builder:${draftKey}`,
    schema: newSurvey,
    initial: valuesOf(start),
    toInput: (values) => ({ ...values, ...contentOf(values) }),
    save: (body) => write({ ...route, body, answer: surveySchema }).then(onSaved),
  });
}
