import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@/domain/calendar';
import { limits } from '@/domain/limits';
import type { Stage } from '@/domain/stages';
import { numberedQuestions, surveyPhase, wordingIn } from '@/domain/surveyRules';
import { surveyTemplate, type NewSurvey, type Survey } from '@/domain/surveys';
import type { TextKey } from '@/locales';
import { surveyTemplates } from '@/locales/templates/surveys';
import { Refusal } from '../http/refusal';
import { queue } from '../jobs/queue';
import { topics } from '../sync/live';
import type { ProjectWrite, Write } from '../writes/write';
import {
  automations,
  bumpSurveys,
  claimAnnouncement,
  insertSurvey,
  lockSurvey,
  storeSurveyState,
  unansweredInvitees,
  type Draft,
} from './sql';

/** A survey counts as a template's, for pooled results, while it asks exactly the template's questions. */
export function draftFrom(input: NewSurvey, id: string): Draft {
  const questions = numberedQuestions(input.questions);
  const translated = input.translation?.questions.map(({ prompt, options }, index) => ({
    prompt,
    options: questions[index].options && (options ?? null),
  }));
  const translation = input.translation && translated ? { ...input.translation, questions: translated } : null;
  const template = surveyTemplate.options.find((name) => isDeepStrictEqual(surveyTemplates[name].questions, questions));
  return { ...input, id, questions, translation, template: template ?? null };
}

async function invite(write: Write, survey: Survey, title: TextKey): Promise<void> {
  write.notices.push({
    kind: 'survey',
    targetId: survey.id,
    projectId: survey.projectId,
    userIds: await unansweredInvitees(write.db, survey.id),
    byMail: true,
    words: (t, locale) => ({ title: t(title), body: wordingIn(survey, locale).title }),
  });
}

/** Runs when a survey opens or closes: invites its customers, once, and tells their devices. */
export async function tickSurvey(write: Write, id: string): Promise<void> {
  const survey = await lockSurvey(write.db, id, 'no key update');
  if (survey?.status === 'open' && (await claimAnnouncement(write.db, id, write.now)))
    await invite(write, survey, 'notices.surveyOpened');
  await bumpSurveys(write.db);
  write.changed.add(topics.surveys);
}

/** Opens a draft now or, if its `opensAt` is still to come, then. */
export async function openSurvey(write: Write, draft: Survey): Promise<Survey> {
  if (draft.status === 'closed') throw new Refusal('survey_closed');
  if (draft.status === 'open') return draft;
  if (draft.closesAt && draft.closesAt <= write.now) throw new Refusal('not_in_future', { field: 'closesAt' });
  const later = draft.opensAt && draft.opensAt > write.now ? draft.opensAt : null;
  const survey = await storeSurveyState(write.db, { ...draft, status: 'open', opensAt: later ?? write.now });
  for (const at of [later, survey.closesAt])
    if (at) await queue(write.db, 'surveyClock', [{ surveyId: survey.id }], at);
  await tickSurvey(write, survey.id);
  return survey;
}

export async function closeSurvey(write: Write, survey: Survey): Promise<Survey> {
  if (survey.status === 'draft') throw new Refusal('survey_not_open');
  if (survey.status === 'closed') return survey;
  const closed = await storeSurveyState(write.db, { ...survey, status: 'closed', closesAt: write.now });
  await tickSurvey(write, survey.id);
  return closed;
}

export async function remindOfSurvey(write: Write, survey: Survey): Promise<Survey> {
  if (surveyPhase(survey, new Date(write.now)) !== 'open') throw new Refusal('survey_not_open');
  if (survey.remindedAt) throw new Refusal('already_reminded');
  await invite(write, survey, 'notices.surveyReminder');
  const reminded = await storeSurveyState(write.db, { ...survey, remindedAt: write.now });
  await tickSurvey(write, survey.id);
  return reminded;
}

/** Sends the templates that an admin has set to follow this event, once each. */
export async function sendAutomaticSurveys(write: ProjectWrite, after: Stage | 'handover'): Promise<void> {
  const closesAt = new Date(Date.parse(write.now) + limits.automaticSurveyDays * DAY_MS).toISOString();
  for (const { template, afterStages, onHandover } of await automations(write.db)) {
    if (!(after === 'handover' ? onHandover : afterStages.includes(after.order))) continue;
    const draft = { ...surveyTemplates[template], id: randomUUID(), template, projectId: write.project.id, closesAt };
    const survey = await insertSurvey(write.db, draft, write.now, after === 'handover' ? write.project.id : after.id);
    if (survey) await openSurvey(write, survey);
  }
}
