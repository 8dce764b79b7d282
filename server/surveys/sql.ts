import type { SurveyContent } from '@/domain/surveyRules';
import type { Automation, Survey, SurveyResponse } from '@/domain/surveys';
import { membershipsSql } from '../access/projects';
import type { Db } from '../db/database';
import { table } from '../db/tables';

export const surveys = table<Survey>({
  name: 'surveys',
  columns: `id, project_id as "projectId", (select name from projects where projects.id = project_id) as "projectName",
    title, questions, translation, template,
    case when status = 'open' and closes_at <= now() then 'closed' else status end as status,
    iso(opens_at) as "opensAt", iso(closes_at) as "closesAt", iso(reminded_at) as "remindedAt"`,
});

export const responses = table<SurveyResponse>({
  name: 'responses',
  columns: `id, survey_id as "surveyId", user_id as "userId", answers, iso(submitted_at) as "submittedAt"`,
  sortBy: 'submitted_at',
});

/** Surveys that customers have been able to see. One that was closed before its time never opened. */
export const hasOpened = `(surveys.announced or (surveys.status = 'open' and surveys.opens_at <= now()))`;

/** Surveys that are meant for this customer, whether or not they have opened. */
export const meantFor = (userId: string): string =>
  `status <> 'draft' and (project_id is null or project_id = any (array(${membershipsSql(userId)})))`;

export const offeredTo = (userId: string): string => `${meantFor(userId)} and ${hasOpened}`;

/** The customers that a row of `surveys` invites. */
export const inviteesSql = `select id from users where surveys.project_id is null and role = 'customer' and active
  union all select id from users join project_members on user_id = id
  where project_members.project_id = surveys.project_id and users.role = 'customer' and active`;

export async function unansweredInvitees(db: Db, surveyId: string): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `select invitee.id from surveys, lateral (${inviteesSql}) invitee
     where surveys.id = $1 and not exists (select from responses where survey_id = $1 and user_id = invitee.id)`,
    surveyId,
  );
  return rows.map(({ id }) => id);
}

/** An admin's change takes the row for itself; answers share it, so that none slips in after a close. */
export function lockSurvey(db: Db, id: string, mode: 'no key update' | 'share'): Promise<Survey | undefined> {
  return db.first(`select ${surveys.columns} from surveys where id = $1 for ${mode}`, id);
}

export type Draft = SurveyContent &
  Pick<Survey, 'id' | 'template'> &
  Partial<Pick<Survey, 'projectId' | 'opensAt' | 'closesAt'>>;

const draftColumns = 'project_id, title, questions, translation, template, opens_at, closes_at';
const draftValues = (draft: Draft): unknown[] => [
  ...[draft.id, draft.projectId, draft.title, JSON.stringify(draft.questions)],
  ...[draft.translation, draft.template, draft.opensAt, draft.closesAt],
];

/** Undefined if `triggerId` has already sent this template. */
export function insertSurvey(db: Db, draft: Draft, createdAt: string, triggerId?: string): Promise<Survey | undefined> {
  return db.first(
    `insert into surveys (id, ${draftColumns}, created_at, trigger_id) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     on conflict (template, trigger_id) do nothing returning ${surveys.columns}`,
    ...draftValues(draft),
    createdAt,
    triggerId,
  );
}

export function updateSurvey(db: Db, draft: Draft): Promise<Survey> {
  return db.one(
    `update surveys set status = 'draft', (${draftColumns}) = ($2, $3, $4, $5, $6, $7, $8)
     where id = $1 returning ${surveys.columns}`,
    ...draftValues(draft),
  );
}

export function storeSurveyState(db: Db, { id, status, opensAt, closesAt, remindedAt }: Survey): Promise<Survey> {
  return db.one(
    `update surveys set status = $2, opens_at = $3, closes_at = $4, reminded_at = $5
     where id = $1 returning ${surveys.columns}`,
    ...[id, status, opensAt, closesAt, remindedAt],
  );
}

/** True for the one caller that gets to announce a survey whose time has come, by this process's clock or the queue's. */
export async function claimAnnouncement(db: Db, id: string, now: string): Promise<boolean> {
  const sql = 'update surveys set announced = true where id = $1 and not announced and opens_at <= greatest(now(), $2)';
  return (await db.run(sql, id, now)) > 0;
}

export async function deleteSurvey(db: Db, id: string): Promise<void> {
  await db.run('delete from surveys where id = $1', id);
}

export async function bumpSurveys(db: Db): Promise<void> {
  await db.run('update server_state set survey_revision = survey_revision + 1');
}

export function insertResponse(db: Db, row: SurveyResponse, hasLowRating: boolean): Promise<SurveyResponse> {
  return db.one(
    `insert into responses (id, survey_id, user_id, answers, submitted_at, has_low_rating)
     values ($1, $2, $3, $4, $5, $6) returning ${responses.columns}`,
    ...[row.id, row.surveyId, row.userId, JSON.stringify(row.answers), row.submittedAt, hasLowRating],
  );
}

const automationColumns = 'template, after_stages as "afterStages", on_handover as "onHandover"';

export const automations = (db: Db): Promise<Automation[]> =>
  db.all(`select ${automationColumns} from survey_automations order by template`);

export function storeAutomation(
  db: Db,
  template: string,
  { afterStages, onHandover }: Omit<Automation, 'template'>,
): Promise<Automation> {
  return db.one(
    `update survey_automations set after_stages = $2, on_handover = $3 where template = $1 returning ${automationColumns}`,
    template,
    afterStages,
    onHandover,
  );
}
