import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { Caller } from '@/dev/server/caller';
import { startDevServer } from '@/dev/server/devServer';
import { update, upload } from '../device/support/commands';
import { eventually, phoneOf } from '../device/support/phone';
import { newStorage, startCompany, temporaryFolder } from '../support/company';
import { House } from '../support/house';
import { loseRequest, onRequests } from '../support/link';
import { everyPath, expectInStep, read, rowCounts } from './records';
import { furnish } from './scene';

/** Runs the commands under a heading of docs/running.md, with `folder` for /backup and `cp` for rsync. */
async function follow(heading, settings, folder) {
  const page = await readFile(join(__dirname, '../../docs/running.md'), 'utf8');
  const [, commands] = new RegExp(`^## ${heading}$.*?^\`\`\`sh$(.*?)^\`\`\`$`, 'ms').exec(page);
  const script = `rsync() { cp "$1" "$2." "$3"; }${commands.replaceAll('/backup/', '"$BACKUP"/')}`;
  await promisify(execFile)('sh', ['-euc', script], { env: { ...process.env, ...settings, BACKUP: folder } });
}

test('a backup and restore, as the docs give them, brings everything back, and a phone that was ahead follows', async () => {
  const [company, backup, empty] = [await startCompany(), await temporaryFolder(), await newStorage()];
  onTestFinished(() => Promise.all([company.stop(), empty.remove(), rm(backup, { recursive: true })]));
  const { house } = await furnish(company);
  const phone = await phoneOf(house.staff);
  const paths = await everyPath(company.admin);
  const atBackup = { answers: await read(company.admin, paths), rows: await rowCounts(company.db) };
  await follow('Backup', company.settings, backup);

  const [lostUpdate, lostDocument] = [await house.update({ text: 'After the backup' }), await house.document()];
  await phone.sync();
  await phone.workspace.downloads.request(lostDocument.id);
  expect(await phone.records('update')).toContainEqual(lostUpdate);
  expect(await phone.files(lostDocument.id)).toHaveLength(1);
  // This update's photo reaches only the server that is about to be lost.
  phone.link.fault = onRequests(/^POST .*\/(updates|documents)$/, loseRequest, Infinity);
  const photo = await phone.pickPhoto();
  await phone.submit(update(house, 'Waiting', [photo]));
  await phone.submit(await upload(house, phone, 'Waiting'));
  await eventually(() => expect(phone.outbox[0].uploaded).toBe(1));
  phone.link.cut();
  const waiting = phone.outbox;

  const settings = { ...empty.settings, TOKEN_SECRET: company.settings.TOKEN_SECRET };
  await follow('Restore', settings, backup);
  const server = await startDevServer(settings);
  onTestFinished(server.stop);
  const [admin, staff] = [house.admin, house.staff].map(({ session }) => new Caller(server.url, session));
  const restored = new House({ project: house, admin, staff });
  expect({ answers: await read(admin, paths), rows: await rowCounts(server.service.db) }).toEqual(atBackup);
  const epoch = 'select epoch from server_state';
  expect(await server.service.db.one(epoch)).not.toEqual(await company.db.one(epoch));

  // These take the house past the revision that the phone saw, so that its cursor alone looks sound.
  for (const text of ['First', 'Second', 'Third']) await restored.update({ text });
  phone.link.target = server.url;
  phone.link.restore();
  await phone.sync();
  const texts = (await phone.records('update')).map(({ text }) => text);
  expect(texts).toEqual(expect.arrayContaining(['First', 'Second', 'Third', 'Waiting']));
  expect(texts).not.toContain(lostUpdate.text);
  expect(await phone.files(lostDocument.id)).toEqual([]);
  expect(phone.outbox).toEqual(waiting);

  phone.link.fault = () => undefined;
  await phone.drain();
  expect(phone.outbox).toEqual([]);
  const sent = [...(await restored.list('updates')), ...(await restored.list('documents'))].filter(
    ({ text, name }) => (text ?? name) === 'Waiting',
  );
  expect(sent).toMatchObject([{ photoIds: [photo.id] }, { type: 'receipt' }]);
  expect((await staff.get(`/photos/${photo.id}`)).length).toBeGreaterThan(0);
  await expectInStep(phone, staff, restored);
});
