import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { Caller } from '@/dev/server/caller';
import { startCompany } from '../support/company';
import { report } from './everyRoute';
import { atOnce, attempt } from './replies';

let company;
beforeAll(async () => void (company = await startCompany()));
beforeEach(async () => void (await company.db.run('truncate diagnostics, rate_limits')));
afterAll(() => company.stop());

const send = (body, by = new Caller(company.url)) => attempt(by, 'POST', '/diagnostics', body);
const stored = () => company.db.all('select * from diagnostics');

test('a report is stored with its day, and without its sender or any extra field', async () => {
  expect(await send({ ...report, email: 'admin@example.com' }, company.admin)).toBe('ok');
  expect(await stored()).toEqual([{ report, received_on: expect.anything() }]);
});

test.each([
  ['text in its error name', { errorName: 'No user malee@example.com' }, '400 invalid_input'],
  ['an address in a frame', { frames: ['https://example.com/projects/1:1:1'] }, '400 invalid_input'],
  ['more than 4 KB', { padding: 'x'.repeat(5000) }, '413 request_too_large'],
])('a report with %s is refused', async (_, change, expected) => {
  expect(await send({ ...report, ...change })).toBe(expected);
  expect(await stored()).toEqual([]);
});

test('one address can send 60 reports an hour', async () => {
  await atOnce(60, () => send(report));
  expect(await send(report)).toBe('429 too_many_tries');
  expect(await stored()).toHaveLength(60);
});
