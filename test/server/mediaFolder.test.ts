import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { update, upload } from '../device/support/commands';
import { phoneOf } from '../device/support/phone';
import { filesIn, startCompany } from '../support/company';
import { jpeg } from '../support/samples';
import { acceptance, documentUpload, expectTraces, photoUpload, surveyAfterEveryStage } from './repeatableWrites';
import { attempt, eventually, jobsDone, outcome } from './replies';

let company, folder;
beforeAll(async () => {
  company = await startCompany({ LOG_LEVEL: 'silent' });
  folder = company.settings.MEDIA_DIR;
  await surveyAfterEveryStage(company);
  return company.stop;
});

const stored = async () => (await filesIn(folder)).sort();

/** Puts a file where the media folder was, which stops even root, for as long as `work` takes. */
async function withoutFolder(work) {
  renameSync(folder, `${folder}.away`);
  try {
    writeFileSync(folder, '');
    return await work();
  } finally {
    rmSync(folder, { force: true });
    renameSync(`${folder}.away`, folder);
  }
}

test('without its folder, uploads and downloads get a 503 that says so, and work again once it is back', async () => {
  const house = await company.house();
  const { fileUrl } = await house.document();
  const writes = [await photoUpload(company, house), documentUpload(company, house, 5_000_000)];
  const before = await stored();

  await withoutFolder(async () => {
    for (const write of writes) {
      expect(outcome(await write.send())).toBe('503 storage_unavailable');
      await expectTraces(write, 0);
    }
    expect(await attempt(house.customer, 'GET', fileUrl)).toBe('503 storage_unavailable');
    expect(await attempt(house.staff, 'POST', `${house.path}/updates`, { text: 'Roof on' })).toBe('ok');
  });

  for (const write of writes) {
    await write.expectReadable((await write.send()).body);
    await expectTraces(write, 1);
  }
  expect(await attempt(house.customer, 'GET', fileUrl)).toBe('ok');
  // The photo, its thumbnail and the document.
  await eventually(async () => expect(await stored()).toHaveLength(before.length + 3));
});

test('a stage can be accepted without the folder, and its certificate follows', async () => {
  const write = await acceptance(company, await company.house());
  const failed = `select id from graphile_worker.jobs where task_identifier = 'certificate' and last_error is not null`;

  const { body } = await withoutFolder(async () => {
    const reply = await write.send();
    await eventually(async () => expect(await company.db.all(failed)).toHaveLength(1));
    return reply;
  });

  await eventually(() => write.expectReadable(body));
  await expectTraces(write, 1);
});

test('the outbox keeps its uploads without the folder, and sends them by itself afterwards', async () => {
  const house = await company.house();
  const phone = await phoneOf(house.staff);
  const uploads = () => phone.link.requests.filter((request) => request.startsWith(`POST ${house.path}`));

  await withoutFolder(async () => {
    await phone.submit(update(house, 'Roof on', [await phone.pickPhoto()]));
    await phone.submit(await upload(house, phone));
    await eventually(() => expect(uploads().length).toBeGreaterThanOrEqual(4));
    expect(phone.outbox).toMatchObject([{ state: 'queued' }, { state: 'queued' }]);
  });

  await eventually(() => expect(phone.outbox).toEqual([]));
  for (const list of ['updates', 'photos', 'documents']) expect(await house.list(list)).toHaveLength(1);
});

async function age(paths, days) {
  const then = new Date(Date.now() - days * DAY_MS);
  for (const path of paths) await utimes(path, then, then);
}

async function leave(paths, daysAgo) {
  for (const path of paths) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, 'left behind');
  }
  await age(paths, daysAgo);
  return paths;
}

test('the nightly sweep deletes only old files that no row names', async () => {
  const house = await company.house();
  const shown = await house.photo();
  await house.update({ photoIds: [shown.id] });
  // A photo whose update is still in an outbox, a scan with a thumbnail, a withdrawn document and a certificate.
  await house.photo();
  await house.document({}, await jpeg());
  await house.staff.ok('DELETE', `/documents/${(await house.document()).id}`);
  await house.accept(1);
  await jobsDone(company);
  const named = await stored();
  await age(named, 400);

  const { pathOf } = company.service.media;
  const everyVariant = (key) => ['file', 'thumbnail', 'upload'].map((variant) => pathOf(key, variant));
  const recent = await leave(everyVariant(randomUUID()), 29);
  const notOurs = await leave([join(folder, 'ab/notes.txt'), join(folder, 'lost+found', randomUUID())], 400);
  await leave([...everyVariant(randomUUID()), pathOf(randomUUID(), 'thumbnail'), pathOf(randomUUID(), 'upload')], 31);
  // A crash just after a photo's commit leaves the picture as it arrived, with its location.
  const { key } = await company.db.one('select file_key as key from photos where id = $1', shown.id);
  await leave([pathOf(key, 'upload')], 31);

  await company.db.run(`select graphile_worker.add_job('nightly')`);
  await jobsDone(company);
  expect(await stored()).toEqual([...named, ...recent, ...notOurs].sort());
});
