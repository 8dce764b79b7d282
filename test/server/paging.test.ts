import { beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { atOnce, attempt } from './replies';

let company, house, issue;

beforeAll(async () => {
  // The clock stands still, so every row ties with the others and only its id can place it.
  const stopped = new Date();
  company = await startCompany({}, { now: () => stopped });
  return company.stop;
});

beforeAll(async () => {
  house = await company.house();
  [issue] = await atOnce(5, () => house.issue());
  const slot = await house.appointment();
  await atOnce(5, async () => {
    const photos = [await house.photo({ category: 'roof' }), await house.photo({ category: 'plumbing' })];
    await house.update({ photoIds: photos.map(({ id }) => id) });
    await house.document();
    await house.appointment(0, { startAt: slot.startAt, endAt: slot.endAt });
    await house.survey();
    await house.staff.post(`/issues/${issue.id}/messages`, { text: 'Seen' });
    await company.house({}, house);
  });
});

async function pagesOf(caller, path, limit, betweenPages = () => undefined) {
  const pages = [];
  let cursor;
  do {
    const query = new URLSearchParams({ limit, ...(cursor && { cursor }) });
    const { items, nextCursor } = await caller.get(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    pages.push(items);
    cursor = nextCursor;
    await betweenPages(items);
  } while (cursor);
  return pages;
}

test.each([
  ['admin', '/users', 3],
  ['admin', '/projects?q=house', 6],
  ['admin', '/surveys', 5],
  ['customer', '/projects', 6],
  ['customer', '/notifications', 26],
  ['customer', '/projects/:house/stages', 4],
  ['customer', '/projects/:house/updates', 5],
  ['customer', '/projects/:house/photos', 10],
  ['customer', '/projects/:house/photos?category=roof', 5],
  ['customer', '/projects/:house/documents', 5],
  ['customer', '/projects/:house/issues', 5],
  ['customer', '/projects/:house/appointments', 6],
  ['customer', '/issues/:issue/messages', 5],
])("the pages of the %s's %s hold its %i rows, once each and in order", async (role, pattern, count) => {
  const path = pattern.replace(':house', house.id).replace(':issue', issue.id);
  const [whole, pages] = [await house[role].list(path), await pagesOf(house[role], path, 2)];
  expect(whole).toHaveLength(count);
  expect(pages).toHaveLength(Math.ceil(count / 2));
  expect(pages.flat()).toEqual(whole);
});

test('paging goes on when the row that a cursor names is withdrawn', async () => {
  const other = await company.house();
  await atOnce(5, () => other.document());
  const whole = await other.list('documents');
  const withdrawLast = (items) => other.staff.ok('DELETE', `/documents/${items.at(-1).id}`);
  expect((await pagesOf(other.customer, `${other.path}/documents`, 2, withdrawLast)).flat()).toEqual(whole);
});

test('a page holds 50 rows unless asked, and never over 100', async () => {
  const other = await company.house();
  await atOnce(101, () => other.update());
  const path = `${other.path}/updates`;
  expect(await other.customer.list(path)).toHaveLength(50);
  expect((await pagesOf(other.customer, path, 1000)).map(({ length }) => length)).toEqual([100, 1]);
  for (const query of ['limit=0', 'limit=many', 'cursor=last'])
    expect(await attempt(other.customer, 'GET', `${path}?${query}`)).toBe('400 invalid_input');
});
