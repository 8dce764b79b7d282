import type { Changes, Kind } from '@/domain/sync';
import type { Viewer } from '../access/viewer';
import { users } from '../accounts/sql';
import type { Db } from '../db/database';
import { found } from '../http/refusal';
import { offeredTo, responses, surveys } from '../surveys/sql';
import { leadsTo, nowhere, readCursor, writeCursor } from './cursor';
import { inboxChanges, projectChanges, projectsByNumber } from './sql';

const WHOLE_PROJECTS_PER_ANSWER = 3;

/** Joins two JSON objects that are not empty, without parsing them. */
const joined = (first: string, second: string): string => `${first.slice(0, -1)},${second.slice(1)}`;

/** The sync answer, as JSON text, that takes a device from its cursor towards the viewer's. Call it in a snapshot. */
export async function changesSince(db: Db, viewer: Viewer & { cursor: string }, cursor: string): Promise<string> {
  const current = readCursor(viewer.cursor);
  const claimed = readCursor(cursor);
  const seen = leadsTo(claimed, current) ? claimed : nowhere;

  const held = (await projectsByNumber(db, [...current.projects.keys()])).map((project) => ({
    ...project,
    since: seen.projects.get(project.number) ?? 0,
  }));
  const unseen = held.filter(({ since }) => since === 0);
  const postponed = unseen.slice(0, -WHOLE_PROJECTS_PER_ANSWER);
  const reached = held.filter((project) => !postponed.includes(project));
  const { records, removed } = await projectChanges(
    db,
    reached.filter(({ since, revision }) => since < revision),
  );

  const personal: Changes['records'] = {
    notification: seen.inbox < current.inbox ? await inboxChanges(db, viewer.id, seen.inbox) : [],
  };
  const wholeKinds: Kind[] = seen === nowhere ? ['notification'] : [];
  if (viewer.role === 'customer' && (seen.surveys < current.surveys || seen.profile < current.profile)) {
    personal.survey = await surveys.where(db, offeredTo('$1'), viewer.id);
    personal.response = await responses.where(db, 'user_id = $1', viewer.id);
    wholeKinds.push('survey', 'response');
  }

  const changes: Omit<Changes, 'records'> = {
    cursor: writeCursor({ ...current, projects: new Map(reached.map(({ number, revision }) => [number, revision])) }),
    more: postponed.length > 0,
    user: found(await users.byId(db, viewer.id)),
    projectIds: held.map(({ id }) => id),
    wholeProjects: reached.filter(({ since }) => since === 0).map(({ id }) => id),
    wholeKinds,
    removed: removed ?? [],
  };
  const allRecords = joined(records, JSON.stringify(personal));
  return `{"active":true,"changes":${joined(JSON.stringify(changes), `{"records":${allRecords}}`)}}`;
}
