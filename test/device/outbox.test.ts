import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { answerWith, loseReply, onRequests } from '../support/link';
import { commandFor, decision, tick, update, upload } from './support/commands';
import { eventually, phoneOf } from './support/phone';

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

const UPDATES = /^POST .*updates$/;
const DOCUMENTS = /^POST .*documents$/;
const tries = ({ link }, pattern) => link.requests.filter((request) => pattern.test(request)).length;

async function onSite() {
  const house = await company.house();
  return { house, phone: await phoneOf(house.staff) };
}

describe('when the reply is lost', () => {
  test('an update is stored once and announced once', async () => {
    const { house, phone } = await onSite();
    phone.link.fault = onRequests(UPDATES, loseReply);
    await phone.submit(update(house));
    await phone.drain();
    expect(tries(phone, UPDATES)).toBe(2);
    const stored = await house.list('updates');
    expect(stored).toHaveLength(1);
    expect(await phone.records('update')).toEqual(stored);
    expect((await house.customer.list('/notifications')).filter(({ kind }) => kind === 'update')).toHaveLength(1);
  });

  test('an acceptance counts as a success', async () => {
    const house = await company.house();
    const stage = await house.makeReady(1);
    const phone = await phoneOf(house.customer);
    phone.link.fault = onRequests(/inspections$/, loseReply);
    await phone.submit(decision(house, stage, 'accepted'));
    await phone.drain();
    expect(phone.outbox).toEqual([]);
    expect(await phone.records('inspection')).toHaveLength(1);
    expect(await phone.records('project')).toMatchObject([{ progressPercent: 25 }]);
  });

  test('a withdrawal counts as a success', async () => {
    const { house, phone } = await onSite();
    const { id } = await house.document();
    phone.link.fault = onRequests(/^DELETE/, loseReply);
    await phone.submit(commandFor(house, 'withdrawDocument', undefined, id));
    await phone.drain();
    expect(phone.outbox).toEqual([]);
    expect(await house.list('documents')).toEqual([]);
  });
});

test('a proxy’s 413 in HTML is a visible refusal that keeps the draft and file, and others go on', async () => {
  const { house, phone } = await onSite();
  const { sender, kept, outbox } = phone.workspace;
  phone.link.fault = onRequests(DOCUMENTS, answerWith(413, '<h1>Request Entity Too Large</h1>'));
  const tooLarge = await upload(house, phone, 'สัญญา.pdf');
  await phone.submit(tooLarge);
  await phone.submit(update(house));
  await phone.drain();
  expect(phone.outbox).toMatchObject([{ command: tooLarge, state: 'refused', refusal: { code: 'request_too_large' } }]);
  expect(sender.refused.get()).toEqual({ code: 'request_too_large', command: tooLarge });
  expect(kept.get(`draft:${phone.outbox[0].id}`)).toEqual(tooLarge.body);
  expect(await house.list('updates')).toHaveLength(1);

  await outbox.requeue(phone.outbox[0].id);
  await phone.drain();
  expect(await house.list('documents')).toMatchObject([{ name: 'สัญญา.pdf' }]);
});

test.each([200, 408, 429, 502])(
  'a page of HTML with status %i keeps the item pending until the server answers',
  async (status) => {
    const { house, phone } = await onSite();
    phone.link.fault = () => answerWith(status, '<h1>Sign in to the Wi-Fi</h1>');
    await phone.submit(update(house));
    await eventually(async () => {
      await phone.workspace.refresh();
      expect(tries(phone, UPDATES)).toBeGreaterThan(1);
    });
    expect(phone.outbox).toMatchObject([{ state: 'queued' }]);
    expect(await phone.records('update')).toMatchObject([{ pending: phone.outbox[0].id }]);
    expect(phone.workspace.sync.online.get()).toBe(false);

    phone.link.fault = () => undefined;
    await phone.drain();
    expect(await house.list('updates')).toHaveLength(1);
  },
);

test('Retry-After holds an item back even from a pull to refresh', async () => {
  const { house, phone } = await onSite();
  phone.link.fault = onRequests(UPDATES, answerWith(429, '', { 'Retry-After': '3600' }));
  await phone.submit(update(house, 'Held'));
  await phone.submit(update(house, 'Free'));
  await eventually(() => expect(phone.outbox).toHaveLength(1));
  await phone.workspace.refresh();
  expect(tries(phone, UPDATES)).toBe(2);
  expect(await house.list('updates')).toMatchObject([{ text: 'Free' }]);
});

