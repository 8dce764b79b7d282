import { z } from 'zod';
import { problem } from '@/domain/problem';
import { followUpInput, resultsFilter } from '@/domain/surveyResults';
import type { SurveyContent } from '@/domain/surveyRules';
import { surveyTemplates } from '@/locales/templates/surveys';
import { safeFileName } from '@/utils/fileNames';
import { adminRoute, type Call } from '../access/viewer';
import { Conditions } from '../db/conditions';
import { bodyOf, idOf, queryOf } from '../http/input';
import { listPage } from '../http/lists';
import { found, Refusal } from '../http/refusal';
import type { Route } from '../http/route';
import { templateOf } from '../surveys/routes';
import { surveys } from '../surveys/sql';
import { writeOnce } from '../writes/write';
import { responsesCsv } from './csv';
import { resultsOf } from './figures';
import { exportRows, followUps, recordFollowUp, type Scope } from './sql';

const followUpQuery = z.object({ done: z.stringbool().default(false) });

/** The results and the export under one path, for a survey or for a template's surveys pooled. */
function reportRoutes(path: string, subjectOf: (call: Call) => Promise<[SurveyContent, Scope]>): Route[] {
  return [
    adminRoute('get', `${path}/results`, async (call) => {
      const [survey, scope] = await subjectOf(call);
      return resultsOf(call.service.db, { ...scope, ...queryOf(call, resultsFilter) }, survey.questions);
    }),

    adminRoute('get', `${path}/responses.csv`, async (call) => {
      const [survey, scope] = await subjectOf(call);
      const rows = await exportRows(call.service.db, { ...scope, ...queryOf(call, resultsFilter) });
      call.res.attachment(safeFileName(survey.title, 'text/csv')).set('Cache-Control', 'no-store');
      call.res.send(responsesCsv(survey, rows, call.viewer.locale));
    }),
  ];
}

export const resultRoutes: Route[] = [
  ...reportRoutes('/surveys/:id', async (call) => [
    found(await surveys.byId(call.service.db, idOf(call))),
    { surveyId: idOf(call) },
  ]),

  ...reportRoutes('/survey-templates/:template', async (call) => [
    surveyTemplates[templateOf(call)],
    { template: templateOf(call) },
  ]),

  adminRoute('get', '/follow-ups', (call) =>
    listPage(call, followUps, new Conditions().and('(follow_up is not null) = ?', queryOf(call, followUpQuery).done)),
  ),

  adminRoute('post', '/follow-ups/:id', (call) =>
    writeOnce(call, async ({ db, now }) => {
      const recorded = await recordFollowUp(db, idOf(call), {
        ...bodyOf(call, followUpInput),
        byName: call.viewer.displayName,
        at: now,
      });
      const followUp = found(await followUps.byId(db, idOf(call)));
      if (!recorded) throw new Refusal(problem('already_followed_up', { name: followUp.done?.byName ?? '' }));
      return followUp;
    }),
  ),
];
