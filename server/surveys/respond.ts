import { randomUUID } from 'node:crypto';
import { isLowRating, tidyAnswers, whyNotRespond, wordingIn } from '@/domain/surveyRules';
import type { NewResponse, SurveyResponse } from '@/domain/surveys';
import type { Viewer } from '../access/viewer';
import { users } from '../accounts/sql';
import { found, Refusal } from '../http/refusal';
import { touchUser, type Write } from '../writes/write';
import { insertResponse, lockSurvey } from './sql';

export async function respond(
  write: Write,
  customer: Viewer,
  surveyId: string,
  input: NewResponse,
): Promise<SurveyResponse> {
  const survey = found(await lockSurvey(write.db, surveyId, 'share'));
  const refused = whyNotRespond(survey, input.answers, customer.locale, new Date(write.now));
  if (refused) throw new Refusal(refused, { field: refused.params && `answers.${refused.params.questionId}` });

  const answers = tidyAnswers(input.answers);
  const unhappy = answers.some(isLowRating);
  const row = { id: input.id ?? randomUUID(), surveyId, userId: customer.id, answers, submittedAt: write.now };
  const response = await insertResponse(write.db, row, unhappy);
  await touchUser(write, customer.id);
  if (unhappy) {
    const admins = await users.where(write.db, `role = 'admin'`);
    write.notices.push({
      kind: 'survey',
      targetId: surveyId,
      projectId: null,
      userIds: admins.map(({ id }) => id),
      byMail: true,
      words: (t, locale) => ({
        title: t('notices.lowRating', { name: customer.displayName }),
        body: wordingIn(survey, locale).title,
      }),
    });
  }
  return response;
}
