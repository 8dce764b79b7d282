import { expect } from '@playwright/test';
import { PASSWORD } from '@/dev/server/caller';
import { sizes } from '../support/browser';
import { startCompany } from '../support/company';
import { test } from './fixtures';

test('check 1: a new customer must set a password, then sees that no project is linked', async ({ company, open }) => {
  const admin = await open(company.admin, { viewport: sizes.tablet });
  await admin.tab('Admin');
  await admin.tab('People');
  await admin.tap('New account');
  await admin.field('Name').fill('Customer A');
  await admin.field('E-mail').fill(' A@Example.com ');
  await admin.radio('English').click();
  await admin.tap('Create account');
  const password = await admin.text(/^[a-z]{4}-\d{4}-[a-z]{4}$/).textContent();

  const app = await open();
  await app.page.goto('/');
  await app.submitSignIn('a@example.com', password);
  await app.field('New password').fill('lettersonly');
  await app.tap('Save password');
  await expect(app.page.getByRole('alert')).toHaveText('At least 8 characters, with a letter and a digit');
  await app.field('New password').fill('my house 2027');
  await app.tap('Save password');
  await expect(app.text('No project linked to your account yet.')).toBeVisible();
});

test('check 11: a deactivated customer is signed out with "Account disabled."', async ({ house, open }) => {
  const app = await open(house.customer);
  const admin = await open(house.admin);
  await admin.page.goto(`/manage?kind=person&id=${house.customer.user.id}`);
  await admin.confirm('Deactivate account');
  await expect(app.text('Account disabled.')).toBeVisible();
  await app.submitSignIn(house.customer.user.email);
  await expect(app.text('Account disabled, contact the company')).toBeVisible();
});

test('check 11, when the access token has expired meanwhile', async ({ open }) => {
  const brief = await startCompany({ ACCESS_TOKEN_SECONDS: '8' });
  const customer = await brief.person('customer');
  const app = await open(customer, { url: brief.url });
  app.goOffline();
  await app.page.waitForTimeout(9000);
  brief.admin.session = await brief.admin.post('/auth/refresh', brief.admin.session);
  await brief.admin.ok('PATCH', `/users/${customer.user.id}`, { active: false });
  await app.goOnline();
  await expect(app.text('Account disabled.')).toBeVisible();
  await brief.stop();
});

test('signing in needs a connection, and a forgotten password is reset with a code', async ({ company, open }) => {
  const { email } = (await company.person('customer')).user;
  const app = await open();
  app.goOffline();
  await app.page.goto('/');
  await app.submitSignIn(email);
  await expect(app.text('Connect to sign in.')).toBeVisible();
  await app.goOnline();
  await app.tap('Forgot password');
  await app.tap('Send code');
  const code = () => company.sent.mail.find(({ to }) => to === email)?.text.match(/\d{6}/)[0];
  await expect.poll(code).toBeDefined();
  await app.field('6-digit code').fill(code());
  await app.field('New password').fill('another one 2');
  await app.tap('Save password');
  await expect(app.text('No project linked to your account yet.')).toBeVisible();
});

test('the profile changes the phone, toggles, password and language, and signs out', async ({ house, open }) => {
  const app = await open(house.customer);
  await app.tab('Profile');
  await app.tap(/Test customer/);
  await app.field('Phone').fill('๐๘๑-๒๓๔-๕๖๗๘');
  await app.tap('Save');
  await expect(app.text('Enter your password to change how you sign in')).toBeVisible();
  await app.field('Current password').fill(PASSWORD);
  await app.tap('Save');
  await app.tap('Change password');
  await app.field('Current password').fill(PASSWORD);
  await app.field('New password').fill('a third one 3');
  await app.tap('Save password');
  await app.toggle('Documents').click();
  await app.radio('ไทย').click();
  const stored = () => house.admin.get(`/users/${house.customer.user.id}`);
  await expect
    .poll(stored)
    .toMatchObject({ phone: '+66812345678', locale: 'th', mutedKinds: ['document'], pushTokens: [expect.any(String)] });
  await app.confirm('ออกจากระบบ');
  await expect(app.button('เข้าสู่ระบบ')).toBeVisible();
  await expect.poll(stored).toMatchObject({ pushTokens: [] });
});
