import { beforeAll, expect, test } from 'vitest';
import { PASSWORD } from '@/dev/server/caller';
import { projectInput } from '../support/company';
import { startProduction } from '../support/production';
import { holdWritesTo } from './databaseFaults';
import { holdSync } from './heldSync';
import { acceptance, documentUpload, expectTraces, photoUpload, surveyAfterEveryStage } from './repeatableWrites';
import { atOnce, attempt, jobsDone, outcome } from './replies';

let company, a, b;
beforeAll(async () => {
  company = await startProduction();
  return company.stop;
});
beforeAll(async () => {
  [a, b] = [company.server, await company.addProcess()];
  await surveyAfterEveryStage(company);
});

const onBoth = (person, ...request) => Promise.all([a, b].map((server) => attempt(server.as(person), ...request)));

/** Sends `second` while `first` is stuck half done at its write to `table`, then lets both go on. */
async function race(table, first, second) {
  await jobsDone(company);
  const hold = await holdWritesTo(company, table);
  const replies = [first()];
  await hold.reached(1);
  replies.push(second());
  await hold.reached(2);
  await hold.release();
  return Promise.all(replies);
}

test.each([
  ['accepted', 'rejected', 'accepted', 1],
  ['rejected', 'accepted', 'rework', 0],
  ['accepted', 'accepted', 'accepted', 1],
])('%s on one process and %s on the other: the first decision stands', async (first, second, status, papers) => {
  const house = await company.house();
  const partner = await house.add(await company.person('customer'));
  const { id, version: stageVersion } = await house.makeReady(1);
  const decide = (caller, result) => () =>
    caller.send('POST', `/stages/${id}/inspections`, { result, stageVersion, comment: 'Seen on site today' });

  const replies = await race('notifications', decide(a.as(house.customer), first), decide(b.as(partner), second));
  await jobsDone(company);

  expect(replies.map((reply) => reply.status)).toEqual([201, 409]);
  expect(await house.stage(1)).toMatchObject({ status });
  expect(await partner.list(`/stages/${id}/inspections`)).toEqual([replies[0].body]);
  expect(await house.list('documents')).toHaveLength(papers);
  expect(await partner.list('/surveys')).toHaveLength(papers);
  expect(company.mail.to(house.staff)).toHaveLength(1);
});

test('of two stages started at once, one starts', async () => {
  const house = await company.house();
  const [one, two] = await house.list('stages');
  const start = (server, stage) => () => server.as(house.staff).send('POST', `/stages/${stage.id}/start`);

  const replies = await race('stages', start(b, one), start(a, two));

  expect(replies.map(({ status }) => status)).toEqual([200, 409]);
  expect((await house.list('stages')).filter(({ status }) => status !== 'pending')).toMatchObject([{ id: one.id }]);
});

test.each([
  ['an acceptance', acceptance, 'notifications'],
  ['a document', documentUpload, 'notifications'],
  ['a photo', photoUpload, 'photos'],
])('%s sent to both under one key is written once', async (_, prepare, table) => {
  const write = await prepare(company, await company.house());
  const sendTo = (server) => () => write.send(server.as(write.caller));

  const replies = await race(table, sendTo(b), sendTo(a));
  await jobsDone(company);

  expect(replies.map(outcome)).toEqual(['ok', 'ok']);
  expect(replies[1].body).toEqual(replies[0].body);
  await expectTraces(write, 1);
  await write.expectReadable(replies[0].body);
});

test('each automatic survey and each mail goes out once', async () => {
  await company.admin.ok('PUT', '/survey-templates/handover', { afterStages: [], onHandover: true });
  const house = await company.house(projectInput([100]));
  const { stageId } = await house.accept(1);
  const handOver = (server) => () => attempt(server.as(company.admin), 'PATCH', house.path, { status: 'handed_over' });
  expect(await race('notifications', handOver(a), handOver(b))).toEqual(['ok', 'ok']);
  // More at once than one process has workers for.
  const appointments = await atOnce(12, (index) => house.appointment(72 + index));
  await jobsDone(company);

  const surveys = await house.customer.list('/surveys');
  expect(surveys.map(({ template }) => template).sort()).toEqual(['after_stage', 'handover']);
  const ids = [stageId, ...[...surveys, ...appointments].map(({ id }) => id)];
  const mailedAbout = company.mail.to(house.customer).map(({ text }) => ids.find((id) => text.includes(id)));
  expect(mailedAbout.sort()).toEqual(ids.sort());
});

test('wrong passwords count against one limit', async () => {
  const { user } = await company.person('customer');
  const signIn = (password) => onBoth({}, 'POST', '/auth/login', { accountId: user.email, password });
  for (let round = 0; round < 5; round++)
    expect(await signIn('wrong1234')).toEqual(['401 wrong_credentials', '401 wrong_credentials']);
  expect(await signIn(PASSWORD)).toEqual(['429 too_many_tries', '429 too_many_tries']);
});

test('a write on one process wakes a sync held on the other within 2 s', async () => {
  const house = await company.house();
  const held = await holdSync(company, b.as(house.customer));
  const posted = await a.as(house.staff).post(`${house.path}/updates`, { text: 'Roof on' });

  const { body, ms } = await held();
  expect(body.changes.records.update).toEqual([posted]);
  expect(ms).toBeLessThan(2000);
});

test('a removed member is refused by both at once, and their held sync drops the house', async () => {
  const house = await company.house();
  const { fileUrl } = await house.document();
  const paths = [house.path, `${house.path}/updates`, fileUrl];
  for (const path of paths) expect(await onBoth(house.customer, 'GET', path)).toEqual(['ok', 'ok']);
  const held = await holdSync(company, b.as(house.customer));

  await a.as(company.admin).ok('DELETE', `${house.path}/members/${house.customer.user.id}`);
  for (const path of paths)
    expect(await onBoth(house.customer, 'GET', path)).toEqual(['404 not_found', '404 not_found']);
  const { body, ms } = await held();
  expect(body.changes.projectIds).toEqual([]);
  expect(ms).toBeLessThan(2000);
});

test('a disabled user is refused by both at once, and their held sync says so', async () => {
  const person = await company.person('staff');
  expect(await onBoth(person, 'GET', '/me')).toEqual(['ok', 'ok']);
  const held = await holdSync(company, b.as(person));

  await a.as(company.admin).ok('PATCH', `/users/${person.user.id}`, { active: false });
  expect(await onBoth(person, 'GET', '/me')).toEqual(['403 account_disabled', '403 account_disabled']);
  const { body, ms } = await held();
  expect(body).toEqual({ active: false });
  expect(ms).toBeLessThan(2000);
});
