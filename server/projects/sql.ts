import { currentStage, progressPercent } from '@/domain/progress';
import type { Member, NewProject, Project } from '@/domain/projects';
import type { Stage } from '@/domain/stages';
import type { Kind } from '@/domain/sync';
import { searchKey } from '@/utils/search';
import type { Db } from '../db/database';
import { table } from '../db/tables';
import type { ProjectWrite } from '../writes/write';

export const projects = table<Project>({
  name: 'projects',
  columns: `id, name, plot_label as "plotLabel", house_model as "houseModel", to_json(start_date) as "startDate",
    to_json(planned_end_date) as "plannedEndDate", contract_total::text as "contractTotal", status,
    progress_percent as "progressPercent", current_stage as "currentStage", iso(created_at) as "createdAt"`,
});

/** A project that passes the test, or has a member who does. */
export const orByMember = (test: string): string => `id in (select id from projects where ${test}
  union select project_id from project_members join users on users.id = user_id where ${test})`;

function details({
  name,
  plotLabel,
  houseModel,
  startDate,
  plannedEndDate,
  contractTotal,
}: Omit<NewProject, 'stages'>): unknown[] {
  return [
    name,
    plotLabel,
    houseModel,
    startDate,
    plannedEndDate,
    contractTotal,
    searchKey([name, plotLabel, houseModel].join('|')),
  ];
}

export async function insertProject(db: Db, id: string, input: NewProject, createdAt: string): Promise<void> {
  await db.run(
    `insert into projects
       (name, plot_label, house_model, start_date, planned_end_date, contract_total, search_key, id, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    ...details(input),
    id,
    createdAt,
  );
}

export function updateProject(db: Db, project: Project): Promise<Project> {
  return db.one(
    `update projects set name = $1, plot_label = $2, house_model = $3, start_date = $4, planned_end_date = $5,
       contract_total = $6, search_key = $7, status = $8
     where id = $9 returning ${projects.columns}`,
    ...details(project),
    project.status,
    project.id,
  );
}

/** Stores what a project's card shows of its stages. */
export async function storeProgress({ db, project }: ProjectWrite, stages: Stage[]): Promise<void> {
  const stage = currentStage(stages);
  const summary = stage && { id: stage.id, order: stage.order, title: stage.title, status: stage.status };
  await db.run(
    'update projects set progress_percent = $2, current_stage = $3 where id = $1',
    project.id,
    progressPercent(stages),
    summary,
  );
}

export async function recordRemoval({ db, project }: ProjectWrite, kind: Kind, id: string): Promise<void> {
  await db.run(
    'insert into removals (project_id, revision, kind, id) values ($1, $2, $3, $4)',
    project.id,
    project.revision,
    kind,
    id,
  );
}

export function membersOf(db: Db, projectId: string): Promise<Member[]> {
  return db.all(
    `select project_id as "projectId", user_id as "userId", users.role, display_name as "displayName", active
     from project_members join users on users.id = user_id where project_id = $1 order by users.role, display_name`,
    projectId,
  );
}

export async function insertMember({ db, project }: ProjectWrite, userId: string, role: Member['role']): Promise<void> {
  await db.run(
    'insert into project_members (project_id, user_id, role) values ($1, $2, $3) on conflict do nothing',
    project.id,
    userId,
    role,
  );
}

/** The project's notices go too, since they quote its records. */
export async function deleteMember({ db, project }: ProjectWrite, userId: string): Promise<void> {
  await db.run('delete from project_members where project_id = $1 and user_id = $2', project.id, userId);
  await db.run('delete from notifications where project_id = $1 and user_id = $2', project.id, userId);
}
