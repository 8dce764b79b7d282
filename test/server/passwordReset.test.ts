import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { Caller, signIn } from '@/dev/server/caller';
import { startCompany } from '../support/company';
import { startSmtp } from '../support/smtp';
import { atOnce, attempt, jobsDone } from './replies';

const NEW_PASSWORD = 'another1234';

let mail, company, nobody, person;

beforeAll(async () => {
  mail = await startSmtp();
  company = await startCompany({}, { mailer: mail.mailer });
  nobody = new Caller(company.url);
});
beforeEach(async () => void (person = await company.person('customer', { locale: 'th' })));
afterAll(() => company.stop().then(mail.stop));

const forgot = (accountId) => nobody.send('POST', '/auth/forgot', { accountId });
const reset = (code, accountId = person.user.email) =>
  attempt(nobody, 'POST', '/auth/reset', { accountId, code, newPassword: NEW_PASSWORD });

async function mailedCode() {
  await forgot(person.user.email);
  await jobsDone(company);
  return mail.to(person).at(-1).text.match(/\d{6}/)[0];
}

test('a code comes by SMTP in Thai, sets the password and signs other devices out', async () => {
  expect(await reset(await mailedCode())).toBe('ok');

  expect(mail.to(person)).toMatchObject([
    { from: { text: 'office@example.com' }, subject: expect.stringContaining('รหัส') },
  ]);
  expect((await signIn(company.url, person.user.email, NEW_PASSWORD)).user.id).toBe(person.user.id);
  await expect(signIn(company.url, person.user.email)).rejects.toThrow('wrong_credentials');
  expect(await attempt(person, 'GET', '/me')).toBe('401 not_signed_in');
  expect(await attempt(nobody, 'POST', '/auth/refresh', person.session)).toBe('401 not_signed_in');
});

test('a code works once, and only for its own account', async () => {
  const code = await mailedCode();

  expect(await reset(code, company.admin.user.email)).toBe('400 bad_reset_code');
  expect((await atOnce(3, () => reset(code))).sort()).toEqual(['400 bad_reset_code', '400 bad_reset_code', 'ok']);
  expect(await reset(code)).toBe('400 bad_reset_code');
});

test.each([
  [4, 'ok'],
  [5, '400 bad_reset_code'],
])('after %i wrong codes, the right one gets: %s', async (tries, expected) => {
  const code = await mailedCode();
  await atOnce(tries, () => reset(code === '000000' ? '111111' : '000000'));
  expect(await reset(code)).toBe(expected);
});

test('a code runs out after 15 minutes', async () => {
  const code = await mailedCode();
  await company.db.run(`update reset_codes set expires_at = expires_at - interval '15 minutes'`);
  expect(await reset(code)).toBe('400 bad_reset_code');
});

test('an unknown account gets the same answers, up to the same limit, and no mail', async () => {
  for (const status of [200, 200, 200, 200, 200, 429]) {
    const [known, unknown] = [await forgot(person.user.email), await forgot('nobody@example.com')];
    expect([known.status, unknown.status]).toEqual([status, status]);
    expect(unknown.body).toEqual(known.body);
  }
  await jobsDone(company);

  expect(mail.to(person)).toHaveLength(5);
  expect(mail.to({ user: { email: 'nobody@example.com' } })).toEqual([]);
  expect(await reset('123456', 'nobody@example.com')).toBe('400 bad_reset_code');
});
