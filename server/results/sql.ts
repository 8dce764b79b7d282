import type { FollowUp, ResultsFilter, SurveyResults } from '@/domain/surveyResults';
import type { Answer, SurveyTemplate } from '@/domain/surveys';
import { membershipsSql } from '../access/projects';
import { Conditions } from '../db/conditions';
import type { Db } from '../db/database';
import { table } from '../db/tables';
import { hasOpened, inviteesSql, responses } from '../surveys/sql';

const TEXTS_SHOWN = 100;
const UNANSWERED_SHOWN = 200;

/** One survey, or all that were sent from one template. */
export type Scope = ResultsFilter & { surveyId?: string; template?: SurveyTemplate };

/** A survey's own house or, for one sent to every customer, the customer's. */
const houseSql = (projectId: string, userId: string): string => `(
  select string_agg(name, ', ' order by name) from projects
  where projects.id = any (case when ${projectId} is null then array(${membershipsSql(userId)}) else array[${projectId}] end))`;

/** Conditions on `surveys` joined to the people that `userId` names. */
function within({ surveyId, template, projectId, from, to }: Scope, userId: string): Conditions {
  const openedOn = `(surveys.opens_at at time zone 'Asia/Bangkok')::date`;
  return new Conditions()
    .and('surveys.id = ?', surveyId)
    .and('surveys.template = ?', template)
    .and(`${openedOn} >= ?`, from)
    .and(`${openedOn} <= ?`, to)
    .and(`(surveys.project_id = ? or surveys.project_id is null and ? in (${membershipsSql(userId)}))`, projectId);
}

const answered = 'responses join surveys on surveys.id = survey_id';

export type Participation = Pick<SurveyResults, 'surveys' | 'responded' | 'unanswered'> & { unansweredCount: number };

export function participation(db: Db, scope: Scope): Promise<Participation> {
  const { sql, values } = within(scope, 'person.id');
  return db.one(
    `with people as (
       select surveys.id as survey_id, surveys.project_id, person.id as user_id, person.answered
       from surveys, lateral (
         select id, bool_or(answered) as answered from (
           select id, false as answered from (${inviteesSql}) invitee
           union all select user_id, true from responses where survey_id = surveys.id
         ) everyone group by id
       ) person
       where ${hasOpened} and ${sql}
     )
     select count(distinct survey_id)::int as surveys, count(*) filter (where answered)::int as responded,
       count(*) filter (where not answered)::int as "unansweredCount",
       (select coalesce(json_agg(json_build_object('name', name, 'projectName', ${houseSql('late.project_id', 'late.user_id')})), '[]')
        from (
          select display_name as name, project_id, user_id from people join users on users.id = user_id
          where not answered order by display_name limit ${UNANSWERED_SHOWN}
        ) late) as unanswered
     from people`,
    ...values,
  );
}

/** How often each value was given. Free text is counted as one value, null. */
export function tallies(
  db: Db,
  scope: Scope,
  textIds: string[],
): Promise<{ questionId: string; value: string | null; count: number }[]> {
  const { sql, values } = within(scope, 'responses.user_id');
  return db.all(
    `select "questionId", case when "questionId" <> all ($${values.length + 1}) then value end as value, count(*)::int
     from ${answered}, jsonb_to_recordset(answers) answer ("questionId" text, value text) where ${sql} group by 1, 2`,
    ...values,
    textIds,
  );
}

export function newestTexts(db: Db, scope: Scope, questionId: string): Promise<SurveyResults['texts']> {
  const { sql, values } = within(scope, 'responses.user_id').and('"questionId" = ?', questionId);
  return db.all(
    `select "questionId", value as text, (select display_name from users where users.id = user_id) as name,
       iso(submitted_at) as "submittedAt"
     from ${answered}, jsonb_to_recordset(answers) answer ("questionId" text, value text)
     where ${sql} order by submitted_at desc limit ${TEXTS_SHOWN}`,
    ...values,
  );
}

export interface ExportRow {
  submittedAt: string;
  customer: string;
  project: string | null;
  survey: string;
  answers: Answer[];
  followUp: string | null;
}

export function exportRows(db: Db, scope: Scope): Promise<ExportRow[]> {
  const { sql, values } = within(scope, 'responses.user_id');
  return db.all(
    `select to_char(submitted_at at time zone 'Asia/Bangkok', 'YYYY-MM-DD HH24:MI') as "submittedAt",
       display_name as customer, ${houseSql('surveys.project_id', 'users.id')} as project, title as survey, answers,
       follow_up ->> 'note' as "followUp"
     from ${answered} join users on users.id = user_id where ${sql} order by submitted_at, responses.id`,
    ...values,
  );
}

const ofUser = (column: string): string => `(select ${column} from users where users.id = responses.user_id)`;
const ofSurvey = (column: string): string => `(select ${column} from surveys where surveys.id = survey_id)`;

export const followUps = table<FollowUp>({
  ...responses,
  shown: 'has_low_rating',
  columns: `${responses.columns}, follow_up as done,
    ${ofSurvey(`json_build_object('title', title, 'questions', questions, 'translation', translation)`)} as survey,
    ${ofSurvey(houseSql('surveys.project_id', 'responses.user_id'))} as "projectName",
    ${ofUser('display_name')} as "customerName", ${ofUser('phone')} as phone, ${ofUser('email')} as email`,
});

/** False if somebody has recorded one already. */
export async function recordFollowUp(db: Db, responseId: string, done: FollowUp['done']): Promise<boolean> {
  return (
    (await db.run(
      'update responses set follow_up = $2 where id = $1 and has_low_rating and follow_up is null',
      responseId,
      done,
    )) > 0
  );
}
