import { z } from 'zod';
import { locale } from './accounts';
import { id, instant, text } from './fields';
import { limits } from './limits';
import { flag, problem } from './problem';

export const questionKind = z.enum(['rating', 'choice', 'text']);
export type QuestionKind = z.infer<typeof questionKind>;

export const surveyTemplate = z.enum(['after_stage', 'handover']);
export type SurveyTemplate = z.infer<typeof surveyTemplate>;

const wording = z.object({ prompt: z.string(), options: z.array(z.string()).nullable() });
const question = wording.extend({ id: z.string(), kind: questionKind });
export type Question = z.infer<typeof question>;

export const survey = z.object({
  id,
  projectId: id.nullable(),
  projectName: z.string().nullable(),
  title: z.string(),
  questions: z.array(question),
  /** The same survey in a second language: questions and options in the same order. */
  translation: z.object({ locale, title: z.string(), questions: z.array(wording) }).nullable(),
  /** Set while the questions are a template's, so that the results can be pooled. */
  template: surveyTemplate.nullable(),
  status: z.enum(['draft', 'open', 'closed']),
  opensAt: z.string().nullable(),
  closesAt: z.string().nullable(),
  remindedAt: z.string().nullable(),
});
export type Survey = z.infer<typeof survey>;

const title = text(1, limits.place);
const typedWording = z.object({
  prompt: text(1, limits.question),
  options: z.array(text(1, limits.place)).max(limits.options).nullish(),
});

const newQuestion = typedWording.extend({ kind: questionKind }).superRefine(({ kind, options }, context) => {
  if (kind !== 'choice') return;
  if (!options || options.length < 2) flag(context, problem('too_few', { min: 2 }), ['options']);
  else if (new Set(options).size < options.length) flag(context, problem('options_repeat'), ['options']);
});

export const newSurvey = z
  .object({
    id: id.optional(),
    title,
    projectId: id.nullish(),
    opensAt: instant.nullish(),
    closesAt: instant.nullish(),
    questions: z.array(newQuestion).min(1).max(limits.questions),
    translation: z.object({ locale, title, questions: z.array(typedWording).max(limits.questions) }).nullish(),
  })
  .superRefine(({ opensAt, closesAt, questions, translation }, context) => {
    if (opensAt && closesAt && closesAt <= opensAt) flag(context, problem('end_not_after_start'), ['closesAt']);
    if (!translation) return;
    if (translation.questions.length !== questions.length) {
      return flag(context, problem('translation_differs'), ['translation', 'questions']);
    }
    questions.forEach(({ kind, options }, index) => {
      if (kind === 'choice' && translation.questions[index].options?.length !== options?.length) {
        flag(context, problem('translation_differs'), ['translation', 'questions', index, 'options']);
      }
    });
  });
export type NewSurvey = z.infer<typeof newSurvey>;

const answer = z.object({ questionId: z.string().max(limits.name), value: z.union([z.string(), z.number()]) });
export type Answer = z.infer<typeof answer>;

export const response = z.object({ id, surveyId: id, userId: id, answers: z.array(answer), submittedAt: z.string() });
export type SurveyResponse = z.infer<typeof response>;

export const newResponse = z.object({ id: id.optional(), answers: z.array(answer).max(limits.page) });
export type NewResponse = z.infer<typeof newResponse>;

/** When a template is sent by itself: on acceptance of these stage numbers, and at handover. */
export const automationInput = z.object({
  afterStages: z.array(z.int().min(1).max(limits.stages)).max(limits.stages),
  onHandover: z.boolean(),
});
export const automation = automationInput.extend({ template: surveyTemplate });
export type Automation = z.infer<typeof automation>;
