import type { Changes, Kind, RecordOf } from '@/domain/sync';
import type { Reader, Transaction } from './database';

/** A record as screens see it. */
export type Local<K extends Kind> = RecordOf[K] & {
  /** The outbox item that has yet to make this so. */
  pending?: string;
};

export interface Filter {
  projectId?: string;
  /** A reply's issue, a response's survey, a notice's target, or anything else's stage. */
  parentId?: string;
  /** A photo's category, a stage's or an issue's status, or `unread` for a notice. */
  category?: string;
  ids?: string[];
  limit?: number;
}

interface Placing {
  /** Lists run from the lowest. */
  sort: number;
  projectId?: string | null;
  parentId?: string | null;
  category?: string | null;
}

const newestFirst = (instant: string): number => -Date.parse(instant);

const ofStage = (record: { projectId: string; stageId: string | null; createdAt: string }): Placing => ({
  sort: newestFirst(record.createdAt),
  projectId: record.projectId,
  parentId: record.stageId,
});

const placings: { [K in Kind]: (record: RecordOf[K]) => Placing } = {
  project: ({ id, createdAt }) => ({ sort: newestFirst(createdAt), projectId: id }),
  stage: ({ projectId, order, status }) => ({ sort: order, projectId, category: status }),
  inspection: ofStage,
  update: ofStage,
  document: ofStage,
  issue: (issue) => ({ ...ofStage(issue), category: issue.status }),
  photo: (photo) => ({ ...ofStage({ ...photo, createdAt: photo.takenAt }), category: photo.category }),
  appointment: ({ projectId, startAt }) => ({ sort: Date.parse(startAt), projectId }),
  message: ({ projectId, issueId, createdAt }) => ({ sort: Date.parse(createdAt), projectId, parentId: issueId }),
  survey: ({ opensAt }) => ({ sort: opensAt ? newestFirst(opensAt) : 0 }),
  response: ({ surveyId, submittedAt }) => ({ sort: Date.parse(submittedAt), parentId: surveyId }),
  notification: ({ projectId, targetId, read, createdAt }) => ({
    sort: newestFirst(createdAt),
    projectId,
    parentId: targetId,
    category: read ? null : 'unread',
  }),
};

const IN_LIST = 'in (select value from json_each(?))';

function matching(kind: Kind, { projectId, parentId, category, ids }: Filter): [string, ...string[]] {
  const terms = Object.entries({
    'kind = ?': kind,
    'project_id = ?': projectId,
    'parent_id = ?': parentId,
    'category = ?': category,
    [`id ${IN_LIST}`]: ids && JSON.stringify(ids),
  }).filter((term): term is [string, string] => term[1] !== undefined);
  return [['hidden = 0', ...terms.map(([sql]) => sql)].join(' and '), ...terms.map(([, value]) => value)];
}

export async function listRecords<K extends Kind>(db: Reader, kind: K, filter: Filter = {}): Promise<Local<K>[]> {
  const [where, ...values] = matching(kind, filter);
  const rows = await db.all<{ body: string }>(
    `select body from records where ${where} order by sort, id limit ?`,
    ...values,
    filter.limit ?? -1,
  );
  return rows.map(({ body }) => JSON.parse(body));
}

/** Quick even for thousands of records, since it reads only an index and crosses from SQLite once. */
export async function listIds(db: Reader, kind: Kind, filter: Filter): Promise<string[]> {
  const [where, ...values] = matching(kind, filter);
  const [{ ids }] = await db.all<{ ids: string | null }>(
    `select group_concat(id order by sort, id) as ids from records where ${where}`,
    ...values,
  );
  return ids?.split(',') ?? [];
}

export async function getRecord<K extends Kind>(db: Reader, kind: K, id: string): Promise<Local<K> | null> {
  return (await listRecords(db, kind, { ids: [id] })).at(0) ?? null;
}

export async function countByCategory(
  db: Reader,
  kind: Kind,
  filter: Filter,
): Promise<Record<string, number | undefined>> {
  const [where, ...values] = matching(kind, filter);
  const rows = await db.all<{ category: string; count: number }>(
    `select category, count(*) as count from records where ${where} and category is not null group by category`,
    ...values,
  );
  return Object.fromEntries(rows.map(({ category, count }) => [category, count]));
}

/** Stores any number of records with one call into SQLite. */
async function put<K extends Kind>(tx: Transaction, kind: K, records: Local<K>[], preview: boolean): Promise<void> {
  if (!records.length) return;
  const rows = records.map((record) => {
    const { sort, projectId, parentId, category } = placings[kind](record);
    return [record.id, projectId, parentId, category, sort, record];
  });
  await tx.run(
    `insert or replace into records (kind, preview, id, project_id, parent_id, category, sort, body)
     select ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 from json_each(?)`,
    kind,
    Number(preview),
    JSON.stringify(rows),
  );
}

export async function putPreviews<K extends Kind>(tx: Transaction, kind: K, records: Local<K>[]): Promise<void> {
  if (!records.length) return;
  await put(tx, kind, records, true);
  await tx.run(
    `update records set hidden = 1 where kind = ? and preview = 0 and id ${IN_LIST}`,
    kind,
    JSON.stringify(records.map(({ id }) => id)),
  );
}

export async function clearPreviews(tx: Transaction): Promise<void> {
  await tx.run('delete from records where preview = 1');
  await tx.run('update records set hidden = 0 where hidden = 1');
}

export async function applyChanges(tx: Transaction, changes: Changes): Promise<void> {
  await tx.run(
    `delete from records where project_id is not null and project_id not ${IN_LIST}`,
    JSON.stringify(changes.projectIds),
  );
  for (const id of changes.wholeProjects)
    await tx.run(`delete from records where project_id = ? and kind <> 'notification'`, id);
  for (const kind of changes.wholeKinds) await tx.run('delete from records where kind = ?', kind);
  for (const { kind, id } of changes.removed) await tx.run('delete from records where kind = ? and id = ?', kind, id);
  for (const kind of Object.keys(placings) as Kind[]) await put(tx, kind, changes.records[kind] ?? [], false);
}
