import type { Photo } from '@/domain/photos';
import type { Db } from '../db/database';
import { table } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { ProjectWrite } from '../writes/write';

export const photos = table<Photo>({
  name: 'photos',
  columns: `id, project_id as "projectId", stage_id as "stageId", category, '/photos/' || id as url,
    '/photos/' || id || '/thumb' as "thumbUrl", width, height, iso(taken_at) as "takenAt", uploaded_by as "uploadedBy",
    source_type as "sourceType", source_id as "sourceId"`,
  shown: 'source_type is not null',
  sortBy: 'taken_at',
});

type Uploaded = Pick<Photo, 'id' | 'projectId' | 'category' | 'width' | 'height' | 'takenAt' | 'uploadedBy'>;

/** Sending a photo again before it is attached, as an edited draft does, keeps the first file and takes the new category. */
export function insertPhoto(
  db: Db,
  photo: Uploaded,
  fileKey: string,
): Promise<(Photo & { fileKey: string }) | undefined> {
  return db.first(
    `insert into photos (id, project_id, category, width, height, taken_at, uploaded_by, file_key)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (id) do update set category = $3
       where photos.project_id = $2 and photos.uploaded_by = $7 and photos.source_type is null
     returning ${photos.columns}, file_key as "fileKey"`,
    ...[photo.id, photo.projectId, photo.category, photo.width, photo.height, photo.takenAt, photo.uploadedBy, fileKey],
  );
}

/** Gives the writer's own uploads to a record, which makes them show. A photo's stage is its source's. */
export async function attachPhotos(
  { db, project, by }: ProjectWrite,
  ids: string[],
  sourceType: Photo['sourceType'],
  source: { id: string; stageId: string | null },
): Promise<void> {
  if (!ids.length) return;
  const attached = await db.run(
    `update photos set revision = $3, source_type = $5, source_id = $6, stage_id = $7
     where id = any ($1) and project_id = $2
       and ((source_type = $5 and source_id = $6) or (source_id is null and uploaded_by = $4))`,
    ...[ids, project.id, project.revision, by.id, sourceType, source.id, source.stageId],
  );
  if (attached < ids.length) throw new Refusal('unknown_photo', { field: 'photoIds' });
}
