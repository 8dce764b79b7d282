import { beforeAll, beforeEach, expect, test } from 'vitest';
import { update, upload } from '../device/support/commands';
import { phoneOf } from '../device/support/phone';
import { startProduction } from '../support/production';
import { cutConnections, holdJobsUnderWay, holdWritesTo, refuseConnections } from './databaseFaults';
import { holdSync } from './heldSync';
import { acceptance, documentUpload, expectTraces, photoUpload, surveyAfterEveryStage } from './repeatableWrites';
import { attempt, eventually, jobsDone, outcome } from './replies';

/** Well short of the 15 s after which a held sync looks again unwoken. */
const WOKEN_MS = 10_000;

let company, house;
beforeAll(async () => {
  // Nothing starts the server again, so each test also shows that the one process has stayed up.
  company = await startProduction();
  return company.stop;
});
beforeEach(async () => {
  await surveyAfterEveryStage(company);
  house = await company.house();
  await jobsDone(company);
});

test('writes whose connections are cut get a 500, leave nothing, and go through when tried again', async () => {
  const other = await company.house();
  const writes = [await acceptance(company, house), await photoUpload(company, other), documentUpload(company, other)];
  await jobsDone(company);
  const hold = await holdWritesTo(company, 'photos, notifications');
  const sending = Promise.all(writes.map((write) => write.send()));
  await hold.reached(writes.length);
  await cutConnections(company);

  for (const reply of await sending) expect(outcome(reply)).toBe('500 server_error');
  await hold.release();
  for (const write of writes) {
    await expectTraces(write, 0);
    await eventually(async () => expect(outcome(await write.send())).toBe('ok'));
    await jobsDone(company);
    await expectTraces(write, 1);
    await write.expectReadable((await write.send()).body);
  }
});

test('while the database refuses connections requests get a 5xx, and afterwards the outbox sends by itself', async () => {
  const phone = await phoneOf(house.staff);
  const reopen = await refuseConnections(company);
  expect(await house.staff.send('GET', '/health')).toMatchObject({ status: 503, body: { ok: false } });
  expect(await attempt(house.staff, 'GET', '/sync')).toBe('500 server_error');
  expect(await attempt(house.staff, 'POST', '/auth/refresh', house.staff.session)).toBe('500 server_error');

  await phone.submit(update(house, 'Roof on', [await phone.pickPhoto()]));
  await phone.submit(await upload(house, phone));
  const tries = (list) => phone.link.requests.filter((request) => request === `POST ${house.path}/${list}`).length;
  await eventually(() => expect(Math.min(tries('photos'), tries('documents'))).toBeGreaterThan(1));
  expect(phone.outbox).toMatchObject([{ state: 'queued' }, { state: 'queued' }]);

  await reopen();
  await eventually(() => expect(phone.outbox).toEqual([]));
  for (const list of ['updates', 'photos', 'documents']) expect(await house.list(list)).toHaveLength(1);
  expect(await house.staff.get('/health')).toEqual({ ok: true });
});

test('a sync held through an outage is answered when it ends, and later ones are woken by writes', async () => {
  const heldThrough = await holdSync(company, house.customer);
  const reopen = await refuseConnections(company);
  await reopen();
  const answered = await heldThrough();
  expect(answered.status).toBe(200);
  expect(answered.ms).toBeLessThan(WOKEN_MS);

  const heldAfter = await holdSync(company, house.customer);
  const posted = await house.update();
  const woken = await heldAfter();
  expect(woken.body.changes.records.update).toEqual([posted]);
  expect(woken.ms).toBeLessThan(WOKEN_MS);
});

/** Long enough for the server to have tried the database again, and failed. */
async function outlastATry() {
  for (let count = 0; count < 10; count++) expect((await house.staff.send('GET', '/health')).status).toBe(503);
}

test('a job that fails in an outage is run again after it', async () => {
  const write = await acceptance(company, house);
  const hold = await holdWritesTo(company, 'documents');
  const { body } = await write.send();
  await hold.reached();
  const others = `select id from graphile_worker.jobs where run_at <= now() and task_identifier <> 'certificate'`;
  await eventually(async () => expect(await company.db.all(others)).toEqual([]));
  const reopen = await refuseConnections(company);
  await hold.release();
  await outlastATry();

  await reopen();
  await eventually(() => write.expectReadable(body));
});

/** Answers with the function that lets the mail server acknowledge the mail. */
async function mailUnderWay() {
  let finish;
  company.mail.beforeReply = () => finish || new Promise((resolve) => (finish = resolve));
  await house.appointment();
  await eventually(() => expect(finish).toBeDefined());
  return finish;
}

test('a mail that goes out in an outage is not sent again, and later mail follows', async () => {
  const finishMail = await mailUnderWay();
  const reopen = await refuseConnections(company);
  finishMail();
  await outlastATry();

  await reopen();
  await house.makeReady(1);
  await jobsDone(company);
  expect(company.mail.to(house.customer)).toHaveLength(2);
});

test('a cut just as a job is being marked done stops neither the process nor the queue', async () => {
  const finishMail = await mailUnderWay();
  const hold = await holdJobsUnderWay(company);
  finishMail();
  await hold.reached();
  await cutConnections(company);
  await hold.release();

  await eventually(() => house.staff.get('/health'));
  await house.makeReady(1);
  await eventually(() => expect(company.mail.to(house.customer)).toHaveLength(2));
  // The first mail's job stays locked for some minutes, which no other test should wait for.
  await company.db.run('delete from graphile_worker._private_jobs where locked_at is not null');
});
