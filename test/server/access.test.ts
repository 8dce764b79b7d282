import { afterAll, beforeAll, expect, test } from 'vitest';
import { Caller, signIn } from '@/dev/server/caller';
import { routes } from '@/server/routes';
import { startCompany } from '../support/company';
import { anybody, furnishedHouse, routeNames, send } from './everyRoute';
import { outcome } from './replies';

let company, house, requests;

beforeAll(async () => {
  company = await startCompany();
  ({ house, requests } = await furnishedHouse(company));
});
afterAll(() => company.stop());

/** Sends every guarded request for which `refusalOf` names a refusal. Each must get it, and the house must not change. */
async function expectRefusals(caller, refusalOf) {
  const wholeHouse = () => company.admin.get(`/sync?open=${house.id}`);
  const before = await wholeHouse();
  const [expected, actual] = [{}, {}];
  for (const request of requests.filter((each) => each.who !== anybody && refusalOf(each))) {
    expected[request.name] = refusalOf(request);
    actual[request.name] = outcome(await send(caller, request));
  }
  expect(expected).not.toEqual({});
  expect(actual).toEqual(expected);
  expect(await wholeHouse()).toEqual(before);
}

const ofMember =
  (role) =>
  ({ who }) =>
    !who.roles.includes(role) && '403 wrong_role';

const ofOutsider = (role) => (request) => {
  const [wrongRole, hidden] = [ofMember(role)(request), request.who.ofHouse && '404 not_found'];
  return request.who.roleFirst ? wrongRole || hidden : hidden || wrongRole;
};

test('the table holds every route of the server', () => {
  expect(routeNames.toSorted()).toEqual(routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`).sort());
});

test('nobody gets in without signing in', () => expectRefusals(new Caller(company.url), () => '401 not_signed_in'));

test('a token stops working when its device signs out', async () => {
  const device = await signIn(company.url, company.admin.user.email);
  await device.post('/auth/logout', { refreshToken: device.session.refreshToken });
  await expectRefusals(device, () => '401 not_signed_in');
});

test("another house's customer finds nothing of this house", async () => {
  await expectRefusals((await company.house()).customer, ofOutsider('customer'));
});

test('unassigned staff find nothing of this house', async () => {
  await expectRefusals(await company.person('staff'), ofOutsider('staff'));
});

test.each(['customer', 'staff'])('a removed member (%s) loses the house at the next request', async (role) => {
  const person = await house.add(await company.person(role));
  await person.get(house.path);
  await house.remove(person);
  await expectRefusals(person, ofOutsider(role));
});

test.each(['customer', 'staff', 'admin'])('a disabled %s account is refused, and syncs no data', async (role) => {
  const person = await company.person(role);
  if (role !== 'admin') await house.add(person);
  await company.admin.ok('PATCH', `/users/${person.user.id}`, { active: false });

  await expectRefusals(person, ({ name }) => name !== 'GET /sync' && '403 account_disabled');
  expect(await person.get('/sync')).toEqual({ active: false });
  expect(outcome(await person.send('POST', '/auth/refresh', person.session))).toBe('403 account_disabled');
});

test.each(['customer', 'staff', 'admin'])('a temporary password (%s) allows nothing but changing it', async (role) => {
  const issued = await company.admin.post('/users', { role, displayName: 'New', email: `new-${role}@example.com` });
  const person = await signIn(company.url, issued.user.email, issued.temporaryPassword);
  if (role !== 'admin') await house.add(person);

  await expectRefusals(person, ({ name }) => name !== 'POST /auth/password' && '403 password_change_required');
});

test.each(['customer', 'staff', 'admin'])("the house's %s cannot do the work of another role", (role) =>
  expectRefusals(house[role], ofMember(role)),
);

test('the same requests succeed for the right role', async () => {
  const own = await furnishedHouse(company);
  for (const request of own.requests.filter(({ who }) => who !== anybody)) {
    expect.soft(outcome(await send(own.house[request.who.roles[0]], request)), request.name).toBe('ok');
  }
});
