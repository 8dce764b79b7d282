import { randomUUID } from 'node:crypto';
import type { Issue, Message, NewMessage } from '@/domain/issues';
import type { Stage } from '@/domain/stages';
import type { Db } from '../db/database';
import { table } from '../db/tables';
import { attachPhotos } from '../photos/sql';
import { insertPost, postColumns } from '../updates/sql';
import type { ProjectWrite } from '../writes/write';

export const issues = table<Issue>({
  name: 'issues',
  columns: `id, project_id as "projectId", stage_id as "stageId", created_by as "createdBy", title, description, category,
    status, photo_ids as "photoIds", inspection_id as "inspectionId", checklist_item_id as "checklistItemId", place,
    reservation, timeline, iso(created_at) as "createdAt", iso(resolved_at) as "resolvedAt"`,
});

export const messages = table<Message>({
  name: 'messages',
  columns: `${postColumns}, issue_id as "issueId"`,
  direction: 'asc',
});

export const issuesOfStage = (db: Db, stage: Stage): Promise<Issue[]> =>
  issues.where(db, 'project_id = $1 and stage_id = $2', stage.projectId, stage.id);

export async function insertIssue(write: ProjectWrite, issue: Issue): Promise<void> {
  await write.db.run(
    `insert into issues (id, project_id, revision, stage_id, created_by, title, description, category, status, photo_ids,
       inspection_id, checklist_item_id, place, reservation, timeline, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
    ...[issue.id, issue.projectId, write.project.revision, issue.stageId, issue.createdBy, issue.title],
    ...[issue.description, issue.category, issue.status, issue.photoIds, issue.inspectionId, issue.checklistItemId],
    ...[issue.place, issue.reservation, JSON.stringify(issue.timeline), issue.createdAt],
  );
  await attachPhotos(write, issue.photoIds, 'issue', issue);
}

export async function storeIssueStatus({ db, project }: ProjectWrite, issue: Issue): Promise<void> {
  await db.run(
    'update issues set revision = $2, status = $3, timeline = $4, resolved_at = $5 where id = $1',
    ...[issue.id, project.revision, issue.status, JSON.stringify(issue.timeline), issue.resolvedAt],
  );
}

export async function insertMessage(
  write: ProjectWrite,
  issue: Issue,
  { id = randomUUID(), ...input }: NewMessage,
): Promise<Message> {
  await attachPhotos(write, input.photoIds, 'issue', issue);
  return insertPost(write, messages, { id, ...input }, ['issue_id', issue.id]);
}
