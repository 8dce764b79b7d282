import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { filesIn } from '../support/company';
import { startProduction } from '../support/production';
import { seeded } from '../support/samples';
import { connectionsGone, holdCommits, holdWritesTo } from './databaseFaults';
import { acceptance, documentUpload, expectTraces, photoUpload, surveyAfterEveryStage } from './repeatableWrites';
import { atOnce, eventually, jobsDone, outcome } from './replies';

let company;
beforeAll(async () => {
  company = await startProduction();
  return company.stop;
});
beforeAll(() => surveyAfterEveryStage(company));

const outcomeOf = (sending) => sending.then(outcome, () => 'no answer');
const sendAll = (writes) => Promise.all(writes.map((write) => outcomeOf(write.send())));
const uploadsTo = async (house) => [await photoUpload(company, house), documentUpload(company, house)];

async function kill(hold) {
  await company.server.kill();
  await hold?.release();
  await connectionsGone(company);
}

/** Skips the minutes after which the server frees a dead process's jobs, and the wait for the timer that does it. */
async function restart() {
  await company.db.run(`update graphile_worker._private_jobs set locked_at = locked_at - interval '4 minutes'`);
  await company.db.run(`select graphile_worker.add_job('reviveJobs')`);
  await company.start();
}

async function expectOnceAfterRetries(writes) {
  const replies = await Promise.all(writes.map((write) => write.send()));
  await jobsDone(company);
  for (const [index, write] of writes.entries()) {
    expect(outcome(replies[index])).toBe('ok');
    expect((await write.send()).body).toEqual(replies[index].body);
    await expectTraces(write, 1);
    await write.expectReadable(replies[index].body);
  }
}

async function sendHalf({ caller, path, body, headers }) {
  const form = new Response(body);
  const bytes = new Uint8Array(await form.arrayBuffer());
  return fetch(caller.url + path, {
    method: 'POST',
    headers: { ...headers, ...Object.fromEntries(form.headers), Authorization: `Bearer ${caller.session.accessToken}` },
    body: new ReadableStream({ start: (stream) => stream.enqueue(bytes.subarray(0, bytes.length / 2)) }),
    duplex: 'half',
  });
}

test('killed with half a photo and half a document on disk, it has no row for either', async () => {
  const writes = await uploadsTo(await company.house());
  const before = await filesIn(company.settings.MEDIA_DIR);
  const sending = Promise.all(writes.map((write) => outcomeOf(sendHalf(write))));
  await eventually(async () => {
    const begun = (await filesIn(company.settings.MEDIA_DIR)).filter((path) => !before.includes(path));
    expect(begun).toHaveLength(2);
    for (const path of begun) expect((await stat(path)).size).toBeGreaterThan(0);
  });

  await kill();
  await restart();
  expect(await sending).toEqual(['no answer', 'no answer']);
  for (const write of writes) await expectTraces(write, 0);
  await expectOnceAfterRetries(writes);
});

test.each([
  ['early in their transactions', 0, () => holdWritesTo(company, 'photos, documents, stages')],
  ['with all but the notices written', 0, () => holdWritesTo(company, 'photos, notifications')],
  ['as they commit', 1, () => holdCommits(company)],
])('killed with uploads and an acceptance %s, it keeps %i of each, and one after retries', async (_, kept, holdUp) => {
  // Writes to one house take turns, so it takes two houses to catch them all under way.
  const [house, other] = await atOnce(2, () => company.house());
  const writes = [await acceptance(company, house), ...(await uploadsTo(other))];
  await jobsDone(company);
  const hold = await holdUp();
  const sending = sendAll(writes);
  await hold.reached(writes.length);

  await kill(hold);
  await restart();
  expect(await sending).toEqual(writes.map(() => 'no answer'));
  for (const write of writes) await expectTraces(write, kept);

  await expectOnceAfterRetries(writes);
  expect(await house.percent()).toBe(25);
  expect(company.mail.to(house.staff)).toHaveLength(1);
  // One says that the stage is ready, and one invites to the survey.
  expect(company.mail.to(house.customer)).toHaveLength(2);
});

test('killed between drawing a certificate and filing it, it files one after the restart', async () => {
  const house = await company.house();
  const write = await acceptance(company, house);
  const hold = await holdWritesTo(company, 'documents');
  expect(outcome(await write.send())).toBe('ok');
  await hold.reached();

  await kill(hold);
  const filed = await company.db.all('select id from documents where project_id = $1', house.id);
  await restart();
  expect(filed).toEqual([]);
  await expectOnceAfterRetries([write]);
});

test('killed at seeded moments in a burst of writes, it keeps each whole or not at all', async () => {
  const random = seeded('killed');
  const houses = await atOnce(3, () => company.house());
  for (const order of [1, 2, 3]) {
    const writes = [];
    for (const house of houses) writes.push(await acceptance(company, house, order), ...(await uploadsTo(house)));

    // The moment is counted in answers, so that it falls inside the burst on a machine of any speed.
    const sending = writes.map((write) => outcomeOf(write.send()));
    let answersLeft = 1 + random.below(writes.length / 2);
    await new Promise((resolve) => sending.forEach((answer) => answer.then(() => --answersLeft || resolve())));
    await sleep(random.below(5));
    await kill();
    await restart();

    for (const [index, write] of writes.entries()) {
      const [kept] = Object.values(await write.traces());
      expect(await sending[index]).toBeOneOf(kept ? ['ok', 'no answer'] : ['no answer']);
      await expectTraces(write, kept);
    }
    await expectOnceAfterRetries(writes);
  }
  for (const house of houses) expect(await house.percent()).toBe(75);
});
