import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/domain/calendar';
import { startCompany } from '../support/company';
import { attempt } from './replies';

let company, house, issue;

const move = (role, status) => attempt(house[role], 'POST', `/issues/${issue.id}/status`, { status });

beforeAll(async () => {
  company = await startCompany();
  house = await company.house();
});
beforeEach(async () => {
  company.clock.offsetMs = 0;
  issue = await house.issue();
});
afterAll(() => company.stop());

test('a customer can reopen for 14 days from the latest fix, and the timeline keeps every step', async () => {
  for (const round of ['first', 'second']) {
    await move('staff', 'resolved');
    company.clock.offsetMs += 14 * DAY_MS - HOUR_MS;
    expect(await move('customer', 'open'), round).toBe('ok');
  }

  const [opened, fixed] = [
    { status: 'open', byId: house.customer.user.id },
    { status: 'resolved', byId: house.staff.user.id },
  ];
  expect(await house.customer.get(`/issues/${issue.id}`)).toMatchObject({
    resolvedAt: null,
    timeline: [opened, fixed, opened, fixed, opened],
  });
});

test('after 14 days a customer can close but not reopen', async () => {
  await move('staff', 'resolved');
  company.clock.offsetMs = 14 * DAY_MS + 60_000;

  expect(await move('customer', 'open')).toBe('409 reopen_expired');
  expect(await move('customer', 'closed')).toBe('ok');
});

test('staff move an issue only forward, and only the customer closes it', async () => {
  expect(await move('staff', 'in_progress')).toBe('ok');
  expect(await move('staff', 'acknowledged')).toBe('409 issue_moves_forward');
  expect(await move('customer', 'closed')).toBe('409 issue_not_resolved');
  expect(await move('staff', 'resolved')).toBe('ok');
  expect(await move('staff', 'closed')).toBe('403 wrong_role');
});

test('a closed issue takes no move and no reply', async () => {
  await move('staff', 'resolved');
  await move('customer', 'closed');

  expect(await move('customer', 'open')).toBe('409 issue_closed');
  expect(await attempt(house.staff, 'POST', `/issues/${issue.id}/messages`, { text: 'Hello' })).toBe(
    '409 issue_closed',
  );
});
