import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { answersOf } from '../support/house';
import { outcome } from './replies';

const given = [
  ['Anan', 5, 'Care', 'ช่างบอกว่า "เสร็จแล้ว", ดีมาก\nขอบคุณครับ'],
  ['Busaba', 4, 'Speed', '=SUM(A1:A9)'],
  ['@Chai', 4, 'Care', '+66 81 234 5678'],
  ['Dao', 3, 'Care', '   '],
  ['Ek', 2, 'Care', '-late'],
];

let company, house, path;

beforeAll(async () => {
  company = await startCompany();
  house = await company.house();
  path = `/surveys/${(await house.survey()).id}`;
  for (const [displayName, ...values] of given) {
    const customer = await house.add(await company.person('customer', { displayName }));
    await customer.post(`${path}/responses`, answersOf(...values));
  }
});
afterAll(() => company.stop());

test('the results equal the figures worked by hand', async () => {
  const { texts, ...figures } = await company.admin.get(`${path}/results`);

  expect(figures).toEqual({
    surveys: 1,
    invited: 6,
    responded: 5,
    unanswered: [{ name: 'Test customer', projectName: 'Test house' }],
    questions: [
      { questionId: 'q1', answered: 5, counts: [0, 1, 1, 2, 1], mean: 3.6, satisfiedShare: 0.6 },
      { questionId: 'q2', answered: 5, counts: [1, 4], mean: null, satisfiedShare: null },
      { questionId: 'q3', answered: 4, counts: [], mean: null, satisfiedShare: null },
    ],
  });
  expect(texts.map(({ name }) => name)).toEqual(['Ek', '@Chai', 'Busaba', 'Anan']);
});

test('a survey without answers has no mean', async () => {
  const { questions } = await company.admin.get(`/surveys/${(await house.survey()).id}/results`);
  expect(questions[0]).toMatchObject({ answered: 0, mean: null, satisfiedShare: null });
});

test('the export starts with a byte-order mark, keeps quotes and line breaks, and holds no formula', async () => {
  const { headers, body } = await company.admin.send('GET', `${path}/responses.csv`);
  const rows = parse(body, { bom: true, columns: true });

  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rows.map((row) => [row.Customer, row.Quality, row['Best part'], row['Anything else']])).toEqual([
    ['Anan', '5', 'Care', 'ช่างบอกว่า "เสร็จแล้ว", ดีมาก\nขอบคุณครับ'],
    ['Busaba', '4', 'Speed', "'=SUM(A1:A9)"],
    ["'@Chai", '4', 'Care', "'+66 81 234 5678"],
    ['Dao', '3', 'Care', ''],
    ['Ek', '2', 'Care', "'-late"],
  ]);
});

test('a rating of 2 alerts the admins, and waits until one of them records a follow-up', async () => {
  const { admin } = company;
  const waiting = await admin.list('/follow-ups');
  expect(waiting).toMatchObject([{ customerName: 'Ek', projectName: 'Test house', done: null }]);
  expect(await admin.list('/notifications')).toMatchObject([{ kind: 'survey', title: expect.stringContaining('Ek') }]);

  await admin.post(`/follow-ups/${waiting[0].id}`, { note: 'Phoned' });
  const second = await admin.send('POST', `/follow-ups/${waiting[0].id}`, { note: 'Visited' });

  expect(outcome(second)).toBe('409 already_followed_up');
  expect(second.body.message).toContain('Test admin');
  expect(await admin.list('/follow-ups')).toEqual([]);
  expect(await admin.list('/follow-ups?done=true')).toMatchObject([{ done: { note: 'Phoned', byName: 'Test admin' } }]);
});
