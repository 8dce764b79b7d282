import { afterAll, beforeAll, expect, test } from 'vitest';
import { Caller, PASSWORD, signIn } from '@/dev/server/caller';
import { startCompany } from '../support/company';
import { atOnce, attempt, outcome } from './replies';

let company;
beforeAll(async () => void (company = await startCompany()));
afterAll(() => company.stop());

const login = (accountId, password = PASSWORD) =>
  new Caller(company.url).send('POST', '/auth/login', { accountId, password });
const setActive = ({ user }, active) => attempt(company.admin, 'PATCH', `/users/${user.id}`, { active });

test('ten wrong passwords lock an account ID, known or not, and no other', async () => {
  const { user } = await company.person('customer');

  for (const accountId of [user.email, 'nobody@example.com']) {
    const guesses = await atOnce(10, () => login(accountId, 'wrong1234'));
    expect(guesses.map(outcome)).toEqual(Array(10).fill('401 wrong_credentials'));
    const locked = await login(accountId);
    expect(outcome(locked)).toBe('429 too_many_tries');
    expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);
  }
  expect(outcome(await login(company.admin.user.email))).toBe('ok');

  const { temporaryPassword } = await company.admin.post(`/users/${user.id}/temporary-password`);
  expect(outcome(await login(user.email, temporaryPassword))).toBe('ok');
});

test('a phone number or e-mail address names one account, however it is typed', async () => {
  const { user } = await company.person('customer', { phone: '081-234-5678', email: 'Malee@Example.com' });

  for (const typed of ['0812345678', '+66 81 234 5678', '๐๘๑๒๓๔๕๖๗๘', ' MALEE@example.com ']) {
    expect((await login(typed)).body.user?.id, typed).toBe(user.id);
  }
  await expect(company.person('staff', { phone: '+66812345678' })).rejects.toThrow('phone_taken');
  await expect(company.person('staff', { email: 'malee@EXAMPLE.com' })).rejects.toThrow('email_taken');
});

test('only the right password shows that an account is disabled, and enabling it revives no old token', async () => {
  const person = await company.person('staff');
  await setActive(person, false);
  expect(outcome(await login(person.user.email, 'wrong1234'))).toBe('401 wrong_credentials');
  expect(outcome(await login(person.user.email))).toBe('403 account_disabled');

  await setActive(person, true);
  expect(await attempt(person, 'GET', '/me')).toBe('401 not_signed_in');
});

test('the last active admin cannot be disabled', async () => {
  expect(await setActive(company.admin, false)).toBe('409 last_admin');
});

test('changing the password signs out the other devices only', async () => {
  const phone = await company.person('customer');
  const tablet = await signIn(company.url, phone.user.email);
  await phone.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another1234' });

  expect(await attempt(phone, 'GET', '/me')).toBe('ok');
  expect(await attempt(tablet, 'GET', '/me')).toBe('401 not_signed_in');
});

test('users need their password to change a sign-in ID, and cannot change their role', async () => {
  const person = await company.person('customer');
  const change = (currentPassword) =>
    attempt(person, 'PATCH', '/me', { email: 'moved@example.com', role: 'admin', currentPassword });

  expect(await change()).toBe('400 password_needed');
  expect(await change('wrong1234')).toBe('400 wrong_password');
  expect(await change(PASSWORD)).toBe('ok');
  expect(await person.get('/me')).toMatchObject({ email: 'moved@example.com', role: 'customer' });
});

test('a repeated request for a new user does not get the temporary password again', async () => {
  const details = { role: 'staff', displayName: 'New', email: 'new@example.com' };
  const create = async () => (await company.admin.send('POST', '/users', details, { 'Idempotency-Key': 'one' })).body;
  const { user, temporaryPassword } = await create();

  expect(await create()).toEqual({ user, temporaryPassword: null });
  expect(JSON.stringify(await company.db.all('select * from idempotency_keys'))).not.toContain(temporaryPassword);
});
