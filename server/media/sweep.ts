import { DAY_MS } from '@/domain/calendar';
import type { Service } from '../service';

const GRACE_DAYS = 30;

/** Removes files that no row names, such as an upload cut off by a crash, once they are too old to be under way. */
export async function sweepMedia({ db, media, now }: Service, folder: string): Promise<void> {
  const old = await media.filesOlderThan(folder, new Date(now().getTime() - GRACE_DAYS * DAY_MS));
  const orphans = await db.all<{ key: string }>(
    `select distinct key from unnest($1::uuid[]) key
     where not exists (select from photos where file_key = key) and not exists (select from documents where file_key = key)`,
    old.map(({ key }) => key),
  );
  for (const { key } of orphans) await media.discard(key);
  // A photo as it arrived shares its key with the row, but is never served and may hold a location.
  for (const { key, isUpload } of old) if (isUpload) await media.discard(key, ['upload']);
}
