import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { serverView } from '../device/support/simulation';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

/** A phone's cache holds just what the REST routes give its user of their one house. */
export async function expectInStep(phone, person, house) {
  const view = { ...(await serverView(house, person)), appointment: await person.list(`${house.path}/appointments`) };
  for (const [kind, records] of Object.entries(view))
    expect(byId(await phone.records(kind)), kind).toEqual(byId(records));
}

/** What the API gives a caller at each path. A file stands as its hash. */
export async function read(caller, paths) {
  const answers = {};
  for (const path of paths) {
    const body = await caller.get(path);
    answers[path] = Buffer.isBuffer(body) ? sha256(body) : body;
  }
  return answers;
}

/** The paths at which an admin finds every record and file of a small company. */
export async function everyPath(admin) {
  const paths = ['/users', '/stage-templates', '/follow-ups'];
  async function list(path) {
    const items = await admin.list(path);
    paths.push(path, ...items.flatMap(({ url, fileUrl, thumbUrl }) => [url, fileUrl, thumbUrl].filter(Boolean)));
    return items;
  }
  for (const { id } of await list('/surveys')) await list(`/surveys/${id}/responses`);
  for (const project of await list('/projects')) {
    const ofProject = (kind) => list(`/projects/${project.id}/${kind}`);
    for (const kind of ['members', 'updates', 'photos', 'documents', 'appointments']) await ofProject(kind);
    for (const { id } of await ofProject('stages')) await list(`/stages/${id}/inspections`);
    for (const { id } of await ofProject('issues')) await list(`/issues/${id}/messages`);
  }
  return paths;
}

export async function rowCounts(db) {
  const counts = {};
  for (const { name } of await db.all(`select tablename as name from pg_tables where schemaname = 'public' order by 1`))
    counts[name] = (await db.one(`select count(*)::int from ${name}`)).count;
  return counts;
}
