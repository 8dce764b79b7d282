import { z } from 'zod';
import type { Actor } from '@/domain/accounts';
import { text } from '@/domain/fields';
import type { Project } from '@/domain/projects';
import type { Call } from '../access/viewer';
import type { Db } from '../db/database';
import { parse } from '../http/input';
import { deliver, type Notice } from '../notifications/deliver';
import type { Service } from '../service';
import { announce, topics } from '../sync/live';
import { bumpProfile, bumpProject, claimKey, storeAnswer, storedAnswer } from './sql';

/** One transaction. Its notices are stored, and its listeners woken, only if it commits. */
export interface Write {
  db: Db;
  service: Service;
  now: string;
  notices: Notice[];
  /** What changed, for the devices that wait on it. */
  changed: Set<string>;
}

/** A write that holds its project's lock. Rows that it changes are stamped with `project.revision`. */
export interface ProjectWrite extends Write {
  by: Actor;
  project: Pick<Project, 'id' | 'name' | 'plotLabel' | 'status'> & { revision: number };
}

const keyHeader = z.object({ 'idempotency-key': text(0, 200).optional() });

export function transact<T>(service: Service, work: (write: Write) => Promise<T>): Promise<T> {
  return service.db.transaction(async (db) => {
    const write: Write = { db, service, now: service.now().toISOString(), notices: [], changed: new Set() };
    const result = await work(write);
    const readers = await deliver(db, service, write.notices);
    await announce(db, [...write.changed, ...readers.map(topics.user)]);
    return result;
  });
}

/** A request's write. A repeat of its Idempotency-Key changes nothing and gets the first answer. Authorise first. */
export function writeOnce<T>({ service, req, viewer }: Call, work: (write: Write) => Promise<T>): Promise<T> {
  const key = parse(keyHeader, req.headers, viewer.locale)['idempotency-key'];
  if (!key) return transact(service, work);
  const claim = { userId: viewer.id, route: `${req.method} ${req.path}`, key };
  return transact(service, async (write) => {
    if (!(await claimKey(write.db, claim))) return storedAnswer<T>(write.db, claim);
    const answer = await work(write);
    await storeAnswer(write.db, claim, answer);
    return answer;
  });
}

/** Writes to one project take turns, which makes its rules atomic and leaves no gap in its revisions. */
export async function lockProject(write: Write, projectId: string, by: Actor): Promise<ProjectWrite> {
  const { number, ...project } = await bumpProject(write.db, projectId);
  write.changed.add(topics.project(number));
  return { ...write, now: write.service.now().toISOString(), by, project };
}

export function writeProject<T>(call: Call, projectId: string, work: (write: ProjectWrite) => Promise<T>): Promise<T> {
  return writeOnce(call, async (write) => work(await lockProject(write, projectId, call.viewer)));
}

/** Makes a user's devices fetch their account, surveys and answers again. */
export async function touchUser(write: Write, userId: string): Promise<void> {
  await bumpProfile(write.db, userId);
  write.changed.add(topics.user(userId));
}
