import { randomUUID } from 'node:crypto';
import { may } from '@/domain/permissions';
import { surveyPhase } from '@/domain/surveyRules';
import {
  automationInput,
  newResponse,
  newSurvey,
  surveyTemplate,
  type Survey,
  type SurveyTemplate,
} from '@/domain/surveys';
import { adminRoute, requireRight, route, type Call } from '../access/viewer';
import { Conditions } from '../db/conditions';
import { bodyOf, idOf } from '../http/input';
import { listPage } from '../http/lists';
import { found, Refusal } from '../http/refusal';
import { created, type Route } from '../http/route';
import { writeOnce, type Write } from '../writes/write';
import { closeSurvey, draftFrom, openSurvey, remindOfSurvey } from './lifecycle';
import { respond } from './respond';
import {
  automations,
  deleteSurvey,
  insertSurvey,
  lockSurvey,
  meantFor,
  offeredTo,
  responses,
  storeAutomation,
  surveys,
  updateSurvey,
} from './sql';

export const templateOf = ({ req }: Call): SurveyTemplate => found(surveyTemplate.safeParse(req.params.template).data);

/** Undefined for an admin, who sees every survey and every answer. */
function customerIdOf(call: Call): string | undefined {
  if (may(call.viewer.role, 'administer')) return undefined;
  requireRight(call, 'answerSurvey');
  return call.viewer.id;
}

async function reachSurvey(call: Call, forCustomer: (userId: string) => string): Promise<Survey> {
  const { sql, values } = new Conditions().and('id = ?', idOf(call)).and(forCustomer('?'), customerIdOf(call));
  return found((await surveys.where(call.service.db, sql, ...values)).at(0));
}

function change<T>(work: (write: Write, survey: Survey, call: Call) => Promise<T>): (call: Call) => Promise<T> {
  return (call) =>
    writeOnce(call, async (write) => work(write, found(await lockSurvey(write.db, idOf(call), 'no key update')), call));
}

function unopened(write: Write, survey: Survey): string {
  const phase = surveyPhase(survey, new Date(write.now));
  if (phase !== 'draft' && phase !== 'scheduled') throw new Refusal('survey_frozen');
  return survey.id;
}

const edit = change((write, survey, call) =>
  updateSurvey(write.db, draftFrom(bodyOf(call, newSurvey), unopened(write, survey))),
);
const remove = change((write, survey) => deleteSurvey(write.db, unopened(write, survey)));

export const surveyRoutes: Route[] = [
  route('get', '/surveys', async (call) => {
    if (call.viewer.role === 'staff') return { items: [], nextCursor: null };
    return listPage(call, surveys, new Conditions().and(offeredTo('?'), customerIdOf(call)));
  }),

  adminRoute('post', '/surveys', (call) => {
    const { id = randomUUID(), ...input } = bodyOf(call, newSurvey);
    return created(
      call,
      writeOnce(call, (write) => insertSurvey(write.db, draftFrom(input, id), write.now)),
    );
  }),

  route('get', '/surveys/:id', (call) => reachSurvey(call, offeredTo)),
  adminRoute('put', '/surveys/:id', edit),
  adminRoute('delete', '/surveys/:id', remove),
  adminRoute('post', '/surveys/:id/open', change(openSurvey)),
  adminRoute('post', '/surveys/:id/close', change(closeSurvey)),
  adminRoute('post', '/surveys/:id/remind', change(remindOfSurvey)),

  route('get', '/surveys/:id/responses', async (call) => {
    const { id } = await reachSurvey(call, offeredTo);
    return listPage(call, responses, new Conditions().and('survey_id = ?', id).and('user_id = ?', customerIdOf(call)));
  }),

  route('post', '/surveys/:id/responses', async (call) => {
    requireRight(call, 'answerSurvey');
    const { id } = await reachSurvey(call, meantFor);
    return created(
      call,
      writeOnce(call, (write) => respond(write, call.viewer, id, bodyOf(call, newResponse))),
    );
  }),

  adminRoute('get', '/survey-templates', async (call) => ({
    items: await automations(call.service.db),
    nextCursor: null,
  })),

  adminRoute('put', '/survey-templates/:template', (call) =>
    storeAutomation(call.service.db, templateOf(call), bodyOf(call, automationInput)),
  ),
];
