import { z } from 'zod';
import { date, id, text } from './fields';
import { limits } from './limits';
import { RATINGS } from './surveyRules';
import { response, survey, type Question } from './surveys';

const LOWEST_SATISFIED = 4;

const questionResult = z.object({
  questionId: z.string(),
  /** How many answers the figures rest on. */
  answered: z.number(),
  /** For ratings 1 to 5, or for each option in order. */
  counts: z.array(z.number()),
  /** Null for anything but a rating that has answers. */
  mean: z.number().nullable(),
  satisfiedShare: z.number().nullable(),
});
export type QuestionResult = z.infer<typeof questionResult>;

export const surveyResults = z.object({
  surveys: z.number(),
  invited: z.number(),
  responded: z.number(),
  questions: z.array(questionResult),
  /** The newest of each question. The export has them all. */
  texts: z.array(z.object({ questionId: z.string(), text: z.string(), name: z.string(), submittedAt: z.string() })),
  /** The first by name of those who have yet to answer. */
  unanswered: z.array(z.object({ name: z.string(), projectName: z.string().nullable() })),
});
export type SurveyResults = z.infer<typeof surveyResults>;

/** `from` and `to` are the Bangkok dates between which the surveys opened. */
export const resultsFilter = z.object({ projectId: id.optional(), from: date.optional(), to: date.optional() });
export type ResultsFilter = z.infer<typeof resultsFilter>;

export function questionFigures(question: Question, countOf: (value: string | null) => number): QuestionResult {
  const counts = (question.kind === 'rating' ? RATINGS.map(String) : (question.options ?? [])).map(countOf);
  const total = (numbers: number[]): number => numbers.reduce((sum, count) => sum + count, 0);
  const answered = question.kind === 'text' ? countOf(null) : total(counts);
  const rated = question.kind === 'rating' && answered > 0;
  return {
    questionId: question.id,
    answered,
    counts,
    mean: rated ? total(counts.map((count, index) => count * RATINGS[index])) / answered : null,
    satisfiedShare: rated ? total(counts.slice(LOWEST_SATISFIED - 1)) / answered : null,
  };
}

/** A response with a rating of 1 or 2, and what was done about it. */
export const followUp = response.extend({
  survey: survey.pick({ title: true, questions: true, translation: true }),
  customerName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  projectName: z.string().nullable(),
  done: z.object({ note: z.string(), byName: z.string(), at: z.string() }).nullable(),
});
export type FollowUp = z.infer<typeof followUp>;

export const followUpInput = z.object({ note: text(1, limits.text) });
