import { rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { onRequests } from '../support/link';
import { pdf } from '../support/samples';
import { eventually, phoneOf } from './support/phone';
import { FILE, fileRequests, stallAt } from './support/transfers';

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

async function listed(fields) {
  const house = await company.house();
  const bytes = pdf();
  const document = await house.document(fields, bytes);
  const phone = await phoneOf(house.customer);
  return { house, bytes, document, phone, downloads: phone.workspace.downloads };
}

async function downloaded(fields) {
  const scene = await listed(fields);
  await scene.downloads.request(scene.document.id);
  expect(await scene.phone.open(scene.document)).toEqual(scene.bytes);
  return scene;
}

describe('a stored file', () => {
  test('opens with the server down, after a restart and after the app’s folder has moved', async () => {
    const { phone, document, bytes } = await downloaded();
    // No request is ever answered, so anything that waited for one would hang.
    phone.link.fault = () => () => undefined;
    await phone.launch();
    expect(await phone.open(document)).toEqual(bytes);
    await phone.moveAppFolder();
    await phone.launch();
    const [cached] = await phone.records('document');
    expect(await phone.open(cached)).toEqual(bytes);
    expect(fileRequests(phone)).toHaveLength(1);
  });

  test.each([
    ['has vanished', rm],
    ['has been cut short', (path) => truncate(path, 100)],
  ])('that %s is marked gone, and can be fetched again', async (_, spoil) => {
    const { phone, document, bytes } = await downloaded();
    await spoil(join(phone.appFolder, ...(await phone.files('documents'))));
    await phone.launch();
    await eventually(() => expect(phone.workspace.shelf.markOf(document.id)).toEqual({ state: 'gone' }));
    expect(await phone.open(document)).toBeNull();
    await phone.workspace.downloads.request(document.id);
    expect(await phone.open(document)).toEqual(bytes);
  });

  test.each([
    ['งวด 1/2 -> 50%.pdf', 'งวด 1_2 -_ 50_.pdf'],
    ['ก'.repeat(90), `${'ก'.repeat(66)}.pdf`],
  ])('keeps its name in the list, and gets a safe one on disk (%#)', async (name, onDisk) => {
    const { phone, document } = await downloaded({ name });
    expect(await phone.records('document')).toMatchObject([{ name }]);
    expect(await phone.files('documents')).toEqual([`${phone.workspace.folder}/documents/${document.id}/${onDisk}`]);
  });

  test('takes its document’s new name, also when it is looked for twice at once', async () => {
    const { house, phone, document, bytes } = await downloaded();
    const renamed = await house.staff.ok('PATCH', `/documents/${document.id}`, { name: 'Deposit' });
    await phone.sync();
    expect(await Promise.all([phone.open(renamed), phone.open(renamed)])).toEqual([bytes, bytes]);
    expect(await phone.files('documents')).toEqual([expect.stringMatching(/Deposit\.pdf$/)]);
  });
});

describe('keep all offline', () => {
  test('waits for Wi-Fi, and then fetches each new revision unasked', async () => {
    const { house, phone, downloads, document, bytes } = await listed();
    phone.network.set({ unmetered: false });
    await downloads.keepOffline(house.id, true);
    await phone.sync();
    expect(downloads.transfers.get()).toEqual({});
    expect(fileRequests(phone)).toEqual([]);

    phone.network.set({ unmetered: true });
    await eventually(async () => expect(await phone.open(document)).toEqual(bytes));
    const newBytes = pdf();
    const revision = await house.document({ replacesId: document.id }, newBytes);
    await eventually(async () => expect(await phone.open(revision)).toEqual(newBytes));
    expect(fileRequests(phone)).toHaveLength(2);
  });

  test('uses mobile data once allowed, and leaves alone a file that the user removed', async () => {
    const { house, phone, downloads, document, bytes } = await listed();
    phone.network.set({ unmetered: false });
    await downloads.keepOffline(house.id, true);
    await downloads.allowMobileData(true);
    await eventually(async () => expect(await phone.open(document)).toEqual(bytes));
    await downloads.remove(document.id);
    await phone.sync();
    expect(await phone.files('documents')).toEqual([]);
    expect(fileRequests(phone)).toHaveLength(1);
  });

  test('keeps no part of a document that is withdrawn while it arrives', async () => {
    const { house, phone, downloads, document } = await listed();
    phone.link.fault = onRequests(FILE, stallAt(0.5));
    await downloads.keepOffline(house.id, true);
    await eventually(() => expect(downloads.transfers.get()[document.id]).toBe(50));
    await house.staff.ok('DELETE', `/documents/${document.id}`);
    await eventually(() => expect(downloads.transfers.get()[document.id]).toBeUndefined());
    await phone.workspace.sync.now();
    expect(await phone.files('documents')).toEqual([]);
  });
});

describe('files leave the device', () => {
  test('when their document is withdrawn', async () => {
    const { house, phone, document } = await downloaded();
    await house.staff.ok('DELETE', `/documents/${document.id}`);
    await eventually(async () => expect(await phone.files('documents')).toEqual([]));
    expect(await phone.records('document')).toEqual([]);
  });

  test('with a lost membership, while another house’s stay', async () => {
    const { house, phone, downloads, document } = await downloaded();
    const other = await company.house({}, { customer: house.customer, staff: house.staff });
    const staying = await other.document();
    await phone.sync();
    await downloads.request(staying.id);
    await house.remove(house.customer);
    await eventually(async () => expect(await phone.files(document.id)).toEqual([]));
    expect(await phone.open(staying)).not.toBeNull();
    expect(await phone.records('project')).toMatchObject([{ id: other.id }]);
  });

  test.each([
    [
      'deactivation',
      ({ house }) => house.admin.ok('PATCH', `/users/${house.customer.user.id}`, { active: false }),
      'disabled',
    ],
    ['signing out', ({ phone }) => phone.session.signOut(), undefined],
  ])('on %s, with the database, images and tokens', async (_, leave, ending) => {
    const { house, phone } = await downloaded();
    await leave({ house, phone });
    await eventually(async () => {
      expect(phone.clearImages).toHaveBeenCalledOnce();
      expect(await phone.files()).toEqual([]);
    });
    expect(phone.state).toEqual({ status: 'signedOut', ending });
    expect(await phone.secrets.get('credentials')).toBeNull();
  });
});
