import type { Inspection } from '@/domain/inspections';
import { table } from '../db/tables';
import type { ProjectWrite } from '../writes/write';

export const inspections = table<Inspection>({
  name: 'inspections',
  columns: `id, project_id as "projectId", stage_id as "stageId", round, customer_id as "customerId",
    customer_name as "customerName", result, comment, issue_ids as "issueIds", photo_ids as "photoIds",
    iso(created_at) as "createdAt"`,
  sortBy: 'round',
  direction: 'asc',
});

export async function insertInspection(
  { db, project }: ProjectWrite,
  row: Inspection,
  snapshot: object | null,
): Promise<void> {
  await db.run(
    `insert into inspections (id, project_id, revision, stage_id, round, customer_id, customer_name, result, comment,
       issue_ids, photo_ids, created_at, snapshot)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    ...[row.id, project.id, project.revision, row.stageId, row.round, row.customerId, row.customerName],
    ...[row.result, row.comment, row.issueIds, row.photoIds, row.createdAt, snapshot],
  );
}
