import { randomUUID } from 'node:crypto';
import type { Document, DocumentMime, NewDocument } from '@/domain/documents';
import { table } from '../db/tables';
import type { StoredFile } from '../media/store';
import { recordRemoval } from '../projects/sql';
import type { ProjectWrite } from '../writes/write';

export const documents = table<Document>({
  name: 'documents',
  columns: `id, project_id as "projectId", stage_id as "stageId", type, name, '/documents/' || id || '/file' as "fileUrl",
    case when has_thumbnail then '/documents/' || id || '/thumb' end as "thumbUrl", mime, size_bytes as "sizeBytes",
    sha256, replaces_id as "replacesId", inspection_id as "inspectionId", uploaded_by as "uploadedBy",
    iso(created_at) as "createdAt"`,
  shown: 'withdrawn_at is null',
});

export function insertDocument(
  { db, project, by, now }: ProjectWrite,
  { id = randomUUID(), ...input }: NewDocument & { name: string; inspectionId?: string },
  file: StoredFile & { mime: DocumentMime; hasThumbnail: boolean },
): Promise<Document> {
  return db.one(
    `insert into documents (id, project_id, revision, uploaded_by, created_at, type, name, stage_id, replaces_id,
       inspection_id, file_key, mime, size_bytes, sha256, has_thumbnail)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15) returning ${documents.columns}`,
    ...[id, project.id, project.revision, by.id, now],
    ...[input.type, input.name, input.stageId, input.replacesId, input.inspectionId],
    ...[file.key, file.mime, file.sizeBytes, file.sha256, file.hasThumbnail],
  );
}

export function updateDocument(
  { db, project }: ProjectWrite,
  { id, type, name, stageId }: Document,
): Promise<Document> {
  return db.one(
    `update documents set revision = $2, type = $3, name = $4, stage_id = $5 where id = $1 returning ${documents.columns}`,
    ...[id, project.revision, type, name, stageId],
  );
}

/** The row and the file stay, as a record. A later revision then replaces what this one replaced. */
export async function withdrawDocument(write: ProjectWrite, { id, replacesId }: Document): Promise<void> {
  const { db, project, by, now } = write;
  await db.run('update documents set withdrawn_by = $2, withdrawn_at = $3 where id = $1', id, by.id, now);
  await db.run(
    `update documents set replaces_id = $2, revision = $3 where replaces_id = $1 and ${documents.shown}`,
    id,
    replacesId,
    project.revision,
  );
  await recordRemoval(write, 'document', id);
}
