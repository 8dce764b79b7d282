import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { atOnce, attempt, outcome } from './replies';

let company, members, house;

beforeAll(async () => {
  company = await startCompany();
  members = {
    customer: await company.person('customer', { displayName: 'Somchai' }),
    staff: await company.person('staff'),
  };
});
beforeEach(async () => void (house = await company.house({}, members)));
afterAll(() => company.stop());

const decide = (customer, { id, version }, result, headers) =>
  customer.send(
    'POST',
    `/stages/${id}/inspections`,
    { result, stageVersion: version, comment: 'Looked at it closely' },
    headers,
  );

test('of 20 decisions at once one stands, and the others are told who made it', async () => {
  const spouse = await house.add(await company.person('customer', { displayName: 'Malee' }));
  const stage = await house.makeReady(1);

  const replies = await atOnce(20, (index) =>
    decide(index % 2 ? spouse : house.customer, stage, index % 4 < 2 ? 'accepted' : 'rejected'),
  );

  const inspections = await house.admin.list(`/stages/${stage.id}/inspections`);
  expect(inspections).toHaveLength(1);
  const [{ result, customerName }] = inspections;
  const losers = replies.filter(({ status }) => status !== 201);
  expect(losers.map(outcome)).toEqual(Array(19).fill(`409 already_${result}`));
  for (const { body } of losers) expect(body.message).toContain(customerName);
  expect((await house.stage(1)).status).toBe(result === 'accepted' ? 'accepted' : 'rework');
  expect(await house.list('issues')).toHaveLength(result === 'accepted' ? 0 : 1);
});

test('of stages started at once, one starts', async () => {
  const stages = await house.list('stages');
  const outcomes = await atOnce(4, (index) => attempt(house.staff, 'POST', `/stages/${stages[index].id}/start`));

  expect(outcomes.sort()).toEqual([...Array(3).fill('409 another_stage_in_progress'), 'ok']);
  expect(await house.percent()).toBe(12);
});

test('a decision is refused once the amount that the customer saw has changed', async () => {
  const seen = await house.makeReady(1);
  const [first, ...rest] = await house.list('stages');
  await house.admin.ok('PUT', `${house.path}/stages`, { stages: [{ ...first, amount: '300000.00' }, ...rest] });

  expect(outcome(await decide(house.customer, seen, 'accepted'))).toBe('409 stage_changed');
  expect(await house.admin.list(`/stages/${seen.id}/inspections`)).toEqual([]);
  expect(outcome(await decide(house.customer, await house.stage(1), 'accepted'))).toBe('ok');
});

test('a repeated Accept gets the first answer and changes nothing', async () => {
  const stage = await house.makeReady(1);
  const accept = () => decide(house.customer, stage, 'accepted', { 'Idempotency-Key': 'accept-once' });

  const replies = [...(await atOnce(5, accept)), await accept()];

  const inspections = await house.admin.list(`/stages/${stage.id}/inspections`);
  expect(inspections).toHaveLength(1);
  for (const { status, body } of replies) expect([status, body]).toEqual([201, inspections[0]]);
  expect((await house.staff.list('/notifications')).filter(({ targetId }) => targetId === stage.id)).toHaveLength(1);
  expect(await house.percent()).toBe(25);
  expect((await house.stage(2)).status).toBe('pending');
});

test('each defect of a report blocks the stage until it is resolved, and a question does not', async () => {
  const { stageId, issueIds } = await house.reject(1, {
    defects: [{ text: 'The wall is cracked' }, { text: 'น้ำรั่วที่ฝ้า' }],
  });
  await house.issue({ category: 'question', stageId });

  expect(issueIds).toHaveLength(2);
  for (const id of issueIds) {
    expect(await attempt(house.staff, 'POST', `/stages/${stageId}/ready`)).toBe('409 defects_open');
    await house.staff.post(`/issues/${id}/status`, { status: 'resolved' });
  }
  expect(await house.accept(1)).toMatchObject({ result: 'accepted', round: 2 });
});

test('no stage starts on hold, and handover needs every stage accepted', async () => {
  const setStatus = (status) => attempt(house.admin, 'PATCH', house.path, { status });
  await setStatus('on_hold');
  await expect(house.makeReady(1)).rejects.toThrow('project_on_hold');
  await setStatus('active');

  for (const order of [1, 2, 3, 4]) {
    expect(await setStatus('handed_over')).toBe('409 stages_unaccepted');
    await house.accept(order);
  }
  expect(await setStatus('handed_over')).toBe('ok');
  expect(await house.percent()).toBe(100);
});
