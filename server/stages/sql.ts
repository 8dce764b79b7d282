import type { Stage } from '@/domain/stages';
import { table } from '../db/tables';
import { recordRemoval, storeProgress } from '../projects/sql';
import type { ProjectWrite } from '../writes/write';

export const stages = table<Stage>({
  name: 'stages',
  columns: `id, project_id as "projectId", position as "order", title, amount::text, weight_percent as "weightPercent",
    status, version, checklist, to_json(planned_start_date) as "plannedStartDate",
    to_json(planned_end_date) as "plannedEndDate", iso(accepted_at) as "acceptedAt", accepted_by as "acceptedBy", history`,
  sortBy: 'position',
  direction: 'asc',
});

export const stagesOf = ({ db, project }: ProjectWrite): Promise<Stage[]> =>
  stages.where(db, 'project_id = $1', project.id);

const values = ({ project }: ProjectWrite, stage: Stage): unknown[] => [
  ...[stage.id, project.id, project.revision, stage.order, stage.title, stage.amount, stage.weightPercent],
  ...[stage.status, stage.version, JSON.stringify(stage.checklist), JSON.stringify(stage.history)],
  ...[stage.plannedStartDate, stage.plannedEndDate, stage.acceptedAt, stage.acceptedBy],
];
const stored = `revision, position, title, amount, weight_percent, status, version, checklist, history,
  planned_start_date, planned_end_date, accepted_at, accepted_by`;
const placeholders = '$3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15';

/** Stores changed and added stages, and then the project's progress, which follows from them. */
export async function saveStages(write: ProjectWrite, changed: Stage[], added: Stage[] = []): Promise<void> {
  for (const stage of changed) {
    await write.db.run(
      `update stages set (${stored}) = (${placeholders}) where id = $1 and project_id = $2`,
      ...values(write, stage),
    );
  }
  for (const stage of added) {
    await write.db.run(
      `insert into stages (id, project_id, ${stored}) values ($1, $2, ${placeholders})`,
      ...values(write, stage),
    );
  }
  await storeProgress(write, await stagesOf(write));
}

/** What was linked to the stage stays in the project, unlinked. */
export async function deleteStage(write: ProjectWrite, id: string): Promise<void> {
  const { db, project } = write;
  for (const linked of ['updates', 'photos', 'documents', 'issues']) {
    await db.run(
      `update ${linked} set stage_id = null, revision = $3 where project_id = $1 and stage_id = $2`,
      project.id,
      id,
      project.revision,
    );
  }
  await db.run('delete from stages where id = $1', id);
  await recordRemoval(write, 'stage', id);
}
