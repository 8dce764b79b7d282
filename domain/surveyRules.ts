import type { Locale } from './accounts';
import { text } from './fields';
import { limits } from './limits';
import { problem, type Problem } from './problem';
import type { Answer, NewSurvey, Question, Survey } from './surveys';

export const RATINGS = [1, 2, 3, 4, 5] as const;
const HIGHEST_LOW_RATING = 2;
const freeText = text(0, limits.text);

export type SurveyContent = Pick<Survey, 'title' | 'questions' | 'translation'>;

/** Ids go by position, so that the same question has the same id in every survey sent from a template. */
export function numberedQuestions(questions: NewSurvey['questions']): Question[] {
  return questions.map(({ kind, prompt, options }, index) => ({
    id: `q${index + 1}`,
    kind,
    prompt,
    options: kind === 'choice' ? (options ?? []) : null,
  }));
}

/** The survey's wording in this language, where it has it. */
export function wordingIn(survey: SurveyContent, locale: Locale): Omit<NonNullable<Survey['translation']>, 'locale'> {
  return survey.translation?.locale === locale ? survey.translation : survey;
}

export function surveyPhase(
  { status, opensAt, closesAt }: Pick<Survey, 'status' | 'opensAt' | 'closesAt'>,
  now: Date,
): Survey['status'] | 'scheduled' {
  if (status !== 'open') return status;
  if (closesAt && new Date(closesAt) <= now) return 'closed';
  return opensAt && new Date(opensAt) > now ? 'scheduled' : 'open';
}

type AnswerFault = 'answer_missing' | 'answer_repeated' | 'bad_rating' | 'bad_option' | 'bad_answer_text';

export function faultIn(question: Question, given: Answer[]): AnswerFault | null {
  if (given.length > 1) return 'answer_repeated';
  if (!given.length) return question.kind === 'text' ? null : 'answer_missing';
  const [{ value }] = given;
  if (question.kind === 'rating') return RATINGS.some((rating) => rating === value) ? null : 'bad_rating';
  if (question.kind === 'choice') return question.options?.some((option) => option === value) ? null : 'bad_option';
  return freeText.safeParse(value).success ? null : 'bad_answer_text';
}

export function whyNotRespond(
  survey: Survey,
  answers: Answer[],
  locale: Locale,
  now: Date,
): Problem<AnswerFault | 'unknown_question' | 'survey_closed' | 'survey_not_open'> | null {
  const phase = surveyPhase(survey, now);
  if (phase !== 'open') return problem(phase === 'closed' ? 'survey_closed' : 'survey_not_open');
  const stray = answers.find(({ questionId }) => !survey.questions.some(({ id }) => id === questionId));
  if (stray) return problem('unknown_question', { questionId: stray.questionId });
  for (const [index, question] of survey.questions.entries()) {
    const given = answers.filter(({ questionId }) => questionId === question.id);
    const fault = faultIn(question, given);
    const { prompt } = wordingIn(survey, locale).questions[index];
    if (fault) return problem(fault, { questionId: question.id, number: index + 1, prompt, max: limits.text });
  }
  return null;
}

/** Valid answers as they are stored: text trimmed, and blank text left out. */
export function tidyAnswers(answers: Answer[]): Answer[] {
  return answers
    .map(({ questionId, value }) => ({ questionId, value: typeof value === 'string' ? freeText.parse(value) : value }))
    .filter(({ value }) => value !== '');
}

export const isLowRating = ({ value }: Answer): boolean => typeof value === 'number' && value <= HIGHEST_LOW_RATING;
