import { expect } from '@playwright/test';
import { toWallClock } from '@/utils/dates';
import { inHours } from '../support/house';
import { test } from './fixtures';

const reminders = (app) => app.page.evaluate(() => JSON.parse(localStorage.getItem('reminders') ?? '[]'));

test('check 8: an appointment 3 hours away gets only the 2-hour reminder', async ({ house, open }) => {
  const [customer, staff] = await Promise.all([open(house.customer), open(house.staff)]);
  await staff.tap('Appointments');
  await staff.tap('+ Appointment');
  await staff.field('Place').fill('On site');
  await staff.pickDate('Starts', toWallClock(inHours(-3)));
  await staff.tap('Send to the homeowner');
  await expect(staff.text('Choose a time in the future')).toBeVisible();
  await staff.pickDate('Starts', toWallClock(inHours(3)));
  await staff.tap('Send to the homeowner');

  await expect.poll(() => reminders(customer)).toHaveLength(1);
  const [[{ at }], [{ startAt }]] = await Promise.all([reminders(customer), house.list('appointments')]);
  expect(Date.parse(startAt) - Date.parse(at)).toBe(2 * 3_600_000);
  await customer.page.clock.setSystemTime(new Date(at));
  await expect(customer.text('Reminder: Site inspection')).toHaveCount(1);
  expect(await reminders(customer)).toEqual([]);
  await customer.text('Reminder: Site inspection').click();
  await expect(customer.button('Ask to reschedule')).toBeVisible();
});

test('a push opens its record, and leaves Back in reach', async ({ house, open }) => {
  const app = await open(house.customer);
  await expect.poll(async () => (await house.customer.get('/me')).pushTokens).toHaveLength(1);
  await app.tap('Documents');
  await house.update();
  const [toast, back] = [await app.text('New site update').boundingBox(), await app.button('Back').boundingBox()];
  await app.text('New site update').click();
  await expect(app.page.getByRole('heading', { name: 'Site update', exact: true })).toBeVisible();
  expect(toast.y + toast.height).toBeGreaterThan(back.y + back.height);
});

test('an appointment is rescheduled, confirmed and cancelled', async ({ house, open }) => {
  await house.appointment();
  const [customer, staff] = await Promise.all([
    open(house.customer, { timezoneId: 'America/Los_Angeles' }),
    open(house.staff),
  ]);
  const wanted = toWallClock(inHours(100));
  await customer.tap(/^Site inspection/);
  await customer.tap('Ask to reschedule');
  await customer.pickDate('Time that suits you', wanted);
  await customer.field('Reason').fill('Away that day');
  await customer.tap('Send request');
  await staff.tap(/^Site inspection.*Reschedule requested/);
  await staff.tap('Agree, or propose another time');
  await staff.tap('Send to the homeowner');
  await customer.text('To be confirmed').waitFor();
  await customer.tap('Confirm');
  await staff.text('Confirmed').waitFor();
  expect(toWallClock((await house.list('appointments'))[0].startAt)).toBe(wanted);
  expect(await reminders(customer)).toHaveLength(2);
  await staff.confirm('Cancel appointment');
  await expect.poll(() => reminders(customer)).toEqual([]);
});

test('each kind of notice opens its record, and a link does after signing in', async ({ house, open }) => {
  const issue = await house.issue();
  await house.staff.post(`/issues/${issue.id}/status`, { status: 'acknowledged' });
  await house.staff.post(`/stages/${(await house.stage(1)).id}/start`);
  await Promise.all([house.update(), house.appointment(), house.survey(), house.document()]);
  const app = await open(undefined, { viewport: { width: 390, height: 1200 } });
  await app.page.goto(`/issues/${issue.id}`);
  await app.submitSignIn(house.customer.user.email);
  await expect(app.text('A tap drips')).toBeVisible();
  const read = async () => (await house.customer.list('/notifications')).filter((notice) => notice.read);
  await expect.poll(read).toMatchObject([{ targetId: issue.id }]);
  await app.tap('Back');

  await app.tab('Inbox · 5 unread');
  const headings = {
    'New site update': 'Site update',
    'Work has started': 'Stage 1',
    'Please confirm': 'Appointment',
    'The team has seen': 'Issue',
    'We would like': 'Satisfaction survey',
    'New document': 'Document',
  };
  for (const [notice, name] of Object.entries(headings)) {
    await app.tap(new RegExp(`^${notice}`));
    await expect(app.page.getByRole('heading', { name, exact: true })).toBeVisible();
    await app.tap('Back');
  }
  await app.page.goto(`/documents/${house.id}`);
  await expect(app.text('This is no longer available')).toBeVisible();
});
