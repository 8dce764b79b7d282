import { randomUUID } from 'node:crypto';
import type { NewUpdate, Update } from '@/domain/updates';
import { table, type Table } from '../db/tables';
import { attachPhotos } from '../photos/sql';
import type { ProjectWrite } from '../writes/write';

export const postColumns = `id, project_id as "projectId", author_id as "authorId", author_name as "authorName",
  author_role as "authorRole", text, photo_ids as "photoIds", iso(created_at) as "createdAt"`;

export const updates = table<Update>({ name: 'updates', columns: `${postColumns}, stage_id as "stageId"` });

/** Stores an update or a reply. They differ only in what they link to. */
export function insertPost<Row>(
  { db, project, by, now }: ProjectWrite,
  { name, columns }: Table<Row>,
  post: { id: string; text: string; photoIds: string[] },
  [linkColumn, linkId]: ['stage_id' | 'issue_id', string | null | undefined],
): Promise<Row> {
  return db.one(
    `insert into ${name}
       (project_id, revision, author_id, author_name, author_role, created_at, id, text, photo_ids, ${linkColumn})
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) returning ${columns}`,
    ...[project.id, project.revision, by.id, by.displayName, by.role, now],
    ...[post.id, post.text, JSON.stringify(post.photoIds), linkId],
  );
}

export async function insertUpdate(
  write: ProjectWrite,
  { id = randomUUID(), stageId, ...input }: NewUpdate,
): Promise<Update> {
  const update = await insertPost(write, updates, { id, ...input }, ['stage_id', stageId]);
  await attachPhotos(write, update.photoIds, 'update', update);
  return update;
}
