import { afterAll, beforeAll, expect, test } from 'vitest';
import { formOf } from '@/dev/server/caller';
import { startCompany } from '../support/company';
import { pdf } from '../support/samples';
import { furnishedHouse } from './everyRoute';
import { attempt } from './replies';

let company, house, ids, neighbour;

beforeAll(async () => {
  company = await startCompany();
  neighbour = await company.house();
  ({ house, ids } = await furnishedHouse(company));
});
afterAll(() => company.stop());

const recordKinds = ['projects', 'stages', 'photos', 'documents', 'issues', 'appointments', 'surveys', 'follow-ups'];
const kindsShownIn = (answer) => recordKinds.filter((kind) => JSON.stringify(answer).includes(ids[kind]));

test("sync gives a customer all of their house's records, but no draft survey", async () => {
  const answer = await house.customer.get('/sync');
  expect(kindsShownIn(answer)).toEqual(recordKinds);
  expect(JSON.stringify(answer)).not.toContain(ids.draft);
});

test.each(['customer', 'staff'])("sync and the lists give another house's %s nothing of this one", async (role) => {
  const { cursor } = (await house.customer.get('/sync')).changes;
  await house.update();
  const paths = [
    ...['', `?open=${house.id}`, `?cursor=${encodeURIComponent(cursor)}`].map((query) => `/sync${query}`),
    ...['/projects', '/projects?q=house', '/surveys', '/notifications'],
    ...['stages', 'updates', 'photos', 'documents', 'issues', 'appointments'].map(
      (list) => `${neighbour.path}/${list}`,
    ),
    ...(role === 'staff' ? ['/waiting'] : []),
  ];
  for (const path of paths) expect(kindsShownIn(await neighbour[role].get(path)), path).toEqual([]);
});

test("a customer gets neither the answers nor the contact details of the house's other customer", async () => {
  const spouse = await house.add(await company.person('customer'));
  const answer = await spouse.get('/sync');

  expect(kindsShownIn(answer)).toEqual(recordKinds.filter((kind) => kind !== 'follow-ups'));
  expect(JSON.stringify(answer)).not.toContain(house.customer.user.email);
  for (const { id } of answer.changes.records.survey) expect(await spouse.list(`/surveys/${id}/responses`)).toEqual([]);
});

test('sync takes a house away from a removed member', async () => {
  const leaver = await house.add(await company.person('staff'));
  const { cursor, projectIds } = (await leaver.get('/sync')).changes;
  expect(projectIds).toEqual([house.id]);
  await house.remove(leaver);
  await house.update();

  const answer = await leaver.get(`/sync?cursor=${encodeURIComponent(cursor)}`);
  expect(answer.changes.projectIds).toEqual([]);
  expect(kindsShownIn(answer)).toEqual([]);
});

test("a record cannot point to another house's photo, stage or document", async () => {
  const post = (list, body) => attempt(neighbour.staff, 'POST', `${neighbour.path}/${list}`, body);
  const unattached = await house.photo();
  const issue = { title: 'Borrowed', category: 'defect' };

  for (const id of [ids.photos, unattached.id]) {
    expect(await post('updates', { text: 'Borrowed', photoIds: [id] })).toBe('400 unknown_photo');
    expect(await post('issues', { ...issue, photoIds: [id] })).toBe('400 unknown_photo');
  }
  expect(await post('updates', { text: 'Borrowed', stageId: ids.stages })).toBe('400 unknown_stage');
  expect(await post('issues', { ...issue, stageId: ids.stages })).toBe('400 unknown_stage');
  expect(await post('issues', { ...issue, id: ids.issues })).toBe('409 already_exists');
  expect(await post('documents', formOf({ type: 'plan', stageId: ids.stages }, pdf()))).toBe('400 unknown_stage');
  expect(await post('documents', formOf({ type: 'plan', replacesId: ids.documents }, pdf()))).toBe(
    '400 unknown_document',
  );
  await expect(neighbour.photo({ id: ids.photos })).rejects.toThrow('already_exists');
});

test('a repeated write is authorised again', async () => {
  const leaver = await house.add(await company.person('staff'));
  const post = () =>
    attempt(leaver, 'POST', `${house.path}/updates`, { text: 'Roof on' }, { 'Idempotency-Key': 'one' });
  expect(await post()).toBe('ok');
  await house.remove(leaver);
  expect(await post()).toBe('404 not_found');
});

test('no shared cache may keep a photo, a thumbnail or a file', async () => {
  const [photo, document] = [`/photos/${ids.photos}`, `/documents/${ids.documents}`];
  for (const path of [photo, `${photo}/thumb`, `${document}/file`, `${document}/thumb`]) {
    expect((await house.customer.send('GET', path)).headers.get('cache-control')).toMatch(/^private/);
  }
});
