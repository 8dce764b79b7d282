import type { Inspection } from '@/domain/inspections';
import type { Issue } from '@/domain/issues';
import type { Stage } from '@/domain/stages';
import type { Db } from '../db/database';
import { inspections } from '../inspections/sql';
import { issuesOfStage } from '../issues/sql';
import { photos } from '../photos/sql';
import type { ProjectWrite } from '../writes/write';

const SITE_PHOTOS = 12;

/** What a customer accepted, as it stood at that moment. It is stored, so its fields must stay readable. */
export interface Snapshot {
  company: string;
  house: { name: string; plotLabel: string };
  stage: Stage;
  acceptance: Inspection;
  reservations: Issue[];
  earlierRounds: (Inspection & { defects: Issue[] })[];
  sitePhotoIds: string[];
}

export async function takeSnapshot(
  { db, project, service }: ProjectWrite,
  stage: Stage,
  acceptance: Inspection,
  reservations: Issue[],
): Promise<Snapshot> {
  const rounds = await inspections.where(db, 'stage_id = $1', stage.id);
  const issues = new Map((await issuesOfStage(db, stage)).map((issue) => [issue.id, issue]));
  const sitePhotos = await photos.where(
    db,
    `project_id = $1 and stage_id = $2 and source_type = 'update'`,
    project.id,
    stage.id,
  );
  return {
    company: service.settings.COMPANY_NAME,
    house: { name: project.name, plotLabel: project.plotLabel },
    stage,
    acceptance,
    reservations,
    earlierRounds: rounds.map((round) => ({ ...round, defects: round.issueIds.flatMap((id) => issues.get(id) ?? []) })),
    sitePhotoIds: [...acceptance.photoIds, ...sitePhotos.slice(0, SITE_PHOTOS).map(({ id }) => id)],
  };
}

/** The snapshot of an acceptance that has no certificate yet, with the files of its stage's photos by photo id. */
export function undrawnSnapshot(
  db: Db,
  inspectionId: string,
): Promise<{ snapshot: Snapshot; fileKeys: Record<string, string> } | undefined> {
  return db.first(
    `select snapshot, (
       select coalesce(json_object_agg(id, file_key), '{}') from photos
       where project_id = inspections.project_id and stage_id = inspections.stage_id
     ) as "fileKeys"
     from inspections where id = $1 and not exists (select from documents where inspection_id = $1)`,
    inspectionId,
  );
}
