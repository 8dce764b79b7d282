import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signIn } from '@/dev/server/caller';
import { startDevServer } from '@/dev/server/devServer';
import { requestFor } from '@/services/outbox/commands';
import { phoneOf } from '../device/support/phone';
import { eventually, jobsDone } from '../server/replies';
import { newStorage } from '../support/company';
import { deliver } from '../support/link';
import { expectInStep, read, sha256 } from './records';
import { phoneContents, versions } from './versions';

const readJson = async (...path) => JSON.parse(await readFile(join(__dirname, ...path), 'utf8'));

/** Today's server on a version's database and media folder. */
async function openServer(version) {
  const { settings, remove } = await newStorage();
  onTestFinished(remove);
  await cp(join(__dirname, version, 'media'), settings.MEDIA_DIR, { recursive: true });
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query(await readFile(join(__dirname, version, 'database.sql'), 'utf8')).finally(() => client.end());

  const server = await startDevServer(settings);
  onTestFinished(server.stop);
  const { db } = server.service;
  // Whatever the date, the upgrade is taken to follow at once: the server's clock goes on from the last write, and
  // what PostgreSQL's own clock would expire is renewed.
  const { last } = await db.one('select max(created_at) as last from notifications');
  server.clock.offsetMs = last - Date.now();
  await db.run('update sessions set used_at = now()');
  await db.run('update idempotency_keys set created_at = now()');
  return { ...server, db };
}

/** Today's app, launched with no signal on the folder and keychain that a version left. */
async function openPhone(version, person) {
  const { role } = person.user;
  const { keychain, contents } = await readJson(version, `${role}.json`);
  const phone = await phoneOf(person);
  phone.run.kill();
  phone.link.cut();
  await rm(phone.appFolder, { recursive: true });
  await cp(join(__dirname, version, role), phone.appFolder, { recursive: true });
  phone.secrets.values.clear();
  for (const [key, value] of keychain) phone.secrets.values.set(key, value);

  await phone.launch();
  expect(await phoneContents(phone)).toMatchObject(contents);
  return phone;
}

/** For each kind of command, the kind of the record that shows it was carried out, and what that record holds. */
const effects = {
  postUpdate: ({ targetId: id, body }) => ['update', { id, ...body }],
  startStage: ({ targetId: id }) => ['stage', { id, status: expect.not.stringMatching('pending') }],
  tickItem: ({ targetId: id, itemId }) => [
    'stage',
    { id, checklist: expect.arrayContaining([expect.objectContaining({ id: itemId, done: true })]) },
  ],
  markReady: ({ targetId: id }) => ['stage', { id, status: 'ready_for_inspection' }],
  inspect: ({ body: { id, result, comment } }) => ['inspection', { id, result, comment }],
  raiseIssue: ({ targetId: id, body }) => ['issue', { id, ...body }],
  moveIssue: ({ targetId: id, body }) => ['issue', { id, status: body.status }],
  reply: ({ body }) => ['message', body],
  uploadDocument: ({ targetId: id, body, file }) => ['document', { id, ...body, sizeBytes: file.sizeBytes }],
  changeDocument: ({ targetId: id, body }) => ['document', { id, ...body }],
  withdrawDocument: ({ targetId: id }) => ['document', { id }, 'gone'],
  proposeAppointment: ({ targetId: id, body }) => ['appointment', { id, ...body }],
  moveAppointment: ({ targetId: id, body }) => ['appointment', { id, status: body.status }],
  respond: ({ body }) => ['response', body],
  markRead: ({ body }) => ['notification', { id: body.ids[0], read: true }],
};

async function expectCarriedOut(command, phone, person) {
  if (command.type === 'setPreferences') return expect(await person.get('/me')).toMatchObject(command.body);
  const [kind, record, gone] = effects[command.type](command);
  expect(await phone.records(kind, { ids: [record.id] }), command.type).toMatchObject(gone ? [] : [record]);
  for (const { id } of command.photos ?? []) expect((await person.get(`/photos/${id}`)).length).toBeGreaterThan(0);
}

function requestsFor({ command, uploaded }) {
  const { method, path } = requestFor(command);
  const photos = (command.photos ?? []).slice(uploaded).map(() => `POST /projects/${command.projectId}/photos`);
  return [...photos, `${method} ${path}`];
}

/** A list that grows with each write that the server takes. A try with the stored, expired token is not one. */
function writesTakenFrom({ link }) {
  const writes = [];
  link.fault = ({ method, path }) => {
    if (method === 'GET' || /^\/(auth|diagnostics)/.test(path)) return undefined;
    return async (res, forward) => {
      const reply = await forward();
      if (reply.statusCode < 300) writes.push(`${method} ${path}`);
      await deliver(res, () => reply);
    };
  };
  return writes;
}

describe.each(versions)('what %s stored', (version) => {
  test('the server gives back every record and file', async () => {
    const { url } = await openServer(version);
    for (const [email, answers] of Object.entries(await readJson(version, 'answers.json')))
      expect(await read(await signIn(url, email), Object.keys(answers))).toMatchObject(answers);
  });

  test('the server runs the jobs that were waiting', async () => {
    const { db, sent, url } = await openServer(version);
    const jobs = await db.all('select id, task_identifier as task from graphile_worker.jobs');
    const count = (...tasks) => jobs.filter(({ task }) => tasks.includes(task)).length;
    await db.run('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())');
    await eventually(async () => expect(await db.all('select last_error from graphile_worker.jobs')).toEqual([]));

    expect(sent.mail.filter(({ to, subject, text }) => to && subject && text)).toHaveLength(count('mail', 'resetCode'));
    expect(sent.pushes.filter(({ token, message }) => token && message.title)).toHaveLength(count('push'));
    const customer = await signIn(url, 'customer@example.com');
    const [{ id }] = await customer.list('/projects');
    const accepted = (await customer.list(`/projects/${id}/stages`)).filter(({ status }) => status === 'accepted');
    const certificates = (await customer.list(`/projects/${id}/documents`)).filter(({ inspectionId }) => inspectionId);
    expect(certificates).toHaveLength(accepted.length);
    for (const each of certificates) expect(sha256(await customer.get(each.fileUrl))).toBe(each.sha256);
  });

  test('each phone opens offline as it was left, then sends its outbox once', async () => {
    const server = await openServer(version);
    for (const email of ['staff@example.com', 'customer@example.com']) {
      const person = await signIn(server.url, email);
      const phone = await openPhone(version, person);
      const waiting = phone.outbox.filter(({ state }) => state === 'queued');
      const refused = phone.outbox.filter(({ state }) => state === 'refused');

      const writes = writesTakenFrom(phone);
      phone.link.restore();
      await phone.drain();
      await jobsDone(server);
      await phone.sync();

      expect(phone.outbox).toEqual(refused);
      expect(writes.sort()).toEqual(waiting.flatMap(requestsFor).sort());
      for (const { command } of waiting) await expectCarriedOut(command, phone, person);
      const [{ id }] = await person.list('/projects');
      await expectInStep(phone, person, { path: `/projects/${id}` });
    }
  });
});