test('an item queued while a sync rolls back stays', async () => {
  const { house, phone } = await onSite();
  phone.link.fault = onRequests(UPDATES, answerWith(503, ''), Infinity);
  let queued;
  phone.beforeSql = async (_, values) => {
    if (values?.[0] !== 'cursor') return;
    queued ??= phone.workspace.outbox.add([update(house)]);
    await new Promise(setImmediate);
    throw new Error('disk I/O error');
  };
  await house.issue();
  await phone.sync();
  await queued;
  await phone.launch();
  expect(await phone.records('issue')).toEqual([]);
  expect(phone.outbox).toMatchObject([{ state: 'queued' }]);

  phone.beforeSql = phone.link.fault = () => undefined;
  await phone.drain();
  expect(await house.list('updates')).toHaveLength(1);
  expect(await phone.records('issue')).toHaveLength(1);
});

test('three queued photos outlive the cache folder and a restart, and are removed once sent', async () => {
  const { house, phone } = await onSite();
  phone.link.cut();
  const command = update(house, 'Roof on', [await phone.pickPhoto(), await phone.pickPhoto(), await phone.pickPhoto()]);
  await phone.submit(command);
  await rm(phone.cacheFolder, { recursive: true });
  await phone.launch();
  phone.link.restore();
  await phone.drain();
  expect(await house.list('updates')).toMatchObject([{ photoIds: command.body.photoIds }]);
  expect(await house.list('photos')).toHaveLength(3);
  await eventually(async () => expect(await phone.files('queued')).toEqual([]));
});

test('work on a stage goes in order, even when a step fails at first', async () => {
  const { house, phone } = await onSite();
  const stage = await house.stage(1);
  phone.link.fault = onRequests(/checklist/, answerWith(503, ''));
  await phone.submit(commandFor(house, 'startStage', undefined, stage.id));
  for (const item of stage.checklist) await phone.submit(tick(house, stage, item));
  await phone.submit(commandFor(house, 'markReady', undefined, stage.id));
  const [{ status: shown }] = await phone.records('stage');
  await phone.drain();
  expect(phone.outbox).toEqual([]);
  expect(shown).toMatch(/^ready/);
  expect(await house.stage(1)).toMatchObject({ status: shown });
});

test('a stuck upload holds nothing else back, and can be cancelled', async () => {
  const { house, phone } = await onSite();
  phone.link.fault = onRequests(DOCUMENTS, () => undefined, Infinity);
  await phone.submit(await upload(house, phone));
  await phone.submit(update(house));
  await eventually(async () => expect(await house.list('updates')).toHaveLength(1));
  await phone.workspace.sender.cancel(phone.outbox[0].id);
  await phone.drain();
  expect(phone.outbox).toMatchObject([{ refusal: { code: 'cancelled' } }]);
  expect(await phone.records('document')).toEqual([]);
});

test('a reply to a defect report that is still pending waits for it', async () => {
  const house = await company.house();
  const stage = await house.makeReady(1);
  const phone = await phoneOf(house.customer);
  phone.link.fault = onRequests(/inspections$/, answerWith(503, ''), Infinity);
  await phone.submit(decision(house, stage, 'rejected', 'The wall is cracked'));
  const [{ id }] = await phone.records('issue');
  await phone.submit(commandFor(house, 'reply', { id: randomUUID(), text: 'By the door', photoIds: [] }, id));
  await phone.sync();

  phone.link.fault = () => undefined;
  await phone.drain();
  expect(phone.outbox).toEqual([]);
  expect(await house.staff.list(`/issues/${id}/messages`)).toMatchObject([{ text: 'By the door' }]);
});

test('an item that is stopped and edited keeps its place ahead of what depends on it', async () => {
  const { house, phone } = await onSite();
  const { stageId, issueIds } = await house.reject(1);
  await phone.sync();
  const { outbox, sender } = phone.workspace;
  const resolve = (note) => ({
    ...commandFor(house, 'moveIssue', { status: 'resolved', note, photoIds: [] }, issueIds[0]),
    stageId,
  });
  phone.link.cut();
  await outbox.add([resolve('Pathced'), commandFor(house, 'markReady', undefined, stageId)]);
  const [{ id }] = phone.outbox;
  await sender.cancel(id);
  await outbox.add([resolve('Patched')], id);
  await phone.launch();
  phone.link.restore();
  await phone.drain();
  expect(phone.outbox).toEqual([]);
  expect((await house.stage(1)).status).toBe('ready_for_inspection');
});

test('ticks fall with a refused start, and starting again clears that refusal', async () => {
  const { house, phone } = await onSite();
  const stage = await house.stage(1);
  const start = commandFor(house, 'startStage', undefined, stage.id);
  await company.admin.ok('PATCH', house.path, { status: 'on_hold' });
  await phone.workspace.outbox.add([start, tick(house, stage, stage.checklist[0])]);
  await phone.drain();
  expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(['project_on_hold', 'stage_not_started']);
  expect(await house.stage(1)).toEqual(stage);

  await company.admin.ok('PATCH', house.path, { status: 'active' });
  await phone.workspace.outbox.add([start]);
  await phone.drain();
  expect(phone.outbox.map(({ command }) => command.type)).toEqual(['tickItem']);
});
